import {
  mkdirSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import {expect, test, vi} from 'vitest';
import {ModelFolder} from '../../src/analysis/model/ModelFolder';
import {scratchFolder} from './support';

// A graph of a few bytes stands in for the real one, which is built from 1.3 GB.
vi.mock('../../src/analysis/model/onnxGraph', async importOriginal => ({
  ...(await importOriginal()),
  OnnxGraph: class {
    constructor(_file, write) {
      write(Buffer.alloc(4096, 7));
    }
  },
}));
vi.mock('../../src/analysis/model/transformer', () => ({
  Transformer: class {},
}));
vi.mock('../../src/analysis/model/towers', () => {
  const build = () => Buffer.from('a small graph');
  return {visionTower: build, textTower: build};
});

async function builtFolder() {
  const lines = [];
  const folder = new ModelFolder(scratchFolder(), line => lines.push(line));
  mkdirSync(folder.path());
  const builds = vi.spyOn(folder, 'tensors').mockResolvedValue(undefined);
  const graph = await folder.converted('vision');
  const weights = graph.replace(/onnx$/, 'weights');
  const content = () => [graph, weights].map(path => readFileSync(path));
  return {folder, lines, builds, graph, weights, content};
}

test('a sound model is built once', async () => {
  const {folder, builds} = await builtFolder();
  await folder.converted('vision');
  expect(builds).toHaveBeenCalledOnce();
});

test.each([
  [
    'zeroed weights',
    ({weights}) =>
      writeFileSync(weights, readFileSync(weights).fill(0, 100, 200)),
  ],
  ['missing weights', ({weights}) => rmSync(weights)],
  ['a graph cut short', ({graph}) => truncateSync(graph, 5)],
  ['no checksums', ({graph}) => rmSync(graph.replace(/onnx$/, 'sha256'))],
])('a model with %s is reported and built again', async (_what, damage) => {
  const built = await builtFolder();
  const sound = built.content();
  damage(built);
  await built.folder.converted('vision');
  expect(built.content()).toEqual(sound);
  expect(built.lines.join()).toContain('is damaged');
});

test('a change to the weights of a loaded model is noticed', async () => {
  const {folder, weights} = await builtFolder();
  const onChange = vi.fn();
  folder.watch('vision', onChange);
  await vi.waitFor(() => {
    writeFileSync(weights, Buffer.alloc(4096));
    expect(onChange).toHaveBeenCalled();
  }, 30_000);
});
