import type {AccountPatch} from '@wellness/core';
import type {Query} from '../db/database';
import {HttpError} from '../http/errors';
import {spend, type Allowance} from '../limits/allowance';

/** A revocation is never refused, so this is what bounds the record of them. */
const GRANTS: Allowance = {
  code: 'too_many_grants',
  most: 200,
  of: 'grants of consent',
  per: 'day',
};

/** A repeated grant keeps the first one's time. */
export async function grantConsent(
  query: Query,
  userId: string,
  {disclosureVersion, aiConsentTurn}: AccountPatch,
  currentDisclosure: string,
): Promise<void> {
  if (disclosureVersion !== currentDisclosure) {
    throw new HttpError(
      409,
      'disclosure_changed',
      'The disclosure has changed. Show the current one and ask again.',
    );
  }
  await spend(query, GRANTS, userId);
  const [granted] = await query(
    `UPDATE users SET ai_consent_version = $2, ai_consent_revoked_at = NULL,
       ai_consent_at = CASE WHEN ai_consent_version = $2 THEN ai_consent_at ELSE now() END
     WHERE id = $1 AND ai_consent_turn = coalesce($3, ai_consent_turn) RETURNING id`,
    [userId, disclosureVersion, aiConsentTurn],
  );
  if (!granted) {
    throw new HttpError(
      409,
      'consent_changed',
      'Consent was revoked after this grant was asked for. Ask again.',
    );
  }
}

/** Revokes, unless the standing grant is surely the later decision. Returns the mark of the turn that it ended. */
export async function revokeConsent(
  query: Query,
  userId: string,
  {decided, declined = false}: AccountPatch,
) {
  const [standing] = await query<{
    mark: string;
    at: Date | null;
    revoked: boolean;
    now: Date;
  }>(
    `SELECT mark_of(id, ai_consent_turn) AS mark, ai_consent_at AS at, now(),
       ai_consent_revoked_at IS NOT NULL AS revoked
     FROM users WHERE id = $1 FOR NO KEY UPDATE`,
    [userId],
  );
  if (!standing) return [];
  const now = standing.now.getTime();
  const decidedAt = decided
    ? Math.max(now - decided.msAgo, Date.parse(decided.notBefore))
    : Infinity;
  if (standing.at && standing.at.getTime() > decidedAt) return [];

  await query(
    `UPDATE users SET ai_consent_version = NULL, ai_consent_at = NULL,
       ai_consent_revoked_at = coalesce(ai_consent_revoked_at, $2),
       ai_consent_turn = gen_random_uuid()
     WHERE id = $1`,
    [userId, declined ? null : new Date(Math.min(decidedAt, now))],
  );
  // Even with no grant here, a later backup than the one restored may hold one.
  return standing.at || !(standing.revoked || declined) ? [standing] : [];
}
