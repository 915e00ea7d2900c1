import type {Segment} from '@wellness/core';
import {contentPath} from '../../paths';

export const FRAME_RATE = 24;
export const PREVIEW_SEC = 10;
/** Every move's loop fits this a whole number of times, so no repetition is cut short. */
export const WORK_STEP_SEC = 10;
/** One breath of the resting figure. */
export const REST_STEP_SEC = 5;

export const POSITIONS = ['standing', 'floor'] as const;
export type Position = (typeof POSITIONS)[number];

/** `name` is a move's id, or for a rest the position that it is taken in. */
export function clipPath(phase: Segment['phase'], name: string): string {
  return contentPath('workouts', 'clips', `${name}.${phase}.mp4`);
}

export function posterPath(moveId: string): string {
  return contentPath('workouts', 'posters', `${moveId}.jpg`);
}
