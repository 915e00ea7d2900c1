import {
  DEVICE_NAME_LENGTH,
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
import {networkOf} from '../limits/network';
import type {Services} from '../services';
import {refuseIfEnded} from './gate';
import {dropSession, openSession, rotateSession} from './sessions';

const codeRequest = z.object({
  email: emailSchema,
  locale: localeSchema.default('en'),
});
const verifyRequest = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  device: z
    .string()
    .max(DEVICE_NAME_LENGTH)
    .regex(/^\P{Cc}+$/u, 'must be one line of text')
    .optional(),
});
const sessionRequest = z.object({refreshToken: z.string()});

export function authRoutes({
  db,
  codes,
  signer,
  gate,
  withdrawals,
}: Services): Router {
  const router = Router();

  router.post('/auth/code', async (request, response) => {
    const {email, locale} = await readJson(request, codeRequest);
    await codes.issue({email, network: networkOf(request.ip)}, locale);
    response.json({delivery: codes.delivery} satisfies CodeDelivery);
  });

  router.post('/auth/verify', async (request, response) => {
    const {email, code, device} = await readJson(request, verifyRequest);
    const {account, claims} = await codes.redeem(
      {email, network: networkOf(request.ip)},
      code,
      async (query, locale) => {
        const account = await findOrCreateAccount(query, email, locale);
        const bearer = {sub: account.id, origin: account.origin};
        return {account, claims: await openSession(query, bearer, device)};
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
      if (claims) await refuseIfEnded(db.query, claims);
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
    if (claims) {
      await withdrawals.record('signed_out', query =>
        dropSession(query, claims.sub, claims.sid),
      );
    }
    response.status(204).end();
  });

  return router;
}
