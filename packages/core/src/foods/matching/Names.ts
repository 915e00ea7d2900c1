import type {CatalogueFood, FoodGroup} from '../catalogueData';
import {plainWords} from '../names';
import {flatMap} from './flatMap';
import {fileUnder} from './groupBy';
import type {Use} from './Scoreboard';
import {Slips} from './Slips';
import {stem, withoutArticle} from './spelling';
import {weighTerms, weightOf, type Term, type WordLists} from './terms';

/** A food's own name beats the same words as another's alias. */
export const ALIAS_WORTH = 0.99;
const LONGEST_QUOTE = 4;

/** People add the kind of food to its name: "cashew nuts", "سمك سردين". */
const GROUP_WORDS: Partial<Record<FoodGroup, string[]>> = {
  fruit: ['fruit', 'فاكهه'],
  bread: ['bread', 'خبز'],
  egg: ['egg', 'بيض'],
  meat: ['meat', 'لحم'],
  fish: ['fish', 'سمك'],
  nut: ['nuts', 'مكسرات'],
  drink: ['drink', 'مشروب', 'شراب'],
  condiment: ['sauce', 'dip', 'صلصه'],
  salad: ['salad', 'سلطه'],
  soup: ['soup', 'شوربه'],
  bakery: ['pastry', 'معجنات'],
  sweet: ['dessert', 'حلويات', 'حلي'],
};

export function groupWords({group, portions, nameAr}: CatalogueFood) {
  if (portions[0]!.unit === 'sandwich') return ['sandwich', 'شطيره'];
  if (group === 'dairy' && nameAr.startsWith('جبن')) return ['cheese'];
  return GROUP_WORDS[group] ?? [];
}

export interface Name {
  food: number;
  words: string[];
  terms: Term[];
  isAlias: boolean;
}

/** Without spaces, so that a stray one does no harm. */
const keyOf = (words: string[]) => words.map(withoutArticle).join('');

/** Every name and alias of the catalogue, whole and word by word. */
export class Names {
  readonly uses = new Map<string, Use[]>();
  /** The bread of "shawarma without bread", which only "without" finds. */
  readonly ruledOut = new Map<string, Use[]>();
  readonly ofFood: Name[][];
  /** Each food's group words count as one more name. */
  count = 0;
  private readonly byKey = new Map<string, Name[]>();
  private readonly slips = new Slips(() => this.byKey.keys());

  constructor(foods: CatalogueFood[], lists: WordLists) {
    this.ofFood = foods.map((entry, food) => {
      const names = [entry.nameEn, entry.nameAr, ...entry.aliases].map(
        (text, at) => {
          const words = plainWords(text);
          return this.add({
            food,
            words,
            terms: weighTerms(words, lists),
            isAlias: at > 1,
          });
        },
      );
      const name = this.count++;
      for (const word of groupWords(entry))
        fileUnder(this.uses, word, {food, name, share: 0});
      return names;
    });
  }

  spelt(words: string[]): Name[] {
    return this.byKey.get(keyOf(words)) ?? [];
  }

  /** Allows for an English plural, as in "protein bars". */
  has(words: string[]): boolean {
    const key = keyOf(words);
    return [key, stem(key), `${key}s`].some(each => this.byKey.has(each));
  }

  /** The names that are all of the words, or a run of two or more. */
  quotedIn(words: string[]): Name[] {
    const quoted = [...this.spelt(words)];
    words.forEach((_, from) => {
      const most = Math.min(words.length, from + LONGEST_QUOTE);
      for (let to = from + 2; to <= most; to++)
        quoted.push(...this.spelt(words.slice(from, to)));
    });
    return quoted;
  }

  /** The names that a table has turned round: "Milk, Chocolate" is chocolate milk. */
  invertedIn(parts: string[][]): Name[] {
    return flatMap(parts.slice(1), (words, at) =>
      this.spelt([...words, ...parts[at]!.slice(-1)]),
    );
  }

  withinOneSlip(words: string[]): Name[] {
    return flatMap(this.slips.from(keyOf(words)), key => this.byKey.get(key)!);
  }

  private add(added: Name): Name {
    const {food, words, terms, isAlias} = added;
    const name = this.count++;
    const worth = (isAlias ? ALIAS_WORTH : 1) / weightOf(terms);
    for (const {word, weight, isRuledOut} of terms) {
      const use = {food, name, share: worth * weight};
      fileUnder(isRuledOut ? this.ruledOut : this.uses, word, use);
      if (!this.uses.has(word)) this.uses.set(word, []);
    }
    const key = keyOf(words);
    const letters = words.join('');
    fileUnder(this.byKey, key, added);
    if (letters !== key) fileUnder(this.byKey, letters, added);
    return added;
  }
}
