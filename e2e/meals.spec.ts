import {LOCALES} from '@wellness/core';
import {beginMeal, fillMeal, saveMeal, test} from './support/meals';
import {TODAY} from './support/records';
import {expect} from './support/test';

const TYPED = {
  en: {kcal: '1,200', fatG: '12,5', saved: 1200},
  ar: {kcal: '١٬٢٥٠', fatG: '١٢٫٥', saved: 1250},
};

for (const locale of LOCALES) {
  test(`acceptance 4: saving a 450 kcal meal shows 450 on Home at once (${locale})`, async ({
    newDiner,
  }) => {
    const {phone} = await newDiner({locale});
    await expect(phone.id('eaten')).toHaveText(phone.formats.number(0));
    await phone.page.route('**/sync', () => {});
    await beginMeal(phone, 'hand');
    await phone.look('manual');
    await fillMeal(phone, {name: 'كشري', kcal: phone.formats.editable(450)});
    await saveMeal(phone, 450);
  });

  test(`acceptance 11: offline, water and mood are logged, Photo shows the banner, and all syncs later (${locale})`, async ({
    newDiner,
  }) => {
    const {phone, kept} = await newDiner({locale});
    await phone.setOffline(true);
    await phone.id('add-cup').click();
    await expect(phone.id('water-card')).toContainText(
      phone.t('water:totalAndLeft', {total: 250, left: 1750}),
    );
    const good = phone.id('mood-card').getByRole('radio').nth(3);
    await good.click();
    await expect(good).toBeChecked();

    await beginMeal(phone, 'photo');
    await expect(phone.id('offline-banner')).toHaveText(
      phone.t('mealList:sheet.offline'),
    );
    await phone.look('meal-sheet-offline');
    await phone.id('meal-by-search').click();
    await expect(phone.id('offline-banner')).toHaveText(
      phone.t('foods:search.offline'),
    );
    await phone.look('search-offline');
    await phone.button('meals:ways.manual').click();
    await fillMeal(phone, {name: 'فول', kcal: '300'});
    await saveMeal(phone, 300);

    await phone.setOffline(false);
    expect(await kept('water')).toMatchObject([{ml: 250}]);
    expect(await kept('mood')).toMatchObject([{mood: 4}]);
    expect(await kept()).toMatchObject([{name: 'فول', kcal: 300}]);
  });

  test(`numbers are read as typed, mistakes are named, and six taps with a lost reply save one meal (${locale})`, async ({
    newDiner,
  }) => {
    const {phone, kept} = await newDiner({locale});
    const {saved, ...typed} = TYPED[locale];
    await beginMeal(phone, 'hand');
    await fillMeal(phone, {kcal: '5001', proteinG: 'x'});
    await phone.id('save-meal').click();
    await expect(phone.text('rules.required')).toBeVisible();
    await expect(
      phone.text('rules.out_of_range', {min: 0, max: 5000}),
    ).toBeVisible();
    await expect(
      phone.text('rules.not_a_number', {min: 0, max: 500}),
    ).toBeVisible();
    await phone.look('manual-mistakes');

    await phone.back();
    await phone.button('leave.stay').click();
    await expect(phone.id('meal-kcal')).toHaveValue('5001');

    await fillMeal(phone, {...typed, name: ' <b>Feast</b> ', proteinG: ''});
    await phone.page.route(
      '**/sync',
      route => route.fetch().then(() => route.abort()),
      {times: 1},
    );
    await phone.id('save-meal').evaluate((button: any) => {
      for (let tap = 0; tap < 6; tap++) button.click();
    });
    await expect(phone.id('eaten')).toHaveText(phone.formats.number(saved));
    expect(await kept()).toMatchObject([
      {
        name: '<b>Feast</b>',
        kcal: saved,
        proteinG: 0,
        fatG: 12.5,
        grams: null,
        source: 'manual',
        mealType: 'lunch',
      },
    ]);
  });

  test(`a meal added on a past day goes to that day (${locale})`, async ({
    newDiner,
  }) => {
    const {phone, kept} = await newDiner({
      locale,
      now: '2027-02-11T09:00:00+02:00',
    });
    const day = phone.formats.day(TODAY);
    await phone.page.getByRole('radio', {name: day}).click();
    await beginMeal(phone, 'hand');
    await expect(phone.id('meal-day')).toHaveText(
      phone.t('meals:day.yesterday'),
    );
    await fillMeal(phone, {name: 'Dates', kcal: '200'});
    await saveMeal(phone, 200);
    await phone.button('today:backToToday').click();
    await expect(phone.id('eaten')).toHaveText(phone.formats.number(0));
    expect(await kept()).toMatchObject([{date: TODAY, kcal: 200}]);
  });
}
