import {LOCALES} from '@wellness/core';
import {newEmail} from '../apps/server/test/client';
import type {Phone} from './support/Phone';
import {expect, test} from './support/test';

const codesFor = (phone: Phone, email: string) =>
  phone.terminal
    .filter(line => line.includes(email))
    .map(line => line.split(' ').at(-1)!);

async function askForCode(phone: Phone, email: string) {
  await phone.field('signIn:email').fill(email);
  await phone.button('signIn:requestCode').click();
}

async function enterCode(phone: Phone, code: string) {
  const answered = phone.page.waitForResponse('**/auth/verify');
  await phone.field('signIn:code').fill(code);
  await phone.field('signIn:code').press('Enter');
  await answered;
}

test('a restart while the mail is read keeps the chosen language and the code field', async ({
  newMember,
  newPhone,
}) => {
  const member = await newMember();
  const {email} = member.user;
  const phone = await newPhone();
  await phone.page.getByText('العربية').click();
  phone.reads('ar');
  await askForCode(phone, email);
  await expect.poll(async () => (await phone.stored()).ui).toContain(email);
  await phone.page.reload();

  await enterCode(phone, codesFor(phone, email).at(-1)!);
  await expect(phone.role('tab', 'tabs.Profile')).toBeVisible();
  expect((await member.call('GET', '/account')).body.locale).toBe('ar');

  const next = await newPhone();
  await next.signIn(email);
  next.reads('ar');
  await expect(next.role('tab', 'tabs.Profile')).toBeVisible();
});

for (const locale of LOCALES) {
  test(`a refused address and five wrong codes each say what to do (${locale})`, async ({
    newPhone,
  }) => {
    const [phone, email] = [await newPhone({locale}), newEmail()];
    await phone.page.route(
      '**/auth/code',
      route =>
        route.fulfill({status: 422, json: {error: {code: 'email_refused'}}}),
      {times: 1},
    );
    await askForCode(phone, 'nobody@example.com');
    await expect(phone.text('errors:email_refused')).toBeVisible();

    await askForCode(phone, email);
    await expect.poll(() => codesFor(phone, email)).toHaveLength(1);
    const wrong = codesFor(phone, email)[0] === '000000' ? '111111' : '000000';
    for (let tries = 0; tries < 5; tries++) await enterCode(phone, wrong);
    await expect(phone.text('errors:too_many_tries')).toBeVisible();
    await phone.look('code-ended');

    await phone.button('signIn:resend').click();
    await expect(phone.field('signIn:code')).toHaveValue('');
    await expect.poll(() => codesFor(phone, email)).toHaveLength(2);
    await enterCode(phone, codesFor(phone, email)[1].replace(/\d{4}/g, '$& '));
    await expect(phone.text('signIn:notice.heading')).toBeVisible();
  });
}
