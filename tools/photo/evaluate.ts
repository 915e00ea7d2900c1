import {parseArgs} from 'node:util';
import {loadLabels} from '../../apps/server/src/analysis/recognition/labels';
import {loadPlateFit} from '../../apps/server/src/analysis/recognition/plateFit';
import {loadFoodCatalogue} from '../../apps/server/src/foods/catalogue';
import {showAccuracy} from './accuracy';
import {analyseHere, openCachedModel} from './cachedModel';
import {showCases} from './cases';
import {showFormats} from './formats';
import {show, type Analyse} from './measures';
import {readPhotoSets} from './photoSets';
import {showSpeed, startAnalysis} from './speed';

const PARTS = ['accuracy', 'cases', 'formats', 'speed'];
const USAGE = `Usage: npm run eval:photo -- DIR... [--clones DIR] [--only ${PARTS.join('|')}] [--beside CHECKOUT] [--cached] [--tuning]
See docs/photo-analysis.md for what DIR holds.`;

const {positionals, values} = parseArgs({
  allowPositionals: true,
  options: {
    clones: {type: 'string'},
    only: {type: 'string', multiple: true, default: PARTS},
    beside: {type: 'string'},
    cached: {type: 'boolean'},
    tuning: {type: 'boolean'},
  },
});
const wants = (part: string) => values.only.includes(part);
const sets = readPhotoSets(positionals, values.clones);
if (
  Object.values(sets).flat().length === 0 ||
  !values.only.every(part => PARTS.includes(part))
) {
  console.error(USAGE);
  process.exit(2);
}

async function openCached(): Promise<Analyse> {
  const labels = loadLabels(loadFoodCatalogue());
  const recogniser = {
    labels,
    model: await openCachedModel(labels),
    fit: loadPlateFit(),
  };
  return image => analyseHere(recogniser, image);
}

const analysis =
  wants('speed') || !values.cached ? await startAnalysis() : undefined;
const analyse: Analyse = values.cached
  ? await openCached()
  : image => analysis!.analyse(image, 'en');

if (sets.uncloned.length > 0)
  show('Listed photos left out, for want of --clones', sets.uncloned.join(' '));
if (wants('accuracy')) await showAccuracy(sets, analyse, !values.tuning);
if (wants('cases')) {
  const allHold = await showCases(sets, analyse);
  if (!allHold && values.only.length === 1) process.exitCode = 1;
}
if (wants('formats')) await showFormats(sets);
if (wants('speed')) await showSpeed(sets, analysis!, values.beside);
await analysis?.close();
