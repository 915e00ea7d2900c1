import {json} from 'node:stream/consumers';
import {LIMITS, MEAL_RANGES, nutrientsFor, sum} from '@wellness/core';
import sharp from 'sharp';
import {expect, onTestFinished, test, vi} from 'vitest';
import {createAnalysis} from '../../src/analysis';
import {loopback, plainImage} from './support';

const PHOTO = await plainImage(1500, 300)
  .withExif({IFD0: {Make: 'A phone'}})
  .jpeg()
  .toBuffer();
const OPERATOR = {
  model: 'sees',
  recipient: 'Our clinic',
  retention: 'Not kept',
};

const says = content => response =>
  response.end(JSON.stringify({choices: [{message: {content}}]}));
const listOf = foods =>
  JSON.stringify({
    items: Object.entries(foods).map(([name, grams]) => ({name, grams})),
  });
const lists = foods => says(listOf(foods));
const weights = ({items}) =>
  Object.fromEntries(items.map(item => [item.id, item.grams]));

async function standIn(answer, path = '') {
  const requests = [];
  const lines = [];
  const url = await loopback(async (request, response) => {
    requests.push({path: request.url, body: await json(request)});
    answer(response);
  });
  const analysis = createAnalysis({
    vision: {...OPERATOR, url: url + path},
    report: line => lines.push(line),
  });
  const analyse = (locale = 'en', signal?) =>
    analysis.analyse(PHOTO, locale, signal);
  return {analyse, requests, lines};
}

test('the server names foods and grams, and the catalogue gives the rest', async () => {
  const {analyse} = await standIn(
    lists({Koshari: 350, bananas: 100, banana: 20}),
  );
  const meal = await analyse('ar');
  expect(weights(meal)).toEqual({koshari: 350, banana: 120});
  expect(meal).toMatchObject({name: 'كشري، موز', grams: 470, unsure: false});
  expect(meal.kcal).toBe(
    sum(meal.items.map(item => nutrientsFor(item.per100g, item.grams).kcal)),
  );
});

test.each(['', '/v1/', '/v1/chat/completions'])(
  'an address ending in "%s" gets a small photo with no metadata',
  async ending => {
    const {analyse, requests} = await standIn(lists({apple: 150}), ending);
    await analyse();
    const [{path, body}] = requests;
    expect(path).toBe('/v1/chat/completions');
    expect(body).toMatchObject({
      model: 'sees',
      response_format: {type: 'json_schema'},
    });
    const [, data] = body.messages[0].content[0].image_url.url.split(',');
    const {width, exif} = await sharp(Buffer.from(data, 'base64')).metadata();
    expect([width, exif]).toEqual([LIMITS.uploadSidePx, undefined]);
  },
);

test('an empty list is no food', async () => {
  const {analyse} = await standIn(lists({}));
  expect(await analyse()).toBeNull();
});

test('a label, places, doubts and a shared tray come through', async () => {
  const ask = async reply =>
    (await standIn(says(JSON.stringify(reply)))).analyse();
  expect(await ask({label: true, items: []})).toEqual({seen: 'label'});
  const meal = await ask({
    items: [
      {name: 'chicken kabsa', grams: 2000, x: 0.4, y: 0.6, shared: true},
      {name: 'green salad', grams: 90, x: 512, y: 80, unsure: true},
    ],
  });
  expect(meal).toMatchObject({
    shared: true,
    items: [
      {grams: 450, wholeGrams: 2000, at: {x: 0.4, y: 0.6}, unsure: false},
      {grams: 90, wholeGrams: null, at: null, unsure: true},
    ],
  });
  expect(meal.items[1].alternatives).not.toEqual([]);
  expect(meal.kcalLow < meal.kcal && meal.kcal < meal.kcalHigh).toBe(true);
});

test('thinking and code fences around the list are skipped', async () => {
  const {analyse} = await standIn(
    says(`<think>{red}</think>\n\`\`\`json\n${listOf({apple: 150})}\n\`\`\``),
  );
  expect(weights(await analyse())).toEqual({apple: 150});
});

