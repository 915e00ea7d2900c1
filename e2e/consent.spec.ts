import type {Request, Route} from '@playwright/test';
import {LOCALES} from '@wellness/core';
import {
  beginMeal,
  estimateOf,
  expectFigures,
  pickFromGallery,
  sendPhoto,
  standInAnalyser,
  test,
} from './support/meals';
import type {Phone} from './support/Phone';
import {expect} from './support/test';

const isRevocation = (request: Request) =>
  request.method() === 'PATCH' && request.postDataJSON().aiConsent === false;

async function openPrivacy(phone: Phone) {
  await phone.openTab('Profile');
  await phone.row('profile:privacy').click();
}

async function expectPhotoHidden(phone: Phone) {
  await phone.id('add-meal').click();
  await expect(phone.text('mealList:sheet.revoked')).toBeVisible();
  await expect(phone.id('meal-by-photo')).toBeHidden();
}

for (const locale of LOCALES) {
  test(`acceptance 3: declining consent uploads nothing and returns to the sheet (${locale})`, async ({
    newDiner,
  }) => {
    const {phone, member} = await newDiner({locale, consent: false});
    await phone.id('add-meal').click();
    await phone.look('meal-sheet');
    await expect
      .poll(async () => (await phone.stored()).queries)
      .toContain('disclosure');
    const requested: string[] = [];
    phone.page.on('request', request =>
      requested.push(new URL(request.url()).pathname),
    );

    const dialog = phone.role('dialog', 'privacy:ask.title.unasked');
    await phone.id('meal-by-photo').click();
    const {body} = await member.call(
      'GET',
      `/meals/disclosure?locale=${locale}`,
    );
    for (const words of [
      phone.t('privacy:facts.sentDetail'),
      body.recipient,
      body.retention,
      phone.t('privacy:ask.withdraw'),
    ]) {
      await expect(dialog).toContainText(words);
    }
    await phone.look('consent');
    await phone.button('notNow').click();

    await phone.id('meal-by-photo').click();
    await expect(dialog).toBeVisible();
    await phone.page.keyboard.press('Escape');
    await expect(phone.id('meal-by-photo')).toBeVisible();

    // The connection check runs on its own timer, and carries nothing.
    expect(requested.filter(path => path !== '/health')).toEqual([]);
    expect((await member.call('GET', '/account')).body.aiConsent).toBe(false);
  });

  test(`consent revoked offline acts at once, reaches a second phone and can be given again (${locale})`, async ({
    newDiner,
    phoneOf,
  }) => {
    const {phone, member} = await newDiner({locale});
    const second = await phoneOf(member, {locale});
    await openPrivacy(phone);
    await expect(phone.text('privacy:standing.on')).toBeVisible();
    await expect(phone.text('privacy:data.notToUsda')).toBeVisible();
    await phone.look('privacy');

    await phone.setOffline(true);
    await phone.button('privacy:standing.revoke').click();
    await expect(phone.text('privacy:standing.unsent')).toBeVisible();
    await phone.look('privacy-revoked');
    await phone.back();
    await phone.openTab('Today');
    await expectPhotoHidden(phone);
    await phone.look('meal-sheet-revoked');

    await phone.setOffline(false);
    await expect
      .poll(async () => (await member.call('GET', '/account')).body.aiConsent)
      .toBe(false);
    await second.resume();
    await expectPhotoHidden(second);

    await second.button('close').click();
    await openPrivacy(second);
    await second.button('privacy:standing.give').click();
    await second.button('privacy:ask.agree').click();
    await expect(second.text('privacy:standing.on')).toBeVisible();
    await phone.resume();
    await expect(phone.id('meal-by-photo')).toBeVisible();
  });
}

test('a revocation elsewhere aborts the upload in flight', async ({
  newDiner,
}) => {
  const {phone, member} = await newDiner();
  const uploads = await standInAnalyser(phone, () => {});
  await sendPhoto(phone);
  await expect.poll(() => uploads.length).toBe(1);

  await member.call('PATCH', '/account', {aiConsent: false});
  await phone.resume();
  await expect(
    phone.text('meals:failures.consent_revoked.title'),
  ).toBeVisible();
  await expect.poll(() => uploads[0].failure()?.errorText).toContain('ABORTED');
  await expect(phone.button('meals:ways.retry')).toBeHidden();
});

