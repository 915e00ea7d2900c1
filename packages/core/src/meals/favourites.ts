import {plainDigits} from '../numbers';
import type {Favourite, Serving} from '../records';

/** The same for names that differ only in case, spacing, vowel marks or common Arabic spellings. */
export function servingKey({name}: Pick<Serving, 'name'>): string {
  return plainDigits(name)
    .toLowerCase()
    .replace(/[\u064b-\u0652\u0640]/g, '')
    .replace(/[أإآ]/g, 'ا')
    .replace(/ى/g, 'ي')
    .replace(/ة/g, 'ه')
    .replace(/\s+/g, ' ')
    .trim();
}

/** One of each food, as last saved: two phones may have starred the same one. */
export function distinctFavourites(
  favourites: readonly Favourite[],
): Favourite[] {
  const oldestFirst = [...favourites].sort(
    (a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt),
  );
  return [
    ...new Map(oldestFirst.map(one => [servingKey(one), one])).values(),
  ].reverse();
}
