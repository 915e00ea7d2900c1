import {sum} from '@wellness/core';
import type {CatalogueFood} from '../catalogue';
import {plainWords, withoutArticle} from './spelling';
import {weighTerms, type Term, type WordLists} from './terms';
import {groupBy, Vocabulary} from './vocabulary';

/** A word in one of a food's names or aliases. Foods and names are numbered. */
interface Use {
  word: string;
  food: number;
  name: number;
  /** The word's part of the name's weight. */
  share: number;
}

interface NameMatch {
  food: number;
  /** For each query term, how sure the match is, and how much of the name it explains. */
  confidences: number[];
  shares: number[];
}

const MOST_WORDS = 16;
const SHORTEST_COMPOUND_PART = 3;
/** What a term is worth when only another name of the same food has it. */
const FROM_OTHER_NAME = 0.7;
/** The part of a score that goes to having no words beyond the query's. */
const PLAINNESS = 0.3;
const LEAST_SHARE_OF_BEST = 0.5;

export class FoodIndex {
  private readonly uses: Map<string, Use[]>;
  private readonly vocabulary: Vocabulary;

  constructor(
    private readonly foods: CatalogueFood[],
    private readonly lists: WordLists,
  ) {
    const names = foods.flatMap(({nameEn, nameAr, aliases}, food) => [
      ...[nameEn, nameAr].map(text => ({text, food, worth: 1})),
      // A food's own name beats the same words as another's alias.
      ...aliases.map(text => ({text, food, worth: 0.99})),
    ]);
    const uses = names.flatMap(({text, food, worth}, name) => {
      const terms = weighTerms(plainWords(text), lists);
      const total = sum(terms.map(term => term.weight));
      return terms.map(({word, weight}) => ({
        word,
        food,
        name,
        share: (worth * weight) / total,
      }));
    });
    this.uses = groupBy(uses, use => [use.word]);
    this.vocabulary = new Vocabulary(this.uses, lists.synonyms);
  }

  search(query: string, limit: number): CatalogueFood[] {
    const words = this.mendSpaces(plainWords(query).slice(0, MOST_WORDS));
    const scores = this.scoreFoods(weighTerms(words, this.lists));
    const least = Math.max(...scores.values()) * LEAST_SHARE_OF_BEST;
    return [...scores]
      .filter(entry => entry[1] >= least)
      .sort((a, b) => b[1] - a[1] || a[0] - b[0])
      .slice(0, limit)
      .map(([food]) => this.foods[food]!);
  }

  /** Joins "water melon" and splits "icecream". */
  private mendSpaces(words: string[]): string[] {
    const knows = (word: string) => this.vocabulary.knows(withoutArticle(word));
    const mended: string[] = [];
    for (const word of words) {
      const previous = mended.at(-1);
      if (previous && word.length > 2 && knows(previous + word)) {
        mended[mended.length - 1] = previous + word;
      } else {
        mended.push(...splitCompound(word, knows));
      }
    }
    return mended;
  }

  private matchNames(terms: Term[]) {
    const names = new Map<number, NameMatch>();
    const foods = new Map<number, number[]>();
    const zeros = () => terms.map(() => 0);
    terms.forEach((term, at) => {
      const readings = this.vocabulary.read(term.word, at === terms.length - 1);
      for (const [word, confidence] of readings) {
        for (const {food, name, share} of this.uses.get(word) ?? []) {
          let match = names.get(name);
          if (!match) {
            match = {food, confidences: zeros(), shares: zeros()};
            names.set(name, match);
          }
          if (confidence <= match.confidences[at]!) continue;
          match.confidences[at] = confidence;
          match.shares[at] = share;
          const best = foods.get(food) ?? zeros();
          best[at] = Math.max(best[at]!, confidence);
          foods.set(food, best);
        }
      }
    });
    return {names, foods};
  }

  private scoreFoods(terms: Term[]): Map<number, number> {
    const {names, foods} = this.matchNames(terms);
    const onlyDescribes = terms.every(term => term.describes);
    const scores = new Map<number, number>();
    for (const {food, confidences, shares} of names.values()) {
      const inAnyName = foods.get(food)!;
      let found = 0;
      let namesTheFood = onlyDescribes;
      terms.forEach(({weight, describes}, at) => {
        const confidence = confidences[at]!;
        found +=
          weight * Math.max(confidence, FROM_OTHER_NAME * inAnyName[at]!);
        namesTheFood ||= confidence > 0 && !describes;
      });
      const unexplained = Math.max(0, 1 - sum(shares));
      const score = found * (1 - PLAINNESS * unexplained);
      if (namesTheFood && score > (scores.get(food) ?? 0)) {
        scores.set(food, score);
      }
    }
    return scores;
  }
}

function splitCompound(word: string, knows: (word: string) => boolean) {
  if (knows(word)) return [word];
  const last = word.length - SHORTEST_COMPOUND_PART;
  for (let at = SHORTEST_COMPOUND_PART; at <= last; at++) {
    const parts = [word.slice(0, at), word.slice(at)];
    if (parts.every(knows)) return parts;
  }
  return [word];
}
