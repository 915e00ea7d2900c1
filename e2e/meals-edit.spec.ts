import {LOCALES} from '@wellness/core';
import {
  amountIn,
  beginMeal,
  chooseUnit,
  expectFigures,
  fillMeal,
  saveMeal,
  test,
} from './support/meals';
import type {Phone} from './support/Phone';
import {meal, TODAY} from './support/records';
import {expect} from './support/test';

async function pickFood(phone: Phone, name: string) {
  await beginMeal(phone, 'search');
  await phone.page.getByRole('textbox').fill(name);
  await phone.id('food-row').first().click();
}

const reopen = (phone: Phone, name = '') =>
  phone.id('meal-row').filter({hasText: name}).click();

for (const locale of LOCALES) {
  test(`a dish keeps its amount and cooking, offline on a phone in the other language, and for next time (${locale})`, async ({
    newDiner,
    phoneOf,
  }) => {
    const {phone, member, kept} = await newDiner({locale});
    await pickFood(phone, 'ملوخية');
    await chooseUnit(phone, 'ladle');
    await expect(phone.id('meal-amount')).toContainText(
      amountIn(phone, 2, 'ladle'),
    );
    await phone.look('food');
    const usual = await phone.id('meal-kcal').inputValue();
    const rich = (each: Phone) => each.id('cooking').getByRole('radio').last();
    await rich(phone).click();
    await expect(phone.id('meal-kcal')).not.toHaveValue(usual);
    await phone.id('save-meal').click();
    await expect(phone.id('save-meal')).toBeHidden();
    const [{per100g}] = await kept();

    const other = await phoneOf(member, {
      locale: locale === 'ar' ? 'en' : 'ar',
    });
    await pickFood(other, 'molokhia');
    await expect(rich(other)).toBeChecked();
    await other.back();
    await other.back();
    await other.setOffline(true);
    await other.id('eaten').click();
    await reopen(other);
    await expect(rich(other)).toBeChecked();
    await other.id('amount-more').click();
    await expect(other.id('meal-amount')).toContainText(
      amountIn(other, 3, 'ladle'),
    );
    await saveMeal(other, Math.round(3.6 * per100g.kcal));
  });
}

test('a first-release meal is rescaled, and moved to another day and meal', async ({
  newDiner,
}) => {
  const logged = meal({grams: 300, source: 'search', fdcId: 2708408});
  const {phone, kept} = await newDiner({changes: [logged]});
  await phone.id('eaten').click();
  await reopen(phone);
  await expectFigures(phone, {kcal: 450, grams: 300});
  await phone.id('meal-grams').clear();
  await phone.id('meal-grams').pressSequentially('200');
  await expectFigures(phone, {kcal: 300, proteinG: 9.7});
  await phone.role('radio', 'mealTypes.dinner').click();
  await phone.id('meal-day').click();
  const date = '2027-02-07';
  await phone.page
    .getByRole('dialog')
    .getByRole('radio', {name: phone.formats.day(date)})
    .click();
  await phone.look('edit-meal');
  await saveMeal(phone, 0);
  expect((await kept()).filter(({name}) => name)).toMatchObject([
    {date, mealType: 'dinner', kcal: 300, grams: 200, fdcId: 2708408},
  ]);
});

test('a rename keeps another phone’s correction, and an edit outlasts another phone’s delete', async ({
  newDiner,
}) => {
  const [soup, pie] = ['Soup', 'Pie'].map(name =>
    meal({name, kcal: 100, grams: 33.333, source: 'search', date: TODAY}),
  );
  const {phone, member, kept} = await newDiner({changes: [soup, pie]});
  const later = {updatedAt: new Date().toISOString()};
  await phone.id('eaten').click();

  await reopen(phone, 'Soup');
  await member.sync([{...soup, record: {...soup.record, ...later, kcal: 180}}]);
  await fillMeal(phone, {name: 'Lentil soup'});
  await saveMeal(phone, 280);

  await reopen(phone, 'Pie');
  await member.sync([
    {...pie, record: {...pie.record, ...later}, deleted: true},
  ]);
  const pulled = phone.page.waitForResponse('**/sync');
  await phone.resume();
  await pulled;
  await fillMeal(phone, {kcal: '550'});
  await saveMeal(phone, 730);
  const meals = (await kept()).filter(({name}) => name);
  expect(meals.sort((a, b) => a.kcal - b.kcal)).toMatchObject([
    {name: 'Lentil soup', kcal: 180, grams: 33.333},
    {name: 'Pie', kcal: 550},
  ]);
});

test('saving with a mistake off the screen scrolls to it', async ({
  newDiner,
}) => {
  const {phone} = await newDiner();
  await phone.page.setViewportSize({width: 320, height: 568});
  await pickFood(phone, 'molokhia');
  await fillMeal(phone, {fatG: '900', name: 'Green soup'});
  const mistake = phone.text('rules.out_of_range', {min: 0, max: 500});
  await expect(mistake).not.toBeInViewport();
  await phone.id('save-meal').click();
  await expect(mistake).toBeInViewport();
  await phone.look('mistake');
});

test('a long plate stays scrolled to its place after a food’s page and after search', async ({
  newDiner,
}) => {
  const {phone} = await newDiner();
  await phone.page.setViewportSize({width: 320, height: 568});
  await beginMeal(phone, 'search');
  await phone
    .id('food-search')
    .fill('2 eggs, 1 apple, 3 dates, 1 banana, 1 orange, 1 tomato, 1 cucumber');
  await phone.id('check-meal').click();
  const lastFood = phone.id('open-food').nth(6);
  await expect(lastFood).toBeVisible();
  await expect(lastFood).not.toBeInViewport();
  await lastFood.click();
  await phone.id('food-done').click();
  await expect(lastFood).toBeInViewport();
  await phone.id('add-food').click();
  await expect(lastFood).toBeHidden();
  await phone.page.evaluate('history.back()');
  await expect(lastFood).toBeInViewport();
});

test('a typed meal is not saved until its unknown part is settled, and its dish can become the user’s recipe', async ({
  newDiner,
}) => {
  const {phone, kept} = await newDiner();
  await beginMeal(phone, 'search');
  await phone.id('food-search').fill('300 g molokhia and a blorft');
  await phone.id('typed-meal').waitFor();
  await phone.id('food-search').press('Enter');
  await phone.id('save-meal').click();
  await expect(
    phone.page.getByRole('alert').filter({visible: true}),
  ).toHaveText(phone.t('meals:plate.unknown'));
  await phone.look('typed-plate');
  await phone.button('meals:plate.find').click();
  await phone.id('food-search').fill('banana');
  await phone.id('food-row').first().click();

  await phone.id('open-food').first().click();
  await phone.id('cooking').getByRole('radio').last().click();
  const richKcal = await phone.id('meal-kcal').inputValue();
  await phone.button('meals:cooking.makeMine').click();
  await phone.id('save-food').click();
  await expect(phone.id('meal-name')).not.toHaveValue('Molokhia');
  await expect(phone.id('meal-kcal')).toHaveValue(richKcal);
  await phone.id('food-done').click();
  await phone.id('save-meal').click();
  await expect(phone.id('save-meal')).toBeHidden();
  const [recipe] = await kept('ownFood');
  expect((await kept()).sort((a, b) => b.grams - a.grams)).toMatchObject([
    {foodId: recipe.id, grams: 300},
    {name: 'Banana'},
  ]);
});
