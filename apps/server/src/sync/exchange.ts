import {firstProfileDay} from '@wellness/core';
import type {Database, Query} from '../db/database';
import type {Clock} from './clock';
import {formatCursor} from './cursor';
import {
  appendChanges,
  lockRecords,
  readProfilesFrom,
  readSnapshot,
  roomLeft,
  type Puller,
} from './records';
import {byKey, presented, settle, type CheckedChange} from './settle';

interface Call extends Puller {
  sent: CheckedChange[];
  clock: Clock;
}

/** Returns undefined if the account or the sign-in is gone, or another call wrote between the read and the write. */
async function attempt(query: Query, call: Call) {
  const {userId, sent, clock} = call;
  const valid = sent.flatMap(checked =>
    'change' in checked ? checked.change : [],
  );
  const snapshot = await readSnapshot(query, call, valid);
  if (!snapshot) return undefined;

  const firstDay = firstProfileDay(valid);
  const stored = [
    ...(snapshot.stored?.filter(change => change !== null) ?? []),
    ...(firstDay ? await readProfilesFrom(query, userId, firstDay) : []),
  ];
  const room = await roomLeft(query, userId, snapshot.seq, valid.length);
  const {writes, corrections, rejected} = settle(sent, stored, clock, room);
  const head =
    writes.length > 0
      ? await appendChanges(query, userId, snapshot.seq, writes)
      : snapshot;
  if (!head) return undefined;

  // The newest write always has a row, so a page that ends before it is not the last.
  const pageEnd = snapshot.page_end ?? snapshot.seq;
  const more = pageEnd < snapshot.seq;
  const changes = byKey([...(snapshot.page ?? []), ...corrections]);
  for (const [key, written] of byKey(writes)) {
    if (!more || changes.has(key)) changes.set(key, written);
  }
  return {
    account: snapshot,
    cursor: formatCursor({
      epoch: head.epoch,
      head: head.seq,
      position: more ? pageEnd : head.seq,
    }),
    changes: [...changes.values()].map(presented),
    rejected,
    more,
    restarted: !snapshot.resumes,
  };
}

/**
 * A pull is one statement and a write is two, with no transaction around them.
 * Only a call that loses a race with the same user's other phone waits for a lock.
 */
export async function exchange(db: Database, call: Call) {
  return (
    (await attempt(db.query, call)) ??
    db.transaction(async query => {
      await lockRecords(query, call.userId);
      return attempt(query, call);
    })
  );
}
