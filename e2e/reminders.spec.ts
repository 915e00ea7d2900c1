import {
  addressFor,
  changeDevice,
  DEVICES,
  deviceTest,
  readDevice,
} from './support/deviceTest';
import type {Phone} from './support/Phone';
import {change} from './support/records';
import {expect, test} from './support/test';

const MEALS = ['meals/08:30', 'meals/14:00', 'meals/20:00'];
const WATER = ['water/10:00', 'water/13:00', 'water/16:00', 'water/19:00'];

const reminder = (category: string, ...times: string[]) =>
  change('reminder', {category, enabled: true, times});
const toggle = (phone: Phone, category: string) =>
  phone.row(`reminders:${category}.name`, 'switch');
const expectPending = (phone: Phone, ids: string[]) =>
  expect
    .poll(async () =>
      Object.keys(await readDevice(phone, 'notifications.pending')).sort(),
    )
    .toEqual(ids);

async function openReminders(phone: Phone) {
  await phone.openTab('Profile');
  await phone.row('profile:reminders').click();
}

for (const {os, locale} of DEVICES) {
  deviceTest(
    `acceptance 10: switching water off removes only the water notifications (${os}, ${locale})`,
    async ({newMember, deviceOf}) => {
      const phone = await deviceOf(await newMember(), {os, locale});
      await openReminders(phone);
      await phone.look('reminders-off');
      expect(await readDevice(phone, 'notifications.prompts')).toBe(0);

      await toggle(phone, 'water').click();
      await toggle(phone, 'meals').click();
      await expectPending(phone, [...MEALS, ...WATER]);
      await phone.look('reminders');
      const before = await readDevice(phone, 'notifications.pending');

      await toggle(phone, 'water').click();
      await expectPending(phone, MEALS);
      expect(before).toMatchObject(
        await readDevice(phone, 'notifications.pending'),
      );

      await changeDevice(phone, 'notifications', {authorizationStatus: 0});
      await expect(phone.text('reminders:denied')).toBeVisible();
      await expect(toggle(phone, 'meals')).toContainText(
        phone.t('reminders:cannotRing'),
      );
      await phone.look('reminders-denied');
    },
  );
}

deviceTest(
  'reminders keep to the workout days, say what may hold them back, and a tap opens the right screen',
  async ({newMember, deviceOf}) => {
    const member = await newMember([
      reminder('water', '20:00'),
      reminder('meals', '19:00'),
      reminder('workouts', '17:00'),
      reminder('summary', '21:00'),
      change('workoutWeek', {weekdays: [1, 4]}),
    ]);
    const phone = await deviceOf(member, {
      os: 'android',
      notifications: {blockedChannels: ['summary'], batteryLimited: true},
    });
    await expectPending(phone, [
      'meals/19:00',
      'summary/21:00',
      'water/20:00',
      'workouts/17:00/1',
      'workouts/17:00/4',
    ]);
    await openReminders(phone);
    await expect(phone.text('reminders:muted')).toHaveCount(1);
    await phone.button('reminders:allow').click();
    expect(await readDevice(phone, 'notifications.settingsOpened')).toBe(1);
    await phone.button('reminders:batterySettings').click();
    expect(await readDevice(phone, 'notifications.settingsOpened')).toBe(2);
    await phone.look('reminders-routine');
    await changeDevice(phone, 'notifications', {batteryLimited: false});
    await expect(phone.text('reminders:battery')).toBeHidden();

    const selectedTab = (name: string) =>
      phone.page.getByRole('tab', {name, selected: true});
    for (const [id, landmark] of [
      ['water/20:00', phone.id('water-summary')],
      ['workouts/17:00/4', selectedTab('Workouts')],
      ['meals/19:00', phone.text('mealList:empty')],
      ['summary/21:00', selectedTab('Today')],
    ] as const) {
      await phone.page.evaluate(
        `device.events.emit('app.notifee.notification-event', {type: 1, detail: device.notifications.pending['${id}']})`,
      );
      await expect(landmark).toBeVisible();
    }

    const launchedBy = {data: {category: 'water'}};
    await phone.page.goto(
      addressFor(phone.page.url(), {
        os: 'android',
        notifications: {launchedBy},
      }),
    );
    await expect(phone.id('water-summary')).toBeVisible();
  },
);

test('a browser edits reminders for the phone', async ({
  newMember,
  phoneOf,
}) => {
  const member = await newMember();
  const phone = await phoneOf(member);
  await openReminders(phone);
  await expect(phone.text('reminders:browser')).toBeVisible();
  await toggle(phone, 'summary').click();
  const name = 'Daily summary';
  await phone.button('reminders:addTime').click();
  const time = (place: number) => phone.field('reminders:time', {name, place});
  await time(2).fill('21:00');
  await time(2).blur();
  await expect(time(2)).toHaveCount(0);
  await phone.button('reminders:addTime').click();
  await time(2).fill('20:15');
  await time(2).blur();
  await expect(time(1)).toHaveValue('20:15');
  await phone.look('reminders-browser');
  await phone.button('reminders:removeTime', {name, time: '21:00'}).click();
  await expect
    .poll(async () =>
      (await member.sync([])).changes.filter(({kind}) => kind === 'reminder'),
    )
    .toMatchObject([
      {record: {category: 'summary', enabled: true, times: ['20:15']}},
    ]);
});
