import {LOCALES} from '@wellness/core';
import type {Phone} from './support/Phone';
import {meal, profile, TODAY} from './support/records';
import {recordsOf} from './support/routine';
import {openFromProfile, showsTarget, weighIn} from './support/target';
import {expect, test} from './support/test';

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
}

test('a birthday updates the target', async ({newMember, phoneOf}) => {
  const phone = await phoneOf(
    await newMember([profile({birthDate: '1996-02-11'})]),
  );
  await showsTarget(phone, 2759);
  await phone.resumeAt('2027-02-11T08:00:00+02:00');
  await showsTarget(phone, 2751);
});

test('a form left open on one phone keeps what another phone changed', async ({
  newMember,
  phoneOf,
}) => {
  const member = await newMember();
  const [a, b] = [await phoneOf(member), await phoneOf(member)];
  for (const phone of [a, b]) {
    await phone.setOffline(true);
    await openFromProfile(phone, 'edit.title');
  }
  await a.row('setup:goal.lose.name', 'radio').click();
  await a.row('setup:activity.light.name', 'radio').click();
  await a.field('setup:fields.waterGoalMl').fill('3000');
  await a.field('setup:fields.cupMl').fill('330');
  await a.button('save').click();
  await b.field('setup:fields.weightKg').fill('79');
  await b.button('save').click();

  // B opens the form again, and A's edit arrives behind it.
  await b.row('target:edit.title').click();
  await b.field('setup:fields.stepGoal').fill('6000');
  for (const phone of [a, b]) {
    await phone.setOffline(false);
    await phone.synced();
  }
  await expect(b.id('target-preview')).toContainText('1,934');
  await b.button('save').click();

  await expect
    .poll(async () =>
      (await recordsOf(member, 'profile')).find(({date}) => date === TODAY),
    )
    .toMatchObject({
      goal: 'lose',
      activity: 'light',
      waterGoalMl: 3000,
      cupMl: 330,
      weightKg: 79,
      stepGoal: 6000,
      calorieTarget: 1934,
    });
  await a.resume();
  await a.openTab('Today');
  await showsTarget(a, 1934);
});

test('a goal chosen after a flight west holds on the day already weighed', async ({
  newMember,
  phoneOf,
}) => {
  const phone = await phoneOf(await newMember(), {
    now: '2027-02-08T01:00:00+02:00',
  });
  await openFromProfile(phone, 'weight.title');
  await weighIn(phone, '79');
  await expect(phone.id('weigh-in')).toHaveCount(2);
  await phone.resumeAt('2027-02-07T20:00:00+02:00');
  await phone.back();
  await phone.row('target:edit.title').click();
  await phone.row('setup:goal.gain.name', 'radio').click();
  await phone.button('save').click();
  await phone.openTab('Today');
  await showsTarget(phone, 3059);
  await phone.resumeAt('2027-02-08T09:00:00+02:00');
  await showsTarget(phone, 3044);
});

test('Edit profile scrolls to a mistake, and a change of units changes no figure', async ({
  newMember,
  phoneOf,
}) => {
  const member = await newMember();
  const phone = await phoneOf(member);
  await openFromProfile(phone, 'edit.title');
  await phone.field('setup:birth.year').fill('96');
  await phone.role('radio', 'target:unit.ft').click();
  await phone.role('radio', 'target:unit.lb').click();
  await expect(phone.field('setup:fields.heightIn')).toHaveValue('11');
  await expect(phone.field('setup:fields.weightLb')).toHaveValue('176.4');
  await phone.button('save').click();
  await expect(phone.text('rules.year_not_full')).toBeInViewport();

  await phone.field('setup:birth.year').fill('1996');
  await phone.button('save').click();
  await expect(phone.row('target:weight.title')).toContainText('176.4 lb');
  await phone.synced();
  expect(
    (await recordsOf(member, 'profile')).find(({date}) => date === TODAY),
  ).toMatchObject({
    heightCm: 180,
    weightKg: 80,
    weighed: false,
    weightUnit: 'lb',
  });
});
