import {nutrientsFor} from '@wellness/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {readUsdaAnswer} from '../../src/foods/usda/answer';
import {MACROS, nutrient, usdaHit} from './usdaHits';

const read = fields => readUsdaAnswer({foods: [usdaHit(fields)]})[0];
const per100g = (...foodNutrients) => read({foodNutrients})?.per100g;

test('takes kilocalories, never kilojoules, in any row order', () => {
  const rows = [
    nutrient(1062, 218, 'kJ'),
    nutrient(1008, 52, 'KCAL'),
    ...MACROS,
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(rows, {minLength: 5}), shuffled => {
      expect(nutrientsFor(per100g(...shuffled), 150).kcal).toBe(78);
    }),
  );
});

test('reads a row by its name when it has no id', () => {
  const energy = (value, unitName) => ({
    nutrientName: 'Energy',
    value,
    unitName,
  });
  expect(per100g(energy(218, 'kJ'), energy(52, 'KCAL'), ...MACROS).kcal).toBe(
    52,
  );
});

test('uses Atwater energy when there is no other', () => {
  const nuts = per100g(nutrient(2047, 700, 'KCAL'), ...MACROS);
  expect(nutrientsFor(nuts, 30).kcal).toBe(210);
});

test("prefers Atwater's specific factors to his general ones", () => {
  const energies = [nutrient(2047, 65, 'KCAL'), nutrient(2048, 58, 'KCAL')];
  expect(per100g(...energies, ...MACROS).kcal).toBe(58);
});

test('an error body is not an empty result', () => {
  expect(readUsdaAnswer({foods: []})).toEqual([]);
  expect(() => readUsdaAnswer({error: {code: 'OVER_RATE_LIMIT'}})).toThrow();
});

test('leaves out a hit without energy or macros, and keeps the rest', () => {
  const foods = [
    usdaHit({foodNutrients: MACROS}),
    usdaHit({foodNutrients: [nutrient(1008, 0, 'KCAL')]}),
    'nonsense',
    usdaHit({fdcId: 7}),
  ];
  expect(readUsdaAnswer({foods}).map(food => food.fdcId)).toEqual([7]);
});

test('raises slightly negative carbohydrate to zero', () => {
  const rows = [nutrient(1008, 127), nutrient(1005, -0.43), ...MACROS];
  expect(per100g(...rows).carbsG).toBe(0);
});

test('two 30 g slices at 260 kcal per 100 g are 156 kcal', () => {
  const bread = read({
    foodNutrients: [nutrient(1008, 260, 'KCAL'), ...MACROS],
    foodMeasures: [
      {disseminationText: 'Quantity not specified', gramWeight: 45, rank: 3},
      {disseminationText: '1 loaf', gramWeight: 500, rank: 2},
      {disseminationText: '1 slice', gramWeight: 30, rank: 1},
    ],
  });
  expect(bread.portions.map(portion => portion.name)).toEqual([
    'slice',
    'loaf',
  ]);
  expect(nutrientsFor(bread.per100g, 2 * bread.portions[0].grams).kcal).toBe(
    156,
  );
});

test('a branded food shows its brand and its labelled serving', () => {
  const label = {servingSize: 237, servingSizeUnit: 'MLT'};
  expect(
    read({description: 'PEAR DRINK', brandName: 'ACME', ...label}),
  ).toMatchObject({
    name: 'Pear drink (Acme)',
    portions: [{name: 'serving', grams: 237}],
  });
});
