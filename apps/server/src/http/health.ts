import type {RequestHandler} from 'express';
import type {Database} from '../db/database';
import {diskUnavailable, freeBytes, LEAST_FREE_BYTES} from '../disk';
import {HttpError} from './errors';

// A new table needs a new block of disk. A row would fit in an old one, on a full disk too.
const TRIAL_WRITE = `DO $$ BEGIN
  CREATE TABLE health_check AS SELECT 1 AS written;
  DROP TABLE health_check;
END $$`;
// Anyone may ask, so callers share a trial.
const TRIAL_HOLDS_MS = 1000;

export function health(db: Database, dataDir: string): RequestHandler {
  let trial: Promise<void>;
  let holdsUntil = 0;

  async function tryWriting(): Promise<void> {
    if ((await freeBytes(dataDir)) < LEAST_FREE_BYTES) throw diskUnavailable();
    await db.query(TRIAL_WRITE).catch((cause: unknown) => {
      throw new HttpError(
        503,
        'database_unavailable',
        'The database is not taking writes.',
        {cause},
      );
    });
  }

  return async (_request, response) => {
    if (performance.now() >= holdsUntil) {
      holdsUntil = Infinity;
      trial = tryWriting();
      trial.then(
        () => (holdsUntil = performance.now() + TRIAL_HOLDS_MS),
        () => (holdsUntil = 0),
      );
    }
    await trial;
    await db.query('SELECT');
    response.status(204).end();
  };
}
