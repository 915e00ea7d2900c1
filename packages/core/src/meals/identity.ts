import {nameKey, type FoodCatalogue} from '../foods';
import type {Serving} from '../records';

/** Gives servings of one food the same key, whatever language they were saved in. */
export type Identify = (serving: Serving) => string;

/** A serving with no food id, as the first release saved them, takes that of a namesake. */
export function identifyAmong(
  known: readonly Serving[],
  catalogue?: FoodCatalogue,
): Identify {
  const keys = new Map<string, string>();
  function keyOf(name: string) {
    if (!keys.has(name)) keys.set(name, nameKey(name));
    return keys.get(name)!;
  }
  const ids = new Map<string | number, string>();
  for (const {foodId, fdcId, name} of known) {
    if (foodId) ids.set(keyOf(name), foodId);
    if (foodId && fdcId) ids.set(fdcId, foodId);
  }
  return ({foodId, fdcId, name}) =>
    foodId ??
    ids.get(keyOf(name)) ??
    catalogue?.idNamed(name) ??
    (fdcId ? (ids.get(fdcId) ?? `fdc ${fdcId}`) : `name ${keyOf(name)}`);
}
