import {cp} from 'node:fs/promises';
import {afterAll, expect, test} from 'vitest';
import {startThrowAwayPostgres} from '../../../../tools/postgres/throwAwayPostgres';
import {outcome} from '../client';
import {removeFolder, scratchFolder} from '../harness';
import {meal, water} from '../samples';
import {emptyDatabase, launch} from './rig';

const postgres = await startThrowAwayPostgres();
const copy = await scratchFolder();
afterAll(() => Promise.all([postgres.remove(), removeFolder(copy)]));

// The steps that docs/server.md gives.
test.each([
  {
    name: 'the embedded database',
    adminUrl: '',
    backUp: ({DATA_DIR}) => cp(DATA_DIR, copy, {recursive: true}),
    restore: ({DATA_DIR}) =>
      removeFolder(DATA_DIR).then(() => cp(copy, DATA_DIR, {recursive: true})),
  },
  {
    name: 'Postgres',
    adminUrl: postgres.url,
    backUp: ({DATABASE_URL}) =>
      postgres.run(
        'pg_dump',
        '--format=custom',
        '--file=rifq.dump',
        DATABASE_URL,
      ),
    restore: ({DATABASE_URL}) =>
      postgres.run(
        'pg_restore',
        '--clean',
        '--if-exists',
        '--no-owner',
        '--single-transaction',
        `--dbname=${DATABASE_URL}`,
        'rifq.dump',
      ),
  },
])(
  'after a restore of $name, the phones that are ahead of it are told',
  async ({adminUrl, backUp, restore}) => {
    const env = await emptyDatabase(adminUrl);
    let server = await launch(env);
    const {accessToken, refreshToken} = await server.signIn();
    const phone = () => server.withToken(accessToken);
    const refresh = tokens => server.call('POST', '/auth/refresh', tokens);
    const whileStopped = async step => {
      await server.stop();
      await step(env);
      server = await launch(env);
    };

    const [kept, lost, cups] = [meal(), meal(), [water(), water()]];
    const atBackup = await phone().sync([kept]);
    await whileStopped(backUp);

    const ahead = await phone().sync([lost], atBackup.cursor);
    expect(ahead.restarted).toBe(false);
    const rotated = await refresh((await refresh({refreshToken})).body);
    const newcomer = await server.signIn();
    await whileStopped(restore);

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
