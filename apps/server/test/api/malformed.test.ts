import {RECORD_SCHEMAS} from '@wellness/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {serverForFile} from './servers';
import {at, meal} from '../samples';

const server = serverForFile({analysis: {analyse: async () => null}});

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

test.each([
  ['POST', '/auth/code', {email: 'a@example.com', locale: 'ar'}],
  ['POST', '/auth/verify', {email: 'a@example.com', code: '123456'}],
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
    },
  ],
  ['DELETE', '/account', {}],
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
    '/meals/disclosure',
    '/foods/search',
    '/workouts',
    '/products',
    '/media/products/a',
    '/media/workouts/a',
  ].map(path => ['GET', path, undefined]),
])(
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
        const reply = await member.call(method, path + end, sent, {
          headers: extra,
        });
        expect(reply.status).toBeLessThan(500);
        if (reply.status >= 400)
          expect(reply.body.error).toEqual({
            code: expect.any(String),
            message: expect.any(String),
          });
      }),
      {numRuns: good ? 80 : 40, examples: withNul},
    );
  },
);

test.each(Object.keys(RECORD_SCHEMAS))(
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
