import {
  LIMITS,
  MEAL_RANGES,
  nutrientsFor,
  sum,
  totalNutrients,
  type Locale,
  type MealEstimate,
  type Nutrients,
  type WeighedFood,
} from '@wellness/core';
import {presentFood} from '../foods/catalogue';
import type {Helping, Reading} from './analyser';

/** The most of a food that can be saved as one meal. */
function heaviest({kcal, proteinG, carbsG, fatG}: Nutrients): number {
  return Math.floor(
    Math.min(
      MEAL_RANGES.grams.max,
      (100 * MEAL_RANGES.kcal.max) / kcal,
      (100 * MEAL_RANGES.macro.max) / Math.max(proteinG, carbsG, fatG),
    ),
  );
}

export function presentReading(reading: Reading, locale: Locale): MealEstimate {
  const weigh = ({food, grams}: Helping): WeighedFood => ({
    ...presentFood(food, locale),
    grams: Math.min(Math.max(Math.round(grams), 1), heaviest(food.per100g)),
  });
  const items = reading.items.map(weigh);
  const names = items.map(item => item.name);
  const listed = names.join(locale === 'ar' ? '، ' : ', ');
  return {
    name: listed.length <= LIMITS.nameLength ? listed : names[0]!,
    ...totalNutrients(
      items.map(item => nutrientsFor(item.per100g, item.grams)),
    ),
    grams: sum(items.map(item => item.grams)),
    items,
    alternatives: reading.alternatives.map(weigh),
    unsure:
      reading.unsure ||
      reading.items.some(({food, grams}) => grams > heaviest(food.per100g)),
  };
}
