import {createHash, randomUUID} from 'node:crypto';
import {existsSync, readFileSync, statSync} from 'node:fs';
import {mkdir, readdir, rename, rm, writeFile} from 'node:fs/promises';
import {basename, resolve} from 'node:path';
import pLimit from 'p-limit';
import {type Cut, joinClips} from './joinClips';

const OWN_FILE = /^[\da-f]{16}\.mp4/;
// A younger file may belong to another server that shares the folder.
const LEFTOVER_AFTER_MS = 24 * 60 * 60 * 1000;

const digest = (content: string | Buffer) =>
  createHash('sha256').update(content).digest('hex').slice(0, 16);

/** Joined videos on disk, named by what they are made from. */
export class JoinedVideos {
  private readonly clipDigests = new Map<string, string>();
  private readonly underWay = new Map<string, Promise<void>>();
  private readonly versions = new Set<string>();
  // A join holds its whole video in memory.
  private readonly inTurn = pLimit(1);

  constructor(private readonly folder: string) {}

  versionOf(cuts: Cut[]): string {
    const version = digest(
      cuts.map(cut => `${this.digestOf(cut.clip)}:${cut.seconds}`).join(),
    );
    this.versions.add(version);
    return version;
  }

  /** Joins the video if it is missing. Callers that arrive meanwhile share the one job. */
  async fileOf(cuts: Cut[]): Promise<string> {
    const path = resolve(this.folder, `${this.versionOf(cuts)}.mp4`);
    if (!this.underWay.has(path) && !existsSync(path)) {
      const job = this.inTurn(() => this.write(cuts, path)).finally(() =>
        this.underWay.delete(path),
      );
      this.underWay.set(path, job);
    }
    await this.underWay.get(path);
    return path;
  }

  private digestOf(clip: string): string {
    const known = this.clipDigests.get(clip) ?? digest(readFileSync(clip));
    this.clipDigests.set(clip, known);
    return known;
  }

  private async write(cuts: Cut[], path: string): Promise<void> {
    const draft = `${path}.${randomUUID()}.part`;
    await mkdir(this.folder, {recursive: true});
    await this.removeLeftovers();
    try {
      await writeFile(draft, await joinClips(cuts), {flush: true});
      await rename(draft, path);
    } finally {
      await rm(draft, {force: true});
    }
  }

  /** Videos of earlier catalogues, and drafts of a server that was killed. */
  private async removeLeftovers(): Promise<void> {
    for (const name of await readdir(this.folder)) {
      if (!OWN_FILE.test(name) || this.versions.has(basename(name, '.mp4')))
        continue;
      const path = resolve(this.folder, name);
      const stats = statSync(path, {throwIfNoEntry: false});
      if (stats && Date.now() - stats.mtimeMs > LEFTOVER_AFTER_MS)
        await rm(path, {force: true});
    }
  }
}
