import {LOCALES} from '@wellness/core';
import {
  beginMeal,
  estimateOf,
  expectFigures,
  fillMeal,
  foodName,
  saveMeal,
  sendPhoto,
  standInAnalyser,
  test,
} from './support/meals';
import {expect} from './support/test';

for (const locale of LOCALES) {
  test(`a camera photo becomes an estimate whose corrections scale and are saved (${locale})`, async ({
    newDiner,
  }) => {
    const {phone, kept} = await newDiner({locale, consent: false});
    await phone.page.context().grantPermissions(['camera']);
    await standInAnalyser(phone, estimateOf(locale));
    await beginMeal(phone, 'photo');
    await phone.button('privacy:ask.agree').click();
    await expect(phone.button('meals:camera.shoot')).toBeEnabled();
    const stream = await phone.page.evaluateHandle(
      'document.querySelector("video").srcObject',
    );
    await phone.look('camera');
    await phone.button('meals:camera.shoot').click();

    const name = phone.field('meals:form.estimatedName');
    await expect(name).toHaveValue(foodName('koshari', locale));
    await expectFigures(phone, {kcal: 560, grams: 350});
    await expect(phone.text('meals:origin.recipe')).toBeVisible();
    await expect(phone.role('radio', 'mealTypes.lunch')).toBeChecked();
    expect(await stream.evaluate((camera: any) => camera.active)).toBe(false);
    await phone.look('estimate');

    const chip = (id: 'koshari' | 'mujaddara') =>
      phone.page.getByRole('button', {name: foodName(id, locale), exact: true});
    await fillMeal(phone, {kcal: '700'});
    await phone.role('radio', 'meals:amount.half').click();
    await expectFigures(phone, {kcal: 350, grams: 175, proteinG: 8.8});
    await chip('mujaddara').click();
    await expect(name).toHaveValue(foodName('mujaddara', locale));
    await expectFigures(phone, {kcal: 210, grams: 150});
    await chip('koshari').click();

    await fillMeal(phone, {name: 'كشري البيت', fatG: '9'});
    await saveMeal(phone, 350);
    expect(await kept()).toMatchObject([
      {name: 'كشري البيت', kcal: 350, fatG: 9, grams: 175, source: 'photo'},
    ]);
  });

  test(`a plate's items are removed, put back and added to, and each is saved (${locale})`, async ({
    newDiner,
  }) => {
    const {phone, kept} = await newDiner({locale});
    await standInAnalyser(
      phone,
      estimateOf(locale, ['koshari', 'salad', 'bread']),
    );
    await sendPhoto(phone);
    const expectTotal = (value: number) =>
      expect(phone.id('plate-total')).toHaveText(
        phone.t('units.kcal', {value}),
      );
    await expectTotal(805);
    await phone.look('plate');

    const [salad, bread] = [
      foodName('salad', locale),
      foodName('bread', locale),
    ];
    await phone.button('meals:plate.remove', {name: bread}).click();
    await phone.button('meals:plate.remove', {name: salad}).click();
    await phone.button('meals:plate.putBack', {name: salad}).click();
    await phone.page.getByRole('radio', {name: salad}).click();
    await fillMeal(phone, {grams: '200'});
    await expectTotal(600);

    await phone.button('meals:plate.add').click();
    await phone.back();
    await expectTotal(600);
    await phone.button('meals:plate.add').click();
    await phone.button('foods:search.examples.dates').click();
    await phone.id('food-row').first().click();
    await fillMeal(phone, {kcal: '100'});
    await phone.look('plate-side');
    await saveMeal(phone, 700);

    const meals = (await kept()).sort((a, b) =>
      a.createdAt.localeCompare(b.createdAt),
    );
    expect(meals).toMatchObject([
      {kcal: 560, source: 'photo'},
      {kcal: 40, source: 'photo', name: salad},
      {kcal: 100, source: 'search'},
    ]);
  });

  test(`an unsure model asks which dish it is before anything can be saved (${locale})`, async ({
    newDiner,
  }) => {
    const {phone} = await newDiner({locale});
    await standInAnalyser(phone, estimateOf(locale, ['koshari'], true));
    await sendPhoto(phone);
    await expect(phone.text('meals:unsure.title')).toBeVisible();
    await expect(phone.id('save-meal')).toBeHidden();
    await phone.look('unsure');
    await phone.id('food-row').nth(1).click();
    await expect(phone.id('meal-name')).toHaveValue(
      foodName('mujaddara', locale),
    );
    await saveMeal(phone, 420);
  });
}

test('a reply with only a name and figures fills the form, and leaving it asks first', async ({
  newDiner,
}) => {
  const {phone, kept} = await newDiner();
  await standInAnalyser(phone, {
    name: 'Stew',
    kcal: 450,
    proteinG: 20,
    carbsG: 40,
    fatG: 15,
  });
  await sendPhoto(phone);
  await expectFigures(phone, {kcal: 450, proteinG: 20, carbsG: 40, fatG: 15});
  await phone.back();
  await phone.button('leave.discard').click();
  await expect(phone.id('eaten')).toHaveText('0');
  expect(await kept()).toEqual([]);
});
