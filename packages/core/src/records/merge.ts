import {isFinalDeletion, type Change} from './changes';
import {fingerprint} from './fingerprint';
import type {Fields} from './kindRules';
import {fieldGroup, rulesOf} from './kinds';
import {
  allStamps,
  fieldsOf,
  latest,
  REST,
  stampOf,
  type Stamps,
} from './stamps';

type Pair = [Change, Change];

/** Equal stamps are settled by content, so the order of arrival never matters. */
function olderFirst(
  [a, b]: Pair,
  stamp: (change: Change) => string,
  content: (record: Fields) => unknown,
): Pair {
  const aIsNewer =
    stamp(a) === stamp(b)
      ? fingerprint(content(a.record)) > fingerprint(content(b.record))
      : stamp(a) > stamp(b);
  return aIsNewer ? [b, a] : [a, b];
}

const lastChanged = (change: Change) => latest(allStamps(change));

/** Takes a stamp for every field, and names only those later than the oldest. */
export function withStamps(change: Change, byField: Stamps): Change {
  const [oldest] = Object.values(byField).sort();
  const later = Object.entries(byField).filter(([, stamp]) => stamp !== oldest);
  return {...change, stamps: {[REST]: oldest!, ...Object.fromEntries(later)}};
}

function mergeFields(versions: Pair): Change {
  const [older, newer] = olderFirst(versions, lastChanged, record => [
    record.updatedAt,
    record.id,
  ]);
  const record: Fields = {...older.record, ...newer.record};
  const stamps: Stamps = {};
  for (const field of fieldsOf(record)) {
    const winner = olderFirst(
      versions,
      version => stampOf(version, field),
      rival => fieldGroup(newer.kind, field).map(name => rival[name]),
    ).findLast(version => field in version.record)!;
    record[field] = (winner.record as Fields)[field];
    stamps[field] = stampOf(winner, field);
  }
  return withStamps({kind: newer.kind, record} as Change, stamps);
}

/** Settles two versions of one record. */
export function mergeChanges(
  stored: Change | undefined,
  incoming: Change,
): Change {
  if (!stored) return incoming;
  const versions: Pair = [stored, incoming];
  const deletion = versions.find(isFinalDeletion);
  if (deletion) {
    // A tombstone needs the record's date, by which phones find it.
    const [date] = versions.flatMap(
      ({record}) => ('date' in record && record.date) || [],
    );
    return {
      ...deletion,
      record: {...deletion.record, ...(date && {date})},
    } as Change;
  }
  const merge = rulesOf(incoming.kind)?.merge;
  if (!merge && !stored.deleted && !incoming.deleted)
    return mergeFields(versions);

  const [older, newer] = olderFirst(versions, lastChanged, record => record);
  return merge && !older.deleted && !newer.deleted
    ? ({
        ...newer,
        record: {...older.record, ...merge(older.record, newer.record)},
      } as Change)
    : newer;
}
