import {existsSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {sum} from '@wellness/core';
import {z} from 'zod';
import {readTable} from '../../apps/server/src/foods/table';

/** The folders named on the command line, as seen from where npm was run. */
export function foldersGiven(usage: string): string[] {
  const folders = process.argv
    .slice(2)
    .map(folder => resolve(process.env.INIT_CWD ?? '', folder));
  const hasLabels = (folder: string) =>
    ['weighed', 'dishes', 'not-food', 'formats'].some(set =>
      existsSync(join(folder, set, 'labels.csv')),
    );
  if (folders.length > 0 && folders.every(hasLabels)) return folders;
  console.error(
    `Usage: ${usage}\nDIR holds weighed/, dishes/, not-food/ or formats/, each with a labels.csv.`,
  );
  process.exit(2);
}

/** The rows of a set's labels.csv, each with its photo's path. A missing set is empty. */
export function readSet<Shape extends z.ZodRawShape>(
  folders: string[],
  set: string,
  shape: Shape,
) {
  return folders.flatMap(folder => {
    const labels = join(folder, set, 'labels.csv');
    if (!existsSync(labels)) return [];
    const files = readTable(labels, z.object({file: z.string()}));
    return readTable(labels, z.object(shape)).map((row, at) => {
      const {file} = files[at]!;
      return {...row, file, path: join(folder, set, file)};
    });
  });
}

export const readWeighed = (folders: string[]) =>
  readSet(folders, 'weighed', {
    kcal: z.coerce.number(),
    mass_g: z.coerce.number(),
    group: z.string(),
  });

/** A weighed photo's data set, from the start of its name. */
export function sourceOf({file}: {file: string}): string {
  return (
    {n5k: 'Nutrition5k', nvr: 'NutritionVerse'}[file.slice(0, 3)] ?? 'other'
  );
}

/** The mean absolute error, beside that of always guessing the mean. */
export function describeError(
  truths: number[],
  estimates: number[],
  unit: string,
): string {
  const mean = sum(truths) / truths.length;
  const describe = (guesses: number[]) => {
    const error =
      sum(truths.map((truth, at) => Math.abs(truth - guesses[at]!))) /
      truths.length;
    return `${error.toFixed(0)} ${unit}, ${((100 * error) / mean).toFixed(1)}%`;
  };
  return `${describe(estimates)} (guessing the mean: ${describe(truths.map(() => mean))})`;
}

/** The photos behind the shipped fit, on which its error flatters it. */
export const FITTED_PLATES = join(import.meta.dirname, 'fitted-plates.csv');
