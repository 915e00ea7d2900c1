import {expect, test} from 'vitest';
import {newEmail, outcome} from '../client';
import {serverForFile} from './servers';

const NETWORK_LIMIT = 20;
const server = serverForFile({
  env: {TRUSTED_PROXIES: '1', CODES_PER_IP_HOUR: String(NETWORK_LIMIT)},
});
let networks = 0;

const mailsTo = pattern =>
  server.printed
    .filter(line => line.includes(pattern))
    .map(line => line.split(' ').at(-1));
const expireCodes = () =>
  server.pool.query('UPDATE sign_in_codes SET expires_at = now()');

function newNetwork() {
  const headers = {'x-forwarded-for': `192.0.2.${++networks}`};
  const post = async (path, body) =>
    outcome(await server.call('POST', path, body, {headers}));
  const ask = email => post('/auth/code', {email});
  const useLatest = email =>
    post('/auth/verify', {email, code: mailsTo(` ${email}:`).at(-1)});
  async function guess(email, times) {
    const code = mailsTo(email)
      .at(-1)
      .replace(/^./, first => (first === '0' ? '1' : '0'));
    for (let tries = 0; tries < times; tries++)
      await post('/auth/verify', {email, code});
  }
  const signIn = async email => [await ask(email), await useLatest(email)];
  return {ask, useLatest, guess, signIn};
}

test('after a stranger’s guesses, the owner signs in with a long code from the same network', async () => {
  const [home, email] = [newNetwork(), newEmail()];
  for (let round = 0; round < 3; round++) {
    await home.ask(email);
    await home.guess(email, 5);
  }
  expect(await home.ask(email)).toBe('200');
  await home.guess(email, 30);
  expect(await home.useLatest(email)).toBe('200');
  await home.ask(email);
  expect(mailsTo(email).map(code => code.length)).toEqual([6, 16, 16, 16, 6]);
});

test('guesses that spare each code still lead to a long one', async () => {
  const [home, email] = [newNetwork(), newEmail()];
  for (let round = 0; round < 3; round++) {
    await home.ask(email);
    await home.guess(email, 4);
    await expireCodes();
  }
  expect(mailsTo(email).map(code => code.length)).toEqual([6, 6, 16]);
});

test('asking again neither replaces the owner’s code nor gives it more tries', async () => {
  const [home, email] = [newNetwork(), newEmail()];
  await home.ask(email);
  await home.guess(email, 4);
  await home.ask(email);
  expect(new Set(mailsTo(email)).size).toBe(1);
  await home.guess(email, 1);
  expect(await home.useLatest(email)).toBe('429 too_many_tries');
});

test('a flooded address gets few mails, and always one that works', async () => {
  const [home, email] = [newNetwork(), newEmail()];
  for (let round = 0; round < 2 * NETWORK_LIMIT; round++) await home.ask(email);
  expect(mailsTo(email)).toHaveLength(5);
  await home.guess(email, 5);
  expect(await home.ask(email)).toBe('200');
  expect(await home.ask(email)).toBe('429 too_many_codes');
  await expireCodes();
  expect(await home.signIn(email)).toEqual(['200', '200']);
});

test.each([
  ['tagged@example.com', n => `tagged+${n}@example.com`],
  [
    'abcdefghijklmn@gmail.com',
    n => 'abcdefghijklmn@googlemail.com'.replace(RegExp(`.{${n}}`), '$&.'),
  ],
])(
  'all spellings of %s share one limit, which blocks neither it nor an account',
  async (plain, spelling) => {
    const home = newNetwork();
    const before = server.printed.length;
    await home.signIn(spelling(1));
    await Promise.all(
      [2, 3, 4, 5, 6, 7, 8, 9, 10].map(n => home.ask(spelling(n))),
    );
    expect(server.printed.length - before).toBe(5);
    expect(await home.signIn(plain)).toEqual(['200', '200']);
    expect(await home.signIn(spelling(1))).toEqual(['200', '200']);
  },
);

test('a network’s limit blocks no account, and does not show a stranger who has one', async () => {
  const [home, cafe, email] = [newNetwork(), newNetwork(), newEmail()];
  await home.signIn(email);
  for (const network of [home, cafe]) {
    for (let sent = 0; sent < NETWORK_LIMIT; sent++)
      await network.ask(newEmail());
  }
  const unknown = newEmail();
  expect(await cafe.ask(unknown)).toBe('429 rate_limited');
  expect(mailsTo(unknown)).toEqual([]);
  expect(await home.signIn(email)).toEqual(['200', '200']);
  expect(await cafe.signIn(email)).toEqual(['429 rate_limited', '200']);
});
