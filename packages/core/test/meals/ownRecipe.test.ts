import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  checkRecipe,
  draftIngredient,
  emptyRecipe,
  nutrientsFor,
  ownFoodSchema,
  recipeOfDish,
  reopenedRecipe,
} from '../../src';
import data from '../../src/foods/packed/catalogue.json';
import {catalogue, ownFood} from './eater';

const weighed = (food: any, count: number) =>
  draftIngredient({...food, amount: {count, unit: 'g'}});
const plain = (id: string, kcal: number, carbsG: number, fatG: number) => ({
  id,
  name: id,
  per100g: {kcal, proteinG: 0, carbsG, fatG},
  portions: [],
});

/** 2,250 kcal in 550 g. */
const pot = (typed: object) =>
  checkRecipe({
    ...emptyRecipe('Rice'),
    ingredients: [
      weighed(plain('rice', 360, 80, 0), 500),
      weighed(plain('ghee', 900, 0, 100), 50),
    ],
    ...typed,
  });

test.each([
  [{servings: '5'}, 110],
  [{servings: '٥', cookedGrams: '1,500'}, 300],
])('a serving is its share of the pot, with %o', (typed, grams) => {
  const {per100g, servingGrams} = pot(typed).figures!;
  expect(servingGrams).toBe(grams);
  expect(nutrientsFor(per100g, grams).kcal).toBe(450);
});

test('a cooked weight alone gives figures by weight', () => {
  expect(pot({cookedGrams: '1500'}).figures).toMatchObject({
    per100g: {kcal: 150},
    servingGrams: null,
  });
});

test.each([
  [{}, {servings: {code: 'required'}}],
  [{servings: '0'}, {servings: {code: 'out_of_range'}}],
  [{cookedGrams: '1.5'}, {cookedGrams: {range: {min: 450}}}],
])('%o is refused', (typed, problems) => {
  expect(pot(typed)).toMatchObject({figures: null, problems});
});

test('each of our recipes, taken over unchanged, has our figures', () => {
  for (const {id, per100g} of data.foods.filter(food => 'recipe' in food)) {
    const {figures} = checkRecipe(recipeOfDish(id, catalogue, 'en', String)!);
    expect(figures?.per100g.kcal, id).toBeCloseTo(per100g.kcal, -0.5);
  }
});

test('a recipe that is taken over keeps the oil or sugar that was chosen for it', () => {
  for (const {id} of data.foods.filter(food => 'recipe' in food)) {
    const offer = catalogue.cookingChoices(id, 'en', 'latin', 300);
    for (const {cooking, per100g} of offer?.choices ?? []) {
      const cooked = {cooking, servingGrams: 300};
      const draft = recipeOfDish(id, catalogue, 'en', String, cooked)!;
      expect(
        checkRecipe(draft).figures?.per100g.kcal,
        `${id} ${cooking}`,
      ).toBeCloseTo(per100g.kcal, -0.5);
    }
  }
});

test('whatever the form accepts can be stored, and reopens the same without its foods', () => {
  const anyIngredient = fc
    .tuple(fc.constantFrom(...data.foods), fc.integer({min: 1, max: 50_000}))
    .map(([{id}, tenths]) => weighed(catalogue.food(id, 'en'), tenths / 10));
  const anyCount = (max: number) =>
    fc.option(fc.integer({min: 0, max}).map(String), {nil: ''});
  const anyDraft = fc.record({
    ingredients: fc.array(anyIngredient, {minLength: 1}),
    servings: anyCount(110),
    cookedGrams: anyCount(55_000),
  });
  fc.assert(
    fc.property(anyDraft, typed => {
      const {figures} = checkRecipe({...emptyRecipe('Stew'), ...typed});
      fc.pre(figures !== null);
      const stored = ownFoodSchema.parse(
        ownFood('Stew', {...figures, updatedAt: '2027-01-01T00:00:00Z'}),
      );
      const reopened = reopenedRecipe(stored, () => undefined, String)!;
      expect(checkRecipe(reopened).figures).toEqual(figures);
    }),
  );
});
