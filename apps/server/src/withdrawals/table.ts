import type {Query} from '../db/database';

export type WithdrawalKind =
  | 'account_deleted'
  | 'consent_revoked'
  | 'signed_out'
  | 'session_ended'
  /** A random first entry, which tells this record from that of another install. */
  | 'beginning';

/** Something that a user took back, and that no restore may bring back. */
export interface Withdrawal {
  /** From the SQL function `mark_of`. */
  mark: string;
  kind: WithdrawalKind;
  /** Now, if left out. */
  at?: string;
}

const PAGE = 2000;
const APPEND_LOCK = 0x72696671;

/** Call it last in a transaction. Its lock makes positions appear in order, so that a mirror skips none. */
export async function addWithdrawals(
  query: Query,
  withdrawals: Withdrawal[],
): Promise<void> {
  for (let start = 0; start < withdrawals.length; start += PAGE) {
    await query('SELECT pg_advisory_xact_lock($1)', [APPEND_LOCK]);
    await query(
      `INSERT INTO withdrawals (mark, kind, at)
       SELECT mark, kind, coalesce(at, now())
       FROM json_to_recordset($1) AS given (mark text, kind text, at timestamptz)
       ON CONFLICT (mark) DO NOTHING`,
      [JSON.stringify(withdrawals.slice(start, start + PAGE))],
    );
  }
}

export async function ensureBeginning(query: Query): Promise<void> {
  const missing = await query<Withdrawal>(
    `SELECT mark_of(gen_random_uuid(), gen_random_uuid()) AS mark, 'beginning' AS kind
     WHERE NOT EXISTS (SELECT FROM withdrawals WHERE kind = 'beginning')`,
  );
  await addWithdrawals(query, missing);
}

export async function* pagesAfter(query: Query, position: string) {
  for (;;) {
    const page = await query<Required<Withdrawal> & {position: string}>(
      `SELECT mark, kind, to_json(at) AS at, position FROM withdrawals
       WHERE position > $1 ORDER BY position LIMIT ${PAGE}`,
      [position],
    );
    if (page.length === 0) return;
    yield page;
    position = page.at(-1)!.position;
  }
}

/** Takes back again whatever a restore has brought back. */
export async function enforceWithdrawals(query: Query): Promise<void> {
  await query(
    'DELETE FROM users USING withdrawals WHERE mark = mark_of(id, id)',
  );
  await query(
    'DELETE FROM sessions USING withdrawals WHERE mark = mark_of(user_id, id)',
  );
  await query(
    `UPDATE users SET ai_consent_version = NULL, ai_consent_at = NULL,
       ai_consent_revoked_at = at, ai_consent_turn = gen_random_uuid()
     FROM withdrawals WHERE mark = mark_of(id, ai_consent_turn)`,
  );
}
