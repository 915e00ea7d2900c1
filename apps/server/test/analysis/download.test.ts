import {createHash} from 'node:crypto';
import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {expect, test, vi} from 'vitest';
import {explain} from '../../src/analysis/analyser';
import {download} from '../../src/analysis/model/download';
import {ModelFolder} from '../../src/analysis/model/ModelFolder';
import {loopback, scratchFolder} from './support';

const FILE = Buffer.from(
  Uint32Array.from({length: 600_000}, (_, at) => at).buffer,
);
const [start, end] = [1000, 2_001_000];
const sha256 = bytes => createHash('sha256').update(bytes).digest('hex');
const WANTED = sha256(FILE.subarray(start, end));

/** Each fault answers one request; later ones get their range. */
async function hub(...faults) {
  const asked = [];
  const url = await loopback((request, response) => {
    const [from, to] = request.headers.range.match(/\d+/g).map(Number);
    asked.push(from);
    const bytes = FILE.subarray(from, to + 1);
    response.setHeader('Content-Range', `bytes ${from}-${to}/${FILE.length}`);
    const fault = faults.shift();
    if (fault) fault(response, bytes);
    else response.writeHead(206).end(bytes);
  });
  const part = {
    name: 'image',
    url: `${url}/model.bin`,
    start,
    end,
    sha256: WANTED,
  };
  const path = join(scratchFolder(), 'part');
  const attempt = () =>
    download(part, path, () => {}).then(
      () => sha256(readFileSync(path)),
      explain,
    );
  return {part, path, asked, attempt};
}

test('a broken connection resumes where it stopped', async () => {
  const {path, asked, attempt} = await hub(async (response, bytes) => {
    response.writeHead(206).write(bytes.subarray(0, 5000));
    await vi.waitFor(
      () => expect(readFileSync(`${path}.partial`).length).toBe(5000),
      30_000,
    );
    response.destroy();
  });
  expect(await attempt()).toBe(WANTED);
  expect(asked).toEqual([start, start + 5000]);
});

test('what a killed server had fetched is kept, and a redirect is followed', async () => {
  const {path, asked, attempt} = await hub(response =>
    response.writeHead(302, {location: '/elsewhere'}).end(),
  );
  writeFileSync(`${path}.partial`, FILE.subarray(start, start + 5000));
  expect(await attempt()).toBe(WANTED);
  expect(asked).toEqual([start + 5000, start + 5000]);
});

test('a download that was damaged on the disk is fetched again', async () => {
  const {part} = await hub();
  const lines = [];
  const folder = new ModelFolder(scratchFolder(), line => lines.push(line));
  const {path} = await folder.part(part);
  writeFileSync(path, readFileSync(path).fill(0, 9000, 9100));
  await folder.part(part);
  expect(sha256(readFileSync(path))).toBe(WANTED);
  expect(lines).toContain('image is damaged, and is being made again');
});

test.each([
  [
    'failed its checksum',
    (response, bytes) =>
      response.writeHead(206).end(Buffer.alloc(bytes.length)),
  ],
  ['it answered 403', response => response.writeHead(403).end()],
  [
    'does not serve byte ranges',
    response => response.end('<h1>Sign in to Wi-Fi'),
  ],
])('says "%s", then starts afresh', async (cause, fault) => {
  const {path, asked, attempt} = await hub(fault);
  expect(await attempt()).toContain(cause);
  expect(existsSync(path)).toBe(false);
  expect(await attempt()).toBe(WANTED);
  expect(asked).toEqual([start, start]);
});

test('two servers that share a folder download once, with progress', async () => {
  const {part, asked} = await hub();
  const modelDir = scratchFolder();
  const lines = [];
  const fetchPart = () =>
    new ModelFolder(modelDir, line => lines.push(line)).part(part);
  const [first, second] = await Promise.all([fetchPart(), fetchPart()]);
  expect(second).toEqual(first);
  expect(sha256(readFileSync(first.path))).toBe(WANTED);
  expect(asked).toHaveLength(1);
  expect(lines).toContain('downloading its image part, 100% of 2 MB');
  expect(lines).toContain('waiting for another process to fetch it');
});

test("an operator's copy of the publisher's file is checked and used offline", async () => {
  const {part, asked} = await hub();
  const folder = new ModelFolder(scratchFolder(), () => {});
  mkdirSync(folder.path());
  const path = folder.path('model.bin');
  writeFileSync(path, FILE);
  expect(await folder.part(part)).toEqual({path, start: 0});
  writeFileSync(path, FILE.subarray(4));
  await expect(folder.part(part)).rejects.toThrow('is not the file published');
  expect(asked).toEqual([]);
});
