import {brandedId} from '../branded';
import type {Brand, CatalogueData, CatalogueFood} from '../catalogueData';
import {Brands} from './Brands';
import {flat, flatMap} from './flatMap';
import {FoodIndex, type Identified, type Scored} from './FoodIndex';
import {inPlainTerms, type Speaker} from './regionalWords';
import {stem, withoutArticle} from './spelling';
import {readWordLists, weighTerms} from './terms';

/** What a brand is known for beats a closer name: "المراعي برتقال" is a juice. */
const BRAND_WORTH = 1.3;
const RANKED_FOR_BRAND = 60;
const FIT_WITHOUT_FLAVOUR = 0.75;

const isNamedAfterDesserts = ({kind, range}: Brand) =>
  kind === 'product' && /protein|granola-bar/.test(range[0]!.id);

/** Matches words with foods, allowing for brands, flavours and the speaker's country. */
export class Matcher {
  readonly index: FoodIndex;
  readonly brands: Brands;

  constructor(
    private readonly data: CatalogueData,
    private readonly entry: (id: string) => CatalogueFood | undefined,
  ) {
    this.index = new FoodIndex(data.foods, readWordLists(data.words));
    this.brands = new Brands(data.brands, this.index);
  }

  /** The nearest foods to the comma-separated parts of a name. */
  search(parts: string[][], speaker: Speaker, limit: number): CatalogueFood[] {
    const {brand, rest} = this.setBrandAside(parts, speaker);
    const found = this.index.search(rest, brand ? RANKED_FOR_BRAND : limit);
    const foodsOf = (scored: Scored[]) => scored.map(each => each.food);
    if (!brand) {
      const begun = this.brands
        .begunBy(flat(parts))
        .map(each => this.rangeOf(each)[0]!);
      const sure =
        this.index.vocabulary.begins(flat(parts).at(-1) ?? '') ||
        (found[0]?.fit ?? 0) > 0.9;
      const foods = foodsOf(found);
      foods.splice(sure ? 3 : 0, 0, ...begun);
      return foods.slice(0, limit);
    }
    const ranked = foodsOf(this.favour(brand, found));
    const its = [...ranked.filter(food => food.brand), ...this.rangeOf(brand)];
    // An Oreo cheesecake is a cheesecake, but "Twix, Cookie Dough" and "Larabar Apple Pie" are bars.
    const namesTheFood =
      brand.kind === 'product' &&
      (rest.length < parts.length ||
        isNamedAfterDesserts(brand) ||
        !this.hasFlavouredHead(flat(rest)));
    return [
      ...new Set(namesTheFood ? [...its, ...ranked] : [...ranked, ...its]),
    ].slice(0, limit);
  }

  /** The foods that the words surely name, best first. */
  identify(words: string[], speaker: Speaker): Identified[] {
    const {
      brand,
      rest: [rest = []],
    } = this.setBrandAside([words], speaker);
    const plain = this.withoutFlavours(rest);
    let found = this.index.identify(rest);
    if (
      found.length === 0 &&
      plain.length < rest.length &&
      this.hasFlavouredHead(rest)
    ) {
      found = this.index.identify(plain).map(({food, fit}) => ({
        food,
        fit: fit * FIT_WITHOUT_FLAVOUR,
        name: words,
      }));
    }
    if (!brand) return found;

    const favoured = this.favour(brand, found);
    const others = brand.kind === 'product' ? plain : rest;
    const [nearest] = this.search([words], speaker, 1);
    const isFlavour =
      isNamedAfterDesserts(brand) && this.hasFlavouredHead(rest);
    if (nearest?.brand && (isFlavour || this.index.mentions(nearest, others)))
      return [{food: nearest, fit: 1, name: words}];
    return brand.kind === 'maker' || this.hasFlavouredHead(rest)
      ? favoured
      : favoured.filter(({food}) => food.brand);
  }

  private setBrandAside(parts: string[][], speaker: Speaker) {
    const mentions = flatMap(parts, words => this.brands.mentionedIn(words));
    const {brand} =
      mentions.find(each => each.brand.kind === 'product') ?? mentions[0] ?? {};
    // "KFC Zinger" is one order, but "KFC Pepsi" is two.
    const aside = flatMap(mentions, each =>
      each.brand.range.some(({id}) =>
        brand?.range.some(other => other.id === id),
      )
        ? each.words
        : [],
    );
    const asSpoken = {...speaker, region: brand?.country ?? speaker.region};
    const rest = parts
      .map(words => words.filter(word => !aside.includes(word)))
      .filter(
        words =>
          !brand || words.some(word => !this.index.lists.fillers.has(word)),
      )
      .map((words, _, all) =>
        all.length > 1
          ? words
          : inPlainTerms(words, asSpoken, this.data.regional, this.index),
      );
    return {brand, rest};
  }

  private rangeOf(brand: Brand): CatalogueFood[] {
    return brand.range.map(({id}) => this.entry(brandedId(brand, id))!);
  }

  private favour<Found extends Scored>(brand: Brand, found: Found[]): Found[] {
    return found
      .map(each => {
        const food = this.entry(brandedId(brand, each.food.id));
        return food ? {...each, food, fit: each.fit * BRAND_WORTH} : each;
      })
      .sort((a, b) => b.fit - a.fit);
  }

  /** What follows "and" or "with" is another food, and no flavour. */
  private withoutFlavours(words: string[]): string[] {
    const {flavours, links} = this.index.lists;
    return words.some(word => links.has(word))
      ? words
      : words.filter(word => !flavours.has(stem(withoutArticle(word))));
  }

  /** Strawberry cheesecake is a cheesecake, with no strawberries beside it. */
  private hasFlavouredHead(words: string[]): boolean {
    const {lists} = this.index;
    const [head] = weighTerms(words, lists).sort((a, b) => b.weight - a.weight);
    // "Ice cream" is listed as one word.
    const pairs = words.slice(1).map((word, at) => words[at] + word);
    return [head?.word ?? '', ...pairs].some(word =>
      lists.flavoured.has(stem(word)),
    );
  }
}
