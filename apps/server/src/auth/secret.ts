import {randomBytes} from 'node:crypto';
import type {Query} from '../db/database';

/** A trial install makes its own secret. It lives in the database, so every copy shares it. */
export async function keptTrialSecret(query: Query): Promise<string> {
  const [kept] = await query<{secret: string}>(
    `INSERT INTO trial_secret (secret) VALUES ($1)
     ON CONFLICT (only_row) DO UPDATE SET secret = trial_secret.secret
     RETURNING secret`,
    [randomBytes(32).toString('base64url')],
  );
  return kept!.secret;
}
