import {exec} from 'node:child_process';
import {readFile} from 'node:fs/promises';
import {promisify} from 'node:util';
import {afterAll, expect, test} from 'vitest';
import {startThrowAwayPostgres} from '../../../../tools/postgres/throwAwayPostgres';
import {packagePath} from '../../src/paths';
import {outcome} from '../client';
import {removeFolder, scratchFolder} from '../harness';
import {meal, water} from '../samples';
import {emptyDatabase, launch} from './rig';

const postgres = await startThrowAwayPostgres();
const backups = await scratchFolder();
afterAll(() => Promise.all([postgres.remove(), removeFolder(backups)]));

const manual = await readFile(packagePath('docs/server.md'), 'utf8');

/** Runs the commands that the manual gives under a heading. */
function follow(heading, env) {
  const [, commands] = new RegExp(
    `### ${heading}\n.*?\`{3}sh(.*?)\`{3}`,
    's',
  ).exec(manual);
  return promisify(exec)(commands, {
    cwd: backups,
    env: {...env, PATH: `${postgres.programs}:${process.env.PATH}`},
  });
}

test.each([
  ['the embedded database', ''],
  ['Postgres', postgres.url],
])(
  'after a restore of %s, the phones that are ahead of it are told',
  async (name, adminUrl) => {
    const env = await emptyDatabase(adminUrl);
    let server = await launch(env);
    const {accessToken, refreshToken} = await server.signIn();
    const phone = () => server.withToken(accessToken);
    const refresh = tokens => server.call('POST', '/auth/refresh', tokens);
    const whileStopped = async heading => {
      await server.stop();
      await follow(heading, env);
      server = await launch(env);
    };

    const [kept, lost, cups] = [meal(), meal(), [water(), water()]];
    const atBackup = await phone().sync([kept]);
    await whileStopped(`Back up ${name}`);

    const ahead = await phone().sync([lost], atBackup.cursor);
    expect(ahead.restarted).toBe(false);
    const rotated = await refresh((await refresh({refreshToken})).body);
    const newcomer = await server.signIn();
    await whileStopped(`Restore ${name}`);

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
