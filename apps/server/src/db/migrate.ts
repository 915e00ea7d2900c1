import {readdirSync} from 'node:fs';
import {parse} from 'node:path';
import {PG_MIGRATE_LOCK_ID, runner} from 'node-pg-migrate';
import type pg from 'pg';
import {contentPath} from '../paths';
import type {Query} from './database';

const FOLDER = contentPath('migrations');
const TRANSACTION_CONTROL = /^(BEGIN|COMMIT|ROLLBACK)$/;

export const knownMigrations = () =>
  readdirSync(FOLDER)
    .map(file => parse(file).name)
    .sort();

/**
 * Applies the next `count` migrations inside the caller's transaction, so that
 * the lock holds behind PgBouncer, and a restore that fails changes nothing.
 */
export async function migrate(query: Query, count = Infinity): Promise<void> {
  await query('SELECT pg_advisory_xact_lock($1)', [PG_MIGRATE_LOCK_ID]);
  const inTransaction = async (text: string, values?: unknown[]) => ({
    rows: TRANSACTION_CONTROL.test(text) ? [] : await query(text, values),
  });
  await runner({
    dbClient: {query: inTransaction} as unknown as pg.ClientBase,
    dir: FOLDER,
    direction: 'up',
    count,
    migrationsTable: 'migrations',
    singleTransaction: true,
    noLock: true,
    log: () => {},
  });
}
