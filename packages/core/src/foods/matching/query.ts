import {isArabic} from '../names';
import {flat} from './flatMap';
import type {FoodIndex} from './FoodIndex';
import {mainPart} from './mainPart';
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
  {word, weight: own, describes, negates, isRuledOut}: Term,
  readings: Readings,
  weight = own,
): ReadTerm => ({word, weight, describes, negates, isRuledOut, readings});

const MOST_WORDS = 20;
/** In "Acme Farms, Potato Chips, Sour Cream", the middle part says what it is. */
const PART_WORTH = {maker: 0.35, main: 1, detail: 0.5};
/** Beside a word that we know, a strange one is more often a brand than a bad typo. */
const LEAST_BESIDE_KNOWN = 0.7;

const KIND_WEIGHT = 1.7;
const BESIDE_KIND_WEIGHT = 0.8;
const FORM_WEIGHT = 0.6;
const SAUCES = ['sauce', 'dressing'];
const FULL = ['full', 'كامل', 'كامله'];
const FAT = ['fat', 'دسم'];

const surest = (readings: Readings) => Math.max(0, ...readings.values());

/** A carrot soup that we lack is nearer to any soup than to a carrot. Cracker-coated peanuts are still peanuts. */
function stressKind(terms: Term[], {lists, names}: FoodIndex): Term[] {
  const main = terms.filter(({weight}) => weight >= 1);
  const named = main.filter(({word}) => lists.kinds.has(stem(word)));
  const kind = named.find(({word}) => isArabic(word)) ?? named.at(-1);
  if (!kind) return terms;
  const {word: last} = main.at(-1)!;
  const onlyQualifies =
    last !== kind.word &&
    !isArabic(last) &&
    names.has([last]) &&
    !lists.flavours.has(stem(last));
  if (onlyQualifies) return terms;
  return terms.map(term => ({
    ...term,
    weight:
      term === kind ? KIND_WEIGHT : Math.min(term.weight, BESIDE_KIND_WEIGHT),
  }));
}

/** Duck breast is nearer to duck than to chicken breast. */
function stressSource(terms: Term[], index: FoodIndex): Term[] {
  const main = terms.filter(({weight}) => weight >= 1);
  const forms = main.filter(({word}) => index.lists.forms.has(stem(word)));
  const namesSource =
    forms.length > 0 &&
    main.some(
      term => !forms.includes(term) && index.identify([term.word]).length > 0,
    );
  return namesSource
    ? terms.map(term =>
        forms.includes(term) ? {...term, weight: FORM_WEIGHT} : term,
      )
    : terms;
}

/** A bean and cheese burrito is a burrito, and not beans with something beside them. */
function joinFillings(words: string[], {kinds}: WordLists): string[] {
  return words.includes('and') &&
    words.findIndex(word => kinds.has(stem(word))) === words.length - 1 &&
    words.at(-2) !== 'and'
    ? words.filter(word => word !== 'and')
    : words;
}

/** Spaghetti with pesto sauce is no spaghetti sauce. */
function withoutSauce(words: string[], lists: WordLists): string[] {
  const link = words.findIndex(word => lists.links.has(word));
  return link < 0
    ? words
    : words.filter(
        (word, at) =>
          at <= link + 1 ||
          !SAUCES.includes(word) ||
          !namesAFood(words[at - 1]!, lists),
      );
}

/** The terms of a search, from its comma-separated parts. */
export function readQuery(
  typedParts: string[][],
  index: FoodIndex,
): ReadTerm[] {
  const {vocabulary, lists} = index;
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
  const knows = (word: string) => vocabulary.knows(word);
  const main = mainPart(parts, typedParts[0] ?? [], index);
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
    const readable = withoutSauce(joinFillings(words, lists), lists).filter(
      word => (at < main ? knows : isReadable)(withoutArticle(word)),
    );
    const weighed = stressSource(weighTerms(readable, lists), index);
    for (const term of stressKind(weighed, index)) {
      const weight = worth * term.weight;
      const isFiller = main >= 0 && lists.fillers.has(term.word);
      if (!isFiller && weight > (terms.get(term.word)?.weight ?? 0)) {
        terms.set(term.word, withReadings(term, read(term.word), weight));
      }
    }
  });
  // "Without" has nothing to say once the word after it has been left out.
  return [...terms.values()].filter(
    ({word, negates}, at) =>
      !negates || at < terms.size - 1 || word === last || at === 0,
  );
}

/** "Without milk" and "full fat" name no food, and count only for names that have both words. */
function heedPairs(term: MatchedTerm, at: number, query: MatchedTerm[]) {
  const before = query[at - 1];
  const isBound =
    before &&
    (before.negates || (FULL.includes(before.word) && FAT.includes(term.word)));
  const partner = term.negates ? query[at + 1] : isBound && before;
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

export function matchTerms(
  terms: ReadTerm[],
  {uses, ruledOut}: Names,
): MatchedTerm[] {
  const lookUp = (readings: Readings, among: Names['uses']) =>
    [...readings].map(([meant, confidence]) => ({
      uses: among.get(meant) ?? [],
      confidence,
    }));
  return terms
    .map(({word, weight, describes, negates, isRuledOut, readings}) => {
      let matches = matchesOf.get(readings);
      if (!matches) matchesOf.set(readings, (matches = lookUp(readings, uses)));
      if (isRuledOut) matches = [...lookUp(readings, ruledOut), ...matches];
      return {word, weight, describes, negates, matches};
    })
    .map(heedPairs);
}
