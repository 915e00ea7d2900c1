import {
  emailSchema,
  localeSchema,
  signInCodeSchema,
  type CodeDelivery,
} from '@wellness/core';
import {Router} from 'express';
import {z} from 'zod';
import {findOrCreateAccount} from '../account/accounts';
import {HttpError} from '../http/errors';
import {readJson} from '../http/input';
import {spend, type Allowance} from '../limits/allowance';
import {networkOf} from '../limits/network';
import type {Services} from '../services';
import {refuseIfDeleted} from './gate';
import {openSession, revokeSession, rotateSession} from './sessions';

const codeRequest = z.object({
  email: emailSchema,
  locale: localeSchema.default('en'),
});
const verifyRequest = z.object({email: emailSchema, code: signInCodeSchema});
const sessionRequest = z.object({refreshToken: z.string()});

export function authRoutes({
  db,
  codes,
  signer,
  gate,
  settings,
}: Services): Router {
  const router = Router();
  const codesPerNetwork: Allowance = {
    code: 'rate_limited',
    most: settings.CODES_PER_IP_HOUR,
    of: 'code requests from one IP address',
    per: 'hour',
  };

  router.post('/auth/code', async (request, response) => {
    const {email, locale} = await readJson(request, codeRequest);
    await spend(db.query, codesPerNetwork, networkOf(request.ip));
    await codes.issue(email, locale);
    response.json({delivery: codes.delivery} satisfies CodeDelivery);
  });

  router.post('/auth/verify', async (request, response) => {
    const {email, code} = await readJson(request, verifyRequest);
    const {account, claims} = await codes.redeem(
      email,
      code,
      async (query, locale) => {
        const account = await findOrCreateAccount(query, email, locale);
        return {
          account,
          claims: await openSession(query, {
            sub: account.id,
            origin: account.origin,
          }),
        };
      },
    );
    response.json({
      ...(await signer.issue(claims)),
      user: gate.present(account),
    });
  });

  router.post('/auth/refresh', async (request, response) => {
    const {refreshToken} = await readJson(request, sessionRequest);
    const claims = await signer.readRefresh(refreshToken);
    const successor = claims && (await rotateSession(db.query, claims));
    if (!successor) {
      if (claims) await refuseIfDeleted(db.query, claims);
      throw new HttpError(
        401,
        'refresh_refused',
        'This sign-in has ended. Sign in again.',
      );
    }
    response.json(await signer.issue(successor));
  });

  router.post('/auth/sign-out', async (request, response) => {
    const {refreshToken} = await readJson(request, sessionRequest);
    const claims = await signer.readRefresh(refreshToken);
    if (claims) await revokeSession(db.query, claims);
    response.status(204).end();
  });

  return router;
}
