import {addDays, LOCALES} from '@wellness/core';
import {chooseFor, deleteMeal, plate} from './support/mealList';
import {beginMeal, fillMeal, saveMeal, test} from './support/meals';
import {change, meal, TODAY} from './support/records';
import {expect} from './support/test';
import {tapAgain} from './support/thumb';

const YESTERDAY = addDays(TODAY, -1);
const NAMES = {
  en: ['Ful medames', 'Baladi bread', 'Tea with milk', 'Koshari', 'Dates'],
  ar: ['فول مدمس', 'خبز بلدي', 'شاي بالحليب', 'كشري', 'تمر'],
};

for (const locale of LOCALES) {
  const [ful, bread, tea, koshari, dates] = NAMES[locale];
  /** 600 kcal. */
  const breakfast = () =>
    plate({[ful]: 300, [bread]: 230, [tea]: 70}, {mealType: 'breakfast'});

  test(`a plate is one row, and is starred, repeated, moved and deleted whole (${locale})`, async ({
    newDiner,
  }) => {
    const {phone} = await newDiner({locale, changes: breakfast()});
    const eaten = (kcal: number) =>
      expect(phone.id('eaten')).toHaveText(phone.formats.number(kcal));
    await phone.id('eaten').click();
    await phone.id('meal-row').getByText(ful).click();
    await expect(phone.id('plate-food')).toContainText([ful, bread, tea]);
    await phone.id('favourite').click();
    await phone.look('plate-open');
    await phone.id('plate-food').last().click();
    await fillMeal(phone, {kcal: '170'});
    await saveMeal(phone, 700);

    await phone.id('meal-actions').click();
    await phone.look('plate-actions');
    await phone.row('mealList:plate.repeat').click();
    await eaten(1400);
    await expect(phone.id('meals-lunch').getByTestId('meal-row')).toHaveCount(
      1,
    );

    await chooseFor(phone, ful, 'mealList:plate.move');
    await phone.page
      .getByRole('radio', {name: phone.formats.day(YESTERDAY)})
      .click();
    await phone.role('radio', 'mealTypes.dinner').click();
    await phone.look('plate-move');
    await phone.button('mealList:move.confirm').click();
    await eaten(700);
    await deleteMeal(phone, ful);
    await eaten(0);

    await phone.id('add-meal').click();
    await expect(phone.id('quick-yesterday')).toContainText(
      phone.t('mealTypes.dinner'),
    );
    await phone.look('quick-meals');
    await phone.id('quick-favourites').click();
    await eaten(600);
    await expect(phone.id('meal-row')).toHaveCount(1);
  });

  test(`Today shows four meals with "Add a meal" in view, and two deletes can both be undone (${locale})`, async ({
    newMember,
    phoneOf,
  }) => {
    const member = await newMember([
      ...breakfast(),
      meal({name: koshari, grams: 350}),
      meal({name: bread, kcal: 230, mealType: 'dinner'}),
      meal({name: dates, kcal: 120, mealType: 'snack'}),
    ]);
    const viewport = {width: 390, height: 844};
    const phone = await phoneOf(member, {locale, context: {viewport}});
    const eaten = (kcal: number) =>
      expect(phone.id('eaten')).toHaveText(phone.formats.number(kcal));
    await expect(phone.id('meals-in-brief')).toContainText(dates);
    await phone.look('today-four-meals');
    const button = (await phone.id('add-meal').boundingBox())!;
    const tabs = (await phone.page.getByRole('tablist').boundingBox())!;
    expect.soft(button.y + button.height).toBeLessThan(tabs.y);

    await phone.id('eaten').click();
    await phone.look('meals');
    const row = phone.id('meal-row').filter({hasText: koshari});
    await row.scrollIntoViewIfNeeded();
    const {x, y, width, height} = (await row.boundingBox())!;
    const {mouse} = phone.page;
    await mouse.move(x + width / 2, y + height / 2);
    await mouse.down();
    const distance = locale === 'ar' ? 130 : -130;
    await mouse.move(x + width / 2 + distance, y + height / 2, {steps: 10});
    await mouse.up();
    await eaten(950);
    await deleteMeal(phone, ful);
    await tapAgain(phone.page);
    await eaten(350);
    await phone.button('undo').first().click();
    await phone.button('undo').click();
    await eaten(1400);
    await phone.synced();
    expect((await member.pullAll()).filter(({deleted}) => deleted)).toEqual([]);
  });
}

