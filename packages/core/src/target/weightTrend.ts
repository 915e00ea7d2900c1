import {addDays, daysBetween, type Day} from '../days';
import type {Profile} from '../records/profile';
import {weightHistory, type WeighIn} from './profileHistory';
import {isSuddenJump} from './weightDoubt';

export interface TrendPoint extends WeighIn {
  trendKg: number;
}

/** A weigh-in shapes the trend for this many days either side of it. */
export const TREND_REACH_DAYS = 28;
// Holds the slope back where all the weigh-ins lie within a few days, so that water is not read as a trend.
const SLOPE_DAMPING = 12;
const TRICUBE = Array.from(
  {length: TREND_REACH_DAYS},
  (_, days) => (1 - (days / TREND_REACH_DAYS) ** 3) ** 3,
);

interface Reading {
  at: number;
  kg: number;
}

/** A reading far from the middle one of its neighbours is a slip, and that one stands in for it. */
function withoutSlips(readings: Reading[]): Reading[] {
  return readings.map(({at, kg}, index) => {
    const near = readings
      .slice(Math.max(0, index - 2), index + 3)
      .filter(other => Math.abs(other.at - at) < TREND_REACH_DAYS)
      .sort((a, b) => a.kg - b.kg);
    const middles = [near[(near.length - 1) >> 1]!, near[near.length >> 1]!];
    const slipped = middles.every(middle =>
      isSuddenJump(middle.kg, kg, middle.at - at),
    );
    return {at, kg: slipped ? middles[0]!.kg : kg};
  });
}

/** Local linear regression with tricube weights, which does not lag behind a steady change. */
function smoothed(readings: Reading[], index: number): number {
  const {at} = readings[index]!;
  let [total, x, y, xx, xy] = [0, 0, 0, SLOPE_DAMPING, 0];
  // There is at most one reading a day.
  const last = Math.min(readings.length, index + TREND_REACH_DAYS);
  for (let near = Math.max(0, index - TREND_REACH_DAYS); near < last; near++) {
    const {at: then, kg} = readings[near]!;
    const days = then - at;
    const weight = TRICUBE[Math.abs(days)] ?? 0;
    total += weight;
    x += weight * days;
    y += weight * kg;
    xx += weight * days * days;
    xy += weight * days * kg;
  }
  return (y * xx - x * xy) / (total * xx - x * x);
}

/** The weigh-ins from `from` to `to`, each with the trend on its day as it was known on `to`. */
export function weightTrend(
  versions: readonly Profile[],
  from: Day,
  to: Day,
): TrendPoint[] {
  const reach = addDays(from, -TREND_REACH_DAYS);
  const weighIns = weightHistory(
    versions.filter(({date}) => date >= reach && date <= to),
  );
  const readings = withoutSlips(
    weighIns.map(({date, weightKg}) => ({
      at: daysBetween(from, date),
      kg: weightKg,
    })),
  );
  return weighIns.flatMap((weighIn, index) =>
    weighIn.date < from ? [] : {...weighIn, trendKg: smoothed(readings, index)},
  );
}

/**
 * The trend at a period's last weigh-in, and how far it moved in the period.
 * Null without a weigh-in in it; `changeKg` is null with nothing to compare.
 */
export function trendOver(versions: readonly Profile[], from: Day, to: Day) {
  const length = daysBetween(from, to) + 1;
  const points = weightTrend(versions, addDays(from, -TREND_REACH_DAYS), to);
  const last = points.at(-1);
  if (!last || last.date < from) return null;
  const start = points.findLast(({date}) => date < from) ?? points[0]!;
  const days = daysBetween(start.date, last.date);
  return {
    trendKg: last.trendKg,
    changeKg:
      start === last
        ? null
        : (last.trendKg - start.trendKg) * Math.min(1, length / days),
  };
}

/** The trend's speed over at least the last `leastDays`, or over all of `points` when they span less. */
export function recentChange(points: readonly TrendPoint[], leastDays: number) {
  const last = points.at(-1);
  if (!last || points.length < 2) return null;
  const latestStart = addDays(last.date, -leastDays);
  const start = points.findLast(({date}) => date <= latestStart) ?? points[0]!;
  const days = daysBetween(start.date, last.date);
  const kgPerWeek = (7 * (last.trendKg - start.trendKg)) / days;
  return {days, kgPerWeek, sharePerWeek: kgPerWeek / last.trendKg};
}
