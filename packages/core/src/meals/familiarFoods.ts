import {LOCALES, type Locale} from '../account';
import {addDays, type Day} from '../days';
import {nameKey, type Food, type FoodCatalogue} from '../foods';
import type {Meal, OwnFood, Serving} from '../records';
import {loggedFood} from './loggedFood';
import {presentOwnFood} from './ownFoods';
import {diaryName, presetServing} from './picked';

export const RECENT_MEAL_DAYS = 60;

/** A food that the user made, or has eaten. */
export interface FamiliarFood {
  food: Food;
  kind: 'catalogue' | 'label' | 'recipe' | 'logged';
  last?: Meal;
}

export interface Eater {
  locale: Locale;
  today: Day;
  ownFoods: readonly OwnFood[];
  /** The latest first. Older months need only their last meal of each name. */
  meals: readonly Meal[];
}

/** The first meal of each name. */
export function distinctlyNamed(meals: readonly Meal[]): Meal[] {
  const seen = new Set<string>();
  return meals.filter(({source, name}) => {
    const key = `${source === 'manual'} ${name}`;
    return !seen.has(key) && seen.add(key);
  });
}

/** Undefined for a meal that was entered by hand, or given a name of its own. */
function catalogueIdOf(
  {foodId, name, source, cooking}: Serving,
  catalogue: FoodCatalogue,
): string | undefined {
  if (!foodId) return source === 'manual' ? undefined : catalogue.idNamed(name);
  const keepsName = LOCALES.some(locale => {
    const food = catalogue.food(foodId, locale);
    if (!food) return false;
    // Spoons of sugar take "without sugar" off a drink's name.
    return typeof cooking === 'number' && !food.approximates
      ? food.name.startsWith(name)
      : diaryName(food) === name;
  });
  return keepsName ? foodId : undefined;
}

/** A catalogue food's serving under its name in `locale`. A name that the user gave stays. */
export function inLanguage(
  serving: Serving,
  catalogue: FoodCatalogue,
  locale: Locale,
): Serving {
  const id = catalogueIdOf(serving, catalogue);
  const food = id && catalogue.food(id, locale);
  if (!food) return serving;
  const known = {...serving, foodId: id};
  return {...known, name: presetServing(food, [known], catalogue).name};
}

/** The last eaten first. A catalogue food counts while it is recent, and the user's own always do. */
export function familiarFoods(
  {locale, today, ownFoods, meals}: Eater,
  catalogue: FoodCatalogue,
): Map<string, FamiliarFood> {
  const own = new Map<string, FamiliarFood>(
    ownFoods.map(record => [
      record.id,
      {
        food: presentOwnFood(record, locale),
        kind: record.recipe ? 'recipe' : 'label',
      },
    ]),
  );
  const takenNames = new Set(ownFoods.map(({name}) => nameKey(name)));
  const since = addDays(today, -RECENT_MEAL_DAYS);

  function foodOf(meal: Meal): FamiliarFood | undefined {
    const {foodId, fdcId, date} = meal;
    // An own food is found as it is now, and not at all once it is deleted.
    if (foodId && !fdcId && !catalogue.entry(foodId)) return own.get(foodId);
    const id = catalogueIdOf(meal, catalogue);
    if (id) {
      const food = date >= since && catalogue.food(id, locale);
      return food ? {food, kind: 'catalogue'} : undefined;
    }
    const name = nameKey(meal.name);
    if (takenNames.has(name)) return undefined;
    takenNames.add(name);
    return {food: loggedFood(meal, locale), kind: 'logged'};
  }

  const familiar = new Map<string, FamiliarFood>();
  for (const last of distinctlyNamed(meals)) {
    const found = foodOf(last);
    if (found && !familiar.has(found.food.id))
      familiar.set(found.food.id, {...found, last});
  }
  const uneaten = [...own].filter(([id]) => !familiar.has(id));
  return new Map([...familiar, ...uneaten]);
}
