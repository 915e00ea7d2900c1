import {
  dayRange,
  emptyDayLog,
  monthOf,
  type Day,
  type DayLog,
  type Draft,
  type Kind,
  type Month,
  type RecordOf,
  type RecordRef,
} from '@wellness/core';
import {useEffect, useMemo, useSyncExternalStore} from 'react';
import {diary} from '#/diary';
import {bringBack, deleteHidden, hideRecords} from '#/diary/removals';
import type {DiaryView} from '#/diary/view';
import {saveDrafts} from '#/diary/writes';
import {i18n} from '#/i18n';
import {showToast} from '#/lib/toast';
import {reportFailedSave} from '#/session/failedSave';
import {syncSoon} from '#/session/syncing';

export {movedTo} from '#/diary/writes';

const NO_RECORDS: never[] = [];
const NOTHING_LOGGED = emptyDayLog('');

/** `select` must return a part of the view or a primitive, never a new object. */
export function useDiary<Part>(select: (view: DiaryView) => Part): Part {
  return useSyncExternalStore(diary.subscribe, () => select(diary.view));
}

/** Reads the months from the phone's store, and says whether they have arrived. */
export function useMonthsRead(months: readonly Month[]): boolean {
  const names = [...new Set(months)].join();
  useEffect(() => {
    if (names)
      diary.read(names.split(',')).catch(() => showToast(i18n.t('readFailed')));
  }, [names]);
  return useDiary(view => months.every(month => view.logs[month]));
}

/** One part of one day. Its reader renders again only when that part changes. */
export function useLogged<Part extends Exclude<keyof DayLog, 'day'>>(
  day: Day,
  part: Part,
): DayLog[Part] {
  useMonthsRead([monthOf(day)]);
  return useDiary(
    view => (view.logs[monthOf(day)]?.[day] ?? NOTHING_LOGGED)[part],
  );
}

/** A log for every day of a short range, oldest first. Null until its months are read. */
export function useDayLogs(from: Day, to: Day): DayLog[] | null {
  const days = useMemo(() => dayRange(from, to), [from, to]);
  const ready = useMonthsRead(days.map(monthOf));
  const logs = useDiary(view => view.logs);
  return useMemo(
    () =>
      ready
        ? days.map(day => logs[monthOf(day)]?.[day] ?? emptyDayLog(day))
        : null,
    [ready, days, logs],
  );
}

export const useHabitCalendar = () => useDiary(view => view.head.calendar);

/** Every record of a kind that is not filed by month, sorted by its key. */
export function useRecords<K extends Kind>(kind: K): RecordOf<K>[] {
  return useDiary(view => view.undated[kind] ?? NO_RECORDS);
}

async function stored(writing: Promise<void>): Promise<boolean> {
  try {
    await writing;
  } catch (error) {
    reportFailedSave(error);
    return false;
  }
  syncSoon();
  return true;
}

/** The one door for edits. A failure is shown to the user and resolves to false. */
export const save = (...drafts: Draft[]) =>
  stored(saveDrafts(diary, drafts, new Date()));

/** Hides the records at once, and deletes them when the toast's Undo has lapsed. */
export async function removeWithUndo(
  message: string,
  ...refs: RecordRef[]
): Promise<boolean> {
  const hidden = await stored(hideRecords(diary, refs, new Date()));
  if (hidden) {
    showToast(message, {
      label: i18n.t('undo'),
      onPress: () => stored(bringBack(diary, refs)),
      onLapse: () => stored(deleteHidden(diary, refs)),
    });
  }
  return hidden;
}

/** An Undo does not outlive the app. */
export function useRemovalUpkeep(): void {
  useEffect(() => void stored(deleteHidden(diary)), []);
}
