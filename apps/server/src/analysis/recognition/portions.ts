import {sum} from '@wellness/core';
import type {CatalogueFood} from '../../foods/catalogue';
import {PHONE_PHOTO_RANGE, type Helping, type Reading} from '../analyser';
import {between, clamp, mix} from '../model/vectors';
import type {Find} from './finds';
import {isDrink, isPrepared, usualServing} from './foodKinds';
import {isOnEdge, WHOLE_GRID} from './grid';
import type {Layout} from './layout';
import type {PlateTotals} from './plateFit';

/** What the photo offers to judge amounts by, each from 0 to 1. */
export interface Scale {
  /** Without a plate in view, a close-up and a feast look alike. */
  plate: number;
  /** How like the fit's own photos it is: one plate, from above. */
  familiar: number;
  /** Several foods give each other a scale. */
  mixed: number;
}

/** How far the photo outweighs the usual serving: at the least, and what adds to that. */
const TRUST = {fruit: 0.1, dish: 0.35, plain: 0.6, plate: 0.18, mixed: 0.12};
const PLATE_PATCHES = {none: 8, whole: 40};
const CROPPED_SHARE = {none: 0.15, all: 0.45};
const FAMILIAR_RANGE = {low: 0.67, high: 1.6};
/** The range when nothing gives a scale, or the main dish is under this chance. */
const VAGUE = {chance: 0.55, low: 0.5, high: 1.85};
/** Small servings are of light or thin foods, so the same area weighs less. */
const HEFT = 0.5;
/** The most that the plate's calories may move an item from its share of the weight. */
const MOST_CORRECTION = 3;
/** Below this, the fit's own error outweighs what its calories could correct. */
const FIT_NOISE_KCAL = 60;
const MOST_SERVINGS = 6;
/** A photo cannot tell a smaller difference from the usual serving. */
const NEAR_USUAL = 0.1;

const usualGrams = (food: CatalogueFood) => usualServing(food).grams;

export function findScale(
  {plate, plated}: Layout,
  familiar: number,
  items: Find[],
): Scale {
  const cropped =
    plated.filter(isOnEdge).length / WHOLE_GRID.filter(isOnEdge).length;
  return {
    plate:
      between(plate.length, PLATE_PATCHES.none, PLATE_PATCHES.whole) *
      between(cropped, CROPPED_SHARE.all, CROPPED_SHARE.none),
    familiar,
    mixed: Number(items.filter(item => !isDrink(item.food)).length > 1),
  };
}

export function rangeAt(
  {plate, mixed, familiar}: Scale,
  main: Find,
): Reading['range'] {
  const isVague =
    plate + mixed === 0 || main.chances[main.label]! < VAGUE.chance;
  const {low, high} = isVague ? VAGUE : PHONE_PHOTO_RANGE;
  return {
    low: mix(low, FAMILIAR_RANGE.low, familiar),
    high: mix(high, FAMILIAR_RANGE.high, familiar),
  };
}

/** Splits the weight by area, then lets the richer items meet the calories. Drinks take no part. */
export function sharePlate(items: Find[], totals: PlateTotals): Helping[] {
  const plated = items.filter(item => !isDrink(item.food));
  const bulk = ({region, food}: Find) =>
    region.length * usualGrams(food) ** HEFT;
  const gramsOf = (item: Find) =>
    (totals.grams * bulk(item)) / sum(plated.map(bulk));
  const richness = ({food}: Find) => Math.max(food.per100g.kcal, 1) / 100;
  const kcal = sum(plated.map(item => gramsOf(item) * richness(item)));
  const meanRichness =
    sum(plated.map(item => gramsOf(item) * richness(item) ** 2)) / kcal;
  const pull = kcal ** 2 / (kcal ** 2 + FIT_NOISE_KCAL ** 2);
  return items.map(item => {
    const {food} = item;
    if (isDrink(food)) return {food, grams: usualGrams(food)};
    const correction = clamp(
      (totals.kcal / kcal) ** ((pull * richness(item)) / meanRichness),
      1 / MOST_CORRECTION,
      MOST_CORRECTION,
    );
    return {food, grams: gramsOf(item) * correction};
  });
}

/** A fruit held up alone is nearly always one fruit, and a dish is often one serving. */
function trustIn(food: CatalogueFood, {plate, mixed, familiar}: Scale): number {
  const kind = isPrepared(food) ? 'dish' : 'plain';
  const trust =
    TRUST[food.group === 'fruit' && !mixed ? 'fruit' : kind] +
    TRUST.plate * plate +
    TRUST.mixed * mixed;
  return mix(trust, 1, familiar);
}

/** The grams to offer of `food`, in the place of what was seen. */
export function offer(
  food: CatalogueFood,
  seen: Helping,
  scale: Scale,
): number {
  const usual = usualGrams(food);
  if (isDrink(food)) return usual;
  const seenGrams = seen.grams * (usual / usualGrams(seen.food)) ** HEFT;
  const grams =
    usual * Math.min(seenGrams / usual, MOST_SERVINGS) ** trustIn(food, scale);
  if (Math.abs(grams / usual - 1) < NEAR_USUAL) return usual;
  const step = grams < 30 ? 1 : 5;
  return Math.max(step * Math.round(grams / step), 1);
}
