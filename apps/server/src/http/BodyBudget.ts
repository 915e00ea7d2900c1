import type {Request} from 'express';
import {HttpError} from './errors';

export const BODY_TIMING = {silentMs: 20_000, wholeMs: 60_000};
// No more than its connection costs anyway, so an everyday call is never turned away.
const UNCOUNTED_BYTES = 16 * 1024;

interface Body {
  bytes: number;
  startedAt: number;
  /** Undefined once the body has arrived. */
  refuse?: (error: HttpError) => void;
}

const tooSlow = () =>
  new HttpError(
    408,
    'body_too_slow',
    `A body must arrive within ${BODY_TIMING.wholeMs / 1000} s, with no pause of ${BODY_TIMING.silentMs / 1000} s.`,
  );

const noRoom = () =>
  new HttpError(
    503,
    'server_busy',
    'Too many uploads are under way. Try again in a moment.',
    {retryAfterSeconds: 2},
  );

/** Bounds the memory that request bodies hold until they are answered, and the time they take to arrive. */
export class BodyBudget {
  private readonly counted = new Set<Body>();
  private heldBytes = 0;

  constructor(
    private readonly mostBytes: number,
    private readonly mostBytesEach: number,
  ) {}

  /** Gives what `read` makes of the body, unless the body has to be given up first. */
  async receive<T>(request: Request, read: () => Promise<T>): Promise<T> {
    const body: Body = {bytes: 0, startedAt: performance.now()};
    const silence = setTimeout(
      () => body.refuse?.(tooSlow()),
      BODY_TIMING.silentMs,
    );
    const onChunk = ({length}: Buffer) => {
      silence.refresh();
      if (performance.now() - body.startedAt > BODY_TIMING.wholeMs)
        body.refuse?.(tooSlow());
      else this.count(request, body, length);
    };
    const stopWatching = () => {
      body.refuse = undefined;
      clearTimeout(silence);
      request.off('data', onChunk);
    };

    return new Promise<T>((resolve, reject) => {
      body.refuse = error => {
        stopWatching();
        this.release(body);
        // Only hanging up makes the parser let go of what it has read.
        request.res!.set('Connection', 'close');
        reject(error);
      };
      request.on('data', onChunk);
      read().then(resolve, reject);
    }).finally(stopWatching);
  }

  private count(request: Request, body: Body, arrived: number): void {
    // The parser keeps nothing past its own limit.
    const bytes = Math.min(arrived, this.mostBytesEach - body.bytes);
    body.bytes += bytes;
    if (body.bytes <= UNCOUNTED_BYTES) return;
    if (this.counted.has(body)) this.heldBytes += bytes;
    else this.holdUntilAnswered(request, body);
    while (this.heldBytes > this.mostBytes) this.costliest().refuse!(noRoom());
  }

  private holdUntilAnswered({socket, res}: Request, body: Body): void {
    this.counted.add(body);
    this.heldBytes += body.bytes;
    const release = () => {
      socket.off('close', release);
      this.release(body);
    };
    res!.once('close', release);
    // A reply that waits behind another on its connection is not told when that closes.
    socket.once('close', release);
  }

  private release(body: Body): void {
    if (this.counted.delete(body)) this.heldBytes -= body.bytes;
  }

  /** The unfinished body that has held the most for the longest. Refusing newcomers instead would let stalled bodies shut everyone out. */
  private costliest(): Body {
    const now = performance.now();
    const cost = ({bytes, startedAt}: Body) => bytes * (now - startedAt);
    return [...this.counted]
      .filter(body => body.refuse)
      .reduce((worst, body) => (cost(body) > cost(worst) ? body : worst));
  }
}
