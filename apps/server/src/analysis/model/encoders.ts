import {readFile} from 'node:fs/promises';
import {availableParallelism} from 'node:os';
import {Tokenizer} from '@huggingface/tokenizers';
import type {ModelFolder, Tower} from './ModelFolder';
import {PROMPT_TOKENS, SIDE_PX, WIDTH} from './siglip';
import {rowsOf, unit} from './vectors';

const MOST_THREADS = 4;
const PAD_TOKEN = 0;
const END_TOKEN = 1;

/** What the image encoder makes of a photo. */
export interface Sight {
  whole: Float32Array;
}

async function openTower(folder: ModelFolder, tower: Tower, dims: number[]) {
  const path = await folder.converted(tower);
  // The runtime reads this as it loads, and reports to Microsoft without it.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const {InferenceSession, Tensor} = await import('onnxruntime-node');
  const session = await InferenceSession.create(path, {
    intraOpNumThreads: Math.min(availableParallelism(), MOST_THREADS),
    extra: {session: {intra_op: {allow_spinning: '0'}}},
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
    return {whole: unit(output('meanings')[0]!)};
  };
}

async function tokenise(folder: ModelFolder, prompts: string[]) {
  const {path} = await folder.part('tokenizer');
  const tokenizer = new Tokenizer(
    JSON.parse(await readFile(path, 'utf8')) as object,
    {},
  );
  return prompts.map(prompt => {
    const {ids} = tokenizer.encode(prompt, {add_special_tokens: false});
    return [...ids.slice(0, PROMPT_TOKENS - 1), END_TOKEN];
  });
}

export async function* encodePrompts(
  folder: ModelFolder,
  prompts: string[],
): AsyncGenerator<[string, Float32Array]> {
  const tokenised = await tokenise(folder, prompts);
  const read = await folder.tensors('text');
  const tower = await openTower(folder, 'text', [1, PROMPT_TOKENS, WIDTH]);
  try {
    for (const [index, tokens] of tokenised.entries()) {
      const input = new Float32Array(PROMPT_TOKENS * WIDTH);
      rowsOf(input, WIDTH).forEach((row, at) => {
        const first = (tokens[at] ?? PAD_TOKEN) * WIDTH;
        row.set(
          read('embeddings.token_embedding.weight', {first, count: WIDTH}),
        );
      });
      const output = await tower.run(input);
      yield [prompts[index]!, unit(output('meanings')[0]!)];
    }
  } finally {
    await tower.release();
  }
}
