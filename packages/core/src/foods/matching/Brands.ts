import type {Brand} from '../catalogueData';
import {plainWords} from '../names';
import type {FoodIndex} from './FoodIndex';
import {groupBy} from './groupBy';
import {Slips} from './Slips';
import {pronounce} from './sound';
import {withoutArticle} from './spelling';
import {namesAFood} from './terms';

const MOST_WORDS = 3;
const SHORTEST = {begun: 3, byEar: 5, misspelt: 7};

export interface Mention {
  brand: Brand;
  words: string[];
}

/** Finds the names of brands and chains among other words. */
export class Brands {
  private readonly byName = new Map<string, Brand>();
  private readonly byBeginning: Map<string, string[]>;
  private readonly slips = new Slips(() => this.byName.keys());

  constructor(
    brands: Brand[],
    private readonly index: FoodIndex,
  ) {
    for (const brand of brands) {
      for (const name of [brand.nameEn, brand.nameAr, ...brand.aliases]) {
        this.byName.set(plainWords(name).join(''), brand);
      }
    }
    this.byBeginning = groupBy(this.byName.keys(), name => [
      name.slice(0, SHORTEST.begun),
    ]);
  }

  lists(word: string): boolean {
    return this.byName.has(word);
  }

  named(words: string[]): Brand | undefined {
    const typed = words.join('');
    const bare = withoutArticle(typed);
    const singular = typed.endsWith('s') ? typed.slice(0, -1) : bare;
    const brand = this.byName.get(typed) ?? this.byName.get(singular);
    if (brand || words.length > 1 || typed.length < SHORTEST.byEar)
      return brand;
    const {vocabulary, lists} = this.index;
    if (
      !namesAFood(bare, lists) ||
      vocabulary.read(bare, 'strict').size > 0 ||
      vocabulary.begins(bare)
    )
      return undefined;
    const meant = this.slips
      .from(typed)
      .find(
        name =>
          typed.length >= SHORTEST.misspelt ||
          pronounce(name) === pronounce(typed),
      );
    return meant ? this.byName.get(meant) : undefined;
  }

  mentionedIn(words: string[]): Mention[] {
    const mentions: Mention[] = [];
    for (let from = 0; from < words.length; from++) {
      for (
        let to = Math.min(from + MOST_WORDS, words.length);
        to > from;
        to--
      ) {
        const brand = this.named(words.slice(from, to));
        if (!brand || this.isInFoodName(words, from, to)) continue;
        mentions.push({brand, words: words.slice(from, to)});
        from = to - 1;
        break;
      }
    }
    return mentions;
  }

  begunBy(words: string[]): Brand[] {
    const typed = words.join('');
    const names = this.byBeginning.get(typed.slice(0, SHORTEST.begun)) ?? [];
    return [
      ...new Set(
        names
          .filter(name => name.startsWith(typed))
          .map(name => this.byName.get(name)!),
      ),
    ];
  }

  /** "بيتي فور" is a biscuit, whoever else is called بيتي. */
  private isInFoodName(words: string[], from: number, to: number): boolean {
    return [
      words,
      words.slice(Math.max(0, from - 1), to),
      words.slice(from, to + 1),
    ].some(wider => wider.length > to - from && this.index.names.has(wider));
  }
}
