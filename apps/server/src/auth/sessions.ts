import type {Session} from '@wellness/core';
import type {Query} from '../db/database';
import type {Bearer, RefreshClaims} from './tokens';

const LIFETIME = "interval '180 days'";

export async function openSession(
  query: Query,
  account: Omit<Bearer, 'sid'>,
  device?: string,
): Promise<RefreshClaims> {
  const [session] = await query<{sid: string; generation: number}>(
    `INSERT INTO sessions (user_id, device, created_at, expires_at)
     VALUES ($1, $2, now(), now() + ${LIFETIME})
     RETURNING id AS sid, generation`,
    [account.sub, device],
  );
  return {...account, ...session!};
}

/** A token works until its successor is used, so a lost reply is harmless. */
export async function rotateSession(
  query: Query,
  claims: RefreshClaims,
): Promise<RefreshClaims | undefined> {
  const [session] = await query(
    `UPDATE sessions SET generation = $3, expires_at = now() + ${LIFETIME}
     WHERE user_id = $1 AND id = $2 AND generation <= $3 AND expires_at > now()
     RETURNING id`,
    [claims.sub, claims.sid, claims.generation],
  );
  return session && {...claims, generation: claims.generation + 1};
}

/** The caller's own comes first, then the most recently used. */
export function listSessions(query: Query, userId: string, currentId: string) {
  return query<Record<keyof Session, unknown>>(
    `SELECT id, id = $2 AS current, device, created_at AS "createdAt",
       expires_at - ${LIFETIME} AS "lastUsedAt"
     FROM sessions WHERE user_id = $1 AND expires_at > now()
     ORDER BY id = $2 DESC, expires_at DESC`,
    [userId, currentId],
  );
}

export function dropSession(query: Query, userId: string, id: string) {
  return query<{mark: string}>(
    'DELETE FROM sessions WHERE user_id = $1 AND id = $2 RETURNING mark_of(user_id, id) AS mark',
    [userId, id],
  );
}

export function dropOtherSessions(query: Query, userId: string, id: string) {
  return query<{mark: string}>(
    'DELETE FROM sessions WHERE user_id = $1 AND id <> $2 AND expires_at > now() RETURNING mark_of(user_id, id) AS mark',
    [userId, id],
  );
}
