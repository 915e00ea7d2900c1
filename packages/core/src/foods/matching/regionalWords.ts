import type {RegionalWord} from '../catalogueData';
import {cuisineOf} from '../regions';
import type {FoodIndex} from './FoodIndex';
import type {Names} from './Names';
import {withoutArticle} from './spelling';
import {namesAFood} from './terms';

const DEFAULT_KINDS = ['بلدي', 'عربي', 'ابيض'];

/** What tells how a person uses a word. */
export interface Speaker {
  /** A two-letter country. */
  region?: string | undefined;
  /** The plain names, in both languages, of what they have eaten, latest first. */
  eaten: string[];
}

function meaningFor({region = '', eaten}: Speaker, meanings: RegionalWord[]) {
  const usedIn = (place?: string) =>
    meanings.find(({places}) => place && places.includes(place));
  const begins = (name: string) =>
    meanings.find(({means}) => ` ${name} `.includes(` ${means.join(' ')} `));
  return (
    usedIn(region.toLowerCase()) ??
    usedIn(cuisineOf(region)) ??
    begins(eaten.find(begins) ?? '') ??
    meanings[0]!
  );
}

/** The لبن of "قهوة باللبن" is milk in any country, since only that makes a name. */
function asInAName(words: string[], regional: RegionalWord[], names: Names) {
  for (const {word, means} of regional) {
    const at = words.findIndex(each =>
      [word, `ب${word}`].includes(withoutArticle(each)),
    );
    if (at < 0 || means.length > 1) continue;
    const meant = words.map((each, place) => (place === at ? means[0]! : each));
    if (names.has(meant) && !names.has(words)) return meant;
  }
  return words;
}

/** Rewords a food that goes by country, such as لبن, when no other word settles it. */
export function inPlainTerms(
  words: string[],
  speaker: Speaker,
  regional: RegionalWord[],
  {lists, names}: FoodIndex,
): string[] {
  const [word, ...others] = words
    .map(withoutArticle)
    .filter(each => namesAFood(each, lists));
  const meanings = regional.filter(meaning => meaning.word === word);
  if (others.length > 0) return asInAName(words, regional, names);
  if (meanings.length === 0) return words;
  const said = words.filter(each => !lists.fillers.has(withoutArticle(each)));
  if (said.length > 1 && names.has(said)) return words;
  const {means} = meaningFor(speaker, meanings);
  // عيش is baladi bread, but عيش شامي is not.
  const meant =
    said.length > 1
      ? means.filter(each => !DEFAULT_KINDS.includes(each))
      : means;
  return said.flatMap(each => (withoutArticle(each) === word ? meant : each));
}
