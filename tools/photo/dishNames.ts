import {loadFoodCatalogue} from '../../apps/server/src/foods/catalogue';
import {searchCatalogue} from '../../apps/server/src/foods/search';

const wordsOf = (name: string) =>
  (name.toLowerCase().match(/\p{L}+/gu) ?? []).map(word =>
    word.replace(/s$/, ''),
  );

/**
 * The foods that count as right for a label: those whose English name has all
 * its words, or that have it as an alias. Failing that, search's first hit
 * stands in, which finds other spellings.
 */
export function foodsNamed(label: string): {ids: string[]; bySearch: boolean} {
  const words = wordsOf(label);
  const named = loadFoodCatalogue().filter(
    ({nameEn, aliases}) =>
      words.every(word => wordsOf(nameEn).includes(word)) ||
      aliases.some(alias => wordsOf(alias).join() === words.join()),
  );
  const bySearch = named.length === 0;
  return {
    ids: (bySearch ? searchCatalogue(label, 1) : named).map(food => food.id),
    bySearch,
  };
}
