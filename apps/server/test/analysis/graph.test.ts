import {appendFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {OnnxGraph} from '../../src/analysis/model/onnxGraph';
import {spread} from '../../src/analysis/model/quantise';
import {openTensors} from '../../src/analysis/model/safetensors';
import {openSession} from '../../src/analysis/model/session';
import {HEADS, WIDTH} from '../../src/analysis/model/siglip';
import {Transformer} from '../../src/analysis/model/transformer';
import {
  dot,
  rowsOf,
  softmax,
  weightedSum,
} from '../../src/analysis/model/vectors';
import {scratchFolder} from './support';

const noise = (length, seed) =>
  Float32Array.from({length}, (_, at) => Math.sin((at + seed) ** 2));
const INPUT = noise(3 * WIDTH, 1);
const TOKENS = rowsOf(INPUT, WIDTH);

function safetensors(tensors, missingBytes = 0) {
  let end = 0;
  const header = JSON.stringify(
    Object.fromEntries(
      Object.entries(tensors).map(([name, values]) => [
        name,
        {data_offsets: [end, (end += values.byteLength)]},
      ]),
    ),
  );
  const file = Buffer.concat([
    Buffer.from(BigUint64Array.of(BigInt(header.length)).buffer),
    Buffer.from(header),
    ...Object.values(tensors).map(values => Buffer.from(values.buffer)),
  ]);
  const path = join(scratchFolder(), 'model.safetensors');
  writeFileSync(path, file.subarray(0, file.length - missingBytes));
  return openTensors(path, {path, start: 0});
}

function compile(build, tensors = {}) {
  const folder = scratchFolder();
  const graph = new OnnxGraph('weights', bytes =>
    appendFileSync(join(folder, 'weights'), bytes),
  );
  const result = build(new Transformer(graph, safetensors(tensors)));
  return {model: graph.encode({result}), folder};
}

async function runModel({model, folder}) {
  const session = await openSession(model, folder);
  const output = await session(INPUT, [1, TOKENS.length, WIDTH]);
  return rowsOf(output('result'), WIDTH);
}

const run = (build, tensors?) => runModel(compile(build, tensors));

function relativeError(actual, exact) {
  const difference = weightedSum([actual, exact], [1, -1]);
  return Math.sqrt(dot(difference, difference) / dot(exact, exact));
}

test('an 8-bit block stays close to exact sums, despite one huge channel', async () => {
  const tensors = {
    'norm.weight': noise(WIDTH, 2).fill(40, 7, 8),
    'norm.bias': noise(WIDTH, 3),
    'mlp.fc1.weight': noise(64 * WIDTH, 4),
    'mlp.fc1.bias': noise(64, 5),
    'mlp.fc2.weight': noise(64 * WIDTH, 6),
    'mlp.fc2.bias': noise(WIDTH, 7),
  };
  const dense = (input, name) =>
    tensors[`${name}.bias`].map(
      (bias, at) =>
        bias +
        dot(input, tensors[`${name}.weight`].subarray(at * input.length)),
    );
  const gelu = x => x / (1 + Math.exp(-1.702 * x));

  const results = await run(
    model => model.feedForward('input', 'norm', 'mlp'),
    tensors,
  );
  TOKENS.forEach((token, row) => {
    const mean = token.reduce((a, b) => a + b) / WIDTH;
    const deviation = Math.sqrt(dot(token, token) / WIDTH - mean ** 2);
    const normal = token.map(
      (value, at) =>
        ((value - mean) / deviation) * tensors['norm.weight'][at] +
        tensors['norm.bias'][at],
    );
    const change = dense(dense(normal, 'mlp.fc1').map(gelu), 'mlp.fc2');
    expect(
      relativeError(results[row], weightedSum([token, change], [1, 1])),
    ).toBeLessThan(0.05);
  });
  expect(process.env.ORT_DISABLE_TELEMETRY).toBe('1');
});

test('attention mixes the tokens head by head', async () => {
  const [result] = await run(model => model.attend('input', 'input', 'input'));
  const width = WIDTH / HEADS;
  rowsOf(result, width).forEach((actual, head) => {
    const parts = TOKENS.map(token => rowsOf(token, width)[head]);
    const shares = softmax(
      parts.map(part => dot(part, parts[0]) / Math.sqrt(width)),
    );
    expect(relativeError(actual, weightedSum(parts, shares))).toBeLessThan(
      1e-4,
    );
  });
});

test('spreading two vectors keeps their product', () => {
  const vector = fc
    .int8Array({minLength: 64, maxLength: 64})
    .map(bytes => Float32Array.from(bytes));
  fc.assert(
    fc.property(vector, vector, (a, b) => {
      expect(dot(spread(a), spread(b))).toBeCloseTo(dot(a, b), 0);
    }),
  );
});

test('tensors are read in part, and faults are named', () => {
  const read = safetensors(
    {a: Float32Array.of(1, 2, 3), b: Float32Array.of(4)},
    1,
  );
  expect([...read('a', {first: 1, count: 2})]).toEqual([2, 3]);
  expect(() => read('b')).toThrow('cut short');
  expect(() => read('c')).toThrow('no tensor c');
});

test('a stored graph can be entered halfway, and extended', async () => {
  const [stored, added] = [noise(WIDTH, 2), noise(WIDTH, 3)];
  const {model, folder} = compile(({graph}) =>
    graph.op('Mul', [graph.op('Abs', ['input']), graph.constant(stored)]),
  );
  const {graph, outputs} = OnnxGraph.reopen(model);
  const result = graph.op('Add', [outputs.result, graph.constant(added)]);
  const [row] = await runModel({
    model: graph.encode({result}, graph.last('Abs').outputs[0]),
    folder,
  });
  expect(
    relativeError(
      row,
      TOKENS[0].map((value, at) => value * stored[at] + added[at]),
    ),
  ).toBeLessThan(1e-6);
});

test('a damaged model says how to recover', async () => {
  await expect(
    openSession(Buffer.from('damaged'), scratchFolder()),
  ).rejects.toThrow('delete them from MODEL_DIR');
});
