import {sum} from '@wellness/core';
import type {CatalogueFood} from '../../foods/catalogue';
import {indexOfMax, softmax, weightedSum} from '../model/vectors';
import {isPrepared} from './foodKinds';
import type {Sight} from './sight';

/** What is known of each food before a part of the photo is looked at, in log-odds. */
export interface Odds {
  /** In any photo. */
  usual: Float32Array;
  /** As one part of this meal. */
  asPart: Float32Array;
  /** As the name of the whole photo. */
  whole: Float32Array;
  likeliest: CatalogueFood;
  /** The photo is almost surely of a prepared dish. */
  isDish: boolean;
}

const COMMON = 2;
/** One part of a mixed plate is more often a plain food than a dish. */
const PLAIN = 1;
/** Regional dishes have the fullest prompts, and would name any beans or rice. */
const OUT_OF_PLACE = 2;
const LEAST_DISH_CHANCE = 0.95;

export function findOdds(sight: Sight): Odds {
  const {foods} = sight.labels;
  const usual = Float32Array.from(foods, ({common}) => (common ? COMMON : 0));
  const whole = weightedSum([sight.whole.foods, usual], [1, 1]);
  const chances = softmax(whole);
  const chanceOf = (holds: (food: CatalogueFood) => unknown) =>
    sum(foods.map(({food}, at) => (holds(food) ? chances[at]! : 0)));
  const foreign = chanceOf(food => !food.region);
  return {
    usual,
    whole,
    asPart: usual.map((odds, at) => {
      const {food} = foods[at]!;
      return (
        odds +
        (isPrepared(food) ? 0 : PLAIN) -
        (food.region ? OUT_OF_PLACE * foreign : 0)
      );
    }),
    likeliest: foods[indexOfMax(whole)]!.food,
    isDish: chanceOf(isPrepared) > LEAST_DISH_CHANCE,
  };
}
