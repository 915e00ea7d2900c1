import {
  FoodCatalogue,
  type CatalogueData,
  type CatalogueFood as SearchedFood,
  type Food,
  type Locale,
} from '@wellness/core';
import {contentPath} from '../paths';
import {readBrands} from './brandRows';
import {readFigures, readFoodRows} from './foodRows';
import {per100gOf} from './recipes';
import {keyedBy} from './table';
import {portionsOf, readUnits} from './unitRows';
import {readRegionalWords, readWords} from './wordRows';

export interface CatalogueFood extends SearchedFood {
  /**
   * How it looks when served, for an image-text model. Empty when the name is
   * enough; null when a photo cannot tell it from a plainer food.
   */
  looks: string | null;
}

export function readFoodCatalogue(folder: string): CatalogueFood[] {
  const rows = keyedBy(readFoodRows(folder), row => row.id);
  const units = readUnits(folder);
  const figures = readFigures(folder);
  return [...rows.values()].map(row => ({
    id: row.id,
    nameEn: row.english,
    nameAr: row.arabic,
    aliases: row.aliases,
    group: row.group,
    region: row.region,
    ...(row.source.kind === 'usda'
      ? {fdcId: Number(row.source.fdcId)}
      : {
          fdcId: null,
          recipe: {
            parts: row.source.parts.map(({key, grams}) => ({id: key, grams})),
            cookedGrams: row.source.cookedGrams,
          },
        }),
    per100g: per100gOf(row, rows, figures),
    portions: portionsOf(row, row.portions, units),
    looks: row.looks,
  }));
}

let foods: CatalogueFood[] | undefined;
let catalogue: FoodCatalogue | undefined;

export function loadFoodCatalogue(): CatalogueFood[] {
  return (foods ??= readFoodCatalogue(contentPath('foods')));
}

export function loadCatalogueData(): CatalogueData {
  const folder = contentPath('foods');
  const units = readUnits(folder);
  return {
    units,
    foods: loadFoodCatalogue(),
    brands: readBrands(folder, loadFoodCatalogue(), units),
    words: readWords(folder),
    regional: readRegionalWords(folder),
  };
}

export function openCatalogue(): FoodCatalogue {
  return (catalogue ??= new FoodCatalogue(loadCatalogueData()));
}

export function presentFood(food: SearchedFood, locale: Locale): Food {
  return openCatalogue().present(food, locale);
}
