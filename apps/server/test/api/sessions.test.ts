import {expect, test} from 'vitest';
import {newEmail, outcome} from '../client';
import {water} from '../samples';
import {serverForFile} from './servers';

const server = serverForFile();

const listOf = async phone =>
  (await phone.call('GET', '/account/sessions')).body.sessions;
const idOf = async phone => (await listOf(phone))[0].id;
const refresh = async ({refreshToken}) =>
  outcome(await server.call('POST', '/auth/refresh', {refreshToken}));

async function phonesOfOneUser(count) {
  const [email, phones] = [newEmail(), []];
  while (phones.length < count) phones.push(await server.signIn(email));
  return phones;
}

async function expectEveryRoute(phone, answer) {
  for (const [method, path, body] of [
    ['POST', '/sync', {changes: [water()]}],
    ['POST', '/meals/analyze', Buffer.from('photo')],
    ['GET', '/foods/search?query=rice&locale=en'],
    ['GET', '/account'],
    ['GET', '/account/export'],
    ['GET', '/account/sessions'],
    ['DELETE', '/account/sessions/others'],
    ['PATCH', '/account', {locale: 'ar'}],
    ['PUT', '/account/push-token', {token: 't', platform: 'ios'}],
    ['DELETE', '/account/push-token', {token: 't'}],
    ['DELETE', '/account'],
  ])
    expect(outcome(await phone.call(method, path, body)), path).toBe(answer);
}

test('signing out ends both tokens of that phone at once, and no other’s', async () => {
  const [leaving, staying] = await phonesOfOneUser(2);
  await leaving.sync();
  await server.call('POST', '/auth/sign-out', leaving);
  await expectEveryRoute(leaving, '401 unauthorized');
  expect(await refresh(leaving)).toBe('401 refresh_refused');
  expect(await staying.sync()).toMatchObject({
    changes: [],
    user: {locale: 'en'},
  });
  expect(await refresh(staying)).toBe('200');
});

test('the list names each phone, with the one that asks first', async () => {
  const [first] = await phonesOfOneUser(1);
  const {email} = first.user;
  const code = await server.askForCode(email);
  await server.call('POST', '/auth/verify', {email, code, device: 'Pixel 9'});
  const sessions = await listOf(first);
  expect(sessions).toMatchObject([
    {current: true, device: null},
    {current: false, device: 'Pixel 9'},
  ]);
  expect(sessions[1].lastUsedAt).toBe(sessions[1].createdAt);
});

test('a sign-in ended from the list is told so on every route', async () => {
  const [kept, lost, third] = await phonesOfOneUser(3);
  const path = `/account/sessions/${await idOf(lost)}`;
  const stranger = await server.signIn();
  expect(outcome(await stranger.call('DELETE', path))).toBe('404 not_found');
  expect(outcome(await kept.call('DELETE', path))).toBe('204');
  await expectEveryRoute(lost, '401 session_ended');
  await server.call('POST', '/auth/sign-out', lost);
  expect(await refresh(lost)).toBe('401 session_ended');
  expect(await listOf(third)).toHaveLength(2);
});

test('all other sign-ins can be ended together', async () => {
  const phones = [...(await phonesOfOneUser(3)), await server.signIn()];
  await phones[0].call('DELETE', '/account/sessions/others');
  expect(await Promise.all(phones.map(refresh))).toEqual([
    '200',
    '401 session_ended',
    '401 session_ended',
    '200',
  ]);
});

test('an expired sign-in leaves the list, and is never told to wipe its phone', async () => {
  const [kept, idle] = await phonesOfOneUser(2);
  await server.pool.query(
    'UPDATE sessions SET expires_at = now() WHERE id = $1',
    [await idOf(idle)],
  );
  expect(await listOf(kept)).toHaveLength(1);
  await kept.call('DELETE', '/account/sessions/others');
  expect(await refresh(idle)).toBe('401 refresh_refused');
});
