import {
  monthOf,
  rulesOf,
  type Change,
  type Day,
  type HabitCalendar,
  type Month,
  type RecordRef,
  type StepDay,
} from '@wellness/core';

/** Raise this, and extend `upgrade`, when a stored shape changes or a kind is added. */
export const STORE_FORMAT = 2;

export interface Entry {
  change: Change;
  /** The write's place in the queue, until the server has it. */
  ticket?: number;
  /** It is hidden, and will be deleted once its Undo has lapsed. */
  removedAt?: string;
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
  /** The server had no room for some of the unsent writes. */
  accountFull: boolean;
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
  accountFull: false,
  calendar: {},
  profileMonths: [],
};
export const EMPTY_PAGE: Page = {entries: {}, steps: {}};

export const UNDATED_PAGE = 'undated';
export const storageKey = (name: string) => `diary/${name}`;
export const HEAD_KEY = storageKey('head');

export const everyPage = ({calendar}: Head) => [
  UNDATED_PAGE,
  ...Object.keys(calendar),
];

export function pageOf({kind, record}: RecordRef): string {
  return record.date && rulesOf(kind)?.filing === 'month'
    ? monthOf(record.date)
    : UNDATED_PAGE;
}

export const isUnsent = ({ticket, removedAt}: Entry) =>
  Boolean(ticket ?? removedAt);

/** The page holding the profile that was in force when `month` began. */
export function inheritedProfilePage(
  {profileMonths}: Head,
  month: Month,
): Month | undefined {
  return profileMonths.findLast(earlier => earlier < month) ?? profileMonths[0];
}
