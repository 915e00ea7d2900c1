import {roundTo, sum} from '../numbers';
import type {CatalogueFood, FoodGroup} from './catalogueData';
import {RICHNESS, SUGAR_SPOONS, type Cooking} from './cooking';
import type {Nutrients} from './nutrients';
import {recipePer100g} from './recipes';

export type Enricher = 'oil' | 'ghee' | 'butter' | 'sugar';
type FoodById = (id: string) => CatalogueFood;

interface CookedRecipe {
  parts: {id: string; grams: number; per100g: Nutrients}[];
  cookedGrams: number;
}

/** How one food varies between kitchens. */
export interface Variation {
  /** What makes most of the difference. */
  varies: Enricher;
  usual: Cooking;
  choices: readonly Cooking[];
  per100g(cooking: Cooking): Nutrients;
  /** Undefined where the catalogue's own recipe stands. */
  recipe(cooking: Cooking): CookedRecipe | undefined;
  /** Of what varies, in one serving. */
  teaspoons(cooking: Cooking): number;
}

export const ENRICHERS: Record<string, Enricher> = {
  'olive-oil': 'oil',
  'vegetable-oil': 'oil',
  'corn-oil': 'oil',
  'sesame-oil': 'oil',
  ghee: 'ghee',
  butter: 'butter',
  sugar: 'sugar',
  'sugar-syrup': 'sugar',
};
export const TEASPOON_GRAMS = {oil: 4.5, ghee: 4.3, butter: 4.7, sugar: 4};

const TIMES_THE_USUAL = {little: 0.5, usual: 1, rich: 2};
/** Bread, cheese and sauces are bought, so their fat is not the cook's choice. */
const COOKED_AT_HOME: FoodGroup[] = [
  'vegetable',
  'grain',
  'egg',
  'dish',
  'salad',
  'soup',
  'bakery',
  'sweet',
];
const SWEETENED_IN = ['cup', 'teaglass', 'finjan'];
/** A choice that moves the calories by less than this is not worth a question. */
const LEAST_SPREAD = 1.06;

/** A food with its oil, ghee and sugar multiplied, down through the recipes that it is made of. */
function enriched(
  food: CatalogueFood,
  times: number,
  byId: FoodById,
): {
  per100g: Nutrients;
  growth: number;
  shares: {id: string; share: number}[];
  recipe?: CookedRecipe;
} {
  const {id, per100g, recipe, group} = food;
  if (ENRICHERS[id]) return {per100g, growth: times, shares: [{id, share: 1}]};
  const isPackaged = group === 'sweet' && !food.region;
  if (!recipe || isPackaged || !COOKED_AT_HOME.includes(group))
    return {per100g, growth: 1, shares: []};
  const parts = recipe.parts.map(part => {
    const made = enriched(byId(part.id), times, byId);
    return {
      ...made,
      id: part.id,
      grams: part.grams * made.growth,
      usualGrams: part.grams,
    };
  });
  const cookedGrams =
    recipe.cookedGrams + sum(parts.map(part => part.grams - part.usualGrams));
  return {
    per100g: recipePer100g(parts, cookedGrams),
    recipe: {parts, cookedGrams},
    growth: cookedGrams / recipe.cookedGrams,
    shares: parts.flatMap(({shares, grams}) =>
      shares.map(each => ({
        ...each,
        share: (each.share * grams) / cookedGrams,
      })),
    ),
  };
}

function richness(
  food: CatalogueFood,
  servingGrams: number,
  byId: FoodById,
): Variation | undefined {
  const made = (cooking: Cooking) =>
    enriched(
      food,
      typeof cooking === 'number' ? 1 : TIMES_THE_USUAL[cooking],
      byId,
    );
  const kcalOf = (cooking: Cooking) => made(cooking).per100g.kcal;
  if (kcalOf('rich') <= kcalOf('little') * LEAST_SPREAD) return undefined;
  const [main] = made('usual')
    .shares.map(({id, share}) => ({id, kcal: share * byId(id).per100g.kcal}))
    .sort((a, b) => b.kcal - a.kcal);
  const varies = ENRICHERS[main!.id]!;
  return {
    varies,
    usual: 'usual',
    choices: RICHNESS,
    per100g: cooking => made(cooking).per100g,
    recipe: cooking => (cooking === 'usual' ? undefined : made(cooking).recipe),
    teaspoons(cooking) {
      const shares = made(cooking).shares.filter(
        ({id}) => ENRICHERS[id] === varies,
      );
      return (
        (sum(shares.map(({share}) => share)) * servingGrams) /
        TEASPOON_GRAMS[varies]
      );
    },
  };
}

/** Sugar dissolves, so a glass holds as much drink however many spoons go in. */
function sweetness(
  food: CatalogueFood,
  servingGrams: number,
  byId: FoodById,
): Variation | undefined {
  const {parts, cookedGrams} = food.recipe ?? {
    parts: [{id: food.id, grams: 100}],
    cookedGrams: 100,
  };
  const sugar = parts.find(part => part.id === 'sugar');
  if (!sugar && !SWEETENED_IN.includes(food.portions[0]!.unit))
    return undefined;
  const gramsPerSpoon = (TEASPOON_GRAMS.sugar * cookedGrams) / servingGrams;
  const capped = (spoons: number) =>
    Math.min(roundTo(spoons), SUGAR_SPOONS.max);
  const usual = capped((sugar?.grams ?? 0) / gramsPerSpoon);
  const teaspoons = (cooking: Cooking) =>
    typeof cooking === 'number' ? cooking : usual;
  function recipe(cooking: Cooking) {
    if (teaspoons(cooking) === usual) return undefined;
    const added = {id: 'sugar', grams: teaspoons(cooking) * gramsPerSpoon};
    return {
      parts: [...parts.filter(part => part !== sugar), added]
        .filter(({grams}) => grams > 0)
        .map(({id, grams}) => ({id, grams, per100g: byId(id).per100g})),
      cookedGrams: Math.max(cookedGrams, 2 * added.grams),
    };
  }
  return {
    varies: 'sugar',
    usual,
    choices:
      usual <= 3
        ? [0, 1, 2, 3, 4]
        : [...new Set([0, usual / 2, usual, usual * 1.5].map(capped))],
    teaspoons,
    recipe,
    per100g(cooking) {
      const made = recipe(cooking);
      return made ? recipePer100g(made.parts, made.cookedGrams) : food.per100g;
    },
  };
}

/** Undefined for a food that is the same in every kitchen. */
export function variationOf(
  food: CatalogueFood,
  servingGrams: number,
  byId: FoodById,
) {
  if (food.group === 'drink') return sweetness(food, servingGrams, byId);
  return food.brand ? undefined : richness(food, servingGrams, byId);
}
