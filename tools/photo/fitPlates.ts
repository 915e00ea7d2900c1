import {writeFileSync} from 'node:fs';
import {parseArgs} from 'node:util';
import {format, resolveConfig} from 'prettier';
import {
  unit,
  weightedSum,
  type Linear,
} from '../../apps/server/src/analysis/model/vectors';
import {
  openPhoto,
  renderPixels,
  type Box,
} from '../../apps/server/src/analysis/photo';
import {
  sharesAround,
  WHOLE_GRID,
} from '../../apps/server/src/analysis/recognition/grid';
import {loadLabels} from '../../apps/server/src/analysis/recognition/labels';
import {findLayout} from '../../apps/server/src/analysis/recognition/layout';
import {findOdds} from '../../apps/server/src/analysis/recognition/odds';
import {
  PLATE_FIT,
  plateFeatures,
  type PlateFit,
  type TotalsFit,
} from '../../apps/server/src/analysis/recognition/plateFit';
import {look} from '../../apps/server/src/analysis/recognition/sight';
import {loadFoodCatalogue} from '../../apps/server/src/foods/catalogue';
import {showCalories} from './accuracy';
import {analyseHere, openCachedModel} from './cachedModel';
import {readPhotoSets} from './photoSets';
import {fitRidge} from './ridge';
import {otherViews, partOfPlate} from './views';

const FOLDS = 10;
const PENALTY = {patches: 0.1, overhead: 7, anyDistance: 3};
/** The three last features stand against thousands, so they are penalised less. */
const EMPHASIS = [19, 10, 19];
const PLATES_FOR_PATCHES = 64;
const LEAST_PATCH_LEAD = 1.5;

const {positionals, values} = parseArgs({
  allowPositionals: true,
  options: {clones: {type: 'string'}},
});
// Only Nutrition5k's licence allows a fit that anyone may use.
const plates = readPhotoSets(positionals, values.clones).weighed.filter(
  ({set, split}) => set === 'n5k-overhead' && split === 'train',
);
const groups = [...new Set(plates.map(plate => plate.group))];
if (groups.length < FOLDS) {
  console.error(
    `Usage: npm run photo:fit -- DIR --clones DIR\nIts weighed-more.tsv must list overhead training plates in ${FOLDS} groups or more.`,
  );
  process.exit(2);
}
const foldOf = ({group}: {group: string}) => groups.indexOf(group) % FOLDS;
const labels = loadLabels(loadFoodCatalogue());
const model = await openCachedModel(labels);
const see = async (image: Buffer, box?: Box) =>
  look(model, labels, await renderPixels(await openPhoto(image), box));

/** Learns from the model's own reading of each patch, less the specks outside solid food. */
async function fitFoodPatch(): Promise<Linear> {
  const inputs: Float32Array[] = [];
  const targets: number[] = [];
  const stride = Math.round(plates.length / PLATES_FOR_PATCHES) || 1;
  for (const plate of plates.filter((_, at) => at % stride === 0)) {
    const {patches, tokens} = await see(plate.bytes());
    const marked = WHOLE_GRID.filter(
      at => patches[at]!.foodLead > LEAST_PATCH_LEAD,
    );
    const around = sharesAround(marked);
    const nearSolid = sharesAround(WHOLE_GRID.filter(at => around[at]! > 0.85));
    inputs.push(...tokens);
    targets.push(
      ...WHOLE_GRID.map(at =>
        marked.includes(at) && nearSolid[at]! > 0.2 ? 1 : -1,
      ),
    );
  }
  return fitRidge(inputs, targets, PENALTY.patches);
}

const foodPatch = await fitFoodPatch();

async function describe(image: Buffer, box?: Box) {
  const sight = await see(image, box);
  const layout = findLayout(sight, foodPatch);
  return {
    features: plateFeatures(sight, layout, findOdds(sight)),
    meaning: sight.whole.meaning.slice(),
    food: layout.plated,
  };
}

/** The photo as it was taken comes first. `share` is how much of the plate's food a view holds. */
async function viewsOf(plate: (typeof plates)[number], at: number) {
  const photo = plate.bytes();
  const views = [];
  for (const view of [photo, ...(await otherViews(photo))])
    views.push({...plate, ...(await describe(view)), share: 1});
  const {box, share} = partOfPlate(views[0]!.food, at);
  return [...views, {...plate, ...(await describe(photo, box)), share}];
}

type Views = Awaited<ReturnType<typeof viewsOf>>;

function fitTotals(views: Views, penalty: number): TotalsFit {
  const fitRoot = (figure: 'kcal' | 'mass_g') =>
    fitRidge(
      views.map(view => view.features),
      views.map(view => Math.sqrt(view.share * view[figure])),
      penalty,
      EMPHASIS,
    );
  return {kcal: fitRoot('kcal'), grams: fitRoot('mass_g')};
}

function fitTo(known: Views[]): PlateFit {
  const asTaken = known.map(views => views[0]!);
  return {
    foodPatch,
    overhead: fitTotals(asTaken, PENALTY.overhead),
    typical: unit(weightedSum(asTaken.map(view => view.meaning))),
    anyDistance: fitTotals(known.flat(), PENALTY.anyDistance),
  };
}

const views: Views[] = [];
for (const [at, plate] of plates.entries()) {
  if (at % 20 === 0) console.error(`Plate ${at + 1} of ${plates.length}`);
  views.push(await viewsOf(plate, at));
}

const json = JSON.stringify(fitTo(views), (_, value: unknown) => {
  if (value instanceof Float32Array) return [...value];
  return typeof value === 'number' ? Number(value.toPrecision(5)) : value;
});
writeFileSync(
  PLATE_FIT,
  await format(json, {...(await resolveConfig(PLATE_FIT)), parser: 'json'}),
);

const fitsWithout = Array.from({length: FOLDS}, (_, fold) =>
  fitTo(views.filter(([view]) => foldOf(view!) !== fold)),
);
const tried = [];
for (const plate of plates) {
  const fit = fitsWithout[foldOf(plate)]!;
  tried.push({
    ...plate,
    reply: await analyseHere({model, labels, fit}, plate.bytes()),
  });
}
showCalories({[`cross-validated in ${FOLDS} folds`]: tried});
