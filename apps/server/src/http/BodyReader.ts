import {finished} from 'node:stream';
import type {Request} from 'express';
import {MB} from '../disk';
import {HttpError} from './errors';

export const BODY_TIMING = {silentMs: 20_000, wholeMs: 60_000};
// No more than its connection costs anyway, so an everyday call is never turned away.
const UNCOUNTED_BYTES = 16 * 1024;
// About what a Buffer costs beyond its bytes, which matters when a body comes a byte at a time.
const CHUNK_OVERHEAD_BYTES = 256;

interface BodyKind {
  what: string;
  tooLargeCode: string;
  mostBytes: number;
  /** For all the bodies of this kind that the process holds at once. */
  bytesInFlight: number;
}

interface Body {
  heldBytes: number;
  startedAt: number;
  /** Undefined once the body has arrived. */
  hangUp?: (error: HttpError) => void;
}

const invalid = (message: string) =>
  new HttpError(400, 'invalid_request', message);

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

/**
 * Bounds the memory that bodies hold until they are answered, and the time they take to arrive.
 * Express's parsers cannot be made to let go of a body before its connection has closed.
 */
export class BodyReader {
  private readonly counted = new Set<Body>();
  private heldBytes = 0;

  constructor(private readonly kind: BodyKind) {}

  async read(request: Request): Promise<Buffer> {
    const {'content-length': length, 'content-encoding': encoding} =
      request.headers;
    if (Number(length) > this.kind.mostBytes) throw this.tooLarge();
    if (encoding && encoding !== 'identity')
      throw invalid('Send the body without a Content-Encoding.');
    return Buffer.concat(await this.receive(request));
  }

  private receive(request: Request): Promise<Buffer[]> {
    return new Promise((resolve, reject) => {
      const chunks: Buffer[] = [];
      let received = 0;
      const body: Body = {heldBytes: 0, startedAt: performance.now(), hangUp};
      const silence = setTimeout(() => hangUp(tooSlow()), BODY_TIMING.silentMs);

      const stop = () => {
        body.hangUp = undefined;
        clearTimeout(silence);
        request.off('data', onChunk);
        return chunks.splice(0);
      };
      const refuse = (error: HttpError) => {
        stop();
        this.release(body);
        reject(error);
      };
      function hangUp(error: HttpError) {
        request.pause().res!.set('Connection', 'close');
        refuse(error);
      }
      const onChunk = (chunk: Buffer) => {
        received += chunk.length;
        if (received > this.kind.mostBytes) return refuse(this.tooLarge());
        if (performance.now() - body.startedAt > BODY_TIMING.wholeMs)
          return hangUp(tooSlow());
        silence.refresh();
        chunks.push(chunk);
        this.count(request, body, chunk.length + CHUNK_OVERHEAD_BYTES);
      };

      finished(request.on('data', onChunk), error =>
        error ? refuse(invalid('The body was cut short.')) : resolve(stop()),
      );
    });
  }

  private tooLarge(): HttpError {
    const {tooLargeCode, what, mostBytes} = this.kind;
    return new HttpError(
      413,
      tooLargeCode,
      `The limit for ${what} is ${mostBytes / MB} MB.`,
    );
  }

  private count(request: Request, body: Body, bytes: number): void {
    body.heldBytes += bytes;
    if (body.heldBytes <= UNCOUNTED_BYTES) return;
    if (this.counted.has(body)) this.heldBytes += bytes;
    else this.holdUntilAnswered(request, body);
    while (this.heldBytes > this.kind.bytesInFlight)
      this.costliest().hangUp!(noRoom());
  }

  private holdUntilAnswered({socket, res}: Request, body: Body): void {
    this.counted.add(body);
    this.heldBytes += body.heldBytes;
    const release = () => {
      socket.off('close', release);
      this.release(body);
    };
    res!.once('close', release);
    // A reply that waits behind another on its connection is not told when that closes.
    socket.once('close', release);
  }

  private release(body: Body): void {
    if (this.counted.delete(body)) this.heldBytes -= body.heldBytes;
  }

  /** The unfinished body that has held the most for the longest. Refusing newcomers instead would let stalled bodies shut everyone out. */
  private costliest(): Body {
    const now = performance.now();
    const cost = (body: Body) => body.heldBytes * (now - body.startedAt);
    return [...this.counted]
      .filter(body => body.hangUp)
      .reduce((worst, body) => (cost(body) > cost(worst) ? body : worst));
  }
}
