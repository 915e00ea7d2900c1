import {isArabic} from '../names';
import {flat, flatMap} from './flatMap';
import type {FoodIndex} from './FoodIndex';
import type {Names} from './Names';
import type {MatchedTerm} from './Scoreboard';
import {mendSpaces} from './spaces';
import {stem, withoutArticle} from './spelling';
import {namesAFood, weighTerms, type Term, type WordLists} from './terms';
import type {Readings} from './vocabulary';

export interface ReadTerm extends Term {
  readings: Readings;
}

export const withReadings = (
  {word, weight: own, describes, negates}: Term,
  readings: Readings,
  weight = own,
): ReadTerm => ({word, weight, describes, negates, readings});

const MOST_WORDS = 20;
/** In "Acme Farms, Potato Chips, Sour Cream", the middle part says what it is. */
const PART_WORTH = {maker: 0.35, main: 1, detail: 0.5};
/** Beside a word that we know, a strange one is more often a brand than a bad typo. */
const LEAST_BESIDE_KNOWN = 0.7;

const KIND_WEIGHT = 1.7;
const BESIDE_KIND_WEIGHT = 0.8;

const surest = (readings: Readings) => Math.max(0, ...readings.values());

/** English ends with its main noun, so "Cracker Barrel" is no cracker. */
const headOf = (words: string[]) =>
  words.some(isArabic) ? words : words.slice(-1);

/** A carrot soup that we lack is nearer to any soup than to a carrot. */
function stressKind(terms: Term[], {kinds}: WordLists): Term[] {
  const named = terms.filter(
    ({word, weight}) => weight >= 1 && kinds.has(stem(word)),
  );
  const kind = named.find(({word}) => isArabic(word)) ?? named.at(-1);
  if (!kind) return terms;
  return terms.map(term => ({
    ...term,
    weight:
      term === kind ? KIND_WEIGHT : Math.min(term.weight, BESIDE_KIND_WEIGHT),
  }));
}

/** A bean and cheese burrito is a burrito, and not beans with something beside them. */
function joinFillings(words: string[], {kinds}: WordLists): string[] {
  return words.includes('and') &&
    words.findIndex(word => kinds.has(stem(word))) === words.length - 1 &&
    words.at(-2) !== 'and'
    ? words.filter(word => word !== 'and')
    : words;
}

/** The terms of a search, from its comma-separated parts. */
export function readQuery(
  typedParts: string[][],
  index: FoodIndex,
): ReadTerm[] {
  const {vocabulary, names, lists} = index;
  let room = MOST_WORDS;
  const parts = typedParts.map(words => {
    const kept = words.slice(0, room);
    room -= kept.length;
    return mendSpaces(kept, vocabulary);
  });
  const all = flat(parts);
  const last = withoutArticle(all.at(-1) ?? '');
  const read = (word: string) =>
    vocabulary.read(word, word === last ? 'unfinished' : 'loose');
  const naming = (words: string[]) =>
    words.map(withoutArticle).filter(word => namesAFood(word, lists));
  const knows = (word: string) => vocabulary.knows(word);

  const [first = -1, second] = flatMap(parts, (words, at) =>
    naming(words).some(knows) ? [at] : [],
  );
  const opening = naming(typedParts[0] ?? []);
  const hasKind = (words: string[] = []) =>
    naming(words).some(word => lists.kinds.has(stem(word)));
  // "Olive Garden" has two words that we know, and is still no food.
  const isStrange = () =>
    opening.some(word => !knows(word) && !names.has([word])) ||
    (opening.length === 2 && index.identify(opening).length === 0);
  const opensWithMaker =
    first === 0 &&
    second !== undefined &&
    (opening.every(word => lists.categories.has(word)) ||
      (isStrange() && (!hasKind(headOf(opening)) || hasKind(parts[second]))));
  const main = opensWithMaker ? second : first;
  const isReadable = (word: string) =>
    main < 0 ||
    all.length <= 2 ||
    !namesAFood(word, lists) ||
    surest(read(word)) >= LEAST_BESIDE_KNOWN;

  const terms = new Map<string, ReadTerm>();
  (main < 0 ? [all] : parts).forEach((words, at) => {
    const worth =
      PART_WORTH[
        at < main ? 'maker' : at === main || main < 0 ? 'main' : 'detail'
      ];
    const readable = joinFillings(words, lists).filter(word =>
      (at < main ? knows : isReadable)(withoutArticle(word)),
    );
    for (const term of stressKind(weighTerms(readable, lists), lists)) {
      const weight = worth * term.weight;
      const isFiller = main >= 0 && lists.fillers.has(term.word);
      if (!isFiller && weight > (terms.get(term.word)?.weight ?? 0)) {
        terms.set(term.word, withReadings(term, read(term.word), weight));
      }
    }
  });
  return [...terms.values()];
}

/** In "tea without milk", the last two words name no food, and count only for names that have both. */
function heedNegation(term: MatchedTerm, at: number, query: MatchedTerm[]) {
  const before = query[at - 1];
  const partner = term.negates ? query[at + 1] : before?.negates && before;
  if (!partner) return term;
  const names = new Set(
    partner.matches.flatMap(({uses}) => uses.map(use => use.name)),
  );
  const matches = term.matches.map(({uses, confidence}) => ({
    uses: uses.filter(use => names.has(use.name)),
    confidence,
  }));
  return {...term, matches, describes: true};
}

/** A word's readings are remembered, and its matches last as long. */
const matchesOf = new WeakMap<Readings, MatchedTerm['matches']>();

export function matchTerms(terms: ReadTerm[], {uses}: Names): MatchedTerm[] {
  return terms
    .map(({word, weight, describes, negates, readings}) => {
      let matches = matchesOf.get(readings);
      if (!matches) {
        matches = [...readings].map(([meant, confidence]) => ({
          uses: uses.get(meant) ?? [],
          confidence,
        }));
        matchesOf.set(readings, matches);
      }
      return {word, weight, describes, negates, matches};
    })
    .map(heedNegation);
}
