import {
  GRAMS,
  measuresOf,
  stepAmount,
  usualAmount,
  type Amount,
  type UnitWeight,
} from '../foods';
import {numberWithin, roundTo, typedNumber, type Range} from '../numbers';
import {MEAL_RANGES} from '../records/meals';

/** An amount while it is being chosen. */
export interface TypedAmount extends Amount {
  /** The weight of one of the unit. */
  unitGrams: number;
  /** The count as it was typed. While this is no amount, `count` is the last one that was. */
  typed?: string;
}

interface Portioned {
  portions: readonly UnitWeight[];
}

/** Eggs and plates come in sizes: one may be this many times heavier or lighter than the listed one. */
const SIZE_SPREAD = 1.42;
const MOST_COUNTED = 20;

export const inGrams = (grams: number): TypedAmount => ({
  count: grams,
  unit: GRAMS,
  unitGrams: 1,
});

/** The food's usual amount when none is given, or when it lacks that unit. */
export function typedAmount(
  food: Portioned,
  {count, unit}: Amount = usualAmount(food),
): TypedAmount {
  const measure = measuresOf(food).find(each => each.unit === unit);
  return measure ? {count, unit, unitGrams: measure.grams} : typedAmount(food);
}

export function weightOf({count, unitGrams}: TypedAmount): number {
  return Math.max(MEAL_RANGES.grams.min, roundTo(count * unitGrams, 1));
}

export function countRange({unitGrams}: TypedAmount): Range {
  const {min, max} = MEAL_RANGES.grams;
  return {min, max: Math.floor((10 * max) / Math.max(1, unitGrams)) / 10};
}

const readCount = (amount: TypedAmount, typed: string) =>
  typedNumber(numberWithin(countRange(amount))).safeParse(typed);

/** The code of the rule that the amount breaks, if any. */
export function amountProblem(amount: TypedAmount): string | undefined {
  if (amount.typed !== undefined)
    return readCount(amount, amount.typed).error?.issues[0]!.message;
  return weightOf(amount) > MEAL_RANGES.grams.max ? 'out_of_range' : undefined;
}

export function withTypedCount(amount: TypedAmount, typed: string) {
  const count = readCount(amount, typed).data ?? amount.count;
  return {...amount, count, typed};
}

/** The next round amount, or null at either end. */
export function stepped(
  {count, unit, unitGrams}: TypedAmount,
  direction: 1 | -1,
): TypedAmount | null {
  const next = {...stepAmount({count, unit}, direction), unitGrams};
  return next.count === count || (direction > 0 && amountProblem(next))
    ? null
    : next;
}

const timesApart = (a: number, b: number) => Math.max(a / b, b / a);

/** The round count of a unit that comes nearest to a weight. */
export function nearestIn(
  {unit, grams: unitGrams}: UnitWeight,
  grams: number,
): TypedAmount {
  if (unit === GRAMS) return inGrams(grams);
  const exact = grams / unitGrams;
  const above = stepAmount({count: exact, unit}, 1);
  const below = stepAmount(above, -1);
  const nearest =
    timesApart(below.count, exact) <= timesApart(above.count, exact)
      ? below
      : above;
  return {...nearest, unitGrams};
}

/** Exactly this weight, counted in the food's own unit where one suits: 120 g is two large eggs. */
export function amountWeighing(food: Portioned, grams: number): TypedAmount {
  const suited = measuresOf(food)
    .filter(({unit}) => unit !== GRAMS)
    .map(measure => nearestIn(measure, grams))
    .filter(
      amount =>
        amount.count <= MOST_COUNTED &&
        timesApart(weightOf(amount), grams) <= SIZE_SPREAD,
    );
  const best = suited.find(({count}) => count >= 0.5) ?? suited[0];
  return best ? {...best, unitGrams: grams / best.count} : inGrams(grams);
}
