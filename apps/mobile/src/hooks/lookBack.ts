import {
  addDays,
  firstDayOfDiary,
  gatherEvidence,
  lastWholeWeek,
  LOOK_BACK_DAYS,
  type Day,
  type Evidence,
  type PastWeek,
} from '@wellness/core';
import {useMemo} from 'react';
import {useCatalogue} from './catalogue';
import {
  useDayLogs,
  useDiary,
  useHabitCalendar,
  useMonthsRead,
  useRecords,
} from './diary';
import {useWasFasted} from './fasting';
import {useProfileVersions} from './profile';
import {useToday} from './today';
import {useMayOfferLess} from './weight';
import {useWorkoutCatalogue} from './workouts';

/** The day from which the person's weeks run. */
export function useStartedOn(): Day {
  const noted = useRecords('pace')[0]?.startedOn;
  const calendar = useHabitCalendar();
  const today = useToday();
  const firstMonth = useDiary(view => view.head.profileMonths[0]);
  const read = useMonthsRead(noted || !firstMonth ? [] : [firstMonth]);
  const joinedOn = useDiary(view =>
    read ? view.profiles[0]?.date : undefined,
  );
  return noted ?? firstDayOfDiary(calendar, joinedOn, today);
}

export const usePastWeek = () =>
  lastWholeWeek(useHabitCalendar(), useStartedOn(), useToday());

/** Null until the weeks have been read. */
export function useEvidence({to}: PastWeek): Evidence | null {
  const month = useDayLogs(addDays(to, 1 - LOOK_BACK_DAYS), to);
  const today = useToday();
  const profiles = useProfileVersions();
  const wasFasted = useWasFasted();
  const mayEatLess = useMayOfferLess(today);
  const foods = useCatalogue();
  const workouts = useWorkoutCatalogue().data?.workouts;
  return useMemo(
    () =>
      month && mayEatLess !== null && profiles.length > 0
        ? gatherEvidence(month, {
            today,
            profiles,
            wasFasted,
            mayEatLess,
            foods,
            workouts: workouts ?? [],
          })
        : null,
    [month, today, profiles, wasFasted, mayEatLess, foods, workouts],
  );
}
