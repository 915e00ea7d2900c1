import {LIMITS, recordKey, TIMELINE_KINDS, type Change} from '@wellness/core';
import {
  ACCOUNT_COLUMNS,
  signedInAs,
  type AccountRow,
} from '../account/accounts';
import type {Query} from '../db/database';
import type {Cursor} from './cursor';

export interface Puller {
  userId: string;
  sessionId: string;
  cursor: Cursor;
}

interface Head {
  epoch: string;
  seq: number;
}

interface Snapshot extends AccountRow, Head {
  /** Whether the cursor is a point in this database's history. */
  resumes: boolean;
  /** The next changes after the cursor, oldest first. */
  page: Change[] | null;
  page_end: number | null;
  /** What is stored under the keys of the sent changes. */
  stored: (Change | null)[] | null;
}

// `stored` is a subquery per key, because a join may be planned as a scan of all the user's records.
const READ_SNAPSHOT = `
  SELECT ${ACCOUNT_COLUMNS}, epoch, seq, resumes, page, page_end,
    (SELECT json_agg((SELECT body FROM records r
                      WHERE r.user_id = $1 AND r.kind = sent.kind AND r.key = sent.key))
     FROM json_to_recordset($5) AS sent (kind text, key text)) AS stored
  FROM users,
    LATERAL (SELECT coalesce((seq_by_epoch ->> $2::text)::integer >= $3, false) AS resumes) AS history,
    LATERAL (
      SELECT json_agg(body ORDER BY seq) AS page, max(seq) AS page_end
      FROM (SELECT body, seq FROM records
            WHERE user_id = $1 AND seq > CASE WHEN resumes THEN $4 ELSE 0 END
            ORDER BY seq LIMIT ${LIMITS.changesPerCall}) AS oldest
    ) AS pulled
  WHERE id = $1 AND ${signedInAs('$6')}`;

const APPEND = `
  WITH head AS (
    UPDATE users SET seq = seq + $3, epoch = current_epoch(),
      seq_by_epoch = seq_by_epoch || jsonb_build_object(current_epoch(), seq + $3)
    WHERE id = $1 AND seq = $2
    RETURNING epoch, seq
  ), written AS (
    INSERT INTO records (user_id, kind, key, seq, body)
    SELECT $1, w.kind, w.key, w.seq, w.body
    FROM head, jsonb_to_recordset($4) AS w (kind text, key text, seq integer, body jsonb)
    ON CONFLICT (user_id, kind, key) DO UPDATE SET seq = excluded.seq, body = excluded.body
  )
  SELECT epoch, seq FROM head`;

const keyOf = (change: Change) => ({kind: change.kind, key: recordKey(change)});

/** All that one sync call reads, in one statement and so from one moment. */
export async function readSnapshot(
  query: Query,
  {userId, sessionId, cursor}: Puller,
  sent: Change[],
) {
  const [snapshot] = await query<Snapshot>(READ_SNAPSHOT, [
    userId,
    cursor.epoch,
    cursor.head,
    cursor.position,
    JSON.stringify(sent.map(keyOf)),
    sessionId,
  ]);
  return snapshot;
}

/** The profile's versions and the weigh-ins from `day` on, and from the last version before it. */
export async function readProfilesFrom(
  query: Query,
  userId: string,
  day: string,
) {
  const rows = await query<{body: Change}>(
    `SELECT body FROM records
     WHERE user_id = $1 AND kind = ANY($2) AND key >= (
       SELECT coalesce(max(key), '') FROM records
       WHERE user_id = $1 AND kind = 'profile' AND key < $3)`,
    [userId, TIMELINE_KINDS, day],
  );
  return rows.map(row => row.body);
}

/** How many more records the account may hold. What is kept of deleted ones may take as many rows again. */
export async function roomLeft(
  query: Query,
  userId: string,
  seq: number,
  wanted: number,
): Promise<number> {
  const most = LIMITS.recordsPerAccount;
  // Each row took a number, so nearly every account needs no count.
  if (wanted === 0 || seq + wanted <= most) return wanted;
  const [{live, kept}] = (await query(
    `SELECT count(*) FILTER (WHERE NOT body ? 'deleted')::integer AS live, count(*)::integer AS kept
     FROM records WHERE user_id = $1`,
    [userId],
  )) as [{live: number; kept: number}];
  return Math.min(most - live, 2 * most - kept);
}

/** Writes under the user's row lock. Writes nothing, and returns undefined, if the user has moved past `seq`. */
export async function appendChanges(
  query: Query,
  userId: string,
  seq: number,
  changes: Change[],
) {
  const rows = changes.map((body, index) => ({
    ...keyOf(body),
    seq: seq + index + 1,
    body,
  }));
  const [head] = await query<Head>(APPEND, [
    userId,
    seq,
    rows.length,
    JSON.stringify(rows),
  ]);
  return head;
}

export async function lockRecords(query: Query, userId: string): Promise<void> {
  await query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
}
