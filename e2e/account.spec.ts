import {readFile} from 'node:fs/promises';
import {LOCALES} from '@wellness/core';
import {outcome} from '../apps/server/test/client';
import type {Phone} from './support/Phone';
import {meal} from './support/records';
import {expect, test} from './support/test';

const confirm = (phone: Phone, key: string) =>
  phone.page.getByRole('dialog').getByRole('button', {name: phone.t(key)});
const refreshToken = async (phone: Phone) =>
  JSON.parse((await phone.stored()).tokens!).refreshToken;

async function isWiped(phone: Phone) {
  await expect(phone.field('signIn:email')).toBeVisible();
  await expect
    .poll(async () => {
      const {queries, ...rest} = await phone.stored();
      return [
        ...Object.keys(rest),
        ...(queries ? JSON.parse(queries).clientState.queries : []),
      ];
    })
    .toEqual([]);
  expect(
    await phone.page.evaluate('localStorage.length + sessionStorage.length'),
  ).toBe(0);
}

for (const locale of LOCALES) {
  test(`signing out offline says how many entries would go (${locale})`, async ({
    newMember,
    phoneOf,
  }) => {
    const phone = await phoneOf(await newMember(), {locale});
    await phone.setOffline(true);
    await phone.id('add-cup').click({clickCount: 2});
    await phone.openTab('Profile');
    await phone.row('profile:signOut.action').click();
    await expect(
      phone.text('profile:signOut.unsent', {count: 2}),
    ).toBeVisible();
    await phone.look('sign-out');
    await confirm(phone, 'profile:signOut.action').click();
    await isWiped(phone);
  });

  test(`a lost phone is signed out from the list and wipes itself, and so do all others (${locale})`, async ({
    newMember,
    phoneOf,
    server,
  }) => {
    const member = await newMember([meal()]);
    const lost = await phoneOf(member, {
      locale,
      context: {userAgent: 'Mozilla/5.0 (iPhone) Version/19.0 Safari/605.1'},
    });
    const phone = await phoneOf(member, {locale});
    await server.signIn(member.user.email);
    await phone.openTab('Profile');
    await phone.row('profile:phones.title').click();
    await expect(phone.id('other-phone')).toHaveCount(3);
    await phone.look('phones');

    await phone.id('other-phone').filter({hasText: 'Safari · iPhone'}).click();
    await expect(phone.text('profile:phones.one.message')).toBeVisible();
    await phone.look('phones-end');
    await confirm(phone, 'profile:signOut.action').click();
    await expect(phone.id('other-phone')).toHaveCount(2);
    await lost.resume();
    await isWiped(lost);
    await expect(lost.text('signIn:ended.session_ended')).toBeVisible();
    await lost.look('welcome-ended');

    await phone.button('profile:phones.all.action').click();
    await confirm(phone, 'profile:signOut.action').click();
    await expect(phone.text('profile:phones.none')).toBeVisible();
    expect(outcome(await member.call('GET', '/account'))).toBe(
      '401 session_ended',
    );
  });

  test(`deleting the account needs a connection, and wipes the other phone too (${locale})`, async ({
    newMember,
    phoneOf,
    server,
  }) => {
    const member = await newMember([meal()]);
    const [phone, other] = [
      await phoneOf(member, {locale}),
      await phoneOf(member),
    ];
    await other.setOffline(true);
    await other.id('add-cup').click();

    await phone.setOffline(true);
    await phone.openTab('Profile');
    await phone.row('profile:delete.action').click();
    await expect(confirm(phone, 'profile:delete.action')).toBeDisabled();
    await phone.look('delete-offline');
    await phone.setOffline(false);
    await confirm(phone, 'profile:delete.action').click();
    await isWiped(phone);

    await other.setOffline(false);
    await isWiped(other);
    expect(await (await server.signIn(member.user.email)).pullAll()).toEqual(
      [],
    );
  });
}

