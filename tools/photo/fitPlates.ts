import {readFileSync, writeFileSync} from 'node:fs';
import {format, resolveConfig} from 'prettier';
import {presentReading} from '../../apps/server/src/analysis/estimate';
import type {Linear} from '../../apps/server/src/analysis/model/vectors';
import {
  foodLead,
  loadLabels,
} from '../../apps/server/src/analysis/recognition/labels';
import {
  findLayout,
  sharesAround,
} from '../../apps/server/src/analysis/recognition/layout';
import {
  PLATE_FIT,
  plateFeatures,
  type PlateFit,
} from '../../apps/server/src/analysis/recognition/plateFit';
import {recognise} from '../../apps/server/src/analysis/recognition/recognise';
import {loadFoodCatalogue} from '../../apps/server/src/foods/catalogue';
import {openCachedEncoder} from './cachedSights';
import {
  describeError,
  FITTED_PLATES,
  foldersGiven,
  readWeighed,
  sourceOf,
} from './photoSets';
import {fitRidge} from './ridge';
import {otherViews} from './views';

const FOLDS = 10;
const PENALTY = {patches: 0.1, totals: 2};
const PLATES_FOR_PATCHES = 64;
const LEAST_PATCH_LEAD = 1.5;

// Only Nutrition5k's licence allows a fit that anyone may use.
const plates = readWeighed(foldersGiven('npm run photo:fit -- DIR...')).filter(
  plate => sourceOf(plate) === 'Nutrition5k',
);
const groups = [...new Set(plates.map(plate => plate.group))];
if (groups.length < FOLDS)
  throw new Error(`A fit needs Nutrition5k plates in ${FOLDS} groups or more.`);
const foldOf = ({group}: {group: string}) => groups.indexOf(group) % FOLDS;
const labels = loadLabels(loadFoodCatalogue());
const see = await openCachedEncoder();

/** Learns from the model's own reading of each patch, less the specks outside solid food. */
async function fitFoodPatch(): Promise<Linear> {
  const inputs: Float32Array[] = [];
  const targets: number[] = [];
  const stride = Math.ceil(plates.length / PLATES_FOR_PATCHES);
  for (const {path} of plates.filter((_, at) => at % stride === 0)) {
    const {patches, tokens} = await see(readFileSync(path));
    const marks = patches.map(
      patch => foodLead(labels, patch) > LEAST_PATCH_LEAD,
    );
    const nearSolid = sharesAround(
      sharesAround(marks).map(share => share > 0.85),
    );
    inputs.push(...tokens);
    targets.push(
      ...marks.map((mark, at) => (mark && nearSolid[at]! > 0.2 ? 1 : -1)),
    );
  }
  return fitRidge(inputs, targets, PENALTY.patches);
}

const foodPatch = await fitFoodPatch();
const views: ((typeof plates)[number] & {features: Float32Array})[] = [];
for (const [at, plate] of plates.entries()) {
  if (at % 20 === 0) console.error(`Plate ${at + 1} of ${plates.length}`);
  const photo = readFileSync(plate.path);
  for (const view of [photo, ...(await otherViews(photo))]) {
    const sight = await see(view);
    views.push({
      ...plate,
      features: plateFeatures(sight, findLayout(sight, labels, foodPatch)),
    });
  }
}

function fitTo(known: typeof views): PlateFit {
  const fitRoot = (figure: 'kcal' | 'mass_g') =>
    fitRidge(
      known.map(view => view.features),
      known.map(view => Math.sqrt(view[figure])),
      PENALTY.totals,
    );
  return {foodPatch, rootKcal: fitRoot('kcal'), rootGrams: fitRoot('mass_g')};
}

const fitsWithout = Array.from({length: FOLDS}, (_, fold) =>
  fitTo(views.filter(view => foldOf(view) !== fold)),
);
const meals = [];
for (const plate of plates) {
  const reading = recognise(
    await see(readFileSync(plate.path)),
    labels,
    fitsWithout[foldOf(plate)]!,
  );
  meals.push(reading && presentReading(reading, 'en'));
}
console.log(
  `${plates.length} plates in ${groups.length} groups, cross-validated in ${FOLDS} folds`,
);
console.log(
  'Calorie error:',
  describeError(
    plates.map(plate => plate.kcal),
    meals.map(meal => meal?.kcal ?? 0),
    'kcal',
  ),
);
console.log(
  'Weight error:',
  describeError(
    plates.map(plate => plate.mass_g),
    meals.map(meal => meal?.grams ?? 0),
    'g',
  ),
);

const json = JSON.stringify(fitTo(views), (_, value: unknown) => {
  if (value instanceof Float32Array) return [...value];
  return typeof value === 'number' ? Number(value.toPrecision(5)) : value;
});
writeFileSync(
  PLATE_FIT,
  await format(json, {...(await resolveConfig(PLATE_FIT)), parser: 'json'}),
);
writeFileSync(
  FITTED_PLATES,
  ['file', ...plates.map(plate => plate.file).sort(), ''].join('\n'),
);
