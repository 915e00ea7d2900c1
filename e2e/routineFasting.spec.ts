import {addDays, LOCALES} from '@wellness/core';
import {DEVICES, deviceTest, readDevice} from './support/deviceTest';
import type {Phone} from './support/Phone';
import {change, water} from './support/records';
import {eaten, expectSuggestion, reopenAt} from './support/routine';
import {expect, test} from './support/test';

const ramadan = (day: number) => addDays('2027-02-08', day - 1);
const breakfasts = (...days: string[]) =>
  days.map(date => eaten(date, 'breakfast', 'فول مدمس', 300, 250));

async function openFasting(phone: Phone) {
  await phone.openTab('Profile');
  await phone.row('profile:fasting').click();
}

async function backToToday(phone: Phone) {
  await phone.back();
  await phone.openTab('Today');
}

const expectFirstMeal = (phone: Phone, name: string) =>
  expect(phone.id('calorie-card')).toContainText(phone.t(name));

const expectCard = (phone: Phone, edge: string, time: string) =>
  expect(phone.id('fast-card')).toContainText(
    phone.t('fasting:card.edgeAt', {
      edge: phone.t(`fasting:edges.${edge}`),
      time: phone.formats.time(time),
    }),
  );

for (const {os, locale} of DEVICES) {
  deviceTest(
    `routine: Ramadan from its invitation to Eid (${os}, ${locale})`,
    async ({newMember, deviceOf}) => {
      const member = await newMember([
        water({date: '2027-02-04'}),
        change('reminder', {
          category: 'water',
          enabled: true,
          times: ['10:00', '16:00'],
        }),
        change('reminder', {
          category: 'meals',
          enabled: true,
          times: ['14:00'],
        }),
        ...breakfasts('2027-02-05', ramadan(3), ramadan(31)),
      ]);
      const phone = await deviceOf(member, {os, locale});
      const pending = async () =>
        Object.keys(await readDevice(phone, 'notifications.pending')).sort();
      const pendingOn = async (day: string) =>
        (await pending())
          .filter(id => id.endsWith(day))
          .map(id => id.slice(0, -11));

      await test.step('accepted three days early, it starts on its first day', async () => {
        await reopenAt(phone, '2027-02-05');
        await expectSuggestion(phone, 'ramadan');
        await phone.id('take-suggestion').click();
        await expect(phone.row('fasting:ramadan.name', 'switch')).toBeChecked();
        await phone.look('fasting-unset');
        await phone.button('fasting:city.choose').click();
        await phone.look('fasting-cities');
        await phone.field('fasting:city.search').fill('قاهره');
        await phone.page.getByRole('button', {name: /Cairo|القاهرة/}).click();
        await phone.row('reminders:suhoor.name', 'switch').click();
        await phone.look('fasting');
        await phone.back();
        await expectFirstMeal(phone, 'mealTypes.breakfast');
        await expect(phone.id('fast-card')).toBeHidden();
      });

      await test.step('left closed, it rings as usual until Ramadan, and then only at night', async () => {
        await expect.poll(pending).toHaveLength(50);
        expect(await pendingOn(ramadan(0))).toEqual([
          'meals/14:00',
          'water/10:00',
          'water/16:00',
        ]);
        await expect
          .poll(() => pendingOn(ramadan(3)))
          .toEqual([
            'meals/18:39',
            'suhoor/04:12',
            'water/18:09',
            'water/19:39',
          ]);
        const triggers = Object.values<any>(
          await readDevice(phone, 'notifications.pending'),
        );
        expect(
          triggers.filter(({trigger}) => trigger.repeatFrequency >= 0),
        ).toEqual([]);
      });

      await test.step('Today counts down to Fajr, then to iftar', async () => {
        await reopenAt(phone, ramadan(0), '22:00');
        await expect(phone.text('fasting:card.ramadanTomorrow')).toBeVisible();
        await phone.look('fast-eve');
        await reopenAt(phone, ramadan(3), '01:30');
        await expectCard(phone, 'city.start', '05:12');
        await reopenAt(phone, ramadan(3), '15:30');
        await expectCard(phone, 'city.end', '17:39');
        await expect(phone.id('fast-card')).toContainText(
          phone.t('fasting:card.hours', {count: 2}),
        );
        await expect(
          phone.text('fasting:ramadanDate', {date: 3}),
        ).toBeVisible();
        await expectFirstMeal(phone, 'fasting:suhoor');
        await phone.look('fast-today');
        await reopenAt(phone, ramadan(29), '03:00');
        await expectCard(phone, 'city.start', '04:47');
        await reopenAt(phone, ramadan(29), '18:05');
        await expectCard(phone, 'city.end', '17:59');
        await phone.look('fast-last');
      });

      await test.step('Eid can come a day late, and brings the usual routine back', async () => {
        await reopenAt(phone, ramadan(30), '03:00');
        await phone.look('eid');
        await phone.button('fasting:eid.notYet').click();
        await expect(
          phone.text('fasting:ramadanDate', {date: 30}),
        ).toBeVisible();
        await reopenAt(phone, ramadan(31));
        await expect
          .poll(pending)
          .toEqual(['meals/14:00', 'water/10:00', 'water/16:00']);
        await expectFirstMeal(phone, 'mealTypes.breakfast');
        await phone.button('fasting:eid.back').click();
        await expect(phone.id('eid-greeting')).toBeHidden();
        await expect(phone.id('fast-card')).toBeHidden();
      });
    },
  );
}

