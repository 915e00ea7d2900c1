import pg from 'pg';
import type {Logger} from 'pino';
import type {Settings} from '../settings';
import {createDatabase} from './database';

const QUERY_TIMEOUT_MS = 60_000;
const ABANDONED_TRANSACTION_MS = 30_000;

interface Options {
  /** 0 waits for ever. */
  queryTimeoutMs?: number;
  /** Lets an embedded database that will not open be set aside, and is told where it went. */
  onSetAside?: (folder: string) => void;
}

/**
 * A pooler such as PgBouncer makes up the process id that it greets with. Behind
 * one, the next statement may reach a backend that has not prepared it.
 */
async function isDirect(pool: pg.Pool): Promise<boolean> {
  const client = await pool.connect();
  const {rows} = await client
    .query<{pid: number}>('SELECT pg_backend_pid() AS pid')
    .finally(() => client.release());
  return 'processID' in client && client.processID === rows[0]!.pid;
}

function openRemote(connectionString: string, queryTimeoutMs: number) {
  const pool = new pg.Pool({
    connectionString,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    query_timeout: queryTimeoutMs,
  });
  return {pool, close: () => pool.end()};
}

/** Opens the database that the settings name. */
export async function connect(
  {DATABASE_URL, DATA_DIR}: Settings,
  log: Logger,
  {queryTimeoutMs = QUERY_TIMEOUT_MS, onSetAside}: Options = {},
) {
  const {pool, close} = DATABASE_URL
    ? openRemote(DATABASE_URL, queryTimeoutMs)
    : await (await import('./embedded')).openEmbedded(DATA_DIR, onSetAside);
  // Without both listeners a dropped connection, idle or in use, ends the process.
  pool.on('error', error =>
    log.warn({error}, 'A database connection was lost'),
  );
  pool.on('connect', client => client.on('error', () => {}));
  try {
    const manner = DATABASE_URL
      ? {
          prepare: await isDirect(pool),
          abandonAfterMs: ABANDONED_TRANSACTION_MS,
        }
      : {prepare: true};
    return {
      pool,
      close,
      forRequests: createDatabase(pool, manner),
      /** Takes any SQL, and transactions that pause. */
      forUpkeep: createDatabase(pool),
    };
  } catch (error) {
    await close();
    const {message, code} = error as NodeJS.ErrnoException;
    throw new Error(
      `the database at DATABASE_URL cannot be used: ${message || code}`,
    );
  }
}
