import type {CatalogueFood} from '../catalogueData';
import type {Food} from '../food';
import type {Matcher} from '../matching/Matcher';
import {Memo} from '../matching/Memo';
import type {PersonalFoods} from '../matching/PersonalFoods';
import type {Speaker} from '../matching/regionalWords';
import {withoutArticle} from '../matching/spelling';
import {namesAFood} from '../matching/terms';
import {SLICES, SUGAR, WITHOUT} from './grammar';

const NEAR_TIE = 0.985;
const PART_OF_OWN_NAME = 0.7;

export interface Named {
  food: CatalogueFood | Food;
  fit: number;
  /** The words of the food's longest name that was said in full, if any was. */
  name?: string[];
}

export const inCatalogue = (food?: CatalogueFood | Food) =>
  food && 'group' in food ? food : undefined;

export const hasUnit = (
  {portions}: CatalogueFood | Food,
  ...units: (string | undefined)[]
) => portions.some(({unit}) => units.includes(unit));

/** Every food that one person may name, as a typed meal asks about them. */
export class Pantry {
  private readonly remembered = new Memo<Named[]>();

  constructor(
    private readonly matcher: Matcher,
    private readonly personal: PersonalFoods,
    private readonly speaker: Speaker,
    private readonly recentIds: Set<string>,
  ) {}

  /** Of equally good foods: one that comes in this unit, then one eaten lately. */
  identify(words: string[], unit?: string): Named | undefined {
    const found = this.remembered.get(words.join(' '), () => this.find(words));
    const tied = found.filter(({fit}) => fit >= found[0]!.fit * NEAR_TIE);
    return (
      tied.find(({food}) => hasUnit(food, unit === 'spoon' ? 'tsp' : unit)) ??
      (unit === 'slice' && tied[0] && this.isWholeName([SLICES, ...words])
        ? this.identify([SLICES, ...words])
        : undefined) ??
      tied.find(({food}) => this.recentIds.has(food.id)) ??
      tied[0]
    );
  }

  isWholeName(words: string[]): boolean {
    return this.matcher.index.names.has(words) || this.isProperName(words);
  }

  /** The ب of "بزيت" means "with". That of "بيض" or "بسلة" does not. */
  opensWithParticle(word: string): boolean {
    if (!word.startsWith('ب') || word.length <= 3) return false;
    const isWhole =
      !word.startsWith('بال') &&
      (this.matcher.index.vocabulary.hasSynonyms(word) ||
        this.isWholeName([word]));
    return !isWhole && this.confidence(word.slice(1)) > 0.9;
  }

  /** A brand's name, or an own food's. */
  isProperName(words: string[]): boolean {
    return (
      (this.personal.spelt(words) ?? this.matcher.brands.named(words)) !==
      undefined
    );
  }

  /** Whether the word is in the name of an own or recent food. */
  isPersonal(word: string): boolean {
    return this.personal.has(withoutArticle(word));
  }

  /** Whether the word stands, just so, in a name or a word list. */
  isListed(word: string): boolean {
    const {vocabulary, lists} = this.matcher.index;
    return (
      vocabulary.lists(word) ||
      !namesAFood(word, lists) ||
      this.personal.has(word) ||
      this.matcher.brands.lists(word)
    );
  }

  /** The confidence of the word's surest reading, from 0 to 1. */
  confidence(word: string): number {
    const bare = word.replace(/^ب?ال(?=..)/, '');
    return this.isListed(bare)
      ? 1
      : Math.max(
          0,
          ...this.matcher.index.vocabulary.read(bare, 'strict').values(),
        );
  }

  means(word: string, meanings: string[]): boolean {
    const readings = this.matcher.index.vocabulary.read(
      withoutArticle(word),
      'strict',
    );
    return meanings.some(meaning => readings.has(meaning));
  }

  describes(word: string): boolean {
    return this.matcher.index.lists.descriptions.has(withoutArticle(word));
  }

  /** "I had", "some" and "for lunch" say nothing about the food. */
  isChatter(word: string): boolean {
    const {fillers, links} = this.matcher.index.lists;
    const bare = withoutArticle(word);
    return (fillers.has(bare) || links.has(bare)) && !this.describes(bare);
  }

  private find(words: string[]): Named[] {
    const own = this.personal.identify(words);
    if (own?.isWhole) return [{food: own.food, fit: 1, name: words}];
    // Green tea without sugar is green tea, though "Tea without sugar" has more of its words.
    const kept = words.slice(
      0,
      Math.max(
        0,
        words.findIndex(word => WITHOUT.includes(word)),
      ),
    );
    const isNamedAlready =
      kept.length > 1 &&
      this.isWholeName(kept) &&
      !this.isWholeName(words) &&
      SUGAR.includes(words.at(-1)!);
    const ours = this.matcher.identify(
      isNamedAlready ? kept : words,
      this.speaker,
    );
    return own && ours.length === 0
      ? [{food: own.food, fit: PART_OF_OWN_NAME}]
      : ours;
  }
}
