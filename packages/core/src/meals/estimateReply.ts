import {z} from 'zod';

const amount = z.number().nonnegative();
const weight = z.number().positive();
const nutrients = z.object({
  kcal: amount,
  proteinG: amount,
  carbsG: amount,
  fatG: amount,
});
const weighedFoods = z
  .object({
    name: z.string(),
    fdcId: z.int().positive().nullable(),
    per100g: nutrients,
    portions: z.object({name: z.string(), grams: weight}).array(),
    grams: weight,
  })
  .array();

const estimate = nutrients.extend({
  name: z.string(),
  grams: weight.nullable().default(null),
  items: weighedFoods.default([]),
  alternatives: weighedFoods.default([]),
  unsure: z.boolean().default(false),
});
export type ReceivedEstimate = z.infer<typeof estimate>;

/** A name with its figures is enough. Only `{}` means "no food", so that a garbled reply is never taken for it. */
export const estimateReplySchema = z.union([
  estimate,
  z.strictObject({}).transform(() => null),
]);
