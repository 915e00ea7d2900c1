import {LIMITS, type SyncReply} from '@wellness/core';
import {Router} from 'express';
import {z} from 'zod';
import {readJson} from '../http/input';
import type {Services} from '../services';
import {parseCursor} from './cursor';
import {exchange} from './exchange';
import {checkSent} from './settle';

const syncRequest = z.object({
  cursor: z.string().max(100).nullable().default(null),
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
    const {account, ...reply} = await gate.asCaller(request, async userId => {
      const {cursor, changes} = await readJson(request, syncRequest);
      const now = new Date();
      return exchange(
        db,
        userId,
        parseCursor(cursor),
        changes.map(change => checkSent(change, now)),
      );
    });
    response.json({...reply, user: gate.present(account)} satisfies SyncReply);
  });
}
