import type {Query} from '../db/database';
import type {Bearer, RefreshClaims} from './tokens';

const NEW_EXPIRY = "now() + interval '180 days'";

export async function openSession(
  query: Query,
  bearer: Bearer,
): Promise<RefreshClaims> {
  const [session] = await query<{sid: string; generation: number}>(
    `INSERT INTO sessions (user_id, expires_at) VALUES ($1, ${NEW_EXPIRY})
     RETURNING id AS sid, generation`,
    [bearer.sub],
  );
  return {...bearer, ...session!};
}

/** A token works until its successor is used, so a lost reply is harmless. */
export async function rotateSession(
  query: Query,
  claims: RefreshClaims,
): Promise<RefreshClaims | undefined> {
  const [session] = await query(
    `UPDATE sessions SET generation = $3, expires_at = ${NEW_EXPIRY}
     WHERE user_id = $1 AND id = $2 AND generation <= $3 AND expires_at > now()
     RETURNING id`,
    [claims.sub, claims.sid, claims.generation],
  );
  return session && {...claims, generation: claims.generation + 1};
}

export async function revokeSession(
  query: Query,
  {sub, sid}: RefreshClaims,
): Promise<void> {
  await query('DELETE FROM sessions WHERE user_id = $1 AND id = $2', [
    sub,
    sid,
  ]);
}
