import fs from 'node:fs';
import {join} from 'node:path';
import pg from 'pg';
import {expect, onTestFinished, test, vi} from 'vitest';
import {openEmbedded} from '../../src/db/embedded';
import {createTestDatabase} from '../harness';
import {mood, water} from '../samples';
import {serverForTest} from './servers';

async function openDatabase(adminUrl?: string) {
  const database = await createTestDatabase(adminUrl);
  onTestFinished(database.drop);
  const {DATABASE_URL, DATA_DIR} = database.env;
  if (!DATABASE_URL) return {database, ...(await openEmbedded(DATA_DIR))};
  const pool = new pg.Pool({connectionString: DATABASE_URL});
  return {database, pool, close: () => pool.end()};
}

async function openFirstDatabase() {
  const opened = await openDatabase();
  await opened.pool.query(
    fs.readFileSync(
      join(import.meta.dirname, '../fixtures/first-database.sql'),
      'utf8',
    ),
  );
  return opened;
}

test('a database of the first format opens whole', async () => {
  const {database, pool, close} = await openFirstDatabase();
  const {rows} = await pool.query(
    'SELECT body FROM public.records ORDER BY seq',
  );
  const [{cursor}] = (
    await pool.query(
      "SELECT concat_ws('.', epoch, seq, seq) AS cursor FROM public.users",
    )
  ).rows;
  await close();

  const server = await serverForTest({database});
  const member = await server.signIn('first@example.com');
  expect(member.user).toMatchObject({
    locale: 'ar',
    disclaimerAcceptedAt: expect.any(String),
    aiConsentAt: expect.any(String),
  });
  expect(rows).toHaveLength(14);
  expect(await member.pullAll()).toMatchObject(rows.map(({body}) => body));
  expect(
    (await member.call('GET', '/account/export')).body.pushTokens,
  ).toHaveLength(1);
  const cup = water();
  expect(await member.sync([cup], cursor)).toMatchObject({
    restarted: false,
    changes: [cup],
  });
  expect((await member.sync(await member.pullAll())).rejected).toEqual([]);
});

test('a weight of the first format becomes a weigh-in, and a time to come stops winning', async () => {
  const {database, pool, close} = await openFirstDatabase();
  await pool.query(`UPDATE public.records SET body = jsonb_set(body, '{record,weighed}', 'true') WHERE kind = 'profile';
    UPDATE public.records SET body = jsonb_set(body, '{record,updatedAt}', '"2999-01-01T00:00:00.000Z"')`);
  await close();

  const member = await (
    await serverForTest({database})
  ).signIn('first@example.com');
  const {changes} = await member.sync([
    mood({mood: 1, updatedAt: new Date().toISOString()}),
  ]);
  const recordOf = wanted => changes.find(({kind}) => kind === wanted).record;
  expect(recordOf('weighIn')).toMatchObject({date: '2027-02-10', weightKg: 80});
  expect(recordOf('mood').mood).toBe(1);
});

test('the embedded database flushes each commit, admits one server, and keeps its file format', async () => {
  const {database, pool, close} = await openDatabase('');
  onTestFinished(close);
  const {DATA_DIR} = database.env;
  await pool.query('CREATE TABLE cups (ml integer)');
  const flush = vi.spyOn(fs, 'fsyncSync');
  await pool.query('INSERT INTO cups VALUES (250)');
  expect(flush).toHaveBeenCalled();
  await expect(openEmbedded(DATA_DIR)).rejects.toThrow('another process');
  // A PGlite built on another major version of Postgres cannot open existing folders.
  expect(fs.readFileSync(join(DATA_DIR, 'pgdata/PG_VERSION'), 'utf8')).toBe(
    '19\n',
  );
});
