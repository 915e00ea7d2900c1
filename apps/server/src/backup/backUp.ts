import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {createGzip} from 'node:zlib';
import {connect} from '../db/connect';
import type {Query} from '../db/database';
import {migrate} from '../db/migrate';
import {replaceFile} from '../db/replaceFile';
import {createLog, type Print} from '../log';
import type {Settings} from '../settings';
import {openWithdrawals} from '../withdrawals/mirror';
import {asLines, BATCH_ROWS, describe, totalRows, type Header} from './format';
import {progressOf} from './progress';
import {BACKED_UP, hasTable, isRifqDatabase} from './tables';

async function survey(query: Query): Promise<Header> {
  if (!(await isRifqDatabase(query)))
    throw new Error('the database at DATABASE_URL holds nothing of Rifq’s.');

  const tables: Header['tables'] = [];
  for (const name of BACKED_UP) {
    if (!(await hasTable(query, name))) continue;
    const [found] = await query<{count: string}>(
      `SELECT count(*) FROM ${name}`,
    );
    tables.push({name, rows: Number(found!.count)});
  }
  const migrations = await query<{name: string}>(
    'SELECT name FROM migrations ORDER BY id',
  );
  return {
    format: 'rifq-backup',
    madeAt: new Date().toISOString(),
    migrations: migrations.map(({name}) => name),
    tables,
  };
}

async function* linesOf(query: Query, header: Header, print: Print) {
  const advance = progressOf('Backing up', print);
  yield asLines([JSON.stringify(header)]);
  for (const {name, rows: count} of header.tables) {
    await query(
      `DECLARE reading NO SCROLL CURSOR FOR SELECT row_to_json(${name})::text AS json FROM ${name}`,
    );
    for (let read = 0; read < count; read += BATCH_ROWS) {
      const rows = await query<{json: string}>(
        `FETCH ${BATCH_ROWS} FROM reading`,
      );
      yield asLines(rows.map(({json}) => json));
      advance(rows.length, totalRows(header));
    }
    await query('CLOSE reading');
  }
}

/** Writes the database as it stood at one moment. */
export async function backUp(settings: Settings, path: string, print: Print) {
  const {DATABASE_URL, DATA_DIR} = settings;
  if (!DATABASE_URL && !existsSync(join(DATA_DIR, 'pgdata'))) {
    throw new Error(
      `there is no database in ${DATA_DIR}. Set DATA_DIR or DATABASE_URL as for the server.`,
    );
  }
  const log = createLog(settings.LOG_LEVEL, print);
  const {forUpkeep: db, close} = await connect(settings, log, {
    queryTimeoutMs: 0,
  });
  try {
    // Begins the record of withdrawals, if no server of this release has. Postgres may be in use, and is only read.
    if (!DATABASE_URL) {
      await db.transaction(migrate);
      await openWithdrawals(db, DATA_DIR, log);
    }
    await db.transaction(async query => {
      await query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
      const header = await survey(query);
      await replaceFile(path, file =>
        pipeline(linesOf(query, header, print), createGzip(), file),
      );
      print(`Backed up to ${path} (${describe(header)}).`);
    });
  } finally {
    await close();
  }
}
