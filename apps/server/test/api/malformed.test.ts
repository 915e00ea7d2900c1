import {KINDS} from '@wellness/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createApp} from '../../src/app';
import {createLog} from '../../src/log';
import {readSettings} from '../../src/settings';
import {at, meal} from '../samples';
import {plainPhoto, visionThatSeesNoFood} from '../standIns';
import {serverForFile} from './servers';

const {env} = await visionThatSeesNoFood();
const server = serverForFile({env: {...env, ANALYSES_PER_HOUR: '1000'}});

function expectNoServerError({status, body}) {
  expect(status).toBeLessThan(500);
  if (status >= 400)
    expect(body.error).toEqual({
      code: expect.any(String),
      message: expect.any(String),
    });
}

const awkward = fc.oneof(
  fc.jsonValue({maxDepth: 2}),
  fc.string({unit: 'binary'}),
  fc.constantFrom(
    undefined,
    '',
    '\0',
    'a\0@example.com',
    '\ud800',
    '__proto__',
    "'; --",
    'x'.repeat(3000),
    -1,
    1e308,
    5e-324,
    2 ** 31,
    '2027-02-30',
    '0000-01-01',
    '9999-12-31T23:59:59-23:59',
    {toString: 1},
  ),
);

/** A good object with one or two fields spoiled. */
const spoiled = good =>
  fc
    .dictionary(fc.constantFrom('extra', ...Object.keys(good)), awkward, {
      minKeys: 1,
      maxKeys: 2,
    })
    .map(bad => ({...good, ...bad}));

const headers = fc.oneof(
  {weight: 4, arbitrary: fc.constant({})},
  fc.constantFrom(
    {'content-type': 'application/json'},
    {'content-type': 'application/json; charset=klingon'},
    {'content-type': ';;'},
    {'content-encoding': 'gzip'},
    {authorization: 'Bearer a.b.c'},
    {range: 'bytes=99999999999-'},
    {'if-match': '"other"'},
  ),
);
const suffix = fc.oneof(
  {weight: 3, arbitrary: fc.constant('')},
  fc.constantFrom(
    '%',
    '%00',
    '/%E0%A4',
    '?locale=ar&locale=en',
    '?query[a]=1',
    '?query=%00&locale=en',
    '?query=%ED%A0%80&locale=ar',
  ),
  fc
    .string({unit: 'binary'})
    .map(text => `?locale=en&query=${encodeURIComponent(text)}`),
);

const ROUTES = [
  ['POST', '/auth/code', {email: 'a@example.com', locale: 'ar'}],
  [
    'POST',
    '/auth/verify',
    {email: 'a@example.com', code: '123456', device: 'iPhone'},
  ],
  ['POST', '/auth/refresh', {refreshToken: 'a.b.c'}],
  ['POST', '/auth/sign-out', {refreshToken: 'a.b.c'}],
  [
    'PATCH',
    '/account',
    {
      locale: 'ar',
      disclaimerAccepted: true,
      aiConsent: false,
      disclosureVersion: 'v',
      aiConsentTurn: undefined,
      decided: {msAgo: 0, notBefore: at(0)},
      declined: false,
    },
  ],
  ['DELETE', '/account', {}],
  ['DELETE', '/account/sessions/others', {}],
  ['DELETE', '/account/sessions/:id', {}],
  ['PUT', '/account/push-token', {token: 't', platform: 'ios'}],
  ['DELETE', '/account/push-token', {token: 't'}],
  ['POST', '/sync', {cursor: null, changes: [meal()]}],
  ['POST', '/meals/analyze', {}],
  ...[
    '/',
    '/assets/a',
    '/health',
    '/account',
    '/account/export',
    '/account/sessions',
    '/meals/disclosure',
    '/foods/search',
    '/workouts',
    '/products',
    '/media/products/:name',
    '/media/workouts/:name',
    '/app{/*screen}',
  ].map(path => ['GET', path, undefined]),
];

