import type {CatalogueData, WordRole} from '../catalogueData';
import {isArabic} from '../names';
import {stem, withoutArticle} from './spelling';

export interface Term {
  word: string;
  /** How much the word says about which food is meant. */
  weight: number;
  /** It describes a food, as "grilled" does, and names none. */
  describes: boolean;
  /** It rules out the next word, as "without" does. */
  negates?: boolean;
  isRuledOut?: boolean;
}

const WEIGHT = {head: 1.25, other: 1, description: 0.45, accompaniment: 0.5};
const NOT = 'غير';

export function readWordLists(rows: CatalogueData['words']) {
  const listed = (role: WordRole) =>
    rows
      .filter(row => row.role === role)
      .map(row => row.words.map(withoutArticle));
  return {
    synonyms: listed('synonyms'),
    fillers: new Set(listed('filler').flat()),
    descriptions: new Set(listed('description').flat()),
    links: new Set(listed('link').flat()),
    categories: new Set(listed('category').flat()),
    kinds: new Set(
      [...listed('kind'), ...listed('flavoured')].flat().map(stem),
    ),
    forms: new Set(listed('form').flat().map(stem)),
    flavours: new Set(listed('flavour').flat().map(stem)),
    flavoured: new Set(listed('flavoured').flat().map(stem)),
    restricted: new Set(listed('restricted').flat()),
  };
}

export type WordLists = ReturnType<typeof readWordLists>;

const isNumber = (word: string) => /^\d+$/.test(word);

export const namesAFood = (
  word: string,
  {fillers, descriptions, links}: WordLists,
) =>
  !(
    fillers.has(word) ||
    descriptions.has(word) ||
    links.has(word) ||
    isNumber(word)
  );

export const weightOf = (terms: Term[]) =>
  terms.reduce((total, term) => total + term.weight, 0);

/** In "a slice of mango cake with cream", cake counts most, then mango, then cream. */
export function weighTerms(
  words: string[],
  lists: WordLists,
  keepFillers = false,
): Term[] {
  const terms: Term[] = [];
  let head: Term | undefined;
  let accompanies = false;
  for (const written of words) {
    const word = withoutArticle(written);
    const before = terms.at(-1);
    // As one word, like "uncooked", or cooked rice would find أرز غير مطبوخ.
    if (before?.word === NOT && lists.descriptions.has(word)) {
      before.word += word;
      continue;
    }
    const links = lists.links.has(word);
    if (head && (links || /^[وب]ال../.test(written))) accompanies = true;
    // "Family" says nothing in the catalogue, but it does in someone's "Family pie".
    const fills = lists.fillers.has(word);
    const describes = fills || lists.descriptions.has(word) || isNumber(word);
    if ((fills && !keepFillers) || (links && !describes)) continue;
    const weight =
      (describes ? WEIGHT.description : WEIGHT.other) *
      (accompanies ? WEIGHT.accompaniment : 1);
    const isRuledOut = before?.negates;
    const term = {word, weight, describes, negates: links, isRuledOut};
    terms.push(term);
    // English ends a compound with its main noun, and Arabic starts with it.
    if (!describes && !accompanies && (!head || !isArabic(word))) head = term;
  }
  if (head) head.weight = WEIGHT.head;
  // "can" alone is no filler: it is the start of "cantaloupe".
  return terms.length > 0
    ? terms
    : words.map(word => ({word, weight: WEIGHT.other, describes: false}));
}
