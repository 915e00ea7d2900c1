import {weightOf, type Term} from './terms';

/** A word in one of a food's names or aliases. Foods and names are numbered. */
export interface Use {
  food: number;
  name: number;
  /** The word's part of the name's weight. */
  share: number;
}

/** A term of the query, with the words that it may mean, surest first. */
export interface MatchedTerm extends Term {
  matches: {uses: Use[]; confidence: number}[];
}

/** What a term is worth when only another name of the same food has it. */
const FROM_OTHER_NAME = 0.7;
/** The part of a score that goes to having no words beyond the query's. */
const PLAINNESS = 0.3;
const LEAST_SHARE_OF_BEST = 0.5;

/** Scores each food by its best name. A long query touches most names, so the tallies are reused arrays. */
export class Scoreboard {
  private readonly foods;
  private readonly names;

  constructor(foodCount: number, nameCount: number) {
    this.foods = {
      lastTerm: new Int8Array(foodCount),
      lent: new Float64Array(foodCount),
      found: new Float64Array(foodCount),
    };
    this.names = {
      lastTerm: new Int8Array(nameCount),
      found: new Float64Array(nameCount),
      explained: new Float64Array(nameCount),
    };
  }

  /** Scores by food number, where 1 is perfect. */
  score(query: MatchedTerm[]): Map<number, number> {
    const {foods, names} = this;
    const scores = new Map<number, number>();
    const perfect = weightOf(query);
    for (const {food, name} of this.tally(query)) {
      const unexplained = Math.max(0, 1 - names.explained[name]!);
      const found = (foods.found[food]! + names.found[name]!) / perfect;
      const score = Math.fround(found * (1 - PLAINNESS * unexplained));
      if (score > (scores.get(food) ?? 0)) scores.set(food, score);
    }
    return scores;
  }

  /** Returns the uses that name a food: "grilled" alone does not, beside another word. */
  private tally(query: MatchedTerm[]): Use[] {
    const {foods, names} = this;
    for (const each of [...Object.values(foods), ...Object.values(names)]) {
      each.fill(0);
    }
    const onlyDescribes = query.every(term => term.describes);
    const naming: Use[] = [];
    query.forEach(({weight, describes, matches}, at) => {
      const turn = at + 1;
      for (const {uses, confidence} of matches) {
        for (const use of uses) {
          const {food, name, share} = use;
          if (names.lastTerm[name] === turn) continue;
          names.lastTerm[name] = turn;
          if (foods.lastTerm[food] !== turn) {
            foods.lastTerm[food] = turn;
            foods.lent[food] = FROM_OTHER_NAME * confidence;
            foods.found[food]! += weight * foods.lent[food];
          }
          names.found[name]! +=
            weight * Math.max(0, confidence - foods.lent[food]!);
          names.explained[name]! += share;
          if (onlyDescribes || !describes) naming.push(use);
        }
      }
    });
    return naming;
  }
}

/** Food numbers, best first. A tie goes to the earlier food, which is the plainer. */
export function rank(scores: Map<number, number>, limit: number): number[] {
  const ranked: {food: number; score: number}[] = [];
  scores.forEach((score, food) => {
    let place = ranked.length;
    for (; place > 0; place--) {
      const above = ranked[place - 1]!;
      if (above.score > score || (above.score === score && above.food < food))
        break;
      if (place < limit) ranked[place] = above;
    }
    if (place < limit) ranked[place] = {food, score};
  });
  return ranked
    .filter(({score}) => score >= ranked[0]!.score * LEAST_SHARE_OF_BEST)
    .map(({food}) => food);
}
