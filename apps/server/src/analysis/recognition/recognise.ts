import type {Reading} from '../analyser';
import type {Sight} from '../model/encoders';
import {findAlternatives} from './alternatives';
import {findItems, foodOf, type Guess} from './items';
import {foodLead, type Labels} from './labels';
import {findLayout} from './layout';
import {plateFeatures, plateTotals, type PlateFit} from './plateFit';
import {offer, sharePlate, trustInPhoto} from './portions';

/** Between these leads a morsel and a smear look alike, so the patches decide. */
const FOOD_LEAD = {least: -1, clear: 2};
const FEWEST_FOOD_PATCHES = 3;
const LEAST_SURE_CHANCE = 0.7;

export function recognise(
  sight: Sight,
  labels: Labels,
  fit: PlateFit,
): Reading | null {
  const lead = foodLead(labels, sight.whole);
  if (lead < FOOD_LEAD.least) return null;
  const layout = findLayout(sight, labels, fit.foodPatch);
  const doubtful = lead < FOOD_LEAD.clear;
  if (doubtful && layout.food.length < FEWEST_FOOD_PATCHES) return null;

  const foodPatches = layout.food.map(at => sight.patches[at]!);
  const {items, isDish} = findItems(sight.whole, foodPatches, labels.foods);
  const seen = sharePlate(
    items,
    plateTotals(fit, plateFeatures(sight, layout)),
  );
  const trust = trustInPhoto(layout, items, isDish);

  const {guesses} = items[0]!;
  const sure = guesses[0]!.chance >= LEAST_SURE_CHANCE;
  const isDrink = ({food}: Guess) => food.group === 'drink';
  return {
    items: seen.map(helping => offer(helping.food, helping, trust)),
    alternatives: findAlternatives(
      // Behind a sure guess the rest is mostly noise, such as a latte for a pizza.
      guesses.filter(guess => !sure || isDrink(guess) === isDrink(guesses[0]!)),
      items.map(foodOf),
      labels.unseen,
    ).map(food => offer(food, seen[0]!, trust)),
    unsure: doubtful || !sure,
  };
}
