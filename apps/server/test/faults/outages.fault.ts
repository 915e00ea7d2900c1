import {afterAll, expect, test} from 'vitest';
import {startThrowAwayPostgres} from '../../../../tools/postgres/throwAwayPostgres';
import {newEmail, outcome} from '../client';
import {emptyDatabase, launch, signInPhones} from './rig';

const postgres = await startThrowAwayPostgres();
afterAll(() => postgres.remove());

test.each(['fast', 'immediate'] as const)(
  'the server rides out a restart of Postgres in %s mode',
  async mode => {
    const server = await launch(await emptyDatabase(postgres.url));
    const phones = await signInPhones(server);
    const {refreshToken} = await server.signIn();
    await phones.writeDuring([server], async () => {
      await postgres.stop(mode);
      const replies = [
        await server.call('GET', '/health'),
        await server.call('POST', '/auth/refresh', {refreshToken}),
        await server.call('GET', '/products'),
      ];
      await postgres.start();
      expect(replies.map(outcome)).toEqual([
        '503 database_unavailable',
        '503 database_unavailable',
        '200',
      ]);
      await phones.progress();
    });
    expect([...phones.failures]).toEqual(['503 database_unavailable']);
    await phones.expectNothingLostOrDoubled(server);
  },
);

test('two copies start together and share sign-ins, limits and records', async () => {
  const env = await emptyDatabase(postgres.url);
  const [a, b] = await Promise.all([launch(env), launch(env)]);
  const email = newEmail();
  const {body} = await b.call('POST', '/auth/verify', {
    email,
    code: await a.askForCode(email),
  });
  expect(outcome(await a.call('POST', '/auth/refresh', body))).toBe('200');
  for (const copy of [b, a, b, a]) await copy.askForCode(email);
  await expect(b.askForCode(email)).rejects.toThrow('too_many_codes');

  const phones = await signInPhones(a);
  await phones.writeDuring([a, b], phones.progress);
  expect([...phones.failures]).toEqual([]);
  await phones.expectNothingLostOrDoubled(b);
});

test('a second process on one embedded folder is refused, and the first stops cleanly', async () => {
  const env = await emptyDatabase();
  const first = await launch(env);
  const phones = await signInPhones(first);
  await phones.writeDuring([first], async () => {
    await expect(launch(env)).rejects.toThrow(
      /Exit 1: .*another process is using the database/,
    );
    expect([...phones.failures]).toEqual([]);
    expect(await first.stop()).toBe(0);
  });
  await phones.expectNothingLostOrDoubled(await launch(env));
});

test('a busy port or a wrong database is named in one line', async () => {
  const env = await emptyDatabase(postgres.url);
  const {url} = await launch(env);
  await expect(launch({...env, PORT: new URL(url).port})).rejects.toThrow(
    /^Exit 1: .*already in use.*PORT.*$/,
  );
  await expect(
    launch({...env, DATABASE_URL: `${postgres.url}_none`}),
  ).rejects.toThrow(/^Exit 1: .*DATABASE_URL.*does not exist$/);
});
