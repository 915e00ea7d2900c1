import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';
import {basename, join, resolve} from 'node:path';
import {z} from 'zod';
import {readTable} from '../../apps/server/src/foods/table';

export interface Photo {
  name: string;
  /** Nothing was chosen by looking at its result. */
  heldOut: boolean;
  bytes(): Buffer;
}

const HELD_OUT_BLOGS = /^(flothesof|chakrabar|thearod5)\//;
const TUNED_DISH_SOURCES = /^(arb|egy|sau|f101|smf)_/;
const weights = {kcal: z.coerce.number(), mass_g: z.coerce.number()};

/** A path on the command line, as seen from where npm was run. */
export const given = (path: string) =>
  resolve(process.env.INIT_CWD ?? '', path);

/** `clones` holds a git clone at OWNER/NAME of each repository that a list names. */
export function readPhotoSets(folders: string[], clones?: string) {
  const uncloned = new Set<string>();
  const tables = (file: string) =>
    folders.map(folder => join(given(folder), file)).filter(existsSync);

  function inFolder<Shape extends z.ZodRawShape>(set: string, shape: Shape) {
    return tables(join(set, 'labels.csv')).flatMap(table => {
      const files = readTable(table, z.object({file: z.string()}));
      return readTable(table, z.object(shape)).map((row, at) => {
        const name = files[at]!.file;
        const bytes = () => readFileSync(join(table, '..', name));
        return {...row, name, heldOut: false, bytes};
      });
    });
  }

  function listed<Shape extends z.ZodRawShape>(list: string, shape: Shape) {
    const place = z.object({
      set: z.string(),
      repo: z.string(),
      commit: z.hex(),
      path: z.string(),
    });
    return tables(list).flatMap(table => {
      const places = readTable(table, place);
      return readTable(table, z.object(shape)).flatMap((row, at) => {
        const {set, repo, commit, path} = places[at]!;
        const clone = clones && join(given(clones), repo);
        if (!clone || !existsSync(clone)) {
          uncloned.add(repo);
          return [];
        }
        const bytes = () =>
          execFileSync('git', ['-C', clone, 'show', `${commit}:${path}`], {
            maxBuffer: Infinity,
          });
        return [
          {
            ...row,
            set,
            repo,
            at,
            name: `${basename(repo)}/${path}`,
            heldOut: false,
            bytes,
          },
        ];
      });
    });
  }

  const everyday = listed('everyday.tsv', {
    foods: z.string(),
    kcal: weights.kcal,
  }).map(row => ({
    ...row,
    heldOut:
      row.set === 'diary' ? row.at % 4 === 0 : HELD_OUT_BLOGS.test(row.repo),
  }));
  const weighed = listed('weighed-more.tsv', {
    ...weights,
    split: z.string(),
    group: z.string(),
  }).map(row => ({
    ...row,
    heldOut:
      row.split === 'test' ||
      (row.set === 'nutritionverse' && row.at % 3 === 0) ||
      (row.set === 'menu-match' && row.at % 2 === 1),
  }));
  return {
    everyday: everyday.filter(({set}) => set === 'diary' || set === 'home'),
    packs: everyday.filter(({set}) => set === 'label'),
    notFood: [
      ...everyday.filter(({set}) => set === 'not-food'),
      ...inFolder('not-food', {}),
    ],
    weighed,
    weighedHere: inFolder('weighed', weights),
    dishes: inFolder('dishes', {dish: z.string(), arab: z.stringbool()}).map(
      row => ({
        ...row,
        heldOut: !TUNED_DISH_SOURCES.test(row.name),
      }),
    ),
    formats: inFolder('formats', {exif_orientation: z.coerce.number()}),
    uncloned: [...uncloned],
  };
}

export type PhotoSets = ReturnType<typeof readPhotoSets>;
