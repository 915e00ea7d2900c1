import {isAxiosError} from 'axios';

/** The server's error code, `offline` when it never answered, or `internal`. */
export function failureCode(error: unknown): string {
  if (!isAxiosError<{error?: {code?: string}} | null>(error)) return 'internal';
  return error.response
    ? (error.response.data?.error?.code ?? 'internal')
    : 'offline';
}
