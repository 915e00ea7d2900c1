import {roundTo, sum} from './numbers';

export interface Nutrients {
  kcal: number;
  proteinG: number;
  carbsG: number;
  fatG: number;
}

export interface Portion {
  /** One household measure in the user's language, such as "slice". */
  name: string;
  grams: number;
}

export interface Food {
  id: string;
  name: string;
  /** Null for a recipe of USDA ingredients. */
  fdcId: number | null;
  per100g: Nutrients;
  /** The usual serving comes first. */
  portions: Portion[];
}

export interface FoodSearchReply {
  foods: Food[];
  /** USDA was slow or refused, so these are the catalogue's results alone. */
  usdaUnavailable: boolean;
}

export interface WeighedFood extends Food {
  grams: number;
}

export interface MealEstimate extends Nutrients {
  name: string;
  grams: number;
  /** The main item comes first. */
  items: WeighedFood[];
  /** Other readings of the main item, likeliest first. */
  alternatives: WeighedFood[];
  /** The app should ask which dish it is. */
  unsure: boolean;
}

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
