import {
  estimateReplySchema,
  type Disclosure,
  type Locale,
} from '@wellness/core';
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
  return estimateReplySchema.parse(data);
}
