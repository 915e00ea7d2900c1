import type {Locale} from '../account';
import {unitName, type Food} from '../foods';
import type {OwnFood} from '../records';

/** An own food or recipe as search and the meal form take it. */
export function presentOwnFood(
  {id, name, per100g, servingGrams}: OwnFood,
  locale: Locale,
): Food {
  const serving = {unit: 'serving', name: unitName('serving', locale)};
  const portions = servingGrams ? [{...serving, grams: servingGrams}] : [];
  return {id, name, fdcId: null, per100g, portions};
}
