import {readFileSync} from 'node:fs';
import {WIDTH} from '../../src/analysis/model/siglip';
import {rowsOf} from '../../src/analysis/model/vectors';

const beside = file => readFileSync(new URL(file, import.meta.url));

export const PIZZA = beside('pizza.png');

/**
 * Unit vectors in float32 from the published checkpoint, run as its model card
 * says: Transformers 5.17 with its own processor. The first three are the
 * pooling head over pizza.png's patches: all, 0 to 127, and 136 alone. The last
 * is the text "a photo of an empty plate."
 */
export const [WHOLE, TOP_HALF, ONE_PATCH, EMPTY_PLATE] = rowsOf(
  new Float32Array(Uint8Array.from(beside('reference-vectors.bin')).buffer),
  WIDTH,
);
