import {z} from 'zod';
import {numberWithin, roundTo, sum} from '../numbers';

export interface Nutrients {
  kcal: number;
  proteinG: number;
  carbsG: number;
  fatG: number;
}

/** What one food of a meal may come to. */
export const SERVING_RANGES = {
  kcal: {min: 0, max: 5000},
  macro: {min: 0, max: 500},
  grams: {min: 0.1, max: 5000},
};

// Pure fat has 902 kcal, and USDA's own macros can come to a little over 100 g.
export const PER_100G_RANGES = {
  kcal: {min: 0, max: 950},
  macro: {min: 0, max: 101},
};

export const per100gSchema = z.object({
  kcal: numberWithin(PER_100G_RANGES.kcal),
  proteinG: numberWithin(PER_100G_RANGES.macro),
  carbsG: numberWithin(PER_100G_RANGES.macro),
  fatG: numberWithin(PER_100G_RANGES.macro),
});

function eachNutrient(
  amount: (nutrient: keyof Nutrients) => number,
): Nutrients {
  return {
    kcal: roundTo(amount('kcal')),
    proteinG: roundTo(amount('proteinG'), 1),
    carbsG: roundTo(amount('carbsG'), 1),
    fatG: roundTo(amount('fatG'), 1),
  };
}

export function scaleNutrients(
  nutrients: Nutrients,
  factor: number,
): Nutrients {
  return eachNutrient(nutrient => nutrients[nutrient] * factor);
}

export function nutrientsFor(per100g: Nutrients, grams: number): Nutrients {
  return scaleNutrients(per100g, grams / 100);
}

export function totalNutrients(parts: readonly Nutrients[]): Nutrients {
  return eachNutrient(nutrient => sum(parts.map(part => part[nutrient])));
}
