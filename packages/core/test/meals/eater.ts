import {randomUUID} from 'node:crypto';
import {FoodCatalogue, MealSearch, presetServing} from '../../src';
import data from '../../src/foods/packed/catalogue.json';
import {ago, TODAY} from '../routine/diaries';

export const catalogue = new FoodCatalogue(data as any);

export const byHand = (name: string, daysAgo: number, fields = {}): any => ({
  id: randomUUID(),
  date: ago(daysAgo),
  name,
  kcal: 600,
  proteinG: 20,
  carbsG: 70,
  fatG: 26,
  source: 'manual',
  fdcId: null,
  grams: null,
  ...fields,
});

/** A catalogue food, logged in English. */
export const eaten = (id: string, daysAgo: number, choices = {}): any => ({
  ...presetServing({...catalogue.food(id, 'en')!, ...choices}, []),
  id: randomUUID(),
  date: ago(daysAgo),
});

export const ownFood = (name: string, fields = {}): any => ({
  id: randomUUID(),
  name,
  per100g: {kcal: 120, proteinG: 7, carbsG: 16, fatG: 3},
  servingGrams: 200,
  unit: 'plate',
  perServing: false,
  recipe: null,
  ...fields,
});

export const searchOf = (eater: object = {}) =>
  new MealSearch(catalogue, {
    locale: 'en',
    today: TODAY,
    ownFoods: [],
    meals: [],
    ...eater,
  });
