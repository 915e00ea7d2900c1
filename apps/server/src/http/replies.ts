import {STATUS_CODES} from 'node:http';
import type {ErrorRequestHandler, Request, RequestHandler} from 'express';
import type {Logger} from 'pino';
import {HttpError} from './errors';

/** The route's pattern, never its address, which can hold search words. */
function describeRoute(request: Request): string {
  const route = request.route as {path: string} | undefined;
  return `${request.method} ${route?.path ?? '(other)'}`;
}

export function logReplies(log: Logger): RequestHandler {
  return (request, response, next) => {
    const start = performance.now();
    response.on('finish', () =>
      log.debug({
        route: describeRoute(request),
        status: response.statusCode,
        ms: Math.round(performance.now() - start),
      }),
    );
    next();
  };
}

export const notFound: RequestHandler = () => {
  throw new HttpError(404, 'not_found', 'There is nothing at this address.');
};

function asHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  // Express marks what is the client's fault, such as a broken path or range.
  const status = (error as {status?: number} | null)?.status ?? 500;
  return status >= 400 && status < 500
    ? new HttpError(status, 'invalid_request', `${STATUS_CODES[status]}.`)
    : new HttpError(500, 'internal', 'Something went wrong on the server.');
}

export function replyWithError(log: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const {status, code, message, retryAfterSeconds} = asHttpError(error);
    if (status >= 500) log.error({route: describeRoute(request), error}, code);
    if (response.headersSent) return void response.destroy();
    if (retryAfterSeconds)
      response.set('Retry-After', String(retryAfterSeconds));
    response
      .status(status)
      .type('json')
      .set('Cache-Control', 'no-store')
      .json({error: {code, message}});
  };
}
