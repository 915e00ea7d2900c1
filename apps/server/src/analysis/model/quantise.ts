export interface Dense {
  /** One row for each output. */
  weight: Float32Array;
  bias: Float32Array;
}

export const SPREAD_BLOCK = 32;
// Seven bits: with eight, AVX2's paired multiply overflows.
const LARGEST_WEIGHT = 63;

/**
 * A Hadamard rotation of each block of values. Rotating both a layer's input
 * and its weights leaves their product as it was, but evens out the few huge
 * values that would otherwise use up a byte's whole range.
 */
export function spread(values: Float32Array): Float32Array {
  const rotated = values.slice();
  for (let gap = 1; gap < SPREAD_BLOCK; gap *= 2) {
    for (let start = 0; start < rotated.length; start += 2 * gap) {
      for (let at = start; at < start + gap; at++) {
        const first = rotated[at]!;
        const second = rotated[at + gap]!;
        rotated[at] = (first + second) * Math.SQRT1_2;
        rotated[at + gap] = (first - second) * Math.SQRT1_2;
      }
    }
  }
  return rotated;
}

export function peakOf(values: Float32Array): number {
  let peak = Number.EPSILON;
  for (let at = 0; at < values.length; at++) {
    peak = Math.max(peak, Math.abs(values[at]!));
  }
  return peak;
}

/** The spread weights as bytes shaped [inputs, outputs], with a scale for each output. */
export function quantise({weight, bias}: Dense) {
  const outputs = bias.length;
  const inputs = weight.length / outputs;
  const bytes = new Int8Array(weight.length);
  const scales = bias.map((_, output) => {
    const row = spread(weight.subarray(output * inputs, (output + 1) * inputs));
    const scale = peakOf(row) / LARGEST_WEIGHT;
    for (let at = 0; at < inputs; at++) {
      bytes[at * outputs + output] = Math.floor(row[at]! / scale + 0.5);
    }
    return scale;
  });
  return {bytes, scales, dims: [inputs, outputs]};
}
