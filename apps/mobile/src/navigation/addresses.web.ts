import {
  getStateFromPath,
  type PathConfigMap,
  type ParamListBase,
} from '@react-navigation/native';
import {daySchema} from '@wellness/core';
import {currentDay} from '#/hooks/today';
import type * as Native from './addresses';
import {TABS} from './Tabs';

const pathsOf = (names: string[]): PathConfigMap<ParamListBase> =>
  Object.fromEntries(
    names.map(name => [
      name,
      name === 'Tabs'
        ? {screens: pathsOf(Object.keys(TABS))}
        : `app/${name.replace(/\B[A-Z]/g, '-$&').toLowerCase()}`,
    ]),
  ) as PathConfigMap<ParamListBase>;

/** A photo or a picked food is held only in memory, so its form cannot be opened again. */
function canOpen(path: string): boolean {
  const {pathname, searchParams} = new URL(path, location.origin);
  const day = searchParams.get('day') ?? currentDay();
  return (
    daySchema.safeParse(day).success &&
    day <= currentDay() &&
    pathname !== '/app/photo-meal' &&
    !searchParams.has('draftId')
  );
}

/** `EditMeal` is at `/app/edit-meal`. Any other address opens the first screen. */
export const addressesOf: typeof Native.addressesOf = names => ({
  prefixes: [],
  config: {initialRouteName: names[0], screens: pathsOf(names)},
  getStateFromPath: (path, config) =>
    canOpen(path) ? getStateFromPath(path, config) : undefined,
});
