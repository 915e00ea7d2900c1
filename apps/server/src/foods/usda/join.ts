import {
  isArabic,
  plainWords,
  type CatalogueFood,
  type Food,
  type Locale,
  type Portion,
} from '@wellness/core';

const ARABIC_MEASURES = new Map([
  ['serving', 'حصة'],
  ['cup', 'كوب'],
  ['piece', 'قطعة'],
  ['slice', 'شريحة'],
]);
const REFERENCE_PORTION: Portion = {
  unit: 'serving',
  name: 'serving',
  grams: 100,
};

/**
 * USDA reads English only, and takes punctuation for search operators. An
 * Arabic query travels as the English name of our best match.
 */
export function usdaQuery(query: string, best?: CatalogueFood): string {
  const english = isArabic(query) ? (best?.nameEn ?? '') : query;
  const words = plainWords(english).filter(word => /^[a-z\d]+$/.test(word));
  // The first letters of a word would spend the hourly allowance on noise.
  return words.some(word => word.length > 2 || /[a-z]\d/.test(word))
    ? words.join(' ')
    : '';
}

function portionsIn(locale: Locale, portions: Portion[]): Portion[] {
  const named = portions.flatMap(({unit, name, grams}) => {
    const shown = locale === 'ar' ? ARABIC_MEASURES.get(name) : name;
    return shown ? {unit, name: shown, grams} : [];
  });
  return named.length > 0 ? named : portionsIn(locale, [REFERENCE_PORTION]);
}

/** USDA's foods go after ours, less those already listed under the same id or name. */
export function joinUsda(ours: Food[], usda: Food[], locale: Locale): Food[] {
  const joined = [...ours];
  for (const food of usda) {
    const name = food.name.toLowerCase();
    const listed = joined.some(
      other => other.fdcId === food.fdcId || other.name.toLowerCase() === name,
    );
    if (!listed) {
      joined.push({...food, portions: portionsIn(locale, food.portions)});
    }
  }
  return joined;
}
