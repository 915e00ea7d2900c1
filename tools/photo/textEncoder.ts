import {readFile} from 'node:fs/promises';
import {Tokenizer} from '@huggingface/tokenizers';
import type {ModelFolder} from '../../apps/server/src/analysis/model/ModelFolder';
import {openSession} from '../../apps/server/src/analysis/model/session';
import {
  PARTS,
  PROMPT_TOKENS,
  WIDTH,
} from '../../apps/server/src/analysis/model/siglip';
import {rowsOf, unit} from '../../apps/server/src/analysis/model/vectors';

const PAD_TOKEN = 0;
const END_TOKEN = 1;

async function tokenise(folder: ModelFolder, prompts: string[]) {
  const {path} = await folder.part(PARTS.tokenizer);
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
  const tower = await readFile(await folder.converted('text'));
  const run = await openSession(tower, folder.path());
  for (const [index, tokens] of tokenised.entries()) {
    const input = new Float32Array(PROMPT_TOKENS * WIDTH);
    rowsOf(input, WIDTH).forEach((row, at) => {
      const first = (tokens[at] ?? PAD_TOKEN) * WIDTH;
      row.set(read('embeddings.token_embedding.weight', {first, count: WIDTH}));
    });
    const output = await run(input, [1, PROMPT_TOKENS, WIDTH]);
    yield [prompts[index]!, unit(output('meanings'))];
  }
}
