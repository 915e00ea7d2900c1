import {availableParallelism} from 'node:os';
import type {ModelFolder, Tower} from './ModelFolder';
import {SIDE_PX, WIDTH} from './siglip';
import {rowsOf, unit} from './vectors';

const MOST_THREADS = 4;

/** What the image encoder makes of a photo. */
export interface Sight {
  /** Comparable with a prompt's vector. */
  whole: Float32Array;
  /** The same for each patch of the grid, row by row. */
  patches: Float32Array[];
  /** Each patch before pooling, which keeps more of its size and shape. */
  tokens: Float32Array[];
}

export async function openTower(
  folder: ModelFolder,
  tower: Tower,
  dims: number[],
) {
  const path = await folder.converted(tower);
  // The runtime reads this as it loads, and reports to Microsoft without it.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const {InferenceSession, Tensor} = await import('onnxruntime-node');
  const session = await InferenceSession.create(path, {
    intraOpNumThreads: Math.min(availableParallelism(), MOST_THREADS),
    extra: {session: {intra_op: {allow_spinning: '0'}}},
  }).catch((cause: unknown) => {
    throw new Error(
      'its files would not load (delete them from MODEL_DIR to fetch them again)',
      {cause},
    );
  });
  return {
    async run(input: Float32Array) {
      const outputs = await session.run({input: new Tensor(input, dims)});
      return (name: string) =>
        rowsOf(outputs[name]!.data as Float32Array, WIDTH);
    },
    release: () => session.release(),
  };
}

/** The encoder takes a square of RGB bytes. */
export async function openImageEncoder(folder: ModelFolder) {
  const tower = await openTower(folder, 'vision', [1, SIDE_PX, SIDE_PX, 3]);
  return async (pixels: Uint8Array): Promise<Sight> => {
    const output = await tower.run(
      new Float32Array(pixels).map(byte => byte / 127.5 - 1),
    );
    const [whole, ...patches] = output('meanings').map(unit);
    return {whole: whole!, patches, tokens: output('tokens')};
  };
}
