import type {Amount} from './amount';
import type {Cooking} from './cooking';
import type {Nutrients} from './nutrients';

export interface Portion {
  /** The measure's id, which is the same in every language. */
  unit: string;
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
  /** The brand or chain whose pack or order this plain food stands in for. Its figures are approximate. */
  approximates?: string;
}

/** One food of a typed meal. Its name and `per100g` allow for `cooking`, and its portions include the amount's unit. */
export interface TypedFood extends WeighedFood {
  /** Its part of the text. */
  typed: string;
  amount: Amount;
  /** False when the text gave no amount, so that this is the usual serving. */
  stated: boolean;
  /** Only when the text says so, as in "tea with two sugars". */
  cooking?: Cooking;
}

export interface FoodMatches {
  foods: Food[];
  /** The foods that the text names, in its order. */
  plate: TypedFood[];
  /** The parts that were not understood, as they were typed. */
  unknown: string[];
}

export interface FoodSearchReply extends FoodMatches {
  /** USDA was slow or refused, so these are the catalogue's results alone. */
  usdaUnavailable: boolean;
}

export interface WeighedFood extends Food {
  grams: number;
}
