import {readdirSync} from 'node:fs';
import {setTimeout as sleep} from 'node:timers/promises';
import {expect, test} from 'vitest';
import {BODY_TIMING} from '../../src/http/BodyReader';
import {scratchFolder} from '../analysis/support';
import {outcome} from '../client';
import {water} from '../samples';
import {stallBody} from '../stalledBody';
import {plainPhoto} from '../standIns';
import {emptyDatabase, launch} from './rig';

const MEMORY_CAP = {
  NODE_OPTIONS: `--import=${new URL('memoryCap.mjs', import.meta.url)}`,
  MOST_GROWTH_MB: '350',
};
// As large as the app's uploads get.
const PHOTO = Buffer.concat([await plainPhoto(), Buffer.alloc(400_000)]);

test.for([
  {count: 150, path: '/meals/analyze', bytes: 8_000_000},
  {count: 600, path: '/auth/verify', bytes: 1_000_000},
])(
  '$count stalled bodies for $path are bounded and timed out, and shut nobody out',
  {timeout: 180_000},
  async ({count, path, bytes}, {annotate}) => {
    const server = await launch({...(await emptyDatabase()), ...MEMORY_CAP});
    const staller = await server.signIn();
    await staller.consent();

    async function useTheApp() {
      const member = await server.signIn();
      await member.consent();
      await member.sync(Array.from({length: 500}, () => water()));
      return outcome(await member.call('POST', '/meals/analyze', PHOTO));
    }

    const body = Buffer.alloc(bytes, ' ');
    const crowd = Array.from({length: count}, () =>
      stallBody(server.url, path, body, staller.accessToken),
    );
    expect(await useTheApp()).toBe('200');
    await Promise.all(crowd.map(({sent}) => sent));
    const stalledAt = Date.now();
    expect(await useTheApp()).toBe('200');

    const statuses = await Promise.all(crowd.map(({ended}) => ended));
    const waitedMs = Date.now() - stalledAt;
    expect(waitedMs).toBeLessThan(BODY_TIMING.wholeMs);
    expect(new Set(statuses.filter(Boolean))).toEqual(new Set([408, 503]));
    expect(await server.stop()).toBe(0);
    const growth = server.printed.findLast(line => line.startsWith('Memory'));
    await annotate(`${growth}; all ended after ${waitedMs} ms`);
  },
);

test('a machine that the runtime lacks is told so once, and downloads nothing', async () => {
  const MODEL_DIR = scratchFolder();
  const otherProcessor = `Object.defineProperty(process, 'arch', {value: 'riscv64'})`;
  // The server's other native libraries have such builds, but they are not installed here.
  const outsideTheServer = `if (!process.argv[1]?.endsWith('main.js')) ${otherProcessor}`;
  const server = await launch({
    ...(await emptyDatabase()),
    MODEL_DIR,
    VISION_URL: '',
    VISION_MODEL: '',
    NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(outsideTheServer)}`,
  });
  const told = () => server.printed.filter(line => /photo model/i.test(line));
  await expect.poll(told, {timeout: 60_000}).not.toEqual([]);
  const member = await server.signIn();
  await member.consent();
  const reply = await member.call('POST', '/meals/analyze', PHOTO);
  expect(outcome(reply)).toBe('503 model_unavailable');

  await sleep(2000);
  expect(told()).toEqual([
    expect.stringMatching(/cannot run on this machine.*VISION_URL.*riscv64/),
  ]);
  expect(readdirSync(MODEL_DIR)).toEqual([]);
});
