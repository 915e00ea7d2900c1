import {LOCALES} from '@wellness/core';
import {beginMeal, saveMeal, test} from './support/meals';
import {expect} from './support/test';

test('a food from a label is found on another phone, and changing or deleting it leaves the diary alone', async ({
  newDiner,
  phoneOf,
}) => {
  const {phone, member} = await newDiner();
  await beginMeal(phone, 'search');
  await phone.id('food-search').fill('Kwizbo');
  await phone.button('foods:own.new').click();
  await phone.id('new-own-food').click();
  await expect(phone.id('own-name')).toHaveValue('Kwizbo');
  await phone.role('radio', 'meals:label.bases.serving').click();
  await phone.id('label-kcal').fill('180');
  await phone.id('save-food').click();
  await expect(phone.text('rules.required')).toBeVisible();
  await phone.id('label-servingGrams').fill('45');
  await phone.page.getByRole('radio', {name: 'pack'}).click();
  await phone.look('own-food');
  await phone.id('save-food').click();
  await expect(phone.id('food-row').first()).toContainText('1 pack (45 g)');
  await phone.synced();

  const other = await phoneOf(member);
  await beginMeal(other, 'search');
  await other.id('food-search').fill('2 packs of kwizbo');
  await other.id('check-meal').click();
  await saveMeal(other, 360);

  await beginMeal(other, 'search');
  await other.button('foods:own.title').click();
  await other.id('own-food').click();
  await expect(other.id('label-kcal')).toHaveValue('180');
  await other.id('label-kcal').fill('200');
  await other.back();
  await other.button('leave.stay').click();
  await other.id('save-food').click();
  await expect(other.id('own-food')).toContainText('200');
  await other.id('own-food').click();
  await other.button('mealList:remove', {name: 'Kwizbo'}).click();
  await expect(other.text('foods:own.empty')).toBeVisible();
  await other.back();
  await other.id('food-search').fill('kwizbo');
  await expect(other.text('foods:search.none')).toBeVisible();
  await other.back();
  await expect(other.id('eaten')).toHaveText('360');
});

const WORDS = {
  en: {
    dish: 'ful medames',
    more: '2 eggs and a blorft',
    line: 'bread and 2 plates of ful',
  },
  ar: {dish: 'فول مدمس', more: 'بيضتين وزقرنبع', line: 'رغيف وطبقين فول'},
};

for (const locale of LOCALES) {
  test(`a recipe starts from one of ours, and takes its place in a typed meal (${locale})`, async ({
    newDiner,
  }) => {
    const {phone, kept} = await newDiner({locale});
    const {dish, more, line} = WORDS[locale];
    const box = phone.id('food-search');
    await beginMeal(phone, 'search');
    await phone.button('foods:own.title').click();
    await phone.look('my-foods-empty');
    await phone.id('new-recipe').click();
    await phone.id('save-food').click();
    await expect(phone.page.getByRole('alert')).toHaveCount(3);
    await phone.look('recipe-empty');
    await phone.button('foods:recipe.startFrom').click();
    await box.fill(dish);
    await phone.id('food-row').first().click();
    await expect(phone.id('recipe-summary')).toBeVisible();
    const ours = await phone.id('ingredient').count();
    expect(ours).toBeGreaterThan(2);

    await phone.id('add-ingredient').click();
    await box.fill(more);
    await phone.id('check-meal').click();
    await phone.id('save-food').click();
    await phone.id('ingredient').nth(1).getByRole('button').first().click();
    await phone.id('meal-grams').fill('٥');
    await phone.look('recipe');
    await phone.id('unknown-ingredient').getByRole('button').last().click();
    await phone.id('recipe-servings').fill('2');
    await phone.id('recipe-cookedGrams').fill('400');
    await phone.look('recipe-yield');
    await phone.id('save-food').click();
    await expect(phone.id('own-food')).toBeVisible();
    await phone.look('my-foods');

    const [{name, recipe, servingGrams}] = await kept('ownFood');
    expect(servingGrams).toBe(200);
    expect(recipe.ingredients).toHaveLength(ours + 1);
    expect(recipe.ingredients[1].grams).toBe(5);
    const potKcal = recipe.ingredients.reduce(
      (total, {per100g, grams}) => total + (per100g.kcal * grams) / 100,
      0,
    );
    await phone.back();
    await box.fill(line);
    await phone.look('typed-with-own');
    await phone.id('familiar-foods').getByText(name).click();
    await expect(phone.id('typed-food').last()).toContainText(name);
    await phone.id('check-meal').click();
    await phone.id('save-meal').click();
    await expect(phone.id('meals-in-brief')).toBeVisible();
    const logged = (await kept()).find(meal => meal.name === name);
    expect(logged.kcal).toBeCloseTo(potKcal, -0.7);
  });
}
