import {FoodCatalogue} from '../../src';
import packed from '../../src/foods/packed/catalogue.json';

export const data: any = packed;
export const catalogue = new FoodCatalogue(data);

export const search = (text, searcher = {}) =>
  catalogue.finder({locale: 'en', ...searcher}).search(text);
export const found = (text, searcher = {}) =>
  search(text, searcher).foods.map(food => food.id);
export const plateOf = (text, searcher = {}) =>
  search(text, searcher)
    .plate.map(food => `${food.id} ${food.grams}`)
    .join(', ');
