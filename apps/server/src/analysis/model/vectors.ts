export function dot(a: Float32Array, b: Float32Array): number {
  const {length} = a;
  let total = 0;
  for (let at = 0; at < length; at++) total += a[at]! * b[at]!;
  return total;
}

export function unit(vector: Float32Array): Float32Array {
  const length = Math.sqrt(dot(vector, vector));
  return vector.map(value => value / length);
}

export function weightedSum(
  vectors: Float32Array[],
  weights: ArrayLike<number> = vectors.map(() => 1 / vectors.length),
): Float32Array {
  const total = new Float32Array(vectors[0]!.length);
  vectors.forEach((vector, index) => {
    const weight = weights[index]!;
    for (let at = 0; at < total.length; at++)
      total[at]! += weight * vector[at]!;
  });
  return total;
}

export function rowsOf(values: Float32Array, width: number): Float32Array[] {
  return Array.from({length: values.length / width}, (_, row) =>
    values.subarray(row * width, (row + 1) * width),
  );
}

export function joinRows(rows: Float32Array[]): Float32Array {
  const width = rows[0]!.length;
  const values = new Float32Array(rows.length * width);
  rows.forEach((row, at) => values.set(row, at * width));
  return values;
}

export function indexOfMax(values: ArrayLike<number>): number {
  let best = 0;
  for (let at = 1; at < values.length; at++)
    if (values[at]! > values[best]!) best = at;
  return best;
}

export const maxOf = (values: ArrayLike<number>) => values[indexOfMax(values)]!;

export function softmax(scores: Float32Array): Float32Array {
  const top = maxOf(scores);
  const weights = new Float32Array(scores.length);
  let total = 0;
  for (let at = 0; at < scores.length; at++)
    total += weights[at] = Math.exp(scores[at]! - top);
  return weightedSum([weights], [1 / total]);
}

export const clamp = (value: number, least = 0, most = 1) =>
  Math.min(Math.max(value, least), most);

export interface Linear {
  weights: Float32Array;
  bias: number;
}

export const predict = ({weights, bias}: Linear, input: Float32Array) =>
  dot(weights, input) + bias;

/** 0 at `zero`, 1 at `one`, and level beyond them. */
export const between = (value: number, zero: number, one: number) =>
  clamp((value - zero) / (one - zero));

export const mix = (from: number, to: number, share: number) =>
  from + (to - from) * share;