test('a revocation elsewhere, which this phone has not heard of, lets no image leave', async ({
  newDiner,
}) => {
  const {phone, member} = await newDiner();
  const uploads = await standInAnalyser(phone, estimateOf('en'));
  await beginMeal(phone, 'photo');
  await member.call('PATCH', '/account', {aiConsent: false});

  await pickFromGallery(phone);
  await expect(
    phone.text('meals:failures.consent_revoked.title'),
  ).toBeVisible();
  expect(uploads).toEqual([]);
});

test('Privacy shows a revocation made elsewhere as soon as it opens', async ({
  newDiner,
}) => {
  const {phone, member} = await newDiner();
  await phone.synced();
  await member.call('PATCH', '/account', {aiConsent: false});
  await openPrivacy(phone);
  await expect(phone.text('privacy:standing.off')).toBeVisible();
});

for (const [last, standing] of [
  ['the grant', 'on'],
  ['the revocation', 'off'],
]) {
  test(`of an offline revocation and a grant elsewhere, ${last} came later and stands`, async ({
    newDiner,
  }) => {
    const {phone, member} = await newDiner();
    await openPrivacy(phone);
    await phone.setOffline(true);
    await member.call('PATCH', '/account', {aiConsent: false});
    if (standing === 'off') await member.consent();
    await phone.button('privacy:standing.revoke').click();
    if (standing === 'on') {
      // Decisions closer than a request's journey are in doubt, which means off.
      await phone.page.waitForTimeout(2000);
      await member.consent();
    }

    const told = phone.page.waitForResponse(response =>
      isRevocation(response.request()),
    );
    await phone.setOffline(false);
    expect((await (await told).json()).aiConsent).toBe(standing === 'on');
    await expect(phone.text(`privacy:standing.${standing}`)).toBeVisible();
  });
}

for (const fate of ['slow', 'lost, and arrives last']) {
  test(`“Not now” stands after an “I agree” that is ${fate}`, async ({
    newDiner,
  }) => {
    const {phone, member} = await newDiner({consent: false});
    await beginMeal(phone, 'photo');
    const held = new Promise<Route>(hold =>
      phone.page.route('**/account', hold, {times: 1}),
    );
    await phone.button('privacy:ask.agree').click();
    const grant = await held;
    const takenBack = phone.page.waitForResponse(response =>
      isRevocation(response.request()),
    );
    await phone.button('notNow').click();

    await (fate === 'slow' ? grant.continue() : grant.abort());
    await takenBack;
    await member.call('PATCH', '/account', grant.request().postDataJSON());
    expect((await member.call('GET', '/account')).body.aiConsent).toBe(false);
    await phone.id('meal-by-photo').click();
    await expect(
      phone.role('dialog', 'privacy:ask.title.unasked'),
    ).toBeVisible();
  });
}

test('agreeing to a disclosure that has just been replaced shows the new one and asks again', async ({
  newMember,
  newPhone,
}) => {
  const member = await newMember();
  const phone = await newPhone();
  await phone.page.route(
    '**/meals/disclosure*',
    route =>
      route.fulfill({
        json: {
          version: 'old',
          recipient: 'An earlier recipient',
          retention: 'A day',
        },
      }),
    {times: 1},
  );
  await phone.signIn(member.user.email);
  await beginMeal(phone, 'photo');
  await expect(phone.page.getByText('An earlier recipient')).toBeVisible();
  await phone.button('privacy:ask.agree').click();

  await expect(phone.text('errors:disclosure_changed')).toBeVisible();
  await expect(phone.page.getByText('No other company')).toBeVisible();
  expect((await member.call('GET', '/account')).body.aiConsent).toBe(false);

  await standInAnalyser(phone, estimateOf('en'));
  await phone.button('privacy:ask.agree').click();
  await pickFromGallery(phone);
  await expectFigures(phone, {kcal: 560});
});
