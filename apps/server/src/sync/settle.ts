import {
  changeKey,
  checkChange,
  isSameChange,
  mergeChanges,
  stampAfter,
  type Change,
  type Rejection,
} from '@wellness/core';

export function checkSent(input: unknown, now: Date) {
  const checked = checkChange(input, now);
  if ('rejection' in checked) return checked;
  const {record} = input as {record: Record<string, unknown>};
  return {...checked, unstamped: !record.updatedAt && !record.createdAt};
}

export type CheckedChange = ReturnType<typeof checkSent>;

const dateOf = (change: Change) =>
  !change.deleted && 'date' in change.record ? change.record.date : undefined;

/** Phones file records by date, so one that moved would stand on both days. */
function movesDate(stored: Change, sent: Change): boolean {
  // A dismissal's date is when it was last said, not where it is filed.
  if (sent.kind === 'dismissal') return false;
  const [from, to] = [dateOf(stored), dateOf(sent)];
  return from !== undefined && to !== undefined && from !== to;
}

/** A record sent with no time is a replay if it says what is stored, and otherwise the latest edit. */
function stampedAgainst(stored: Change, sent: Change): Change {
  const at = (updatedAt: string) =>
    ({...sent, record: {...sent.record, updatedAt}}) as Change;
  const {updatedAt} = stored.record;
  return isSameChange(at(updatedAt), stored)
    ? stored
    : at(stampAfter(updatedAt, new Date(sent.record.updatedAt)));
}

export const byKey = (changes: Change[]) =>
  new Map(changes.map(change => [changeKey(change), change]));

/** Applies the sent changes, in order, to their stored versions. */
export function settle(sent: CheckedChange[], stored: Change[]) {
  const before = byKey(stored);
  const after = new Map(before);
  const rejected: Rejection[] = [];
  const lastSent = new Map<string, Change>();

  for (const [index, checked] of sent.entries()) {
    if ('rejection' in checked) {
      rejected.push({...checked.rejection, index});
      continue;
    }
    const key = changeKey(checked.change);
    const current = after.get(key);
    const change =
      current && checked.unstamped
        ? stampedAgainst(current, checked.change)
        : checked.change;
    lastSent.set(key, change);
    if (current && movesDate(current, change)) {
      rejected.push({
        id: change.record.id,
        code: 'date_changed',
        message: 'A record keeps its date. Delete it and add a new one.',
        index,
      });
    } else {
      after.set(key, mergeChanges(current, change));
    }
  }

  const differingFrom = (versions: Map<string, Change>) =>
    [...after].flatMap(([key, settled]) => {
      const version = versions.get(key);
      return version && isSameChange(version, settled) ? [] : [settled];
    });

  return {
    rejected,
    /** What the database lacks. */
    writes: differingFrom(before),
    /** What the sender lacks. */
    corrections: differingFrom(lastSent),
  };
}
