import type {Food, Locale, Nutrients} from '@wellness/core';
import {contentPath} from '../paths';
import {
  readFigures,
  readFoodRows,
  readUnits,
  type ArabRegion,
  type FoodGroup,
} from './foodRows';
import {per100gOf} from './recipes';
import {contentError, keyedBy} from './table';

interface Named {
  nameEn: string;
  nameAr: string;
}

export interface CatalogueFood extends Named {
  id: string;
  aliases: string[];
  group: FoodGroup;
  region: ArabRegion | null;
  /** Null for a recipe of USDA ingredients. */
  fdcId: number | null;
  per100g: Nutrients;
  /** Edible weights, the usual serving first. Never empty. */
  portions: (Named & {unit: string; grams: number})[];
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
    fdcId: row.source.kind === 'usda' ? Number(row.source.fdcId) : null,
    per100g: per100gOf(row, rows, figures),
    portions: row.portions.map(({key, grams}) => {
      const unit = units.get(key);
      if (!unit) throw contentError(row, `"${key}" is not in units.csv`);
      return {unit: key, nameEn: unit.english, nameAr: unit.arabic, grams};
    }),
    looks: row.looks,
  }));
}

let catalogue: CatalogueFood[] | undefined;

export function loadFoodCatalogue(): CatalogueFood[] {
  return (catalogue ??= readFoodCatalogue(contentPath('foods')));
}

export function presentFood(food: CatalogueFood, locale: Locale): Food {
  const name = locale === 'ar' ? 'nameAr' : 'nameEn';
  return {
    id: food.id,
    name: food[name],
    fdcId: food.fdcId,
    per100g: food.per100g,
    portions: food.portions.map(portion => ({
      unit: portion.unit,
      name: portion[name],
      grams: portion.grams,
    })),
  };
}
