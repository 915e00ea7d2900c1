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

/** The versions as they will be once the weigh-ins of `days` are deleted. */
export function withoutWeighIns(
  versions: readonly Profile[],
  days: readonly Day[],
): Profile[] {
  const isKept = ({weighed, date}: Profile) => weighed && !days.includes(date);
  let weightKg = (versions.find(isKept) ?? versions[0])?.weightKg;
  let follows = false;
  return versions.map(version => {
    if (version.weighed) follows = !isKept(version);
    if (follows) return {...version, weightKg: weightKg!, weighed: false};
    weightKg = version.weightKg;
    return version;
  });
}
