import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {nutrientsFor} from '@wellness/core';
import {z} from 'zod';
import {loadFoodCatalogue} from '../../apps/server/src/foods/catalogue';
import {
  figuresSchema,
  readFoodRows,
} from '../../apps/server/src/foods/foodRows';
import {
  contentError,
  keyedBy,
  readTable,
} from '../../apps/server/src/foods/table';
import {contentPath} from '../../apps/server/src/paths';
import {pack} from './pack';

const FIGURES_FILE = contentPath('foods', 'nutrients.csv');
const COLUMNS = figuresSchema.keyof().options;

const lineOf = (row: z.output<typeof figuresSchema>) =>
  COLUMNS.map(column => row[column]).join();

function readUsda(folder: string) {
  const schema = figuresSchema.extend({description: z.string()});
  return keyedBy(
    readTable(join(folder, 'foods.csv'), schema),
    row => row.fdc_id,
  );
}

type Usda = ReturnType<typeof readUsda>;

function figureLines(usda: Usda): string[] {
  const lines = readFoodRows(contentPath('foods')).flatMap(row => {
    if (row.source.kind === 'recipe') return [];
    const food = usda.get(row.source.fdcId);
    if (!food) throw contentError(row, `USDA has no fdcId ${row.source.fdcId}`);
    return lineOf(food);
  });
  return [...new Set(lines.sort())];
}

function fill(usda: Usda) {
  writeFileSync(
    FIGURES_FILE,
    [COLUMNS.join(), ...figureLines(usda), ''].join('\n'),
  );
  console.log(`Filled in the figures of ${loadFoodCatalogue().length} foods.`);
}

function list(usda?: Usda) {
  for (const {id, fdcId, per100g, portions} of loadFoodCatalogue()) {
    const grams = portions[0]!.grams;
    const serving = `${nutrientsFor(per100g, grams).kcal} in ${grams} g`;
    const origin = usda?.get(String(fdcId))?.description ?? fdcId ?? 'recipe';
    console.log([id, `${per100g.kcal} kcal/100 g`, serving, origin].join('\t'));
  }
  console.log(`The files of ${loadFoodCatalogue().length} foods are valid.`);
}

function compare(usda: Usda) {
  const stored = new Set(readTable(FIGURES_FILE, figuresSchema).map(lineOf));
  const wanted = figureLines(usda).filter(line => !stored.has(line));
  if (wanted.length > 0) {
    throw new Error(`nutrients.csv should say:\n${wanted.join('\n')}`);
  }
  console.log('Every figure matches USDA.');
}

try {
  const [action, folder] = process.argv.slice(2);
  const usda = folder ? readUsda(folder) : undefined;
  if (action === 'fill') {
    if (!usda) throw new Error("Name the folder that holds USDA's foods.csv.");
    fill(usda);
  } else {
    list(usda);
    if (usda) compare(usda);
  }
  pack();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
