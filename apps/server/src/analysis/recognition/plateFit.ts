import {readFileSync} from 'node:fs';
import {contentPath} from '../../paths';
import type {Sight} from '../model/encoders';
import {predict, unit, weightedSum, type Linear} from '../model/vectors';
import type {Layout} from './layout';

/** Fitted to Nutrition5k's weighed plates by `npm run photo:fit`. */
export interface PlateFit {
  /** Above zero for the token of a patch that shows food. */
  foodPatch: Linear;
  /** Square roots, so that the heaviest plates do not rule the fit. */
  rootKcal: Linear;
  rootGrams: Linear;
}

export interface PlateTotals {
  kcal: number;
  grams: number;
}

export const PLATE_FIT = contentPath('analysis', 'plate-fit.json');
const LEAST_ROOT = 4;

export function loadPlateFit(): PlateFit {
  return JSON.parse(readFileSync(PLATE_FIT, 'utf8'), (_, value: unknown) =>
    Array.isArray(value) ? Float32Array.from(value) : value,
  ) as PlateFit;
}

/** The photo's meaning, its mean token, and the mean token of its food alone. */
export function plateFeatures(
  {whole, tokens}: Sight,
  {food}: Layout,
): Float32Array {
  const units = tokens.map(unit);
  const onFood = units.map(
    (_, at) => Number(food.includes(at)) / (food.length + 1),
  );
  return Float32Array.of(
    ...whole,
    ...weightedSum(units),
    ...weightedSum(units, onFood),
  );
}

export function plateTotals(
  fit: PlateFit,
  features: Float32Array,
): PlateTotals {
  const squared = (root: Linear) =>
    Math.max(predict(root, features), LEAST_ROOT) ** 2;
  return {kcal: squared(fit.rootKcal), grams: squared(fit.rootGrams)};
}
