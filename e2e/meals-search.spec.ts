import {LOCALES} from '@wellness/core';
import {
  beginMeal,
  expectFigures,
  fillMeal,
  saveMeal,
  test,
} from './support/meals';
import {expect} from './support/test';

const RICE = {
  en: {queries: ['rice', 'RICE ', 'أرز'], named: /rice/i},
  ar: {queries: ['أرز', 'ارز', 'رز'], named: /أرز/},
};

for (const locale of LOCALES) {
  test(`search finds rice however it is spelt, and grams scale its figures (${locale})`, async ({
    newDiner,
  }) => {
    const {phone, member, kept} = await newDiner({locale});
    const {queries, named} = RICE[locale];
    const box = phone.field('foods:search.label');
    await beginMeal(phone, 'search');
    await phone.look('search-start');
    await box.fill('wheelbarrow');
    await expect(phone.text('foods:search.none')).toBeVisible();
    await phone.look('search-none');
    for (const query of queries) {
      await box.clear();
      await expect(phone.text('foods:search.examplesTitle')).toBeVisible();
      await box.fill(query);
      await expect(phone.id('food-row').first()).toContainText(named);
    }
    await phone.look('search');

    await phone.id('food-row').first().click();
    await phone.back();
    await expect(box).toHaveValue(queries[2]);
    await phone.id('food-row').first().click();
    await phone.look('search-amount');

    const {body} = await member.call(
      'GET',
      `/foods/search?query=${queries[2]}&locale=${locale}`,
    );
    const {name, fdcId, per100g} = body.foods[0];
    await fillMeal(phone, {grams: '٢٠٠'});
    await saveMeal(phone, Math.round(2 * per100g.kcal));
    expect(await kept()).toMatchObject([
      {name, fdcId, grams: 200, source: 'search'},
    ]);
  });

  test(`two slices of 30 g at 260 kcal are 60 g and 156 kcal, while USDA is away too (${locale})`, async ({
    newDiner,
  }) => {
    const {phone} = await newDiner({locale});
    const slice = {name: 'slice', grams: 30};
    const toast = {
      id: 'toast',
      name: 'Toast',
      fdcId: 2707598,
      per100g: {kcal: 260, proteinG: 9, carbsG: 49, fatG: 3},
      portions: [{name: 'serving', grams: 45}, slice],
    };
    await phone.page.route('**/foods/search*', route =>
      route.fulfill({json: {foods: [toast], usdaUnavailable: true}}),
    );
    await beginMeal(phone, 'search');
    await phone.button('foods:search.examples.bread').click();
    await expect(phone.text('foods:search.withoutUsda')).toBeVisible();
    await phone.id('food-row').click();
    await phone.role('radio', 'meals:amount.measure', slice).click();
    await phone.button('meals:amount.more').click();
    await expectFigures(phone, {grams: 60, kcal: 156});
    await saveMeal(phone, 156);
  });
}

test('results stay while the next search is under way, and a failed or overlong search says so', async ({
  newDiner,
}) => {
  const {phone} = await newDiner();
  const box = phone.field('foods:search.label');
  await beginMeal(phone, 'search');
  await box.fill('egg');
  await expect(phone.id('food-row').first()).toContainText(/egg/i);

  const held: any[] = [];
  await phone.page.route('**/foods/search*', route => void held.push(route), {
    times: 1,
  });
  await box.fill('eggplant');
  await expect.poll(() => held.length).toBe(1);
  await expect(phone.id('food-row').first()).toContainText(/egg/i);

  await held[0].fulfill({status: 500});
  await expect(phone.text('foods:search.failed')).toBeVisible();
  await phone.button('retry').click();
  await expect(phone.id('food-row').first()).toContainText(/eggplant/i);

  await box.fill('a'.repeat(301));
  await expect(phone.text('foods:search.tooLong', {length: 300})).toBeVisible();
});
