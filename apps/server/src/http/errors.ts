/** A refusal that reaches the client as `{error: {code, message}}`. */
export class HttpError extends Error {
  readonly retryAfterSeconds?: number;

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    options?: ErrorOptions & {retryAfterSeconds?: number},
  ) {
    super(message, options);
    this.retryAfterSeconds = options?.retryAfterSeconds;
  }
}
