import {daysBetween} from '../days';
import {profileNumberRules} from '../records/profile';
import type {WeighIn} from './profileHistory';
import {fromKg, toKg, type WeightUnit} from './units';
import {bodyMassIndex} from './weightLossCare';

// From 40 up, the same figure in pounds would be an ordinary weight.
const LIKELY_BMI = {min: 15, max: 40};
// Water moves weight by a few percent overnight, and a fast loss by 1.5% a week.
const LIKELY_CHANGE = {atOnce: 0.03, perDay: 0.002, most: 0.12};

export function isSuddenJump(knownKg: number, kg: number, days: number) {
  const {atOnce, perDay, most} = LIKELY_CHANGE;
  const likely = Math.min(most, atOnce + perDay * Math.abs(days));
  return Math.abs(kg - knownKg) > likely * knownKg;
}

interface WeightDoubt {
  /** The weigh-in that it is far from. Without one, it is unlikely for the height. */
  nearest: WeighIn | undefined;
  /** The same figure in the other unit, where that would raise no doubt. */
  meant: {weightKg: number; weightUnit: WeightUnit} | undefined;
}

/** Why a weight typed in `unit` should be queried before it is saved. `others` are sorted by date. */
export function weightDoubt(
  {date, weightKg}: WeighIn,
  unit: WeightUnit,
  heightCm: number,
  others: readonly WeighIn[],
): WeightDoubt | null {
  const daysTo = (other: WeighIn) => Math.abs(daysBetween(date, other.date));
  const neighbours = [
    others.findLast(other => other.date < date),
    others.find(other => other.date === date),
    others.find(other => other.date > date),
  ]
    .filter(other => other !== undefined)
    .sort((a, b) => daysTo(a) - daysTo(b));

  function isLikely(kg: number) {
    const bmi = bodyMassIndex(kg, heightCm);
    return neighbours.length === 0
      ? bmi >= LIKELY_BMI.min && bmi < LIKELY_BMI.max
      : neighbours.some(
          other => !isSuddenJump(other.weightKg, kg, daysTo(other)),
        );
  }
  if (isLikely(weightKg)) return null;

  const weightUnit = unit === 'kg' ? 'lb' : 'kg';
  const otherKg = toKg(Number(fromKg(weightKg, unit).toFixed(1)), weightUnit);
  const fits =
    isLikely(otherKg) && profileNumberRules.weightKg.safeParse(otherKg).success;
  return {
    nearest: neighbours[0],
    meant: fits ? {weightKg: otherKg, weightUnit} : undefined,
  };
}
