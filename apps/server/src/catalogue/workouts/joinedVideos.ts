import {readFileSync} from 'node:fs';
import pLimit from 'p-limit';
import {joinClips, type Script} from './joinClips';
import {soundPath} from './tones';
import {digest, VideoCache} from './VideoCache';

const TRIM_EVERY_MS = 5000;

/** Videos joined from clips when they are first asked for, and known by what they are made from. */
export class JoinedVideos {
  private readonly clipDigests = new Map<string, string>();
  private readonly underWay = new Map<string, Promise<string>>();
  private readonly versions = new Set<string>();
  // A join or a check holds its whole video in memory.
  private readonly inTurn = pLimit(1);
  private readonly cache: VideoCache;

  constructor(folder: string) {
    this.cache = new VideoCache(folder, this.versions);
    // The disk can fill while nobody asks for a video. The next request reports a folder at fault.
    setInterval(() => {
      this.inTurn(() => this.cache.trim()).catch(() => {});
    }, TRIM_EVERY_MS).unref();
  }

  versionOf({cuts, tones}: Script): string {
    const version = digest(
      [
        ...cuts.map(cut => `${this.digestOf(cut.clip)}:${cut.seconds}`),
        ...tones.map(
          tone => `${this.digestOf(soundPath(tone.sound))}@${tone.atSec}`,
        ),
      ].join(),
    );
    this.versions.add(version);
    return version;
  }

  /** Joins the video if it is missing or damaged. Callers that arrive meanwhile share the one job. */
  async fileOf(script: Script): Promise<string> {
    const version = this.versionOf(script);
    const file = this.cache.known(version) ?? this.underWay.get(version);
    if (file) return file;
    const job = this.inTurn(
      async () =>
        (await this.cache.check(version)) ??
        this.cache.store(version, await joinClips(script)),
    ).finally(() => this.underWay.delete(version));
    this.underWay.set(version, job);
    return job;
  }

  private digestOf(clip: string): string {
    const known = this.clipDigests.get(clip) ?? digest(readFileSync(clip));
    this.clipDigests.set(clip, known);
    return known;
  }
}
