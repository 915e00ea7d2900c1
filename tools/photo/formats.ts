import {mean} from '@wellness/core';
import {openPhoto, renderPixels} from '../../apps/server/src/analysis/photo';
import {HttpError} from '../../apps/server/src/http/errors';
import {describeShare, show} from './measures';
import type {PhotoSets} from './photoSets';

/** Of 255, between two renderings of one scene. */
const MOST_PIXEL_DIFFERENCE = 8;

const areAlike = (a: Buffer, b: Buffer) =>
  mean([...a].map((byte, at) => Math.abs(byte - b[at]!)))! <
  MOST_PIXEL_DIFFERENCE;

/** A turned photo must match one of the set's photos that is stored upright. */
export async function showFormats({formats}: PhotoSets) {
  if (formats.length === 0) return;
  const upright: Buffer[] = [];
  const turned: Buffer[] = [];
  for (const file of formats) {
    try {
      const pixels = await renderPixels(await openPhoto(file.bytes()));
      (file.exif_orientation > 1 ? turned : upright).push(pixels);
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      show(`Refused ${file.name}`, error.message);
    }
  }
  const righted = turned.filter(pixels =>
    upright.some(other => areAlike(pixels, other)),
  );
  show(
    'Formats read',
    describeShare(upright.length + turned.length, formats.length),
  );
  show(
    '  turned photos that come out upright',
    describeShare(righted.length, turned.length),
  );
}
