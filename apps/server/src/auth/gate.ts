import type {User} from '@wellness/core';
import type {Request, RequestHandler} from 'express';
import {
  confirmAccount,
  findAccount,
  presentAccount,
  wasDeleted,
  type AccountRow,
} from '../account/accounts';
import type {Query} from '../db/database';
import {HttpError} from '../http/errors';
import type {Bearer, TokenSigner} from './tokens';

const unauthorized = () =>
  new HttpError(
    401,
    'unauthorized',
    'The access token is missing, wrong or expired.',
  );

/** `account_deleted` makes a phone wipe itself, so it is never said of an account that a restore lost. */
export async function refuseIfDeleted(
  query: Query,
  bearer: Bearer,
): Promise<void> {
  if (await wasDeleted(query, bearer))
    throw new HttpError(401, 'account_deleted', 'This account was deleted.');
}

/** Decides who is calling. */
export function createGate(
  query: Query,
  signer: TokenSigner,
  disclosureVersion: string,
) {
  const present = (row: AccountRow) => presentAccount(row, disclosureVersion);

  /**
   * Runs `work` for the token's user. It returns undefined if it finds no such
   * account, which saves looking the account up first.
   */
  async function asCaller<T>(
    request: Request,
    work: (userId: string) => Promise<T | undefined>,
  ): Promise<T> {
    const token = /^Bearer +(\S+)$/i.exec(
      request.headers.authorization ?? '',
    )?.[1];
    const bearer = token && (await signer.readAccess(token));
    if (!bearer) throw unauthorized();
    const result = await work(bearer.sub);
    if (result !== undefined) return result;
    await refuseIfDeleted(query, bearer);
    throw unauthorized();
  }

  async function caller(request: Request): Promise<User> {
    return present(await asCaller(request, id => findAccount(query, id)));
  }

  const membersOnly: RequestHandler = async (request, _response, next) => {
    await asCaller(request, id => confirmAccount(query, id));
    next();
  };

  return {asCaller, caller, membersOnly, present};
}
