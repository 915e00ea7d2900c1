import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {chmod, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';
import {promisify} from 'node:util';
import {SMTPServer} from 'smtp-server';
import {expect, onTestFinished, test} from 'vitest';
import {
  freePort,
  startThrowAwayPostgres,
  unprivilegedOwner,
} from '../../../../tools/postgres/throwAwayPostgres';
import {newEmail, outcome} from '../client';
import {BUILT_SERVER} from '../serverProcess';
import {signInPeople} from '../withdrawers';
import {emptyDatabase, launch, signInPhones} from './rig';

const run = promisify(execFile);

/** PgBouncer with its defaults, but in transaction mode and with fewer backends than clients. */
async function behindPgBouncer({DATABASE_URL, DATA_DIR}) {
  const url = new URL(DATABASE_URL);
  const port = await freePort();
  await chmod(DATA_DIR, 0o755);
  await writeFile(
    join(DATA_DIR, 'users'),
    `"${url.username}" "${url.password}"`,
  );
  await writeFile(
    join(DATA_DIR, 'pgbouncer.ini'),
    `[databases]
* = host=127.0.0.1 port=${url.port}
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${port}
unix_socket_dir =
auth_file = users
pool_mode = transaction
default_pool_size = 3`,
  );
  const bouncer = spawn('pgbouncer', ['pgbouncer.ini'], {
    cwd: DATA_DIR,
    env: {PATH: `${process.env.PATH}:/usr/sbin`},
    ...unprivilegedOwner(),
  });
  onTestFinished(() => void bouncer.kill('SIGKILL'));
  await once(bouncer, 'spawn');
  let log = '';
  bouncer.stderr.on('data', chunk => (log += chunk));
  await expect.poll(() => log, {timeout: 30_000}).toContain('process up');
  return {DATA_DIR, DATABASE_URL: Object.assign(url, {port}).href};
}

test('two copies start, sign in, sync, back up and restore through PgBouncer', async () => {
  const postgres = await startThrowAwayPostgres();
  onTestFinished(async () => void (await postgres.remove()));
  const env = await behindPgBouncer(await emptyDatabase(postgres.url));
  const copies = await Promise.all([launch(env), launch(env)]);
  const people = await signInPeople(copies[0]);
  const phones = await signInPhones(copies[0]);
  await phones.writeDuring(copies, () =>
    run(process.execPath, [BUILT_SERVER, 'backup', `${env.DATA_DIR}/b`], {env}),
  );
  expect([...phones.failures]).toEqual([]);
  await phones.expectNothingLostOrDoubled(copies[1]);

  await people.withdraw(copies[1]);
  await Promise.all(copies.map(copy => copy.stop()));
  await run(process.execPath, [BUILT_SERVER, 'restore', `${env.DATA_DIR}/b`], {
    env,
  });
  await people.expectWithdrawalsHold(await launch(env));
});

test('a code goes by mail over STARTTLS, and never to a server whose certificate is not trusted', async () => {
  const env = await emptyDatabase();
  const [key, cert] = ['key', 'cert'].map(name => join(env.DATA_DIR, name));
  await run('openssl', [
    ...'req -x509 -newkey rsa:2048 -nodes -subj /CN=mail -addext subjectAltName=IP:127.0.0.1'.split(
      ' ',
    ),
    ...['-keyout', key, '-out', cert],
  ]);
  const inbox = [];
  const smtp = new SMTPServer({
    key: await readFile(key),
    cert: await readFile(cert),
    disableReverseLookup: true,
    onAuth: ({username, password}, _session, done) =>
      done(null, {user: `${username} ${password}`}),
    async onData(stream, {secure, user}, done) {
      inbox.push({
        secure,
        user,
        code: (await text(stream)).match(/^\d{6}$/m)[0],
      });
      done();
    },
  }).on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void smtp.close());
  const SMTP_URL = `smtp://rifq%40example.com:p%40ss@127.0.0.1:${smtp.server.address().port}?requireTLS=true`;
  const email = newEmail();
  const ask = async server =>
    outcome(await server.call('POST', '/auth/code', {email}));

  const wary = await launch({...env, SMTP_URL});
  expect(await ask(wary)).toBe('503 mail_unavailable');
  await wary.stop();

  const server = await launch({...env, SMTP_URL, NODE_EXTRA_CA_CERTS: cert});
  expect(await ask(server)).toBe('200');
  expect(inbox).toMatchObject([{secure: true, user: 'rifq@example.com p@ss'}]);
  expect(
    outcome(
      await server.call('POST', '/auth/verify', {email, code: inbox[0].code}),
    ),
  ).toBe('200');
});
