import {sum} from '@wellness/core';
import {
  dot,
  weightedSum,
  type Linear,
} from '../../apps/server/src/analysis/model/vectors';

const MOST_STEPS = 200;
const TOLERANCE = 1e-6;

/** Solves `apply(x) = goal` by conjugate gradients. */
function solve(
  apply: (x: Float32Array) => Float32Array,
  goal: Float32Array,
): Float32Array {
  let answer: Float32Array = new Float32Array(goal.length);
  let residual = goal;
  let direction = goal;
  for (let step = 0; step < MOST_STEPS; step++) {
    const error = dot(residual, residual);
    if (error <= TOLERANCE * dot(goal, goal)) break;
    const applied = apply(direction);
    const stride = error / dot(direction, applied);
    answer = weightedSum([answer, direction], [1, stride]);
    residual = weightedSum([residual, applied], [1, -stride]);
    direction = weightedSum(
      [residual, direction],
      [1, dot(residual, residual) / error],
    );
  }
  return answer;
}

/** Ridge regression on standardised inputs, with the scaling folded into the result. */
export function fitRidge(
  inputs: Float32Array[],
  targets: number[],
  penalty: number,
  emphasisOfLast: number[] = [],
): Linear {
  const centre = weightedSum(inputs);
  const centred = inputs.map(input => weightedSum([input, centre], [1, -1]));
  const spreads = weightedSum(
    centred.map(row => row.map(value => value ** 2)),
  ).map(
    (variance, at, {length}) =>
      (Math.sqrt(variance) || 1) / (emphasisOfLast.at(at - length) ?? 1),
  );
  const scale = (row: Float32Array) =>
    row.map((value, at) => value / spreads[at]!);
  const rows = centred.map(scale);
  const correlate = (values: number[]) =>
    weightedSum(
      rows,
      values.map(value => value / values.length),
    );
  const weights = scale(
    solve(
      guess =>
        weightedSum(
          [correlate(rows.map(row => dot(row, guess))), guess],
          [1, penalty],
        ),
      correlate(targets),
    ),
  );
  return {weights, bias: sum(targets) / targets.length - dot(weights, centre)};
}
