import {createHash, randomUUID} from 'node:crypto';
import {existsSync, readFileSync} from 'node:fs';
import {mkdir, rename, rm} from 'node:fs/promises';
import {resolve} from 'node:path';
import {type Cut, joinClips} from './joinClips';

const digest = (content: string | Buffer) =>
  createHash('sha256').update(content).digest('hex').slice(0, 16);

/** Joined videos on disk, named by what they are made from. */
export class VideoCache {
  private readonly clipDigests = new Map<string, string>();
  private readonly underWay = new Map<string, Promise<void>>();

  constructor(private readonly folder: string) {}

  versionOf(cuts: Cut[]): string {
    return digest(
      cuts.map(cut => `${this.digestOf(cut.clip)}:${cut.seconds}`).join(),
    );
  }

  /** Joins the video if it is missing. Callers that arrive meanwhile share the one job. */
  async fileOf(cuts: Cut[]): Promise<string> {
    const path = resolve(this.folder, `${this.versionOf(cuts)}.mp4`);
    if (!this.underWay.has(path) && !existsSync(path)) {
      const job = this.write(cuts, path).finally(() =>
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
    try {
      await joinClips(cuts, draft);
      await rename(draft, path);
    } finally {
      await rm(draft, {force: true});
    }
  }
}
