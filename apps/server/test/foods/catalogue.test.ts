import {readFileSync} from 'node:fs';
import {nutrientsFor} from '@wellness/core';
import {expect, test} from 'vitest';
import {packedFiles} from '../../../../tools/foods/pack';
import {loadFoodCatalogue, presentFood} from '../../src/foods/catalogue';

const foods = loadFoodCatalogue();
const idsWhere = holds => foods.filter(holds).map(food => food.id);

test('holds everyday foods, and dishes from every Arab region', () => {
  const dishes = foods.filter(food => food.region && food.group === 'dish');
  expect(foods.length).toBeGreaterThan(900);
  expect(dishes.length).toBeGreaterThan(160);
  expect(new Set(dishes.map(dish => dish.region)).size).toBe(8);
});

test('no two foods share a name', () => {
  const names = foods.flatMap(food => [food.nameEn, food.nameAr]);
  expect(names.filter((name, at) => names.indexOf(name) < at)).toEqual([]);
});

test("each recipe's calories agree with its macros", () => {
  // Fibre and fruit acids count as carbohydrate and give less energy.
  const off = ({fdcId, per100g: {kcal, proteinG, carbsG, fatG}}) =>
    !fdcId &&
    Math.abs(4 * (proteinG + carbsG) + 9 * fatG - kcal) > 12 + kcal * 0.15;
  expect(idsWhere(off)).toEqual([]);
});

test('each usual serving is one that a person could eat', () => {
  const tooBig = ({per100g, portions: [{grams}]}) =>
    grams > 600 || nutrientsFor(per100g, grams).kcal > 1100;
  expect(idsWhere(tooBig)).toEqual([]);
});

test('presents a food and its portions in one language', () => {
  const toast = foods.find(food => food.id === 'white-toast-bread')!;
  expect(presentFood(toast, 'ar')).toEqual({
    id: 'white-toast-bread',
    name: 'خبز توست أبيض',
    fdcId: 2707598,
    per100g: expect.objectContaining({kcal: 267}),
    portions: [{unit: 'slice', name: 'شريحة', grams: 28}],
  });
  expect(presentFood(toast, 'en').portions[0].name).toBe('slice');
});

test("the app's copy is as `npm run foods:check` would write it", () => {
  const stale = packedFiles().filter(
    ({path, text}) => readFileSync(path, 'utf8').replaceAll('\r', '') !== text,
  );
  expect(stale.map(file => file.path)).toEqual([]);
});
