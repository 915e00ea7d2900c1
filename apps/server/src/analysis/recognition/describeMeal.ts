import {sum} from '@wellness/core';
import type {CatalogueFood} from '../../foods/catalogue';
import type {Reading, SeenFood} from '../analyser';
import type {Box} from '../photo';
import {findAlternatives} from './alternatives';
import type {Find} from './finds';
import {usualServing} from './foodKinds';
import {middleOf, uncrop} from './grid';
import {chooseItems, chooseMaybe} from './items';
import type {Layout} from './layout';
import type {Odds} from './odds';
import {
  familiarity,
  plateFeatures,
  plateTotals,
  type PlateFit,
} from './plateFit';
import {findScale, offer, rangeAt, sharePlate} from './portions';
import {sharedGrams} from './scenes';
import type {Sight} from './sight';

/** What was found in the part `box` of a photo. */
export interface View {
  box: Box;
  sight: Sight;
  layout: Layout;
  odds: Odds;
  finds: Find[];
  /** The finds before they were merged. */
  pieces: Find[];
}

const LEAST_SURE_CHANCE = 0.7;
/** The photo as a whole tells of a shared dish only when that is most of its food. */
const LEAST_SHARED_AREA = 0.6;

export function describeMeal(view: View, fit: PlateFit): Reading {
  const {sight, layout, odds} = view;
  const items = chooseItems(view.finds, odds);
  const hints = [...view.finds, ...view.pieces];
  const taken = items.map(item => item.food);
  const area = sum(items.map(item => item.region.length));
  const scale = findScale(layout, familiarity(fit, sight), items);
  const seen = sharePlate(
    items,
    plateTotals(fit, plateFeatures(sight, layout, odds), scale.familiar),
  );

  function describe(
    find: Find,
    gramsOf = (food: CatalogueFood) => usualServing(food).grams,
  ): SeenFood {
    const {food} = find;
    const chance = find.chances[find.label]!;
    return {
      food,
      chance,
      grams: gramsOf(food),
      at: uncrop(middleOf(find.region), view.box),
      unsure: chance < LEAST_SURE_CHANCE,
      alternatives: findAlternatives(find, [food, ...taken], sight.labels).map(
        guess => ({...guess, grams: gramsOf(guess.food)}),
      ),
    };
  }

  return {
    items: items.map((item, at) => {
      const wholeGrams =
        item.region.length >= LEAST_SHARED_AREA * area &&
        sharedGrams(item.food, sight.whole.bestOf);
      return wholeGrams
        ? {...describe(item), wholeGrams}
        : describe(item, food => offer(food, seen[at]!, scale));
    }),
    maybe: chooseMaybe(items, hints, odds, sight.labels).map(find =>
      describe(find),
    ),
    range: rangeAt(scale, items[0]!),
  };
}
