import {z} from 'zod';
import {daySchema} from '../days';
import {numberWithin, wholeWithin} from '../numbers';
import {instantSchema, nameSchema, recordFields} from './fields';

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
});
export type Serving = z.infer<typeof servingSchema>;

export const mealSchema = servingSchema.extend({
  ...recordFields,
  date: daySchema,
  mealType: z.enum(MEAL_TYPES),
  createdAt: instantSchema,
});
export type Meal = z.infer<typeof mealSchema>;

export const waterSchema = z.object({
  ...recordFields,
  date: daySchema,
  ml: wholeWithin({min: 1, max: 6000}),
  createdAt: instantSchema,
});
export type WaterEntry = z.infer<typeof waterSchema>;

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

export const moodSchema = z.object({
  ...recordFields,
  date: daySchema,
  mood: z.literal(MOODS),
});
