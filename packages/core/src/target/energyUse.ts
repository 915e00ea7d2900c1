import type {Day} from '../days';
import {mean, roundTo} from '../numbers';
import {filterEnergyUse} from './energyFilter';

export interface EnergyDay {
  day: Day;
  /** Null for what was not logged. */
  kcal: number | null;
  weightKg: number | null;
}

interface Diary {
  /** Every finished day, oldest first. */
  days: readonly EnergyDay[];
  /** Resting × activity. */
  formulaKcal: number;
}

/** Energy used a day, in the diary's own calories, with about an 80% range. */
interface EnergyUse {
  kcal: number;
  low: number;
  high: number;
}

export const ENERGY_WINDOW_DAYS = 84;
/** The least evidence for an estimate. Whole days are counted in the last `days`. */
export const ENERGY_NEEDS = {days: 28, wholeDays: 14, weighIns: 4};
const WEIGH_IN_SPREAD = {overDays: 21, lastWithinDays: 14};

const KCAL_SD = {whole: 300, guessed: 800};
const SLIP_SHARE = 0.03;
// Under this share of the formula, unlogged food is likelier than a slow metabolism.
const LEAST_BELIEVABLE_SHARE = 0.75;
const RANGE_SDS = 1.5;

export interface EnergyEvidence extends Record<
  keyof typeof ENERGY_NEEDS,
  number
> {
  /** The first thing that stands between the diary and an estimate. */
  missing:
    | keyof typeof ENERGY_NEEDS
    | 'weighInSpread'
    | 'recentWeighIn'
    | 'someFood'
    | null;
  /** The mean of the whole days. */
  eatenKcal: number;
  kgPerWeek: number;
  use: EnergyUse | null;
}

function quantile(values: readonly number[], share: number): number {
  const sorted = new Float64Array(values).sort();
  const at = (sorted.length - 1) * share;
  return (sorted[Math.floor(at)]! + sorted[Math.ceil(at)]!) / 2;
}

/** The weights near a median-slope line, by the index of their day. */
function believableWeights(days: readonly EnergyDay[]) {
  const all = days.flatMap(({weightKg}, at) =>
    weightKg ? {at, kg: weightKg} : [],
  );
  const slopes: number[] = [];
  all.forEach((a, index) => {
    for (let later = index + 1; later < all.length; later++)
      slopes.push((all[later]!.kg - a.kg) / (all[later]!.at - a.at));
  });
  const slope = slopes.length > 0 ? quantile(slopes, 0.5) : 0;
  const levels = all.map(({at, kg}) => kg - slope * at);
  const level = quantile(levels, 0.5);
  const weights = new Map(
    all
      .filter((_, index) => Math.abs(levels[index]! / level - 1) <= SLIP_SHARE)
      .map(({at, kg}) => [at, kg]),
  );
  return {weights, kgPerWeek: 7 * slope};
}

/** A day under half of a hearty one was only partly logged. */
function wholeDayTest(days: readonly EnergyDay[]) {
  const logged = days.flatMap(({kcal}) => kcal || []);
  const least = quantile(logged, 0.75) / 2;
  return ({kcal}: EnergyDay) => kcal !== null && kcal >= least;
}

/** The estimate, with the evidence behind it or what it lacks. */
export function weighEvidence({days: all, formulaKcal}: Diary): EnergyEvidence {
  const recent = all.slice(-ENERGY_WINDOW_DAYS);
  const began = recent.findIndex(({kcal, weightKg}) => kcal || weightKg);
  const days = began < 0 ? [] : recent.slice(began);
  const isWhole = wholeDayTest(days);
  const {weights, kgPerWeek} = believableWeights(days);
  const eatenKcal = mean(days.filter(isWhole).map(({kcal}) => kcal!)) ?? 0;
  const found = {
    days: days.length,
    wholeDays: days.slice(-ENERGY_NEEDS.days).filter(isWhole).length,
    weighIns: weights.size,
    eatenKcal,
    kgPerWeek,
  };
  const lacking = (missing: EnergyEvidence['missing']) => ({
    ...found,
    missing,
    use: null,
  });

  for (const need of ['days', 'wholeDays', 'weighIns'] as const)
    if (found[need] < ENERGY_NEEDS[need]) return lacking(need);
  const weighedAt = [...weights.keys()];
  if (days.length - weighedAt.at(-1)! > WEIGH_IN_SPREAD.lastWithinDays)
    return lacking('recentWeighIn');
  if (weighedAt.at(-1)! - weighedAt[0]! < WEIGH_IN_SPREAD.overDays)
    return lacking('weighInSpread');

  const {kcal, sd} = filterEnergyUse(
    days.map((day, at) => ({
      weightKg: weights.get(at) ?? null,
      ...(isWhole(day)
        ? {kcal: day.kcal!, kcalSd: KCAL_SD.whole}
        : {kcal: eatenKcal, kcalSd: KCAL_SD.guessed}),
    })),
    formulaKcal,
  );
  if (!(kcal >= LEAST_BELIEVABLE_SHARE * formulaKcal))
    return lacking('someFood');
  return {
    ...found,
    missing: null,
    use: {
      kcal: roundTo(kcal),
      low: roundTo(kcal - RANGE_SDS * sd),
      high: roundTo(kcal + RANGE_SDS * sd),
    },
  };
}

/** Real energy use from logged food and weight. Null without enough evidence. */
export const estimateEnergyUse = (diary: Diary) => weighEvidence(diary).use;
