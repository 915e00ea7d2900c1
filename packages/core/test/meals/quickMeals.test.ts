import {expect, test} from 'vitest';
import {localMoment, quickMeals, starsOn} from '../../src';
import {ago, logOf, span, TODAY} from '../routine/diaries';

const TIMES = {
  breakfast: '08:00',
  lunch: '13:00',
  snack: '16:00',
  dinner: '20:00',
};

const eat = (name: string, mealType: string, days: number[], grams = 100) =>
  days.map(daysAgo => ({
    name,
    mealType,
    grams,
    date: ago(daysAgo),
    createdAt: localMoment(ago(daysAgo), TIMES[mealType]).toISOString(),
  }));

function offers(
  meals: any[][],
  mealType,
  hour: number | null,
  favourites: any[] = [],
) {
  const logs = span(28, 0).map(daysAgo =>
    logOf(daysAgo, {
      meals: meals.flat().filter(({date}) => date === ago(daysAgo)),
    }),
  );
  const groups = Object.entries(
    quickMeals(logs, favourites, {day: TODAY, mealType, hour}),
  );
  const inWords = meal =>
    `${meal.mealType}: ${meal.servings.map(({name, grams}) => `${name} ${grams}`).join(', ')}`;
  return Object.fromEntries(
    groups.map(([group, offered]) => [group, offered.map(inWords)]),
  );
}

const HABITUAL = [
  eat('ful', 'breakfast', span(20, 2)),
  eat('rice', 'lunch', span(9, 2)),
  eat('soup', 'lunch', span(4, 2)),
  eat('apple', 'snack', [3, 2]),
  eat('cake', 'dinner', [2]),
];

test('usual meals go by the time of day, then by how often, and one sitting is not a habit', () => {
  expect(offers(HABITUAL, 'lunch', 13).usual).toEqual([
    'lunch: rice 100',
    'lunch: soup 100',
    'lunch: ful 100',
    'snack: apple 100',
  ]);
  expect(offers(HABITUAL, 'breakfast', 8).usual[0]).toBe('breakfast: ful 100');
});

test('filling in an earlier day files each food under its own meal', () => {
  expect(offers(HABITUAL, 'dinner', null).usual.slice(0, 2)).toEqual([
    'breakfast: ful 100',
    'lunch: rice 100',
  ]);
});

test('the portion is the one last eaten at that meal', () => {
  const rice = [
    eat('rice', 'lunch', [5], 200),
    eat('rice', 'lunch', [4], 300),
    eat('rice', 'dinner', [3], 120),
  ];
  expect(offers(rice, 'lunch', 13).usual).toEqual(['lunch: rice 300']);
  expect(offers(rice, 'dinner', 20).usual).toEqual(['dinner: rice 120']);
});

test.each([
  ['أَرُزّ بالشعيرية', 'ارز بالشعيريه'],
  ['Lentil  Soup', 'lentil soup'],
  ['٢ بيض', '2 بيض'],
])('%s and %s are one food', (first, second) => {
  expect(
    offers([eat(first, 'lunch', [3]), eat(second, 'lunch', [2])], 'lunch', 13)
      .usual,
  ).toEqual([`lunch: ${second} 100`]);
});

test('yesterday’s meals come whole, this hour’s first, until they have been repeated', () => {
  const meals = [
    eat('egg', 'breakfast', [1]),
    eat('bread', 'breakfast', [1]),
    eat('rice', 'lunch', [1, 0]),
    eat('fish', 'dinner', [1]),
  ];
  expect(offers(meals, 'dinner', 20).yesterday).toEqual([
    'dinner: fish 100',
    'breakfast: egg 100, bread 100',
  ]);
});

test('a favourite starred on two phones shows once, at its saved portion, and not again as usual', () => {
  const starred = [
    {name: 'Rice', grams: 250, updatedAt: ago(1)},
    {name: 'rice', grams: 250, updatedAt: ago(6)},
  ];
  const {favourites, usual} = offers(HABITUAL, 'lunch', 13, starred);
  expect(favourites).toEqual(['lunch: Rice 250']);
  expect(usual.join()).not.toContain('rice');
});

test('foods usually eaten together are one usual meal, unless "same as yesterday" has them', () => {
  const firstUsual = (days: number[]) =>
    offers(
      [eat('egg', 'breakfast', days), eat('bread', 'breakfast', days)],
      'breakfast',
      8,
    ).usual[0];
  expect(firstUsual([5, 3])).toBe('breakfast: egg 100, bread 100');
  expect(firstUsual([5, 1])).toBe('breakfast: egg 100');
});

test('"same as yesterday" adds only what today’s meal lacks', () => {
  const meals = [
    eat('ful', 'breakfast', [1, 0]),
    eat('bread', 'breakfast', [1]),
    eat('tea', 'breakfast', [1, 1, 0]),
  ];
  expect(offers(meals, 'breakfast', 8).yesterday).toEqual([
    'breakfast: bread 100, tea 100',
  ]);
});

const being = (food: object, meals: object[]) =>
  meals.map(meal => ({...meal, ...food}));

test.each([
  ['its id', {foodId: 'ful'}, {foodId: 'ful'}],
  ['USDA’s id, as the first release saved it', {fdcId: 7}, {fdcId: 7}],
  ['USDA’s id and then its own', {fdcId: 7}, {fdcId: 7, foodId: 'ful'}],
])('a food logged in two languages is one food, by %s', (_, first, second) => {
  const meals = [
    being(first, eat('Ful', 'lunch', [3])),
    being(second, eat('فول', 'lunch', [2])),
  ];
  expect(offers(meals, 'lunch', 13).usual).toEqual(['lunch: فول 100']);
});

test('a favourite with no food id is the food of that name, in either language', () => {
  const meals = [
    being({foodId: 'ful'}, eat('Ful', 'lunch', [5])),
    being({foodId: 'ful'}, eat('فول', 'lunch', [3, 2])),
  ];
  const starred = [{name: 'Ful', grams: 230, updatedAt: ago(40)}];
  expect(offers(meals, 'lunch', 13, starred)).toMatchObject({
    favourites: ['lunch: Ful 230'],
    usual: [],
  });
});

test('two portions of a food, and a plate that holds it, are three favourites', () => {
  const rice = {name: 'Rice', foodId: 'rice', grams: 180, kcal: 230};
  const fish = {name: 'Fish', foodId: 'fish', grams: 150, kcal: 190};
  const stars: any[] = [
    {...rice, updatedAt: ago(3)},
    {...rice, grams: 360, kcal: 460, updatedAt: ago(2)},
    {servings: [rice, fish], updatedAt: ago(1)},
  ];
  expect(offers([], 'lunch', 13, stars).favourites).toEqual([
    'lunch: Rice 180, Fish 150',
    'lunch: Rice 360',
    'lunch: Rice 180',
  ]);
  expect(starsOn([{...rice, name: 'أرز'} as any], stars)).toEqual([stars[0]]);
  expect(starsOn([fish, rice] as any, stars)).toEqual([stars[2]]);
});
