import {nutrientsFor, per100gSchema, type Nutrients} from '../foods';
import {roundTo} from '../numbers';
import type {Serving} from '../records/meals';

// A first-release phone edits a meal's weight and figures without touching its food.
// So what a meal remembers is believed only as far as it agrees with them.

export const NUTRIENTS = ['kcal', 'proteinG', 'carbsG', 'fatG'] as const;
export type Nutrient = (typeof NUTRIENTS)[number];

/** The figures that the food does not explain, even allowing for rounding: someone typed them. */
export function unexplained(
  figures: Nutrients,
  per100g: Nutrients,
  grams: number,
): Nutrient[] {
  const expected = nutrientsFor(per100g, grams);
  return NUTRIENTS.filter(
    nutrient =>
      Math.abs(figures[nutrient] - expected[nutrient]) >
      (nutrient === 'kcal' ? 1 : 0.15) + expected[nutrient] / 200,
  );
}

/** Values per 100 g that give exactly a serving's figures, but for those in `typed`. Null for what was entered by hand. */
export function foodBehind(
  serving: Serving,
): {per100g: Nutrients; typed: Nutrient[]} | null {
  const {grams, per100g: kept, source} = serving;
  if (!grams || (!kept && source === 'manual')) return null;
  const typed = kept ? unexplained(serving, kept, grams) : [];
  const expected = kept && nutrientsFor(kept, grams);
  const values = NUTRIENTS.map(nutrient => [
    nutrient,
    kept &&
    (typed.includes(nutrient) || expected![nutrient] === serving[nutrient])
      ? kept[nutrient]
      : roundTo((100 * serving[nutrient]) / grams, 4),
  ]);
  const per100g = per100gSchema.safeParse(Object.fromEntries(values)).data;
  return per100g ? {per100g, typed} : null;
}
