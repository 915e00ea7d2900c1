import {addDays} from '@wellness/core';
import {
  changeDevice,
  DEVICES,
  deviceTest,
  readDevice,
} from './support/deviceTest';
import {profile, TODAY} from './support/records';
import {expect, test} from './support/test';

const WEEK = Object.fromEntries(
  [4200, 9120, 12_480, 0, 6350, 8010, 2900].map((steps, daysAgo) => [
    addDays(TODAY, -daysAgo),
    steps,
  ]),
);

for (const {os, locale} of DEVICES) {
  deviceTest(
    `acceptance 7: with health access denied, Activity prompts for settings and Home shows a dash (${os}, ${locale})`,
    async ({newMember, deviceOf}) => {
      const phone = await deviceOf(await newMember(), {
        os,
        locale,
        health: {userAllows: false, totals: WEEK},
      });
      await phone.id('steps-card').click();
      await expect(phone.text('activity:unasked.message')).toBeVisible();
      expect(await readDevice(phone, 'health.requests')).toEqual([]);
      await phone.look('steps-unasked');

      await phone.button('activity:unasked.action').click();
      const topic = os === 'android' ? 'denied' : 'noneOrHidden';
      await expect(phone.text(`activity:${topic}.message`)).toBeVisible();
      await expect(phone.id('steps-today')).toContainText('—');
      await phone.look('steps-denied');
      await phone.button(`activity:${topic}.action`).click();
      await expect
        .poll(() =>
          readDevice(
            phone,
            os === 'android' ? 'health.settingsOpened' : 'links.opened',
          ),
        )
        .toEqual(os === 'android' ? 1 : ['x-apple-health://']);

      await phone.back();
      await expect(phone.id('steps-card')).toContainText('—');
      await phone.id('add-cup').click();
      await expect(phone.id('water-card')).toContainText(
        phone.t('water:cups', {count: 1}),
      );

      await changeDevice(phone, 'health', {granted: true});
      await expect(phone.id('steps-card')).toContainText(
        phone.formats.number(4200),
      );
      await phone.look('steps-home');
      await phone.id('steps-card').click();
      await expect(
        phone.page.getByRole('img', {name: phone.formats.number(12_480)}),
      ).toBeVisible();
      await phone.look('steps');
    },
  );
}

deviceTest(
  'a missing, empty or failing Health Connect each gets its own words',
  async ({newMember, deviceOf}) => {
    const phone = await deviceOf(
      await newMember([profile({birthDate: '1960-01-01'})]),
      {os: 'android', health: {sdkStatus: 2}},
    );
    await phone.id('steps-card').click();
    await expect(phone.id('movement-guidance')).toContainText(
      /150 to 300 minutes.*From age 65/,
    );
    await phone.button('activity:notInstalled.action').click();
    await expect
      .poll(() => readDevice(phone, 'links.opened[0]'))
      .toContain('com.google.android.apps.healthdata');
    await phone.look('steps-not-installed');

    await changeDevice(phone, 'health', {sdkStatus: 3, granted: true});
    await expect(phone.text('activity:noSource.message')).toBeVisible();
    await expect(phone.id('steps-today')).toContainText('—');

    await changeDevice(phone, 'health', {broken: true, totals: WEEK});
    await expect(phone.text('activity:failed.title')).toBeVisible();
    await phone.look('steps-failed');
    await phone.page.evaluate('device.health.broken = false');
    await phone.button('retry').click();
    await expect(phone.id('steps-today')).toContainText('4,200');
  },
);

test('a browser shows no steps, and a teenager gets the guidance for their age, with a way to the step goal', async ({
  newMember,
  phoneOf,
}) => {
  const phone = await phoneOf(
    await newMember([profile({birthDate: '2011-05-01'})]),
    {locale: 'ar'},
  );
  await expect(phone.id('steps-card')).toContainText('—');
  await phone.id('steps-card').click();
  await expect(phone.text('activity:browser.message')).toBeVisible();
  await expect(phone.id('active-minutes')).toContainText('٤٢٠');
  await expect(phone.id('movement-guidance')).toContainText('٦٠ دقيقة');
  await expect(phone.id('movement-guidance')).not.toContainText('١٥٠');
  await phone.look('steps-browser');

  await phone.button('activity:guidance.changeGoal').click();
  await expect(phone.field('setup:fields.stepGoal')).toBeFocused();
  await expect(phone.field('setup:fields.stepGoal')).toBeInViewport();
});
