import {addDays, daysBetween, type Day} from '../days';
import type {DayLog} from '../diary';
import {sum} from '../numbers';
import {
  MEAL_TYPES,
  type Favourite,
  type Meal,
  type MealType,
  type Serving,
} from '../records';
import {hoursApart} from '../routine/fasting';
import {distinctFavourites, servingKey} from './favourites';

export const USUAL_MEAL_DAYS = 28;
const USUAL_MEALS_SHOWN = 4;
const TIMES_TO_BE_USUAL = 2;
const HALF_LIFE_DAYS = 14;
const FIT = {anyTime: 0.1, sameMeal: 1, sameHour: 0.5};

/** What one tap logs. */
export interface QuickMeal {
  servings: Serving[];
  mealType: MealType;
}

interface Occasion {
  day: Day;
  /** The meal that is usual now. */
  mealType: MealType;
  /** Null when an earlier day is being filled in: the clock says nothing about that. */
  hour: number | null;
}

/** Each food's meals, oldest first. */
function historyByFood(logs: readonly DayLog[]): Map<string, Meal[]> {
  const history = new Map<string, Meal[]>();
  for (const meal of logs.flatMap(log => log.meals)) {
    const key = servingKey(meal);
    history.set(key, [...(history.get(key) ?? []), meal]);
  }
  return history;
}

function weightOf(meal: Meal, {day, mealType, hour}: Occasion): number {
  const recency = 0.5 ** (daysBetween(meal.date, day) / HALF_LIFE_DAYS);
  if (hour === null) return recency;
  const loggedAt = new Date(meal.createdAt).getHours();
  return (
    recency *
    (FIT.anyTime +
      (meal.mealType === mealType ? FIT.sameMeal : 0) +
      (hoursApart(loggedAt, hour) <= 1 ? FIT.sameHour : 0))
  );
}

/** The meal of this hour; but a snack stays a snack, and an earlier day gets the food's own meal. */
function mealTypeFor(
  eaten: readonly Meal[],
  {mealType, hour}: Occasion,
): MealType {
  const last = eaten.at(-1)?.mealType ?? mealType;
  if (hour === null) return last;
  return last === 'snack' && !eaten.some(meal => meal.mealType === mealType)
    ? last
    : mealType;
}

/** Yesterday's meals that this day does not have yet, this hour's first. */
function repeatsOf(logs: readonly DayLog[], occasion: Occasion): QuickMeal[] {
  const eatenOn = (day: Day, mealType: MealType) =>
    logs
      .find(log => log.day === day)
      ?.meals.filter(meal => meal.mealType === mealType) ?? [];
  return [...new Set([occasion.mealType, ...MEAL_TYPES])]
    .map(mealType => ({
      mealType,
      servings: eatenOn(addDays(occasion.day, -1), mealType),
    }))
    .filter(({mealType, servings}) => {
      const already = eatenOn(occasion.day, mealType).map(servingKey);
      return servings.some(serving => !already.includes(servingKey(serving)));
    });
}

/**
 * The foods most often eaten together at this meal, other than yesterday's and
 * today's. Nothing if a single food on its own is more usual.
 */
function usualPlate(
  logs: readonly DayLog[],
  {day, mealType}: Occasion,
): QuickMeal[] {
  const plates = new Map<string, {servings: Meal[]; times: number}>();
  for (const log of logs) {
    const servings = log.meals.filter(meal => meal.mealType === mealType);
    const key = servings.map(servingKey).sort().join('\n');
    plates.set(key, {servings, times: (plates.get(key)?.times ?? 0) + 1});
  }
  const [commonest] = [...plates.values()]
    .filter(
      ({servings, times}) =>
        times >= TIMES_TO_BE_USUAL &&
        (servings.length === 1 ||
          servings.some(({date}) => date < addDays(day, -1))),
    )
    .sort((a, b) => b.times - a.times);
  return commonest && commonest.servings.length > 1
    ? [{servings: commonest.servings, mealType}]
    : [];
}

/** From the logs of the last few weeks, oldest first and ending on the occasion's day. */
export function quickMeals(
  logs: readonly DayLog[],
  favourites: readonly Favourite[],
  occasion: Occasion,
): Record<'yesterday' | 'usual' | 'favourites', QuickMeal[]> {
  const history = historyByFood(logs);
  const ranked = (foods: {eaten: Meal[]; saved?: Serving}[]) =>
    foods
      .map(food => ({
        ...food,
        weight: sum(food.eaten.map(meal => weightOf(meal, occasion))),
      }))
      .sort((a, b) => b.weight - a.weight)
      .map(({eaten, saved}) => {
        const mealType = mealTypeFor(eaten, occasion);
        const portion =
          saved ??
          eaten.findLast(meal => meal.mealType === mealType) ??
          eaten.at(-1)!;
        return {servings: [portion], mealType};
      });
  const starred = new Set(favourites.map(servingKey));
  const usualFoods = ranked(
    [...history]
      .filter(
        ([key, eaten]) =>
          eaten.length >= TIMES_TO_BE_USUAL && !starred.has(key),
      )
      .map(([, eaten]) => ({eaten})),
  );
  return {
    yesterday: repeatsOf(logs, occasion),
    usual: [...usualPlate(logs, occasion), ...usualFoods].slice(
      0,
      USUAL_MEALS_SHOWN,
    ),
    favourites: ranked(
      distinctFavourites(favourites).map(saved => ({
        saved,
        eaten: history.get(servingKey(saved)) ?? [],
      })),
    ),
  };
}
