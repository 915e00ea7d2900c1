import {roundTo} from '../numbers';
import type {FoodGroup, UnitWeight} from './catalogueData';

/** A food of the catalogue, or one of the user's, which has no group. */
export interface Measurable {
  group?: FoodGroup;
  portions: readonly UnitWeight[];
}

const MILLILITRES: Record<string, number> = {
  tsp: 5,
  tbsp: 15,
  finjan: 60,
  teaglass: 120,
  ladle: 120,
  cup: 240,
  glass: 250,
  mug: 300,
};

/** Grams in a millilitre, for a food that no measure of its own tells it for. */
const DENSITY: Partial<Record<FoodGroup, number>> = {
  fruit: 0.65,
  vegetable: 0.6,
  grain: 0.7,
  bread: 0.2,
  meat: 0.6,
  fish: 0.6,
  legume: 0.7,
  nut: 0.58,
  dish: 0.9,
  salad: 0.5,
  sweet: 0.75,
  snack: 0.15,
};
/** Cooked food is heaped on a spoon. */
const HEAPED: Partial<Record<FoodGroup, number>> = {
  grain: 1.4,
  legume: 1.4,
  dish: 1.35,
  salad: 2,
};

/** By a food's group and usual unit, the other ways in which people measure it. */
const ALSO_MEASURED: Partial<Record<FoodGroup, Record<string, string[]>>> = {
  grain: {serving: ['cup', 'tbsp'], cup: ['tbsp'], plate: ['tbsp']},
  legume: {serving: ['cup', 'tbsp'], cup: ['tbsp', 'ladle']},
  dairy: {cup: ['glass']},
  drink: {
    cup: ['glass', 'mug'],
    glass: ['cup'],
    can: ['glass'],
    teaglass: ['cup'],
  },
  dish: {bowl: ['ladle', 'tbsp'], plate: ['tbsp']},
  salad: {bowl: ['tbsp'], serving: ['tbsp']},
  soup: {bowl: ['ladle', 'tbsp'], cup: ['ladle']},
  condiment: {tbsp: ['tsp'], tsp: ['tbsp']},
  nut: {tbsp: ['tsp']},
};

/** Goes by the food's own measure that is nearest in size. */
export function gramsInVolume(
  {group, portions}: Measurable,
  ml: number,
): number {
  const apart = ({unit}: UnitWeight) =>
    Math.abs(Math.log(MILLILITRES[unit]! / ml));
  // A drink's "cup" is its serving, of whatever size.
  const [nearest] = portions
    .filter(({unit}) => group !== 'drink' && unit in MILLILITRES)
    .sort((a, b) => apart(a) - apart(b));
  const heap = (size: number) =>
    (size <= MILLILITRES.tbsp! && group && HEAPED[group]) || 1;
  if (!nearest) return ml * heap(ml) * ((group && DENSITY[group]) ?? 1);
  const size = MILLILITRES[nearest.unit]!;
  return (nearest.grams * ml * heap(ml)) / (size * heap(size));
}

/** What a spoon, ladle, cup or glass of a food weighs. Undefined for a unit that is no volume. */
export function volumeOf(
  food: Measurable,
  unit: string,
): UnitWeight | undefined {
  const ml = MILLILITRES[unit];
  if (!ml) return undefined;
  const grams = gramsInVolume(food, ml);
  return {unit, grams: roundTo(grams, grams < 10 ? 1 : 0)};
}

/** A food's listed portions, then the household measures that suit it. */
export function householdPortions(food: Measurable): UnitWeight[] {
  const {group, portions} = food;
  const more = (group && ALSO_MEASURED[group]?.[portions[0]!.unit]) ?? [];
  return [
    ...portions,
    ...more
      .filter(unit => !portions.some(portion => portion.unit === unit))
      .map(unit => volumeOf(food, unit)!),
  ];
}
