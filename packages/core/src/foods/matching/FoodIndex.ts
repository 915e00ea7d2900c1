import {LIMITS} from '../../limits';
import {sum} from '../../numbers';
import type {CatalogueFood} from '../catalogueData';
import {plainWords} from '../names';
import {groupBy} from './groupBy';
import {Scoreboard, type MatchedTerm, type Use} from './Scoreboard';
import {mendSpaces} from './spaces';
import {weighTerms, type Term, type WordLists} from './terms';
import {Vocabulary} from './vocabulary';
import {WholeNames} from './wholeNames';

const MOST_WORDS = 10;
const LEADERS = 2;
const LEAST_SHARE_OF_BEST = 0.5;
/** A food's own name beats the same words as another's alias. */
const ALIAS_WORTH = 0.99;
/** Only word order tells milk chocolate from chocolate milk. */
const OWN_NAME_WORTH = 1.01;
/** A name one slip from the query moves this far towards this share of a perfect score. */
const NEAR_NAME = {pull: 0.7, likeness: 0.88};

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

const weightOf = (terms: Term[]) => sum(terms.map(term => term.weight));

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

export class FoodIndex {
  private readonly uses: Map<string, Use[]>;
  private readonly vocabulary: Vocabulary;
  private readonly wholeNames: WholeNames;
  private readonly scoreboard: Scoreboard;

  constructor(
    private readonly foods: CatalogueFood[],
    private readonly lists: WordLists,
  ) {
    const names = foods.flatMap(({nameEn, nameAr, aliases}, food) =>
      [nameEn, nameAr, ...aliases].map((text, at) => ({
        food,
        words: plainWords(text),
        isAlias: at > 1,
      })),
    );
    const texts = [
      ...names.map(name => ({...name, worth: name.isAlias ? ALIAS_WORTH : 1})),
      ...foods.map(({group}, food) => ({
        food,
        words: plainWords(GROUP_WORDS[group] ?? ''),
        worth: 0,
      })),
    ];
    const uses = texts.flatMap(({words, food, worth}, name) => {
      const terms = weighTerms(words, lists);
      return terms.map(({word, weight}) => ({
        word,
        food,
        name,
        share: (worth * weight) / weightOf(terms),
      }));
    });
    this.uses = groupBy(uses, use => [use.word]);
    this.vocabulary = new Vocabulary(this.uses, lists.synonyms);
    this.wholeNames = new WholeNames(names);
    this.scoreboard = new Scoreboard(foods.length, texts.length);
  }

  search(text: string, limit: number): CatalogueFood[] {
    const words = plainWords(text.slice(0, LIMITS.nameLength));
    const terms = weighTerms(
      mendSpaces(words.slice(0, MOST_WORDS), this.vocabulary),
      this.lists,
    );
    const query = terms
      .map(term => ({
        ...term,
        matches: this.match(term.word, term === terms.at(-1)),
      }))
      .map(heedNegation);
    const ranked = this.rankFoods(words, query, limit);
    const leaders = ranked.splice(0, LEADERS);
    return [
      ...new Set([...leaders, ...this.passedOver(query, leaders), ...ranked]),
    ]
      .slice(0, limit)
      .map(food => this.foods[food]!);
  }

  private rankFoods(words: string[], query: MatchedTerm[], limit: number) {
    const scores = this.scoreboard.score(query);
    const perfect = weightOf(query);
    const spelt = this.wholeNames.spelt(words);
    if (spelt.length === 0) this.raiseNearNames(scores, words, perfect);
    for (const {food, isAlias} of spelt) {
      const worth = isAlias ? ALIAS_WORTH : OWN_NAME_WORTH;
      scores[food] = Math.max(scores[food]!, worth * perfect);
    }
    return rank(scores, limit);
  }

  /** The best food for the words that the leaders lack: "rice and saloona" must offer more than rice. */
  private passedOver(query: MatchedTerm[], leaders: number[]): number[] {
    const lacking = query.filter(
      ({describes, matches}) =>
        !describes &&
        !matches.some(({uses}) => uses.some(use => leaders.includes(use.food))),
    );
    return lacking.length > 0 ? rank(this.scoreboard.score(lacking), 1) : [];
  }

  private match(typed: string, mayBeUnfinished: boolean) {
    return [...this.vocabulary.read(typed, mayBeUnfinished)]
      .map(([word, confidence]) => ({
        uses: this.uses.get(word) ?? [],
        confidence,
      }))
      .sort((a, b) => b.confidence - a.confidence);
  }

  private raiseNearNames(
    scores: Float64Array,
    words: string[],
    perfect: number,
  ) {
    const likeness = 1 - 1 / words.join('').length;
    const goal = perfect * Math.min(likeness, NEAR_NAME.likeness);
    const near = this.wholeNames.withinOneSlip(words).map(name => name.food);
    for (const food of new Set(near)) {
      scores[food]! += NEAR_NAME.pull * Math.max(0, goal - scores[food]!);
    }
  }
}

/** Food numbers, best first. A tie goes to the earlier food, which is the plainer. */
function rank(scores: Float64Array, limit: number): number[] {
  const ranked: number[] = [];
  let toBeat = 0;
  for (let food = 0; food < scores.length; food++) {
    const score = scores[food]!;
    if (score <= toBeat) continue;
    const place = ranked.findLastIndex(other => scores[other]! >= score) + 1;
    ranked.splice(place, 0, food);
    if (ranked.length > limit) toBeat = scores[ranked.pop()!]!;
  }
  return ranked.filter(
    food => scores[food]! >= scores[ranked[0]!]! * LEAST_SHARE_OF_BEST,
  );
}
