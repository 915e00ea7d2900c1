import {readFile} from 'node:fs/promises';
import type {ModelFolder} from './ModelFolder';
import {OnnxGraph} from './onnxGraph';
import {openSession} from './session';
import {GRID, HEADS, SHARPNESS, SIDE_PX, WIDTH} from './siglip';
import {joinRows, rowsOf} from './vectors';

/** One pass over a photo, stopped just before its patches are pooled. */
export interface Encoding {
  /** For each patch of the grid, row by row. They keep more of its size and shape than its meaning does. */
  tokens: Float32Array[];
  /** What each patch adds to a pool. */
  values: Float32Array[];
  /** How much each head attends to each patch. */
  attention: Float32Array[];
}

export interface Match {
  /** Comparable with a prompt's vector. */
  meaning: Float32Array;
  /** The log-odds of each label vector. */
  scores: Float32Array;
}

export interface ImageModel {
  /** Takes a square of RGB bytes. */
  encode(pixels: Uint8Array): Promise<Encoding>;
  /** Reads each set of patches as if it were the whole photo, at little cost. */
  match(encoding: Encoding, regions: number[][]): Promise<Match[]>;
}

/** The model's own attention pooling, masked to some patches. */
export function poolPatches(
  {values, attention}: Encoding,
  patches: number[],
): Float32Array {
  if (patches.length === 1) return values[patches[0]!]!;
  const pooled = new Float32Array(WIDTH);
  const width = WIDTH / HEADS;
  attention.forEach((shares, head) => {
    const total = patches.reduce((sum, patch) => sum + shares[patch]!, 0);
    for (const patch of patches) {
      const value = values[patch]!;
      const share = shares[patch]! / total;
      for (let at = head * width; at < (head + 1) * width; at++)
        pooled[at]! += share * value[at]!;
    }
  });
  return pooled;
}

/** Cuts the stored tower in two at its pooling, and ends the second half with the labels. */
function splitTower(tower: Uint8Array, labels: Float32Array[]) {
  const {graph, outputs} = OnnxGraph.reopen(tower);
  const pooling = graph.last('Concat');
  const meanings = graph.op('LpNormalization', [outputs.meanings!]);
  const sharpened = graph.constant(
    joinRows(labels).map(value => value * SHARPNESS),
    [labels.length, WIDTH],
  );
  const scores = graph.fusedOp('FusedMatMul', [meanings, sharpened], {
    transB: 1,
  });
  return {
    trunk: graph.encode({
      tokens: outputs.tokens!,
      values: pooling.inputs[1]!,
      attention: graph.last('Softmax').outputs[0],
    }),
    head: graph.encode({meanings, scores}, pooling.outputs[0]),
  };
}

export async function openImageModel(
  folder: ModelFolder,
  labels: Float32Array[],
): Promise<ImageModel> {
  const tower = await readFile(await folder.converted('vision'));
  const {trunk, head} = splitTower(tower, labels);
  const runTrunk = await openSession(trunk, folder.path());
  const runHead = await openSession(head, folder.path());

  return {
    async encode(pixels) {
      const input = new Float32Array(pixels.length);
      for (let at = 0; at < input.length; at++)
        input[at] = pixels[at]! / 127.5 - 1;
      const output = await runTrunk(input, [1, SIDE_PX, SIDE_PX, 3]);
      return {
        tokens: rowsOf(output('tokens'), WIDTH),
        values: rowsOf(output('values'), WIDTH),
        attention: rowsOf(output('attention'), GRID ** 2),
      };
    },

    async match(encoding, regions) {
      const output = await runHead(
        joinRows(regions.map(patches => poolPatches(encoding, patches))),
        [1, regions.length, WIDTH],
      );
      const scores = rowsOf(output('scores'), labels.length);
      return rowsOf(output('meanings'), WIDTH).map((meaning, at) => ({
        meaning,
        scores: scores[at]!,
      }));
    },
  };
}
