import {addDays} from '@wellness/core';
import {change, meal, profile, water} from './support/records';
import {
  clockAt,
  daysBefore,
  expectSuggestion,
  reopenAt,
} from './support/routine';
import {expect, test} from './support/test';

/** The first day of her thirteenth week. */
const MONDAY = '2027-01-11';
const DIARY = daysBefore(MONDAY, 84);

const tea = (date: string, name: string, spoons: number) =>
  meal({
    date,
    name,
    mealType: 'snack',
    foodId: 'tea-with-sugar',
    amount: {count: 1, unit: 'cup'},
    cooking: spoons,
    grams: 240,
    kcal: 2 + 16 * spoons,
    proteinG: 0,
    carbsG: 4 * spoons,
    fatG: 0,
  });

const herDiary = (teaName: string) => [
  profile({
    date: DIARY[0],
    sex: 'female',
    heightCm: 165,
    weightKg: 86,
    goal: 'lose',
  }),
  change('pace', {pace: 'starting', startedOn: DIARY[0]}),
  ...DIARY.flatMap((date, index) => {
    const lastWeek = index >= 77;
    const weekday = index % 7;
    const walked = lastWeek ? [30, 0, 30, 0, 35] : [30, 0, 30];
    return [
      water({date, ml: lastWeek ? 1750 : 1250}),
      meal({date, kcal: 1650, proteinG: 70}),
      ...Array.from({length: lastWeek ? (weekday < 5 ? 3 : 2) : 0}, () =>
        tea(date, teaName, 2),
      ),
      ...(walked[weekday]
        ? [change('exercise', {date, sport: 'walk', minutes: walked[weekday]})]
        : []),
      ...(weekday === 5
        ? [change('weighIn', {date, weightKg: 86 - Math.floor(index / 7) / 4})]
        : []),
    ];
  }),
];

for (const [locale, name] of [
  ['en', 'Tea with sugar'],
  ['ar', 'شاي بالسكر'],
] as const) {
  test(`routine: a look back offers one idea from the diary, and the next says how it went (${locale})`, async ({
    newMember,
    phoneOf,
  }) => {
    const member = await newMember(herDiary(name));
    const phone = await phoneOf(member, {locale, now: clockAt(MONDAY)});
    const {t, formats} = phone;
    const fewerSpoons = t('ideas:fewerSpoons.2');
    const step = t('ideas:kinds.sweetDrink.step', {name, fewerSpoons});

    await test.step('what changed, and one thing to try', async () => {
      await expectSuggestion(phone, 'lookBack');
      await phone.id('take-suggestion').click();
      await expect(phone.id('changed-activeMinutes')).toContainText(
        formats.number(95) + t('progress:lookBack.from', {before: 60}),
      );
      await expect(phone.id('changed-cups')).toContainText(
        t('water:cups', {count: 7}) + t('progress:lookBack.from', {before: 5}),
      );
      const times = t('ideas:times', {count: 19});
      await expect(phone.id('idea')).toContainText(
        t('ideas:kinds.sweetDrink.evidence', {
          name,
          times,
          fewerSpoons,
          kcal: 45,
        }),
      );
      await phone.look('look-back');
      await phone.button('ideas:accept').click();
      await expect(phone.id('idea')).toContainText(step);
      await phone.look('look-back-accepted');
      await phone.back();
    });

    await test.step('it is the small step on Today all week', async () => {
      await expect(phone.id('guidance')).toHaveText(step + t('ideas:thisWeek'));
      await phone.look('week-step');
      await member.sync(
        [0, 1, 2].map(day => tea(addDays(MONDAY, day), name, 1)),
      );
      await reopenAt(phone, addDays(MONDAY, 2));
      await expect(phone.id('guidance')).toHaveText(
        step + t('ideas:doneToday'),
      );
    });

    await test.step('Progress opens on the week in brief, and the next look back follows up', async () => {
      const nextMonday = addDays(MONDAY, 7);
      await member.sync(
        daysBefore(nextMonday, 7).flatMap(date => [
          water({date, ml: 1500}),
          meal({date, kcal: 1700, proteinG: 70}),
          change('exercise', {date, sport: 'walk', minutes: 20}),
        ]),
      );
      await reopenAt(phone, nextMonday);
      await expectSuggestion(phone, 'lookBack');
      await phone.openTab('Progress');
      await expect(phone.id('brief-water')).toContainText(formats.number(1500));
      await expect(phone.id('weight-card')).toBeVisible();
      await phone.look('progress');
      await phone.id('open-look-back').click();
      await expect(phone.id('outcome')).toHaveText(
        t('ideas:outcome.title', {step}) +
          t('ideas:outcome.plain', {
            seen: t('ideas:kinds.sweetDrink.seen'),
            days: t('reports:counts.days', {count: 3}),
          }),
      );
      await expect(phone.id('idea')).toContainText(
        t('units.ml', {value: 1750}),
      );
      await phone.look('look-back-next');
      await phone.back();
      await phone.openTab('Today');
      await expectSuggestion(phone, null);
    });
  });
}

test('routine: a look back and an idea that were put off come back, and a new goal can be taken back', async ({
  newMember,
  phoneOf,
}) => {
  const week = daysBefore(MONDAY, 7);
  const member = await newMember(week.map(date => water({date, ml: 2500})));
  const phone = await phoneOf(member, {now: clockAt(MONDAY)});
  async function bringBack() {
    await phone.openTab('Profile');
    await phone.row('profile:routine').click();
    await phone.button('routine:pace.bringBack').click();
    await phone.back();
  }

  await expectSuggestion(phone, 'lookBack');
  await phone.id('put-off-suggestion').click();
  await bringBack();
  await phone.openTab('Today');
  await expectSuggestion(phone, 'lookBack');
  await phone.id('take-suggestion').click();
  await phone.button('ideas:decline').click();
  await phone.look('look-back-declined');
  await phone.back();

  await bringBack();
  await phone.openTab('Progress');
  await phone.id('open-look-back').click();
  await expect(phone.id('idea')).toContainText(
    'Would a goal of 2,250 ml suit you better than 2,000?',
  );
  await phone.button('ideas:accept').click();
  await phone.back();
  await phone.openTab('Today');
  await expect(phone.id('water-card')).toContainText('2,250 ml left');

  await phone.id('suggestion-weekStep').click();
  await phone.button('ideas:reconsider').click();
  await expect(phone.id('idea')).toContainText('a goal of 2,250 ml');
  await phone.back();
  await expect(phone.id('water-card')).toContainText('2,000 ml left');
  await expectSuggestion(phone, 'firstMood');
});
