import type {Locale} from '../account';
import {roundTo, type Digits} from '../numbers';
import type {CatalogueFood, Named} from './catalogueData';
import type {Cooking} from './cooking';
import {ENRICHERS, type Enricher, type Variation} from './homeCooking';
import type {Nutrients} from './nutrients';
import {amountWords, nameIn} from './units';

export interface CookingChoice {
  cooking: Cooking;
  /** "Tea without sugar" is plain "Tea" once it has two spoons. */
  name: string;
  per100g: Nutrients;
  /** Such as "Broth, jute leaves, garlic, 1½ teaspoons of ghee". */
  ingredients: string;
}

export interface CookingOffer {
  /** What makes most of the difference. */
  varies: Enricher;
  usual: Cooking;
  choices: CookingChoice[];
}

const INGREDIENTS_NAMED = 3;
const ENRICHER_NAMES: Record<Enricher, Named> = {
  oil: {nameEn: 'oil', nameAr: 'الزيت'},
  ghee: {nameEn: 'ghee', nameAr: 'السمن'},
  butter: {nameEn: 'butter', nameAr: 'الزبدة'},
  sugar: {nameEn: 'sugar', nameAr: 'السكر'},
};
const STATED_SWEETNESS = / (with(out)? sugar|بدون سكر|بالسكر|سادة)$/;
/** Rice is weighed dry for a recipe, and nobody eats it so. */
const STATED_RAWNESS = /^(Uncooked|Raw) | (غير مطبوخة?|نيء|نيئة)$/;

export function nameWhenCooked(
  name: string,
  cooking: Cooking,
  {usual}: Variation,
): string {
  return typeof cooking === 'number' && cooking !== usual
    ? name.replace(STATED_SWEETNESS, '')
    : name;
}

export function describeCooking(
  food: CatalogueFood,
  parts: {food: CatalogueFood; grams: number}[],
  variation: Variation,
  locale: Locale,
  digits: Digits,
): CookingOffer {
  const {varies, usual, choices} = variation;
  const main = parts
    .filter(part => ENRICHERS[part.food.id] !== varies)
    .slice(0, INGREDIENTS_NAMED)
    .map(part =>
      nameIn(part.food, locale)
        .replace(STATED_RAWNESS, '')
        .replace(STATED_SWEETNESS, ''),
    );

  function ingredients(cooking: Cooking): string {
    const spoons = variation.teaspoons(cooking);
    const count = Math.max(0.25, roundTo(2 * spoons) / 2);
    const added = [
      amountWords({count, unit: 'tsp'}, locale, digits),
      locale === 'ar' ? 'من' : 'of',
      nameIn(ENRICHER_NAMES[varies], locale),
    ].join(' ');
    const line = (spoons > 0 ? [...main, added] : main).join(
      locale === 'ar' ? '، ' : ', ',
    );
    return line.slice(0, 1).toUpperCase() + line.slice(1).toLowerCase();
  }

  return {
    varies,
    usual,
    choices: choices.map(cooking => ({
      cooking,
      name: nameWhenCooked(nameIn(food, locale), cooking, variation),
      per100g: variation.per100g(cooking),
      ingredients: ingredients(cooking),
    })),
  };
}
