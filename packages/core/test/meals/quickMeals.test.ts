import {expect, test} from 'vitest';
import {localMoment, quickMeals} from '../../src';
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
    {name: 'rice', grams: 180, updatedAt: ago(6)},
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
