import {addDays, dayRange, daysBetween, type Day} from '../days';
import {dayCounts, HABITS, type Habit, type HabitCalendar} from '../diary';
import {ENTERED_HABITS, runsOf} from './runs';
import {WEEK_DAYS} from './streaks';

/** A week with fewer logged days has too little to look back on. */
export const DAYS_WORTH_A_LOOK_BACK = 3;
/** The week looked back on, and the three before it. */
export const LOOK_BACK_DAYS = 4 * WEEK_DAYS;

export interface PastWeek {
  /** 1 for the person's first week. */
  number: number;
  from: Day;
  to: Day;
  daysEntered: number;
  /** The habit that counted on the most days, if any did. */
  steadiest?: {habit: Habit; days: number};
}

/** For a diary that did not note the day it began: its first entry, but never before `joinedOn`. */
export function firstDayOfDiary(
  calendar: HabitCalendar,
  joinedOn: Day | undefined,
  today: Day,
): Day {
  const [first] = runsOf(calendar, ENTERED_HABITS, today);
  const entered = addDays(today, first?.from ?? 0);
  return joinedOn && joinedOn > entered ? joinedOn : entered;
}

/**
 * The latest whole week. Weeks run from the person's first day, so the first
 * look back comes on their eighth, in any language.
 */
export function lastWholeWeek(
  calendar: HabitCalendar,
  startedOn: Day,
  today: Day,
): PastWeek | null {
  const number = Math.floor(daysBetween(startedOn, today) / WEEK_DAYS);
  if (number < 1) return null;
  const from = addDays(startedOn, (number - 1) * WEEK_DAYS);
  const to = addDays(from, WEEK_DAYS - 1);
  const week = dayRange(from, to);
  const daysWith = (...habits: Habit[]) =>
    week.filter(day => habits.some(habit => dayCounts(calendar, habit, day)))
      .length;
  const [steadiest] = HABITS.map(habit => ({habit, days: daysWith(habit)}))
    .filter(({days}) => days > 0)
    .sort((a, b) => b.days - a.days);
  return {
    number,
    from,
    to,
    daysEntered: daysWith(...ENTERED_HABITS),
    steadiest,
  };
}
