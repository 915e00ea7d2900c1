import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {LIMITS, plainDigits, type Nutrients} from '@wellness/core';
import {z} from 'zod';
import {contentError, keyedBy, readTable} from './table';

/** Plainest first: search breaks ties in this order. */
const FOOD_GROUPS = [
  'fruit',
  'vegetable',
  'grain',
  'bread',
  'egg',
  'dairy',
  'meat',
  'fish',
  'legume',
  'nut',
  'drink',
  'dish',
  'salad',
  'soup',
  'bakery',
  'sweet',
  'snack',
  'condiment',
  'ingredient',
] as const;

const ARAB_REGIONS = [
  'pan-arab',
  'egypt',
  'levant',
  'iraq',
  'gulf',
  'yemen',
  'sudan',
  'maghreb',
] as const;

export type FoodGroup = (typeof FOOD_GROUPS)[number];
export type ArabRegion = (typeof ARAB_REGIONS)[number];

const figure = z
  .string()
  // Three digits after a comma could be thousands, so they are refused.
  .overwrite(text => plainDigits(text).replace(/٫|,(?=\d\d?$)/, '.'))
  .regex(/^\d+(\.\d+)?(e[+-]?\d+)?$/i, {
    error: ({input}) => `"${String(input)}" is not a number such as 12.5`,
  })
  .transform(Number);
const weight = figure.pipe(z.number().positive('a weight must be above 0'));

const split = (text: string, separator: string) =>
  text
    .split(separator)
    .map(part => part.trim())
    .filter(Boolean);

/** Reads "slice 30 | loaf 400" and "rice 150 + butter 5". */
const weighedList = (separator: string) =>
  z
    .string()
    .transform(text =>
      split(text, separator).map(part => {
        const [key = '', ...grams] = part.split(' ');
        return {key, grams: grams.join(' ')};
      }),
    )
    .pipe(
      z
        .array(z.object({key: z.string(), grams: weight}))
        .min(1, 'give at least one name with its grams'),
    );

const source = z
  .string()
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

const name = z.string().max(LIMITS.nameLength);
const namedSchema = z.object({
  id: z
    .string()
    .regex(/^[a-z][a-z\d-]*$/, 'use lower-case letters, digits and hyphens'),
  english: name.regex(/[a-z]/i, 'needs a name in Latin letters'),
  arabic: name.regex(/\p{sc=Arabic}/u, 'needs a name in Arabic letters'),
});

const foodSchema = namedSchema.extend({
  aliases: z.string().transform(text => split(text, '|')),
  region: z
    .string()
    .transform(text => text.toLowerCase() || null)
    .pipe(z.enum(ARAB_REGIONS).nullable()),
  source,
  portions: weighedList('|'),
  looks: z.string().transform(text => (text === '-' ? null : text)),
});

export const figuresSchema = z.object({
  fdc_id: z.string().regex(/^\d+$/, 'must be a whole number'),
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

export function readUnits(folder: string) {
  const rows = readTable(join(folder, 'units.csv'), namedSchema);
  return keyedBy(rows, unit => unit.id);
}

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
