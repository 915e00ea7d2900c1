import {LOCALES} from '@wellness/core';
import {
  amountIn,
  beginMeal,
  chooseUnit,
  estimateOf,
  expectFigures,
  fillMeal,
  foodName,
  saveMeal,
  sendPhoto,
  standInAnalyser,
  test,
} from './support/meals';
import type {Phone} from './support/Phone';
import {expect} from './support/test';

const expectTotal = (phone: Phone, value: number) =>
  expect(phone.id('plate-total')).toHaveText(
    phone.t('meals:result.about', {value}),
  );

for (const locale of LOCALES) {
  test(`a camera photo becomes an estimate whose corrections stay as typed (${locale})`, async ({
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

    await expectTotal(phone, 560);
    await expect(phone.text('meals:result.byAi')).toBeVisible();
    await expect(phone.id('meal-name')).toHaveValue(
      foodName('koshari', locale),
    );
    await expect(phone.role('radio', 'mealTypes.lunch')).toBeChecked();
    expect(await stream.evaluate((camera: any) => camera.active)).toBe(false);
    await phone.look('estimate');

    const {editable} = phone.formats;
    await fillMeal(phone, {
      name: 'كشري البيت',
      kcal: editable(600),
      grams: editable(300),
    });
    await expectFigures(phone, {kcal: 600, grams: 300, proteinG: 15});
    await expect(phone.id('plate-range')).toBeHidden();
    await phone.look('estimate-typed');

    async function choose(name: string) {
      await phone.id('open-food').click();
      await phone.id('alternative').filter({hasText: name}).click();
    }
    await choose(foodName('lentils', locale));
    await expectFigures(phone, {kcal: 390, grams: 300});
    await choose('كشري البيت');
    await phone.id('open-food').click();
    await phone.look('food-page');
    await phone.back();
    await saveMeal(phone, 600);
    expect(await kept()).toMatchObject([
      {
        name: 'كشري البيت',
        kcal: 600,
        grams: 300,
        source: 'photo',
        foodId: 'koshari',
      },
    ]);
  });

  test(`a plate is corrected in place, saved, and reopened whole (${locale})`, async ({
    newDiner,
  }) => {
    const {phone, kept} = await newDiner({locale});
    await standInAnalyser(
      phone,
      estimateOf(locale, ['koshari', 'salad', 'bread'], {unsure: true}),
    );
    await sendPhoto(phone);
    await expectTotal(phone, 805);
    await phone.look('plate');
    const [frame, mark] = await Promise.all(
      ['marked-photo', 'photo-mark'].map(id =>
        phone.id(id).first().boundingBox(),
      ),
    );
    expect((mark!.x + mark!.width / 2 - frame!.x) / frame!.width).toBeCloseTo(
      0.25,
    );

    const row = (place: number) => phone.id('plate-item').nth(place);
    await phone.button('meals:plate.notThere').click();
    await phone.id('remove-food').last().click();
    await expect(phone.id('photo-mark')).toHaveCount(1);
    await phone.look('plate-removed');
    await phone.id('put-back').last().click();
    await phone.id('put-back').click();
    await phone.id('alternative').first().click();
    await row(2).getByTestId('amount-less').click();
    await phone.id('maybe').click();
    await expect(phone.id('photo-mark')).toHaveCount(4);
    await expectTotal(phone, 653);
    await expect(phone.id('plate-range')).toHaveText(
      phone.t('meals:result.likely', {min: 490, max: 820}),
    );

    await phone.id('add-food').click();
    await phone.back();
    await phone.id('add-food').click();
    await phone.page.getByRole('textbox').fill('تمر');
    await phone.id('food-row').first().click();
    await row(4).getByTestId('open-food').click();
    await fillMeal(phone, {kcal: '47'});
    await phone.id('food-done').click();
    await phone.look('plate-corrected');
    await saveMeal(phone, 700);

    await phone.id('eaten').click();
    await phone.id('meal-actions').click();
    await phone.row('mealList:plate.edit').click();
    await expect(row(2)).toContainText(amountIn(phone, 0.5, 'loaf'));
    await row(2).getByTestId('amount-more').click();
    await row(1).getByTestId('open-food').click();
    await phone.button('meals:plate.remove').click();
    await phone.look('plate-reopened');
    await saveMeal(phone, 792);

    const meals = (await kept())
      .filter(meal => meal.name)
      .sort((a, b) => a.createdAt.localeCompare(b.createdAt));
    expect(meals.map(({kcal}) => kcal)).toEqual([420, 225, 100, 47]);
    expect(new Set(meals.map(({plateId}) => plateId)).size).toBe(1);
  });

  test(`a label opens its own form, with the photo in view while it is typed (${locale})`, async ({
    newDiner,
  }) => {
    const {phone, kept} = await newDiner({locale});
    await standInAnalyser(phone, {seen: 'label'});
    await sendPhoto(phone);
    await expect(phone.text('meals:label.seen')).toBeVisible();
    await phone.look('label');
    await phone.role('radio', 'meals:label.bases.serving').click();
    await phone.role('radio', 'meals:label.units.kJ').click();
    await phone.id('label-kcal').fill('٨٣٧');
    await phone.id('label-fatG').fill('9,5');
    await fillMeal(phone, {name: 'Oat bar'});
    await phone.id('save-meal').click();
    await expect(phone.text('rules.required')).toBeInViewport();

    await phone.id('label-servingGrams').fill('40');
    await chooseUnit(phone, 'g');
    await fillMeal(phone, {grams: '60'});
    await expect(phone.id('label-photo')).toBeInViewport({ratio: 0.99});
    await phone.look('label-amount');
    await saveMeal(phone, 300);
    expect(await kept()).toMatchObject([
      {name: 'Oat bar', grams: 60, fatG: 14.3},
    ]);
  });
}

test('a shared tray asks how much was eaten, and the next photo has learnt the dish and the amount', async ({
  newDiner,
}) => {
  const {phone} = await newDiner();
  const tray: any = estimateOf('en', ['koshari'], {
    wholeGrams: 2000,
    unsure: true,
    chance: 0.5,
  });
  tray.items[0].alternatives[0].chance = 0.3;
  await standInAnalyser(phone, tray);
  await sendPhoto(phone);
  await expect(phone.text('meals:shared.question')).toBeVisible();
  await phone.look('shared');
  await phone.role('radio', 'meals:shared.quarter').click();
  await expectTotal(phone, 800);
  await phone.id('alternative').first().click();
  await saveMeal(phone, 700);

  await sendPhoto(phone);
  await expect(phone.id('meal-name')).toHaveValue('Mujaddara');
  await expectTotal(phone, 420);
  await phone.look('learnt');
  await phone.id('usual-amount').click();
  await saveMeal(phone, 1400);
});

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
