import type {Day} from '@wellness/core';

export function QuickMeals(_: {day: Day; onLogged: () => void}) {
  return null;
}
