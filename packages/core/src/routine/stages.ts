import {daysBetween, type Day} from '../days';
import type {HabitCalendar} from '../diary';
import type {Pace} from '../records';
import {daysInRuns, ENTERED_HABITS, hasTried, runsOf, type Run} from './runs';

export const STAGES = ['firstSteps', 'rhythm', 'routine'] as const;
export type Stage = (typeof STAGES)[number];

const DAYS_TO_RHYTHM = 7;
export const DAYS_TO_ROUTINE = 21;

export interface PaceChoice {
  pace: Pace;
  restartedOn: Day | null;
}

/** Days with an entry that count towards a routine, up to the offset `to`. */
export function daysPractised(
  entered: readonly Run[],
  {restartedOn}: PaceChoice,
  today: Day,
  to = 0,
): number {
  const from = restartedOn ? daysBetween(today, restartedOn) : -Infinity;
  return daysInRuns(entered, from, to);
}

/** Days need not be in a row, so time away never takes a stage back. */
export function stageOf(
  calendar: HabitCalendar,
  choice: PaceChoice,
  today: Day,
): {stage: Stage; days: number} {
  const entered = runsOf(calendar, ENTERED_HABITS, today);
  const days = daysPractised(entered, choice, today);
  if (choice.pace === 'routine' || days >= DAYS_TO_ROUTINE)
    return {stage: 'routine', days};
  const underway =
    days >= DAYS_TO_RHYTHM ||
    ENTERED_HABITS.every(habit => hasTried(calendar, habit));
  return {stage: underway ? 'rhythm' : 'firstSteps', days};
}

/**
 * Turning to "Just starting" brings the small steps back for someone who had
 * finished them. Turning away again restores their count of days.
 */
export function withPace(
  calendar: HabitCalendar,
  before: PaceChoice,
  pace: Pace,
  today: Day,
): PaceChoice {
  if (pace !== 'starting') return {pace, restartedOn: null};
  const {restartedOn} = before;
  const restarts =
    before.pace !== pace &&
    stageOf(calendar, {pace, restartedOn}, today).stage === 'routine';
  return {pace, restartedOn: restarts ? today : restartedOn};
}
