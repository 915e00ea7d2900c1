import {mean, nutrientsFor, sum} from '@wellness/core';
import type {CatalogueFood} from '../../foods/catalogue';
import type {FoodGroup} from '../../foods/foodRows';
import {clamp, indexOfMax, softmax} from '../model/vectors';
import {scoreOf, type FoodLabel} from './labels';

export interface Guess {
  food: CatalogueFood;
  chance: number;
}

export interface Item {
  /** The likeliest first. */
  guesses: Guess[];
  /** Its part of the area that food covers. */
  share: number;
}

/** A food's log-odds for the whole photo, and for each patch that shows food. */
interface Candidate {
  food: CatalogueFood;
  whole: number;
  patches: number[];
}

const PREPARED: FoodGroup[] = [
  'dish',
  'soup',
  'salad',
  'bakery',
  'sweet',
  'drink',
];
const LEAST_DISH_CHANCE = 0.7;
const MOST_ITEMS = 6;
/** A new item must fit this share of the food better, by this lead in log-odds. */
const ON_A_PLATE = {lead: 2, share: 0.07};
const BESIDE_A_DISH = {lead: 4, share: 0.14};
const FEWEST_PATCHES = 3;
/** A patch counts in full once it is this far past that lead. */
const DECISIVE_LEAD = 3;
const LOOKALIKE_ODDS = 0.1;
/** How much the whole photo counts in naming one part of it. */
const CONTEXT = 0.3;
/** One part of a mixed plate is more often a plain food than a dish. */
const PLAIN_LOG_ODDS = 1;
const STARCHY_SERVING_CARBS_G = 35;

const isPrepared = ({group}: CatalogueFood) => PREPARED.includes(group);

function rank(foods: {food: CatalogueFood}[], scores: number[]): Guess[] {
  return softmax(scores)
    .map((chance, at) => ({food: foods[at]!.food, chance}))
    .sort((a, b) => b.chance - a.chance);
}

/** Adds, one at a time, the food that best explains what the others do not. */
function gather(
  first: Candidate,
  candidates: Candidate[],
  least: typeof ON_A_PLATE,
): Candidate[] {
  const chosen = [first];
  const leastGain = Math.max(
    FEWEST_PATCHES,
    least.share * first.patches.length,
  );
  while (chosen.length < MOST_ITEMS) {
    const toBeat = first.patches.map(
      (_, at) =>
        least.lead + Math.max(...chosen.map(each => each.patches[at]!)),
    );
    const gains = candidates.map(({patches}) =>
      sum(
        patches.map((score, at) =>
          clamp((score - toBeat[at]!) / DECISIVE_LEAD),
        ),
      ),
    );
    if (Math.max(...gains) < leastGain) break;
    chosen.push(candidates[indexOfMax(gains)]!);
  }
  return chosen;
}

/** Gives each patch to the chosen food that fits it best, then names each region afresh. */
function nameRegions(chosen: Candidate[], candidates: Candidate[]): Item[] {
  const owners = chosen[0]!.patches.map((_, at) =>
    indexOfMax(chosen.map(each => each.patches[at]!)),
  );
  return chosen.map((_, owner) => {
    const region = [...owners.keys()].filter(at => owners[at] === owner);
    const scores = candidates.map(
      ({patches, whole}) => mean(region.map(at => patches[at]!)) ?? whole,
    );
    return {
      guesses: rank(candidates, scores),
      share: region.length / (owners.length || 1),
    };
  });
}

export const foodOf = (item: Item) => item.guesses[0]!.food;

/** The rice in kabsa and the bread around shawarma are already counted. */
function canAccompany(dish: CatalogueFood, side: CatalogueFood): boolean {
  if (dish.group === 'sweet' || dish.group === 'salad')
    return side.group === 'drink';
  if (side.group !== 'bread' && !/\brice\b/i.test(side.nameEn))
    return side !== dish;
  const {carbsG} = nutrientsFor(dish.per100g, dish.portions[0]!.grams);
  return (
    carbsG < STARCHY_SERVING_CARBS_G && dish.portions[0]!.unit !== 'sandwich'
  );
}

const chanceOf = (food: CatalogueFood, guesses: Guess[]) =>
  guesses.find(guess => guess.food === food)?.chance ?? 0;

/** Joins each item to an earlier one that it could well be more of. */
function merge(items: Item[]): Item[] {
  const merged: Item[] = [];
  for (const item of items) {
    const least = LOOKALIKE_ODDS * item.guesses[0]!.chance;
    const same = merged.find(
      other => chanceOf(foodOf(other), item.guesses) >= least,
    );
    if (same) same.share += item.share;
    else merged.push({...item});
  }
  return merged;
}

/**
 * A known dish stays whole, with any sides. Anything else is taken apart.
 * The main item comes first.
 */
export function findItems(
  whole: Float32Array,
  foodPatches: Float32Array[],
  labels: FoodLabel[],
): {items: Item[]; isDish: boolean} {
  const candidates = labels.map(label => {
    const score = scoreOf(label, whole);
    const prior =
      CONTEXT * score + (isPrepared(label.food) ? 0 : PLAIN_LOG_ODDS);
    return {
      ...label,
      whole: score,
      patches: foodPatches.map(patch => prior + scoreOf(label, patch)),
    };
  });
  const scores = candidates.map(each => each.whole);
  const guesses = rank(candidates, scores);
  const first = candidates[indexOfMax(scores)]!;
  const preparedChance = sum(
    guesses.map(({food, chance}) => (isPrepared(food) ? chance : 0)),
  );

  if (isPrepared(first.food) && preparedChance >= LEAST_DISH_CHANCE) {
    const possible = candidates.filter(
      ({food, side}) => side && canAccompany(first.food, food),
    );
    const sides = nameRegions(
      gather(first, possible, BESIDE_A_DISH),
      candidates,
    )
      .slice(1)
      .filter(item => possible.some(({food}) => food === foodOf(item)));
    const share = 1 - sum(sides.map(side => side.share));
    return {items: merge([{guesses, share}, ...sides]), isDish: true};
  }

  const plated = candidates.filter(
    each => each.food.group !== 'drink' || each.side,
  );
  const standing = (item: Item) =>
    item.share * chanceOf(foodOf(item), guesses) ** CONTEXT;
  const parts = merge(
    nameRegions(gather(first, plated, ON_A_PLATE), plated).sort(
      (a, b) => standing(b) - standing(a),
    ),
  ).filter(item => item.share >= ON_A_PLATE.share);
  return {
    items: parts.length > 1 ? parts : [{guesses, share: 1}],
    isDish: false,
  };
}
