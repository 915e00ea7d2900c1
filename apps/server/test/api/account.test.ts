import {expect, test} from 'vitest';
import {outcome} from '../client';
import {serverForFile} from './servers';
import {deletionOf, meal, mood, water} from '../samples';

const server = serverForFile({analysis: {analyse: async () => null}});

async function tablesMentioning({id, email}) {
  const {rows} = await server.pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1",
  );
  const found: string[] = [];
  for (const {tablename} of rows) {
    const {rowCount} = await server.pool.query(
      `SELECT FROM ${tablename} t WHERE strpos(t::text, $1) + strpos(t::text, $2) > 0`,
      [id, email],
    );
    if (rowCount) found.push(tablename);
  }
  return found;
}

async function busyMember() {
  const member = await server.signIn();
  await member.sync([meal(), water(), mood()]);
  await member.consent();
  await member.call('POST', '/meals/analyze', Buffer.from('photo'));
  await member.call('PUT', '/account/push-token', {
    token: 'phone',
    platform: 'ios',
  });
  await server.askForCode(member.user.email);
  return member;
}

test('a patch changes what it names and no more', async () => {
  const member = await server.signIn();
  const patch = async fields =>
    (await member.call('PATCH', '/account', fields)).body;
  expect(
    await patch({disclaimerAccepted: false, email: 'other@example.com'}),
  ).toEqual(member.user);
  await member.consent();
  const accepted = await patch({disclaimerAccepted: true});
  expect(accepted).toMatchObject({
    disclaimerAcceptedAt: expect.any(String),
    aiConsent: true,
  });
  expect(await patch({locale: 'ar', disclaimerAccepted: true})).toEqual({
    ...accepted,
    locale: 'ar',
  });
  expect((await member.sync()).user).toEqual({...accepted, locale: 'ar'});
});

test('the export holds all of one’s own data, and nothing deleted', async () => {
  await busyMember();
  const member = await server.signIn();
  const [lunch, cup] = [
    meal({name: `"'); DROP TABLE users; --\\ <b>🍲`}),
    water(),
  ];
  await member.sync([lunch, cup, deletionOf(cup)]);
  const {body, headers} = await member.call('GET', '/account/export');
  expect(body).toMatchObject({
    user: member.user,
    pushTokens: [],
    records: {meal: [lunch.record], water: [], mood: []},
  });
  expect(headers.get('cache-control')).toBe('no-store');
});

test('the twenty newest push tokens are kept, until withdrawn', async () => {
  const member = await server.signIn();
  for (let phone = 0; phone <= 20; phone++)
    await member.call('PUT', '/account/push-token', {
      token: `t${phone}`,
      platform: 'android',
    });
  expect(
    outcome(await member.call('DELETE', '/account/push-token', {token: 't20'})),
  ).toBe('204');
  const {pushTokens} = (await member.call('GET', '/account/export')).body;
  expect(pushTokens.map(({token}) => token)).toEqual(
    Array.from({length: 19}, (_, index) => `t${index + 1}`),
  );
});

test('deletion leaves no row of theirs in any table, and every row of others', async () => {
  const [leaving, staying] = [await busyMember(), await busyMember()];
  const personal = [
    'allowances',
    'push_tokens',
    'records',
    'sessions',
    'sign_in_codes',
    'users',
  ];
  expect(await tablesMentioning(leaving.user)).toEqual(personal);
  expect(outcome(await leaving.call('DELETE', '/account'))).toBe('204');
  expect(await tablesMentioning(leaving.user)).toEqual([]);
  expect(await tablesMentioning(staying.user)).toEqual(personal);
});

test('writes that race a deletion leave nothing', async () => {
  const member = await server.signIn();
  const write = () => member.call('POST', '/sync', {changes: [water()]});
  const replies = await Promise.all([
    write(),
    write(),
    member.call('DELETE', '/account'),
    write(),
    write(),
  ]);
  for (const reply of replies)
    expect(outcome(reply)).toMatch(/^20|account_deleted/);
  expect(await tablesMentioning(member.user)).toEqual([]);
});

test('another phone learns of the deletion and brings nothing back, even to a new account', async () => {
  const first = await busyMember();
  const second = await server.signIn(first.user.email);
  await first.call('DELETE', '/account');
  const fresh = await server.signIn(first.user.email);
  for (const [method, path, body] of [
    ['POST', '/sync', {changes: [meal()]}],
    ['POST', '/auth/refresh', {refreshToken: second.refreshToken}],
    ['POST', '/meals/analyze', Buffer.from('photo')],
    ['GET', '/foods/search?query=rice&locale=en'],
    ['GET', '/account'],
    ['GET', '/account/export'],
    ['PATCH', '/account', {locale: 'ar'}],
    ['PUT', '/account/push-token', {token: 't', platform: 'ios'}],
    ['DELETE', '/account'],
  ]) {
    expect(outcome(await second.call(method, path, body)), path).toBe(
      '401 account_deleted',
    );
  }
  expect(await fresh.pullAll()).toEqual([]);
});
