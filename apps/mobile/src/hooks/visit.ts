import type {Day} from '@wellness/core';
import {useCallback, useState} from 'react';
import {currentDay, useClock, useToday} from './today';

const LONGEST_VISIT_MS = 60 * 60_000;

const visitTo = (day: Day | undefined) =>
  day === undefined ? undefined : {day, on: currentDay(), at: Date.now()};

/** Today, or a past day that is let go after an hour or at midnight, so that no entry lands on it by surprise. */
export function useVisitedDay(first?: Day) {
  const today = useToday();
  const [visit, setVisit] = useState(() => visitTo(first));
  const day = useClock(now =>
    visit?.on === today && +now - visit.at < LONGEST_VISIT_MS
      ? visit.day
      : today,
  );
  const open = useCallback((next?: Day) => setVisit(visitTo(next)), []);
  return [day, open] as const;
}

/** A route's params for `day`. Today is left out, so that the screen follows it overnight. */
export const dayParams = (day: Day) => (day === currentDay() ? {} : {day});
