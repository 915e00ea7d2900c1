import {z} from 'zod';

/** A choice with this much of the first one's chance is close: the user's own habits may put it first. */
export const CLOSE_CHOICE_ODDS = 0.25;

const amount = z.number().nonnegative();
const weight = z.number().positive();
const fraction = z.number().min(0).max(1);
const nutrients = z.object({
  kcal: amount,
  proteinG: amount,
  carbsG: amount,
  fatG: amount,
});

const weighedFood = z.object({
  id: z.string().default(''),
  name: z.string(),
  fdcId: z.int().positive().nullable(),
  per100g: nutrients,
  portions: z
    .object({
      name: z.string(),
      grams: weight,
      unit: z.string().default('serving'),
    })
    .array(),
  grams: weight,
});

/** `chance` is how likely it is to be this food. Without one, no choice is known to be close. */
const choice = weighedFood.extend({chance: fraction.nullable().default(null)});

/** Fractions of the upright photo, from its top left corner. */
const place = z.object({x: fraction, y: fraction});

const item = choice.extend({
  at: place.nullable().default(null),
  /** The app should offer its alternatives without being asked. */
  unsure: z.boolean().default(false),
  /** What else it might be, likeliest first. */
  alternatives: choice.array().default([]),
  /**
   * Set for a shared tray or a whole pizza: the weight of all of it. `grams`
   * is then one person's serving, and the app asks how much was eaten.
   */
  wholeGrams: weight.nullable().default(null),
});

const estimate = nutrients.extend({
  name: z.string(),
  grams: weight.nullable().default(null),
  /** Four meals in five lie between these two. */
  kcalLow: amount.nullable().default(null),
  kcalHigh: amount.nullable().default(null),
  /** The main dish comes first. */
  items: item.array().default([]),
  /** Foods that may be there too. They are left out of the totals. */
  maybe: item.array().default([]),
  /** Some item has `wholeGrams`. */
  shared: z.boolean().default(false),
  /** These two repeat the main dish's own, where the first release looks for them. */
  alternatives: choice.array().default([]),
  unsure: z.boolean().default(false),
});

export type PhotoPlace = z.infer<typeof place>;
export type EstimatedChoice = z.infer<typeof choice>;
export type EstimatedItem = z.infer<typeof item>;
export type ReceivedEstimate = z.infer<typeof estimate>;

/** As the server sends it. */
export type MealEstimate = ReceivedEstimate &
  Record<'grams' | 'kcalLow' | 'kcalHigh', number>;

/** A name with its figures is enough. Only `{}` means "no food", so that a garbled reply is never taken for it. */
export const analysisReplySchema = z.union([
  estimate,
  z.object({seen: z.literal('label')}),
  z.strictObject({}).transform(() => null),
]);
export type AnalysisReply = z.infer<typeof analysisReplySchema>;
