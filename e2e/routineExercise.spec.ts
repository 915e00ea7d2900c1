import {addDays} from '@wellness/core';
import {change, TODAY} from './support/records';
import {recordsOf, tapsUntil} from './support/routine';
import {expect, test} from './support/test';

const YESTERDAY = addDays(TODAY, -1);

for (const locale of ['en', 'ar'] as const) {
  test(`routine: exercise takes three taps, on any day, and can be corrected and deleted (${locale})`, async ({
    newMember,
    phoneOf,
  }) => {
    const member = await newMember([change('pace', {pace: 'routine'})]);
    const phone = await phoneOf(member, {locale});
    const {t, formats} = phone;
    const sport = (name: string) =>
      phone.role('radio', `activity:sports.${name}`);
    const minutes = phone.field('activity:exercise.minutes');
    const expectWeek = async (active: number, strength: number) => {
      await expect(phone.id('active-minutes')).toContainText(
        formats.number(active) + t('activity:active.of', {advised: 150}),
      );
      await expect(phone.id('strength-days')).toContainText(
        formats.number(strength) + t('activity:active.of', {advised: 2}),
      );
    };
    const calories = await phone.id('calorie-card').textContent();

    await test.step('a football match, offline, leaves the calorie target alone', async () => {
      await phone.setOffline(true);
      const taps = await tapsUntil(
        phone,
        [
          phone.button('activity:exercise.add'),
          sport('football'),
          phone.button('reports:counts.minutes', {count: 60}),
        ],
        phone
          .id('steps-card')
          .getByText(t('activity:shortMinutes', {count: 60})),
      );
      expect(taps).toBe(3);
      await expect(phone.id('calorie-card')).toHaveText(calories!);
      await phone.setOffline(false);
      await phone.look('exercise-today');
    });

    await test.step('yesterday’s card opens yesterday, where a mistake is named before it is saved', async () => {
      await phone.page.getByLabel(formats.day(YESTERDAY)).first().click();
      await phone.id('steps-card').click();
      await expect(phone.id('steps-today')).toContainText(
        formats.day(YESTERDAY),
      );
      await phone.id('day-exercise').getByRole('button').click();
      await minutes.fill(formats.editable(900));
      await phone.button('save').click();
      await expect(phone.text('rules.not_chosen')).toBeVisible();
      await expect(
        phone.text('rules.out_of_range', {min: 1, max: 720}),
      ).toBeVisible();
      await sport('walk').click();
      await minutes.fill(formats.editable(35));
      await phone.look('exercise-sheet');
      await phone.button('save').click();
      await expectWeek(35, 0);
    });

    await test.step('it is corrected, deleted and brought back', async () => {
      await phone.id('exercise-row').click();
      await sport('gym').click();
      await minutes.fill(formats.editable(50));
      await phone.button('save').click();
      await expectWeek(50, 1);
      await phone.look('exercise-day');
      await phone.id('exercise-row').click();
      await phone.button('delete').click();
      await expectWeek(0, 0);
      await phone.button('undo').last().click();
      await expectWeek(50, 1);
      await phone.back();
    });

    await test.step('it counts for the week and the streak, but not as a workout', async () => {
      await phone.openTab('Progress');
      await phone.button('reports:week.title').click();
      await expectWeek(110, 1);
      await phone.back();
      await phone.button('progress:streaks.title').click();
      await expect(phone.id('current-streak')).toHaveText(
        t('days', {count: 2}),
      );
      await phone.back();
      await phone.button('progress:achievements.title').click();
      await expect(phone.id('achievement-tenWorkouts')).toContainText(
        t('progress:outOf', {done: 0, total: 10}),
      );
      await phone.synced();
      const kept = await recordsOf(member, 'exercise');
      expect(
        kept.map(each => [each.date, each.sport, each.minutes]).sort(),
      ).toEqual([
        [YESTERDAY, 'gym', 50],
        [TODAY, 'football', 60],
      ]);
    });
  });
}
