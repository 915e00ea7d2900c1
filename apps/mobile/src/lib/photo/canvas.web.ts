import {uploadSize} from '@wellness/core';
import {JPEG_QUALITY, mealPhoto, type MealPhoto} from './contract';

/** Draws the bitmap afresh on white, so that transparency does not turn black. Closes `bitmap`. */
export async function shrinkBitmap(bitmap: ImageBitmap): Promise<MealPhoto> {
  const size = uploadSize(bitmap);
  const canvas = new OffscreenCanvas(size.width, size.height);
  const pen = canvas.getContext('2d')!;
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, size.width, size.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(bitmap, 0, 0, size.width, size.height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  return mealPhoto(await jpeg.arrayBuffer(), size);
}
