import {once} from 'node:events';
import {createServer} from 'node:net';
import {afterAll, expect, onTestFinished, test} from 'vitest';
import {newEmail, outcome} from '../client';
import {createTestDatabase, startTestServer} from '../harness';
import {meal} from '../samples';
import {plainPhoto, standIn, visionThatSeesNoFood} from '../standIns';
import {launch} from './rig';

const PHOTO = await plainPhoto();
const PASSWORD = 'operators-password';
const ALL_WELL = {
  health: '204',
  code: '200',
  refresh: '200',
  sync: '200',
  search: '200',
  photo: '200',
  workouts: '200',
};

const HTTP_FAULTS = Object.entries({
  'hangs up': request => request.socket.destroy(),
  'sends the request back as an error': (request, response) => {
    response.status(500).write(request.url);
    request.pipe(response);
  },
  'sends the request back as its answer': (request, response) => {
    response.write(request.url);
    request.pipe(response);
  },
});

const database = await createTestDatabase();
afterAll(database.drop);
const healthy = await startTestServer({database});
const {accessToken, refreshToken, user} = await healthy.signIn();
await healthy.close();

/** Uses every part of a server with these settings at once, then reads its log at the fullest level. */
async function tour(settings, awaitedLine = 'is ready') {
  const server = await launch({
    ...database.env,
    ...settings,
    LOG_LEVEL: 'debug',
  });
  await expect
    .poll(() => server.printed.join(), {timeout: 60_000})
    .toContain(awaitedLine);
  const {call, consent} = server.withToken(accessToken);
  await consent();
  const calls = Object.entries({
    code: call('POST', '/auth/code', {email: newEmail()}),
    photo: call('POST', '/meals/analyze', PHOTO),
    search: call('GET', '/foods/search?query=lentil&locale=en'),
    health: call('GET', '/health'),
    refresh: call('POST', '/auth/refresh', {refreshToken}),
    sync: call('POST', '/sync', {
      changes: [meal({name: 'Molokhia'}), meal({name: 'Molokhia', kcal: -1})],
    }),
    workouts: call('GET', '/workouts'),
  });
  const [outcomes, bodies] = [{}, {}];
  for (const [name, reply] of calls) {
    outcomes[name] = outcome(await reply);
    bodies[name] = (await reply).body;
  }
  expect(await server.stop()).toBe(0);

  const log = server.printed.join('\n');
  expect(log).toContain('POST /sync');
  const photoStart = PHOTO.toString('base64', 0, 6);
  for (const secret of [
    accessToken,
    refreshToken,
    user.email,
    user.id,
    PASSWORD,
    photoStart,
    'lentil',
    'Molokhia',
  ])
    expect(log).not.toContain(secret);
  return {outcomes, bodies, log};
}

test.each([
  ['hangs up', socket => socket.destroy()],
  ['never answers', () => {}],
])('a mail server that %s stops only new sign-ins', async (_fault, greet) => {
  const smtp = createServer(greet).listen(0, '127.0.0.1');
  await once(smtp, 'listening');
  onTestFinished(() => void smtp.close());
  const {outcomes, log} = await tour({
    SMTP_URL: `smtp://rifq:${PASSWORD}@127.0.0.1:${smtp.address().port}`,
  });
  expect(outcomes).toEqual({...ALL_WELL, code: '503 mail_unavailable'});
  expect(log).toContain('mail_unavailable');
  expect(log).not.toContain('@example.com');
});

test.each([...HTTP_FAULTS, ['never answers', () => {}]])(
  'when USDA %s, search says so and answers from the catalogue',
  async (_fault, answer) => {
    const {url} = await standIn(answer);
    const {outcomes, bodies} = await tour({
      FDC_URL: url,
      FDC_API_KEY: PASSWORD,
    });
    expect(outcomes).toEqual(ALL_WELL);
    expect(bodies.search.usdaUnavailable).toBe(true);
    expect(bodies.search.foods[0].name).toMatch(/lentil/i);
  },
);

test.each(HTTP_FAULTS)(
  'a vision server that %s stops only photos',
  async (_fault, answer) => {
    const vision = await visionThatSeesNoFood();
    vision.answer = answer;
    const {outcomes} = await tour(vision.env);
    expect(outcomes).toEqual({...ALL_WELL, photo: '502 analysis_failed'});
  },
);

test('a model that cannot load stops only photos, and the terminal says why', async () => {
  const {outcomes, log} = await tour(
    // A file where a folder should be.
    {VISION_URL: '', VISION_MODEL: '', MODEL_DIR: import.meta.filename},
    'photo model is unavailable',
  );
  expect(outcomes).toEqual({...ALL_WELL, photo: '503 model_unavailable'});
  expect(log).toContain('not a directory');
});
