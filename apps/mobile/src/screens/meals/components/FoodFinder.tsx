import {LIMITS, nutrientsFor, type Food} from '@wellness/core';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import SearchX from 'lucide-react-native/icons/search-x';
import {memo, useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Button,
  Card,
  Chip,
  EmptyState,
  Field,
  Loading,
  OfflineBanner,
  RowGroup,
  Screen,
  Text,
} from '#/components';
import {useOnline} from '#/hooks/connection';
import {useFoodSearch} from '#/hooks/foodSearch';
import {FoodRow} from './FoodRow';

const EXAMPLES = [
  'egg',
  'bread',
  'rice',
  'ful',
  'chicken',
  'dates',
  'salad',
  'tea',
] as const;

interface Props {
  title: string;
  onPick: (food: Food) => void;
  /** Is given the search words, which make a fair name for the meal. */
  onManual: (name: string) => void;
}

const Results = memo(function Results({
  foods,
  onPick,
}: Pick<Props, 'onPick'> & {foods: Food[]}) {
  const {t} = useTranslation(['foods', 'meals', 'common']);
  return (
    <RowGroup>
      {foods.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t('search.none')}
          message={t('search.noneHint')}
        />
      )}
      {foods.map((food, index) => {
        const {name, grams = 100} = food.portions[0] ?? {};
        return (
          <FoodRow
            key={index}
            name={food.name}
            amount={t('meals:amount.measure', {
              name: name ?? t('meals:amount.search'),
              grams,
            })}
            kcal={nutrientsFor(food.per100g, grams).kcal}
            onPress={() => onPick(food)}
          />
        );
      })}
    </RowGroup>
  );
});

export function FoodFinder({title, onPick, onManual}: Props) {
  const {t} = useTranslation(['foods', 'meals', 'common']);
  const [typed, setTyped] = useState('');
  const {words, tooLong, reply, failed, retry} = useFoodSearch(typed);
  // Drawing a long list must not hold up the next letter.
  const foods = useDeferredValue(reply?.foods);
  const online = useOnline();
  return (
    <Screen
      title={title}
      footer={
        <Button
          variant="soft"
          icon={PencilLine}
          label={t('meals:ways.manual')}
          onPress={() => onManual(words)}
          className="border border-clay"
        />
      }>
      <Card>
        <Field
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          label={t('search.label')}
          placeholder={t('search.placeholder')}
          value={typed}
          onChangeText={setTyped}
          error={
            tooLong ? t('search.tooLong', {length: LIMITS.queryLength}) : null
          }
        />
      </Card>
      {!online && <OfflineBanner message={t('search.offline')} />}
      {online && failed && (
        <OfflineBanner
          message={t('search.failed')}
          action={{label: t('common:retry'), onPress: retry}}
        />
      )}
      {online && reply?.usdaUnavailable && (
        <OfflineBanner message={t('search.withoutUsda')} />
      )}
      {foods && <Results foods={foods} onPick={onPick} />}
      {online && words !== '' && !foods && !failed && (
        <Loading label={t('search.busy')} />
      )}
      {online && words === '' && !foods && (
        <Card title={t('search.examplesTitle')}>
          <View className="flex-row flex-wrap gap-1.5">
            {EXAMPLES.map(food => t(`search.examples.${food}`)).map(name => (
              <Chip
                key={name}
                label={name}
                onPress={() => setTyped(name)}
                className="grow basis-words-72"
              />
            ))}
          </View>
          <Text variant="label" tone="quiet">
            {t('search.about')}
          </Text>
        </Card>
      )}
    </Screen>
  );
}
