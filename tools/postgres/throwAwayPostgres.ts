import {execFile, execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import fs from 'node:fs';
import {createServer, type AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';

const outputOf = (program: string, ...args: string[]) =>
  execFileSync(program, args, {encoding: 'utf8'}).trim();

function findPrograms(): string {
  try {
    return process.env.PG_BIN ?? outputOf('pg_config', '--bindir');
  } catch {
    throw new Error(
      'This needs Postgres. Install it, or set PG_BIN to the folder that holds initdb.',
    );
  }
}

/** Postgres refuses to run as root. */
export function unprivilegedOwner() {
  if (process.getuid?.() !== 0) return undefined;
  return {
    uid: Number(outputOf('id', '-u', 'nobody')),
    gid: Number(outputOf('id', '-g', 'nobody')),
  };
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A real Postgres with default settings, in a temporary folder, on a free loopback port. */
export async function startThrowAwayPostgres() {
  const programs = findPrograms();
  const owner = unprivilegedOwner();
  const folder = fs.mkdtempSync(join(tmpdir(), 'rifq-postgres-'));
  if (owner) fs.chownSync(folder, owner.uid, owner.gid);
  const port = await freePort();
  const password = randomUUID();
  fs.writeFileSync(join(folder, 'password'), password);

  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs, program), args, {cwd: folder, ...owner});
  const start = () =>
    run(
      'pg_ctl',
      'start',
      '--pgdata=data',
      '--log=log',
      `--options=-h 127.0.0.1 -p ${port} -k ""`,
    );
  const stop = (mode: 'fast' | 'immediate') =>
    run('pg_ctl', 'stop', '--pgdata=data', `--mode=${mode}`);

  await run(
    'initdb',
    ...'-D data -U postgres -A scram-sha-256 --pwfile=password -E UTF8 --no-locale --no-sync'.split(
      ' ',
    ),
  );
  await start();
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    programs,
    run,
    start,
    stop,
    remove: () =>
      stop('immediate').finally(() => fs.rmSync(folder, {recursive: true})),
  };
}
