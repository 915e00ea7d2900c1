import {crc32} from 'node:zlib';
import {LIMITS} from '@wellness/core';
import fc from 'fast-check';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {SIDE_PX} from '../../src/analysis/model/siglip';
import {openPhoto, renderJpeg, renderPixels} from '../../src/analysis/photo';
import {plainImage} from './support';

const decode = async image => renderPixels(await openPhoto(image));
const refusal = image =>
  decode(image).then(
    () => 'accepted',
    ({status, code, message}) => `${status} ${code} ${message}`,
  );

// Where a camera stores the scene's top left corner, by the EXIF standard.
test.each([
  [1, 'northwest', 64],
  [2, 'northeast', 64],
  [3, 'southeast', 64],
  [4, 'southwest', 64],
  [5, 'northwest', 48],
  [6, 'southwest', 48],
  [7, 'southeast', 48],
  [8, 'northeast', 48],
])(
  'EXIF orientation %i is read upright',
  async (orientation, gravity, width) => {
    const mark = await plainImage(16, 16, 'black').png().toBuffer();
    const image = await plainImage(64, 48, 'white')
      .composite([{input: mark, gravity}])
      .withMetadata({orientation})
      .jpeg()
      .toBuffer();
    const pixels = await decode(image);
    expect(pixels[0]).toBeLessThan(20);
    expect(pixels.at(-1)).toBeGreaterThan(235);
    const corner = await renderPixels(await openPhoto(image), {
      left: 0,
      top: 0,
      width: 0.2,
      height: 0.2,
    });
    expect(corner.at(-1)).toBeLessThan(20);
    const forwarded = await sharp(
      await renderJpeg(await openPhoto(image)),
    ).metadata();
    expect(forwarded.width).toBe(width);
    expect(forwarded.exif).toBeUndefined();
  },
);

test.each([
  ['a progressive JPEG', image => image.jpeg({progressive: true})],
  ['a CMYK JPEG', image => image.toColourspace('cmyk').jpeg()],
  ['a 16-bit PNG', image => image.toColourspace('rgb16').png()],
  ['a palette PNG', image => image.png({palette: true})],
  ['a WebP', image => image.webp()],
])('%s keeps its colour', async (_, encode) => {
  const pixels = await decode(await encode(plainImage()).toBuffer());
  expect(pixels.length).toBe(SIDE_PX ** 2 * 3);
  [210, 180, 140].forEach((value, at) =>
    expect(Math.abs(pixels[at] - value)).toBeLessThan(12),
  );
});

test('grey has three channels, and transparency is white', async () => {
  const grey = await plainImage().toColourspace('b-w').jpeg().toBuffer();
  expect((await decode(grey)).length).toBe(SIDE_PX ** 2 * 3);
  const clear = await plainImage(1, 1, 'transparent').png().toBuffer();
  expect(new Set(await decode(clear))).toEqual(new Set([255]));
});

test.each(['jpeg', 'png', 'webp'])(
  'a truncated %s is refused',
  async format => {
    const noise = {type: 'gaussian', mean: 128, sigma: 40};
    const whole = await sharp({
      create: {width: 200, height: 200, channels: 3, noise},
    })
      .toFormat(format)
      .toBuffer();
    for (const length of [16, whole.length / 2, whole.length * 0.9]) {
      expect(await refusal(whole.subarray(0, length))).toMatch(
        /^422 broken_image/,
      );
    }
  },
);

test.each([
  ['HEIC', '\0\0\0\x18ftypheic\0\0\0\0mif1heic'],
  ['AVIF', '\0\0\0\x1cftypavif\0\0\0\0'],
  ['GIF', 'GIF89a\x01\0\x01\0'],
  ['SVG', '<?xml version="1.0"?><svg width="9" height="9"/>'],
])('%s is refused by name', async (format, head) => {
  expect(await refusal(Buffer.from(head, 'latin1'))).toContain(
    `415 unsupported_image ${format} images cannot be read`,
  );
});

test('other bytes are not an image', () =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array({maxLength: 300}), async bytes => {
      expect(await refusal(Buffer.from(bytes))).toMatch(/^400 not_an_image/);
    }),
  ));

test('too many bytes are refused before decoding', async () => {
  expect(await refusal(Buffer.alloc(LIMITS.imageBytes + 1))).toMatch(
    /^413 .* 8 MB/,
  );
});

test.each([
  [8000, 8000, '50 megapixels'],
  [10_000_000, 5, '20000 pixels long'],
  [5, 10_000_000, '20000 pixels long'],
])(
  '%i by %i pixels is refused from its header',
  async (width, height, limit) => {
    const png = await plainImage().png().toBuffer();
    png.writeUInt32BE(width, 16);
    png.writeUInt32BE(height, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    expect(await refusal(png)).toBe(
      `413 image_too_large The image is over ${limit}.`,
    );
  },
);
