import fs from 'node:fs';
import {join} from 'node:path';
import {gunzipSync, gzipSync} from 'node:zlib';
import fc from 'fast-check';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {backUp} from '../../src/backup/backUp';
import {restore} from '../../src/backup/restore';
import {BACKED_UP, NOT_BACKED_UP} from '../../src/backup/tables';
import {readSettings} from '../../src/settings';
import {withdrawalsPath} from '../../src/withdrawals/file';
import {outcome} from '../client';
import {createTestDatabase, startTestServer} from '../harness';
import {signInPeople} from '../withdrawers';

const database = await createTestDatabase();
afterAll(database.drop);
const file = join(database.env.DATA_DIR, 'rifq.backup');
const printed: string[] = [];
const run = (command, {env}, path = file) =>
  command(readSettings(env), path, line => printed.push(line));
let people, tables;

async function withServer(database, use) {
  const server = await startTestServer({database});
  return use(server).finally(server.close);
}

beforeAll(async () => {
  await withServer(database, async server => {
    people = await signInPeople(server);
    tables = await server.pool.query(
      "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
    );
  });
  await run(backUp, database);
  await withServer(database, people.withdraw);
});

test('every table is either backed up or known to be left out', () => {
  expect(tables.rows.map(row => row.tablename).sort()).toEqual(
    [...BACKED_UP, ...NOT_BACKED_UP].sort(),
  );
});

test('the record of withdrawals names nobody', () => {
  const record = fs.readFileSync(
    withdrawalsPath(database.env.DATA_DIR),
    'utf8',
  );
  expect(record).toContain('account_deleted');
  for (const {user} of people.all) {
    for (const fact of [user.email, user.id, user.id.replaceAll('-', '')])
      expect(record).not.toContain(fact);
  }
});

test('a restore undoes no withdrawal, and everyone else carries on', async () => {
  await run(restore, database);
  expect(printed).toContainEqual(expect.stringMatching(/^Restoring: 100%/));
  await withServer(database, async server => {
    await people.expectWithdrawalsHold(server);
    await server.withToken(people.revoker.accessToken).consent();
  });
  await withServer(database, async server => {
    const {user} = await server.withToken(people.revoker.accessToken).sync();
    expect(user.aiConsent).toBe(true);
  });
});

test('without the record everyone signs in and consents again, also at a second restore', async () => {
  const elsewhere = await createTestDatabase();
  onTestFinished(elsewhere.drop);
  await run(restore, elsewhere);
  await run(restore, elsewhere);
  await withServer(elsewhere, async server => {
    const {bystander, diary} = people;
    expect(outcome(await server.call('POST', '/auth/refresh', bystander))).toBe(
      '401 refresh_refused',
    );
    const returned = await server.signIn(bystander.user.email);
    expect(returned.user).toMatchObject({
      id: bystander.user.id,
      aiConsent: false,
    });
    expect(await returned.pullAll()).toEqual(diary);
  });
});

test('a damaged, foreign or newer file is refused before the database is opened', async () => {
  const whole = fs.readFileSync(file);
  const lines = gunzipSync(whole).toString();
  const DATA_DIR = join(database.env.DATA_DIR, 'untouched');
  const restoring = bytes => {
    fs.writeFileSync(`${file}.bad`, bytes);
    return run(restore, {env: {DATA_DIR}}, `${file}.bad`);
  };
  // The first ten bytes are gzip's own, and some of them mean nothing.
  await fc.assert(
    fc.asyncProperty(fc.integer({min: 10, max: whole.length - 1}), async at => {
      await expect(restoring(whole.subarray(0, at))).rejects.toThrow('damaged');
      await expect(restoring(whole.with(at, ~whole[at]))).rejects.toThrow(
        'Nothing was changed',
      );
    }),
  );
  for (const bytes of [
    '',
    'PGDMP',
    gzipSync(lines.replace(/.*\n$/, '')),
    gzipSync(`${lines}{}\n`),
  ])
    await expect(restoring(bytes)).rejects.toThrow('damaged');
  await expect(
    restoring(
      gzipSync(lines.replace('"],"tables"', '","9999_later"],"tables"')),
    ),
  ).rejects.toThrow('newer release');
  await expect(run(restore, {env: {DATA_DIR}}, `${file}.none`)).rejects.toThrow(
    'no such file',
  );
  await expect(run(backUp, {env: {DATA_DIR}})).rejects.toThrow('no database');
  expect(fs.existsSync(DATA_DIR)).toBe(false);
});
