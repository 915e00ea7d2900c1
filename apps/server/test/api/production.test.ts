import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {newEmail, outcome} from '../client';
import {startTestServer} from '../harness';

const inbox: {to: string[]; raw: string}[] = [];
let refusal: [number, string] | undefined;
let server;

const smtp = new SMTPServer({
  authOptional: true,
  disableReverseLookup: true,
  disabledCommands: ['STARTTLS'],
  onRcptTo: ({address}, _session, done) =>
    done(
      refusal &&
        Object.assign(new Error(`${refusal[1]}: ${address}`), {
          responseCode: refusal[0],
        }),
    ),
  async onData(stream, {envelope}, done) {
    inbox.push({
      to: envelope.rcptTo.map(({address}) => address),
      raw: await text(stream),
    });
    done();
  },
});

beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  server = await startTestServer({
    env: {
      NODE_ENV: 'production',
      TOKEN_SECRET: 's'.repeat(32),
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'Rifq <hello@example.com>',
    },
  });
});
afterAll(() => server.close());

const ask = (email, locale = 'en') =>
  server.call('POST', '/auth/code', {email, locale});
const verifyLastCode = email =>
  server.call('POST', '/auth/verify', {
    email,
    code: inbox.at(-1).raw.match(/^\d{6}$/m)[0],
  });
const unquote = raw =>
  decodeURIComponent(
    raw
      .split('quoted-printable')[1]
      .split('\r\n--')[0]
      .replaceAll('=\r\n', '')
      .replace(/=([\dA-F]{2})/g, '%$1'),
  );

test.each([
  ['en', 'Enter this code'],
  ['ar', 'رمز الدخول'],
])(
  'a code arrives by mail in %s, and is never printed',
  async (locale, words) => {
    const email = newEmail();
    expect((await ask(email, locale)).body).toEqual({delivery: 'email'});
    const {to, raw} = inbox.at(-1);
    expect(to).toEqual([email]);
    expect(raw).toContain('From: Rifq <hello@example.com>');
    expect(unquote(raw)).toContain(words);
    expect(outcome(await verifyLastCode(email))).toBe('200');
    expect(server.printed).toEqual([]);
  },
);

test.each([
  [451, '4.3.0 Try later', '503 mail_unavailable'],
  [550, '5.7.1 Relaying denied', '503 mail_unavailable'],
  [550, '5.1.1 No such user', '422 email_refused'],
])(
  'mail refused with %i %s answers %s, uses up no code and logs no address',
  async (status, reason, answer) => {
    const email = newEmail();
    await ask(email);
    refusal = [status, reason];
    for (let tries = 0; tries < 6; tries++)
      expect(outcome(await ask(email))).toBe(answer);
    refusal = undefined;
    expect(outcome(await verifyLastCode(email))).toBe('200');
    expect(outcome(await ask(email))).toBe('200');
    expect(server.printed.join()).toContain('EENVELOPE');
    expect(server.printed.join()).not.toContain(email);
  },
);

test('with the mail server down, those signed in carry on', async () => {
  const email = newEmail();
  await ask(email);
  const {accessToken} = (await verifyLastCode(email)).body;
  await new Promise(resolve => smtp.close(resolve));
  expect(outcome(await ask(email))).toBe('503 mail_unavailable');
  expect((await server.withToken(accessToken).sync()).user.email).toBe(email);
});

test('sample products are not served', async () => {
  expect((await server.call('GET', '/products')).body).toEqual({products: []});
});
