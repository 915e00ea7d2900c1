import {once} from 'node:events';
import express from 'express';
import {pino} from 'pino';
import {afterEach, expect, onTestFinished, test, vi} from 'vitest';
import {foodRoutes} from '../../src/foods';
import {replyWithError} from '../../src/http/replies';
import {createLog} from '../../src/log';
import {startTestServer} from '../harness';
import {usdaHit} from './usdaHits';

afterEach(() => vi.useRealTimers());

async function listen(app) {
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

const HITS = [
  usdaHit({fdcId: 171688, description: 'Apples, raw'}),
  usdaHit({fdcId: 1}),
  usdaHit({fdcId: 2}),
];
const answerWithHits = response => response.json({foods: HITS});

async function start(options = {}) {
  const usda = {asked: [] as any[], answer: answerWithHits};
  const logged: string[] = [];
  const fdcUrl = await listen(
    express().get('/fdc/v1/foods/search', (request, response) => {
      usda.asked.push({...request.query, key: request.get('X-Api-Key')});
      usda.answer(response);
    }),
  );
  const log = createLog('warn', line => logged.push(line));
  const routes = foodRoutes({
    fdcApiKey: 'test-key',
    fdcUrl,
    log,
    mayAskUsda: () => Promise.resolve(true),
    ...options,
  });
  const url = await listen(
    express().use(routes, replyWithError(pino({enabled: false}))),
  );
  const get = search => fetch(`${url}/foods/search?${search}`);
  const search = async (query, locale = 'en'): Promise<any> =>
    (await get(new URLSearchParams({query, locale}))).json();
  return {usda, fdcUrl, logged, get, search};
}

test('without a key, answers from the catalogue alone', async () => {
  const {usda, search} = await start({fdcApiKey: undefined});
  const reply = await search('رز', 'ar');
  expect(reply.foods[0].name).toBe('أرز أبيض');
  expect(reply.usdaUnavailable).toBe(false);
  expect(usda.asked).toEqual([]);
});

test('a reply has the plate that the text names, by the region given', async () => {
  const {get, search} = await start({fdcApiKey: undefined});
  const query = 'بيضتين وكوباية لبن وخنفشار';
  expect(await search(query)).toMatchObject({
    plate: [
      {id: 'boiled-egg', grams: 100},
      {id: 'whole-milk', grams: 244},
    ],
    unknown: ['خنفشار'],
  });
  const inRiyadh = await get(new URLSearchParams({query, region: 'sa'}));
  expect(await inRiyadh.json()).toMatchObject({
    plate: [{}, {id: 'laban-drink'}],
  });
  expect(await search('')).toMatchObject({foods: [], plate: [], unknown: []});
});

test('USDA is asked for a food without its amount, and not for a whole meal', async () => {
  const {usda, search} = await start();
  await search('200g of grilled chicken');
  await search('2 eggs and a slice of toast');
  expect(usda.asked.map(call => call.query)).toEqual(['grilled chicken']);
});

test.each([
  ['query=egg&region=Egypt', 'invalid_request', 'region'],
  [`query=${'a'.repeat(301)}`, 'query_too_long', '300 characters'],
  ['locale=en', 'invalid_request', 'query'],
  ['query=a&query=b', 'invalid_request', 'query'],
  ['query=egg&locale=fr', 'invalid_request', 'locale'],
])('refuses %s', async (search, code, cause) => {
  const response = await (await start()).get(search);
  expect(response.status).toBe(400);
  expect(await response.json()).toEqual({
    error: {code, message: expect.stringContaining(cause)},
  });
});

test("USDA's foods follow ours, each listed once", async () => {
  const {foods} = await (await start()).search('apple', 'ar');
  expect(foods[0].id).toBe('apple');
  expect(foods.filter(food => food.id.startsWith('usda'))).toEqual([
    foods.at(-1),
  ]);
  expect(foods.at(-1).portions).toEqual([
    {unit: 'serving', name: 'حصة', grams: 100},
  ]);
});

test('sends plain English words, with the key in a header', async () => {
  const {usda, search} = await start();
  for (const query of ['Apple (RAW) w/o "skin', 'موز', '[]', 'ap', 'حاسوبنا']) {
    await search(query);
  }
  const rest = {
    dataType: 'Foundation,SR Legacy',
    pageSize: '15',
    requireAllWords: 'true',
    key: 'test-key',
  };
  expect(usda.asked).toEqual([
    {query: 'apple raw without skin', ...rest},
    {query: 'banana', ...rest},
  ]);
});

test('asks for branded foods when plain ones are few', async () => {
  const {usda, search} = await start();
  usda.answer = response =>
    response.json({
      foods: usda.asked.at(-1).dataType === 'Branded' ? [usdaHit()] : [],
    });
  expect((await search('xyzzy')).foods).toMatchObject([{fdcId: 1}]);
});

test('equal searches share one call, at once or later', async () => {
  const {usda, search} = await start();
  await Promise.all([search('apple'), search('Apple ')]);
  expect((await search('APPLE')).foods.at(-1).fdcId).toBe(1);
  expect(usda.asked).toHaveLength(1);
});

test.each([
  ['refuses the key', response => response.sendStatus(403)],
  ['fails', response => response.sendStatus(500)],
  ['sends a page', response => response.send('<html>')],
  ['redirects', response => response.redirect('/fdc/v1/foods/search')],
  ['hangs up', response => response.destroy()],
  ['echoes the key', response => response.send('test-key is invalid')],
])('keeps our results when USDA %s', async (_, answer) => {
  const {usda, logged, search} = await start();
  usda.answer = answer;
  const reply = await search('apple');
  expect([reply.foods[0].id, reply.usdaUnavailable]).toEqual(['apple', true]);
  expect(usda.asked).toHaveLength(1);
  expect(logged.join()).toContain('usda_unavailable');
  expect(logged.join()).not.toMatch(/apple|test-key/);
  expect(JSON.stringify(reply)).not.toContain('test-key');
});

test('keeps our results when USDA is slow, and its late answer for the next try', async () => {
  const {usda, search} = await start();
  let held;
  usda.answer = response => (held = response).write('{"foods":');
  const reply = await search('apple');
  expect([reply.foods[0].id, reply.usdaUnavailable]).toEqual(['apple', true]);

  held.end(`${JSON.stringify(HITS)}}`);
  await expect
    .poll(async () => (await search('apple')).foods.at(-1).fdcId)
    .toBe(1);
  expect(usda.asked).toHaveLength(1);
});

test('a key that no header can carry stays out of the log', async () => {
  const {logged, search} = await start({fdcApiKey: 'test-key\nsecond line'});
  expect((await search('apple')).usdaUnavailable).toBe(true);
  expect(logged.join()).not.toContain('test-key');
});

test('after a 429, serves the cache and waits as long as USDA asks', async () => {
  const {usda, search} = await start();
  const unavailable = async query => (await search(query)).usdaUnavailable;
  await search('apple');
  usda.answer = response => response.set('Retry-After', '120').sendStatus(429);
  expect(await unavailable('pear')).toBe(true);
  usda.answer = answerWithHits;

  vi.setSystemTime(Date.now() + 60_000);
  expect(await unavailable('plum')).toBe(true);
  expect(await unavailable('apple')).toBe(false);
  expect(usda.asked).toHaveLength(2);

  vi.setSystemTime(Date.now() + 61_000);
  expect(await unavailable('pear')).toBe(false);
});

test('a query that USDA rejects pauses no other', async () => {
  const {usda, search} = await start();
  usda.answer = response => response.sendStatus(400);
  await search('pear');
  usda.answer = answerWithHits;
  expect((await search('plum')).usdaUnavailable).toBe(false);
});

test("one user cannot spend everyone's USDA quota", async () => {
  const {usda, fdcUrl} = await start();
  const server = await startTestServer({
    env: {FDC_API_KEY: 'test-key', FDC_URL: fdcUrl},
  });
  onTestFinished(() => server.close());
  const [eager, other] = [await server.signIn(), await server.signIn()];
  const lacksUsda = async (member, query) =>
    (await member.call('GET', `/foods/search?query=${query}`)).body
      .usdaUnavailable;

  for (let count = 0; count < 100; count++)
    await lacksUsda(eager, `apple${'z'.repeat(count)}`);
  expect(await lacksUsda(eager, 'pear')).toBe(true);
  expect(await lacksUsda(eager, 'apple')).toBe(false);
  expect(usda.asked).toHaveLength(100);
  expect(await lacksUsda(other, 'pear')).toBe(false);
});
