import {addDays, LOCALES} from '@wellness/core';
import type {Phone} from './support/Phone';
import {change, meal, profile, TODAY} from './support/records';
import {daysBefore, recordsOf} from './support/routine';
import {
  openFromProfile,
  saveWeight,
  showsTarget,
  weighIn,
} from './support/target';
import {expect, test} from './support/test';

const weight = (date: string, weightKg: number) =>
  change('weighIn', {date, weightKg});
const kg = (phone: Phone, value: number) =>
  phone.t('target:amount.kg', {value});
const pickDay = (phone: Phone, day: string) =>
  phone.page.getByRole('radio', {name: phone.formats.day(day)}).click();
const confirmWeight = (phone: Phone, value: number) =>
  phone.button('target:doubt.keep', {weight: kg(phone, value)}).click();

for (const locale of LOCALES) {
  test(`twelve weeks of diary bring a check-in, which leaves past days alone (${locale})`, async ({
    newMember,
    phoneOf,
  }) => {
    const days = daysBefore(TODAY, 84);
    const weights = [
      84.6, 84.4, 83.6, 83.7, 83, 83.4, 82.9, 83.3, 82.9, 83.4, 83, 83.2,
    ];
    const member = await newMember([
      profile({date: days[0], weightKg: 85.4, goal: 'lose', goalWeightKg: 80}),
      ...weights.map((value, week) =>
        weight(addDays(days[0]!, 7 * week + 6), value),
      ),
      ...days.map((date, index) => meal({date, kcal: 2180 + 70 * (index % 5)})),
    ]);
    const before = await recordsOf(member, 'profile');
    const phone = await phoneOf(member, {locale});
    await showsTarget(phone, 2309);
    await phone.openTab('Progress');
    await expect(phone.id('weight-story')).toContainText(
      phone.t('target:story.steady', {count: 8}),
    );
    await expect(phone.id('weight-story')).toContainText(
      phone.formats.number(2320),
    );
    await phone.look('weight-card');

    await phone.id('check-in-offer').click();
    await expect(phone.id('check-in-evidence')).toContainText(
      phone.formats.number(2809),
    );
    await phone.look('check-in');
    await phone.id('accept-check-in').click();
    await expect(phone.id('check-in-offer')).toHaveCount(0);

    await openFromProfile(phone, 'title');
    await expect(phone.id('target-line').last()).toHaveText(
      phone.formats.signed(-100),
    );
    await expect(phone.id('check-in')).toContainText(
      phone.formats.day('2027-02-24'),
    );
    await phone.look('target-checked-in');
    await phone.back();
    await phone.openTab('Today');
    await showsTarget(phone, 2209);
    await pickDay(phone, '2027-02-09');
    await showsTarget(phone, 2309);

    await phone.synced();
    const after = await recordsOf(member, 'profile');
    expect(after.filter(({date}) => date < TODAY)).toEqual(before);
    expect(after.find(({date}) => date === TODAY).calorieTarget).toBe(2209);
  });

  test(`a past weigh-in is added, corrected and deleted, and its days' targets follow (${locale})`, async ({
    newMember,
    phoneOf,
  }) => {
    const member = await newMember([
      weight('2027-01-20', 80),
      weight('2027-02-06', 179),
    ]);
    const phone = await phoneOf(member, {locale});
    async function yesterdayHas(target: number) {
      await phone.back();
      await phone.openTab('Today');
      await pickDay(phone, '2027-02-09');
      await showsTarget(phone, target);
      await openFromProfile(phone, 'weight.title');
    }
    await openFromProfile(phone, 'weight.title');
    await phone.id('weigh-in').first().click();
    await phone.look('weigh-in-correct');
    await saveWeight(phone, phone.formats.editable(79));
    await yesterdayHas(2744);

    await phone.button('target:weight.weighIn').click();
    await phone.id('weigh-in-day').click();
    await pickDay(phone, '2027-02-08');
    await saveWeight(phone, phone.formats.editable(87.5));
    await phone.look('weigh-in-doubt');
    await confirmWeight(phone, 87.5);
    await expect(phone.id('weigh-in')).toHaveCount(4);
    await phone.look('weight');
    await yesterdayHas(2875);

    for (const undone of [true, false]) {
      await phone.id('weigh-in').first().click();
      await phone.button('target:weight.delete').click();
      await expect(phone.id('weigh-in')).toHaveCount(3);
      if (undone) await phone.button('undo').click();
      await expect(phone.id('weigh-in')).toHaveCount(undone ? 4 : 3);
    }
    await yesterdayHas(2744);
    await phone.page.reload();
    await phone.synced();
    expect(await recordsOf(member, 'weighIn')).toHaveLength(3);
    await showsTarget(await phoneOf(member, {locale}), 2744);
  });
}

