import {once} from 'node:events';
import {request} from 'node:http';
import {LIMITS} from '@wellness/core';
import {beforeEach, expect, onTestFinished, test, vi} from 'vitest';
import {HttpError} from '../../src/http/errors';
import {outcome} from '../client';
import {serverForFile} from './servers';
import {meal} from '../samples';

const PHOTO = Buffer.from('the bytes of a photo');
const analyse = vi.fn();
const server = serverForFile({
  env: {ANALYSES_PER_HOUR: '3', LOG_LEVEL: 'debug'},
  analysis: {analyse},
});
let member;

beforeEach(async () => {
  analyse.mockReset().mockResolvedValue({name: 'Koshari', kcal: 450});
  member = await server.signIn();
  await member.consent();
});

const upload = (image = PHOTO, options = {}) =>
  member.call('POST', '/meals/analyze?locale=ar', image, options);
const patch = fields => member.call('PATCH', '/account', fields);

/** An upload that has begun and not ended. */
function openUpload(headers = {}) {
  const sending = request(`${server.url}/meals/analyze`, {
    method: 'POST',
    headers: {authorization: `Bearer ${member.accessToken}`, ...headers},
  });
  sending.write(PHOTO);
  onTestFinished(() => void sending.destroy());
  return {
    sending,
    status: once(sending, 'response').then(([reply]) => reply.statusCode),
  };
}

test.each(['image/jpeg', 'application/json'])(
  'bytes sent as %s reach the analyser with the locale',
  async type => {
    expect(
      (await upload(PHOTO, {headers: {'content-type': type}})).body,
    ).toEqual({name: 'Koshari', kcal: 450});
    expect(analyse).toHaveBeenCalledWith(PHOTO, 'ar', expect.any(AbortSignal));
  },
);

test('no food is an empty reply', async () => {
  analyse.mockResolvedValue(null);
  expect((await upload()).body).toEqual({});
});

test('a grant must name the current disclosure', async () => {
  member = await server.signIn();
  expect(outcome(await patch({aiConsent: true}))).toBe('400 invalid_request');
  expect(
    outcome(await patch({aiConsent: true, disclosureVersion: 'old'})),
  ).toBe('409 disclosure_changed');
  expect(outcome(await upload())).toBe('403 consent_required');
  expect(outcome(await upload(PHOTO, {token: ''}))).toBe('401 unauthorized');
  expect(analyse).not.toHaveBeenCalled();
});

test('consent to an earlier disclosure does not count', async () => {
  await server.pool.query("UPDATE users SET ai_consent_version = 'old'");
  expect(outcome(await upload())).toBe('403 consent_required');
  expect((await member.sync()).user).toMatchObject({
    aiConsent: false,
    aiConsentRevokedAt: null,
  });
});

test('after a revocation the refusal comes before the photo is read, until a new grant', async () => {
  expect((await patch({aiConsent: false})).body).toMatchObject({
    aiConsent: false,
    aiConsentAt: null,
    aiConsentRevokedAt: expect.any(String),
  });
  expect(await openUpload().status).toBe(403);
  expect((await member.consent()).body).toMatchObject({
    aiConsent: true,
    aiConsentAt: expect.any(String),
    aiConsentRevokedAt: null,
  });
  expect(outcome(await upload())).toBe('200');
});

test('a revocation stops a photo that is on its way', async () => {
  const {sending, status} = openUpload();
  await member.sync();
  await patch({aiConsent: false});
  sending.end();
  expect(await status).toBe(403);
  expect(analyse).not.toHaveBeenCalled();
});

test('an image may have 8 MB, and a larger one is refused at once', async () => {
  expect(outcome(await upload(Buffer.alloc(LIMITS.imageBytes)))).toBe('200');
  expect(
    (await upload(Buffer.alloc(LIMITS.imageBytes + 1))).body.error,
  ).toEqual({
    code: 'image_too_large',
    message: 'The limit for an image is 8 MB.',
  });
  expect(await openUpload({'content-length': 1e9}).status).toBe(413);
  const undeclared = openUpload();
  undeclared.sending.end(Buffer.alloc(LIMITS.imageBytes));
  expect(await undeclared.status).toBe(413);
});

test('the hourly limit does not count the times that the model was down', async () => {
  analyse.mockRejectedValue(new HttpError(503, 'model_unavailable', 'Down.'));
  for (let tries = 0; tries < 4; tries++)
    expect(outcome(await upload())).toBe('503 model_unavailable');
  analyse.mockResolvedValue(null);
  const replies = await Promise.all([upload(), upload(), upload(), upload()]);
  expect(replies.map(outcome).sort()).toEqual([
    '200',
    '200',
    '200',
    '429 too_many_analyses',
  ]);
  expect(await openUpload().status).toBe(429);
});

test('the analyser is told when the client leaves', async () => {
  const client = new AbortController();
  analyse.mockImplementation((_image, _locale, signal) => {
    client.abort();
    return once(signal, 'abort');
  });
  await expect(upload(PHOTO, {signal: client.signal})).rejects.toThrow();
  await expect.poll(() => analyse.mock.calls[0][2].aborted).toBe(true);
});

test('logs and errors hold no token, photo, search word or health data', async () => {
  server.printed.length = 0;
  analyse.mockRejectedValue(new Error(`Cannot read\n    at ${PHOTO}`));
  expect((await upload()).body.error).toEqual({
    code: 'internal',
    message: 'Something went wrong on the server.',
  });
  await member.sync([meal({name: 'Molokhia'})]);
  await member.call('GET', '/foods/search?query=lentils&locale=en');
  await member.call('POST', '/auth/refresh', {
    refreshToken: member.refreshToken,
  });
  await member.call('GET', '/lentils');
  const log = server.printed.join('\n');
  expect(log).toContain('POST /sync');
  expect(log).toContain('meals.test.ts');
  for (const secret of [
    member.accessToken,
    member.refreshToken,
    member.user.email,
    member.user.id,
    String(PHOTO),
    'Molokhia',
    'lentils',
  ]) {
    expect(log).not.toContain(secret);
  }
});
