import type {Food} from '../food';
import {nameKey, plainWords} from '../names';
import type {FoodIndex} from './FoodIndex';
import {groupBy} from './groupBy';
import {Slips} from './Slips';
import {stem, withoutArticle} from './spelling';
import {weighTerms, weightOf, type Term} from './terms';

const SURE_READING = 0.85;
const SHORTEST_MISSPELT = 5;

export interface PersonalFood {
  food: Food;
  names: string[];
  aliases: string[];
  /** False for a food of the catalogue that was eaten lately. */
  isOwn: boolean;
}

interface Name extends PersonalFood {
  key: string;
  terms: Term[];
  place: number;
  isAlias: boolean;
}

/** One person's own and recent foods, which are too few and change too often for the catalogue's index. */
export class PersonalFoods {
  private readonly byKey: Map<string, Name[]>;
  private readonly byWord: Map<string, Name[]>;
  private readonly byStem: Map<string, string[]>;
  private readonly slips = new Slips(() => this.byWord.keys());

  constructor(
    foods: PersonalFood[],
    private readonly index: FoodIndex,
  ) {
    const names = foods.flatMap((each, place) =>
      [...each.names, ...each.aliases].map((name, at) => {
        const key = nameKey(name);
        return {
          ...each,
          key,
          place,
          isAlias: at >= each.names.length,
          terms: weighTerms(key.split(' '), index.lists, each.isOwn),
        };
      }),
    );
    this.byKey = groupBy(names, name =>
      name.isOwn ? [name.key.replaceAll(' ', '')] : [],
    );
    this.byWord = groupBy(names, name => name.terms.map(term => term.word));
    this.byStem = groupBy(this.byWord.keys(), word => [stem(word)]);
  }

  has(word: string): boolean {
    return this.byWord.has(word);
  }

  /** The own food with just this name, which may hold numbers or "and". */
  spelt(words: string[]): Food | undefined {
    return this.byKey.get(words.join(''))?.[0]?.food;
  }

  /** Foods with all the words in one name, the closest first. */
  search(text: string, words: string[]): Food[] {
    if (this.byWord.size === 0) return [];
    const found = [words, plainWords(text)]
      .flatMap(each => this.match(each, true))
      // Milk is not a way to ask for last week's tea with milk.
      .filter(
        ({name, matched}) =>
          name.isOwn ||
          matched.some(({weight}) => (name.isAlias ? weight > 1 : weight >= 1)),
      );
    const whole = this.spelt(nameKey(text).split(' '));
    return [
      ...new Set([
        ...(whole ? [whole] : []),
        ...found.map(({name}) => name.food),
      ]),
    ];
  }

  /** The own food that the words name: wholly, or in a part that no other shares. */
  identify(words: string[]): {food: Food; isWhole: boolean} | undefined {
    const spelt = this.spelt(words);
    if (spelt) return {food: spelt, isWhole: true};
    const [best, rival] = this.match(words, false).filter(
      ({name, matched}) => name.isOwn && matched.some(term => !term.describes),
    );
    if (!best || (rival && best.share < 1)) return undefined;
    return {food: best.name.food, isWhole: best.share === 1};
  }

  private match(words: string[], loosely: boolean) {
    if (this.byWord.size === 0) return [];
    const last = withoutArticle(words.at(-1) ?? '');
    const meanings = weighTerms(words, this.index.lists).map(({word}) =>
      this.read(word, loosely, loosely && word === last),
    );
    const candidates = new Set(
      [...(meanings[0] ?? [])].flatMap(word => this.byWord.get(word) ?? []),
    );
    return [...candidates]
      .filter(name =>
        meanings.every(meant => name.terms.some(({word}) => meant.has(word))),
      )
      .map(name => {
        const matched = name.terms.filter(({word}) =>
          meanings.some(meant => meant.has(word)),
        );
        return {name, matched, share: weightOf(matched) / weightOf(name.terms)};
      })
      .sort((a, b) => b.share - a.share || a.name.place - b.name.place);
  }

  private read(
    typed: string,
    loosely: boolean,
    unfinished: boolean,
  ): Set<string> {
    const sure = [...this.index.vocabulary.read(typed, 'strict')].flatMap(
      ([word, confidence]) => (confidence >= SURE_READING ? word : []),
    );
    const meant = [...sure, ...(this.byStem.get(stem(typed)) ?? [])];
    if (unfinished)
      meant.push(
        ...[...this.byWord.keys()].filter(word => word.startsWith(typed)),
      );
    const mayBeMisspelt =
      loosely && meant.length === 0 && typed.length >= SHORTEST_MISSPELT;
    return new Set(mayBeMisspelt ? this.slips.from(typed) : meant);
  }
}
