import type {User} from '@wellness/core';
import type {Request, RequestHandler} from 'express';
import {
  findAccount,
  presentAccount,
  type AccountRow,
} from '../account/accounts';
import type {Query} from '../db/database';
import {HttpError} from '../http/errors';
import type {Bearer, TokenSigner} from './tokens';

const unauthorized = () =>
  new HttpError(
    401,
    'unauthorized',
    'The access token is missing, wrong, expired or signed out.',
  );

/** Both refusals make a phone wipe itself, so neither is said of what expired, or was lost in a restore. */
export async function refuseIfEnded(
  query: Query,
  {sub, sid, origin}: Bearer,
): Promise<void> {
  // `sign_ups` also knows of accounts that were deleted before withdrawals were recorded.
  const [found] = await query<{deleted: boolean; ended: boolean}>(
    `SELECT
       EXISTS (SELECT FROM withdrawals WHERE mark = mark_of($1, $1))
       OR EXISTS (SELECT FROM sign_ups WHERE epoch = $3 AND total >= $4
                  AND NOT EXISTS (SELECT FROM users WHERE id = $1)) AS deleted,
       EXISTS (SELECT FROM withdrawals
               WHERE mark = mark_of($1, $2) AND kind = 'session_ended') AS ended`,
    [sub, sid, ...origin.split('.')],
  );
  if (found!.deleted)
    throw new HttpError(401, 'account_deleted', 'This account was deleted.');
  if (found!.ended)
    throw new HttpError(
      401,
      'session_ended',
      'This sign-in was ended from the list of signed-in phones.',
    );
}

/** Decides who is calling. */
export function createGate(
  query: Query,
  signer: TokenSigner,
  disclosureVersion: string,
) {
  const present = (row: AccountRow) => presentAccount(row, disclosureVersion);

  /**
   * Runs `work` for the token's user. It must check the sign-in in its own statement,
   * with `signedInAs`, and return undefined if that is gone. This saves a round trip.
   */
  async function asCaller<T>(
    request: Request,
    work: (userId: string, sessionId: string) => Promise<T | undefined>,
  ): Promise<T> {
    const token = /^Bearer +(\S+)$/i.exec(
      request.headers.authorization ?? '',
    )?.[1];
    const bearer = token && (await signer.readAccess(token));
    if (!bearer) throw unauthorized();
    const result = await work(bearer.sub, bearer.sid);
    if (result !== undefined) return result;
    await refuseIfEnded(query, bearer);
    throw unauthorized();
  }

  const caller = async (request: Request): Promise<User> =>
    present(await asCaller(request, (...ids) => findAccount(query, ...ids)));

  /** Like `caller`, for a route that needs no column of the account. */
  const session = (request: Request) =>
    asCaller(request, async (userId, sessionId) => {
      const [row] = await query(
        'SELECT FROM sessions WHERE user_id = $1 AND id = $2',
        [userId, sessionId],
      );
      return row && {userId, sessionId};
    });

  const membersOnly: RequestHandler = async (request, _response, next) => {
    await session(request);
    next();
  };

  return {asCaller, caller, session, membersOnly, present};
}
