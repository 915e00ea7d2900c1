import type {Day} from '../days';
import {recordKey, type Change} from './changes';
import {isSame} from './fingerprint';
import type {Fields} from './kindRules';
import type {Kind} from './kinds';
import {mergeChanges, withStamps} from './merge';
import {weighInOn, withCalorieTarget, type Profile} from './profile';
import {editOf, fieldsOf, NEVER, REST, stampOf} from './stamps';

export const TIMELINE_KINDS: Kind[] = ['profile', 'weighIn'];

type Version = Extract<Change, {kind: 'profile'}>;

/** The earliest day on which these changes touch the profile. */
export function firstProfileDay(changes: readonly Change[]): Day | undefined {
  return changes
    .filter(({kind}) => TIMELINE_KINDS.includes(kind))
    .map(recordKey)
    .sort()[0];
}

/** A version that says `weighed` is also a weigh-in. */
function weighInBy(version: Version, own: Change | undefined) {
  const {date, weightKg, weighed, updatedAt} = version.record;
  const stamp = stampOf(version, 'weightKg');
  if (!weighed || stamp === NEVER) return own;
  return mergeChanges(own, {
    kind: 'weighIn',
    record: {...weighInOn(date, weightKg), updatedAt},
    stamps: {[REST]: stamp},
  });
}

function earliestWeight(weighIns: Map<Day, Change>): number | undefined {
  for (const day of [...weighIns.keys()].sort()) {
    const change = weighIns.get(day)!;
    if (change.kind === 'weighIn' && !change.deleted)
      return change.record.weightKg;
  }
  return undefined;
}

function carriedInto(
  version: Version,
  before: {stored: Profile; aligned: Profile} | undefined,
  weighIn: Change | undefined,
): Version {
  const own = version.record;
  const weighed = weighIn?.kind === 'weighIn' && !weighIn.deleted;
  // A whole version repeats the last weight, which must follow when that is corrected.
  const setsWeight =
    !weighed && !own.weighed && own.weightKg !== before?.stored.weightKg;
  const record: Fields = {...before?.aligned, ...own};
  const stamps = fieldsOf(record).map(field => {
    const follows =
      !(field in own) ||
      (!setsWeight && (field === 'weightKg' || field === 'weighed'));
    const stamp = follows ? NEVER : stampOf(version, field);
    const carried = follows || (stamp === NEVER && !editOf(version, field));
    if (carried && before && field in before.aligned)
      record[field] = (before.aligned as Fields)[field];
    return [field, stamp] as const;
  });
  return withStamps(
    {
      ...version,
      record: withCalorieTarget({
        ...(record as Profile),
        ...(weighed && {weightKg: weighIn.record.weightKg}),
        date: own.date,
        weighed,
      }),
    },
    Object.fromEntries(stamps),
  ) as Version;
}

/**
 * Keeps each version of the profile whole: a field that was not set on its date follows the
 * version before, and every weigh-in has a version. It takes the versions and weigh-ins from
 * `firstDay` on, with the last version before that, and returns those that must be rewritten.
 */
export function alignProfiles(
  changes: readonly Change[],
  firstDay: Day,
): Change[] {
  const byDay = <Found>(wanted: Kind) =>
    new Map(
      changes
        .filter(({kind}) => kind === wanted)
        .map(change => [recordKey(change), change as Found]),
    );
  const versions = byDay<Version>('profile');
  const weighIns = byDay<Change>('weighIn');
  const first = versions.get([...versions.keys()].sort()[0] ?? '')?.record;
  if (!first) return [];

  const rewritten: Change[] = [];
  let before: Parameters<typeof carriedInto>[1];
  for (const date of new Set([...versions.keys(), ...weighIns.keys()].sort())) {
    const stored = versions.get(date);
    const own = weighIns.get(date);
    if (!stored && (own!.deleted || (before && date < firstDay))) continue;
    if (stored && date < firstDay) {
      before = {stored: stored.record, aligned: stored.record};
      continue;
    }
    const version: Version = stored ?? {
      kind: 'profile',
      record: {
        ...(before?.stored ?? first),
        id: `profile-${date}`,
        date,
        updatedAt: own!.record.updatedAt,
      },
      stamps: {[REST]: NEVER},
    };
    const weighIn = weighInBy(version, own);
    // With the very first weigh-in deleted, the earliest that remains stands in for it.
    const standIn = !before && weighIn?.deleted && earliestWeight(weighIns);
    const aligned = carriedInto(
      standIn
        ? {...version, record: {...version.record, weightKg: standIn}}
        : version,
      before,
      weighIn,
    );
    if (!isSame(weighIn, own)) rewritten.push(weighIn!);
    if (!isSame(aligned, stored)) rewritten.push(aligned);
    before = {stored: version.record, aligned: aligned.record};
  }
  return rewritten;
}
