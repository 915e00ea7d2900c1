import {LOCALES} from '@wellness/core';
import sharp from 'sharp';
import {
  beginMeal,
  estimateOf,
  expectFigures,
  pickFromGallery,
  saveMeal,
  sendPhoto,
  standInAnalyser,
  test,
} from './support/meals';
import {
  colourAt,
  drawOnTransparency,
  drawPizza,
  drawSidewaysPortrait,
} from './support/mealsPictures';
import {expect} from './support/test';

const ADDED_BY_THE_BROWSER =
  /^(accept|accept-(encoding|language)|connection|content-length|host|origin|referer|sec-.*|user-agent)$/;

for (const locale of LOCALES) {
  test(`the upload is one upright image without metadata and the locale, and is what the app shows (${locale})`, async ({
    newDiner,
  }) => {
    const {phone} = await newDiner({locale});
    const uploads = await standInAnalyser(phone, estimateOf(locale));
    const original = await drawSidewaysPortrait();
    expect(await sharp(original).metadata()).toMatchObject({orientation: 6});
    expect(original.includes('Telltale')).toBe(true);
    await sendPhoto(phone, original);
    await expectFigures(phone, {kcal: 560});

    expect(uploads).toHaveLength(1);
    expect(new URL(uploads[0].url()).search).toBe(`?locale=${locale}`);
    const ours = Object.entries(await uploads[0].allHeaders()).filter(
      ([name]) => !ADDED_BY_THE_BROWSER.test(name),
    );
    expect(Object.fromEntries(ours)).toEqual({
      authorization: expect.stringMatching(/^Bearer /),
      'content-type': 'image/jpeg',
    });

    const sent = uploads[0].postDataBuffer()!;
    const facts = await sharp(sent).metadata();
    expect(facts).toMatchObject({format: 'jpeg', width: 768, height: 1024});
    for (const metadata of [
      'exif',
      'orientation',
      'xmp',
      'iptc',
      'icc',
      'comments',
    ]) {
      expect(facts).not.toHaveProperty(metadata);
    }
    expect(sent.toString('latin1')).not.toMatch(/Telltale|private-name/);
    expect(sent.subarray(-2).toString('hex')).toBe('ffd9');
    expect(await colourAt(sent, 700, 100)).toEqual([1, 0, 0]);
    expect(await colourAt(sent, 50, 900)).toEqual([0, 0, 1]);

    await phone.button('privacy:sent.title').click();
    const shown = phone.role('dialog', 'privacy:sent.title');
    const base64 = sent.toString('base64');
    await expect(shown.locator('img')).toHaveAttribute(
      'src',
      `data:image/jpeg;base64,${base64}`,
    );
    for (const line of ['pixels', 'bytes', 'locale']) {
      await expect(shown).toContainText(
        phone.t(`privacy:sent.${line}.value`, {
          width: 768,
          height: 1024,
          bytes: sent.length,
          code: locale,
        }),
      );
    }
    await phone.look('what-was-sent');

    await phone.button('close').click();
    await saveMeal(phone, 560);
    await phone.synced();
    expect(JSON.stringify(await phone.stored())).not.toContain(
      base64.slice(0, 24),
    );
  });

  test(`a file that cannot be read is refused with its cause, and transparency turns white (${locale})`, async ({
    newDiner,
  }) => {
    const {phone} = await newDiner({locale});
    const uploads = await standInAnalyser(phone, estimateOf(locale));
    await beginMeal(phone, 'photo');
    await expect(phone.button('meals:camera.shoot')).toBeHidden();

    const pizza = await drawPizza();
    const unreadable = {
      broken_image: pizza.subarray(0, pizza.length / 2),
      not_an_image: Buffer.from('A shopping list'),
      unsupported_image: await sharp(pizza).tiff().toBuffer(),
      heic_image: Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
    };
    for (const [cause, file] of Object.entries(unreadable)) {
      await pickFromGallery(phone, file);
      await expect(phone.text(`meals:unreadable.${cause}`)).toBeVisible();
    }
    await phone.look('camera-refused');
    expect(uploads).toEqual([]);

    await pickFromGallery(phone, await drawOnTransparency());
    await expectFigures(phone, {kcal: 560});
    expect(await colourAt(uploads[0].postDataBuffer()!, 5, 5)).toEqual([
      1, 1, 1,
    ]);
  });
}
