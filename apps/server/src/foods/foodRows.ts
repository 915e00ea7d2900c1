import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {ARAB_REGIONS, FOOD_GROUPS, type Nutrients} from '@wellness/core';
import {z} from 'zod';
import {
  figure,
  list,
  namedSchema,
  plainId,
  split,
  weighedList,
  weight,
} from './cells';
import {contentError, keyedBy, readTable} from './table';

const source = z
  .string()
  .overwrite(plainId)
  .regex(
    /^(\d+|[^=]+=[^=]+)$/,
    'give an fdcId, or a recipe such as "dry-rice 60 + butter 5 = 180"',
  )
  .transform(text => {
    const [parts = '', cookedGrams] = split(text, '=');
    return cookedGrams === undefined
      ? {kind: 'usda' as const, fdcId: text}
      : {kind: 'recipe' as const, parts, cookedGrams};
  })
  .pipe(
    z.discriminatedUnion('kind', [
      z.object({kind: z.literal('usda'), fdcId: z.string()}),
      z.object({
        kind: z.literal('recipe'),
        parts: weighedList('+'),
        cookedGrams: weight,
      }),
    ]),
  );

const foodSchema = namedSchema.extend({
  aliases: list,
  region: z
    .string()
    .transform(text => text.toLowerCase() || null)
    .pipe(z.enum(ARAB_REGIONS).nullable()),
  source,
  portions: weighedList('|'),
  looks: z.string().transform(text => (text === '-' ? null : text)),
});

export const figuresSchema = z.object({
  fdc_id: z
    .string()
    .overwrite(plainId)
    .regex(/^\d+$/, 'must be a whole number'),
  kcal: figure.pipe(z.number().max(910)),
  protein_g: figure.pipe(z.number().max(100)),
  carbs_g: figure.pipe(z.number().max(100)),
  fat_g: figure.pipe(z.number().max(100)),
});

/** Leaves out editors' lock files, and allows the ".txt" that Notepad adds. */
const GROUP_FILE = /^[^.~].*\.csv(\.txt)?$/i;

export function readFoodRows(folder: string) {
  return readdirSync(join(folder, 'groups'))
    .filter(file => GROUP_FILE.test(file))
    .sort()
    .flatMap(file => {
      const path = join(folder, 'groups', file);
      const group = FOOD_GROUPS.find(each => each === file.split(/[-.]/)[0]);
      if (!group) {
        throw contentError(
          {where: path},
          `the name must start with a group: ${FOOD_GROUPS.join(', ')}`,
        );
      }
      return readTable(path, foodSchema).map(row => ({...row, group}));
    })
    .sort(
      (a, b) => FOOD_GROUPS.indexOf(a.group) - FOOD_GROUPS.indexOf(b.group),
    );
}

export type FoodRow = ReturnType<typeof readFoodRows>[number];

/** USDA's figures per 100 g, by fdcId. */
export function readFigures(folder: string): Map<string, Nutrients> {
  const rows = readTable(join(folder, 'nutrients.csv'), figuresSchema);
  return new Map(
    [...keyedBy(rows, row => row.fdc_id)].map(([fdcId, row]) => [
      fdcId,
      {
        kcal: row.kcal,
        proteinG: row.protein_g,
        carbsG: row.carbs_g,
        fatG: row.fat_g,
      },
    ]),
  );
}
