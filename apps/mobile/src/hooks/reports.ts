import {
  activeWeek,
  addDays,
  ageOn,
  buildReport,
  WEEK_DAYS,
  type Day,
  type Report,
} from '@wellness/core';
import {useMemo} from 'react';
import {useDayLogs} from './diary';
import {useProfile, useProfileVersions} from './profile';
import {useToday} from './today';
import {useWorkoutCatalogue} from './workouts';

export const weekEndingOn = (day: Day) =>
  [addDays(day, 1 - WEEK_DAYS), day] as const;

/** Null until the range's months are read. */
export function useReport(from: Day, to: Day): Report | null {
  const logs = useDayLogs(from, to);
  const profiles = useProfileVersions();
  const today = useToday();
  return useMemo(
    () => logs && buildReport(logs, profiles, today),
    [logs, profiles, today],
  );
}

/** The seven days that end on `day`. Null until they are read. */
export function useActiveWeek(day: Day) {
  const week = useDayLogs(...weekEndingOn(day));
  const age = ageOn(useProfile(day).birthDate, day);
  const workouts = useWorkoutCatalogue().data?.workouts;
  return week && activeWeek(week, age, workouts ?? []);
}