test('a gentler pace, an own target and an own protein goal, each with a way back', async ({
  newMember,
  phoneOf,
}) => {
  const phone = await phoneOf(
    await newMember([
      profile({
        sex: 'female',
        birthDate: '1992-06-15',
        heightCm: 162,
        weightKg: 78,
        activity: 'sedentary',
        goal: 'lose',
      }),
    ]),
  );
  await openFromProfile(phone, 'title');
  await expect(phone.id('target')).toHaveText('1,254');
  await phone.row('target:pace.gentle', 'radio').click();
  await expect(phone.id('target')).toHaveText('1,504');
  await expect(phone.id('check-in')).toContainText(
    '14 more days with all their meals',
  );

  await phone.row('target:own.ownKcal.title').click();
  await phone.field('target:own.ownKcal.field').fill('1100');
  await phone.button('save').click();
  await expect(phone.page.getByRole('alert')).toContainText('1,200 to 6,000');
  await phone.look('own-target');
  await phone.field('target:own.ownKcal.field').fill('1,600');
  await phone.button('save').click();
  await phone.row('target:own.ownProteinG.title').click();
  await phone.field('target:own.ownProteinG.field').fill('141');
  await phone.button('save').click();
  await expect(phone.page.getByRole('alert')).toContainText('40 to 140');
  await phone.field('target:own.ownProteinG.field').fill('110');
  await phone.page.keyboard.press('Enter');
  await expect(phone.id('target-proteinG')).toContainText('110');
  await expect(phone.id('check-in')).toHaveCount(0);
  await phone.look('target-own');
  await phone.back();
  await phone.openTab('Today');
  await showsTarget(phone, 1600);
  await expect(phone.id('calorie-card')).toContainText('110');

  await openFromProfile(phone, 'title');
  await phone.button('target:own.ownKcal.back', {value: 1504}).click();
  await phone.button('target:own.ownProteinG.back', {value: 75}).click();
  await expect(phone.id('target')).toHaveText('1,504');
  await expect(phone.id('target-proteinG')).toContainText('75');
});

test('a mistyped weight saves nothing when either question is dismissed', async ({
  newMember,
  phoneOf,
}) => {
  const phone = await phoneOf(
    await newMember([profile({weightKg: 85, goal: 'lose'})]),
  );
  await phone.openTab('Progress');
  await expect(phone.id('weight-card')).toBeVisible();
  await expect(phone.id('weight-chart')).toHaveCount(0);
  await phone.look('weight-card-quiet');
  await weighIn(phone, '58');
  await phone.button('target:doubt.change').click();
  await phone.button('save').click();
  await confirmWeight(phone, 58);
  await expect(phone.text('setup:care.underweight')).toBeVisible();
  await phone.page.keyboard.press('Escape');
  await phone.button('close').click();
  await expect(phone.id('weight-now')).toHaveText('85 kg');

  // Back leaves the tab, and no part of its sheet stays to take the taps.
  await phone.button('target:weight.weighIn').click();
  await phone.page.goBack();
  await expect(phone.field('setup:fields.weightKg')).toHaveCount(0);
  await showsTarget(phone, 2337);
});

test('an advised minor is asked again on becoming underweight, and on turning 18', async ({
  newMember,
  phoneOf,
}) => {
  const member = await newMember([
    profile({
      birthDate: '2009-02-12',
      heightCm: 165,
      weightKg: 75,
      goal: 'lose',
      lossAdvisedFor: 'growing',
    }),
  ]);
  const phone = await phoneOf(member);
  await showsTarget(phone, 2137);
  await phone.openTab('Progress');
  await weighIn(phone, '40');
  await confirmWeight(phone, 40);
  await phone.button('setup:care.advised').click();
  await phone.openTab('Today');
  await showsTarget(phone, 1594);

  await phone.resumeAt('2027-02-12T09:00:00+02:00');
  await showsTarget(phone, 2087);
  await phone.look('care-note');
  await phone.button('target:careNote.review').click();
  await phone.button('setup:care.maintain').click();
  await expect(phone.id('care-note')).toHaveCount(0);
  await showsTarget(phone, 2087);
});

test('a goal weight must be healthy, and reaching it offers to maintain', async ({
  newMember,
  phoneOf,
}) => {
  const phone = await phoneOf(
    await newMember([
      profile({goal: 'lose'}),
      weight('2027-01-15', 79.2),
      weight('2027-01-29', 78.5),
    ]),
  );
  await phone.openTab('Progress');
  await phone.id('open-weight').click();
  await phone.row('target:goalWeight.title').click();
  await saveWeight(phone, '59');
  await expect(phone.page.getByRole('alert')).toContainText('starts at 60 kg');
  await phone.look('goal-weight');
  await saveWeight(phone, '78');
  await phone.back();

  await phone.button('target:weight.weighIn').click();
  await expect(phone.field('setup:fields.weightKg')).toBeFocused();
  await phone.page.keyboard.type('77.7\n');
  await expect(phone.text('target:story.reached')).toBeVisible();
  await phone.look('goal-reached');
  await phone.button('target:story.maintain', {value: 2723}).click();
  await phone.openTab('Today');
  await showsTarget(phone, 2723);
});
