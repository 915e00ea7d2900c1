import {
  analysisReplySchema,
  type Disclosure,
  type Locale,
} from '@wellness/core';
import {isAxiosError} from 'axios';
import {http} from './http';

export async function fetchDisclosure(locale: Locale) {
  return (
    await http.get<Disclosure>('/meals/disclosure', {
      params: {locale},
      anonymous: true,
    })
  ).data;
}

/** Null means that the photo shows no food. It waits until `signal` says to stop. */
export async function uploadForAnalysis(
  jpeg: ArrayBuffer,
  locale: Locale,
  signal: AbortSignal,
) {
  const {data} = await http.post<unknown>('/meals/analyze', jpeg, {
    params: {locale},
    headers: {'Content-Type': 'image/jpeg'},
    timeout: 0,
    signal,
  });
  return analysisReplySchema.parse(data);
}

/** How long a busy server asks to be left before the photo is sent again. Null for any other failure. */
export function pauseAskedMs(error: unknown): number | null {
  const reply = isAxiosError(error) ? error.response : undefined;
  const seconds = Number(reply?.headers['retry-after']);
  return reply?.status === 503 && seconds >= 0
    ? 1000 * Math.max(1, seconds)
    : null;
}
