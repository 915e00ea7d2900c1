import {runner} from 'node-pg-migrate';
import pg from 'pg';
import type {Logger} from 'pino';
import {contentPath} from '../paths';
import type {Settings} from '../settings';

function openRemote(connectionString: string) {
  const pool = new pg.Pool({
    connectionString,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    query_timeout: 60_000,
    idle_in_transaction_session_timeout: 30_000,
  });
  return {pool, close: () => pool.end()};
}

async function migrate(pool: pg.Pool): Promise<void> {
  const dbClient = await pool
    .connect()
    .catch((error: NodeJS.ErrnoException) => {
      throw new Error(
        `the database at DATABASE_URL cannot be used: ${error.message || error.code}`,
      );
    });
  try {
    await runner({
      dbClient,
      dir: contentPath('migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } finally {
    dbClient.release();
  }
}

/** Opens the database that the settings name, and brings its schema up to date. */
export async function connect(settings: Settings, log: Logger) {
  const connection = settings.DATABASE_URL
    ? openRemote(settings.DATABASE_URL)
    : await (await import('./embedded')).openEmbedded(settings.DATA_DIR);
  // Without both listeners a dropped connection, idle or in use, ends the process.
  connection.pool.on('error', error =>
    log.warn({error}, 'A database connection was lost'),
  );
  connection.pool.on('connect', client => client.on('error', () => {}));
  try {
    await migrate(connection.pool);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return connection;
}
