import {addDays} from '@wellness/core';
import {change, mood, TODAY, water} from './support/records';
import {
  clockAt,
  daysBefore,
  expectSuggestion,
  finishedWorkout,
  lookAt,
  reopenAt,
  tapsUntil,
} from './support/routine';
import {expect, test} from './support/test';

const regularsHistory = () => [
  change('pace', {pace: 'routine'}),
  ...daysBefore(TODAY, 35).flatMap(date => [
    water({date, ml: 2500}),
    mood({date}),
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

  await test.step('water and mood take one tap', async () => {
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
  });

  await test.step('workout days and an answered look back are saved offline', async () => {
    await phone.setOffline(true);
    await phone.id('take-suggestion').click();
    await expect(phone.id('idea')).toContainText('about 2,500 ml');
    await phone.button('ideas:decline').click();
    await phone.back();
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

  await test.step('the other device has all of it', async () => {
    await reopenAt(other, TODAY, '20:10');
    await expect(other.id('start-workout')).toContainText('Carry on');
    await expectSuggestion(other, null);

    await reopenAt(other, addDays(TODAY, 1));
    await expect(other.id('workout-rest')).toContainText('Friday');
    await other.id('streak-card').click();
    await expect(other.id('streak-water')).toContainText('36 days');
    await other.look('streaks');
    await other.back();
    await other.openTab('Progress');
    await other.id('open-look-back').click();
    await expect(other.id('look-back')).toContainText(
      'You logged water every day',
    );
    await expect(other.text('ideas:declined')).toBeVisible();
  });
});
