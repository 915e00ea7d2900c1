import {LIMITS} from '@wellness/core';
import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {WaitingLine} from '../../src/analysis/WaitingLine';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const taking = ms => () => new Promise(done => setTimeout(done, ms, 'done'));

/** Sends photos at once, and tells how and when each was answered. */
async function crowd(line, count, read) {
  const start = performance.now();
  const answers = Array.from({length: count}, () =>
    line.join(read).then(
      result => ({result, ms: performance.now() - start}),
      error => ({error, ms: performance.now() - start}),
    ),
  );
  await vi.runAllTimersAsync();
  const all = await Promise.all(answers);
  return {
    served: all.filter(answer => !answer.error),
    refused: all.filter(answer => answer.error),
  };
}

test.each([
  [500, 1, 30],
  [900, 1, 20],
  [3000, 1, 6],
  [6000, 4, 12],
])(
  'at %i ms a photo, %i at a time, %i of 30 are served in time and the rest refused at once',
  async (ms, concurrency, count) => {
    const line = new WaitingLine(concurrency);
    await crowd(line, 1, taking(ms));
    const {served, refused} = await crowd(line, 30, taking(ms));
    expect(served).toHaveLength(count);
    expect(served.at(-1).ms).toBeLessThan(LIMITS.analysisTimeoutMs);
    for (const answer of refused) {
      expect(answer).toMatchObject({
        ms: 0,
        error: {
          status: 503,
          code: 'analyser_busy',
          retryAfterSeconds: Math.ceil(ms / 1000),
        },
      });
    }
  },
);

test('a lone photo is read however slow the last one was', async () => {
  const line = new WaitingLine(1);
  await crowd(line, 1, taking(50_000));
  expect((await crowd(line, 2, taking(500))).served).toHaveLength(1);
  expect((await crowd(line, 30, taking(500))).served).toHaveLength(30);
});

test('extra work is done only while few wait, and does not count against a crowd', async () => {
  const line = new WaitingLine(1);
  const read = ifQuiet => taking(500)().then(() => ifQuiet(taking(1000)));
  expect((await crowd(line, 1, read)).served).toEqual([
    {result: 'done', ms: 1500},
  ]);
  const {served} = await crowd(line, 36, read);
  expect(served).toHaveLength(36);
  expect(served[0].result).toBeUndefined();
  expect(served.at(-1).ms).toBeLessThan(LIMITS.analysisTimeoutMs);
});

test('those who leave free their places, and are never read', async () => {
  const line = new WaitingLine(1);
  await crowd(line, 1, taking(6000));
  const user = new AbortController();
  const abandoned = vi.fn();
  void line.join(taking(6000));
  const left = [1, 2].map(() =>
    line.join(abandoned, user.signal).catch(error => error.name),
  );
  user.abort();
  expect((await crowd(line, 2, taking(6000))).served).toHaveLength(2);
  expect(await Promise.all(left)).toEqual(['AbortError', 'AbortError']);
  expect(abandoned).not.toHaveBeenCalled();
});

test('even an instant analyser holds only so many photos', async () => {
  const line = new WaitingLine(1);
  await crowd(line, 1, taking(1));
  expect((await crowd(line, 200, taking(1))).served).toHaveLength(64);
});
