import {clamp, indexOfMax, maxOf, weightedSum} from '../model/vectors';
import {islands, NEAR, within, without, type Region} from './grid';
import type {Odds} from './odds';
import type {Sight} from './sight';

const NEIGHBOUR_WEIGHT = 0.3;
/** How much the whole photo counts in naming one patch. */
const CONTEXT = 0.3;
const MOST_FOODS = 10;
/** A further food must fit this much of the meal better, by this lead in log-odds. */
const FURTHER = {lead: 1.4, share: 0.03, patches: 3};
/** A patch counts in full once it is this far past that lead. */
const DECISIVE_LEAD = 3;
export const SMALLEST_DISH = 4;

/** Each plausible food's score at each patch, with the whole photo's food first. */
function scoreCandidates(sight: Sight, odds: Odds, food: Region): number[][] {
  const candidates = new Set([indexOfMax(odds.whole)]);
  const byPatch = food.map(patch => {
    const near = within(NEAR[patch]!, food);
    const total = 1 + NEIGHBOUR_WEIGHT * (near.length - 1);
    const scores = weightedSum(
      [odds.asPart, odds.whole, ...near.map(at => sight.patches[at]!.foods)],
      [
        1,
        CONTEXT,
        ...near.map(at => (at === patch ? 1 : NEIGHBOUR_WEIGHT) / total),
      ],
    );
    const least = maxOf(scores) - DECISIVE_LEAD;
    scores.forEach((score, label) => score > least && candidates.add(label));
    return scores;
  });
  return [...candidates].map(label => byPatch.map(scores => scores[label]!));
}

/** Adds, one at a time, the food that best explains what the others do not. */
function gather(candidates: number[][]): number[][] {
  let best = candidates[0]!;
  const chosen = [best];
  const leastGain = Math.max(FURTHER.patches, FURTHER.share * best.length);
  while (chosen.length < MOST_FOODS) {
    const gains = candidates.map(scores =>
      scores.reduce(
        (gain, score, at) =>
          gain + clamp((score - best[at]! - FURTHER.lead) / DECISIVE_LEAD),
        0,
      ),
    );
    if (maxOf(gains) < leastGain) break;
    const next = candidates[indexOfMax(gains)]!;
    chosen.push(next);
    best = best.map((score, at) => Math.max(score, next[at]!));
  }
  return chosen;
}

/** Two dishes on a table are read apart, however alike their patches are. */
function byDish(region: Region, dishes: Region[]): Region[] {
  const lesser = dishes
    .map(dish => within(region, dish))
    .filter(part => part.length >= SMALLEST_DISH)
    .sort((a, b) => b.length - a.length)
    .slice(1);
  return [without(region, lesser.flat()), ...lesser];
}

/** Takes the food apart more finely than a meal is: each patch joins the food that fits it best. */
export function split(sight: Sight, odds: Odds, food: Region): Region[] {
  const chosen = gather(scoreCandidates(sight, odds, food));
  const owners = food.map((_, at) =>
    indexOfMax(chosen.map(scores => scores[at]!)),
  );
  const dishes = islands(food);
  return [...new Set(owners)].flatMap(owner =>
    byDish(
      food.filter((_, at) => owners[at] === owner),
      dishes,
    ),
  );
}
