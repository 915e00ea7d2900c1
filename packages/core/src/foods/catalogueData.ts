import type {Amount} from './amount';
import type {Nutrients} from './nutrients';
import type {ArabRegion} from './regions';

/** Plainest first: search breaks ties in this order. */
export const FOOD_GROUPS = [
  'fruit',
  'vegetable',
  'grain',
  'bread',
  'egg',
  'dairy',
  'meat',
  'fish',
  'legume',
  'nut',
  'drink',
  'dish',
  'salad',
  'soup',
  'bakery',
  'sweet',
  'snack',
  'condiment',
  'ingredient',
] as const;
export type FoodGroup = (typeof FOOD_GROUPS)[number];

export const WORD_ROLES = [
  'synonyms',
  'filler',
  'description',
  'link',
  'category',
  'kind',
  'form',
  'flavour',
  'flavoured',
  'restricted',
] as const;
export type WordRole = (typeof WORD_ROLES)[number];

export interface Named {
  nameEn: string;
  nameAr: string;
}

export interface UnitWeight {
  unit: string;
  grams: number;
}

export interface Unit extends Named {
  id: string;
  pluralEn: string;
  /** For two, for three to ten, and for eleven to ninety-nine. A form that is left out is the singular. */
  formsAr: string[];
  step: number;
  /** "Two eggs" is no unit of its own. */
  sameAs?: Amount;
  /** The plain words that people type for it. */
  typed?: string[];
  typedPlural?: string[];
}

export interface CatalogueRecipe {
  parts: {id: string; grams: number}[];
  cookedGrams: number;
}

export interface CatalogueFood extends Named {
  id: string;
  aliases: string[];
  group: FoodGroup;
  region: ArabRegion | null;
  /** Null for a recipe of USDA ingredients. */
  fdcId: number | null;
  recipe?: CatalogueRecipe;
  per100g: Nutrients;
  /** Edible weights, the usual serving first. Never empty. */
  portions: UnitWeight[];
  /** The brand that this plain food stands in for. */
  brand?: Named;
}

/** A product's name says what the food is, as Molto's does. A maker's leaves that to the other words. */
export const BRAND_KINDS = ['product', 'maker'] as const;

export interface Brand extends Named {
  id: string;
  aliases: string[];
  kind: (typeof BRAND_KINDS)[number];
  /** The country in whose dialect its packs are labelled. */
  country?: string;
  /** Plain foods at their pack or order sizes, the best known first. */
  range: (UnitWeight & {id: string})[];
}

/** One meaning of a word. Its first holds wherever no other does. */
export interface RegionalWord {
  word: string;
  means: string[];
  /** Two-letter countries and regions, in lower case. */
  places: string[];
}

/** What the server reads from the catalogue's files, and the phone from their packed copy. */
export interface CatalogueData {
  units: Unit[];
  foods: CatalogueFood[];
  brands: Brand[];
  words: {role: WordRole; words: string[]}[];
  regional: RegionalWord[];
}