test('an unknown food is left out, and the user is asked', async () => {
  const {analyse} = await standIn(lists({xqzvw: 80, apple: 150}));
  const meal = await analyse();
  expect([weights(meal), meal.unsure]).toEqual([{apple: 150}, true]);
});

test('more than a meal can hold is cut down, and the user is asked', async () => {
  const {analyse} = await standIn(lists({'olive oil': 4000}));
  const meal = await analyse();
  expect(meal.kcal).toBeLessThanOrEqual(MEAL_RANGES.kcal.max);
  expect(meal.fatG).toBeLessThanOrEqual(MEAL_RANGES.macro.max);
  expect(meal.unsure).toBe(true);
});

test.each([
  ['broken JSON', says('{"items": [{"name": "apple"'), 'not the JSON'],
  ['an empty body', response => response.end(), 'not the JSON'],
  ['no choices', response => response.end('{"choices": []}'), 'not the JSON'],
  ['absurd grams', lists({apple: 1e6}), 'not the JSON'],
  ['negative grams', lists({apple: -5}), 'not the JSON'],
  ['only unknown foods', lists({xqzvw: 80}), 'no food that the catalogue has'],
  [
    'an error',
    response => response.writeHead(500).end('apple'),
    'answered 500',
  ],
  [
    'a redirect',
    response => response.writeHead(307, {location: '/other'}).end(),
    'redirect',
  ],
])('%s is a failure, never "no food"', async (_, answer, cause) => {
  const {analyse, lines, requests} = await standIn(answer);
  await expect(analyse()).rejects.toMatchObject({
    status: 502,
    code: 'analysis_failed',
  });
  expect(lines).toEqual([expect.stringContaining(cause)]);
  expect(lines[0]).not.toContain('apple');
  expect(requests).toHaveLength(1);
});

test('a slow server is dropped when the app would give up', async () => {
  const clock = new AbortController();
  const timeout = vi
    .spyOn(AbortSignal, 'timeout')
    .mockReturnValue(clock.signal);
  onTestFinished(() => timeout.mockRestore());
  const {analyse, lines} = await standIn(response =>
    response.write('{', () => clock.abort()),
  );
  await expect(analyse()).rejects.toMatchObject({code: 'analysis_failed'});
  expect(timeout).toHaveBeenCalledWith(LIMITS.analysisTimeoutMs);
  expect(lines).toEqual([expect.stringContaining('took too long')]);
});

test("a user who cancels is not the server's failure", async () => {
  const user = new AbortController();
  const {analyse, lines} = await standIn(() => user.abort());
  await expect(analyse('en', user.signal)).rejects.toMatchObject({
    name: 'AbortError',
  });
  expect(lines).toEqual([]);
});

test('past the queue, photos get a 503 while the others still wait', async () => {
  let release;
  const released = new Promise(resolve => (release = resolve));
  const {analyse} = await standIn(response =>
    released.then(() => lists({apple: 150})(response)),
  );
  const outcomes = [];
  const photos = Array.from({length: 67}, () =>
    analyse().then(
      meal => outcomes.push(meal.name),
      error => outcomes.push(`${error.status} ${error.code}`),
    ),
  );
  await vi.waitFor(
    () => expect(outcomes).toEqual(Array(3).fill('503 analyser_busy')),
    15_000,
  );
  release();
  await Promise.all(photos);
  expect(outcomes.slice(3)).toEqual(Array(64).fill('Apple'));
});

test('any change in where photos go changes the disclosure', () => {
  const vision = {...OPERATOR, url: 'http://127.0.0.1:1'};
  const disclosure = (server, locale = 'en') =>
    createAnalysis({vision: server, modelDir: ''}).disclosure(locale);
  const versions = [
    undefined,
    vision,
    {...vision, url: 'http://127.0.0.1:2'},
    {...vision, model: 'another'},
    {...vision, retention: 'Kept for a day'},
  ].map(server => disclosure(server).version);
  expect(new Set(versions).size).toBe(versions.length);
  expect(disclosure(vision, 'ar')).toMatchObject({
    version: versions[1],
    recipient: 'Our clinic',
  });
});
