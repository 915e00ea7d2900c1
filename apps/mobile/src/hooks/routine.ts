import {
  stageOf,
  withPace,
  type Day,
  type Pace,
  type PaceChoice,
  type Weekday,
} from '@wellness/core';
import {diary} from '#/diary';
import {save, useHabitCalendar, useRecords} from './diary';
import {currentDay, useToday} from './today';

const UNANSWERED: PaceChoice = {pace: 'skipped', restartedOn: null};
const NO_WEEKDAYS: Weekday[] = [];
/** An answer cannot be deleted, and one as old as this holds nothing back. */
const LONG_AGO = '1970-01-01';

export const usePace = (): PaceChoice => useRecords('pace')[0] ?? UNANSWERED;

export const useStage = () =>
  stageOf(useHabitCalendar(), usePace(), useToday());

export function savePace(pace: Pace, startedOn?: Day): Promise<boolean> {
  const {head, undated} = diary.view;
  const before = undated.pace?.[0] ?? UNANSWERED;
  const choice = withPace(head.calendar, before, pace, currentDay());
  return save({
    kind: 'pace',
    record: {id: 'pace', ...choice, ...(startedOn && {startedOn})},
  });
}

/** Empty until days are chosen. */
export const useWorkoutWeekdays = () =>
  useRecords('workoutWeek')[0]?.weekdays ?? NO_WEEKDAYS;

export const saveWorkoutWeekdays = (weekdays: Weekday[]) =>
  save({kind: 'workoutWeek', record: {id: 'workoutWeek', weekdays}});

export const answerTo = (id: string, times: number, date = currentDay()) => ({
  kind: 'dismissal' as const,
  record: {id, date, times},
});

export const markTakenUp = (id: string) => save(answerTo(id, 0));

export function putOff(id: string): Promise<boolean> {
  const before = diary.view.undated.dismissal?.find(answer => answer.id === id);
  const saidToday = before?.date === currentDay() && before.times > 0;
  return save(answerTo(id, (before?.times ?? 0) + (saidToday ? 0 : 1)));
}

/** As if these had never been answered. */
export const bringBack = (ids: readonly string[]) =>
  save(...ids.map(id => answerTo(id, 0, LONG_AGO)));
