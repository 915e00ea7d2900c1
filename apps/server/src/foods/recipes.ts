import {recipePer100g, type Nutrients} from '@wellness/core';
import type {FoodRow} from './foodRows';
import {contentError} from './table';

// USDA's own macros can add up to a little over 100 g.
const MOST_MACROS_PER_100G = 101;

/** A food's figures per 100 g: USDA's, or its ingredients' spread over the cooked weight. */
export function per100gOf(
  row: FoodRow,
  foods: Map<string, FoodRow>,
  figures: Map<string, Nutrients>,
  within: FoodRow[] = [],
): Nutrients {
  const {source} = row;
  if (source.kind === 'usda') {
    const nutrients = figures.get(source.fdcId);
    if (nutrients) return nutrients;
    throw contentError(
      row,
      `fdcId ${source.fdcId} is not in nutrients.csv; add its figures from FoodData Central`,
    );
  }
  if (within.includes(row)) {
    throw contentError(row, `the recipe "${row.id}" contains itself`);
  }
  const parts = source.parts.map(({key, grams}) => {
    const part = foods.get(key);
    if (!part) throw contentError(row, `no food has the id "${key}"`);
    return {per100g: per100gOf(part, foods, figures, [...within, row]), grams};
  });
  const cooked = recipePer100g(parts, source.cookedGrams);
  if (cooked.proteinG + cooked.carbsG + cooked.fatG > MOST_MACROS_PER_100G) {
    throw contentError(
      row,
      `a cooked weight of ${source.cookedGrams} g is less than the ingredients' dry weight`,
    );
  }
  return cooked;
}
