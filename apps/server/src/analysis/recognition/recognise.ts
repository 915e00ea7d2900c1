import {sum} from '@wellness/core';
import type {CatalogueFood} from '../../foods/catalogue';
import {MOST_ALTERNATIVES, type Reading} from '../analyser';
import type {Sight} from '../model/encoders';
import {findItems, foodOf, type Guess} from './items';
import {foodLead, type Labels} from './labels';
import {findLayout} from './layout';
import {plateFeatures, plateTotals, type PlateFit} from './plateFit';
import {offer, sharePlate, trustInPhoto} from './portions';

/** Between these leads a morsel and a smear look alike, so the patches decide. */
const FOOD_LEAD = {least: -1, clear: 2};
const FEWEST_FOOD_PATCHES = 3;
const LEAST_SURE_CHANCE = 0.6;
const GUESSES_WEIGHED = 30;
const REPEAT_DISCOUNT = 0.4;

/** "Chicken kabsa" and "Lamb kabsa" are kinds of one dish. */
const kindOf = ({nameEn}: CatalogueFood) =>
  nameEn
    .toLowerCase()
    .split(/ (?:with|without|in) /)[0]!
    .split(' ')
    .at(-1);

/** The likeliest foods, without letting the kinds of one dish fill the list. */
function distinct(guesses: Guess[]): CatalogueFood[] {
  const kinds = guesses.map(guess => kindOf(guess.food));
  return guesses
    .map(({food, chance}, at) => {
      const repeats = kinds.slice(0, at).filter(kind => kind === kinds[at]);
      return {food, worth: chance * REPEAT_DISCOUNT ** repeats.length};
    })
    .sort((a, b) => b.worth - a.worth)
    .map(({food}) => food);
}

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
  const trust = trustInPhoto(
    layout,
    isDish ? 'dish' : items.length > 1 ? 'mixed' : 'plain',
  );

  const guesses = items[0]!.guesses.slice(0, GUESSES_WEIGHED);
  return {
    items: seen.map(helping => offer(helping.food, helping, trust)),
    alternatives: distinct(guesses)
      .filter(food => !items.map(foodOf).includes(food))
      .slice(0, MOST_ALTERNATIVES)
      .map(food => offer(food, seen[0]!, trust)),
    unsure: doubtful || guesses[0]!.chance < LEAST_SURE_CHANCE,
  };
}
