import type {Motion} from '../rig/pose';
import {BACK} from './back';
import {CARDIO} from './cardio';
import {CORE} from './core';
import {GENTLE} from './gentle';
import {LEGS} from './legs';
import {PUSH} from './push';

export {RESTS} from './rests';

/** By the move's id in the workout catalogue. */
export const MOTIONS: Record<string, Motion> = {
  ...CARDIO,
  ...LEGS,
  ...PUSH,
  ...CORE,
  ...BACK,
  ...GENTLE,
};