test('signing out during a sync leaves nothing, and revokes the refresh token', async ({
  newMember,
  phoneOf,
  server,
}) => {
  const member = await newMember();
  const phone = await phoneOf(member);
  const token = await refreshToken(phone);
  await member.sync([meal()]);
  const heldSync = new Promise<any>(hold => phone.page.route('**/sync', hold));
  await phone.openTab('Profile');
  await phone.row('profile:signOut.action').click();
  const route = await heldSync;
  const response = await route.fetch();
  const revoked = phone.page.waitForResponse('**/auth/sign-out');
  await confirm(phone, 'profile:signOut.action').click();
  await revoked;
  await route.fulfill({response});

  expect(
    outcome(await server.call('POST', '/auth/refresh', {refreshToken: token})),
  ).toBe('401 refresh_refused');
  await isWiped(phone);
});

for (const [who, cups] of [
  ['the same user', 5],
  ['another user', 0],
  ['a user who then deleted the account', 0],
] as const) {
  test(`after a refused refresh, ${who} signs in to ${cups} cups`, async ({
    newMember,
    phoneOf,
    server,
  }) => {
    const member = await newMember();
    const phone = await phoneOf(member);
    await phone.setOffline(true);
    await phone.id('add-cup').click({clickCount: 5});
    await server.call('POST', '/auth/sign-out', {
      refreshToken: await refreshToken(phone),
    });
    await phone.resumeAt('2027-02-10T18:00:00+02:00');
    await phone.setOffline(false);

    await expect(phone.field('signIn:email')).toHaveValue(member.user.email);
    await expect(phone.text('signIn:ended.unsent', {count: 5})).toBeVisible();
    await phone.look('welcome-expired');
    const deletes = who.includes('deleted');
    if (deletes) await member.call('DELETE', '/account');
    const next = cups
      ? member
      : await newMember([], deletes ? member.user.email : undefined);
    await phone.signIn(next.user.email);
    await expect(phone.id('water-card')).toContainText(`${cups} cups`);
    await phone.synced();
    expect(
      (await next.pullAll()).filter(({kind}) => kind === 'water'),
    ).toHaveLength(cups);
  });
}

test('a write that the phone cannot store is shown and taken back', async ({
  newMember,
  phoneOf,
}) => {
  const phone = await phoneOf(await newMember());
  await phone.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await phone.id('add-cup').click();
  await expect(phone.id('toast')).toHaveText(phone.t('saveFailed'));
  await expect(phone.id('water-card')).toContainText('0 cups');
});

test('the export holds everything, the latest tap included, even while sync is down', async ({
  newMember,
  phoneOf,
}) => {
  const member = await newMember([meal({name: '<b>"كشري"</b>'})]);
  const phone = await phoneOf(member);
  async function addCupAndExport() {
    await phone.openTab('Today');
    await phone.id('add-cup').click();
    await phone.openTab('Profile');
    const downloading = phone.page.waitForEvent('download');
    await phone.row('profile:export').click();
    const download = await downloading;
    expect(download.suggestedFilename()).toBe('rifq-2027-02-10.json');
    return JSON.parse(await readFile(await download.path(), 'utf8'));
  }

  expect(await addCupAndExport()).toMatchObject({
    user: {email: member.user.email},
    records: {
      meal: [{name: '<b>"كشري"</b>'}],
      water: [{ml: 250}],
      profile: [{heightCm: 180}],
    },
    unsent: [],
  });

  await phone.page.route('**/sync', route => route.fulfill({status: 503}));
  expect(await addCupAndExport()).toMatchObject({
    records: {water: [{ml: 250}]},
    unsent: [{kind: 'water', record: {ml: 250}}],
  });
  await expect(phone.text('profile:exportUnsent')).toBeVisible();
  await phone.look('export-unsent');
});

test('a second tab takes over, so that two never write one store', async ({
  newMember,
  phoneOf,
  server,
}) => {
  const phone = await phoneOf(await newMember());
  const second = await phone.page.context().newPage();
  await second.goto(server.url);
  await second.getByTestId('add-cup').click();
  await phone.button('otherTab.useHere').click();
  await expect(phone.id('water-card')).toContainText('1 cup');
});
