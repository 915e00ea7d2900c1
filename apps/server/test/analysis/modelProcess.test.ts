import {rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {expect, onTestFinished, test, vi} from 'vitest';
import {ModelProcess} from '../../src/analysis/ModelProcess';
import {scratchFolder} from './support';

const [ANSWER, CRASH, HANG, ZOOM] = [0, 1, 2, 3];

function standIn(folder = scratchFolder(), stuckMs = 30_000) {
  const lines = [];
  const model = new ModelProcess(
    new URL('standInWorker.mjs', import.meta.url),
    folder,
    line => lines.push(line),
    {firstRetryMs: 10, longestRetryMs: 200, stuckMs},
  );
  onTestFinished(() => model.close());
  model.start();
  return {
    model,
    lines,
    read: (...bytes) => model.read(async () => Uint8Array.from(bytes)),
    reported: pattern =>
      vi.waitFor(() => expect(lines.at(-1)).toMatch(pattern), {
        timeout: 30_000,
        interval: 5,
      }),
  };
}

test('refuses while loading, shows progress, then answers', async () => {
  const {read, reported, lines} = standIn();
  await expect(read(ANSWER)).rejects.toMatchObject({
    status: 503,
    code: 'model_loading',
  });
  await reported(/ready/);
  expect(lines[0]).toBe('Photo model: downloading, 50%');
  expect(await read(ANSWER, 5)).toEqual({echo: 5});
  expect(await read(ANSWER, 6)).toEqual({echo: 6});
});

test('the model gets the close-up that it asks for, or goes on without', async () => {
  const {model, read, reported} = standIn();
  await reported(/ready/);
  const render = async box =>
    box ? Uint8Array.of(ANSWER, box.left) : Uint8Array.of(ZOOM, 9);
  const failing = box => (box ? Promise.reject(new Error('Broken')) : render());
  const [quiet, crowded] = [work => work(), async () => undefined];
  expect(await model.read(render, quiet)).toEqual({echo: 9});
  expect(await model.read(render, crowded)).toEqual({echo: 'no close-up'});
  expect(await model.read(failing, quiet)).toEqual({echo: 'no close-up'});
  expect(await read(ANSWER, 4)).toEqual({echo: 4});
});

test('a crash fails that photo alone', async () => {
  const {read, reported, lines} = standIn();
  await reported(/ready/);
  await expect(read(CRASH)).rejects.toMatchObject({code: 'analysis_failed'});
  expect(lines.at(-1)).toContain('its process stopped (7)');
  await reported(/ready/);
  expect(await read(ANSWER, 1)).toEqual({echo: 1});
});

test('a stuck model is replaced', async () => {
  const {read, reported, lines} = standIn(undefined, 100);
  await reported(/ready/);
  await expect(read(HANG)).rejects.toMatchObject({code: 'analysis_failed'});
  expect(lines.at(-1)).toContain('Trying again');
  await reported(/ready/);
});

test('a failed start names its cause and is tried again', async () => {
  const folder = scratchFolder();
  writeFileSync(join(folder, 'offline'), '');
  const {read, reported} = standIn(folder);
  await reported(/no network.*manual entry still work/);
  await expect(read(ANSWER)).rejects.toMatchObject({
    status: 503,
    code: 'model_unavailable',
    message: expect.stringContaining('no network'),
  });
  rmSync(join(folder, 'offline'));
  await reported(/ready/);
  expect(await read(ANSWER, 2)).toEqual({echo: 2});
});

test('closing ends a waiting photo and starts nothing', async () => {
  const {model, read, reported, lines} = standIn();
  await reported(/ready/);
  const waiting = read(HANG).catch(error => error.code);
  await model.close();
  expect(await waiting).toBe('analysis_failed');
  expect(lines.at(-1)).toMatch(/ready/);
});
