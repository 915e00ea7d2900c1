import {
  addDays,
  dayRange,
  localClockTime,
  localDay,
  localMoment,
  weekdayOf,
  type Weekday,
} from '../days';
import {REMINDER_CATEGORIES, type ReminderCategory} from '../records';
import {reminderFitsRoutine} from '../routine';
import {reminderChoice, type ReminderChoice} from './settings';

type Routine = Parameters<typeof reminderFitsRoutine>[3];

export interface PlannedReminder {
  /** The same from one plan to the next, so that scheduling again replaces it. */
  id: string;
  category: ReminderCategory;
  firstAt: Date;
  repeats: 'daily' | 'weekly';
}

// The scheduler refuses a moment that has passed by the time it is asked.
const LEAD_MS = 5000;

function nextMoment(now: Date, time: string, weekday?: Weekday): Date {
  for (let day = localDay(now); ; day = addDays(day, 1)) {
    const moment = localMoment(day, time);
    if (
      moment.getTime() > now.getTime() + LEAD_MS &&
      (weekday === undefined || weekday === weekdayOf(day)) &&
      // Repeats copy the first moment, so it cannot be one that a clock change has moved.
      localClockTime(moment) === time
    )
      return moment;
  }
}

/** Every reminder repeats without end, so they keep coming while the app stays closed. */
export function planReminders(
  settings: readonly ReminderChoice[],
  routine: Routine,
  now: Date,
): PlannedReminder[] {
  // A phone in another time zone may have dated the latest fasting change tomorrow.
  const settled = [localDay(now), ...routine.fasting.map(({date}) => date)]
    .sort()
    .at(-1)!;
  const week = dayRange(settled, addDays(settled, 6));

  function planTime(
    category: ReminderCategory,
    time: string,
  ): PlannedReminder[] {
    const id = `${category}/${time}`;
    const weekdays = week
      .filter(day => reminderFitsRoutine(category, day, time, routine))
      .map(weekdayOf);
    if (weekdays.length === week.length)
      return [{id, category, firstAt: nextMoment(now, time), repeats: 'daily'}];
    return weekdays.map(weekday => ({
      id: `${id}/${weekday}`,
      category,
      firstAt: nextMoment(now, time, weekday),
      repeats: 'weekly',
    }));
  }

  return REMINDER_CATEGORIES.map(category => reminderChoice(settings, category))
    .filter(({enabled}) => enabled)
    .flatMap(({category, times}) =>
      [...new Set(times)].flatMap(time => planTime(category, time)),
    );
}
