import {LIMITS} from '@wellness/core';
import pLimit from 'p-limit';
import {HttpError} from '../http/errors';

/** The rest of the app's patience is left for the upload and the reply. */
const LONGEST_STAY_MS = LIMITS.analysisTimeoutMs - 2000;
const FIRST_PACE_MS = 750;
const PACES_KEPT = 9;
/** However quick the analyser, each waiting photo holds its bytes in memory. */
const MOST_HELD = 64;
const QUIET_WAIT_MS = 6000;

/** Runs work that improves a reading, unless others would wait long for it. */
export type IfQuiet = <Result>(
  work: () => Promise<Result>,
) => Promise<Result | undefined>;

/** Admits a photo only if, at the recent pace, it will be read before the app gives up. */
export class WaitingLine {
  private readonly inTurn;
  private readonly held = new Set<object>();
  private paces: number[] = [];

  constructor(concurrency: number) {
    this.inTurn = pLimit(concurrency);
  }

  async join<Result>(
    read: (ifQuiet: IfQuiet) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    const lateMs = this.msToRead(this.held.size + 1) - LONGEST_STAY_MS;
    const mustWait = this.held.size >= this.inTurn.concurrency;
    if (this.held.size >= MOST_HELD || (mustWait && lateMs > 0)) {
      throw new HttpError(
        503,
        'analyser_busy',
        'Too many photos are waiting. Try again in a moment.',
        {retryAfterSeconds: Math.max(Math.ceil(lateMs / 1000), 1)},
      );
    }

    const place = {since: performance.now()};
    const leave = () => this.held.delete(place);
    this.held.add(place);
    signal?.addEventListener('abort', leave);
    return this.inTurn(() => {
      signal?.throwIfAborted();
      return this.time(read, place.since);
    }).finally(leave);
  }

  private msToRead(photos: number): number {
    const paces = [...this.paces].sort((a, b) => a - b);
    const median = paces[Math.floor((paces.length - 1) / 2)] ?? FIRST_PACE_MS;
    return Math.ceil(photos / this.inTurn.concurrency) * median;
  }

  /** A crowd gets no extra work, so the pace leaves it out. */
  private async time<Result>(
    read: (ifQuiet: IfQuiet) => Promise<Result>,
    since: number,
  ) {
    let extraMs = 0;
    const start = performance.now();
    const result = await read(async work => {
      const longestWaitMs = start - since + this.msToRead(this.held.size - 1);
      if (longestWaitMs > QUIET_WAIT_MS) return undefined;
      extraMs -= performance.now();
      return work().finally(() => (extraMs += performance.now()));
    });
    const pace = performance.now() - start - extraMs;
    this.paces = [...this.paces, pace].slice(-PACES_KEPT);
    return result;
  }
}
