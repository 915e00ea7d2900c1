import {LOCALES} from '@wellness/core';
import type {Phone} from './support/Phone';
import {meal, profile} from './support/records';
import {expect, test} from './support/test';

const showsTarget = (phone: Phone, target: number) =>
  expect(phone.id('calorie-card')).toContainText(
    phone.t('mealList:calories.of', {target}),
  );

async function runsRightToLeft(phone: Phone) {
  const [first, last] = await Promise.all(
    ['Today', 'Profile'].map(tab =>
      phone.role('tab', `tabs.${tab}`).boundingBox(),
    ),
  );
  return first!.x > last!.x;
}

for (const [from, to, name] of [
  ['en', 'ar', 'العربية'],
  ['ar', 'en', 'English'],
] as const) {
  test(`acceptance 12: the language switch mirrors at once (${from} to ${to})`, async ({
    newMember,
    phoneOf,
  }) => {
    const phone = await phoneOf(await newMember([meal()]), {locale: from});
    await phone.openTab('Profile');
    expect(await runsRightToLeft(phone)).toBe(from === 'ar');
    let restarts = 0;
    phone.page.on('load', () => restarts++);

    await phone.page.getByRole('radio', {name}).click();
    phone.reads(to);
    expect(await runsRightToLeft(phone)).toBe(to === 'ar');
    await phone.look('profile');
    await phone.openTab('Today');
    await expect(phone.id('eaten')).toHaveText(to === 'ar' ? '٤٥٠' : '450');
    expect(restarts).toBe(0);

    await phone.page.reload();
    expect(await runsRightToLeft(phone)).toBe(to === 'ar');
  });
}

test('a phone from Morocco starts with Western digits, and Profile switches them', async ({
  newMember,
  phoneOf,
}) => {
  const phone = await phoneOf(await newMember([meal()]), {
    locale: 'ar',
    context: {locale: 'ar-MA'},
  });
  await expect(phone.id('eaten')).toHaveText('450');
  await phone.openTab('Profile');
  await phone.page.getByRole('radio', {name: '١٢٣'}).click();
  await phone.openTab('Today');
  await expect(phone.id('eaten')).toHaveText('٤٥٠');
});

for (const locale of LOCALES) {
  test(`a new goal is previewed, works offline, and leaves past days alone (${locale})`, async ({
    newMember,
    phoneOf,
  }) => {
    const member = await newMember([meal({kcal: 2400})]);
    const phone = await phoneOf(member, {locale});
    await phone.setOffline(true);
    await phone.openTab('Profile');
    await phone.row('target:edit.title').click();
    await phone.row('setup:goal.lose.name', 'radio').click();
    await expect(phone.id('target-preview')).toContainText(
      phone.formats.number(2759) + phone.formats.number(2259),
    );
    await phone.look('edit-profile');
    await phone.back();
    await phone.look('leave');
    await phone.button('leave.stay').click();
    await phone.button('save').click();

    await phone.openTab('Today');
    await showsTarget(phone, 2259);
    await expect(
      phone.text('mealList:calories.above', {value: 141}),
    ).toBeVisible();
    await phone.look('home-offline-above');
    await phone.setOffline(false);
    await phone.synced();

    const other = await phoneOf(member, {locale});
    await showsTarget(other, 2259);
    await other.page
      .getByRole('radio', {name: other.formats.day('2027-02-09')})
      .click();
    await showsTarget(other, 2759);
  });

  test(`a weight that crosses the line asks again, and joins the history (${locale})`, async ({
    newMember,
    phoneOf,
  }) => {
    const weights = {'2026-12-01': 64, '2026-12-20': 62.5, '2027-01-18': 61};
    const member = await newMember(
      Object.entries(weights).map(([date, weightKg]) =>
        profile({date, weightKg, goal: 'lose'}),
      ),
    );
    const phone = await phoneOf(member, {locale});
    await phone.openTab('Profile');
    await phone.row('target:weight.title').click();
    await phone.button('target:weight.weighIn').click();
    await phone
      .field('setup:fields.weightKg')
      .fill(locale === 'ar' ? '٥٩٫٥' : '59,5');
    await phone.button('save').click();
    await expect(phone.text('setup:care.underweight')).toBeVisible();
    await phone.button('setup:care.maintain').click();
    await expect(phone.id('weigh-in')).toHaveCount(4);
    await phone.look('weight');
    await phone.back();
    await phone.row('target:title').click();
    await expect(phone.id('target')).toHaveText(phone.formats.number(2441));
  });
}

test('a birthday updates the target', async ({newMember, phoneOf}) => {
  const phone = await phoneOf(
    await newMember([profile({birthDate: '1996-02-11'})]),
  );
  await showsTarget(phone, 2759);
  await phone.resumeAt('2027-02-11T08:00:00+02:00');
  await showsTarget(phone, 2751);
});