for (const locale of LOCALES) {
  test(`routine: a fast left on in the first release, then Mondays, Thursdays and single days (${locale})`, async ({
    newMember,
    phoneOf,
  }) => {
    const [sunday, monday, tuesday, thursday] = [14, 15, 16, 18].map(
      date => `2027-03-${date}`,
    );
    const member = await newMember([
      change('fasting', {
        date: ramadan(1),
        enabled: true,
        start: '05:10',
        end: '17:40',
      }),
      ...breakfasts(ramadan(3), sunday, monday, thursday),
    ]);
    const phone = await phoneOf(member, {locale});
    const dayBox = (day: string) =>
      phone.page.getByRole('checkbox', {
        name: phone.formats.day(day),
        exact: true,
      });

    await test.step('its times carry over, and can be typed or shifted', async () => {
      await expectCard(phone, 'own.end', '17:40');
      await expectFirstMeal(phone, 'fasting:suhoor');
      await phone.id('fast-card').click();
      await expect(phone.row('fasting:ramadan.name', 'switch')).toBeChecked();
      await phone.field('fasting:edges.own.end').fill('05:10');
      await phone.field('fasting:edges.own.end').blur();
      await expect(phone.text('fasting:times.same')).toBeVisible();
      await phone.look('fasting-own');
      await phone.role('radio', 'fasting:times.byCity').click();
      await phone.field('fasting:city.search').fill('cairo');
      await phone.page.getByRole('button', {name: /Cairo|القاهرة/}).click();
      const later = phone.button('fasting:later', {
        name: phone.t('fasting:edges.city.end'),
      });
      for (let tap = 0; tap < 3; tap++) await later.click();
      await phone.back();
      await expectCard(phone, 'city.end', '17:42');
    });

    await test.step('it has ended by the week after Eid', async () => {
      await reopenAt(phone, sunday);
      await expectFirstMeal(phone, 'mealTypes.breakfast');
    });

    await test.step('one Thursday is swapped for a Tuesday', async () => {
      await openFasting(phone);
      await phone.row('fasting:weekly', 'switch').click();
      await phone.look('fasting-weekly');
      await phone.row('fasting:singleDays').click();
      await expect(dayBox(monday)).toBeChecked();
      await dayBox(thursday).click();
      await dayBox(tuesday).click();
      await expect(dayBox(thursday)).not.toBeChecked();
      await phone.look('fasting-days');
      await phone.button('close').click();
    });

    await test.step('switched off after iftar, the day stays fasted', async () => {
      await reopenAt(phone, monday, '19:00');
      await phone.row('fasting:weekly', 'switch').click();
      await expect(phone.row('fasting:weekly', 'switch')).not.toBeChecked();
      await backToToday(phone);
      await expectFirstMeal(phone, 'fasting:suhoor');
      await reopenAt(phone, tuesday);
      await expectCard(phone, 'city.end', '18:07');
      await reopenAt(phone, thursday);
      await expectFirstMeal(phone, 'mealTypes.breakfast');
    });
  });
}
