import type {FoodCatalogue} from '../foods';
import type {Favourite, FavouritePlate, Serving} from '../records';
import {identifyAmong, type Identify} from './identity';

/** A starred food or plate. */
export type Starred = Favourite | FavouritePlate;

export const starredServings = (starred: Starred): Serving[] =>
  'servings' in starred ? starred.servings : [starred];

const portionsKey = (servings: readonly Serving[], identify: Identify) =>
  servings
    .map(serving => [identify(serving), serving.grams, serving.kcal].join())
    .sort()
    .join('\n');

/** The stars on these very foods at these very portions. Another portion is another favourite. */
export function starsOn(
  servings: readonly Serving[],
  stars: readonly Starred[],
  catalogue?: FoodCatalogue,
): Starred[] {
  return stars.filter(star => {
    const starred = starredServings(star);
    if (!starred.some(({kcal}) => kcal === servings[0]?.kcal)) return false;
    const identify = identifyAmong([...servings, ...starred], catalogue);
    return portionsKey(starred, identify) === portionsKey(servings, identify);
  });
}

/** The latest first, and each once: two phones may have starred the same thing. */
export function distinctFavourites(
  stars: readonly Starred[],
  catalogue?: FoodCatalogue,
): Serving[][] {
  const identify = identifyAmong(stars.flatMap(starredServings), catalogue);
  const oldestFirst = [...stars]
    .sort((a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt))
    .map(starredServings);
  return [
    ...new Map(
      oldestFirst.map(servings => [portionsKey(servings, identify), servings]),
    ).values(),
  ].reverse();
}
