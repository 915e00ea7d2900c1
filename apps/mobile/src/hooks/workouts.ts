import {useQuery} from '@tanstack/react-query';
import {
  isUnfinished,
  nextWorkout,
  programmeLevels,
  type Workout,
} from '@wellness/core';
import {useMemo} from 'react';
import {KEPT_OFFLINE} from '#/api/queryCache';
import {fetchWorkouts} from '#/api/workouts';
import {useRecords} from './diary';
import {useLocale} from './language';

export function useWorkoutCatalogue() {
  return useQuery({
    queryKey: ['catalogue', 'workouts'],
    queryFn: fetchWorkouts,
    staleTime: 3_600_000,
    ...KEPT_OFFLINE,
  });
}

/** Empty until the catalogue has been fetched once. */
export function useProgramme() {
  const workouts = useWorkoutCatalogue().data?.workouts;
  const progress = useRecords('workoutProgress');
  return useMemo(() => {
    const progressOf = (id?: string) =>
      progress.find(entry => entry.workoutId === id);
    const next = nextWorkout(workouts ?? [], progress);
    return {
      levels: programmeLevels(workouts ?? [], progress),
      next,
      nextIsUnfinished: isUnfinished(progressOf(next?.id)),
      progressOf,
    };
  }, [workouts, progress]);
}

export function useWorkoutTitle() {
  const locale = useLocale();
  return (workout: Workout) =>
    locale === 'ar' ? workout.titleAr : workout.titleEn;
}
