import {contentPath} from '../paths';
import {loadFoodCatalogue, type CatalogueFood} from './catalogue';
import {FoodIndex} from './matching/FoodIndex';
import {readWordLists} from './matching/terms';

let index: FoodIndex | undefined;

export function loadFoodIndex(): FoodIndex {
  return (index ??= new FoodIndex(
    loadFoodCatalogue(),
    readWordLists(contentPath('foods', 'words.csv')),
  ));
}

/** The likeliest food first. Either language finds every food. */
export function searchCatalogue(query: string, limit: number): CatalogueFood[] {
  return loadFoodIndex().search(query, limit);
}
