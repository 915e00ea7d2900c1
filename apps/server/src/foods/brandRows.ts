import {join} from 'node:path';
import {BRAND_KINDS, type Brand, type Unit} from '@wellness/core';
import {z} from 'zod';
import {keyword, list, namedSchema, optional, weight} from './cells';
import {contentError, keyedBy, readTable} from './table';
import {portionsOf} from './unitRows';

const brandSchema = namedSchema.extend({
  aliases: list,
  kind: keyword(BRAND_KINDS),
  country: optional(
    z.string().regex(/^[a-z]{2}$/i, 'give a two-letter country, such as EG'),
  ),
  foods: list
    .transform(foods =>
      foods.map(food => {
        const [id = '', key = '', ...grams] = food.split(' ');
        return {id, key, grams: grams.join(' ')};
      }),
    )
    .pipe(
      z
        .array(z.object({id: z.string(), key: z.string(), grams: weight}))
        .min(1, 'give a food, a unit and its grams, such as "cola can 330"'),
    ),
});

export function readBrands(
  folder: string,
  foods: {id: string}[],
  units: Unit[],
): Brand[] {
  const rows = readTable(join(folder, 'brands.csv'), brandSchema);
  const ids = new Set(foods.map(food => food.id));
  return [...keyedBy(rows, row => row.id).values()].map(row => ({
    id: row.id,
    nameEn: row.english,
    nameAr: row.arabic,
    aliases: row.aliases,
    kind: row.kind,
    country: row.country,
    range: portionsOf(row, row.foods, units).map((portion, at) => {
      const {id} = row.foods[at]!;
      if (!ids.has(id)) throw contentError(row, `no food has the id "${id}"`);
      return {id, ...portion};
    }),
  }));
}
