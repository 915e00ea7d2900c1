import type {Day} from '../days';
import type {Fasting} from '../records';

/** The fast that held on `day`, of versions sorted by date. */
export function fastOn(
  versions: readonly Fasting[],
  day: Day,
): Fasting | undefined {
  const version = versions.findLast(({date}) => date <= day);
  return version?.enabled ? version : undefined;
}

/** The start is inside the fast and the end is not. A start after the end crosses midnight. */
export function isDuringFast({start, end}: Fasting, time: string): boolean {
  return start <= end
    ? time >= start && time < end
    : time >= start || time < end;
}
