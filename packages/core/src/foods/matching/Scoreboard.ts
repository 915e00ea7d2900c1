import type {Scores} from './Scores';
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

/** Scores each food by its best name. A long query touches most names, so the tallies are reused arrays. */
export class Scoreboard {
  private readonly foods;
  private readonly names;
  /** Terms are numbered across queries, so a tally from an earlier query shows as stale and needs no clearing. */
  private turn = 0;

  constructor(foodCount: number, nameCount: number) {
    this.foods = {
      lastTurn: new Float64Array(foodCount),
      lent: new Float64Array(foodCount),
      found: new Float64Array(foodCount),
    };
    this.names = {
      lastTurn: new Float64Array(nameCount),
      found: new Float64Array(nameCount),
      explained: new Float64Array(nameCount),
    };
  }

  /** Replaces what `scores` held. */
  score(query: MatchedTerm[], scores: Scores): Scores {
    const {foods, names} = this;
    scores.clear();
    const perfect = weightOf(query);
    for (const {food, name} of this.tally(query)) {
      const unexplained = Math.max(0, 1 - names.explained[name]!);
      const found = (foods.found[food]! + names.found[name]!) / perfect;
      scores.raise(food, Math.fround(found * (1 - PLAINNESS * unexplained)));
    }
    return scores;
  }

  /** Returns the uses that name a food: "grilled" alone does not, beside another word. */
  private tally(query: MatchedTerm[]): Use[] {
    const {foods, names, turn: stale} = this;
    const onlyDescribes = query.every(term => term.describes);
    const naming: Use[] = [];
    for (const {weight, describes, matches} of query) {
      const turn = ++this.turn;
      for (const {uses, confidence} of matches) {
        for (const use of uses) {
          const {food, name, share} = use;
          if (names.lastTurn[name] === turn) continue;
          if (names.lastTurn[name]! <= stale)
            names.found[name] = names.explained[name] = 0;
          names.lastTurn[name] = turn;
          if (foods.lastTurn[food] !== turn) {
            if (foods.lastTurn[food]! <= stale) foods.found[food] = 0;
            foods.lastTurn[food] = turn;
            foods.lent[food] = FROM_OTHER_NAME * confidence;
            foods.found[food]! += weight * foods.lent[food];
          }
          names.found[name]! +=
            weight * Math.max(0, confidence - foods.lent[food]!);
          names.explained[name]! += share;
          if (onlyDescribes || !describes) naming.push(use);
        }
      }
    }
    return naming;
  }
}
