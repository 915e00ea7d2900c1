import {useNavigation} from '@react-navigation/native';
import {
  LIMITS,
  type FoodOffer,
  type Meal,
  type MealMatches,
} from '@wellness/core';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Field,
  Loading,
  OfflineBanner,
  Screen,
} from '#/components';
import {useOnline} from '#/hooks/connection';
import {useLoggedMeals, useMealSearch} from '#/hooks/foodSearch';
import {handOver, type FormStart} from '../handOver';
import {AddRow} from './ListCard';
import {NewFoodRow} from './own/NewFoodRow';
import {LiveResults} from './search/LiveResults';
import type {Purpose} from './search/purpose';
import {SearchResults} from './search/SearchResults';
import {SearchStart} from './search/SearchStart';
import {TypedMealCard} from './search/TypedMealCard';

/** What was last eaten says nothing about how much goes into a pot. */
const NO_MEALS: Meal[] = [];

interface Props {
  title: string;
  initialText?: string;
  purpose?: Purpose;
  headerEnd?: ReactNode;
  /** Manual gives only a name: the words that were searched for. */
  onPick: (start: FormStart) => void;
}

const isSeveral = ({plate, unknown}: MealMatches) =>
  plate.length + unknown.length > 1;

export function FoodFinder({
  initialText = '',
  purpose = 'meal',
  onPick,
  ...header
}: Props) {
  const {t} = useTranslation(['foods', 'meals']);
  const navigation = useNavigation();
  const online = useOnline();
  const meals = useLoggedMeals();
  const forMeal = purpose === 'meal';
  const search = useMealSearch(forMeal ? meals : NO_MEALS);
  const [typed, setTyped] = useState(initialText);
  const [swaps, setSwaps] = useState(new Map<string, string>());
  const words = typed.trim();
  const tooLong = words.length > LIMITS.queryLength;
  const found = useMemo(
    () => (words && !tooLong ? search?.find(words, swaps) : undefined),
    [search, words, tooLong, swaps],
  );

  function pick({part, food, picked}: FoodOffer) {
    if (part) setSwaps(new Map(swaps).set(part, food.id));
    else onPick({foods: [picked]});
  }

  function checkMeal() {
    if (!found?.plate.length) return;
    const foods = found.plate.map(({picked}) => picked);
    onPick({foods, unknown: found.unknown});
  }

  const name = found && isSeveral(found) ? (found.unknown[0] ?? '') : words;
  const newFood = forMeal ? (
    <NewFoodRow name={name} />
  ) : (
    <AddRow
      label={t('own.newLabel')}
      onPress={() =>
        navigation.navigate('OwnFood', {draftId: handOver({name})})
      }
    />
  );
  return (
    <Screen
      {...header}
      footer={
        forMeal &&
        !found?.plate.length && (
          <Button
            variant="soft"
            icon={PencilLine}
            label={t('meals:ways.manual')}
            onPress={() => onPick({name})}
            className="border border-clay"
          />
        )
      }>
      <Card>
        <Field
          testID="food-search"
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          label={t(`${purpose}.label`)}
          placeholder={t('search.placeholder')}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={checkMeal}
          error={
            tooLong ? t('search.tooLong', {length: LIMITS.queryLength}) : null
          }
        />
      </Card>
      {!online && <OfflineBanner message={t('search.offline')} />}
      {!search && <Loading />}
      {search && !words && (
        <SearchStart
          search={search}
          purpose={purpose}
          onPick={pick}
          onType={setTyped}
          newFood={newFood}
        />
      )}
      {found && found.plate.length > 0 && (
        <TypedMealCard meal={found} purpose={purpose} onCheck={checkMeal} />
      )}
      {found && <SearchResults found={found} onPick={pick} newFood={newFood} />}
      {online && search && found && !isSeveral(found) && (
        <LiveResults search={search} words={words} onPick={pick} />
      )}
    </Screen>
  );
}
