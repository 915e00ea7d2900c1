import {isAxiosError} from 'axios';

type Refusal = {error?: {code?: string}} | string | null;

/** A request for text gets its refusal as text too. */
const codeIn = (body: Refusal) =>
  typeof body === 'string'
    ? /^\{"error":\{"code":"(\w+)"/.exec(body)?.[1]
    : body?.error?.code;

/** The server's error code, `offline` when it never answered, or `internal`. */
export function failureCode(error: unknown): string {
  if (!isAxiosError<Refusal>(error)) return 'internal';
  return error.response
    ? (codeIn(error.response.data) ?? 'internal')
    : 'offline';
}
