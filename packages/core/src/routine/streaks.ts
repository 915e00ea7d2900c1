import type {Day} from '../days';
import type {Habit, HabitCalendar} from '../diary';
import {daysInRuns, runsOf} from './runs';

export const WEEK_DAYS = 7;

export interface Streak {
  habit: Habit;
  current: number;
  best: number;
  /** Days that counted among the last seven. */
  recent: number;
}

/** Today is pending until midnight: while it is empty, everything is counted up to yesterday. */
export function streakOf(
  calendar: HabitCalendar,
  habit: Habit,
  today: Day,
): Streak {
  const runs = runsOf(calendar, [habit], today);
  const lengths = runs.map(({from, to}) => to - from + 1);
  const lastCounted = runs.at(-1)?.to;
  const end = lastCounted === 0 ? 0 : -1;
  return {
    habit,
    current: lastCounted === end ? lengths.at(-1)! : 0,
    best: Math.max(0, ...lengths),
    recent: daysInRuns(runs, end - WEEK_DAYS + 1, end),
  };
}

/** The longest streak now going or, when none is, the best there has been. */
export function leadingStreak(streaks: readonly Streak[]): Streak | undefined {
  return streaks
    .filter(({best}) => best > 0)
    .sort((a, b) => b.current - a.current || b.best - a.best)[0];
}
