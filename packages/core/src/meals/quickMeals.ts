import {addDays, daysBetween, type Day} from '../days';
import type {DayLog} from '../diary';
import type {FoodCatalogue} from '../foods';
import {sum} from '../numbers';
import {MEAL_TYPES, type Meal, type MealType, type Serving} from '../records';
import {hoursApart} from '../routine/fasting';
import {distinctFavourites, type Starred} from './favourites';
import {identifyAmong, type Identify} from './identity';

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

const foodsKey = (servings: readonly Serving[], identify: Identify) =>
  servings.map(identify).sort().join('\n');

/** Each food's meals, oldest first. */
function historyByFood(
  meals: readonly Meal[],
  identify: Identify,
): Map<string, Meal[]> {
  const history = new Map<string, Meal[]>();
  for (const meal of meals) {
    const key = identify(meal);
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

/** What yesterday's meals had that this day's do not have yet, this hour's first. */
function repeatsOf(
  logs: readonly DayLog[],
  occasion: Occasion,
  identify: Identify,
): QuickMeal[] {
  const eatenOn = (day: Day, mealType: MealType) =>
    logs
      .find(log => log.day === day)
      ?.meals.filter(meal => meal.mealType === mealType) ?? [];
  return [...new Set([occasion.mealType, ...MEAL_TYPES])].flatMap(mealType => {
    const servings = eatenOn(addDays(occasion.day, -1), mealType);
    for (const key of eatenOn(occasion.day, mealType).map(identify)) {
      const place = servings.findIndex(serving => identify(serving) === key);
      if (place >= 0) servings.splice(place, 1);
    }
    return servings.length > 0 ? {mealType, servings} : [];
  });
}

/**
 * The foods most often eaten together at this meal, other than yesterday's and
 * today's. Nothing if a single food on its own is more usual.
 */
function usualPlate(
  logs: readonly DayLog[],
  {day, mealType}: Occasion,
  identify: Identify,
): QuickMeal[] {
  const plates = new Map<string, {servings: Meal[]; times: number}>();
  for (const log of logs) {
    const servings = log.meals.filter(meal => meal.mealType === mealType);
    const key = foodsKey(servings, identify);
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
  stars: readonly Starred[],
  occasion: Occasion,
  catalogue?: FoodCatalogue,
): Record<'yesterday' | 'usual' | 'favourites', QuickMeal[]> {
  const meals = logs.flatMap(log => log.meals);
  const favourites = distinctFavourites(stars, catalogue);
  const identify = identifyAmong([...meals, ...favourites.flat()], catalogue);
  const history = historyByFood(meals, identify);
  const ranked = (foods: {eaten: Meal[]; saved?: Serving[]}[]) =>
    foods
      .map(food => ({
        ...food,
        weight: sum(food.eaten.map(meal => weightOf(meal, occasion))),
      }))
      .sort((a, b) => b.weight - a.weight)
      .map(({eaten, saved}) => {
        const mealType = mealTypeFor(eaten, occasion);
        const servings = saved ?? [
          eaten.findLast(meal => meal.mealType === mealType) ?? eaten.at(-1)!,
        ];
        return {servings, mealType};
      });
  const starred = new Set(favourites.map(saved => foodsKey(saved, identify)));
  const usualFoods = ranked(
    [...history.values()]
      .filter(eaten => eaten.length >= TIMES_TO_BE_USUAL)
      .map(eaten => ({eaten})),
  );
  return {
    yesterday: repeatsOf(logs, occasion, identify),
    usual: [...usualPlate(logs, occasion, identify), ...usualFoods]
      .filter(({servings}) => !starred.has(foodsKey(servings, identify)))
      .slice(0, USUAL_MEALS_SHOWN),
    favourites: ranked(
      favourites.map(saved => ({
        saved,
        eaten: history.get(identify(saved[0]!)) ?? [],
      })),
    ),
  };
}
