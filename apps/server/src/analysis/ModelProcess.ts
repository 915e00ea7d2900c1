import {fork, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {HttpError} from '../http/errors';
import {packagePath} from '../paths';
import type {Seen} from './analyser';
import type {Box} from './photo';
import type {IfQuiet} from './WaitingLine';

/** A photo, or the close-up that the worker asked for. No pixels means that it must do without. */
export interface ServerMessage {
  pixels?: Uint8Array;
}

type Answer = {type: 'seen'; seen: Seen} | {type: 'zoom'; box: Box};

export type WorkerMessage =
  | {type: 'progress'; line: string}
  | {type: 'ready'}
  | {type: 'failed'; cause: string}
  | Answer;

const TIMING = {firstRetryMs: 1000, longestRetryMs: 600_000, stuckMs: 60_000};

const loading = (stage: string) =>
  new HttpError(
    503,
    'model_loading',
    `The photo model is not ready yet: ${stage}.`,
  );

const stopped = () =>
  new HttpError(
    502,
    'analysis_failed',
    'The photo model stopped while reading this photo.',
  );

/**
 * Keeps the model running in a process of its own, where it can have a low
 * priority and a native crash cannot take the server down. One photo at a time.
 */
export class ModelProcess {
  private child?: ChildProcess;
  /** Why photos are refused now; undefined while the model is ready. */
  private refusal?: HttpError = loading('starting');
  private waiting?: {
    resolve(answer: Answer): void;
    reject(error: Error): void;
  };
  private retry?: NodeJS.Timeout;
  private failures = 0;
  private closed = false;

  constructor(
    private readonly script: URL,
    private readonly modelDir: string,
    private readonly report: (line: string) => void,
    private readonly timing = TIMING,
  ) {}

  start(): void {
    if (this.child || this.closed) return;
    let cause: string | undefined;
    this.child = fork(this.script, [this.modelDir], {
      cwd: packagePath(),
      execArgv: this.script.pathname.endsWith('.ts') ? ['--import', 'tsx'] : [],
      serialization: 'advanced',
    })
      .on('message', (message: WorkerMessage) => {
        if (message.type === 'failed') cause = message.cause;
        else this.receive(message);
      })
      .on('error', error => (cause ??= error.message))
      .on('close', (code, signal) =>
        this.recover(cause ?? `its process stopped (${signal ?? code})`),
      );
  }

  /** `render` gives the photo, or a part of it, as the model takes it. */
  async read(
    render: (box?: Box) => Promise<Uint8Array>,
    ifQuiet: IfQuiet,
  ): Promise<Seen> {
    const pixels = await render();
    if (this.refusal) throw this.refusal;
    const child = this.child!;
    let answer = await this.ask(child, {pixels});
    while (answer.type === 'zoom') {
      const {box} = answer;
      // The worker waits for a reply, so it gets one even if the close-up fails.
      const closer = await ifQuiet(async () =>
        this.ask(child, {pixels: await render(box).catch(() => undefined)}),
      );
      answer = closer ?? (await this.ask(child, {}));
    }
    return answer.seen;
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.retry);
    if (this.child?.kill('SIGKILL')) await once(this.child, 'close');
  }

  private async ask(
    child: ChildProcess,
    message: ServerMessage,
  ): Promise<Answer> {
    if (child !== this.child) throw stopped();
    const watchdog = setTimeout(
      () => child.kill('SIGKILL'),
      this.timing.stuckMs,
    );
    try {
      return await new Promise((resolve, reject) => {
        this.waiting = {resolve, reject};
        // A send fails only when the process has gone, which 'close' reports.
        child.send(message, () => {});
      });
    } finally {
      clearTimeout(watchdog);
      this.waiting = undefined;
    }
  }

  private receive(message: Exclude<WorkerMessage, {type: 'failed'}>): void {
    if (message.type === 'seen' || message.type === 'zoom') {
      this.failures = 0;
      this.waiting?.resolve(message);
    } else if (message.type === 'ready') {
      this.refusal = undefined;
      this.report('Photo model: ready');
    } else {
      this.refusal &&= loading(message.line);
      this.report(`Photo model: ${message.line}`);
    }
  }

  private recover(cause: string): void {
    this.child = undefined;
    this.refusal = new HttpError(
      503,
      'model_unavailable',
      `The photo model is unavailable: ${cause}.`,
    );
    this.waiting?.reject(stopped());
    if (this.closed) return;

    const {firstRetryMs, longestRetryMs} = this.timing;
    const delay = Math.min(firstRetryMs * 4 ** this.failures++, longestRetryMs);
    this.report(
      `${this.refusal.message} Search and manual entry still work. Trying again in ${Math.ceil(delay / 1000)} s.`,
    );
    this.retry = setTimeout(() => this.start(), delay);
  }
}
