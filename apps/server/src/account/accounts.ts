import type {AccountPatch, Locale, User} from '@wellness/core';
import type {Query} from '../db/database';

export interface AccountRow {
  id: string;
  email: string;
  locale: Locale;
  origin: string;
  disclaimer_accepted_at: Date | null;
  ai_consent_version: string | null;
  ai_consent_at: Date | null;
  ai_consent_revoked_at: Date | null;
  ai_consent_turn: string;
  created_at: Date;
}

export const ACCOUNT_COLUMNS = `id, email, locale, origin, disclaimer_accepted_at,
  ai_consent_version, ai_consent_at, ai_consent_revoked_at, ai_consent_turn, created_at`;

/** A condition on a row of `users`: the sign-in whose id is in this parameter still stands. */
export const signedInAs = (parameter: `$${number}`) =>
  `EXISTS (SELECT FROM sessions WHERE sessions.user_id = users.id AND sessions.id = ${parameter})`;

export function presentAccount(
  row: AccountRow,
  disclosureVersion: string,
): User {
  return {
    id: row.id,
    email: row.email,
    locale: row.locale,
    disclaimerAcceptedAt: row.disclaimer_accepted_at?.toISOString() ?? null,
    aiConsent: row.ai_consent_version === disclosureVersion,
    aiConsentAt: row.ai_consent_at?.toISOString() ?? null,
    aiConsentRevokedAt: row.ai_consent_revoked_at?.toISOString() ?? null,
    aiConsentTurn: row.ai_consent_turn,
    createdAt: row.created_at.toISOString(),
  };
}

export async function findAccount(query: Query, id: string, sessionId: string) {
  const [row] = await query<AccountRow>(
    `SELECT ${ACCOUNT_COLUMNS} FROM users WHERE id = $1 AND ${signedInAs('$2')}`,
    [id, sessionId],
  );
  return row;
}

/** The caller holds the lock on the address's sign-in code, so two cannot create it at once. */
export async function findOrCreateAccount(
  query: Query,
  email: string,
  locale: Locale,
): Promise<AccountRow> {
  const [known] = await query<AccountRow>(
    `SELECT ${ACCOUNT_COLUMNS} FROM users WHERE email = $1 FOR KEY SHARE`,
    [email],
  );
  if (known) return known;
  const [created] = await query<AccountRow>(
    `WITH counted AS (
       INSERT INTO sign_ups VALUES (current_epoch(), 1)
       ON CONFLICT (epoch) DO UPDATE SET total = sign_ups.total + 1
       RETURNING epoch, total
     )
     INSERT INTO users (email, locale, origin)
     SELECT $1, $2, epoch || '.' || total FROM counted
     RETURNING ${ACCOUNT_COLUMNS}`,
    [email, locale],
  );
  return created!;
}

/** A repeated patch keeps the first one's time. */
export async function patchAccount(
  query: Query,
  id: string,
  {locale, disclaimerAccepted}: AccountPatch,
): Promise<void> {
  await query(
    `UPDATE users SET
       locale = coalesce($2, locale),
       disclaimer_accepted_at = coalesce(disclaimer_accepted_at, CASE WHEN $3 THEN now() END)
     WHERE id = $1`,
    [id, locale, disclaimerAccepted],
  );
}

/** Takes its locks in the order that a sign-in does. Tables keyed by user_id cascade. */
export async function eraseAccount(query: Query, {id, email}: User) {
  await query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
  const erased = await query<{mark: string}>(
    'DELETE FROM users WHERE id = $1 RETURNING mark_of(id, id) AS mark',
    [id],
  );
  await query('DELETE FROM allowances WHERE subject = $1', [id]);
  return erased;
}
