import {weekdayOf, type Day, type Weekday} from '../days';
import type {Fasting, ReminderCategory} from '../records';
import {fastOn, isDuringFast} from './fasting';

interface Routine {
  /** Every version, sorted by date. */
  fasting: readonly Fasting[];
  /** Null or empty when no days are chosen: then any day will do. */
  workoutWeekdays: readonly Weekday[] | null;
}

/** No water or meal reminders during a fast, and no workout reminders on rest days. */
export function reminderFitsRoutine(
  category: ReminderCategory,
  day: Day,
  time: string,
  {fasting, workoutWeekdays}: Routine,
): boolean {
  if (category === 'summary') return true;
  if (category === 'workouts')
    return !workoutWeekdays?.length || workoutWeekdays.includes(weekdayOf(day));
  const fast = fastOn(fasting, day);
  return !fast || !isDuringFast(fast, time);
}
