import {LIMITS, sum} from '@wellness/core';
import type {CatalogueFood} from '../catalogue';
import {mendSpaces} from './spaces';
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
/** What a term is worth when only another name of the same food has it. */
const FROM_OTHER_NAME = 0.7;
/** The part of a score that goes to having no words beyond the query's. */
const PLAINNESS = 0.3;
const LEAST_SHARE_OF_BEST = 0.5;

/** People add the kind of food to its name: "cashew nuts", "سمك سردين". */
const GROUP_WORDS: Partial<Record<CatalogueFood['group'], string>> = {
  fruit: 'fruit فاكهة',
  bread: 'bread خبز',
  meat: 'meat لحم',
  fish: 'fish سمك',
  nut: 'nuts مكسرات',
  drink: 'drink مشروب شراب',
  salad: 'salad سلطة',
  soup: 'soup شوربة',
  bakery: 'pastry معجنات',
  sweet: 'dessert حلويات حلى',
};

export class FoodIndex {
  private readonly uses: Map<string, Use[]>;
  private readonly vocabulary: Vocabulary;
  private readonly byName: Map<string, number>;

  constructor(
    private readonly foods: CatalogueFood[],
    private readonly lists: WordLists,
  ) {
    const names = foods.flatMap(({nameEn, nameAr, aliases, group}, food) => [
      ...[nameEn, nameAr].map(text => ({text, food, worth: 1})),
      // A food's own name beats the same words as another's alias.
      ...aliases.map(text => ({text, food, worth: 0.99})),
      {text: GROUP_WORDS[group] ?? '', food, worth: 0},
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
    this.byName = new Map(
      foods.flatMap(({nameEn, nameAr}, food) =>
        [nameEn, nameAr].map(
          name => [nameKey(plainWords(name)), food] as const,
        ),
      ),
    );
    this.uses = groupBy(uses, use => [use.word]);
    this.vocabulary = new Vocabulary(this.uses, lists.synonyms);
  }

  search(query: string, limit: number): CatalogueFood[] {
    const words = plainWords(query.slice(0, LIMITS.nameLength)).slice(
      0,
      MOST_WORDS,
    );
    const terms = weighTerms(mendSpaces(words, this.vocabulary), this.lists);
    const scores = this.scoreFoods(terms);
    const least = Math.max(...scores.values()) * LEAST_SHARE_OF_BEST;
    // Only word order tells milk chocolate from chocolate milk.
    const named = this.byName.get(nameKey(words));
    if (named !== undefined) scores.set(named, Infinity);
    return [...scores]
      .filter(entry => entry[1] >= least)
      .sort((a, b) => b[1] - a[1] || a[0] - b[0])
      .slice(0, limit)
      .map(([food]) => this.foods[food]!);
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

function nameKey(words: string[]): string {
  return words.map(withoutArticle).join(' ');
}
