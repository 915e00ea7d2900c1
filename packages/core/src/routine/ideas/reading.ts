import {localDay} from '../../days';
import type {DayLog} from '../../diary';
import {totalNutrients} from '../../foods';
import {roundTo} from '../../numbers';
import type {Meal, MealType} from '../../records';
import {DAILY_VALUES, dailyAverage, type Measure} from '../../reports';
import type {Evidence} from './rule';

/** Days of a week that must have a figure before anything is said about it. */
export const ENOUGH_DAYS = 4;
export const ENOUGH_FASTED_DAYS = 3;

export const roundedTo = (step: number, value: number) =>
  roundTo(value / step) * step;

/** Undefined when too few days have a figure. */
export function usualOf(
  measure: Measure,
  logs: readonly DayLog[],
  {today}: Evidence,
  leastDays = ENOUGH_DAYS,
): number | undefined {
  const average = dailyAverage(logs, DAILY_VALUES[measure], today);
  return average && average.days >= leastDays ? average.value : undefined;
}

/** A fasted day is no guide to an ordinary one, so a week with any says nothing of them. */
export const isOrdinaryWeek = ({week, wasFasted}: Evidence) =>
  !week.some(({day}) => wasFasted(day));

export const unfasted = (logs: readonly DayLog[], {wasFasted}: Evidence) =>
  logs.filter(({day}) => !wasFasted(day));

/** The week's fasted days, if they are enough to speak of. */
export function fastedDays({week, wasFasted}: Evidence): DayLog[] {
  const fasted = week.filter(({day}) => wasFasted(day));
  return fasted.length >= ENOUGH_FASTED_DAYS ? fasted : [];
}

/** Null for no meals, or when any was entered as calories alone. */
export function knownProtein(meals: readonly Meal[]): number | null {
  const known = meals.every(
    ({kcal, proteinG, carbsG, fatG}) =>
      kcal === 0 || proteinG + carbsG + fatG > 0,
  );
  return meals.length > 0 && known ? totalNutrients(meals).proteinG : null;
}

export const mealsIn = (logs: readonly DayLog[]) =>
  logs.flatMap(log => log.meals);

export const hasMeal =
  (type: MealType) =>
  ({meals}: DayLog) =>
    meals.some(({mealType}) => mealType === type);

export const mainMealsIn = ({meals}: DayLog) =>
  new Set(meals.map(meal => meal.mealType).filter(type => type !== 'snack'))
    .size;

/** The hours at which entries were made. One added on another day says nothing of its time. */
export const hoursOf = (
  entries: readonly {date: string; createdAt: string}[],
) =>
  entries.flatMap(({date, createdAt}) => {
    const moment = new Date(createdAt);
    return localDay(moment) === date ? moment.getHours() : [];
  });

/** Items that share a key, the largest group first. An item with no key is left out. */
export function groupsOf<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string | null | undefined | false,
): [Item, ...Item[]][] {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    if (key) groups.set(key, [item, ...(groups.get(key) ?? [])]);
  }
  return [...groups.values()].sort((a, b) => b.length - a.length);
}
