import {z} from 'zod';
import {numberWithin} from '../numbers';

/** The unit that every food has. */
export const GRAMS = 'g';

/** An amount as the user chose it: three of "egg", or 250 of "g". */
export const amountSchema = z.object({
  count: numberWithin({min: 0.001, max: 5000}),
  // Not a list of today's units: a meal may come from a phone with a newer catalogue.
  unit: z.string().min(1).max(60),
});
export type Amount = z.infer<typeof amountSchema>;
