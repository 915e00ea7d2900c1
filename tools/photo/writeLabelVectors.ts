import {appendFileSync, writeFileSync} from 'node:fs';
import {WIDTH} from '../../apps/server/src/analysis/model/siglip';
import {weightedSum} from '../../apps/server/src/analysis/model/vectors';
import {
  buildLabels,
  LABEL_VECTORS,
} from '../../apps/server/src/analysis/recognition/labels';
import {
  VectorFile,
  vectorRecord,
} from '../../apps/server/src/analysis/recognition/VectorFile';
import {loadFoodCatalogue} from '../../apps/server/src/foods/catalogue';
import {modelFolder} from './modelFolder';
import {encodePrompts} from './textEncoder';

// Each prompt is kept as it is encoded, so a stopped run loses nothing.
const PROMPT_VECTORS = modelFolder.path('prompt-vectors.bin');

async function encode(prompts: string[]): Promise<VectorFile> {
  const known = new VectorFile(PROMPT_VECTORS);
  const unknown = [...new Set(prompts)].filter(each => !known.get([each]));
  if (unknown.length === 0) return known;
  console.log(`Encoding ${unknown.length} new prompts`);
  for await (const [prompt, vector] of encodePrompts(modelFolder, unknown))
    appendFileSync(PROMPT_VECTORS, vectorRecord([prompt], vector));
  return new VectorFile(PROMPT_VECTORS);
}

const labels: string[][] = [];
buildLabels(loadFoodCatalogue(), prompts => {
  labels.push(prompts);
  return new Float32Array(WIDTH);
});
const shipped = new VectorFile(LABEL_VECTORS);
const encoded = await encode(labels.filter(each => !shipped.get(each)).flat());

const records = labels.map(prompts =>
  vectorRecord(
    prompts,
    shipped.get(prompts) ??
      weightedSum(prompts.map(prompt => encoded.get([prompt])!)),
  ),
);
writeFileSync(LABEL_VECTORS, Buffer.concat(records));
console.log(`Wrote ${records.length} labels to ${LABEL_VECTORS}`);
