import {
  checkItem,
  keptIfUnchanged,
  manualItem,
  pickedSpot,
  servingItem,
  spotFor,
  withAmount,
  withCooking,
  withFoodKnown,
  withFoodSwapped,
  type CheckedItem,
  type FoodHabits,
  type PlateItem,
  type PlateSpot,
  type TypedAmount,
} from '@wellness/core';
import {useState} from 'react';
import {useFoodHabits, useKitchen} from '#/hooks/foodHabits';
import {useLocale} from '#/hooks/language';
import {useOwnFoods} from '#/hooks/ownFoods';
import type {FormStart} from '../../handOver';

export type PlateStart = (habits: FoodHabits) => {
  spots: PlateSpot[];
  /** Foods that one tap would add. */
  maybe?: PlateSpot[];
};

/** A food of the plate, with the ways to change it. */
export interface PlateEntry extends PlateSpot, CheckedItem {
  place: number;
  update: (next: Partial<PlateSpot>) => void;
  edit: (edited: (item: PlateItem) => PlateItem) => void;
  setAmount: (amount: TypedAmount) => void;
  swap: (chosen: Pick<PlateSpot, 'item' | 'measured'>) => void;
}

export function startingSpots(
  {foods = [], unknown = [], name}: FormStart,
  habits: FoodHabits,
): PlateSpot[] {
  const spots = [
    ...foods.map(food => pickedSpot(food, habits)),
    ...unknown.map((words): PlateSpot => ({
      ...spotFor(manualItem(words)),
      doubt: 'unknown',
    })),
  ];
  return spots.length > 0 ? spots : [spotFor(manualItem(name))];
}

/** A saved meal opens at once with what it remembers. The catalogue adds to that when it has loaded. */
function useKnownFoods({catalogue}: FoodHabits) {
  const own = useOwnFoods();
  const locale = useLocale();
  return (item: PlateItem) => {
    const {foodId, deducedAtGrams} = item;
    const food = foodId
      ? (catalogue?.food(foodId, locale) ?? own.find(({id}) => id === foodId))
      : deducedAtGrams && catalogue?.loggedAs(item, locale);
    return food ? withFoodKnown(item, food) : item;
  };
}

export function usePlate(start: PlateStart) {
  const habits = useFoodHabits();
  const kitchen = useKitchen();
  const known = useKnownFoods(habits);
  const [first] = useState(() => start(habits));
  const [spots, setSpots] = useState(first.spots);
  const [maybe, setMaybe] = useState(first.maybe ?? []);

  const rows = spots.map((spot, place): PlateEntry => {
    const change = (next: (spot: PlateSpot) => Partial<PlateSpot>) =>
      setSpots(all =>
        all.map((each, at) =>
          at === place
            ? {...each, ...next({...each, item: known(each.item)})}
            : each,
        ),
      );
    const item = known(spot.item);
    return {
      ...spot,
      ...checkItem(item),
      item,
      place,
      update: next => change(() => next),
      edit: edited => change(now => ({item: edited(now.item)})),
      setAmount: amount =>
        change(({item: now}) => {
          const next = withAmount(now, amount);
          // Two spoons sweeten a mug less than a cup.
          const otherCup =
            typeof now.cooking === 'number' && amount.unit !== now.amount.unit;
          return {
            item: otherCup ? withCooking(next, now.cooking, kitchen) : next,
            measured: true,
          };
        }),
      swap: chosen => change(now => withFoodSwapped(now, chosen)),
    };
  });
  const entries = rows.filter(row => !row.removed);

  return {
    habits,
    /** The removed foods too. */
    rows,
    entries,
    maybe: maybe.filter(({item}) =>
      entries.every(entry => entry.item.name !== item.name),
    ),
    changed: spots !== first.spots,
    add: (...added: PlateSpot[]) => {
      setSpots(all => [...all, ...added]);
      setMaybe(all => all.filter(spot => !added.includes(spot)));
    },
    /** Null while there is nothing to save, or something to mend. */
    foodsToSave: () =>
      entries.length > 0 && entries.every(entry => entry.serving)
        ? entries.map(({meal, serving}) => ({
            serving: meal
              ? keptIfUnchanged(meal, known(servingItem(meal)), serving!)
              : serving!,
            replaces: meal,
          }))
        : null,
  };
}

export type Plate = ReturnType<typeof usePlate>;
