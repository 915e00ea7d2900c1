import type {Locale} from '../account';
import type {Food, FoodMatches} from './food';
import type {FoodCatalogue} from './FoodCatalogue';
import {nameKey} from './names';

const MOST_RESULTS = 20;

export interface Searcher {
  locale: Locale;
  /** A two-letter country, which decides what a word such as لبن means. */
  region?: string;
  /** Own foods and recipes, and whatever was entered by hand. */
  own?: readonly Food[];
  /** The latest first. */
  recent?: readonly Food[];
}

/** Searches the catalogue and one person's foods together. */
export class FoodFinder {
  constructor(
    private readonly catalogue: FoodCatalogue,
    private readonly searcher: Searcher,
  ) {}

  search(text: string): FoodMatches {
    const {locale, own = [], recent = []} = this.searcher;
    const key = nameKey(text);
    const foods = [
      ...[...own, ...recent].filter(
        food => key && nameKey(food.name).includes(key),
      ),
      ...this.catalogue.index
        .search(text, MOST_RESULTS)
        .map(food => this.catalogue.present(food, locale)),
    ].filter(({id}, at, all) => all.findIndex(food => food.id === id) === at);
    return {foods, plate: [], unknown: []};
  }
}
