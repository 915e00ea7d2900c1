import {addDays} from '@wellness/core';
import {newEmail} from '../apps/server/test/client';
import {acceptDisclaimer, answerSetup} from './support/onboarding';
import {mood, water} from './support/records';
import {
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

/** Day 1 is a Monday. */
const day = (number: number) => addDays('2027-01-04', number - 1);

test('routine: an Arabic-speaking beginner over four weeks, with five days away', async ({
  server,
  newPhone,
}) => {
  test.slow();
  const member = await server.signIn(newEmail());
  await member.call('PATCH', '/account', {locale: 'ar'});
  const phone = await newPhone({locale: 'ar', now: clockAt(day(1))});
  const {t} = phone;
  const take = () => phone.id('take-suggestion').click();
  const wake = (number: number) => reopenAt(phone, day(number));
  const expectFinished = (step: string) =>
    expect(phone.id('finished-step')).toContainText(
      t(`routine:suggestions.${step}.done`),
    );

  /** Ordinary days, entered through the API: four cups, a mood and a lunch, and a better mood after a workout. */
  async function liveThrough(from: number, to: number, workoutDays: number[]) {
    const changes = daysBefore(day(to + 1), to - from + 1).flatMap(date => {
      const trained = workoutDays.map(day).includes(date);
      return [
        water({date, ml: 1000}),
        mood({date, mood: trained ? 5 : 3}),
        eaten(date, 'lunch', 'كشري', 560, 350),
        ...(trained ? finishedWorkout(date) : []),
      ];
    });
    expect((await member.sync(changes)).rejected).toEqual([]);
  }

  await test.step('day 1: one question, then a cup, a mood and a meal', async () => {
    await phone.signIn(member.user.email);
    await acceptDisclaimer(phone);
    await answerSetup(phone, {sex: 'female'});
    await phone.button('setup:start').click();
    await expect(phone.id('skip-pace')).toBeVisible();
    await phone.look('pace');
    await phone.row('routine:pace.starting.name').click();
    await expectSuggestion(phone, 'firstCup');
    await phone.look('day-1');

    await phone.id('add-cup').hover();
    const place = await phone.id('add-cup').boundingBox();
    await phone.id('add-cup').click({clickCount: 3, delay: 60});
    await expect(phone.id('water-card')).toContainText(
      t('water:cups', {count: 3}),
    );
    await expectFinished('firstCup');
    expect(await phone.id('add-cup').boundingBox()).toEqual(place);
    await expectSuggestion(phone, null);
    await phone.look('day-1-finished');

    await phone.openTab('Progress');
    await expect(phone.id('stage')).toContainText(
      t('progress:stage.firstSteps'),
    );
    await phone.look('day-1-progress');
    await phone.openTab('Today');
    await expectSuggestion(phone, 'firstMood');
    await take();
    await phone.look('mood-sheet');
    await phone.page.getByRole('dialog').getByRole('radio').nth(2).click();
    await expectFinished('firstMood');
    await phone.id('move-on').click();

    await expectSuggestion(phone, 'firstMeal');
    await take();
    await phone.id('meal-by-hand').click();
    await phone.field('meals:form.name').fill('فول');
    await phone.field('meals:fields.kcal').fill('٣٠٠');
    await phone.id('save-meal').click();
    await expectFinished('firstMeal');
    await expect(phone.id('finished-step')).toContainText(
      t('routine:guidance.noMore'),
    );
    await expect(phone.id('streak-card')).toContainText(
      t('progress:achievements.firstMeal'),
    );
    await lookAt(phone, 'streak-card', 'day-1-end');
  });

  await test.step('day 2: the warm-up is offered once, and starts with one tap', async () => {
    await wake(2);
    await expectSuggestion(phone, 'firstWorkout');
    await expect(phone.id('guidance')).toContainText(
      t('workouts:minutes', {count: 3}),
    );
    await expect(phone.id('start-workout')).toHaveCount(0);
    expect(
      await tapsUntil(
        phone,
        [phone.id('take-suggestion')],
        phone.button('workouts:player.pause'),
      ),
    ).toBe(1);
    await phone.back();
    await liveThrough(2, 2, [2]);
    await wake(2);
    await expectFinished('firstWorkout');
  });

  await test.step('day 3: one step for the day, and "Not now" ends it', async () => {
    await wake(3);
    await expectSuggestion(phone, 'dailyCup');
    await expect(phone.id('guidance')).toContainText(
      t('routine:guidance.makesARun', {count: 3}),
    );
    await lookAt(phone, 'guidance', 'day-3');
    await phone.id('put-off-suggestion').click();
    await expect(phone.id('guidance')).toHaveCount(0);
    await liveThrough(3, 3, []);
    await wake(4);
    await expectSuggestion(phone, 'dailyMood');
  });

  await test.step('day 5: choosing workout days makes day 6 a rest day', async () => {
    await liveThrough(4, 4, []);
    await wake(5);
    await expectSuggestion(phone, 'workoutDays');
    await take();
    await phone.look('workout-days');
    await phone.button('save').click();
    await expect(phone.id('start-workout')).toContainText(
      t('workouts:offer.today', {length: ''}),
    );
    await wake(6);
    await expect(phone.id('workout-rest')).toContainText(
      phone.formats.day(day(7), 'weekday'),
    );
  });

  await test.step('day 8: the first look back, though a meal was added to the day before joining', async () => {
    await liveThrough(5, 7, [5, 7]);
    await member.sync([eaten(day(0), 'dinner', 'فول', 300, 200)]);
    await wake(8);
    await expectSuggestion(phone, 'lookBack');
    await expect(phone.id('streak-card')).toContainText(
      t('progress:achievements.waterWeek', {total: 7}),
    );
    await expect(phone.id('streak-card')).toContainText(
      t('progress:streaks.longestYet'),
    );
    await lookAt(phone, 'guidance', 'day-8');
    await take();
    await expect(phone.id('date-range')).toHaveText(/٤.+١٠ يناير/);
    await expect(phone.id('look-back')).toContainText(
      t('progress:lookBack.wentWell.water', {
        when: t('progress:lookBack.everyDay'),
      }),
    );
    await expect(phone.id('idea')).toContainText(t('units.ml', {value: 950}));
    await phone.look('first-look-back');
    await phone.back();
    await expectSuggestion(phone, 'dailyCup');
  });

  await test.step('day 15: a welcome and one easy suggestion, with the longest streak kept', async () => {
    await liveThrough(8, 9, [9]);
    await wake(15);
    await expectSuggestion(phone, 'welcomeCup');
    await expect(phone.id('streak-card')).toHaveText(
      t('progress:streaks.fresh') +
        t('progress:streaks.best', {days: t('days', {count: 10})}),
    );
    await phone.look('day-15');
    await take();
    await expectFinished('welcomeCup');
    await phone.openTab('Progress');
    await expect(phone.id('stage')).toContainText(
      t('progress:stage.towardsRoutine', {done: 11, total: 21}),
    );
    await phone.look('day-15-progress');
    await phone.openTab('Today');
    await expect(phone.id('guidance')).toHaveCount(0);
  });

  await test.step('day 28: a routine, and the suggestions have retired', async () => {
    await liveThrough(16, 26, [16, 19, 21, 23]);
    await wake(27);
    await expectSuggestion(phone, 'settled');
    await lookAt(phone, 'guidance', 'day-27');
    await take();
    await expect(phone.id('stage')).toContainText(t('progress:stage.routine'));
    await expect(phone.id('achievement-tenWorkouts')).toContainText(
      t('progress:outOf', {done: 8, total: 10}),
    );
    await phone.look('achievements');
    await phone.back();

    await liveThrough(27, 27, []);
    await wake(28);
    await expect(phone.id('streak-card')).toContainText(
      t('progress:streaks.going', {
        habit: t('progress:habits.water'),
        count: 13,
      }),
    );
    await expect(phone.id('guidance')).toHaveCount(0);
    await phone.look('day-28');
  });

  await test.step('tapping the ticked "Just starting" starts nothing again', async () => {
    await phone.openTab('Profile');
    await phone.row('profile:routine').click();
    await phone.row('routine:pace.starting.name', 'radio').click();
    await phone.back();
    await phone.openTab('Progress');
    await phone.button('progress:achievements.title').click();
    await expect(phone.id('stage')).toContainText(
      t('progress:stage.logged', {count: 23}),
    );
  });
});

test('routine: the question can be skipped, and answered later in Profile', async ({
  newPhone,
}) => {
  const phone = await newPhone({now: clockAt(day(1))});
  await phone.signIn(newEmail());
  await acceptDisclaimer(phone);
  await answerSetup(phone);
  await phone.button('setup:start').click();
  await phone.look('pace');
  await phone.synced();
  await phone.page.reload();
  await phone.id('skip-pace').waitFor();
  await phone.setOffline(true);
  await phone.id('skip-pace').click();
  await expectSuggestion(phone, 'firstCup');
  await phone.look('day-1');
  await phone.id('put-off-suggestion').click();
  await expectSuggestion(phone, null);

  await phone.openTab('Profile');
  await phone.row('profile:routine').click();
  await phone.row('routine:pace.routine.name', 'radio').click();
  await phone.look('my-routine');
  await phone.button('routine:pace.bringBack').click();
  await phone.back();
  await phone.openTab('Today');
  await expectSuggestion(phone, 'workoutDays');
  await phone.look('regular-day-1');
});

test('routine: 20 days logged, 1 missed and 1 logged is a streak of 1, a best of 20 and a kept badge', async ({
  newMember,
  phoneOf,
}) => {
  const logged = [...daysBefore(day(21), 20), day(22)];
  const member = await newMember(logged.map(date => water({date})));
  const phone = await phoneOf(member, {now: clockAt(day(23), '07:00')});
  await expect(phone.id('streak-card')).toContainText('Water, day 1');
  await expect(phone.id('streak-card')).toContainText('6 of the last 7 days');
  await phone.id('streak-card').click();
  await expect(phone.id('current-streak')).toHaveText('1 day');
  await expect(phone.id('streak-water')).toContainText(
    'Longest streak: 20 days',
  );
  await phone.back();
  await phone.openTab('Progress');
  await phone.button('progress:achievements.title').click();
  await expect(phone.id('achievement-waterWeek')).toContainText('Earned');
  await expect
    .poll(() => recordsOf(member, 'achievement'))
    .toMatchObject([{code: 'waterWeek'}]);
});
