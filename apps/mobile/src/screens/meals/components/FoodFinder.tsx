import {
  LIMITS,
  type FoodOffer,
  type Meal,
  type MealMatches,
} from '@wellness/core';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import {memo, useEffect, useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Field,
  Loading,
  OfflineBanner,
  Screen,
  useCloseGuard,
} from '#/components';
import {useOnline} from '#/hooks/connection';
import {useLoggedMeals, useMealSearch} from '#/hooks/foodSearch';
import type {FormStart} from '../handOver';
import {NewFoodRow} from './own/NewFoodRow';
import {LiveResults} from './search/LiveResults';
import type {Purpose} from './search/purpose';
import {SearchResults} from './search/SearchResults';
import {SearchStart} from './search/SearchStart';
import {TypedMealCard} from './search/TypedMealCard';
import {useSteady} from './search/useSteady';

/** What was last eaten says nothing about how much goes into a pot. */
const NO_MEALS: Meal[] = [];

const ManualButton = memo(function ManualButton(props: {onPress: () => void}) {
  const {t} = useTranslation('meals');
  return (
    <Button
      {...props}
      variant="soft"
      icon={PencilLine}
      label={t('ways.manual')}
      className="border border-clay"
    />
  );
});

interface Props {
  title: string;
  initialText?: string;
  purpose?: Purpose;
  /** Names the button that takes a typed meal. */
  action?: string;
  headerEnd?: ReactNode;
  /** Manual gives only a name: the words that were searched for. */
  onPick: (start: FormStart) => void;
}

export function FoodFinder({
  initialText = '',
  purpose = 'meal',
  action,
  onPick,
  ...header
}: Props) {
  const {t} = useTranslation('foods');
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

  // A first search builds the indexes. This one does so while the keyboard opens.
  useEffect(() => {
    const timer = setTimeout(() => search?.find(t('recipe.example')));
    return () => clearTimeout(timer);
  }, [search, t]);

  function pick({part, food, picked}: FoodOffer) {
    if (part) setSwaps(new Map(swaps).set(part, food.id));
    else onPick({foods: [picked]});
  }

  function takePlate({plate, unknown}: MealMatches) {
    onPick({foods: plate.map(({picked}) => picked), unknown});
  }

  const meal = found?.isMeal ? found : undefined;
  // This screen stays under the form that checks its meal, and so guards that too.
  useCloseGuard(meal !== undefined);
  const isOnlyAMeal =
    meal &&
    meal.plate.length + meal.unknown.length > 1 &&
    meal.others.length === 0;
  const plate = found && {
    meal: found,
    purpose,
    onCheck: () => takePlate(found),
  };
  const takeButton = plate && (
    <Button
      testID="check-meal"
      variant={meal ? 'primary' : 'soft'}
      label={action ?? t(`${purpose}.take`)}
      onPress={plate.onCheck}
    />
  );
  const enterByHand = useSteady(() => onPick({name: words}));
  const manualButton = forMeal && <ManualButton onPress={enterByHand} />;
  const newFood = (
    <NewFoodRow name={isOnlyAMeal ? '' : words} labelOnly={!forMeal} />
  );
  return (
    <Screen {...header} footer={meal ? takeButton : manualButton}>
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
          onSubmitEditing={() => meal && takePlate(meal)}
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
      {/* One key, so that the card moves when the reading changes, and is not built again. */}
      {plate && meal && <TypedMealCard key="plate" {...plate} />}
      {found && <SearchResults found={found} onPick={pick} newFood={newFood} />}
      {plate && !meal && found.plate.length > 0 && (
        <TypedMealCard key="plate" {...plate}>
          {takeButton}
        </TypedMealCard>
      )}
      {meal && !isOnlyAMeal && manualButton}
      {online && search && found && !isOnlyAMeal && (
        <LiveResults search={search} words={words} onPick={pick} />
      )}
    </Screen>
  );
}
