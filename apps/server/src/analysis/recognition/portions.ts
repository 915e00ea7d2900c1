import {sum} from '@wellness/core';
import type {CatalogueFood} from '../../foods/catalogue';
import type {Helping} from '../analyser';
import {clamp} from '../model/vectors';
import {foodOf, type Item} from './items';
import {croppedShare, type Layout} from './layout';
import type {PlateTotals} from './plateFit';

/** How far the photo outweighs the usual serving, with no plate and with a whole one. */
const TRUST = {
  mixed: [0.6, 1],
  plain: [0.05, 0.9],
  dish: [0.1, 0.55],
  fruit: [0.05, 0.4],
} as const;
const PLATE_PATCHES = {none: 8, whole: 26};
const CROPPED_SHARE = {none: 0.15, all: 0.45};
/** Small servings are of light or thin foods, so the same area weighs less. */
const HEFT = 0.5;
/** The most that the plate's calories may move an item from its share of the weight. */
const MOST_CORRECTION = 2;
/** Below this, the fit's own error outweighs what its calories could correct. */
const FIT_NOISE_KCAL = 150;
const MOST_SERVINGS = 5;
/** A photo cannot tell a smaller difference from the usual serving. */
const NEAR_USUAL = 0.1;

const usualGrams = (food: CatalogueFood) => food.portions[0]!.grams;

function kindOfPlate(items: Item[]) {
  if (items.length > 1) return 'mixed';
  return foodOf(items[0]!).group === 'fruit' ? 'fruit' : 'plain';
}

/** A plate gives the scale. Without one, a close-up and a feast look alike. */
export function trustInPhoto(
  layout: Layout,
  items: Item[],
  isDish: boolean,
): number {
  const between = (value: number, zero: number, one: number) =>
    clamp((value - zero) / (one - zero));
  const plateInView =
    between(layout.plate, PLATE_PATCHES.none, PLATE_PATCHES.whole) *
    between(croppedShare(layout), CROPPED_SHARE.all, CROPPED_SHARE.none);
  const [least, most] = TRUST[isDish ? 'dish' : kindOfPlate(items)];
  return least + (most - least) * plateInView;
}

/** Splits the weight by area, then lets the richer items meet the calories. */
export function sharePlate(items: Item[], totals: PlateTotals): Helping[] {
  const bulk = (item: Item) => item.share * usualGrams(foodOf(item)) ** HEFT;
  const parts = items.map(item => {
    const food = foodOf(item);
    const grams = (totals.grams * bulk(item)) / sum(items.map(bulk));
    const richness = Math.max(food.per100g.kcal, 1) / 100;
    return {food, grams, richness, kcal: grams * richness};
  });
  const kcal = sum(parts.map(part => part.kcal));
  const meanRichness = sum(parts.map(part => part.kcal * part.richness)) / kcal;
  const pull = kcal ** 2 / (kcal ** 2 + FIT_NOISE_KCAL ** 2);
  return parts.map(({food, grams, richness}) => {
    const correction =
      (totals.kcal / kcal) ** ((pull * richness) / meanRichness);
    return {
      food,
      grams: grams * clamp(correction, 1 / MOST_CORRECTION, MOST_CORRECTION),
    };
  });
}

/** The amount to offer of `food`, in the place of what was seen. */
export function offer(
  food: CatalogueFood,
  seen: Helping,
  trust: number,
): Helping {
  const usual = usualGrams(food);
  // The fit has never seen a cup or a glass.
  if (food.group === 'drink') return {food, grams: usual};
  const seenGrams = seen.grams * (usual / usualGrams(seen.food)) ** HEFT;
  const grams = usual * Math.min(seenGrams / usual, MOST_SERVINGS) ** trust;
  if (Math.abs(grams / usual - 1) < NEAR_USUAL) return {food, grams: usual};
  const step = grams < 30 ? 1 : 5;
  return {food, grams: Math.max(step * Math.round(grams / step), 1)};
}
