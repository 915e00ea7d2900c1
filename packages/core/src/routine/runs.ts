import {daysBetween, type Day} from '../days';
import type {Habit, HabitCalendar} from '../diary';
import {sum} from '../numbers';

/** Days in a row, both ends included, as offsets from today: 0 is today and -1 yesterday. */
export interface Run {
  from: number;
  to: number;
}

/** Steps arrive by themselves, so they do not show that someone opened the app. */
export const ENTERED_HABITS = ['water', 'mood', 'meals', 'workouts'] as const;

const lowestBit = (mask: number) => 31 - Math.clz32(mask & -mask);

/** The runs of days up to today that count for any of `habits`, oldest first. */
export function runsOf(
  calendar: HabitCalendar,
  habits: readonly Habit[],
  today: Day,
): Run[] {
  const runs: Run[] = [];
  for (const month of Object.keys(calendar).sort()) {
    let mask = habits.reduce((all, habit) => all | calendar[month]![habit], 0);
    let from = daysBetween(today, `${month}-01`);
    while (mask !== 0) {
      const skipped = lowestBit(mask);
      const length = lowestBit(~(mask >>> skipped));
      from += skipped;
      if (from > 0) return runs;
      const to = Math.min(0, from + length - 1);
      const last = runs.at(-1);
      if (last?.to === from - 1) last.to = to;
      else runs.push({from, to});
      from += length;
      mask >>>= skipped + length;
    }
  }
  return runs;
}

export function daysInRuns(
  runs: readonly Run[],
  from = -Infinity,
  to = 0,
): number {
  return sum(
    runs.map(run =>
      Math.max(0, Math.min(to, run.to) - Math.max(from, run.from) + 1),
    ),
  );
}

export function hasTried(calendar: HabitCalendar, habit: Habit): boolean {
  return Object.values(calendar).some(marks => marks[habit] !== 0);
}
