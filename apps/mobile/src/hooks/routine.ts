import {
  withPace,
  type Dismissal,
  type Pace,
  type PaceChoice,
  type Weekday,
} from '@wellness/core';
import {diary} from '#/diary';
import {save, useRecords} from './diary';
import {currentDay} from './today';

const UNANSWERED: PaceChoice = {pace: 'skipped', restartedOn: null};
const NO_WEEKDAYS: Weekday[] = [];

export const usePace = (): PaceChoice => useRecords('pace')[0] ?? UNANSWERED;

export function savePace(pace: Pace): Promise<boolean> {
  const {head, undated} = diary.view;
  const before = undated.pace?.[0] ?? UNANSWERED;
  const choice = withPace(head.calendar, before, pace, currentDay());
  return save({kind: 'pace', record: {id: 'pace', ...choice}});
}

/** Empty until days are chosen. */
export const useWorkoutWeekdays = () =>
  useRecords('workoutWeek')[0]?.weekdays ?? NO_WEEKDAYS;

export const saveWorkoutWeekdays = (weekdays: Weekday[]) =>
  save({kind: 'workoutWeek', record: {id: 'workoutWeek', weekdays}});

const saveAnswer = (id: string, times: number) =>
  save({kind: 'dismissal', record: {id, date: currentDay(), times}});

export const markTakenUp = (id: string) => saveAnswer(id, 0);

export function putOff(id: string): Promise<boolean> {
  const before = diary.view.undated.dismissal?.find(answer => answer.id === id);
  const saidToday = before?.date === currentDay() && before.times > 0;
  return saveAnswer(id, (before?.times ?? 0) + (saidToday ? 0 : 1));
}

export const bringBack = (dismissals: readonly Dismissal[]) =>
  save(
    ...dismissals.map(record => ({
      kind: 'dismissal' as const,
      record: {...record, times: 0},
    })),
  );
