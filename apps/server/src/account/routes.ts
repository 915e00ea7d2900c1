import {pipeline} from 'node:stream/promises';
import {accountPatchSchema} from '@wellness/core';
import {Router} from 'express';
import {z} from 'zod';
import {dropOtherSessions, dropSession, listSessions} from '../auth/sessions';
import {HttpError} from '../http/errors';
import {readJson} from '../http/input';
import type {Services} from '../services';
import {eraseAccount, patchAccount} from './accounts';
import {grantConsent, revokeConsent} from './consent';
import {exportAccount} from './export';
import {dropPushToken, keepPushToken, pushTokenSchema} from './pushTokens';

const patchRequest = accountPatchSchema.refine(
  patch => !patch.aiConsent || patch.disclosureVersion !== undefined,
  {
    path: ['disclosureVersion'],
    error: 'a grant of consent must name the disclosure that was shown',
  },
);
const dropTokenRequest = pushTokenSchema.pick({token: true});

export function accountRoutes({
  db,
  gate,
  withdrawals,
  disclosureVersion,
}: Services): Router {
  const router = Router();

  router.get('/account', async (request, response) => {
    response.json(await gate.caller(request));
  });

  router.patch('/account', async (request, response) => {
    await gate.session(request);
    const patch = await readJson(request, patchRequest);
    // A body can be slow, and a sign-out acts at once.
    const {userId} = await gate.session(request);
    if (patch.aiConsent) {
      await grantConsent(db.query, userId, patch, disclosureVersion);
    } else if (patch.aiConsent === false) {
      await withdrawals.record('consent_revoked', query =>
        revokeConsent(query, userId, patch),
      );
    }
    await patchAccount(db.query, userId, patch);
    response.json(await gate.caller(request));
  });

  router.delete('/account', async (request, response) => {
    const user = await gate.caller(request);
    await withdrawals.record('account_deleted', query =>
      eraseAccount(query, user),
    );
    response.status(204).end();
  });

  router.get('/account/export', async (request, response) => {
    const user = await gate.caller(request);
    response.attachment('rifq-export.json');
    await pipeline(exportAccount(db.query, user), response).catch(
      (error: NodeJS.ErrnoException) => {
        const readerLeft = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
        if (!readerLeft) throw error;
      },
    );
  });

  router.get('/account/sessions', async (request, response) => {
    const {userId, sessionId} = await gate.session(request);
    response.json({sessions: await listSessions(db.query, userId, sessionId)});
  });

  router.delete('/account/sessions/others', async (request, response) => {
    const {userId, sessionId} = await gate.session(request);
    await withdrawals.record('session_ended', query =>
      dropOtherSessions(query, userId, sessionId),
    );
    response.status(204).end();
  });

  router.delete('/account/sessions/:id', async (request, response) => {
    const {userId} = await gate.session(request);
    const {data: id} = z.guid().safeParse(request.params.id);
    const ended =
      id &&
      (await withdrawals.record('session_ended', query =>
        dropSession(query, userId, id),
      ));
    if (!ended)
      throw new HttpError(404, 'not_found', 'The account has no such sign-in.');
    response.status(204).end();
  });

  router.put('/account/push-token', async (request, response) => {
    const {userId} = await gate.session(request);
    const pushToken = await readJson(request, pushTokenSchema);
    await keepPushToken(db.query, userId, pushToken);
    response.status(204).end();
  });

  router.delete('/account/push-token', async (request, response) => {
    const {userId} = await gate.session(request);
    const {token} = await readJson(request, dropTokenRequest);
    await dropPushToken(db.query, userId, token);
    response.status(204).end();
  });

  return router;
}
