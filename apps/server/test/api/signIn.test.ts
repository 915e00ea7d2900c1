import {decodeJwt} from 'jose';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {createTokenSigner} from '../../src/auth/tokens';
import {createDatabase} from '../../src/db/database';
import {keepHouse} from '../../src/db/housekeeping';
import {newEmail, outcome} from '../client';
import {serverForFile, serverForTest} from './servers';

const server = serverForFile();
const verify = (email, code) =>
  server.call('POST', '/auth/verify', {email, code});
const refresh = refreshToken =>
  server.call('POST', '/auth/refresh', {refreshToken});
const expire = table =>
  server.pool.query(`UPDATE ${table} SET expires_at = now()`);
const wrong = code => (code === '000000' ? '000001' : '000000');
const atOnce = async (length, request) =>
  (await Promise.all(Array.from({length}, request))).map(outcome).sort();

describe('codes', () => {
  test('a code signs in once, and makes the account in the language asked for', async () => {
    const email = newEmail();
    const code = await server.askForCode(email, 'ar');
    expect((await verify(email, code)).body.user).toMatchObject({
      email,
      locale: 'ar',
      disclaimerAcceptedAt: null,
      aiConsent: false,
    });
    expect(outcome(await verify(email, code))).toBe('400 invalid_code');
  });

  test('simultaneous uses of a code give one sign-in', async () => {
    const email = newEmail();
    const code = await server.askForCode(email);
    expect(await atOnce(4, () => verify(email, code))).toEqual([
      '200',
      ...Array(3).fill('400 invalid_code'),
    ]);
  });

  test('known and unknown addresses get the same reply', async () => {
    const {user} = await server.signIn();
    for (const email of [user.email, newEmail()]) {
      expect((await server.call('POST', '/auth/code', {email})).body).toEqual({
        delivery: 'terminal',
      });
    }
  });

  test('an address and a code are read as people type them', async () => {
    const {user} = await server.signIn('user@example.com');
    const code = await server.askForCode(' User@Example.com ');
    const typed = code
      .replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit])
      .replace(/.../, '$& ');
    expect((await verify('\u200fUSER@example.com', typed)).body.user.id).toBe(
      user.id,
    );
  });

  test.each([
    '',
    'nobody',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ])('%j is not an address', async email => {
    expect(outcome(await server.call('POST', '/auth/code', {email}))).toBe(
      '400 invalid_email',
    );
  });

  test('a code is not stored, and lasts ten minutes', async () => {
    const email = newEmail();
    const code = await server.askForCode(email);
    const {rows} = await server.pool.query(
      'SELECT * FROM sign_in_codes WHERE email = $1',
      [email],
    );
    expect(Object.values(rows[0])).not.toContain(code);
    expect((rows[0].expires_at - Date.now()) / 60_000).toBeCloseTo(10, 0);
    await expire('sign_in_codes');
    expect(outcome(await verify(email, code))).toBe('400 invalid_code');
  });
});

describe('limits', () => {
  test('a code takes five tries, even simultaneous ones', async () => {
    const email = newEmail();
    const code = await server.askForCode(email);
    expect(await atOnce(8, () => verify(email, wrong(code)))).toEqual([
      ...Array(5).fill('400 invalid_code'),
      ...Array(3).fill('429 too_many_tries'),
    ]);
    expect(outcome(await verify(email, code))).toBe('429 too_many_tries');

    const next = await server.askForCode(email);
    await atOnce(4, () => verify(email, wrong(next)));
    expect(outcome(await verify(email, next))).toBe('200');
  });

  test('an address gets five codes an hour', async () => {
    const email = newEmail();
    for (let hour = 0; hour < 2; hour++) {
      expect(
        await atOnce(6, () => server.call('POST', '/auth/code', {email})),
      ).toEqual([...Array(5).fill('200'), '429 too_many_codes']);
      await expire('allowances');
    }
  });

  test.each([
    ['0', ['192.0.2.1', '192.0.2.2'], '429 rate_limited'],
    ['1', ['192.0.2.1', '192.0.2.2'], '200'],
    ['1', ['2001:db8::1', '192.0.2.9, 2001:db8::2'], '429 rate_limited'],
  ])(
    'behind %s proxies, a second request from %j gets %s',
    async (TRUSTED_PROXIES, senders, second) => {
      const {call} = await serverForTest({
        env: {TRUSTED_PROXIES, CODES_PER_IP_HOUR: '1'},
      });
      const ask = async from =>
        outcome(
          await call(
            'POST',
            '/auth/code',
            {email: newEmail()},
            {headers: {'x-forwarded-for': from}},
          ),
        );
      expect([await ask(senders[0]), await ask(senders[1])]).toEqual([
        '200',
        second,
      ]);
    },
  );
});

describe('tokens', () => {
  const readAccount = async token =>
    outcome(await server.withToken(token).call('GET', '/account'));

  test('an access token ends after fifteen minutes', async () => {
    const {accessToken} = await server.signIn();
    expect(await readAccount(accessToken)).toBe('200');
    vi.setSystemTime(Date.now() + 15 * 60_000);
    onTestFinished(() => void vi.useRealTimers());
    expect(await readAccount(accessToken)).toBe('401 unauthorized');
  });

  test("a token of the wrong kind, or another server's, is refused", async () => {
    const {accessToken, refreshToken} = await server.signIn();
    const foreign = await createTokenSigner('another secret').issue(
      decodeJwt(refreshToken),
    );
    for (const token of ['', 'x', refreshToken, foreign.accessToken])
      expect(await readAccount(token)).toBe('401 unauthorized');
    for (const token of ['', accessToken, foreign.refreshToken])
      expect(outcome(await refresh(token))).toBe('401 refresh_refused');
  });

  test('a refresh token works until its successor is used', async () => {
    const {refreshToken: first} = await server.signIn();
    await refresh(first);
    const second = (await refresh(first)).body;
    expect(await readAccount(second.accessToken)).toBe('200');
    const third = (await refresh(second.refreshToken)).body;
    expect(outcome(await refresh(first))).toBe('401 refresh_refused');
    expect(outcome(await refresh(third.refreshToken))).toBe('200');
  });
});

test('housekeeping removes expired rows and no others', async () => {
  const {refreshToken} = await server.signIn();
  await server.askForCode(newEmail());
  const rowsLeftIn = async table => {
    await keepHouse(createDatabase(server.pool).query, {
      embedded: !process.env.TEST_DATABASE_URL,
    });
    return (await server.pool.query(`SELECT FROM ${table}`)).rowCount;
  };
  for (const table of ['sessions', 'sign_in_codes', 'allowances']) {
    expect(await rowsLeftIn(table)).toBeGreaterThan(0);
    await expire(table);
    expect(outcome(await refresh(refreshToken))).toBe('401 refresh_refused');
    expect(await rowsLeftIn(table)).toBe(0);
  }
});
