import type {FoodSearchReply, Locale} from '@wellness/core';
import {http} from './http';

export async function searchFoods(
  query: string,
  locale: Locale,
  signal: AbortSignal,
) {
  return (
    await http.get<FoodSearchReply>('/foods/search', {
      params: {query, locale},
      signal,
    })
  ).data;
}
