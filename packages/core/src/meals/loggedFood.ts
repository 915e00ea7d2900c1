// What is in no catalogue, such as a meal entered by hand, is found again from the diary.
import type {Locale} from '../account';
import {
  GRAMS,
  scaleNutrients,
  unitName,
  type Food,
  type TypedFood,
} from '../foods';
import type {Meal, Serving} from '../records';
import {amountOf} from './picked';

const ONE_SERVING = {count: 1, unit: 'serving'};
/** Search needs a weight. This one is never shown or saved. */
const NOMINAL_GRAMS = 100;

function measureOf(meal: Serving) {
  const amount = amountOf(meal);
  const {count, unit} = amount && amount.unit !== GRAMS ? amount : ONE_SERVING;
  return {count, unit, grams: meal.grams ?? count * NOMINAL_GRAMS};
}

export function loggedFood(meal: Meal, locale: Locale): Food {
  const {count, unit, grams} = measureOf(meal);
  return {
    id: meal.id,
    name: meal.name,
    fdcId: meal.fdcId,
    per100g: scaleNutrients(meal, 100 / grams),
    portions: [{unit, name: unitName(unit, locale), grams: grams / count}],
  };
}

/** The meal at another amount. Null for a weight or a volume of something that was never weighed. */
export function loggedServing(
  meal: Serving,
  {amount, grams}: Pick<TypedFood, 'amount' | 'grams'>,
): Serving | null {
  const logged = measureOf(meal);
  if (!meal.grams && amount.unit !== logged.unit) return null;
  return {
    ...meal,
    ...scaleNutrients(meal, grams / logged.grams),
    amount,
    grams: meal.grams && grams,
    unitGrams: meal.grams && grams / amount.count,
  };
}
