import {availableParallelism} from 'node:os';

const MOST_THREADS = 4;

/** Loads a graph whose weights are in `folder`. A run gives its outputs by name. */
export async function openSession(graph: Uint8Array, folder: string) {
  // The runtime reads this as it loads, and reports to Microsoft without it.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const {InferenceSession, Tensor} = await import('onnxruntime-node');
  const session = await InferenceSession.create(graph, {
    intraOpNumThreads: Math.min(availableParallelism(), MOST_THREADS),
    extra: {
      session: {
        intra_op: {allow_spinning: '0'},
        model_external_initializers_file_folder_path: folder,
      },
    },
  }).catch((cause: unknown) => {
    throw new Error(
      'its files would not load (delete them from MODEL_DIR to fetch them again)',
      {cause},
    );
  });
  return async (input: Float32Array, dims: number[]) => {
    const outputs = await session.run({input: new Tensor(input, dims)});
    return (name: string) => outputs[name]!.data as Float32Array;
  };
}
