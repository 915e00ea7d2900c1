import {readdir, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {LOCALES, parseTypedNumber} from '@wellness/core';
import {newEmail} from '../apps/server/test/client';
import {WITHOUT_MODEL} from '../apps/server/test/serverProcess';
import {beginMeal, pickFromGallery, saveMeal} from './support/meals';
import {drawPizza} from './support/mealsPictures';
import {test} from './support/ownServer';
import {acceptDisclaimer, answerSetup} from './support/onboarding';
import type {Phone} from './support/Phone';
import {expect} from './support/test';

const {HOME, XDG_CACHE_HOME, MODEL_DIR, NODE_EXTRA_CA_CERTS, PHOTOS_DIR} =
  process.env;
// The first run downloads the model.
const MODEL_WAIT_MS = 10 * 60_000;

/** A real photo when PHOTOS_DIR names a folder of them, and otherwise a drawing. */
async function mealToPhotograph() {
  if (!PHOTOS_DIR) return {photo: await drawPizza(), named: /pizza|بيتزا/i};
  const dishes = join(PHOTOS_DIR, 'dishes');
  const file = (await readdir(dishes))
    .sort()
    .find(name => name.includes('falafel'))!;
  return {
    photo: await readFile(join(dishes, file)),
    named: /falafel|taameya|فلافل|طعمية/i,
  };
}

async function joinAndOpenCamera(phone: Phone, email: string) {
  await phone.signIn(email);
  await acceptDisclaimer(phone);
  await answerSetup(phone);
  await phone.button('setup:start').click();
  await phone.id('skip-pace').click();
  await beginMeal(phone, 'photo');
  await phone.button('privacy:ask.agree').click();
}

/** Takes the model's first answer without any sides, and returns its calories. */
async function acceptMainDish(phone: Phone, named: RegExp) {
  const foods = phone.id('open-food');
  await expect(foods.first()).toContainText(named, {timeout: 25_000});
  await phone.look('real-model');
  while ((await foods.count()) > 1)
    await phone.id('remove-food').last().click();
  await foods.click();
  const [kcal, proteinG, carbsG, fatG] = await Promise.all(
    ['kcal', 'proteinG', 'carbsG', 'fatG'].map(async field =>
      Number(parseTypedNumber(await phone.id(`meal-${field}`).inputValue())),
    ),
  );
  expect(kcal).toBeGreaterThan(100);
  expect(kcal).toBeLessThan(2500);
  const fromMacros = 4 * (proteinG + carbsG) + 9 * fatG;
  expect(Math.abs(fromMacros - kcal)).toBeLessThan(0.1 * kcal);
  await phone.id('food-done').click();
  return kcal;
}

// Both languages share one journey, so that the model loads once.
test('in each language the real model names a new user’s photo, and the meal outlasts a restart', async ({
  runServer,
  newPhone,
}) => {
  test.setTimeout(MODEL_WAIT_MS + 180_000);
  const server = await runServer({
    HOME,
    XDG_CACHE_HOME,
    MODEL_DIR,
    NODE_EXTRA_CA_CERTS,
  });
  const {photo, named} = await mealToPhotograph();

  const users = [];
  for (const locale of LOCALES) {
    const email = newEmail();
    const phone = await newPhone({locale, at: server});
    await joinAndOpenCamera(phone, email);
    await expect
      .poll(() => server.printed.join('\n'), {timeout: MODEL_WAIT_MS})
      .toContain('Photo model: ready');
    await pickFromGallery(phone, photo);
    const kcal = await acceptMainDish(phone, named);
    await saveMeal(phone, kcal);
    await phone.page.reload();
    await expect(phone.id('eaten')).toHaveText(phone.formats.number(kcal));
    await phone.synced();
    users.push({phone, email, kcal});
  }

  const restarted = await runServer({}, WITHOUT_MODEL);
  for (const {phone, email, kcal} of users) {
    await phone.page.reload();
    await expect(phone.id('eaten')).toHaveText(phone.formats.number(kcal));
    const kept = await (await restarted.signIn(email)).pullAll();
    expect(kept.filter(({kind}) => kind === 'meal')).toMatchObject([
      {record: {kcal, source: 'photo'}},
    ]);
  }
});
