import {accountPatchSchema} from '@wellness/core';
import {Router} from 'express';
import {HttpError} from '../http/errors';
import {readJson} from '../http/input';
import type {Services} from '../services';
import {recordsByKind} from '../sync/records';
import {eraseAccount, patchAccount} from './accounts';
import {
  dropPushToken,
  keepPushToken,
  listPushTokens,
  pushTokenSchema,
} from './pushTokens';

const patchRequest = accountPatchSchema.refine(
  patch => !patch.aiConsent || patch.disclosureVersion !== undefined,
  {
    path: ['disclosureVersion'],
    error: 'a grant of consent must name the disclosure that was shown',
  },
);
const dropTokenRequest = pushTokenSchema.pick({token: true});

export function accountRoutes({db, gate, disclosureVersion}: Services): Router {
  const router = Router();

  router.get('/account', async (request, response) => {
    response.json(await gate.caller(request));
  });

  router.patch('/account', async (request, response) => {
    const account = await gate.asCaller(request, async id => {
      const patch = await readJson(request, patchRequest);
      if (patch.aiConsent && patch.disclosureVersion !== disclosureVersion) {
        throw new HttpError(
          409,
          'disclosure_changed',
          'The disclosure has changed. Show the current one and ask again.',
        );
      }
      return patchAccount(db.query, id, patch);
    });
    response.json(gate.present(account));
  });

  router.delete('/account', async (request, response) => {
    await gate.asCaller(request, id => eraseAccount(db, id));
    response.status(204).end();
  });

  router.get('/account/export', async (request, response) => {
    const user = await gate.caller(request);
    const records = await recordsByKind(db.query, user.id);
    const pushTokens = await listPushTokens(db.query, user.id);
    response
      .attachment('rifq-export.json')
      .json({exportedAt: new Date(), user, records, pushTokens});
  });

  router.put('/account/push-token', async (request, response) => {
    await gate.asCaller(request, async id =>
      keepPushToken(db.query, id, await readJson(request, pushTokenSchema)),
    );
    response.status(204).end();
  });

  router.delete('/account/push-token', async (request, response) => {
    const {id} = await gate.caller(request);
    const {token} = await readJson(request, dropTokenRequest);
    await dropPushToken(db.query, id, token);
    response.status(204).end();
  });

  return router;
}
