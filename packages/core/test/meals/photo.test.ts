import fc from 'fast-check';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {
  unreadableCause,
  uploadSize,
  uprightSteps,
  withoutJpegMetadata,
} from '../../src';

const picture = () =>
  sharp({create: {width: 24, height: 16, channels: 3, background: 'peru'}});

const tagged = await picture()
  .withMetadata({orientation: 6})
  .withExifMerge({IFD3: {GPSLatitude: '30/1 2/1 40/1'}})
  .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Telltale</x:xmpmeta>')
  .jpeg({progressive: true})
  .toBuffer();

const withSegment = (jpeg: Buffer, hex: string) =>
  Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from(hex.replaceAll(' ', ''), 'hex'),
    jpeg.subarray(2),
  ]);

test('stripping leaves the pixels and nothing else, in a buffer of its own size', async () => {
  const paddedComment = `ff fffe 000a ${Buffer.from('Telltale').toString('hex')}`;
  const bare = withoutJpegMetadata(withSegment(tagged, paddedComment));
  const {exif, xmp, icc} = await sharp(bare).metadata();
  expect([exif, xmp, icc]).toEqual([undefined, undefined, undefined]);
  expect(Buffer.from(bare).includes('Telltale')).toBe(false);
  expect(bare.buffer.byteLength).toBe(bare.length);
  expect(await sharp(bare).raw().toBuffer()).toEqual(
    await sharp(tagged, {ignoreIcc: true}).raw().toBuffer(),
  );
});

test('what is not a whole JPEG header is refused, never passed on unstripped', async () => {
  for (const file of [
    await picture().png().toBuffer(),
    tagged.subarray(0, 60),
  ]) {
    expect(() => withoutJpegMetadata(file)).toThrow('Not a JPEG');
  }
});

test('the orientation is read in either byte order', async () => {
  const bigEndian =
    'ffe1 0022 457869660000 4d4d002a 00000008 0001 0112 0003 00000001 0007 0000 00000000';
  const plain = await picture().jpeg().toBuffer();
  expect(uprightSteps(plain)).toEqual({degrees: 0, mirror: false});
  expect(uprightSteps(tagged)).toEqual({degrees: 90, mirror: false});
  expect(uprightSteps(withSegment(plain, bigEndian))).toEqual({
    degrees: 270,
    mirror: true,
  });
});

test('damaged metadata still gives a quarter turn or none', () => {
  const damage = fc.array(fc.tuple(fc.nat(60), fc.nat(255)), {maxLength: 4});
  fc.assert(
    fc.property(damage, changes => {
      const file = Uint8Array.from(tagged);
      for (const [at, byte] of changes) file[at] = byte;
      expect([0, 90, 180, 270]).toContain(uprightSteps(file).degrees);
    }),
  );
});

test('an upload keeps its shape within 1,024 whole pixels, and is never enlarged', () => {
  const side = fc.integer({min: 1, max: 20_000});
  fc.assert(
    fc.property(side, side, (width, height) => {
      const size = uploadSize({width, height});
      const longest = Math.max(width, height);
      const scale = Math.min(1024, longest) / longest;
      expect(Math.max(size.width, size.height)).toBe(Math.min(1024, longest));
      expect(Math.abs(size.width - width * scale)).toBeLessThan(1);
      expect(Math.abs(size.height - height * scale)).toBeLessThan(1);
      expect(Math.min(size.width, size.height)).toBeGreaterThan(0);
    }),
  );
});

test.each([
  ['\0\0\0\x18ftypheic', 'heic_image'],
  ['\xff\xd8\xff\xe0', 'broken_image'],
  ['\x89PNG\r\n', 'broken_image'],
  ['II*\0', 'unsupported_image'],
  ['<?xml version="1.0"?><svg>', 'unsupported_image'],
  ['%PDF-1.7', 'not_an_image'],
  ['', 'not_an_image'],
])('an unreadable file that begins %j is %s', (head, cause) => {
  expect(unreadableCause(Buffer.from(head, 'latin1'))).toBe(cause);
});
