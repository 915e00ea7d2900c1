import {createHmac, randomInt} from 'node:crypto';
import {LIMITS, type Locale} from '@wellness/core';
import type {Database, Query} from '../db/database';
import {HttpError} from '../http/errors';
import {
  refuseIfSpent,
  spend,
  spendOn,
  type Allowance,
} from '../limits/allowance';
import type {Courier} from './courier';

const CODES: Allowance = {
  code: 'too_many_codes',
  most: LIMITS.codesPerHour,
  of: 'codes',
  per: 'hour',
};
const WRONG_TRIES: Allowance = {
  code: 'too_many_tries',
  most: LIMITS.wrongTriesPerDay,
  of: 'wrong tries',
  per: 'day',
};

export function createSignInCodes(
  db: Database,
  courier: Courier,
  secret: string,
) {
  // Keyed, because a plain hash of six digits is reversed in a moment.
  const hash = (email: string, code: string) =>
    createHmac('sha256', secret)
      .update(`code ${email} ${code}`)
      .digest('base64');

  return {
    delivery: courier.delivery,

    /** The earlier code stays good unless the new one went out. */
    async issue(email: string, locale: Locale): Promise<void> {
      const code = String(randomInt(1_000_000)).padStart(6, '0');
      await spendOn(db.query, CODES, email, () =>
        courier.deliver(email, code, locale),
      );
      await db.query(
        `INSERT INTO sign_in_codes (email, code_hash, locale, expires_at)
         VALUES ($1, $2, $3, now() + make_interval(mins => $4))
         ON CONFLICT (email) DO UPDATE
         SET code_hash = $2, locale = $3, expires_at = excluded.expires_at, wrong_tries = 0`,
        [email, hash(email, code), locale, LIMITS.codeMinutes],
      );
    },

    /** Uses the code up and runs `signIn`, both or neither. */
    async redeem<T extends object>(
      email: string,
      code: string,
      signIn: (query: Query, locale: Locale) => Promise<T>,
    ): Promise<T> {
      const signedIn = await db.transaction(async query => {
        // The row lock makes simultaneous guesses count one by one.
        const [sent] = await query<{
          matches: boolean;
          locale: Locale;
          wrong_tries: number;
        }>(
          `SELECT code_hash = $2 AS matches, locale, wrong_tries FROM sign_in_codes
           WHERE email = $1 AND expires_at > now() FOR UPDATE`,
          [email, hash(email, code)],
        );
        await refuseIfSpent(query, WRONG_TRIES, email);
        if (!sent) return undefined;
        if (sent.wrong_tries >= LIMITS.triesPerCode) {
          throw new HttpError(
            429,
            WRONG_TRIES.code,
            `The limit is ${LIMITS.triesPerCode} tries per code. Ask for a new one.`,
          );
        }
        if (!sent.matches) {
          await query(
            'UPDATE sign_in_codes SET wrong_tries = wrong_tries + 1 WHERE email = $1',
            [email],
          );
          await spend(query, WRONG_TRIES, email);
          return undefined;
        }
        await query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
        return signIn(query, sent.locale);
      });
      // Thrown after the commit, which keeps the count of wrong tries.
      if (!signedIn)
        throw new HttpError(
          400,
          'invalid_code',
          'The code is wrong, used or expired.',
        );
      return signedIn;
    },
  };
}
