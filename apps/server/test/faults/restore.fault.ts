import {exec} from 'node:child_process';
import {readFile, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {afterAll, expect, test, vi} from 'vitest';
import {startThrowAwayPostgres} from '../../../../tools/postgres/throwAwayPostgres';
import {packagePath} from '../../src/paths';
import {withdrawalsPath} from '../../src/withdrawals/file';
import {outcome} from '../client';
import {removeFolder, scratchFolder} from '../harness';
import {meal, water} from '../samples';
import {BUILT_SERVER} from '../serverProcess';
import {signInPeople} from '../withdrawers';
import {emptyDatabase, launch} from './rig';

const postgres = await startThrowAwayPostgres();
const backups = await scratchFolder();
afterAll(() => Promise.all([postgres.remove(), removeFolder(backups)]));

const manual = await readFile(packagePath('docs/backups.md'), 'utf8');

/** The commands that the manual gives under a heading. */
const under = heading =>
  new RegExp(`## ${heading}\n.*?\`{3}sh(.*?)\`{3}`, 's').exec(manual)[1];

const RIFQ = `rifq() { "${process.execPath}" "${packagePath(BUILT_SERVER)}" "$@"; }`;

const shell = (commands, env) =>
  promisify(exec)(`${RIFQ}\n${commands}`, {
    shell: 'bash',
    cwd: backups,
    env: {...env, PATH: `${postgres.programs}:${process.env.PATH}`},
  });

const byHand = name => [under(`Back up ${name}`), under(`Restore ${name}`)];
const BY_RIFQ = ['rifq backup rifq.backup', 'rifq restore rifq.backup'];

test.each([
  ['the embedded database by tar', '', byHand('the embedded database')],
  ['the embedded database by rifq', '', BY_RIFQ],
  ['Postgres by pg_restore', postgres.url, byHand('Postgres')],
  ['Postgres by rifq', postgres.url, BY_RIFQ],
])(
  'a restore of %s undoes no withdrawal, and tells the phones that are ahead of it',
  async (_name, adminUrl, [backUp, restore]) => {
    const env = await emptyDatabase(adminUrl);
    let server = await launch(env);
    const {accessToken, refreshToken} = await server.signIn();
    const phone = () => server.withToken(accessToken);
    const refresh = tokens => server.call('POST', '/auth/refresh', tokens);
    const whileStopped = async commands => {
      await server.stop();
      await shell(commands, env);
      server = await launch(env);
    };

    const [kept, lost, cups] = [meal(), meal(), [water(), water()]];
    const atBackup = await phone().sync([kept]);
    const people = await signInPeople(server);
    await whileStopped(backUp);

    const ahead = await phone().sync([lost], atBackup.cursor);
    expect(ahead.restarted).toBe(false);
    const rotated = await refresh((await refresh({refreshToken})).body);
    const newcomer = await server.signIn();
    await people.withdraw(server);
    await server.stop('SIGKILL');
    await whileStopped(restore);
    await people.expectWithdrawalsHold(server);

    // Another phone writes first, and takes the sequence past the lost write's number.
    expect((await phone().sync(cups, atBackup.cursor)).restarted).toBe(false);
    expect(await phone().sync([], ahead.cursor)).toMatchObject({
      restarted: true,
      changes: [kept, ...cups],
    });
    await phone().sync([kept, lost]);
    expect(await phone().pullAll()).toEqual([kept, ...cups, lost]);
    expect(outcome(await refresh(rotated.body))).toBe('200');

    // `account_deleted` would wipe the only copy of the newcomer's diary.
    await server.signIn();
    await expect(server.withToken(newcomer.accessToken).sync()).rejects.toThrow(
      '401 unauthorized',
    );
    expect(outcome(await refresh(newcomer))).toBe('401 refresh_refused');
  },
);

test('a diary moves from the embedded database to Postgres, and its phone carries on', async () => {
  const embedded = await emptyDatabase();
  const {DATABASE_URL} = await emptyDatabase(postgres.url);
  const before = await launch(embedded);
  const people = await signInPeople(before);
  await people.withdraw(before);
  const member = await before.signIn();
  for (let calls = 0; calls < 5; calls++)
    await member.sync(Array.from({length: 500}, () => meal()));
  const diary = await member.pullAll();
  await before.stop();

  await shell(under('Move to Postgres'), {
    ...embedded,
    NEW_DATABASE_URL: DATABASE_URL,
  });
  const after = await launch({...embedded, DATABASE_URL});
  await people.expectWithdrawalsHold(after);
  const [phone, cup] = [after.withToken(member.accessToken), water()];
  await phone.sync([cup]);
  expect(await phone.pullAll()).toMatchObject([...diary, cup]);
});

test('a copy that only mirrored the withdrawals keeps them, even through a restore while it runs', async () => {
  const env = await emptyDatabase(postgres.url);
  const other = {...env, DATA_DIR: join(env.DATA_DIR, 'other')};
  const [taker, mirror] = await Promise.all([launch(env), launch(other)]);
  const people = await signInPeople(taker);
  await shell(under('Back up Postgres'), env);
  await people.withdraw(taker);
  await people.expectWithdrawalsHold(mirror);
  await taker.stop('SIGKILL');
  await rm(withdrawalsPath(env.DATA_DIR));
  await expect
    .poll(() => readFile(withdrawalsPath(other.DATA_DIR), 'utf8'), {
      timeout: 30_000,
    })
    .toContain('signed_out');

  await shell(under('Restore Postgres'), env);
  await vi.waitFor(() => people.expectWithdrawalsHold(mirror), {
    timeout: 30_000,
    interval: 1000,
  });
});

test('a dump of the first release restores over an upgraded database, less what was revoked since', async () => {
  const env = await emptyDatabase(postgres.url);
  const fixture = join(import.meta.dirname, '../fixtures/first-database.sql');
  await shell(`psql -f "${fixture}" "$DATABASE_URL"`, env);
  await shell(`${BY_RIFQ[0]} && ${under('Back up Postgres')}`, env);
  const upgraded = await launch(env);
  const member = await upgraded.signIn('first@example.com');
  const {length} = await member.pullAll();
  await member.call('PATCH', '/account', {aiConsent: false});
  await upgraded.stop();

  for (const restore of [under('Restore Postgres'), BY_RIFQ[1]]) {
    await shell(restore, env);
    const server = await launch(env);
    const returned = await server.signIn('first@example.com');
    expect(returned.user).toMatchObject({
      aiConsentAt: null,
      aiConsentRevokedAt: expect.any(String),
    });
    expect(await returned.pullAll()).toHaveLength(length);
    await server.stop();
  }
});

test('an embedded database that no longer opens can be restored', async () => {
  const env = await emptyDatabase();
  const server = await launch(env);
  const people = await signInPeople(server);
  await people.withdraw(server);
  await expect(shell(BY_RIFQ[0], env)).rejects.toThrow('another process');
  await server.stop();
  await shell(BY_RIFQ[0], env);
  await writeFile(join(env.DATA_DIR, 'pgdata/global/pg_control'), 'damaged');
  expect((await shell(BY_RIFQ[1], env)).stdout).toContain('pgdata.damaged');
  await people.expectWithdrawalsHold(await launch(env));
});

test('a restore that fails half way changes nothing', async () => {
  const env = await emptyDatabase(postgres.url);
  const server = await launch(env);
  const people = await signInPeople(server);
  await shell(BY_RIFQ[0], env);
  await people.withdraw(server);
  await expect(
    shell(
      `gunzip <rifq.backup | sed '$s/.*/{}/' | gzip >spoiled && rifq restore spoiled`,
      env,
    ),
  ).rejects.toThrow('null value');
  await people.expectWithdrawalsHold(server);
});
