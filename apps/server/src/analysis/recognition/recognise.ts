import {MOST_ALTERNATIVES, type Reading} from '../analyser';
import type {Sight} from '../model/encoders';
import {dot, softmax} from '../model/vectors';
import type {Label} from './LabelBook';

/** The model's own factor from similarity to log-odds. */
const SHARPNESS = 108;
const LEAST_SURE_CHANCE = 0.5;

export function recognise(sight: Sight, labels: Label[]): Reading | null {
  const chances = softmax(
    labels.map(label => SHARPNESS * dot(label.vector, sight.whole)),
  );
  const ranked = labels
    .map(({food}, at) => ({food, chance: chances[at]!}))
    .sort((a, b) => b.chance - a.chance);
  if (!ranked[0]?.food) return null;
  const helpings = ranked.flatMap(({food}) =>
    food ? {food, grams: food.portions[0]!.grams} : [],
  );
  return {
    items: helpings.slice(0, 1),
    alternatives: helpings.slice(1, MOST_ALTERNATIVES + 1),
    unsure: ranked[0].chance < LEAST_SURE_CHANCE,
  };
}
