import {readFileSync} from 'node:fs';
import {contentPath} from '../../paths';
import {
  between,
  dot,
  mix,
  predict,
  softmax,
  weightedSum,
  type Linear,
} from '../model/vectors';
import {usualServing} from './foodKinds';
import type {Layout} from './layout';
import type {Odds} from './odds';
import type {Sight} from './sight';

export interface PlateTotals {
  kcal: number;
  grams: number;
}

/** They give square roots, so that the heaviest plates do not rule the fit. */
export type TotalsFit = Record<keyof PlateTotals, Linear>;

/** Fitted to Nutrition5k's weighed plates by `npm run photo:fit`. */
export interface PlateFit {
  /** Above zero for the token of a patch that shows food. */
  foodPatch: Linear;
  /** For a photo like the fitted ones, whose camera is at a known height. */
  overhead: TotalsFit;
  /** Their mean meaning. */
  typical: Float32Array;
  /** For any other: fitted to the same plates from near and far. */
  anyDistance: TotalsFit;
}

export const PLATE_FIT = contentPath('analysis', 'plate-fit.json');
const LEAST_ROOT = 4;
const LIKENESS = {none: 0.76, full: 0.82};
/** The fit leans to its cafeteria's small plates, and reads other meals low. */
const UNFAMILIAR_GAIN = 1.25;
/** A patch's guesses are softened, since one patch says little. */
const GUESS_WEIGHTS = {patch: 0.67, usual: 0.47, whole: 0.2};

export function loadPlateFit(): PlateFit {
  return JSON.parse(readFileSync(PLATE_FIT, 'utf8'), (_, value: unknown) =>
    Array.isArray(value) ? Float32Array.from(value) : value,
  ) as PlateFit;
}

/**
 * Means over the photo and over its food alone, then three figures: how rich
 * the catalogue says that food is, how large its servings are, and its area.
 */
export function plateFeatures(
  {whole, patches, tokens, labels}: Sight,
  {plated}: Layout,
  odds: Odds,
): Float32Array {
  const toUnit = tokens.map(token => 1 / Math.sqrt(dot(token, token)));
  const onFood = tokens.map(
    (_, at) => Number(plated.includes(at)) / (plated.length + 1),
  );
  const guesses = weightedSum(
    [whole, ...plated.map(at => patches[at]!)].map(({foods}) =>
      softmax(
        weightedSum(
          [foods, odds.usual, odds.whole],
          Object.values(GUESS_WEIGHTS),
        ),
      ),
    ),
  );
  const foods = labels.foods.map(label => label.food);
  const richness = Float32Array.from(foods, food => food.per100g.kcal + 10);
  const servings = Float32Array.from(foods, food =>
    Math.log(usualServing(food).grams),
  );
  return Float32Array.of(
    ...whole.meaning,
    ...weightedSum(
      tokens,
      toUnit.map(scale => scale / tokens.length),
    ),
    ...weightedSum(
      patches.map(patch => patch.meaning),
      onFood,
    ),
    ...weightedSum(
      tokens,
      toUnit.map((scale, at) => scale * onFood[at]!),
    ),
    Math.log(dot(guesses, richness)),
    dot(guesses, servings),
    Math.log(plated.length + 2),
  );
}

/** From 0 to 1: how like the fitted photos this one is. */
export const familiarity = (fit: PlateFit, {whole}: Sight) =>
  between(dot(whole.meaning, fit.typical), LIKENESS.none, LIKENESS.full);

export function plateTotals(
  fit: PlateFit,
  features: Float32Array,
  familiar: number,
): PlateTotals {
  const squared = (root: Linear) =>
    Math.max(predict(root, features), LEAST_ROOT) ** 2;
  const total = (figure: keyof PlateTotals) =>
    mix(
      UNFAMILIAR_GAIN * squared(fit.anyDistance[figure]),
      squared(fit.overhead[figure]),
      familiar,
    );
  return {kcal: total('kcal'), grams: total('grams')};
}
