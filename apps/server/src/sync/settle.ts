import {
  alignProfiles,
  allStamps,
  changeKey,
  checkChange,
  firstProfileDay,
  isSame,
  latest,
  mergeChanges,
  REST,
  rulesOf,
  type Change,
  type Rejection,
} from '@wellness/core';
import {onServerTime, type Clock, type StoredChange} from './clock';

export function checkSent(input: unknown, now: Date) {
  const checked = checkChange(input, now);
  if ('rejection' in checked) return checked;
  const {record} = input as {record: Record<string, unknown>};
  return {...checked, asSent: record};
}

export type CheckedChange = ReturnType<typeof checkSent>;
type ValidChange = Extract<CheckedChange, {change: Change}>;

const dateOf = (change: Change) =>
  !change.deleted && 'date' in change.record ? change.record.date : undefined;

/** Phones file records by date, so one that moved would stand on both days. */
function movesDate(stored: Change, sent: Change): boolean {
  const [from, to] = [dateOf(stored), dateOf(sent)];
  return (
    rulesOf(sent.kind)?.filing === 'month' && !!from && !!to && from !== to
  );
}

/**
 * A record edits only the fields that it carries. Sent with no time, it is a replay
 * if it says what is stored, and otherwise the latest edit.
 */
function asEditOf(stored: Change, {change, asSent}: ValidChange): Change {
  const untimed = !asSent.updatedAt && !asSent.createdAt;
  const carried = Object.fromEntries(
    Object.entries(change.record).filter(([field]) => field in asSent),
  );
  if (
    untimed &&
    stored.deleted === change.deleted &&
    isSame({...stored.record, ...carried}, stored.record)
  )
    return stored;

  const {id, updatedAt} = change.record;
  const whole = stored.deleted || rulesOf(change.kind)?.merge;
  return {
    ...change,
    ...(!whole && {record: {...carried, id, updatedAt}}),
    ...(untimed && {
      stamps: {[REST]: latest(allStamps(stored))},
      edits: {[REST]: updatedAt},
    }),
  } as Change;
}

/** A change as clients get it. One that was written whole needs no stamps. */
export function presented({timed, stamps, ...change}: StoredChange): Change {
  const whole = !stamps || (Object.keys(stamps).length === 1 && stamps[REST]);
  return whole ? change : {...change, stamps};
}

const isSameVersion = (a: Change, b: Change) =>
  a === b ||
  (a.deleted === b.deleted &&
    isSame(a.record, b.record) &&
    isSame(allStamps(a), allStamps(b)));

export const byKey = (changes: StoredChange[]) =>
  new Map(changes.map(change => [changeKey(change), change]));

const REFUSALS = {
  date_changed: 'A record keeps its date. Delete it and add a new one.',
  account_full: 'This account holds as many records as it may.',
};

/** Applies the sent changes, in order, to their stored versions. `room` is how many may be new. */
export function settle(
  sent: CheckedChange[],
  stored: StoredChange[],
  clock: Clock,
  room: number,
) {
  const before = byKey(stored);
  const after = new Map(before);
  const rejected: Rejection[] = [];
  const lastSent = new Map<string, Change>();

  for (const [index, checked] of sent.entries()) {
    if ('rejection' in checked) {
      rejected.push({...checked.rejection, index});
      continue;
    }
    const {id} = checked.change.record;
    const refuse = (code: keyof typeof REFUSALS) =>
      rejected.push({id, code, message: REFUSALS[code], index});
    const key = changeKey(checked.change);
    const current = after.get(key);
    lastSent.set(key, checked.change);
    if (current && movesDate(current, checked.change)) refuse('date_changed');
    else if (!current && after.size - before.size >= room)
      refuse('account_full');
    else {
      const edit = current ? asEditOf(current, checked) : checked.change;
      if (edit === current) lastSent.delete(key);
      const {change, ...memory} = onServerTime(edit, current, clock);
      after.set(key, {...mergeChanges(current, change), ...memory});
    }
  }

  const firstDay = firstProfileDay([...lastSent.values()]);
  for (const change of firstDay
    ? alignProfiles([...after.values()], firstDay)
    : []) {
    const key = changeKey(change);
    after.set(key, {...change, timed: after.get(key)?.timed});
  }

  const settled = [...after];
  return {
    rejected,
    /** What the database lacks. */
    writes: settled.flatMap(([key, change]) =>
      before.has(key) && isSameVersion(before.get(key)!, change) ? [] : change,
    ),
    /** What the sender lacks. */
    corrections: settled.flatMap(([key, change]) =>
      lastSent.has(key) && !isSame(lastSent.get(key), presented(change))
        ? change
        : [],
    ),
  };
}