test('routine: a usual meal and "Same as yesterday" take two taps, offline too', async ({
  newDiner,
}) => {
  const lunch = (daysAgo: number, kcal: number) =>
    meal({name: 'Chicken and rice', date: addDays(TODAY, -daysAgo), kcal});
  const {phone} = await newDiner({
    changes: [
      lunch(3, 450),
      lunch(2, 600),
      ...plate(
        {Ful: 300, Bread: 230, Tea: 70},
        {date: YESTERDAY, mealType: 'breakfast'},
      ),
      meal({name: 'Ful', kcal: 300, mealType: 'breakfast'}),
    ],
  });
  await phone.setOffline(true);
  await phone.id('add-meal').click();
  await phone.id('quick-yesterday').click();
  await expect(phone.id('toast')).toContainText('Breakfast: added Bread, Tea');
  await expect(phone.id('eaten')).toHaveText('600');

  await phone.id('add-meal').click();
  await expect(phone.id('quick-yesterday')).toHaveCount(0);
  await phone.id('quick-usual').first().click();
  await expect(phone.id('eaten')).toHaveText('1,200');
  await phone.button('undo').last().click();
  await expect(phone.id('eaten')).toHaveText('600');
});

test('a second portion is a second favourite, beside one from the first release in the other language', async ({
  newDiner,
}) => {
  const koshari = {source: 'search', proteinG: 20, carbsG: 90, fatG: 14};
  const {phone} = await newDiner({
    changes: [
      change('favourite', {...koshari, name: 'كشري', grams: 280, kcal: 440}),
      meal({...koshari, name: 'Koshari', grams: 440, kcal: 690}),
    ],
  });
  await phone.id('eaten').click();
  await phone.id('favourite').click();
  await phone.id('add-meal').click();
  await expect(phone.id('quick-favourites')).toHaveText([
    /^Koshari440 g/,
    /^Koshari280 g/,
  ]);
  await phone.id('quick-favourites').last().click();
  await expect(phone.id('eaten')).toHaveText('1,130');
  const stars = phone.button('mealList:favourites.remove', {name: 'Koshari'});
  await expect(stars).toHaveCount(2);

  await phone.row('foods:own.title').click();
  await phone.id('favourite').first().click();
  await expect(phone.id('favourite')).toHaveCount(1);
});

test('the meals list and a search left open overnight, or for hours on a past day, log to today', async ({
  newDiner,
}) => {
  const {phone, kept} = await newDiner({changes: [meal()]});
  await phone.id('eaten').click();
  await beginMeal(phone, 'search');
  await phone.resumeAt('2027-02-11T08:00:00+02:00');
  await phone.id('food-row').click();
  await saveMeal(phone, 450);
  const heading = phone.page.getByRole('heading').first();
  await expect(heading).toHaveText('Thursday 11 February');

  await phone.back();
  await phone.page.getByRole('radio', {name: 'Tuesday 9 February'}).click();
  await phone.id('eaten').click();
  await expect(heading).toHaveText('Tuesday 9 February');
  await phone.resumeAt('2027-02-11T13:00:00+02:00');
  await beginMeal(phone, 'hand');
  await fillMeal(phone, {name: 'Soup', kcal: '200'});
  await saveMeal(phone, 650);
  expect((await kept()).map(({date}) => date)).toEqual([
    TODAY,
    '2027-02-11',
    '2027-02-11',
  ]);
});
