import {LOCALES} from '@wellness/core';
import {beginMeal, fillMeal, saveMeal, test} from './support/meals';
import {meal} from './support/records';
import {expect} from './support/test';

const WORDS = {
  en: {
    rice: ['rice', 'RICE ', 'أرز'],
    pizza: 'Pizza',
    line: '2 eggs, a slice of toast and a glass of orange juice',
  },
  ar: {
    rice: ['أرز', 'ارز', 'رز'],
    pizza: 'بيتزا',
    line: 'رغيفين عيش وطبق فول وشاي بلبن',
  },
};

for (const locale of LOCALES) {
  const {rice, pizza, line} = WORDS[locale];

  test(`search finds rice however it is spelt, and goes on offline (${locale})`, async ({
    newDiner,
  }) => {
    const {phone, member, kept} = await newDiner({locale});
    const box = phone.id('food-search');
    const firstRow = phone.id('food-row').first();
    await beginMeal(phone, 'search');
    await expect(phone.text('foods:search.examplesTitle')).toBeVisible();
    await phone.look('search-start');
    await box.fill('wheelbarrow');
    await expect(phone.text('foods:search.none')).toBeVisible();
    await phone.look('search-none');
    for (const query of rice) {
      await box.clear();
      await box.fill(query);
      await expect(firstRow).toContainText(rice[0], {ignoreCase: true});
    }
    await phone.look('search');
    await firstRow.click();
    await phone.back();
    await expect(box).toHaveValue(rice[2]);

    await phone.setOffline(true);
    await box.fill(pizza);
    await expect(firstRow).toContainText(pizza, {ignoreCase: true});
    await expect(phone.id('offline-banner')).toBeVisible();

    const {body} = await member.call(
      'GET',
      `/foods/search?query=${rice[0]}&locale=${locale}`,
    );
    const {id, name, fdcId, per100g} = body.foods[0];
    await box.fill(`٢٠٠ g ${rice[0]}`);
    await phone.look('search-amount');
    await firstRow.click();
    await saveMeal(phone, Math.round(2 * per100g.kcal));
    await phone.setOffline(false);
    expect(await kept()).toMatchObject([
      {foodId: id, name, fdcId, grams: 200, source: 'search'},
    ]);
  });

  test(`offline, a new meal of three foods takes one line and four taps (${locale})`, async ({
    newDiner,
  }) => {
    const {phone, kept} = await newDiner({locale});
    await phone.page.waitForLoadState('networkidle');
    await phone.setOffline(true);
    await phone.id('add-meal').click();
    await phone.id('meal-by-search').click();
    await expect(phone.id('food-search')).toBeFocused();
    await phone.page.keyboard.type(line);
    await expect(phone.id('typed-food')).toHaveCount(3);
    const shown = await phone.id('typed-total').innerText();
    await phone.look('typed-meal');
    await phone.id('check-meal').click();
    await phone.id('save-meal').click();

    await expect(phone.id('meals-in-brief')).toBeVisible();
    expect(shown).toContain(await phone.id('eaten').innerText());
    await phone.look('today-one-meal');
    await phone.setOffline(false);
    const meals = await kept();
    expect(meals.map(({plateId}) => plateId)).toEqual(
      Array(3).fill(expect.stringMatching(meals[0].plateId)),
    );
    expect(meals.map(({amount}) => amount.count).sort()).toEqual([1, 1, 2]);
  });
}

test('a part that is not understood is shown, and holds the meal back until it is mended', async ({
  newDiner,
}) => {
  const {phone, kept} = await newDiner();
  await beginMeal(phone, 'search');
  await phone.id('food-search').fill('2 eggs and a blorft');
  await expect(phone.id('typed-unknown')).toContainText('blorft');
  await phone.look('typed-unknown');
  await phone.id('food-search').press('Enter');
  await phone.id('save-meal').click();
  await expect(phone.page.getByText('blorft').last()).toBeVisible();
  expect(await kept()).toEqual([]);

  await phone.back();
  await phone.id('food-search').fill('2 eggs and a banana');
  await expect(phone.id('typed-food')).toHaveCount(2);
  await expect(phone.id('typed-unknown')).toHaveCount(0);
});

