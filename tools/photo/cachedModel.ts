import {createHash} from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {presentSeen} from '../../apps/server/src/analysis/estimate';
import {
  openImageModel,
  type ImageModel,
} from '../../apps/server/src/analysis/model/imageModel';
import {
  GRID,
  MODEL_NAME,
  WIDTH,
} from '../../apps/server/src/analysis/model/siglip';
import {joinRows, rowsOf} from '../../apps/server/src/analysis/model/vectors';
import {openPhoto, renderPixels} from '../../apps/server/src/analysis/photo';
import type {Labels} from '../../apps/server/src/analysis/recognition/labels';
import {
  recognise,
  type Recogniser,
} from '../../apps/server/src/analysis/recognition/recognise';
import {modelFolder} from './modelFolder';

const CACHE = join(tmpdir(), `rifq-${MODEL_NAME}`);
const PER_GRID = GRID ** 2 * WIDTH;

/** The image model, with each pass kept (2 MB) so that a second run is quick. */
export async function openCachedModel(labels: Labels): Promise<ImageModel> {
  const model = await openImageModel(modelFolder, labels.vectors);
  mkdirSync(CACHE, {recursive: true});
  return {
    ...model,
    async encode(pixels) {
      const path = join(
        CACHE,
        createHash('sha256').update(pixels).digest('hex'),
      );
      if (!existsSync(path)) {
        const {tokens, values, attention} = await model.encode(pixels);
        const parts = [tokens, values, attention].map(rows =>
          Buffer.from(joinRows(rows).buffer),
        );
        writeFileSync(`${path}.${process.pid}`, Buffer.concat(parts));
        renameSync(`${path}.${process.pid}`, path);
      }
      const kept = new Float32Array(readFileSync(path).buffer);
      return {
        tokens: rowsOf(kept.subarray(0, PER_GRID), WIDTH),
        values: rowsOf(kept.subarray(PER_GRID, 2 * PER_GRID), WIDTH),
        attention: rowsOf(kept.subarray(2 * PER_GRID), GRID ** 2),
      };
    },
  };
}

/** What the server would answer, worked out in this process. */
export async function analyseHere(recogniser: Recogniser, image: Buffer) {
  const photo = await openPhoto(image);
  const seen = await recognise(recogniser, await renderPixels(photo), box =>
    renderPixels(photo, box),
  );
  return presentSeen(seen, 'en');
}
