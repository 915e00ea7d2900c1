import {addDays, dayRange, weekdayOf, type Day, type Weekday} from '../days';
import {dayCounts, type HabitCalendar} from '../diary';
import {WEEK_DAYS} from './streaks';

/** `free` is any day of a week with no days chosen. A planned day that passed is not marked as missed. */
export type WorkoutDayState = 'done' | 'planned' | 'rest' | 'free';

export function workoutDayState(
  calendar: HabitCalendar,
  weekdays: readonly Weekday[],
  day: Day,
): WorkoutDayState {
  if (dayCounts(calendar, 'workouts', day)) return 'done';
  if (weekdays.length === 0) return 'free';
  return weekdays.includes(weekdayOf(day)) ? 'planned' : 'rest';
}

export function nextWorkoutDay(
  weekdays: readonly Weekday[],
  today: Day,
): Day | undefined {
  return dayRange(addDays(today, 1), addDays(today, WEEK_DAYS)).find(day =>
    weekdays.includes(weekdayOf(day)),
  );
}

/** Three days from today on, with rest between them. */
export function starterWeekdays(today: Day): Weekday[] {
  return [0, 2, 4].map(offset => weekdayOf(addDays(today, offset)));
}
