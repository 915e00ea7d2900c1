import {addDays, localDay, localMoment, type Day} from '@wellness/core';
import {useSyncExternalStore} from 'react';
import {onForeground} from '#/lib/connection';

// Also catches a change of clock or time zone while the app is open.
const LONGEST_WAIT_MS = 60_000;

/** The phone's date at this very moment: use it when a tap is filed. */
export const currentDay = (): Day => localDay(new Date());

function onClockChange(listener: () => void) {
  let timer: ReturnType<typeof setTimeout>;
  function check() {
    clearTimeout(timer);
    const untilMidnight =
      localMoment(addDays(currentDay(), 1)).getTime() - Date.now();
    timer = setTimeout(check, Math.min(untilMidnight, LONGEST_WAIT_MS));
    listener();
  }
  check();
  const stopWatching = onForeground(check);
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}

/** Reads the clock each minute and on each return to the app. `read` must give a primitive. */
export function useClock<Reading>(read: (now: Date) => Reading): Reading {
  return useSyncExternalStore(onClockChange, () => read(new Date()));
}

export const useToday = () => useClock(localDay);
export const useHour = () => useClock(now => now.getHours());
