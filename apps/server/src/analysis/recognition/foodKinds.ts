import {nutrientsFor, type FoodGroup} from '@wellness/core';
import {loadFoodCatalogue, type CatalogueFood} from '../../foods/catalogue';

const STARCHY_SERVING_CARBS_G = 35;

export const inGroup =
  (...groups: FoodGroup[]) =>
  (food: CatalogueFood) =>
    groups.includes(food.group);

export const isDrink = inGroup('drink');

export const isPrepared = inGroup(
  'dish',
  'soup',
  'salad',
  'bakery',
  'sweet',
  'drink',
);

export const usualServing = (food: CatalogueFood) => food.portions[0]!;

/** "Chicken kabsa" and "Lamb kabsa" are kinds of one dish. */
export const kindOf = ({nameEn}: CatalogueFood) =>
  nameEn
    .toLowerCase()
    .split(/ (?:with|without|in) /)[0]!
    .split(' ')
    .at(-1)!;

const isStarchy = (food: CatalogueFood) =>
  nutrientsFor(food.per100g, usualServing(food).grams).carbsG >=
  STARCHY_SERVING_CARBS_G;

const isMeat = inGroup('meat', 'fish');

/** Usually served beside this dish, where other foods would be part of it. A starchy dish has its own rice. */
export const isSideOf = (dish: CatalogueFood, food: CatalogueFood) =>
  food.id === 'white-rice'
    ? !isStarchy(dish)
    : inGroup('bread', 'salad')(food) || kindOf(food) === 'fries';

/** Kabsa is built of a grain and a meat. */
export function isBuiltOf(dish: CatalogueFood, food: CatalogueFood): boolean {
  if (dish.group !== 'dish' || !isStarchy(dish)) return false;
  if (!isMeat(food)) return food === dish || food.group === 'grain';
  const ids = dish.recipe?.parts.map(part => part.id) ?? [];
  return loadFoodCatalogue().some(
    part => ids.includes(part.id) && isMeat(part),
  );
}

export const isSandwich = (food: CatalogueFood) =>
  usualServing(food).unit === 'sandwich' ||
  ['tacos', 'burrito'].includes(kindOf(food));

export const isSandwichPart = (food: CatalogueFood) =>
  inGroup('bread', 'salad', 'meat', 'fish', 'dairy')(food) ||
  ['lettuce', 'tomato', 'onion', 'cabbage'].includes(food.id);

/** Beside other food these are only offered: they count for little, or would offend if wrong. */
export const isOnlyOffered = ({id}: CatalogueFood) =>
  [
    'lemon',
    'lime',
    'parsley',
    'chilli-pepper',
    'garlic',
    'spring-onion',
    'water',
    'beer',
    'red-wine',
  ].includes(id);
