import {
  measureCount,
  USUAL_COUNTS,
  withCount,
  withMeasure,
  type PlateItem,
} from '@wellness/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Chips, Heading, IconButton, Text} from '#/components';
import {useFormats} from '#/hooks/language';
import type {EditItem} from './usePlate';

const FRACTIONS: Record<number, 'quarter' | 'half' | 'oneAndAHalf'> = {
  0.25: 'quarter',
  0.5: 'half',
  1.5: 'oneAndAHalf',
};

interface Props {
  item: PlateItem;
  onEdit: EditItem;
  /** The meal is one that was saved before. */
  logged: boolean;
}

export function AmountCard({item, onEdit, logged}: Props) {
  const {t} = useTranslation('meals');
  const formats = useFormats();
  const count = measureCount(item);
  const setCount = (next: number) =>
    onEdit((edited, show) => withCount(edited, next, show));
  const countLabel = (value: number) => {
    const fraction = FRACTIONS[value];
    return fraction ? t(`amount.${fraction}`) : formats.number(value, 2);
  };
  const unnamed = item.source === 'photo' ? 'amount.photo' : 'amount.search';
  const measures = item.measures.map(({name, grams}, value) => ({
    value,
    label: t('amount.measure', {
      name: name ?? t(logged ? 'amount.logged' : unnamed),
      grams,
    }),
  }));

  return (
    <Card>
      <View className="-mt-1 flex-row flex-wrap items-center justify-between gap-1.5">
        <Heading>{t('amount.title')}</Heading>
        <View className="flex-row items-center">
          <IconButton
            icon={Minus}
            label={t('amount.fewer')}
            disabled={count <= 1}
            onPress={() => setCount(Math.ceil(count) - 1)}
          />
          <Text
            testID="meal-count"
            aria-live="polite"
            weight="medium"
            center
            className="min-w-11 px-1">
            {formats.number(count, 2)}
          </Text>
          <IconButton
            icon={Plus}
            label={t('amount.more')}
            onPress={() => setCount(Math.floor(count) + 1)}
          />
        </View>
      </View>
      <Chips
        label={t('amount.count')}
        options={USUAL_COUNTS.map(value => ({value, label: countLabel(value)}))}
        value={count}
        onChange={setCount}
      />
      {measures.length > 1 ? (
        <Chips
          label={t('amount.measures')}
          options={measures}
          value={item.measureIndex}
          onChange={index =>
            onEdit((edited, show) => withMeasure(edited, index, show))
          }
        />
      ) : (
        <Text variant="label" tone="quiet">
          {t('amount.only', {measure: measures[0]?.label})}
        </Text>
      )}
    </Card>
  );
}
