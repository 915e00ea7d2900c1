import {z} from 'zod';
import {numberWithin} from '../numbers';

export const RICHNESS = ['little', 'usual', 'rich'] as const;
export const SUGAR_SPOONS = {min: 0, max: 10};

/** How much oil, ghee or sugar a dish was made with or, for a drink, the teaspoons of sugar in a serving. */
export const cookingSchema = z.union([
  z.enum(RICHNESS),
  numberWithin(SUGAR_SPOONS),
]);
export type Cooking = z.infer<typeof cookingSchema>;

export interface CookedAs {
  cooking: Cooking;
  /** The glass that a drink's spoons go into. */
  servingGrams?: number;
}
