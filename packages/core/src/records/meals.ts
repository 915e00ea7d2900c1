import {z} from 'zod';
import {daySchema} from '../days';
import {
  amountSchema,
  cookingSchema,
  per100gSchema,
  SERVING_RANGES,
} from '../foods';
import {numberWithin} from '../numbers';
import {idSchema, instantSchema, nameSchema, recordFields} from './fields';
import {recordKind} from './kindRules';

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type MealType = (typeof MEAL_TYPES)[number];

export const MEAL_RANGES = SERVING_RANGES;

/** In a recipe or a favourite plate. */
export const MOST_FOODS = 60;

/** What was eaten, apart from when. */
export const servingSchema = z.object({
  name: nameSchema,
  kcal: numberWithin(MEAL_RANGES.kcal),
  proteinG: numberWithin(MEAL_RANGES.macro),
  carbsG: numberWithin(MEAL_RANGES.macro),
  fatG: numberWithin(MEAL_RANGES.macro),
  source: z.enum(['photo', 'search', 'manual']),
  fdcId: z.int().positive().nullable().default(null),
  grams: numberWithin(MEAL_RANGES.grams).nullable().default(null),
  foodId: idSchema.nullish(),
  per100g: per100gSchema.nullish(),
  amount: amountSchema.nullish(),
  /** What one of the amount's unit weighs. */
  unitGrams: numberWithin({min: 0.001, max: 5000}).nullish(),
  cooking: cookingSchema.nullish(),
});
export type Serving = z.infer<typeof servingSchema>;

export const mealSchema = servingSchema.extend({
  ...recordFields,
  date: daySchema,
  mealType: z.enum(MEAL_TYPES),
  /** Shared by the foods that were saved together. */
  plateId: idSchema.nullish(),
  createdAt: instantSchema,
});
export type Meal = z.infer<typeof mealSchema>;

export const favouriteSchema = servingSchema.extend(recordFields);
export type Favourite = z.infer<typeof favouriteSchema>;

export const favouritePlateSchema = z.object({
  ...recordFields,
  servings: z.array(servingSchema.loose()).min(2).max(MOST_FOODS),
});
export type FavouritePlate = z.infer<typeof favouritePlateSchema>;

export const RECIPE_RANGES = {
  servings: {min: 1, max: 100},
  cookedGrams: {min: 1, max: 50_000},
};

/** It keeps its own figures, so a recipe outlives a change to the food that it came from. */
const ingredientSchema = z.looseObject({
  foodId: idSchema,
  name: nameSchema,
  per100g: per100gSchema,
  amount: amountSchema,
  grams: numberWithin(MEAL_RANGES.grams),
});
export type Ingredient = z.infer<typeof ingredientSchema>;

const recipeSchema = z.looseObject({
  ingredients: z.array(ingredientSchema).min(1).max(MOST_FOODS),
  servings: numberWithin(RECIPE_RANGES.servings).nullable(),
  cookedGrams: numberWithin(RECIPE_RANGES.cookedGrams).nullable(),
});

/** A food from a label, or a recipe. */
export const ownFoodSchema = z.object({
  ...recordFields,
  name: nameSchema,
  per100g: per100gSchema,
  servingGrams: numberWithin(MEAL_RANGES.grams).nullable(),
  /** What a serving is called: a plate, say, or a slice. */
  unit: amountSchema.shape.unit,
  /** Its label gave the figures of a serving, not of 100 g. */
  perServing: z.boolean(),
  recipe: recipeSchema.nullable(),
});
export type OwnFood = z.infer<typeof ownFoodSchema>;

/** The food, its amount and its figures. */
const WHAT_WAS_EATEN = servingSchema.omit({name: true}).keyof().options;

export const MEAL_KINDS = {
  meal: recordKind({
    schema: mealSchema,
    key: 'id',
    filing: 'month',
    deletable: true,
    together: [WHAT_WAS_EATEN],
  }),
  favourite: recordKind({
    schema: favouriteSchema,
    key: 'id',
    filing: 'undated',
    deletable: true,
    together: [WHAT_WAS_EATEN],
  }),
  favouritePlate: recordKind({
    schema: favouritePlateSchema,
    key: 'id',
    filing: 'undated',
    deletable: true,
  }),
  ownFood: recordKind({
    schema: ownFoodSchema,
    key: 'id',
    filing: 'undated',
    deletable: true,
    together: [['per100g', 'servingGrams', 'perServing', 'recipe']],
  }),
};
