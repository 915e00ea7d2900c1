import type {Locale} from '../account';
import {
  nutrientsFor,
  PER_100G_RANGES,
  recipePer100g,
  totalNutrients,
  type CookedAs,
  type Food,
  type FoodCatalogue,
  type UnitWeight,
} from '../foods';
import {numberWithin, roundTo, sum, typedNumber, type Range} from '../numbers';
import {
  MEAL_RANGES,
  MOST_FOODS,
  RECIPE_RANGES,
  type Ingredient,
  type OwnFood,
} from '../records';
import type {OwnFigures} from './ownFoods';
import {diaryName, type PickedFood} from './picked';
import {
  amountProblem,
  inGrams,
  typedAmount,
  weightOf,
  type TypedAmount,
} from './typedAmount';

export interface DraftIngredient {
  food: Pick<Food, 'id' | 'name' | 'per100g'> & {portions: UnitWeight[]};
  amount: TypedAmount;
}

/** How much a recipe makes, as typed. One of the two is enough. */
export type TypedYield = Record<keyof typeof RECIPE_RANGES, string>;

/** A recipe while it is being written. */
export interface RecipeDraft
  extends TypedYield, Pick<OwnFood, 'name' | 'unit'> {
  ingredients: DraftIngredient[];
}

export interface CheckedRecipe {
  figures: OwnFigures | null;
  problems: Partial<Record<keyof TypedYield, {code: string; range: Range}>>;
}

type Show = (value: number) => string;

export const emptyRecipe = (name = ''): RecipeDraft => ({
  name,
  unit: 'serving',
  ingredients: [],
  servings: '',
  cookedGrams: '',
});

export const draftIngredient = (food: PickedFood): DraftIngredient => ({
  food: {...food, name: diaryName(food)},
  amount: typedAmount(food, food.amount),
});

/** One of the catalogue's recipes, to be changed. Undefined for any other food. */
export function recipeOfDish(
  id: string,
  catalogue: FoodCatalogue,
  locale: Locale,
  show: Show,
  cooked?: CookedAs,
): RecipeDraft | undefined {
  const dish = catalogue.food(id, locale);
  const recipe = catalogue.ingredients(id, locale, cooked);
  if (!dish || !recipe) return undefined;
  const {unit, unitGrams} = typedAmount(dish);
  const servings = roundTo(recipe.cookedGrams / unitGrams, 1);
  const {min, max} = RECIPE_RANGES.servings;
  const ingredients = recipe.parts.map(food => ({
    food,
    amount: inGrams(food.grams),
  }));
  const lightest = leastWeight(ingredients.map(asIngredient));
  return {
    name: dish.name,
    unit,
    ingredients,
    servings: servings >= min && servings <= max ? show(servings) : '',
    cookedGrams: show(Math.max(recipe.cookedGrams, lightest)),
  };
}

/** Ingredients keep their figures. `foodOf` gives them their other units, while their food is still known. */
export function reopenedRecipe(
  {name, unit, recipe}: OwnFood,
  foodOf: (id: string) => Food | undefined,
  show: Show,
): RecipeDraft | null {
  if (!recipe) return null;
  const ingredients = recipe.ingredients.map(part => {
    const unitGrams = part.grams / part.amount.count;
    const portions = foodOf(part.foodId)?.portions ?? [
      {unit: part.amount.unit, grams: unitGrams},
    ];
    return {
      food: {...part, id: part.foodId, portions},
      amount: {...part.amount, unitGrams},
    };
  });
  return {
    name,
    unit,
    ingredients,
    servings: recipe.servings ? show(recipe.servings) : '',
    cookedGrams: recipe.cookedGrams ? show(recipe.cookedGrams) : '',
  };
}

const asIngredient = ({food, amount}: DraftIngredient): Ingredient => ({
  foodId: food.id,
  name: food.name,
  per100g: food.per100g,
  amount: {count: amount.count, unit: amount.unit},
  grams: weightOf(amount),
});

/** No dish can weigh less than the protein, carbohydrate and fat in it. */
function leastWeight(ingredients: readonly Ingredient[]): number {
  const {kcal, proteinG, carbsG, fatG} = totalNutrients(
    ingredients.map(({per100g, grams}) => nutrientsFor(per100g, 100 * grams)),
  );
  const asPureFat = (100 * kcal) / PER_100G_RANGES.kcal.max;
  return (
    Math.ceil(Math.max(100, asPureFat, proteinG + carbsG + fatG) / 10) / 10
  );
}

export const hasIngredients = ({ingredients: {length}}: RecipeDraft) =>
  length > 0 && length <= MOST_FOODS;

/** Without a cooked weight, the dish is taken to weigh what went into it. */
export function checkRecipe(draft: RecipeDraft): CheckedRecipe {
  const problems: CheckedRecipe['problems'] = {};
  function read(field: keyof TypedYield, min: number, needed: boolean) {
    const range = {...RECIPE_RANGES[field], min};
    const rule = typedNumber(numberWithin(range));
    const {data, error} = rule.safeParse(draft[field]);
    const code = error?.issues[0]!.message;
    if (code && (needed || code !== 'required'))
      problems[field] = {code, range};
    return data ?? null;
  }

  const {min: lightest, max: heaviest} = MEAL_RANGES.grams;
  const ingredients = draft.ingredients.map(asIngredient);
  const cookedGrams = read('cookedGrams', leastWeight(ingredients), false);
  const weight = cookedGrams ?? sum(ingredients.map(({grams}) => grams));
  const fewest = Math.max(1, Math.ceil(weight / heaviest));
  const servings = read(
    'servings',
    fewest,
    !cookedGrams && !problems.cookedGrams,
  );
  if (
    !hasIngredients(draft) ||
    draft.ingredients.some(({amount}) => amountProblem(amount)) ||
    Object.keys(problems).length > 0
  )
    return {figures: null, problems};
  const figures = {
    per100g: recipePer100g(ingredients, weight),
    servingGrams: servings && Math.max(lightest, roundTo(weight / servings, 1)),
    perServing: false,
    recipe: {ingredients, servings, cookedGrams},
  };
  return {figures, problems};
}
