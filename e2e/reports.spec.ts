import {DEVICES, deviceTest} from './support/deviceTest';
import {change, meal, mood, profile, water} from './support/records';
import {expect} from './support/test';

const on = (day: string) => ({date: `2027-${day}`});
const workout = (day: string, durationSec: number) =>
  change('workoutCompletion', {...on(day), workoutId: 'any', durationSec});

const diary = () => [
  profile(),
  profile({...on('01-15'), goal: 'lose', waterGoalMl: 2500, stepGoal: 9000}),
  meal({...on('01-03'), kcal: 1200}),
  meal({...on('01-03'), kcal: 900}),
  meal({...on('01-14'), kcal: 2900}),
  meal({...on('01-15'), kcal: 1700}),
  meal({...on('01-31'), kcal: 2100}),
  water({...on('01-14'), ml: 2000}),
  water({...on('01-15'), ml: 2000}),
  water({...on('01-20'), ml: 500}),
  mood({...on('01-05'), mood: 2}),
  mood({...on('01-25'), mood: 4}),
  workout('01-09', 300),
  workout('01-09', 420),
  workout('01-22', 600),

  meal({...on('02-03'), kcal: 4000}),
  meal({...on('02-04'), kcal: 2400, proteinG: 110}),
  meal({...on('02-07'), kcal: 2000, proteinG: 90}),
  meal({...on('02-10'), kcal: 1300}),
  water({...on('02-04'), ml: 2500}),
  water({...on('02-05'), ml: 1000}),
  mood({...on('02-06'), mood: 3}),
  mood({...on('02-09'), mood: 5}),
  workout('02-08', 480),
  change('weighIn', {...on('02-09'), weightKg: 80}),
];
const totals = {
  '2027-01-14': 8500,
  '2027-01-16': 8700,
  '2027-02-08': 12_400,
  '2027-02-09': 10_100,
  '2027-02-10': 4200,
};

for (const {os, locale} of DEVICES) {
  deviceTest(
    `reports average the finished days that were logged, each against the goals that held then (${os}, ${locale})`,
    async ({newMember, deviceOf}) => {
      const phone = await deviceOf(await newMember(diary()), {
        os,
        locale,
        health: {totals},
      });
      await phone.id('steps-card').click();
      await phone.button('activity:unasked.action').click();
      await phone.back();
      await phone.openTab('Progress');

      const {t} = phone;
      const days = (count: number) => t('reports:counts.days', {count});
      const reached = (count: number, of: number) =>
        t('reports:notes.reached', {days: days(of), reached: days(count)});
      async function expectFigures(card: string, figures: object) {
        for (const [measure, parts] of Object.entries(figures))
          for (const part of parts)
            await expect(
              phone.id(card).getByTestId(`report-${measure}`),
            ).toContainText(
              typeof part === 'number' ? phone.formats.number(part) : part,
            );
        await phone.look(card);
      }

      await expect(phone.id('brief-calories')).toContainText(
        phone.formats.number(2200),
      );
      await phone.button('reports:week.title').click();
      await expectFigures('weekly-report', {
        calories: [2200, days(2), 2259],
        protein: [100, days(2), 113],
        water: [1750, reached(1, 2)],
        steps: [11_250, reached(2, 2)],
        mood: [t('moods.4')],
        activeMinutes: [t('reports:counts.minutes', {count: 8})],
      });
      await expect(phone.id('weight-change')).toContainText(
        phone.formats.number(80),
      );
      // Water is on the week's first two days, so its bars are where reading starts.
      const waterBars = await phone
        .id('report-water')
        .getByTestId('bars')
        .boundingBox();
      expect(waterBars!.x > 180).toBe(locale === 'ar');

      await phone.back();
      await phone.button('reports:month.title').click();
      await phone.button('earlierMonth').click();
      await expectFigures('monthly-summary', {
        calories: [2200, days(4), 2509],
        water: [1500, reached(1, 3)],
        steps: [8600, reached(1, 2)],
        mood: [t('moods.3')],
        activeMinutes: [t('reports:counts.workouts', {count: 3}), 22, days(2)],
      });

      await expect(phone.id('weight-change')).toBeVisible();

      await phone.button('earlierMonth').hover();
      const arrow = await phone.button('earlierMonth').boundingBox();
      await phone.button('earlierMonth').click();
      await expect(phone.text('reports:month.empty')).toBeVisible();
      const {y} = (await phone.button('earlierMonth').boundingBox())!;
      expect(
        Math.abs(y - arrow!.y),
        'the arrow stays under the finger',
      ).toBeLessThan(arrow!.height / 2);
      await phone.look('month-empty');
    },
  );
}
