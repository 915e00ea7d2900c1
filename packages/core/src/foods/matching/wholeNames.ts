import {groupBy} from './groupBy';
import {isSlip, omissions, SHORTEST_MISSPELT, withoutArticle} from './spelling';

export interface Name {
  food: number;
  words: string[];
  isAlias: boolean;
}

const lettersOf = (name: Name) => name.words.join('');
const keyOf = (words: string[]) => words.map(withoutArticle).join('');

/** Compares a whole query with whole names, so a stray space or a typo that makes another word does no harm. */
export class WholeNames {
  private readonly byKey: Map<string, Name[]>;
  private readonly byOmission: Map<string, Name[]>;
  private readonly longest: number;

  constructor(names: Name[]) {
    this.byKey = groupBy(names, name => [keyOf(name.words)]);
    this.byOmission = groupBy(names, name => omissions(lettersOf(name)));
    this.longest = Math.max(...names.map(name => lettersOf(name).length));
  }

  spelt(words: string[]): Name[] {
    return this.byKey.get(keyOf(words)) ?? [];
  }

  withinOneSlip(words: string[]): Name[] {
    const typed = words.join('');
    if (typed.length < SHORTEST_MISSPELT || typed.length > this.longest + 1) {
      return [];
    }
    return omissions(typed)
      .flatMap(key => this.byOmission.get(key) ?? [])
      .filter(
        name => typed === lettersOf(name) || isSlip(typed, lettersOf(name)),
      );
  }
}
