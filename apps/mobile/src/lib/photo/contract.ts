import {
  unreadableCause,
  withoutJpegMetadata,
  type PixelSize,
  type UnreadableCause,
} from '@wellness/core';
import {fromByteArray} from 'base64-js';
import type {ReactNode} from 'react';

export const JPEG_QUALITY = 0.8;

/** Upright, shrunk and free of metadata. It exists in memory only. */
export interface MealPhoto extends PixelSize {
  jpeg: ArrayBuffer;
  /** The same bytes, for showing. */
  uri: string;
}

export function mealPhoto(encoded: ArrayBuffer, size: PixelSize): MealPhoto {
  const bare = withoutJpegMetadata(new Uint8Array(encoded));
  return {
    ...size,
    jpeg: bare.buffer,
    uri: `data:image/jpeg;base64,${fromByteArray(bare)}`,
  };
}

export class UnreadablePhoto extends Error {
  readonly code: UnreadableCause;

  constructor(file: Uint8Array) {
    super('The file could not be read as a photo');
    this.code = unreadableCause(file);
  }
}

type CameraTrouble =
  /** Permission can be asked for again. */
  | 'refused'
  /** Only the phone's settings can allow it. */
  | 'blocked'
  | 'blockedInBrowser'
  | 'unavailable';

export interface MealCamera {
  status: 'starting' | 'ready' | CameraTrouble;
  /** The live picture, which fills its parent. */
  preview: ReactNode;
  capture: () => Promise<MealPhoto>;
  /** Does what can be done about the trouble: asks again, opens settings or restarts. */
  recover: () => unknown;
}
