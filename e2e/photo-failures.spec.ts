import type {Route} from '@playwright/test';
import {LOCALES} from '@wellness/core';
import {
  beginMeal,
  estimateOf,
  expectFigures,
  fillMeal,
  pickFromGallery,
  saveMeal,
  sendPhoto,
  standInAnalyser,
  test,
} from './support/meals';
import {expect} from './support/test';

const refusal =
  (code: string, headers = {}) =>
  (route: Route) =>
    route.fulfill({status: 503, headers, json: {error: {code, message: ''}}});

for (const locale of LOCALES) {
  test(`a photo without food leads to Manual (${locale})`, async ({
    newDiner,
  }) => {
    const {phone} = await newDiner({locale});
    await standInAnalyser(phone, {});
    await sendPhoto(phone);
    await expect(phone.text('meals:failures.no_food.title')).toBeVisible();
    await phone.look('no-food');
    await phone.button('meals:ways.manual').click();
    await fillMeal(phone, {name: 'Soup', kcal: '180'});
    await saveMeal(phone, 180);
  });

  test(`after 20 s a late reply changes nothing, broken JSON is an error, and a retry needs no new photo (${locale})`, async ({
    newDiner,
  }) => {
    const {phone} = await newDiner({locale});
    const slow: Route[] = [];
    const uploads = await standInAnalyser(
      phone,
      route => slow.push(route),
      route =>
        route.fulfill({
          contentType: 'application/json',
          body: '{"name": "Kosh',
        }),
      estimateOf(locale),
    );
    await sendPhoto(phone);
    await expect.poll(() => slow.length).toBe(1);
    await phone.page.clock.fastForward(10_000);
    await expect(phone.text('meals:photo.analysing')).toBeVisible();
    await phone.look('analysing');
    await phone.page.clock.fastForward(10_000);
    const tooLong = phone.text('meals:failures.timeout.title');
    await expect(tooLong).toBeVisible({timeout: 4000});

    await phone.page.clock.fastForward(5000);
    await slow[0].fulfill({json: estimateOf(locale, ['salad'])});
    await phone.look('timeout');
    await expect(tooLong).toBeVisible();
    await expect(phone.button('meals:ways.manual')).toBeVisible();

    await phone.button('meals:ways.retry').click();
    await expect(
      phone.text('meals:failures.analysis_failed.title'),
    ).toBeVisible();
    await phone.button('meals:ways.retry').click();
    await expectFigures(phone, {kcal: 560});
    expect(uploads[2].postDataBuffer()).toEqual(uploads[0].postDataBuffer());
  });
}

test('each of the server’s refusals has its own words and way on', async ({
  newDiner,
}) => {
  const {phone} = await newDiner();
  const firstWays = Object.entries({
    model_loading: 'retry',
    analyser_busy: 'retry',
    analysis_failed: 'retry',
    image_too_large: 'retake',
    not_an_image: 'retake',
    unsupported_image: 'retake',
    broken_image: 'retake',
    model_unavailable: 'search',
    too_many_analyses: 'search',
  });
  await standInAnalyser(phone, ...firstWays.map(([code]) => refusal(code)));
  await sendPhoto(phone);
  for (const [code, way] of firstWays) {
    await expect(phone.text(`meals:failures.${code}.title`)).toBeVisible();
    await expect(phone.button('meals:ways.manual')).toBeVisible();
    const first = phone.id('no-estimate').getByRole('button').first();
    await expect(first).toHaveText(phone.t(`meals:ways.${way}`));
    if (way === 'search') {
      await phone.back();
      await sendPhoto(phone);
    } else {
      await first.click();
      if (way === 'retake') await pickFromGallery(phone);
    }
  }
});

test('Cancel stops the upload, and a photo chosen offline waits for a retry', async ({
  newDiner,
}) => {
  const {phone} = await newDiner();
  const uploads = await standInAnalyser(phone, () => {}, estimateOf('en'));
  await beginMeal(phone, 'photo');
  await pickFromGallery(phone);
  await expect.poll(() => uploads.length).toBe(1);
  await phone.button('cancel').click();
  await expect.poll(() => uploads[0].failure()?.errorText).toContain('ABORTED');

  await phone.setOffline(true);
  await pickFromGallery(phone);
  await expect(phone.id('offline-banner')).toHaveText(
    phone.t('meals:photo.offline'),
  );
  await phone.setOffline(false);
  await phone.button('meals:ways.retry').click();
  await expectFigures(phone, {kcal: 560});
});

test('a busy server is tried again after the pause that it asks for, but only inside the 20 s', async ({
  newDiner,
}) => {
  const {phone} = await newDiner();
  const busy = (seconds: string) =>
    refusal('analyser_busy', {'Retry-After': seconds});
  const uploads = await standInAnalyser(
    phone,
    busy('19'),
    busy('1'),
    estimateOf('en'),
  );
  await sendPhoto(phone);
  await expect(phone.text('meals:failures.analyser_busy.title')).toBeVisible();
  const began = Date.now();
  await phone.button('meals:ways.retry').click();
  await expectFigures(phone, {kcal: 560});
  expect(uploads).toHaveLength(3);
  expect(Date.now() - began).toBeGreaterThan(1000);
});
