import type {Locale} from '../account';
import {unitName, type Food} from '../foods';
import type {OwnFood} from '../records';

/** An own food or recipe as search and the meal form take it. */
export function presentOwnFood(
  {id, name, per100g, servingGrams, unit}: OwnFood,
  locale: Locale,
): Food {
  const portions = servingGrams
    ? [{unit, name: unitName(unit, locale), grams: servingGrams}]
    : [];
  return {id, name, fdcId: null, per100g, portions};
}

export type OwnFigures = Pick<
  OwnFood,
  'per100g' | 'servingGrams' | 'perServing' | 'recipe'
>;
