// Stand-ins for the native halves of the photo libraries, written after their Kotlin and Swift.
import {Platform} from 'react-native';
import sharp from 'sharp';

export const files = new Map<string, Buffer>();
export const undisposed = new Set<FakeImage>();

class FakeImage {
  width: number;
  height: number;
  png: Buffer;

  static async of(drawing: any) {
    const {data, info} = await drawing
      .png()
      .toBuffer({resolveWithObject: true});
    const image = Object.assign(new FakeImage(), {
      png: data,
      width: info.width,
      height: info.height,
    });
    undisposed.add(image);
    return image;
  }

  pixels() {
    if (!undisposed.has(this)) throw new Error('The bitmap was recycled');
    return sharp(this.png);
  }

  dispose = () => undisposed.delete(this);
  resizeAsync = (width, height) =>
    FakeImage.of(this.pixels().resize(width, height, {fit: 'fill'}));
  rotateAsync = degrees => FakeImage.of(this.pixels().rotate(degrees));
  mirrorHorizontallyAsync = () => FakeImage.of(this.pixels().flop());
  renderIntoAsync = async (image, left, top) =>
    FakeImage.of(
      this.pixels().composite([
        {input: await image.pixels().toBuffer(), left, top},
      ]),
    );

  /** Like Apple's encoder, it writes EXIF of its own. */
  async toEncodedImageDataAsync(format, quality) {
    const encoded = await this.pixels()
      .withExif({IFD0: {Software: 'Encoder'}})
      .toFormat(format, {quality})
      .toBuffer();
    return {buffer: Uint8Array.from(encoded).buffer};
  }
}

export const imageOf = (file: Buffer) => FakeImage.of(sharp(file).autoOrient());

const imageFactory = {
  async loadFromFileAsync(uri: string) {
    const file = files.get(uri.replace('file://', ''))!;
    return Platform.OS === 'ios' ? imageOf(file) : FakeImage.of(sharp(file));
  },
  createBlankImageAsync: (width, height, _alpha, {r, g, b}) =>
    FakeImage.of(
      sharp({
        create: {
          width,
          height,
          channels: 4,
          background: {r: 255 * r, g: 255 * g, b: 255 * b},
        },
      }),
    ),
};

export const fileAccess = {
  getConstants: () => ({CacheDir: '/app/cache', DocumentDir: '/app/Documents'}),
  ls: async (folder: string) =>
    [...files.keys()]
      .filter(path => path.startsWith(`${folder}/`))
      .map(path => path.slice(folder.length + 1)),
  unlink: async (path: string) => void files.delete(path),
};

export const gallery = {chosen: null as Buffer | null};

export const imagePicker = {
  launchImageLibrary({includeBase64}, answer) {
    const {chosen} = gallery;
    if (!chosen) return answer({didCancel: true});
    const copies =
      Platform.OS === 'ios'
        ? ['/app/tmp/6F9619FF-8B86-D011-B42D-00C04FC964FF.jpg']
        : ['reported', 'unreported'].map(
            name => `/app/cache/rn_image_picker_lib_temp_${name}.jpg`,
          );
    for (const path of copies) files.set(path, chosen);
    answer({
      assets: [
        {
          uri: `file://${copies[0]}`,
          base64: includeBase64 ? chosen.toString('base64') : undefined,
        },
      ],
    });
  },
};

export const photoOutput = {capturePhoto: jest.fn()};

export const cameraFactory = {
  cameraPermissionStatus: 'not-determined',
  requestCameraPermission: jest.fn(),
  createPhotoOutput: () => photoOutput,
  createDeviceFactory: async () => ({
    cameraDevices: [],
    addOnCameraDevicesChangedListener() {},
  }),
};

const hybridObjects = {
  CameraFactory: cameraFactory,
  ImageFactory: imageFactory,
  ImageUtils: {thumbHashToBase64String() {}, thumbhashFromBase64String() {}},
};

export const nitro = {
  NitroModules: {createHybridObject: name => hybridObjects[name]},
  getHostComponent: () => 'NitroView',
};
