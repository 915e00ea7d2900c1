import {readdir, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {LOCALES, parseTypedNumber} from '@wellness/core';
import {newEmail} from '../apps/server/test/client';
import {beginMeal, pickFromGallery, saveMeal} from './support/meals';
import {drawPizza} from './support/mealsPictures';
import {test} from './support/mealsServer';
import {acceptDisclaimer, answerSetup} from './support/onboarding';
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

// One model in memory at a time.
test.describe.configure({mode: 'default', timeout: MODEL_WAIT_MS + 120_000});

for (const locale of LOCALES) {
  test(`a new user's photo is named by the real model, and the meal outlasts a restart (${locale})`, async ({
    runServer,
    newPhone,
  }) => {
    const server = await runServer({
      HOME,
      XDG_CACHE_HOME,
      MODEL_DIR,
      NODE_EXTRA_CA_CERTS,
    });
    const email = newEmail();
    const phone = await newPhone({locale, at: server});
    await phone.signIn(email);
    await acceptDisclaimer(phone);
    await answerSetup(phone);
    await phone.button('setup:start').click();
    await phone.id('skip-pace').click();

    await beginMeal(phone, 'photo');
    await phone.button('privacy:ask.agree').click();
    await expect
      .poll(() => server.printed.join('\n'), {timeout: MODEL_WAIT_MS})
      .toContain('Photo model: ready');
    const {photo, named} = await mealToPhotograph();
    await pickFromGallery(phone, photo);

    const likeliest = phone.id('food-row').first();
    await expect(phone.id('meal-name').or(likeliest)).toBeVisible({
      timeout: 25_000,
    });
    await phone.look('real-model');
    if (await likeliest.isVisible()) await likeliest.click();
    await expect(phone.id('meal-name')).toHaveValue(named);

    const sides = phone.id('plate-item').getByRole('button');
    while (await sides.count()) await sides.last().click();
    const [kcal, proteinG, carbsG, fatG] = await Promise.all(
      ['kcal', 'proteinG', 'carbsG', 'fatG'].map(async field =>
        Number(parseTypedNumber(await phone.id(`meal-${field}`).inputValue())),
      ),
    );
    expect(kcal).toBeGreaterThan(100);
    expect(kcal).toBeLessThan(2500);
    expect(Math.abs(4 * (proteinG + carbsG) + 9 * fatG - kcal)).toBeLessThan(
      0.1 * kcal,
    );
    await saveMeal(phone, kcal);
    await phone.synced();

    const total = phone.formats.number(kcal);
    await phone.page.reload();
    await expect(phone.id('eaten')).toHaveText(total);

    const restarted = await runServer({}, 'e2e/support/serverWithoutModel.ts');
    await phone.page.reload();
    await expect(phone.id('eaten')).toHaveText(total);
    const second = await newPhone({locale, at: restarted});
    await second.signIn(email);
    await expect(second.id('eaten')).toHaveText(total);
  });
}
