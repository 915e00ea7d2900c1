import {LIMITS} from '@wellness/core';
import sharp, {type Sharp} from 'sharp';
import {HttpError} from '../http/errors';
import {SIDE_PX} from './model/siglip';

// The cache would keep decoded photos after their analysis.
sharp.cache(false);

/** A part of the upright photo, in fractions of its sides. */
export type Box = Record<'left' | 'top' | 'width' | 'height', number>;

export const WHOLE_PHOTO: Box = {left: 0, top: 0, width: 1, height: 1};

const SIGNATURE_BYTES = 256;
// Wider than any panorama. Shrinking takes memory by the length of a side, however few the pixels.
const LONGEST_SIDE_PX = 20_000;
// Matched before decoding, so that no other decoder ever sees an upload.
const READABLE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const UNSUPPORTED = {
  AVIF: /^.{4}ftypavi[fs]/s,
  HEIC: /^.{4}ftyp(he[iv].|m[is]f1)/s,
  GIF: /^GIF8[79]a/,
  TIFF: /^(II\*\0|MM\0\*)/,
  BMP: /^BM.{4}\0{4}/s,
  'JPEG XL': /^(\xff\n|.{4}JXL )/s,
  SVG: /<svg[\s>]/,
};

const tooLarge = (limit: string) =>
  new HttpError(413, 'image_too_large', `The image is over ${limit}.`);

function refuseAsBroken(): never {
  throw new HttpError(
    422,
    'broken_image',
    'The image is damaged or cut short.',
  );
}

function checkFormat(image: Buffer): void {
  const head = image.toString('latin1', 0, SIGNATURE_BYTES);
  if (READABLE.test(head)) return;
  const advice = 'Send a JPEG, PNG or WebP photo.';
  const [format] =
    Object.entries(UNSUPPORTED).find(([, mark]) => mark.test(head)) ?? [];
  throw format
    ? new HttpError(
        415,
        'unsupported_image',
        `${format} images cannot be read. ${advice}`,
      )
    : new HttpError(400, 'not_an_image', `This is not an image. ${advice}`);
}

/** Checks the header alone. The photo is decoded, upright, when it is rendered. */
export async function openPhoto(image: Buffer): Promise<Sharp> {
  if (image.length > LIMITS.imageBytes)
    throw tooLarge(`${LIMITS.imageBytes / 2 ** 20} MB`);
  checkFormat(image);
  // Some cameras write harmless faults, which the default would refuse.
  const photo = sharp(image, {failOn: 'error', limitInputPixels: false});
  const {width, height} = await photo.metadata().catch(refuseAsBroken);
  if (width * height > LIMITS.imagePixels)
    throw tooLarge(`${LIMITS.imagePixels / 1e6} megapixels`);
  if (Math.max(width, height) > LONGEST_SIDE_PX)
    throw tooLarge(`${LONGEST_SIDE_PX} pixels long`);
  return photo.autoOrient().flatten({background: 'white'});
}

async function crop(photo: Sharp, box: Box): Promise<Sharp> {
  const {width, height} = (await photo.metadata()).autoOrient;
  return photo.clone().extract({
    left: Math.floor(box.left * width),
    top: Math.floor(box.top * height),
    width: Math.max(Math.floor(box.width * width), 1),
    height: Math.max(Math.floor(box.height * height), 1),
  });
}

/** Squeezed to a square of RGB bytes, as the model's training photos were. */
export async function renderPixels(photo: Sharp, box?: Box): Promise<Buffer> {
  return (box ? await crop(photo, box) : photo.clone())
    .resize(SIDE_PX, SIDE_PX, {fit: 'fill'})
    .toColourspace('srgb')
    .raw()
    .toBuffer()
    .catch(refuseAsBroken);
}

/** A new JPEG, with none of the upload's metadata. */
export function renderJpeg(photo: Sharp): Promise<Buffer> {
  const side = LIMITS.uploadSidePx;
  return photo
    .resize(side, side, {fit: 'inside', withoutEnlargement: true})
    .jpeg()
    .toBuffer()
    .catch(refuseAsBroken);
}
