import type {Day} from '../days';
import {mean} from '../numbers';

export interface DailyAverage {
  value: number;
  /** How many days it is the average of. */
  days: number;
}

/**
 * The one average behind every report. A day with no value is left out, and so
 * is today, until it ends. Null when that leaves no day.
 */
export function dailyAverage<Dated extends {day: Day}>(
  days: readonly Dated[],
  valueOf: (dated: Dated) => number | null,
  today: Day,
): DailyAverage | null {
  const values = days
    .filter(({day}) => day < today)
    .flatMap(dated => valueOf(dated) ?? []);
  const value = mean(values);
  return value === null ? null : {value, days: values.length};
}
