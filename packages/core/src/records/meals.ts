import {z} from 'zod';
import {daySchema} from '../days';
import {amountSchema, cookingSchema, per100gSchema} from '../foods';
import {numberWithin} from '../numbers';
import {idSchema, instantSchema, nameSchema, recordFields} from './fields';
import {recordKind} from './kindRules';

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type MealType = (typeof MEAL_TYPES)[number];

export const MEAL_RANGES = {
  kcal: {min: 0, max: 5000},
  macro: {min: 0, max: 500},
  grams: {min: 0.1, max: 5000},
};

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
};
