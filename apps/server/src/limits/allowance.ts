import type {Query} from '../db/database';
import {HttpError} from '../http/errors';

/** So many uses in a period that starts with the first use. */
export interface Allowance {
  /** Names the counter, and is the code of the refusal. */
  code: string;
  most: number;
  per: 'hour' | 'day' | 'month';
  of: string;
}

interface Usage {
  used: number;
  seconds_left: number;
}

const USAGE =
  'used, ceil(extract(epoch FROM expires_at - now()))::integer AS seconds_left';

function refusal({code, most, of, per}: Allowance, usage: Usage | undefined) {
  return new HttpError(429, code, `The limit is ${most} ${of} per ${per}.`, {
    retryAfterSeconds: usage?.seconds_left,
  });
}

async function readUsage(query: Query, {code}: Allowance, subject: string) {
  const [usage] = await query<Usage>(
    `SELECT ${USAGE} FROM allowances WHERE subject = $1 AND name = $2 AND expires_at > now()`,
    [subject, code],
  );
  return usage;
}

/** The 429 that one more use would get, if any. */
export async function refusalIfSpent(
  query: Query,
  allowance: Allowance,
  subject: string,
): Promise<HttpError | undefined> {
  const usage = await readUsage(query, allowance, subject);
  return usage && usage.used >= allowance.most
    ? refusal(allowance, usage)
    : undefined;
}

export async function refuseIfSpent(
  query: Query,
  allowance: Allowance,
  subject: string,
): Promise<void> {
  const refused = await refusalIfSpent(query, allowance, subject);
  if (refused) throw refused;
}

/** Counts one use. False when none is left. */
export async function trySpend(
  query: Query,
  allowance: Allowance,
  subject: string,
): Promise<boolean> {
  const counted = await query(
    `INSERT INTO allowances AS a (subject, name, used, expires_at)
     VALUES ($1, $2, 1, now() + $3::interval)
     ON CONFLICT (subject, name) DO UPDATE SET
       used = CASE WHEN a.expires_at > now() THEN a.used + 1 ELSE 1 END,
       expires_at = CASE WHEN a.expires_at > now() THEN a.expires_at ELSE excluded.expires_at END
     WHERE a.used < $4 OR a.expires_at <= now()
     RETURNING used`,
    [subject, allowance.code, `1 ${allowance.per}`, allowance.most],
  );
  return counted.length > 0;
}

/** Counts one use, or throws a 429 when none is left. */
export async function spend(
  query: Query,
  allowance: Allowance,
  subject: string,
): Promise<void> {
  if (!(await trySpend(query, allowance, subject)))
    throw refusal(allowance, await readUsage(query, allowance, subject));
}

export async function giveBack(
  query: Query,
  allowance: Allowance,
  subject: string,
  uses = 1,
): Promise<void> {
  await query(
    'UPDATE allowances SET used = greatest(used - $3, 0) WHERE subject = $1 AND name = $2',
    [subject, allowance.code, uses],
  );
}

/** Spends one use on `work`, and gives it back if a service behind the server is down. */
export async function spendOn<T>(
  query: Query,
  allowance: Allowance,
  subject: string,
  work: () => Promise<T>,
): Promise<T> {
  await spend(query, allowance, subject);
  try {
    return await work();
  } catch (error) {
    if (error instanceof HttpError && error.status >= 500)
      await giveBack(query, allowance, subject);
    throw error;
  }
}
