import {LOCALES} from '@wellness/core';
import type {Phone} from './support/Phone';
import {TODAY} from './support/records';
import {expect, test} from './support/test';
import {jumpTo, openWorkout, playhead, progress} from './support/workouts';

const bar = (phone: Phone) =>
  phone.role('progressbar', 'workouts:player.progress');
const barWidth = (phone: Phone) =>
  bar(phone).evaluate(track =>
    parseFloat((track.firstChild as HTMLElement).style.width),
  );

for (const locale of LOCALES) {
  test(`acceptance 8: pausing stops the bar, and 90% completes (${locale})`, async ({
    newMember,
    phoneOf,
  }) => {
    // Nine seconds short of 90% of three minutes.
    const member = await newMember([progress('s1-warmup-1', 153)]);
    const phone = await phoneOf(member, {locale});
    await phone.openTab('Workouts');
    await expect(phone.id('s1-strength-1')).toBeDisabled();
    await phone.look('workouts');
    await phone.id('s1-warmup-1').click();
    await expect.poll(() => barWidth(phone)).toBeGreaterThan(85.3);

    await phone.button('workouts:player.pause').click();
    const paused = await barWidth(phone);
    await phone.look('player');
    await phone.page.waitForTimeout(1500);
    expect(await barWidth(phone)).toBe(paused);
    await expect(phone.id('workout-complete')).toBeHidden();

    await phone.button('workouts:player.play').click();
    await expect(phone.id('workout-complete')).toBeVisible({timeout: 30_000});
    expect(await playhead(phone)).toBeGreaterThanOrEqual(162);
    await phone.look('player-complete');
    await phone.button('done').click();
    await expect(phone.id('s1-warmup-1')).toContainText(
      phone.t('workouts:completed'),
    );
    await phone.synced();
    expect(
      (await member.pullAll()).filter(({kind}) => kind === 'workoutCompletion'),
    ).toMatchObject([{record: {date: TODAY}}]);
  });

  test(`acceptance 9: the last advanced workout opens Season 2 (${locale})`, async ({
    newMember,
    phoneOf,
    server,
  }) => {
    const firstSeason = (
      await server.call('GET', '/workouts')
    ).body.workouts.filter(({season}) => season === 1);
    const last = firstSeason.pop();
    const member = await newMember([
      ...firstSeason.map(({id, durationSec}) =>
        progress(id, durationSec, true),
      ),
      progress(last.id, last.durationSec * 0.9 - 1),
    ]);
    const phone = await phoneOf(member, {locale});
    const showSeason = (season: number) =>
      phone.role('radio', 'workouts:season', {season}).click();
    await phone.openTab('Workouts');
    await showSeason(2);
    await expect(phone.id('s2-warmup-1')).toBeDisabled();
    await phone.look('season-locked');

    await showSeason(1);
    await phone.id(last.id).click();
    await expect(
      phone.text('workouts:player.opened', {
        season: 2,
        level: phone.t('workouts:levels.warmup'),
      }),
    ).toBeVisible();
    await phone.back();
    await showSeason(2);
    await expect(phone.id('s2-warmup-1')).toBeEnabled();
    await expect(phone.id('s2-strength-1')).toBeDisabled();
    const query = locale === 'en' ? '?workoutId=s2-strength-1' : '';
    await phone.page.goto(`${server.url}/app/player${query}`);
    await expect(phone.text('workouts:player.notOpen')).toBeVisible();
  });
}

test('seeking to the end earns nothing, and what was skipped waits', async ({
  newMember,
  phoneOf,
}) => {
  const phone = await phoneOf(await newMember());
  await openWorkout(phone, 's1-warmup-1');
  await expect.poll(() => playhead(phone)).toBeGreaterThan(1);
  await phone
    .button('workouts:player.forward', {seconds: 10})
    .click({clickCount: 3, delay: 50});
  await jumpTo(phone, 179);
  await expect(phone.text('workouts:player.partsLeft')).toBeVisible();
  expect(await barWidth(phone)).toBeLessThan(5);
  await phone.look('player-skipped');
  await phone.button('workouts:player.playRest').click();
  await expect.poll(() => playhead(phone)).toBeLessThan(10);
});

test('offline, the list stays readable and a video can be tried again', async ({
  newMember,
  phoneOf,
}) => {
  const phone = await phoneOf(await newMember([progress('s1-warmup-2', 60)]));
  await phone.openTab('Workouts');
  await expect(phone.id('s1-warmup-2')).toBeVisible();
  await phone.setOffline(true);
  await expect(phone.id('offline-banner')).toBeVisible();
  await phone.id('s1-warmup-2').click();
  await expect(phone.text('workouts:player.failed')).toBeVisible();
  await phone.look('player-failed');
  await phone.setOffline(false);
  await phone.button('retry').click();
  await expect.poll(() => playhead(phone)).toBeGreaterThan(60.5);
});

test('pictures load on reconnecting, and a video request that hangs can be tried again', async ({
  newMember,
  phoneOf,
}) => {
  const phone = await phoneOf(await newMember([progress('s1-warmup-1', 60)]));
  await expect
    .poll(async () => (await phone.stored()).queries)
    .toContain('s1-warmup-1');
  await phone.setOffline(true);
  const refused = phone.page.waitForEvent('requestfailed', request =>
    request.url().includes('s1-warmup-1-poster'),
  );
  await phone.openTab('Workouts');
  await refused;
  const loaded = phone.page.waitForResponse(/s1-warmup-1-poster/);
  await phone.setOffline(false);
  expect((await loaded).ok()).toBe(true);

  let hangs = true;
  await phone.page.route(/\.mp4/, route => hangs || route.continue());
  await phone.id('s1-warmup-1').click();
  await expect(phone.text('workouts:player.failed')).toBeVisible({
    timeout: 30_000,
  });
  hangs = false;
  await phone.button('retry').click();
  await expect.poll(() => playhead(phone)).toBeGreaterThan(60.5);
});
