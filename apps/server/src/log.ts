import {pino, type Logger} from 'pino';
import type {Settings} from './settings';

export type Print = (line: string) => void;

/** An error's message can quote a user's data, so only its kind and place are kept. */
function withoutMessage(error: unknown): object {
  if (!(error instanceof Error)) return {type: typeof error};
  const {code, responseCode} = error as {
    code?: unknown;
    responseCode?: unknown;
  };
  return {
    type: error.constructor.name,
    code,
    responseCode,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
    cause: error.cause && withoutMessage(error.cause),
  };
}

export function createLog(level: Settings['LOG_LEVEL'], print: Print): Logger {
  return pino(
    {
      level,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: {error: withoutMessage},
    },
    {write: line => print(line.trimEnd())},
  );
}
