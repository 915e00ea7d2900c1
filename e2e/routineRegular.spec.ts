import {addDays} from '@wellness/core';
import {change, mood, TODAY, water} from './support/records';
import {
  caloriesAt,
  clockAt,
  daysBefore,
  eaten,
  expectSuggestion,
  finishedWorkout,
  lookAt,
  recordsOf,
  reopenAt,
  tapsUntil,
} from './support/routine';
import {expect, test} from './support/test';

const YESTERDAY = addDays(TODAY, -1);

/** 420 kcal. */
const fourItemBreakfast = (date: string) => [
  eaten(date, 'breakfast', 'Boiled egg', 78, 50),
  eaten(date, 'breakfast', 'Baladi bread', 230, 90),
  eaten(date, 'breakfast', 'Labneh', 96, 60),
  eaten(date, 'breakfast', 'Cucumber', 16, 100),
];

const regularsHistory = () => [
  change('pace', {pace: 'routine'}),
  ...daysBefore(TODAY, 35).flatMap((date, index) => [
    water({date, ml: 2500}),
    mood({date}),
    ...fourItemBreakfast(date),
    index % 3
      ? eaten(
          date,
          'lunch',
          'Chicken and rice',
          ...(date === YESTERDAY ? [600, 400] : [450, 300]),
        )
      : eaten(date, 'lunch', 'Lentil soup', 280, 350),
    eaten(date, 'dinner', 'Grilled fish with tahini and green salad', 390, 320),
  ]),
  ...finishedWorkout(addDays(TODAY, -2)),
];

test('routine: an English-speaking regular on two devices', async ({
  newMember,
  phoneOf,
}) => {
  test.slow();
  const member = await newMember(regularsHistory());
  const phone = await phoneOf(member);
  const other = await phoneOf(member, {now: clockAt(TODAY, '20:00')});
  const addMeal = phone.id('add-meal');

  await test.step('water and mood take one tap; a usual meal and a whole breakfast take two', async () => {
    await expectSuggestion(phone, 'lookBack');
    await phone.look('regular');
    const oneCup = phone.id('water-card').getByText('1 cup');
    expect(await tapsUntil(phone, [phone.id('add-cup')], oneCup)).toBe(1);
    const chosenFace = phone
      .id('mood-card')
      .getByRole('radio', {checked: true});
    expect(
      await tapsUntil(phone, [phone.role('radio', 'moods.4')], chosenFace),
    ).toBe(1);

    // The first usual meal at lunchtime is the most frequent lunch, at its latest portion.
    expect(
      await tapsUntil(
        phone,
        [addMeal, phone.id('quick-usual').first()],
        caloriesAt(phone, 600),
      ),
    ).toBe(2);
    await expect(phone.id('toast')).toContainText(
      'Lunch: added Chicken and rice',
    );
    const breakfast = phone
      .id('quick-yesterday')
      .filter({hasText: 'Breakfast'});
    expect(
      await tapsUntil(phone, [addMeal, breakfast], caloriesAt(phone, 1020)),
    ).toBe(2);
    await expect(phone.id('toast')).toContainText('Breakfast');
    await phone.button('undo').click();
    await expect(caloriesAt(phone, 600)).toBeVisible();
  });

  await test.step('a favourite, workout days and an answered look back are saved offline', async () => {
    await phone.setOffline(true);
    await phone.id('calorie-card').click();
    await phone
      .button('mealList:favourites.add', {name: 'Chicken and rice'})
      .click();
    await phone.back();
    await phone.id('take-suggestion').click();
    await expect(phone.id('goal-idea')).toContainText('about 2,500 ml');
    await phone.look('look-back');
    await phone.button('progress:goals.keep', {value: 2000}).click();
    await expect(phone.id('goal-idea')).toHaveCount(0);
    await phone.button('done').click();
    await expectSuggestion(phone, null);

    await phone.openTab('Workouts');
    await phone.button('workouts:week.choose').click();
    for (const name of ['Sunday', 'Monday'])
      await phone.page.getByRole('checkbox', {name}).click();
    await phone.button('save').click();
    await expect(phone.id('workout-day-done')).toHaveAccessibleName(
      'Monday: workout done',
    );
    await expect(phone.id('workout-day-planned')).toHaveCount(2);
    await expect(phone.id('workout-day-rest')).toHaveCount(4);
    await phone.setOffline(false);
    await phone.look('workout-week');
  });

  await test.step('the next workout starts with one tap, and is left unfinished', async () => {
    await phone.openTab('Today');
    expect(
      await tapsUntil(
        phone,
        [phone.id('start-workout')],
        phone.button('workouts:player.pause'),
      ),
    ).toBe(1);
    await expect(
      phone.role('progressbar', 'workouts:player.progress'),
    ).not.toHaveAttribute('aria-valuenow', '0');
    await phone.back();
    await expect(phone.id('start-workout')).toContainText('Carry on');
    await lookAt(phone, 'streak-card', 'regular-end');
    await phone.synced();
  });

  await test.step('the other device has all of it, and ranks dinner first in the evening', async () => {
    await reopenAt(other, TODAY, '20:10');
    await expect(other.id('start-workout')).toContainText('Carry on');
    await expectSuggestion(other, null);
    await other.id('add-meal').click();
    await expect(other.id('quick-usual').first()).toContainText('Grilled fish');
    await expect(other.id('quick-favourites')).toHaveText(
      'Chicken and rice600 kcal, 400 g',
    );
    await other.look('quick-meals');
    await other.id('quick-favourites').click();
    await expect(caloriesAt(other, 1200)).toBeVisible();

    await reopenAt(other, addDays(TODAY, 1));
    await expect(other.id('workout-rest')).toContainText('Friday');
    await other.id('streak-card').click();
    await expect(other.id('streak-water')).toContainText('36 days');
    await expect(other.id('look-back')).toContainText(
      'You logged water every day',
    );
    await expect(other.id('goal-idea')).toHaveCount(0);
    await other.look('regular-progress');
    await lookAt(other, 'achievement-season1', 'achievements');
  });
});

test('routine: yesterday’s four-item breakfast, repeated offline with a double tap, is four new records', async ({
  newMember,
  phoneOf,
}) => {
  const member = await newMember(fourItemBreakfast(YESTERDAY));
  const originals = await recordsOf(member, 'meal');
  const phone = await phoneOf(member);
  await phone.setOffline(true);
  await phone.id('add-meal').click();
  await phone.id('quick-yesterday').dblclick();
  await expect(phone.id('toast')).toBeVisible();
  await expect(phone.id('eaten')).toHaveText('420');
  await phone.setOffline(false);
  await phone.synced();

  const meals = await recordsOf(member, 'meal');
  const foodsOn = (day: string) =>
    meals
      .filter(({date}) => date === day)
      .map(({mealType, name, kcal, grams}) => [mealType, name, kcal, grams])
      .sort();
  expect(new Set(meals.map(({id}) => id)).size).toBe(8);
  expect(foodsOn(TODAY)).toEqual(foodsOn(YESTERDAY));
  expect(meals.filter(({date}) => date === YESTERDAY)).toEqual(originals);
});