test('a typed plate asks before a reload but not before a newer tab takes over, and a toast leaves its meal types free', async ({
  newDiner,
}) => {
  const {phone} = await newDiner();
  const {page} = phone;
  const asked: string[] = [];
  page.on('dialog', dialog => {
    asked.push(dialog.type());
    void dialog.dismiss();
  });
  await beginMeal(phone, 'search');
  await phone.id('food-search').fill(WORDS.en.line);
  await phone.id('check-meal').click();
  await page.evaluate('location.reload()');
  await expect.poll(() => asked).toEqual(['beforeunload']);

  await phone.id('favourite').click();
  const toast = (await phone.id('toast').boundingBox())!;
  const types = page.getByRole('radiogroup').last();
  expect(toast.y + toast.height).toBeLessThan((await types.boundingBox())!.y);
  await types.getByRole('radio').first().click({timeout: 1000});
  await phone.look('toast-over-form');

  await (await page.context().newPage()).goto(new URL(page.url()).origin);
  await expect(phone.text('otherTab.title')).toBeVisible();
  expect(asked).toHaveLength(1);
});

test('USDA’s results, or its failure, come last and move no row', async ({
  newDiner,
}) => {
  const {phone} = await newDiner();
  const box = phone.id('food-search');
  const held: any[] = [];
  await phone.page.route('**/foods/search*', route => void held.push(route));
  const places = () =>
    phone
      .id('catalogue-foods')
      .getByRole('button')
      .evaluateAll(rows => rows.map(row => row.getBoundingClientRect().y));
  await beginMeal(phone, 'search');
  await box.fill('eggnog');
  await expect.poll(() => held.length).toBe(1);
  await held[0].fulfill({status: 500});
  await expect(phone.text('foods:live.failed')).toBeVisible();

  await box.fill('egg');
  await expect.poll(() => held.length).toBe(2);
  const before = await places();
  expect(before.length).toBeGreaterThan(5);
  const powder = {
    id: 'usda-172188',
    name: 'Egg, whole, dried',
    fdcId: 172188,
    per100g: {kcal: 592, proteinG: 48, carbsG: 1, fatG: 44},
    portions: [],
  };
  const ours = await (await held[1].fetch()).json();
  await held[1].fulfill({json: {...ours, foods: [powder, ...ours.foods]}});
  const live = phone.id('live-foods').getByTestId('food-row');
  await expect(live).toHaveCount(1);
  expect(await places()).toEqual(before);
  await live.click();
  await saveMeal(phone, 592);

  await phone.setOffline(true);
  await beginMeal(phone, 'search');
  await box.fill('dried egg');
  await expect(phone.id('food-row').first()).toContainText(powder.name);
  await box.fill('a'.repeat(301));
  await expect(phone.text('foods:search.tooLong', {length: 300})).toBeVisible();
});

test('a meal entered by hand is found by name the next day, and a year on', async ({
  newDiner,
}) => {
  const {phone} = await newDiner({
    changes: [meal({name: 'Wedding platter', date: '2026-01-15', kcal: 900})],
  });
  await beginMeal(phone, 'hand');
  await fillMeal(phone, {name: 'Family pie', kcal: '640'});
  await saveMeal(phone, 640);
  await phone.synced();
  await phone.resumeAt('2027-02-11T13:00:00+02:00');
  await phone.page.reload();

  await beginMeal(phone, 'search');
  await phone.id('food-search').fill('family');
  await expect(phone.id('food-row').first()).toContainText('Logged yesterday');
  await phone.id('food-row').first().click();
  await saveMeal(phone, 640);
  await beginMeal(phone, 'search');
  await phone.id('food-search').fill('wedding');
  await expect(phone.id('food-row').first()).toContainText('15 January 2026');
  await phone.id('food-row').first().click();
  await saveMeal(phone, 1540);
});

test('لبن is milk on a phone in Egypt, and laban on one in Saudi Arabia', async ({
  newMember,
  phoneOf,
}) => {
  const member = await newMember();
  for (const [locale, drink] of [
    ['en-EG', /milk/i],
    ['en-SA', /laban/i],
  ] as const) {
    const phone = await phoneOf(member, {context: {locale}});
    await beginMeal(phone, 'search');
    await phone.id('food-search').fill('كوب لبن');
    await expect(phone.id('food-row').first()).toContainText(drink);
  }
});
