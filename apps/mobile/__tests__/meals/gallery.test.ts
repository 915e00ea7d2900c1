import {Platform} from 'react-native';
import sharp from 'sharp';
import {pickPhoto} from '../../src/lib/photo/gallery';
import {files, gallery, undisposed} from './nativePhotos';

jest.mock('react-native-image-picker', () => {
  require('react-native').NativeModules.ImagePicker =
    require('./nativePhotos').imagePicker;
  return jest.requireActual('react-native-image-picker');
});
jest.mock('react-native-file-access', () => {
  require('react-native').NativeModules.FileAccess =
    require('./nativePhotos').fileAccess;
  return jest.requireActual('react-native-file-access');
});
jest.mock('react-native-nitro-image', () =>
  require('react-native-nitro-image/src'),
);
jest.mock('react-native-nitro-modules', () => require('./nativePhotos').nitro);

const drawing = (width: number, height: number, shapes: string) =>
  sharp(
    Buffer.from(
      `<svg width="${width}" height="${height}" viewBox="0 0 2 2" preserveAspectRatio="none">${shapes}</svg>`,
    ),
  );

const QUARTERS = ['red', 'lime', 'blue', 'black']
  .map(
    (fill, index) =>
      `<rect x="${index % 2}" y="${index >> 1}" width="1" height="1" fill="${fill}"/>`,
  )
  .join('');

/** The colours of a picture's four quarters as a viewer shows them, each level as 0 or 1. */
async function quartersOf(file: Buffer) {
  const levels = await sharp(file)
    .autoOrient()
    .resize(2, 2, {fit: 'fill'})
    .removeAlpha()
    .raw()
    .toBuffer();
  return [...levels].map(level => Math.round(level / 255)).join('');
}

async function pick(file: Buffer) {
  gallery.chosen = file;
  const photo = (await pickPhoto())!;
  return {...photo, bytes: Buffer.from(photo.jpeg)};
}

describe.each(['android', 'ios'] as const)('the gallery on %s', system => {
  const NOT_OURS = ['/app/cache/export.json', '/app/tmp/poster.jpg'];
  beforeEach(() => {
    Platform.OS = system;
    for (const path of NOT_OURS) files.set(path, Buffer.of());
  });
  afterEach(() => {
    expect([...files.keys()]).toEqual(NOT_OURS);
    expect(undisposed.size).toBe(0);
  });

  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'orientation %i comes out upright, with no metadata and no copy left',
    async orientation => {
      const original = await drawing(60, 40, QUARTERS)
        .withMetadata({orientation})
        .withExifMerge({IFD3: {GPSLatitude: '30/1 2/1 40/1'}})
        .jpeg()
        .toBuffer();
      const {bytes, width, uri} = await pick(original);
      expect(await quartersOf(bytes)).toBe(await quartersOf(original));
      expect(width).toBe(orientation > 4 ? 40 : 60);
      expect((await sharp(bytes).metadata()).exif).toBeUndefined();
      expect(uri).toBe(`data:image/jpeg;base64,${bytes.toString('base64')}`);
    },
  );

  test('a transparent PNG that the picker failed to shrink becomes a small white JPEG', async () => {
    const {bytes} = await pick(await drawing(2048, 100, '').png().toBuffer());
    expect(await sharp(bytes).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1024,
      height: 50,
    });
    expect(await quartersOf(bytes)).toBe('1'.repeat(12));
  });

  test('a damaged file is refused with its cause', async () => {
    await expect(pick(Buffer.from('ffd8ffe0', 'hex'))).rejects.toMatchObject({
      code: 'broken_image',
    });
  });

  test('closing the picker gives no photo', async () => {
    gallery.chosen = null;
    expect(await pickPhoto()).toBeNull();
  });
});
