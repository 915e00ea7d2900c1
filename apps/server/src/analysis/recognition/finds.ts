import type {CatalogueFood} from '../../foods/catalogue';
import {indexOfMax, softmax, weightedSum} from '../model/vectors';
import {WHOLE_GRID, without, type Region} from './grid';
import {merge, nameParts, type Part} from './merge';
import type {Odds} from './odds';
import type {Impression, Sight} from './sight';
import {split} from './split';

/** Something in the photo, with each food's chance of being it. */
export interface Find extends Part {
  chances: Float32Array;
}

const FEWEST_PATCHES = 3;
/** Patches score lower alone than pooled, so these add up to over 1. */
const WEIGHT = {pooled: 0.6, patches: 0.46};
/** Every patch echoes the food around it, which is taken off again. */
const ECHO = 0.25;
/** How much the whole photo counts for a food that is alone in it. */
const WHOLE = 0.5;

export function rescored(
  {region, seen}: Pick<Part, 'region' | 'seen'>,
  scores: Float32Array,
  foods: {food: CatalogueFood}[],
): Find {
  const label = indexOfMax(scores);
  const {food} = foods[label]!;
  return {region, seen, scores, label, food, chances: softmax(scores)};
}

/** The more of the meal a part is, the more it is named as the whole photo would be. */
function finalScores(
  sight: Sight,
  odds: Odds,
  {region, seen}: Part,
  share: number,
  rest: Impression,
): Float32Array {
  const alone = share ** 2;
  const own = weightedSum(
    [
      seen.foods,
      weightedSum(region.map(patch => sight.patches[patch]!.foods)),
      rest.foods,
      odds.usual,
      odds.asPart,
    ],
    [WEIGHT.pooled, WEIGHT.patches, -ECHO * (1 - share), alone, 1 - alone],
  );
  return weightedSum([own, odds.whole], [1 - WHOLE * alone, WHOLE * alone]);
}

/** Splits the food into pieces, then merges those that are one food. */
export async function findFoods(
  sight: Sight,
  odds: Odds,
  food: Region,
): Promise<{finds: Find[]; pieces: Find[]}> {
  const {foods} = sight.labels;
  if (food.length < FEWEST_PATCHES) {
    const region = food.length > 0 ? food : WHOLE_GRID;
    const find = rescored({region, seen: sight.whole}, odds.whole, foods);
    return {finds: [find], pieces: []};
  }
  const pieces = await nameParts(sight, odds, split(sight, odds, food));
  const parts = await merge(sight, odds, pieces);
  const rests =
    parts.length > 1
      ? await sight.read(parts.map(part => without(food, part.region)))
      : [sight.whole];
  return {
    pieces: pieces.map(piece => rescored(piece, piece.scores, foods)),
    finds: parts.map((part, at) => {
      const share = part.region.length / food.length;
      const scores = finalScores(sight, odds, part, share, rests[at]!);
      return rescored(part, scores, foods);
    }),
  };
}
