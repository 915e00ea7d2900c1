import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {distinctlyNamed, type Meal, type Month} from '@wellness/core';
import {storageKey, type Page} from './layout';
import {EMPTY_VIEW, withPages, type DiaryView} from './view';

type Digests = Record<Month, Meal[]>;

const mealMonths = ({head: {calendar}}: DiaryView) =>
  Object.keys(calendar)
    .filter(month => calendar[month]!.meals !== 0)
    .sort()
    .reverse();

const latestFirst = ({logs}: DiaryView, month: Month) =>
  Object.values(logs[month]!)
    .sort((a, b) => (a.day < b.day ? -1 : 1))
    .flatMap(log => log.meals)
    .reverse();

/**
 * The last meal of each name in the months that the view lacks. They are read
 * one at a time and let go, so that years of them hold up no keystroke.
 */
export async function digestUnread(
  view: DiaryView,
  storage: Pick<AsyncStorage, 'getItem'>,
): Promise<Digests> {
  const digests: Digests = {};
  for (const month of mealMonths(view).filter(name => !view.logs[name])) {
    const stored = await storage.getItem(storageKey(month));
    if (!stored) continue;
    const alone = withPages(EMPTY_VIEW, {[month]: JSON.parse(stored) as Page});
    digests[month] = distinctlyNamed(latestFirst(alone, month));
  }
  return digests;
}

/** The latest first. A month enters the view before it changes, so a digest is never out of date. */
export function loggedMeals(view: DiaryView, digests: Digests = {}): Meal[] {
  return mealMonths(view).flatMap(month =>
    view.logs[month] ? latestFirst(view, month) : (digests[month] ?? []),
  );
}
