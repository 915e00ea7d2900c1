import type {Day} from '@wellness/core';

export function StepsCard(_: {day: Day}) {
  return null;
}
