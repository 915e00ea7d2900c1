import type {AccountPatch, Locale, User} from '@wellness/core';
import type {Bearer} from '../auth/tokens';
import type {Database, Query} from '../db/database';

export interface AccountRow {
  id: string;
  email: string;
  locale: Locale;
  origin: string;
  disclaimer_accepted_at: Date | null;
  ai_consent_version: string | null;
  ai_consent_at: Date | null;
  ai_consent_revoked_at: Date | null;
  created_at: Date;
}

export const ACCOUNT_COLUMNS = `id, email, locale, origin, disclaimer_accepted_at,
  ai_consent_version, ai_consent_at, ai_consent_revoked_at, created_at`;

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
    createdAt: row.created_at.toISOString(),
  };
}

export async function findAccount(query: Query, id: string) {
  const [row] = await query<AccountRow>(
    `SELECT ${ACCOUNT_COLUMNS} FROM users WHERE id = $1`,
    [id],
  );
  return row;
}

/** Like `findAccount`, for a caller that needs no column of it. */
export async function confirmAccount(query: Query, id: string) {
  const [row] = await query('SELECT FROM users WHERE id = $1', [id]);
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

/** True if this database saw the account made and no longer has it. */
export async function wasDeleted(
  query: Query,
  {sub, origin}: Bearer,
): Promise<boolean> {
  const seen = await query(
    `SELECT FROM sign_ups WHERE epoch = $2 AND total >= $3
     AND NOT EXISTS (SELECT FROM users WHERE id = $1)`,
    [sub, ...origin.split('.')],
  );
  return seen.length > 0;
}

/** A repeated patch keeps the first one's times. */
export async function patchAccount(
  query: Query,
  id: string,
  patch: AccountPatch,
) {
  const [row] = await query<AccountRow>(
    `UPDATE users SET
       locale = coalesce($2, locale),
       disclaimer_accepted_at = coalesce(disclaimer_accepted_at, CASE WHEN $3 THEN now() END),
       ai_consent_version = CASE WHEN $4 THEN $5 WHEN $4 IS NULL THEN ai_consent_version END,
       ai_consent_at = CASE
         WHEN $4 AND ai_consent_version IS DISTINCT FROM $5 THEN now()
         WHEN $4 IS NOT FALSE THEN ai_consent_at END,
       ai_consent_revoked_at = CASE
         WHEN NOT $4 THEN coalesce(ai_consent_revoked_at, now())
         WHEN $4 IS NULL THEN ai_consent_revoked_at END
     WHERE id = $1 RETURNING ${ACCOUNT_COLUMNS}`,
    [
      id,
      patch.locale,
      patch.disclaimerAccepted,
      patch.aiConsent,
      patch.aiConsent ? patch.disclosureVersion : null,
    ],
  );
  return row;
}

/** Takes its locks in the order that a sign-in does. Tables keyed by user_id cascade. */
export function eraseAccount(db: Database, id: string) {
  return db.transaction(async query => {
    const account = await findAccount(query, id);
    if (!account) return undefined;
    await query('DELETE FROM sign_in_codes WHERE email = $1', [account.email]);
    await query('DELETE FROM users WHERE id = $1', [id]);
    await query('DELETE FROM allowances WHERE subject IN ($1, $2)', [
      account.email,
      id,
    ]);
    return account;
  });
}