const routesOf = ({stack = []}) =>
  stack.flatMap(({route, handle}) =>
    route
      ? Object.keys(route.methods).map(method => [
          method.toUpperCase(),
          route.path,
        ])
      : routesOf(handle),
  );

test('the list of routes to spoil is complete', async () => {
  const app = await createApp({
    settings: readSettings({}),
    log: createLog('silent', () => {}),
    gate: {membersOnly() {}},
  });
  const served = routesOf(app.router);
  expect(served).toContainEqual(['POST', '/sync']);
  for (const route of served)
    expect(ROUTES.map(([method, path]) => [method, path])).toContainEqual(
      route,
    );
});

test.each(ROUTES)(
  'malformed requests to %s %s never give a 5xx',
  async (method, path, good) => {
    const member = await server.signIn();
    await member.consent();
    const body = good
      ? fc.oneof(
          {weight: 6, arbitrary: spoiled(good)},
          awkward,
          fc.uint8Array().map(bytes => Buffer.from(bytes)),
        )
      : fc.constant(undefined);
    const withNul = Object.keys(good ?? {}).map(field => [
      '',
      {...good, [field]: '\0'},
      {},
    ]);
    await fc.assert(
      fc.asyncProperty(suffix, body, headers, async (end, sent, extra) => {
        expectNoServerError(
          await member.call(method, path + end, sent, {headers: extra}),
        );
      }),
      {numRuns: good ? 80 : 40, examples: withNul},
    );
  },
);

test('odd ranges and conditions on real media never give a 5xx', async () => {
  const [workout] = (await server.call('GET', '/workouts')).body.workouts;
  const [product] = (await server.call('GET', '/products')).body.products;
  const path = fc.constantFrom(
    workout.videoUrl,
    workout.posterUrl,
    product.imageUrl,
  );
  const range = fc.record({range: fc.stringMatching(/^bytes=[\d,-]{0,14}$/)});
  await fc.assert(
    fc.asyncProperty(path, range, headers, async (address, asked, extra) =>
      expectNoServerError(
        await server.call('GET', address, undefined, {
          headers: {...asked, ...extra},
        }),
      ),
    ),
    {numRuns: 60},
  );
});

test.each(['jpeg', 'png', 'webp'])(
  'a damaged %s never gives a 5xx',
  async format => {
    const member = await server.signIn();
    await member.consent();
    const photo = await plainPhoto(format);
    const place = fc.nat(photo.length);
    const damage = fc.array(fc.tuple(place, fc.nat(255)), {maxLength: 4});
    await fc.assert(
      fc.asyncProperty(
        damage,
        fc.option(place, {freq: 2, nil: undefined}),
        async (bytes, end) => {
          const damaged = Buffer.from(photo.subarray(0, end));
          for (const [index, byte] of bytes) damaged[index] = byte;
          expectNoServerError(
            await member.call('POST', '/meals/analyze', damaged),
          );
        },
      ),
      {numRuns: 30},
    );
  },
);

test.each(Object.keys(KINDS))(
  'a malformed %s is rejected alone',
  async kind => {
    const member = await server.signIn();
    const fitsEveryKind = {
      ...meal().record,
      ...{
        ml: 250,
        mood: 3,
        pace: 'starting',
        weekdays: [1],
        code: 'first_meal',
        earnedAt: at(0),
      },
      ...{
        sex: 'male',
        birthDate: '1997-01-01',
        heightCm: 180,
        weightKg: 80,
        activity: 'light',
        goal: 'gain',
        waterGoalMl: 2000,
      },
      ...{
        workoutId: 'w',
        spans: [[0, 1]],
        watchedSec: 1,
        completed: false,
        durationSec: 60,
      },
      ...{category: 'water', enabled: true, start: '05:00', end: '18:00'},
      times: kind === 'dismissal' ? 1 : ['09:00'],
    };
    const records = fc.sample(spoiled(fitsEveryKind), 400);
    const {rejected, changes} = await member.sync(
      records.map(record => ({kind, record})),
    );
    expect(rejected.length).toBeGreaterThan(0);
    expect((await member.sync(changes)).rejected).toEqual([]);
  },
);
