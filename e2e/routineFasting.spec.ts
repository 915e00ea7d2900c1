import {addDays} from '@wellness/core';
import {change, mood, water} from './support/records';
import {
  caloriesAt,
  clockAt,
  daysBefore,
  eaten,
  expectSuggestion,
  recordsOf,
  reopenAt,
  tapsUntil,
} from './support/routine';
import {expect, test} from './support/test';

const ramadan = (day: number) => addDays('2027-02-08', day - 1);

test('routine: a fasting week', async ({newMember, phoneOf}) => {
  test.slow();
  const member = await newMember([
    change('pace', {pace: 'starting'}),
    ...daysBefore(ramadan(1), 3).flatMap(date => [
      water({date}),
      mood({date}),
      eaten(date, 'breakfast', 'فول مدمس', 300, 250),
      eaten(date, 'dinner', 'تمر', 70, 25),
      eaten(date, 'dinner', 'شوربة عدس', 280, 350),
    ]),
  ]);
  const phone = await phoneOf(member, {
    locale: 'ar',
    now: clockAt(ramadan(1), '03:30'),
  });
  const [suhoor, iftar] = ['suhoor', 'iftar'].map(name =>
    phone.t(`fasting:${name}`),
  );
  const timeField = (edge: string) =>
    phone.page.getByLabel(phone.t(`fasting:${edge}`));
  const fastSwitch = phone.row('fasting:switch', 'switch');

  async function repeatFromYesterday(name: string, kcalAfter: number) {
    const first = phone.id('quick-yesterday').first().filter({hasText: name});
    expect(
      await tapsUntil(
        phone,
        [phone.id('add-meal'), first],
        caloriesAt(phone, kcalAfter),
      ),
    ).toBe(2);
    await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  }

  async function expectMealNames(morning: string, evening: string) {
    await phone.id('calorie-card').click();
    await expect(phone.id('meals-breakfast').getByRole('heading')).toHaveText(
      morning,
    );
    await expect(phone.id('meals-dinner').getByRole('heading')).toHaveText(
      evening,
    );
    await phone.back();
  }

  await test.step('Home asks once as Ramadan begins, and equal times are not saved', async () => {
    await expectSuggestion(phone, 'ramadan');
    await phone.look('ramadan');
    await phone.id('take-suggestion').click();
    await fastSwitch.click();
    await timeField('start').fill('05:10');
    await timeField('end').fill('05:10');
    await expect(phone.text('fasting:sameTimes')).toBeVisible();
    await expect
      .poll(() => recordsOf(member, 'fasting'))
      .toMatchObject([{enabled: true, start: '05:10', end: '18:00'}]);
    await timeField('end').fill('17:40');
    await timeField('end').blur();
    await phone.look('fasting');
    await phone.back();
  });

  await test.step('water is suggested before dawn, and never during the fast', async () => {
    await expectSuggestion(phone, 'dailyCup');
    await reopenAt(phone, ramadan(1), '10:00');
    await expectSuggestion(phone, 'dailyMood');
    await phone.id('add-meal').click();
    await phone.look('quick-meals');
    await phone.button('close').click();
  });

  await test.step('each day starts at midnight with the same target, and suhoor and iftar take two taps', async () => {
    for (let day = 1; day <= 7; day++) {
      await reopenAt(phone, ramadan(day), day === 1 ? '10:30' : '03:45');
      await expect(caloriesAt(phone, 0)).toBeVisible();
      await expect(phone.id('calorie-card')).toContainText(
        phone.formats.number(2759),
      );
      await repeatFromYesterday(suhoor, 300);
      await reopenAt(phone, ramadan(day), '17:50');
      await repeatFromYesterday(iftar, 650);
    }
  });

  await test.step('after the switch goes off, only the days that were fasted keep their names', async () => {
    await phone.openTab('Profile');
    await phone.row('profile:fasting').click();
    await fastSwitch.click();
    await expect(fastSwitch).not.toBeChecked();
    await phone.back();
    await phone.openTab('Today');
    await expectMealNames(suhoor, iftar);

    const [breakfast, dinner] = ['breakfast', 'dinner'].map(type =>
      phone.t(`mealTypes.${type}`),
    );
    await reopenAt(phone, ramadan(8));
    await repeatFromYesterday(breakfast, 300);
    await repeatFromYesterday(dinner, 650);
    await expectMealNames(breakfast, dinner);
    await phone.page
      .getByRole('radio', {name: phone.formats.day(ramadan(7))})
      .click();
    await expectMealNames(suhoor, iftar);
  });
});
