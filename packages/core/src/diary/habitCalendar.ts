import {dayParts, monthOf, type Day, type Month} from '../days';
import type {Profile} from '../records';
import {profileOn} from '../target';
import type {DayLog} from './dayLog';

export const HABITS = ['water', 'meals', 'mood', 'steps', 'workouts'] as const;
export type Habit = (typeof HABITS)[number];

/**
 * For each habit, bit n is set when day n + 1 of the month counts. Exercise
 * logged by hand marks a day for `workouts`, and adds nothing to `workoutCount`.
 */
type MonthMarks = Record<Habit, number> & {workoutCount: number};

/**
 * An index of the whole diary, small enough to read at start-up. A month's
 * marks are worked out afresh from its entries whenever those change.
 */
export type HabitCalendar = Record<Month, MonthMarks>;

export function markMonth(
  logs: readonly DayLog[],
  profiles: readonly Profile[],
): MonthMarks {
  const marks = {
    water: 0,
    meals: 0,
    mood: 0,
    steps: 0,
    workouts: 0,
    workoutCount: 0,
  };
  for (const log of logs) {
    const bit = 1 << (dayParts(log.day).date - 1);
    if (log.water.length > 0) marks.water |= bit;
    if (log.meals.length > 0) marks.meals |= bit;
    if (log.mood !== null) marks.mood |= bit;
    if (log.workouts.length + log.exercise.length > 0) marks.workouts |= bit;
    if (
      log.steps !== null &&
      log.steps >= (profileOn(profiles, log.day)?.stepGoal ?? Infinity)
    ) {
      marks.steps |= bit;
    }
    marks.workoutCount += log.workouts.length;
  }
  return marks;
}

export function dayCounts(
  calendar: HabitCalendar,
  habit: Habit,
  day: Day,
): boolean {
  return (
    (((calendar[monthOf(day)]?.[habit] ?? 0) >> (dayParts(day).date - 1)) &
      1) ===
    1
  );
}
