import {addDays, dayRange, type Day} from '../days';
import {dayCounts, HABITS, type Habit, type HabitCalendar} from '../diary';
import {daysInRuns, ENTERED_HABITS, runsOf} from './runs';
import {WEEK_DAYS} from './streaks';

export interface PastWeek {
  /** 1 for the person's first week. */
  number: number;
  from: Day;
  to: Day;
  daysEntered: number;
  /** Only habits that counted on some day, the steadiest first. */
  wentWell: {habit: Habit; days: number; moreThanBefore: boolean}[];
}

/**
 * The latest whole week. Weeks run from the person's first entry, so the first
 * look back comes on their eighth day, in any language.
 */
export function lastWholeWeek(
  calendar: HabitCalendar,
  today: Day,
): PastWeek | null {
  const entered = runsOf(calendar, ENTERED_HABITS, today);
  const age = -(entered[0]?.from ?? 0);
  if (age < WEEK_DAYS) return null;
  const number = Math.floor(age / WEEK_DAYS);
  const end = -(age % WEEK_DAYS) - 1;
  const start = end - WEEK_DAYS + 1;
  const [from, to] = [addDays(today, start), addDays(today, end)];
  const week = dayRange(from, to);
  const before = week.map(day => addDays(day, -WEEK_DAYS));
  const wentWell = HABITS.map(habit => {
    const countIn = (range: Day[]) =>
      range.filter(day => dayCounts(calendar, habit, day)).length;
    const days = countIn(week);
    return {habit, days, moreThanBefore: number > 1 && days > countIn(before)};
  })
    .filter(({days}) => days > 0)
    .sort((a, b) => b.days - a.days);
  return {
    number,
    from,
    to,
    daysEntered: daysInRuns(entered, start, end),
    wentWell,
  };
}
