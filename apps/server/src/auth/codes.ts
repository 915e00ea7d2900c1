import {createHmac} from 'node:crypto';
import {CODE_LIMITS, type Locale} from '@wellness/core';
import type {Logger} from 'pino';
import type {Database, Query} from '../db/database';
import {HttpError} from '../http/errors';
import {
  giveBack,
  refusalIfSpent,
  trySpend,
  type Allowance,
} from '../limits/allowance';
import {mailboxOf} from '../limits/mailbox';
import type {Settings} from '../settings';
import type {Courier} from './courier';

const MAILS: Allowance = {
  code: 'too_many_codes',
  most: CODE_LIMITS.mailsPerHour,
  of: 'codes',
  per: 'hour',
};
/** Past this an address is not refused: its codes are long. */
const WRONG_TRIES: Allowance = {
  code: 'too_many_tries',
  most: CODE_LIMITS.tries,
  of: 'wrong tries',
  per: 'month',
};

const NEW_EXPIRY = `now() + interval '${CODE_LIMITS.minutes} minutes'`;

interface Asker {
  email: string;
  network: string;
}

interface CodeRow {
  seed: string;
  digits: number;
  locale: Locale;
  wrong_tries: number;
}

/**
 * Nothing that a stranger does takes a code from its owner for good. Asking again
 * sends the same code, and once guesses have ended a short one, the next is long.
 */
export function createSignInCodes(
  {db, settings, log}: {db: Database; settings: Settings; log: Logger},
  courier: Courier,
  secret: string,
) {
  const mailsPerNetwork: Allowance = {
    code: 'rate_limited',
    most: settings.CODES_PER_IP_HOUR,
    of: 'codes for one IP address',
    per: 'hour',
  };

  const hash = (text: string) =>
    createHmac('sha256', secret).update(`code ${text}`).digest('hex');

  const codeOf = ({seed, digits}: CodeRow) =>
    String(BigInt(`0x${hash(seed)}`)).slice(-digits);

  /** The address's live code, or else a new one. Either way its row is locked. */
  async function claimCode(query: Query, email: string, locale: Locale) {
    const guessedAt = await refusalIfSpent(query, WRONG_TRIES, hash(email));
    const [made] = await query<CodeRow>(
      `INSERT INTO sign_in_codes AS earlier (email, digits, locale, expires_at)
       VALUES ($1, $2, $3, ${NEW_EXPIRY})
       ON CONFLICT (email) DO UPDATE SET seed = excluded.seed, digits = $2, locale = $3,
         expires_at = excluded.expires_at, wrong_tries = 0
       WHERE earlier.expires_at <= now() OR earlier.wrong_tries >= ${CODE_LIMITS.tries}
       RETURNING seed, digits, locale, wrong_tries`,
      [email, CODE_LIMITS[guessedAt ? 'longDigits' : 'shortDigits'], locale],
    );
    if (made) return {row: made, isNew: true};
    const [live] = await query<CodeRow>(
      `UPDATE sign_in_codes SET locale = $2, expires_at = ${NEW_EXPIRY}
       WHERE email = $1 RETURNING seed, digits, locale, wrong_tries`,
      [email, locale],
    );
    return {row: live!, isNew: false};
  }

  /** Counts one mail, or throws a 429. With a `cover`, the mail goes but the asker is told that 429. */
  async function admitMail(
    query: Query,
    {email, network}: Asker,
    isNew: boolean,
  ) {
    const mailbox = mailboxOf(email);
    const counted: [Allowance, string][] = [];
    let cover: HttpError | undefined;
    for (const [allowance, subject, waived] of [
      [MAILS, hash(mailbox), isNew && email === mailbox],
      [mailsPerNetwork, network, false],
    ] as const) {
      if (await trySpend(query, allowance, subject))
        counted.push([allowance, subject]);
      else if (!waived)
        cover ??= await refusalIfSpent(query, allowance, subject);
    }
    if (!cover) return {counted};

    const [account] = await query<{familiar: boolean | null}>(
      'SELECT sign_in_network = $2 AS familiar FROM users WHERE email = $1',
      [email, hash(`${email} ${network}`)],
    );
    if (!isNew || !account) throw cover;
    // Otherwise using up a limit would show anyone which addresses have accounts.
    return account.familiar ? {counted} : {counted, cover};
  }

  return {
    delivery: courier.delivery,

    async issue(asker: Asker, locale: Locale): Promise<void> {
      const {row, isNew, counted, cover} = await db.transaction(async query => {
        const claim = await claimCode(query, asker.email, locale);
        return {...claim, ...(await admitMail(query, asker, claim.isNew))};
      });
      const sending = courier
        .deliver(asker.email, codeOf(row), locale)
        .catch(async (error: HttpError) => {
          if (isNew) {
            await db.query(
              'DELETE FROM sign_in_codes WHERE email = $1 AND seed = $2',
              [asker.email, row.seed],
            );
          }
          // A refused address still counts against its network, which bounds probing.
          for (const [allowance, subject] of counted) {
            if (error.status >= 500 || allowance === MAILS)
              await giveBack(db.query, allowance, subject);
          }
          throw error;
        });
      if (!cover) return sending;
      sending.catch((error: unknown) => log.error({error}, 'mail_unavailable'));
      throw cover;
    },

    /** Uses the code up and runs `signIn`, both or neither. */
    async redeem<T extends object>(
      {email, network}: Asker,
      code: string,
      signIn: (query: Query, locale: Locale) => Promise<T>,
    ): Promise<T> {
      const signedIn = await db.transaction(async query => {
        // The row lock makes simultaneous guesses count one by one.
        const [sent] = await query<CodeRow>(
          `SELECT seed, digits, locale, wrong_tries FROM sign_in_codes
           WHERE email = $1 AND expires_at > now() FOR UPDATE`,
          [email],
        );
        if (!sent) return undefined;
        if (sent.wrong_tries >= CODE_LIMITS.tries) {
          throw new HttpError(
            429,
            WRONG_TRIES.code,
            `The limit is ${CODE_LIMITS.tries} tries per code. Ask for a new one.`,
          );
        }
        // Compared as hashes, so that the time taken says nothing of the digits.
        if (hash(code) !== hash(codeOf(sent))) {
          if (sent.digits === CODE_LIMITS.longDigits) return undefined;
          await query(
            'UPDATE sign_in_codes SET wrong_tries = wrong_tries + 1 WHERE email = $1',
            [email],
          );
          await trySpend(query, WRONG_TRIES, hash(email));
          return undefined;
        }
        await query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
        await giveBack(query, WRONG_TRIES, hash(email), WRONG_TRIES.most);
        const result = await signIn(query, sent.locale);
        await query('UPDATE users SET sign_in_network = $2 WHERE email = $1', [
          email,
          hash(`${email} ${network}`),
        ]);
        return result;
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
