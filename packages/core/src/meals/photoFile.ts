import {LIMITS} from '../limits';

export interface PixelSize {
  width: number;
  height: number;
}

/** The size at which a photo is uploaded: the same shape, in whole pixels, never enlarged. */
export function uploadSize({width, height}: PixelSize): PixelSize {
  const scale = Math.min(1, LIMITS.uploadSidePx / Math.max(width, height));
  const side = (pixels: number) => Math.max(1, Math.round(pixels * scale));
  return {width: side(width), height: side(height)};
}

const SIGNATURES = [
  ['heic_image', /^.{4}ftyp(he[iv].|m[is]f1)/s],
  ['broken_image', /^(\xff\xd8|\x89PNG|GIF8|RIFF.{4}WEBP)/s],
  ['unsupported_image', /^(II\*|MM.\*|\xff\n|.{4}(JXL |ftypavi))|<svg/s],
] as const;

export type UnreadableCause = (typeof SIGNATURES)[number][0] | 'not_an_image';

/** Why a file that would not decode was unreadable, judged by its first bytes. */
export function unreadableCause(file: Uint8Array): UnreadableCause {
  const head = String.fromCharCode(...file.subarray(0, 256));
  return SIGNATURES.find(([, mark]) => mark.test(head))?.[0] ?? 'not_an_image';
}
