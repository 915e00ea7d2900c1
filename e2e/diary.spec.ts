import {addDays, LOCALES} from '@wellness/core';
import {meal, mood, TODAY, water} from './support/records';
import {expect, test} from './support/test';

for (const locale of LOCALES) {
  test(`acceptance 5: three cups are 750 ml, with 1,250 left (${locale})`, async ({
    newMember,
    phoneOf,
  }) => {
    const phone = await phoneOf(
      await newMember([
        meal({kcal: 1180, proteinG: 63, carbsG: 140, fatG: 40}),
      ]),
      {locale},
    );
    await phone.id('add-cup').click({clickCount: 3});
    await expect(phone.id('water-card')).toContainText(
      phone.t('water:totalAndLeft', {total: 750, left: 1250}),
    );
    await phone.id('mood-card').getByRole('radio').nth(3).click();
    await phone.look('home');

    await phone.id('water-card').click();
    await expect(phone.id('water-summary')).toContainText(
      phone.t('water:left', {value: 1250}),
    );
    await phone.look('water');
    await phone.button('water:undo').click();
    await expect(phone.id('water-entry')).toHaveCount(2);
    await phone.id('water-entry').getByRole('button').first().click();
    await expect(phone.id('water-summary')).toContainText(
      phone.t('water:left', {value: 1750}),
    );
  });

  test(`acceptance 6: three moods make 3 faces and 11 blanks (${locale})`, async ({
    newMember,
    phoneOf,
  }) => {
    const earlier = [3, 13, 14].map(daysAgo =>
      mood({date: addDays(TODAY, -daysAgo), mood: 2}),
    );
    const phone = await phoneOf(await newMember(earlier), {locale});
    await phone.id('mood-card').getByRole('radio').nth(0).click();
    await phone.id('mood-card').getByRole('radio').nth(4).click();
    await phone.id('mood-card').getByRole('button').first().click();
    await expect(phone.id('mood-face')).toHaveCount(3);
    await expect(phone.id('mood-blank')).toHaveCount(11);
    for (const [face, count] of [
      [1, 0],
      [2, 2],
      [5, 1],
    ]) {
      await expect(phone.id(`mood-count-${face}`)).toContainText(
        phone.t('days', {count}),
      );
    }
    await phone.look('mood');
  });
}

test('Home starts a new day at midnight, left open or resumed offline', async ({
  newMember,
  phoneOf,
}) => {
  const member = await newMember([meal({kcal: 1800})]);
  const open = await phoneOf(member, {now: `${TODAY}T23:50:00+02:00`});
  await expect(open.id('eaten')).toHaveText('1,800');
  await open.page.clock.fastForward('15:00');
  await expect(open.id('eaten')).toHaveText('0');

  const resumed = await phoneOf(member, {now: `${TODAY}T23:50:00+02:00`});
  await resumed.setOffline(true);
  await resumed.resumeAt('2027-02-11T00:05:00+02:00');
  await expect(resumed.id('eaten')).toHaveText('0');
});

test('a cup at 00:30 in Cairo, logged in Arabic and synced days later, keeps its ASCII day', async ({
  newMember,
  phoneOf,
}) => {
  const member = await newMember();
  const phone = await phoneOf(member, {
    locale: 'ar',
    now: `${TODAY}T00:30:00+02:00`,
  });
  await phone.setOffline(true);
  await phone.id('add-cup').click();
  await expect(phone.id('sync-note')).toHaveText(
    phone.t('today:sync.waiting', {count: 1}),
  );
  await phone.resumeAt('2027-02-12T09:00:00+02:00');
  await phone.setOffline(false);
  await phone.synced();
  expect(
    (await member.pullAll()).filter(({kind}) => kind === 'water'),
  ).toMatchObject([{record: {date: '2027-02-10'}}]);
});

test('any past day opens from the strip or the calendar, and today is untouched', async ({
  newMember,
  phoneOf,
}) => {
  const phone = await phoneOf(
    await newMember([meal({date: '2026-11-03', kcal: 620})]),
  );
  await phone.page.reload();
  await phone.page.getByRole('radio', {name: 'Tuesday 9 February'}).click();
  await phone.id('add-cup').click();
  await expect(phone.id('water-card')).toContainText('1 cup');
  await phone.look('past-day');

  await phone.button('today:openDay').click();
  await phone.button('earlierMonth').click({clickCount: 3, delay: 50});
  await phone.look('calendar');
  await phone.page.getByRole('radio', {name: 'Tuesday 3 November'}).click();
  await expect(phone.id('eaten')).toHaveText('620');

  await phone.button('today:backToToday').click();
  await expect(phone.id('water-card')).toContainText('0 cups');
});

test('a past day is let go after a while and by the Today tab, and on a Monday yesterday is one tap away', async ({
  newMember,
  phoneOf,
}) => {
  const phone = await phoneOf(await newMember([meal({date: '2027-02-07'})]), {
    now: '2027-02-08T09:00:00+02:00',
  });
  const sunday = phone.page.getByRole('radio', {
    name: 'Sunday 7 February, has entries',
  });
  await expect(
    phone.page.getByRole('radio', {name: 'Monday 8 February, today'}),
  ).toBeChecked();
  for (const leave of [
    () => phone.openTab('Today'),
    () => phone.resumeAt('2027-02-08T12:00:00+02:00'),
  ]) {
    await sunday.click();
    await expect(phone.id('eaten')).toHaveText('450');
    await leave();
    await expect(phone.id('eaten')).toHaveText('0');
  }
});

test('a past day’s mood opens on that day, is chosen with Space, and can be cleared and set again', async ({
  newMember,
  phoneOf,
}) => {
  const member = await newMember([mood({mood: 5})]);
  const phone = await phoneOf(member);
  const moods = async () => {
    await phone.synced();
    const all = (await member.pullAll()).filter(({kind}) => kind === 'mood');
    return Object.fromEntries(
      all.map(({record}) => [record.date, record.mood]),
    );
  };
  await phone.page.getByRole('radio', {name: 'Tuesday 9 February'}).click();
  await phone.id('mood-card').getByRole('button').click();
  await expect(
    phone.page.getByRole('heading', {name: 'Tuesday 9 February'}),
  ).toBeVisible();
  await phone.role('radio', 'moods.2').press('Space');
  await expect.poll(moods).toEqual({[TODAY]: 5, '2027-02-09': 2});
  await phone.button('mood:clearLabel').click();
  await expect(phone.id('mood-face')).toHaveCount(0);
  await expect.poll(moods).toEqual({[TODAY]: 5, '2027-02-09': null});
  await phone.role('radio', 'moods.3').click();
  await expect.poll(moods).toEqual({[TODAY]: 5, '2027-02-09': 3});
});

test('two cups deleted within a second can both be brought back, and one left deleted stays so after a restart', async ({
  newMember,
  phoneOf,
}) => {
  const member = await newMember([water(), water(), water()]);
  const phone = await phoneOf(member);
  await phone.id('water-card').click();
  for (const cups of [2, 1]) {
    await phone.button('water:undo').click();
    await expect(phone.id('water-entry')).toHaveCount(cups);
  }
  for (const cups of [2, 3]) {
    await phone.button('undo').first().click();
    await expect(phone.id('water-entry')).toHaveCount(cups);
  }
  await phone.synced();
  await phone.button('water:undo').click();
  await expect
    .poll(async () => (await phone.stored())['diary/2027-02'])
    .toContain('removedAt');
  await phone.page.reload();
  await phone.synced();
  expect((await member.pullAll()).filter(({deleted}) => deleted)).toHaveLength(
    1,
  );
});
