import type {Nutrients} from './nutrients';

export interface Portion {
  /** The measure's id, which is the same in every language. */
  unit?: string;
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
