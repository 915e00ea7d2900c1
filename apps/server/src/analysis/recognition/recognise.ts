import type {Seen} from '../analyser';
import type {ImageModel} from '../model/imageModel';
import {maxOf} from '../model/vectors';
import {WHOLE_PHOTO, type Box} from '../photo';
import {faintestDish, renamed, smallMeal} from './closerLook';
import {describeMeal, type View} from './describeMeal';
import {findFoods} from './finds';
import type {Labels} from './labels';
import {findLayout} from './layout';
import {findOdds} from './odds';
import {familiarity, type PlateFit} from './plateFit';
import {PACK_LABELS} from './scenes';
import {look, type Impression, type Sight} from './sight';

export interface Recogniser {
  model: ImageModel;
  labels: Labels;
  fit: PlateFit;
}

/** Gives a part of the photo as a square of RGB bytes, or nothing when there is no time. */
export type Zoom = (box: Box) => Promise<Uint8Array | undefined>;

/** In log-odds. A label may trail the food that its pack names. */
const LABEL_LEAD = -1.5;
const FOOD_LEAD = {whole: 2, part: 3.5, worthALook: 0};
/** How much the rest of the photo counts in judging a part. */
const SURROUNDINGS = 0.5;
const FEWEST_FOOD_PATCHES = 6;

function isLabel({foods, foodLead, bestOf}: Impression): boolean {
  const bestOther = maxOf(foods) - Math.min(foodLead, 0);
  return bestOf(PACK_LABELS) - bestOther > LABEL_LEAD;
}

function partLead({sight, finds}: View, fewestPatches: number): number {
  const leads = finds
    .filter(find => find.region.length >= fewestPatches)
    .map(find => find.seen.foodLead);
  return Math.max(...leads) + SURROUNDINGS * sight.whole.foodLead;
}

/** A tray, a cloth or a room can outweigh the meal, so any part that is plainly food is enough. */
const showsFood = (view: View) =>
  view.sight.whole.foodLead > FOOD_LEAD.whole ||
  partLead(view, FEWEST_FOOD_PATCHES) > FOOD_LEAD.part;

async function survey(sight: Sight, fit: PlateFit, box: Box): Promise<View> {
  const layout = findLayout(sight, fit.foodPatch);
  const odds = findOdds(sight);
  const found = await findFoods(sight, odds, layout.food);
  return {sight, box, layout, odds, ...found};
}

/** One pass of the model, and at most one more for a closer look. */
export async function recognise(
  {model, labels, fit}: Recogniser,
  pixels: Uint8Array,
  zoom: Zoom,
): Promise<Seen> {
  const lookAt = async (box?: Box) => {
    const closeUp = box && (await zoom(box));
    return closeUp && look(model, labels, closeUp);
  };
  const sight = await look(model, labels, pixels);
  if (isLabel(sight.whole)) return 'label';
  const view = await survey(sight, fit, WHOLE_PHOTO);
  const isMeal = showsFood(view);
  if (!isMeal && partLead(view, 1) < FOOD_LEAD.worthALook) return null;

  // A crop would lose the scale of a photo like the fit's own.
  const hasScale = familiarity(fit, sight) > 0.5;
  const box = hasScale ? undefined : smallMeal(sight, view.layout);
  const nearer = await lookAt(box);
  const near = nearer && (await survey(nearer, fit, box!));
  if (near && showsFood(near)) return describeMeal(near, fit);
  if (!isMeal) return null;

  const dish = box ? undefined : faintestDish(view.finds, view.layout);
  const closeUp = await lookAt(dish?.box);
  if (!dish || !closeUp) return describeMeal(view, fit);
  const finds = view.finds.with(
    view.finds.indexOf(dish.find),
    await renamed(dish.find, dish.box, closeUp),
  );
  return describeMeal({...view, finds}, fit);
}
