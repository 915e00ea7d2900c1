import {plainFoodId} from '@wellness/core';
import {
  loadFoodCatalogue,
  openCatalogue,
  type CatalogueFood,
} from './catalogue';

/** The likeliest plain food first. Either language finds every food. */
export function searchCatalogue(query: string, limit: number): CatalogueFood[] {
  const {foods} = openCatalogue().finder({locale: 'en'}).search(query);
  return [...new Set(foods.map(food => plainFoodId(food.id)))]
    .slice(0, limit)
    .map(id => loadFoodCatalogue().find(food => food.id === id)!);
}
