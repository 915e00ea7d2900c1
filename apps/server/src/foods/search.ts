import {
  loadFoodCatalogue,
  openCatalogue,
  type CatalogueFood,
} from './catalogue';

/** The likeliest food first. Either language finds every food. */
export function searchCatalogue(query: string, limit: number): CatalogueFood[] {
  return openCatalogue()
    .index.search(query, limit)
    .map(({id}) => loadFoodCatalogue().find(food => food.id === id)!);
}
