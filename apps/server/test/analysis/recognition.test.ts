import {nutrientsFor, servingSchema, sum} from '@wellness/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {presentReading} from '../../src/analysis/estimate';
import {GRID, SHARPNESS} from '../../src/analysis/model/siglip';
import {describeLabels} from '../../src/analysis/recognition/labels';
import {recognise} from '../../src/analysis/recognition/recognise';
import {loadFoodCatalogue} from '../../src/foods/catalogue';

const FOODS =
  `apple quince broccoli salmon white-rice french-fries baguette fino-roll koshari molokhia maqluba
  cheese-pizza vegetable-pizza meat-pizza calzone tea-without-sugar`.split(
    /\s+/,
  );
const AXES = [...FOODS, 'plate', 'table'];
const foodsWith = ids =>
  loadFoodCatalogue().filter(food => ids.includes(food.id));

// Each label has an axis of its own, so a made-up vector is a list of log-odds.
const vector = scores =>
  Float32Array.from(AXES, axis => (scores[axis] ?? 0) / SHARPNESS);
const axis = name => vector({[name]: SHARPNESS});
const labels = {
  foods: describeLabels(foodsWith(FOODS)).foods.map(label => ({
    ...label,
    vector: axis(label.food.id),
  })),
  others: ['plate', 'table'].map(name => ({
    vector: axis(name),
    isPlate: name === 'plate',
  })),
  unseen: foodsWith(['tea-with-sugar']),
};

/** Each region is 3 rows of 12 patches. `totals` are what the plate fit says. */
function read(
  whole,
  regions = [whole],
  {around = 'plate', kcal = 400, grams = 300} = {},
) {
  const regionAt = at =>
    at % GRID >= 2 &&
    at % GRID < 14 &&
    regions[Math.floor((at / GRID - 2) / 3)];
  const grid = Array.from({length: GRID ** 2}, (_, at) => regionAt(at));
  const always = total => ({
    weights: new Float32Array(2),
    bias: Math.sqrt(total),
  });
  const reading = recognise(
    {
      whole: vector(whole),
      patches: grid.map(scores => vector(scores || {[around]: 10})),
      tokens: grid.map(scores => Float32Array.of(scores ? 1 : -1)),
    },
    labels,
    {
      foodPatch: {weights: Float32Array.of(1), bias: 0},
      rootKcal: always(kcal),
      rootGrams: always(grams),
    },
  );
  return reading && presentReading(reading, 'en');
}

const ids = foods => foods.map(food => food.id);

test('a table or a smeared plate is no food, but a morsel is asked about', () => {
  expect(read({table: 10, apple: 6})).toBeNull();
  expect(read({plate: 10, salmon: 10}, [])).toBeNull();
  expect(read({plate: 10, salmon: 10})).toMatchObject({
    name: 'Salmon',
    unsure: true,
  });
});

test('a close call is unsure, and goes to the commoner food', () => {
  expect(read({koshari: 12}).unsure).toBe(false);
  expect(read({koshari: 12, maqluba: 11.9}).unsure).toBe(true);
  expect(read({quince: 12, apple: 11}).name).toBe('Apple');
  expect(read({quince: 12, apple: 8}).name).toBe('Quince');
});

test('a mixed plate is taken apart, and its parts meet the fitted totals', () => {
  const meal = read({salmon: 10, broccoli: 8}, [
    {broccoli: 12},
    {'white-rice': 12},
    {salmon: 12},
  ]);
  expect(ids(meal.items)).toEqual(['salmon', 'broccoli', 'white-rice']);
  expect(Math.abs(meal.kcal - 400)).toBeLessThan(40);
  expect(Math.abs(meal.grams - 300)).toBeLessThan(50);
});

test('one food that looks like two stays one item', () => {
  const ends = [
    {baguette: 16, 'fino-roll': 8},
    {baguette: 12, 'fino-roll': 12.75},
  ];
  expect(ids(read({baguette: 14, 'fino-roll': 10}, ends).items)).toEqual([
    'baguette',
  ]);
});

test('a dish keeps its own rice, and gains its sides', () => {
  const beside = (dish, other) =>
    ids(read({[dish]: 12}, [{[dish]: 12}, {[other]: 14}]).items);
  expect(beside('koshari', 'white-rice')).toEqual(['koshari']);
  expect(beside('koshari', 'salmon')).toEqual(['koshari']);
  expect(beside('koshari', 'french-fries')).toEqual([
    'koshari',
    'french-fries',
  ]);
  expect(beside('molokhia', 'white-rice')).toEqual(['molokhia', 'white-rice']);
});

test('the photo sets the amount on a plate, and the usual serving elsewhere', () => {
  const fries = totals => read({'french-fries': 12}, undefined, totals).grams;
  expect(fries({grams: 30, kcal: 90})).toBeLessThan(45);
  expect(fries({grams: 250, kcal: 750})).toBeGreaterThan(200);
  const closeUp = {around: 'table', grams: 900, kcal: 900};
  expect(read({apple: 12}, undefined, closeUp).grams).toBeLessThan(230);
  expect(
    read({koshari: 12}, undefined, {...closeUp, grams: 150, kcal: 200}).grams,
  ).toBeGreaterThan(300);
});

test('tea is one cup, with the sugar that no photo shows as an alternative', () => {
  const meal = read({'tea-without-sugar': 12}, undefined, {grams: 900});
  expect(meal.grams).toBe(meal.items[0].portions[0].grams);
  expect(ids(meal.alternatives)).toContain('tea-with-sugar');
});

test('kinds of one dish do not crowd out other readings', () => {
  const meal = read({
    'cheese-pizza': 12,
    'vegetable-pizza': 11.5,
    'meat-pizza': 13,
    calzone: 12,
  });
  expect(ids(meal.alternatives).slice(0, 3)).toEqual([
    'vegetable-pizza',
    'calzone',
    'meat-pizza',
  ]);
});

test('any reading adds up, can be saved, and names each food once', () => {
  const scores = fc.dictionary(
    fc.constantFrom(...FOODS),
    fc.integer({min: 3, max: 16}),
    {minKeys: 1},
  );
  const totals = fc.record({
    around: fc.constantFrom('plate', 'table'),
    kcal: fc.nat(9000),
    grams: fc.nat(9000),
  });
  fc.assert(
    fc.property(
      scores,
      fc.array(scores, {maxLength: 4}),
      totals,
      (...scene) => {
        const {items, alternatives, kcal, grams} = read(...scene);
        const servings = [...items, ...alternatives].map(food => ({
          ...food,
          ...nutrientsFor(food.per100g, food.grams),
        }));
        expect(
          sum(servings.slice(0, items.length).map(item => item.kcal)),
        ).toBe(kcal);
        expect(sum(items.map(item => item.grams))).toBe(grams);
        expect(new Set(ids(servings)).size).toBe(servings.length);
        servings.forEach(serving =>
          servingSchema.parse({...serving, source: 'photo'}),
        );
      },
    ),
  );
});
