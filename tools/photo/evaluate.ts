import {readFileSync} from 'node:fs';
import {availableParallelism, cpus} from 'node:os';
import {mean, type MealEstimate} from '@wellness/core';
import {z} from 'zod';
import {openPhoto, renderPixels} from '../../apps/server/src/analysis/photo';
import {HttpError} from '../../apps/server/src/http/errors';
import {foodsNamed} from './dishNames';
import {
  describeError,
  FITTED_PLATES,
  foldersGiven,
  readSet,
  readWeighed,
  sourceOf,
} from './photoSets';
import {startTrial} from './trial';

/** Of 255, between two renderings of one scene. */
const MOST_PIXEL_DIFFERENCE = 8;

const folders = foldersGiven('npm run eval:photo -- DIR');
const trial = await startTrial();
const lines: string[] = [];
const show = (measure: string, result: string) =>
  lines.push(`${measure.padEnd(44)} ${result}`);

function showShare<Row>(
  measure: string,
  rows: Row[],
  holds: (row: Row) => unknown,
) {
  if (rows.length === 0) return;
  const count = rows.filter(holds).length;
  show(
    measure,
    `${((100 * count) / rows.length).toFixed(1)}% (${count} of ${rows.length})`,
  );
}

async function analyseAll<Row extends {path: string}>(rows: Row[]) {
  const results: (Row & {meal: MealEstimate | null})[] = [];
  for (const row of rows)
    results.push({...row, meal: await trial.analyse(row.path)});
  return results;
}

/** A refused plate counts as an estimate of nothing. */
async function scorePlates() {
  const all = await analyseAll(readWeighed(folders));
  const fitted = readFileSync(FITTED_PLATES, 'utf8').split(/\s+/);
  for (const source of new Set(all.map(sourceOf))) {
    const plates = all.filter(plate => sourceOf(plate) === source);
    const meals = plates.map(({meal}) => meal ?? {kcal: 0, grams: 0});
    show(
      `Calorie error, ${plates.length} ${source} plates`,
      describeError(
        plates.map(plate => plate.kcal),
        meals.map(meal => meal.kcal),
        'kcal',
      ),
    );
    show(
      '  weight error',
      describeError(
        plates.map(plate => plate.mass_g),
        meals.map(meal => meal.grams),
        'g',
      ),
    );
    const known = plates.filter(({file}) => fitted.includes(file)).length;
    if (known > 0)
      show(
        '  not held out',
        `the fit saw ${known} of these; photo:fit gives their cross-validated error`,
      );
  }
  return all;
}

async function scoreDishes() {
  const rows = await analyseAll(
    readSet(folders, 'dishes', {dish: z.string(), arab: z.stringbool()}),
  );
  if (rows.length === 0) return [];
  const dishes = rows.map(row => {
    const {ids, bySearch} = foodsNamed(row.dish);
    const offered = row.meal
      ? [row.meal.items[0]!, ...row.meal.alternatives]
      : [];
    const right = offered.slice(0, 4).map(food => ids.includes(food.id));
    return {
      ...row,
      ids,
      bySearch,
      first: right[0],
      inFour: right.includes(true),
    };
  });
  for (const arab of [true, false]) {
    const some = dishes.filter(dish => dish.arab === arab);
    showShare(
      `Right dish first, ${arab ? 'Arab' : 'others'}`,
      some,
      dish => dish.first,
    );
    showShare('  among the first four', some, dish => dish.inFour);
  }
  for (const unsure of [false, true]) {
    showShare(
      `Right dish first when ${unsure ? 'unsure' : 'sure'}`,
      dishes.filter(dish => dish.meal?.unsure === unsure),
      dish => dish.first,
    );
  }
  const unnamed = dishes
    .filter(dish => dish.bySearch)
    .map(({dish, ids}) => `${dish} (counted as ${ids[0] ?? 'wrong'})`);
  show(
    'Labels that name no catalogue food',
    [...new Set(unnamed)].join(', ') || 'none',
  );
  return dishes;
}

const pixelsOf = async (path: string) =>
  renderPixels(await openPhoto(readFileSync(path)));

/** A turned photo must match one of the set's photos that is stored upright. */
async function checkFormats() {
  const files = readSet(folders, 'formats', {
    exif_orientation: z.coerce.number(),
  });
  const read = [];
  for (const file of files) {
    try {
      await trial.analyse(file.path);
      read.push({
        turned: file.exif_orientation > 1,
        pixels: await pixelsOf(file.path),
      });
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      show(`Refused ${file.file}`, error.message);
    }
  }
  if (files.length > 0)
    show('Formats read', `${read.length} of ${files.length}`);
  const upright = read.filter(file => !file.turned);
  showShare(
    '  turned photos that come out upright',
    read.filter(file => file.turned),
    ({pixels}) =>
      upright.some(
        other =>
          mean(
            [...pixels].map((byte, at) => Math.abs(byte - other.pixels[at]!)),
          )! < MOST_PIXEL_DIFFERENCE,
      ),
  );
}

const meals = [...(await scorePlates()), ...(await scoreDishes())];
showShare(
  'Non-food refused',
  await analyseAll(readSet(folders, 'not-food', {})),
  ({meal}) => !meal,
);
showShare('Real meals refused', meals, ({meal}) => !meal);
await checkFormats();

const {median, p95, megabytes} = await trial.finish();
show(
  'Time per photo',
  `median ${median.toFixed(2)} s, p95 ${p95.toFixed(2)} s (${availableParallelism()} cores, ${cpus()[0]?.model})`,
);
show('Memory, this process and the model’s', `${megabytes} MB`);
console.log(lines.join('\n'));
