import {z} from 'zod';
import {numberWithin, roundTo} from '../numbers';
import type {UnitWeight} from './catalogueData';
import {GRAMS, unitOf} from './units';

export const AMOUNT_COUNTS = {min: 0.001, max: 5000};

/** An amount as the user chose it: three of "egg", or 250 of "g". */
export const amountSchema = z.object({
  count: numberWithin(AMOUNT_COUNTS),
  // Not a list of today's units: a meal may come from a phone with a newer catalogue.
  unit: z.string().min(1).max(60),
});
export type Amount = z.infer<typeof amountSchema>;

interface Portioned {
  portions: readonly UnitWeight[];
}

const oneOf = (unit: string): Amount => unitOf(unit).sameAs ?? {count: 1, unit};

export function usualAmount({portions: [usual]}: Portioned): Amount {
  return usual ? oneOf(usual.unit) : {count: 100, unit: GRAMS};
}

/** The units that a food can be counted in, each with the weight of one. The usual one is first, and grams last. */
export function measuresOf({portions}: Portioned): UnitWeight[] {
  return [...portions, {unit: GRAMS, grams: 1}]
    .map(portion => {
      const {count, unit} = oneOf(portion.unit);
      return {unit, grams: portion.grams / count};
    })
    .filter(
      ({unit}, at, all) => all.findIndex(each => each.unit === unit) === at,
    );
}

/** Undefined when the food has no such unit. */
export function gramsOf(food: Portioned, {count, unit}: Amount) {
  const measure = measuresOf(food).find(each => each.unit === unit);
  return measure && roundTo(count * measure.grams, 1);
}

function stepAround(count: number, unit: string): number {
  if (unit === GRAMS) return count < 50 ? 5 : count < 200 ? 10 : 25;
  const {step} = unitOf(unit);
  if (count < step) return Math.max(step / 2, 0.25);
  return count > 3 ? Math.max(step, 1) : step;
}

/** The next round amount up or down. At either end, the amount itself. */
export function stepAmount(amount: Amount, direction: 1 | -1): Amount {
  const nudged = amount.count + direction * 0.001;
  const step = stepAround(nudged, amount.unit);
  const count = (direction > 0 ? Math.ceil : Math.floor)(nudged / step) * step;
  return count < AMOUNT_COUNTS.min || count > AMOUNT_COUNTS.max
    ? amount
    : {...amount, count};
}
