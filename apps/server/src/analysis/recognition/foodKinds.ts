import {nutrientsFor, type FoodGroup} from '@wellness/core';
import type {CatalogueFood} from '../../foods/catalogue';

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

/** Usually served beside this dish, where other foods would be part of it. A starchy dish has its own rice. */
export function isSideOf(dish: CatalogueFood, food: CatalogueFood): boolean {
  if (food.id !== 'white-rice')
    return inGroup('bread', 'salad')(food) || kindOf(food) === 'fries';
  const {carbsG} = nutrientsFor(dish.per100g, usualServing(dish).grams);
  return carbsG < STARCHY_SERVING_CARBS_G;
}

export const isSandwich = (food: CatalogueFood) =>
  usualServing(food).unit === 'sandwich' ||
  ['tacos', 'burrito'].includes(kindOf(food));

export const isSandwichPart = (food: CatalogueFood) =>
  inGroup('bread', 'salad', 'meat', 'fish', 'dairy')(food) ||
  ['lettuce', 'tomato', 'onion', 'cabbage'].includes(food.id);

/** Not worth a row of its own beside other food. */
export const isTrimming = ({id}: CatalogueFood) =>
  [
    'lemon',
    'lime',
    'parsley',
    'chilli-pepper',
    'garlic',
    'spring-onion',
    'water',
  ].includes(id);
