import {createHash, randomUUID} from 'node:crypto';
import {existsSync, readdirSync, statSync} from 'node:fs';
import {readFile, rename, rm, writeFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import {sum} from '@wellness/core';
import {diskUnavailable, freeBytes, LEAST_FREE_BYTES, MB} from '../../disk';

export const CACHE_LIMITS = {
  mostBytes: 512 * MB,
  /** With less free on the disk, videos are deleted. */
  wantedFreeBytes: 256 * MB,
  /** With less, not even the one being watched is kept. */
  leastFreeBytes: LEAST_FREE_BYTES + 12 * MB,
};
const OWN_FILE = /^[\da-f]{16}(-[\da-f]{16})?\.mp4/;
// A younger file may belong to another server that shares the folder.
const LEFTOVER_AFTER_MS = 24 * 60 * 60 * 1000;

export const digest = (content: string | Buffer) =>
  createHash('sha256').update(content).digest('hex').slice(0, 16);

/** Changes whenever the file does. */
function stampOf(path: string): string | undefined {
  const stats = statSync(path, {throwIfNoEntry: false});
  return stats && `${stats.size} ${stats.ctimeMs}`;
}

/** A folder of videos, each named by its version and its checksum. It gives way to whatever else needs the disk. */
export class VideoCache {
  private readonly checked = new Map<string, {path: string; stamp?: string}>();
  private readonly usedAt = new Map<string, number>();

  constructor(
    private readonly folder: string,
    private readonly currentVersions: ReadonlySet<string>,
  ) {}

  /** The version's file, if it has not changed since it was checked. */
  known(version: string): string | undefined {
    const file = this.checked.get(version);
    if (!file?.stamp || file.stamp !== stampOf(file.path)) return undefined;
    this.usedAt.set(file.path, Date.now());
    return file.path;
  }

  /** Reads the version's file through, and deletes it if it is damaged. */
  async check(version: string): Promise<string | undefined> {
    for (const {name, path} of this.files()) {
      if (!name.startsWith(version) || !name.endsWith('.mp4')) continue;
      const video = await readFile(path).catch(() => undefined);
      if (video && path === this.pathOf(version, video))
        return this.trust(version, path);
      await rm(path, {force: true});
    }
    return undefined;
  }

  async store(version: string, video: Buffer): Promise<string> {
    const path = this.pathOf(version, video);
    const draft = `${path}.${randomUUID()}.part`;
    await this.trim(video.length);
    const left = (await freeBytes(this.folder)) - video.length;
    if (left < CACHE_LIMITS.leastFreeBytes) throw diskUnavailable();
    try {
      await writeFile(draft, video, {flush: true});
      await rename(draft, path);
    } catch (cause) {
      await rm(draft, {force: true});
      throw diskUnavailable(cause);
    }
    return this.trust(version, path);
  }

  /** Deletes leftovers, then the videos unwatched for longest, until the limits hold with `comingBytes` more. */
  async trim(comingBytes = 0): Promise<void> {
    const files = this.files().sort((a, b) => a.usedAt - b.usedAt);
    if (files.length === 0) return;
    const {mostBytes, wantedFreeBytes, leastFreeBytes} = CACHE_LIMITS;
    let held = sum(files.map(file => file.size)) + comingBytes;
    let free = (await freeBytes(this.folder)) - comingBytes;
    for (const file of files) {
      const isLatest = comingBytes === 0 && file === files.at(-1);
      const fits =
        held <= mostBytes &&
        free >= (isLatest ? leastFreeBytes : wantedFreeBytes);
      if (fits && !this.isLeftover(file)) continue;
      await rm(file.path, {force: true});
      held -= file.size;
      free += file.size;
    }
  }

  /** A video of an earlier catalogue, or the draft of a server that was killed. */
  private isLeftover({name, usedAt}: {name: string; usedAt: number}): boolean {
    const isCurrent =
      name.endsWith('.mp4') && this.currentVersions.has(name.split('-')[0]!);
    return !isCurrent && Date.now() - usedAt > LEFTOVER_AFTER_MS;
  }

  private files() {
    const names = existsSync(this.folder) ? readdirSync(this.folder) : [];
    return names.flatMap(name => {
      const path = resolve(this.folder, name);
      const stats =
        OWN_FILE.test(name) && statSync(path, {throwIfNoEntry: false});
      if (!stats) return [];
      const usedAt = this.usedAt.get(path) ?? stats.mtimeMs;
      return {name, path, size: stats.size, usedAt};
    });
  }

  private pathOf(version: string, video: Buffer): string {
    return resolve(this.folder, `${version}-${digest(video)}.mp4`);
  }

  private trust(version: string, path: string): string {
    this.checked.set(version, {path, stamp: stampOf(path)});
    this.usedAt.set(path, Date.now());
    return path;
  }
}
