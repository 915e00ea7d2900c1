import {
  LIMITS,
  MEAL_RANGES,
  nutrientsFor,
  roundTo,
  sum,
  totalNutrients,
  type EstimatedChoice,
  type EstimatedItem,
  type Locale,
  type MealEstimate,
  type Nutrients,
} from '@wellness/core';
import {presentFood} from '../foods/catalogue';
import type {Helping, Reading, Seen, SeenFood} from './analyser';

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

function presentChoice(
  {food, grams, chance}: Helping,
  locale: Locale,
): EstimatedChoice {
  return {
    ...presentFood(food, locale),
    grams: Math.min(Math.max(Math.round(grams), 1), heaviest(food.per100g)),
    chance: chance === undefined ? null : roundTo(chance, 3),
  };
}

function presentItem(item: SeenFood, locale: Locale): EstimatedItem {
  const {at, wholeGrams} = item;
  const most = heaviest(item.food.per100g);
  return {
    ...presentChoice(item, locale),
    at: at ? {x: roundTo(at.x, 3), y: roundTo(at.y, 3)} : null,
    unsure: item.unsure || item.grams > most,
    alternatives: item.alternatives.map(each => presentChoice(each, locale)),
    wholeGrams: wholeGrams ? Math.min(Math.round(wholeGrams), most) : null,
  };
}

function presentReading(reading: Reading, locale: Locale): MealEstimate {
  const items = reading.items.map(item => presentItem(item, locale));
  const main = items[0]!;
  const listed = items
    .map(item => item.name)
    .join(locale === 'ar' ? '، ' : ', ');
  const total = totalNutrients(
    items.map(item => nutrientsFor(item.per100g, item.grams)),
  );
  return {
    name: listed.length <= LIMITS.nameLength ? listed : main.name,
    ...total,
    kcalLow: Math.round(total.kcal * reading.range.low),
    kcalHigh: Math.round(total.kcal * reading.range.high),
    grams: sum(items.map(item => item.grams)),
    items,
    maybe: reading.maybe.map(item => presentItem(item, locale)),
    shared: items.some(item => item.wholeGrams),
    alternatives: main.alternatives,
    unsure: main.unsure,
  };
}

export function presentSeen(
  seen: Seen,
  locale: Locale,
): MealEstimate | {seen: 'label'} | null {
  return seen === 'label' ? {seen} : seen && presentReading(seen, locale);
}
