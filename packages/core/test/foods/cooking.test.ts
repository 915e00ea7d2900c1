import {expect, test} from 'vitest';
import {
  cookingSchema,
  nutrientsFor,
  per100gSchema,
  recipePer100g,
} from '../../src';
import {catalogue, data} from './shipped';

const offerFor = (id, grams?) =>
  catalogue.cookingChoices(id, 'en', 'latin', grams);

test("the usual choice is the catalogue's food, and a richer one never has fewer calories", () => {
  const offered = data.foods.filter(food => offerFor(food.id));
  expect(offered.length).toBeGreaterThan(300);
  for (const food of offered) {
    const {usual, choices} = offerFor(food.id)!;
    const kcal = choices.map(
      choice => per100gSchema.parse(choice.per100g).kcal,
    );
    expect(kcal, food.id).toEqual(kcal.toSorted((a, b) => a - b));
    expect(
      choices.find(choice => cookingSchema.parse(choice.cooking) === usual)
        ?.per100g,
    ).toEqual(food.per100g);
  }
});

test('a dish says what it is made of, and how much ghee is in the amount eaten', () => {
  expect(offerFor('molokhia', 120)).toMatchObject({
    varies: 'ghee',
    choices: [
      {cooking: 'little'},
      {ingredients: 'Jute leaves, broth, garlic, 1½ teaspoons of ghee'},
      {cooking: 'rich'},
    ],
  });
});

test('the oil of a recipe inside a recipe counts, and that of bought food does not', () => {
  expect(offerFor('chicken-kabsa')?.varies).toBe('oil');
  expect(
    ['banana', 'cola', 'toum', 'digestive-biscuits'].filter(id => offerFor(id)),
  ).toEqual([]);
});

test.each([240, 120])('two spoons add the same sugar to %d g of tea', grams => {
  const {name, per100g} = offerFor('tea-without-sugar', grams)!.choices[2];
  expect(name).toBe('Tea');
  expect(Math.abs(nutrientsFor(per100g, grams).kcal - 33)).toBeLessThanOrEqual(
    2,
  );
});

test('an own recipe that starts from ours has its figures', () => {
  const {parts, cookedGrams} = catalogue.ingredients('koshari', 'ar')!;
  expect(recipePer100g(parts, cookedGrams)).toEqual(
    catalogue.food('koshari', 'ar')!.per100g,
  );
});

test('a dish belongs to the countries of its region', () => {
  expect(
    ['EG', 'SA', 'GB'].map(country => catalogue.isLocal('koshari', country)),
  ).toEqual([true, false, false]);
});
