import {expect, test} from 'vitest';
import {defaultModelDir} from '../../src/analysis';
import {openImageModel} from '../../src/analysis/model/imageModel';
import {ModelFolder} from '../../src/analysis/model/ModelFolder';
import {SHARPNESS} from '../../src/analysis/model/siglip';
import {dot} from '../../src/analysis/model/vectors';
import {openPhoto, renderPixels} from '../../src/analysis/photo';
import {WHOLE_GRID} from '../../src/analysis/recognition/grid';
import {EMPTY_PLATE, ONE_PATCH, PIZZA, TOP_HALF, WHOLE} from './reference';

// The first run downloads the model.
const folder = new ModelFolder(
  process.env.MODEL_DIR || defaultModelDir(),
  console.log,
);
const model = await openImageModel(folder, [EMPTY_PLATE]);
const encoding = await model.encode(await renderPixels(await openPhoto(PIZZA)));

test.each([
  ['a whole photo', WHOLE_GRID, WHOLE],
  ['half of it', WHOLE_GRID.slice(0, 128), TOP_HALF],
  ['one patch', [136], ONE_PATCH],
])(
  'the rebuilt 8-bit encoder reads %s as the published model does',
  async (_, region, reference) => {
    const [{meaning, scores}] = await model.match(encoding, [region]);
    expect(dot(meaning, reference)).toBeGreaterThan(0.995);
    expect(scores[0]).toBeCloseTo(SHARPNESS * dot(reference, EMPTY_PLATE), 0);
  },
);
