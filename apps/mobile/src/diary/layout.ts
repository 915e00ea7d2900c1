import {
  monthOf,
  type Change,
  type Day,
  type HabitCalendar,
  type Kind,
  type Month,
  type StepDay,
} from '@wellness/core';

/** Raise this, and add a migration, when a stored shape changes. */
export const STORE_FORMAT = 1;

export interface Entry {
  change: Change;
  /** The write's place in the queue, until the server has it. */
  ticket?: number;
}

/** One stored value: a month of dated records, or all the undated ones. */
export interface Page {
  entries: Record<string, Entry>;
  steps: Record<Day, StepDay>;
}

interface SetAsideWrite {
  change: Change;
  code: string;
}

/** Small, read at start-up, and written together with every page. */
export interface Head {
  format: number;
  ownerId: string | null;
  cursor: string | null;
  /** The owner's records have been pulled to the end at least once. */
  caughtUp: boolean;
  nextTicket: number;
  unsentByPage: Record<string, number>;
  setAside: SetAsideWrite[];
  calendar: HabitCalendar;
  /** Months that hold a version of the profile, oldest first. */
  profileMonths: Month[];
}

export const EMPTY_HEAD: Head = {
  format: STORE_FORMAT,
  ownerId: null,
  cursor: null,
  caughtUp: false,
  nextTicket: 1,
  unsentByPage: {},
  setAside: [],
  calendar: {},
  profileMonths: [],
};
export const EMPTY_PAGE: Page = {entries: {}, steps: {}};

export const UNDATED_PAGE = 'undated';
export const storageKey = (name: string) => `diary/${name}`;
export const HEAD_KEY = storageKey('head');

const MONTHLY_KINDS = [
  'meal',
  'water',
  'mood',
  'profile',
  'workoutCompletion',
] as const;
export type UndatedKind = Exclude<Kind, (typeof MONTHLY_KINDS)[number]>;

export function pageOf({
  kind,
  record,
}: {
  kind: Kind;
  record: {id: string; date?: Day};
}): string {
  return record.date && MONTHLY_KINDS.some(monthly => monthly === kind)
    ? monthOf(record.date)
    : UNDATED_PAGE;
}

/** The page holding the profile that was in force when `month` began. */
export function inheritedProfilePage(
  {profileMonths}: Head,
  month: Month,
): Month | undefined {
  return profileMonths.findLast(earlier => earlier < month) ?? profileMonths[0];
}
