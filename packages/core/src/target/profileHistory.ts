import type {Day} from '../days';
import type {Profile} from '../records/profile';

/** The version that held on `day`, of versions sorted by date. Days before the first take the first. */
export function profileOn(
  versions: readonly Profile[],
  day: Day,
): Profile | undefined {
  return versions.findLast(version => version.date <= day) ?? versions[0];
}

export interface WeighIn {
  date: Day;
  weightKg: number;
}

export function weightHistory(versions: readonly Profile[]): WeighIn[] {
  return versions
    .filter(version => version.weighed)
    .map(({date, weightKg}) => ({date, weightKg}));
}
