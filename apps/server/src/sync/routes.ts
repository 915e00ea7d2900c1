import {instantSchema, LIMITS, type SyncReply} from '@wellness/core';
import {Router} from 'express';
import {z} from 'zod';
import {readJson} from '../http/input';
import type {Services} from '../services';
import {senderClock} from './clock';
import {parseCursor} from './cursor';
import {exchange} from './exchange';
import {checkSent} from './settle';

const syncRequest = z.object({
  cursor: z.string().max(100).nullable().default(null),
  sentAt: instantSchema.optional().catch(undefined),
  changes: z
    .array(z.unknown())
    .max(
      LIMITS.changesPerCall,
      `the limit is ${LIMITS.changesPerCall} changes per call`,
    )
    .default([]),
});

export function syncRoutes({db, gate}: Services): Router {
  return Router().post('/sync', async (request, response) => {
    const {account, ...reply} = await gate.asCaller(
      request,
      async (userId, sessionId) => {
        const now = new Date();
        const {cursor, sentAt, changes} = await readJson(request, syncRequest);
        return exchange(db, {
          userId,
          sessionId,
          cursor: parseCursor(cursor),
          sent: changes.map(change => checkSent(change, now)),
          clock: senderClock(now, sentAt),
        });
      },
    );
    response.json({...reply, user: gate.present(account)} satisfies SyncReply);
  });
}
