import {expect, test} from 'vitest';
import {foodsNamed} from './dishNames';
import {countFound, countRight, describeError, visibleFoods} from './measures';
import {fitRidge} from './ridge';

test('ridge regression finds a plane, and its penalty flattens it', () => {
  const inputs = [0, 1].flatMap(x =>
    [0, 100].map(y => Float32Array.of(x, y, 7)),
  );
  const targets = inputs.map(([x, y]) => 4 * x - y / 10 + 5);
  const near = values => values.map(value => expect.closeTo(value, 3));
  const exact = fitRidge(inputs, targets, 0);
  expect([...exact.weights, exact.bias]).toEqual(near([4, -0.1, 0, 5]));
  expect([...fitRidge(inputs, targets, 1).weights]).toEqual(
    near([2, -0.05, 0]),
  );
});

test('an error stands beside that of guessing the mean', () => {
  expect(describeError([100, 300], [120, 260], 'kcal')).toBe(
    '15.0% on 2 (guessing: 50.0%)',
  );
});

test('one dish can show two foods, but two items cannot both be one food', () => {
  const foods = visibleFoods('rice|kabsa;chicken|kabsa');
  expect(countFound(foods, ['Kabsa'])).toBe(2);
  expect(countRight(foods, ['White rice', 'Brown rice', 'Tea'])).toBe(1);
  expect(countRight(foods, ['Kabsa', 'White rice'])).toBe(2);
});

test('a label matches each kind of its dish, another spelling, or nothing', () => {
  const {ids} = foodsNamed('kabsa');
  expect(ids).toEqual(expect.arrayContaining(['chicken-kabsa', 'lamb-kabsa']));
  expect(ids).not.toContain('chicken-mandi');
  expect(foodsNamed('kosheri')).toEqual({ids: ['koshari'], bySearch: true});
  expect(foodsNamed('xqzvw').ids).toEqual([]);
});
