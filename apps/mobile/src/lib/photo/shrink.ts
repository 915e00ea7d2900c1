import {uploadSize} from '@wellness/core';
import {Images, type Image} from 'react-native-nitro-image';
import {JPEG_QUALITY, mealPhoto, type MealPhoto} from './contract';

const WHITE = {r: 1, g: 1, b: 1};

/** Draws the image afresh on white, so that transparency does not turn black. Disposes of `source`. */
export async function shrinkImage(
  source: Image,
  {degrees, mirror} = {degrees: 0, mirror: false},
): Promise<MealPhoto> {
  const held = [source];
  const hold = (image: Image) => {
    held.push(image);
    return image;
  };
  try {
    const {width, height} = uploadSize(source);
    // Without alpha, Android would draw in 16-bit colour.
    const sheet = hold(
      await Images.createBlankImageAsync(width, height, true, WHITE),
    );
    const small = hold(await source.resizeAsync(width, height));
    let image = hold(await sheet.renderIntoAsync(small, 0, 0, width, height));
    if (degrees) image = hold(await image.rotateAsync(degrees));
    if (mirror) image = hold(await image.mirrorHorizontallyAsync());
    const {buffer} = await image.toEncodedImageDataAsync(
      'jpg',
      100 * JPEG_QUALITY,
    );
    return mealPhoto(buffer, {width: image.width, height: image.height});
  } finally {
    // Not earlier: on Android a resize to the same size shares its source's pixels.
    held.forEach(image => image.dispose());
  }
}
