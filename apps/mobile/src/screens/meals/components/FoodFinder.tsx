import {useNavigation} from '@react-navigation/native';
import {LIMITS, type FoodOffer, type Meal} from '@wellness/core';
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

  function takePlate() {
    if (!found?.plate.length) return;
    const foods = found.plate.map(({picked}) => picked);
    onPick({foods, unknown: found.unknown});
  }

  const hasPlate = found !== undefined && found.plate.length > 0;
  const isPlainlyAMeal =
    hasPlate && found.plate.length > 1 && found.others.length === 0;
  const name = isPlainlyAMeal ? '' : words;
  const manual = forMeal && (
    <Button
      variant="soft"
      icon={PencilLine}
      label={t('meals:ways.manual')}
      onPress={() => onPick({name: words})}
      className="border border-clay"
    />
  );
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
        hasPlate ? (
          <Button
            testID="check-meal"
            label={action ?? t(`${purpose}.take`)}
            onPress={takePlate}
          />
        ) : (
          manual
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
          onSubmitEditing={takePlate}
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
      {hasPlate && (
        <TypedMealCard meal={found} purpose={purpose} onCheck={takePlate} />
      )}
      {found && <SearchResults found={found} onPick={pick} newFood={newFood} />}
      {hasPlate && !isPlainlyAMeal && manual}
      {online && search && found && !isPlainlyAMeal && (
        <LiveResults search={search} words={words} onPick={pick} />
      )}
    </Screen>
  );
}
