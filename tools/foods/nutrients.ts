import {readFileSync, writeFileSync} from 'node:fs';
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

const FIGURES_FILE = contentPath('foods', 'nutrients.csv');
const COLUMNS = figuresSchema.keyof().options;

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
    return COLUMNS.map(column => food[column]).join();
  });
  return [COLUMNS.join(), ...new Set(lines.sort())];
}

function fill(usda: Usda) {
  writeFileSync(FIGURES_FILE, figureLines(usda).join('\n') + '\n');
  console.log(`Filled in the figures of ${loadFoodCatalogue().length} foods.`);
}

function check(usda: Usda) {
  for (const {id, fdcId, per100g, portions} of loadFoodCatalogue()) {
    const grams = portions[0]?.grams ?? 100;
    const serving = `${nutrientsFor(per100g, grams).kcal} in ${grams} g`;
    const origin = usda.get(String(fdcId))?.description ?? 'recipe';
    console.log([id, `${per100g.kcal} kcal/100 g`, serving, origin].join('\t'));
  }
  const stored = new Set(readFileSync(FIGURES_FILE, 'utf8').split(/\r?\n/));
  const wanted = figureLines(usda).filter(line => !stored.has(line));
  if (wanted.length > 0) {
    throw new Error(`nutrients.csv should say:\n${wanted.join('\n')}`);
  }
  console.log('Every figure matches USDA.');
}

try {
  const [action, folder] = process.argv.slice(2);
  if (!folder) throw new Error("Name the folder that holds USDA's foods.csv.");
  (action === 'fill' ? fill : check)(readUsda(folder));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
