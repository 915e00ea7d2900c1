import {scaleNutrients, totalNutrients, type Nutrients} from './nutrients';

/** The ingredients' figures, spread over the cooked weight. Water adds weight and nothing else. */
export function recipePer100g(
  parts: readonly {per100g: Nutrients; grams: number}[],
  cookedGrams: number,
): Nutrients {
  // Scaling by whole grams and dividing last keeps rounding out of the sum.
  const scaled = parts.map(({per100g, grams}) =>
    scaleNutrients(per100g, grams),
  );
  return scaleNutrients(totalNutrients(scaled), 1 / cookedGrams);
}
