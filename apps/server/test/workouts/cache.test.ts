import {
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import {statfs, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {beforeEach, expect, onTestFinished, test, vi} from 'vitest';
import {CACHE_LIMITS} from '../../src/catalogue/workouts/VideoCache';
import {outcome} from '../client';
import {editedCatalogue, secondsOf, serveWorkouts} from './support';

vi.mock('node:fs/promises', async importOriginal => {
  const original = await importOriginal();
  return {
    ...original,
    writeFile: vi.fn(original.writeFile),
    statfs: vi.fn(original.statfs),
  };
});
beforeEach(() => void writeFile.mockClear());

const longerFirst = () =>
  editedCatalogue(({workouts}) => (workouts[0].routine.workSec = 30));

/** The next write stops partway, and then does as `ending` does. */
const interruptWrite = ending =>
  writeFile.mockImplementationOnce((path, bytes) => {
    writeFileSync(path, bytes.subarray(0, 1000));
    return ending();
  });

test('requests at once share one join, which outlasts a restart', async () => {
  const {cacheDir, getFirstVideo} = await serveWorkouts();
  const replies = await Promise.all([getFirstVideo(), getFirstVideo()]);
  replies.push(await (await serveWorkouts({cacheDir})).getFirstVideo());
  expect(await Promise.all(replies.map(secondsOf))).toEqual([180, 180, 180]);
  expect(writeFile).toHaveBeenCalledOnce();
});

test('a full disk leaves nothing behind, and the next request succeeds', async () => {
  const {cacheDir, getFirstVideo} = await serveWorkouts();
  interruptWrite(() => Promise.reject(new Error('ENOSPC')));
  expect(outcome(await getFirstVideo())).toBe('503 disk_unavailable');
  expect(readdirSync(cacheDir)).toEqual([]);
  expect(await secondsOf(await getFirstVideo())).toBe(180);
});

test('what a killed server half wrote is never sent', async () => {
  const {cacheDir, getFirstVideo} = await serveWorkouts();
  interruptWrite(() => new Promise(() => {}));
  getFirstVideo().catch(() => {});
  await expect
    .poll(() => readdirSync(cacheDir), {timeout: 30_000})
    .toHaveLength(1);
  const restarted = await serveWorkouts({cacheDir});
  expect(await secondsOf(await restarted.getFirstVideo())).toBe(180);
});

test('a changed workout gets a new address and video, and the others keep theirs', async () => {
  const before = await serveWorkouts();
  await before.getFirstVideo();
  const after = await serveWorkouts({
    cacheDir: before.cacheDir,
    catalogueFile: longerFirst(),
  });
  expect(after.workouts[0].videoUrl).not.toBe(before.workouts[0].videoUrl);
  expect(after.workouts.slice(1)).toEqual(before.workouts.slice(1));
  expect(await secondsOf(await after.getFirstVideo())).toBe(210);
  expect(await secondsOf(await before.getFirstVideo())).toBe(180);
  expect(writeFile).toHaveBeenCalledTimes(2);
});

test('server copies send the same bytes, from one folder or from two', async () => {
  const first = await serveWorkouts();
  const copies = [
    first,
    await serveWorkouts({cacheDir: first.cacheDir}),
    await serveWorkouts(),
  ];
  const [one, ...others] = await Promise.all(
    copies.map(copy => copy.getFirstVideo()),
  );
  expect(await secondsOf(one)).toBe(180);
  expect(others.map(({body}) => body.equals(one.body))).toEqual([true, true]);
  expect(readdirSync(first.cacheDir)).toHaveLength(1);
});

test('a video deleted under a running server comes back the same on any day', async () => {
  const {cacheDir, getFirstVideo} = await serveWorkouts();
  const {body} = await getFirstVideo();
  rmSync(cacheDir, {recursive: true});
  vi.setSystemTime(Date.now() + 86_400_000);
  onTestFinished(() => vi.useRealTimers());
  expect((await getFirstVideo()).body.equals(body)).toBe(true);
});

test.each([
  ['cut short', path => truncateSync(path, 100_000)],
  [
    'partly zeroed',
    path => writeFileSync(path, readFileSync(path).fill(0, 200_000, 201_000)),
  ],
])(
  'a video that is %s is joined again, with or without a restart',
  async (_how, damage) => {
    const running = await serveWorkouts();
    const {cacheDir} = running;
    const {body} = await running.getFirstVideo();
    for (const server of [running, await serveWorkouts({cacheDir})]) {
      damage(join(cacheDir, readdirSync(cacheDir)[0]));
      expect((await server.getFirstVideo()).body.equals(body)).toBe(true);
    }
  },
);

test('a full cache drops the video that has gone unwatched for longest', async () => {
  const {cacheDir, workouts, get} = await serveWorkouts();
  const sizeOf = async index =>
    (await get(workouts[index].videoUrl)).body.length;
  const sizes = [await sizeOf(0), await sizeOf(1), await sizeOf(2)];
  rmSync(cacheDir, {recursive: true});
  const usual = {...CACHE_LIMITS};
  onTestFinished(() => void Object.assign(CACHE_LIMITS, usual));
  CACHE_LIMITS.mostBytes = sizes[0] + sizes[1] + sizes[2] - 1;

  for (const index of [0, 1, 0, 2]) await sizeOf(index);
  const kept = readdirSync(cacheDir).map(
    name => statSync(join(cacheDir, name)).size,
  );
  expect(kept.sort()).toEqual([sizes[0], sizes[2]].sort());
});

test('a video never takes the last of the disk', async () => {
  const {cacheDir, workouts, get, getFirstVideo} = await serveWorkouts();
  await getFirstVideo();
  statfs.mockResolvedValue({bsize: 1, bavail: CACHE_LIMITS.leastFreeBytes});
  onTestFinished(() => void statfs.mockReset());
  expect(outcome(await get(workouts[1].videoUrl))).toBe('503 disk_unavailable');
  expect(readdirSync(cacheDir)).toEqual([]);
});

test('a join clears away old leftovers, and nothing else', async () => {
  const {cacheDir, workouts, get, getFirstVideo} = await serveWorkouts();
  await getFirstVideo();
  const [current] = readdirSync(cacheDir);
  const leftovers = ['0123456789abcdef.mp4', `${current}.draft.part`];
  for (const name of [...leftovers, 'our-film.mp4'])
    writeFileSync(join(cacheDir, name), '');
  for (const name of readdirSync(cacheDir))
    utimesSync(join(cacheDir, name), 0, 0);

  await get(workouts[1].videoUrl);
  const kept = readdirSync(cacheDir);
  expect(kept).toEqual(expect.arrayContaining([current, 'our-film.mp4']));
  expect(kept).toHaveLength(3);
});
