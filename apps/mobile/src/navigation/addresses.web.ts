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

function hasImpossibleDay(path: string): boolean {
  const day = new URL(path, location.origin).searchParams.get('day');
  return (
    day !== null && !(daySchema.safeParse(day).success && day <= currentDay())
  );
}

/** `EditMeal` is at `/app/edit-meal`. Any other address opens the first screen. */
export const addressesOf: typeof Native.addressesOf = names => ({
  prefixes: [],
  config: {initialRouteName: names[0], screens: pathsOf(names)},
  getStateFromPath: (path, config) =>
    hasImpossibleDay(path) ? undefined : getStateFromPath(path, config),
});
