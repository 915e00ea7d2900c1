import {
  addDays,
  dayRange,
  localClockTime,
  localDay,
  localMoment,
  weekdayOf,
  type Weekday,
} from '../days';
import {REMINDER_CATEGORIES} from '../records';
import {
  FAST_PLANNING_DAYS,
  fastNow,
  minutesAfter,
  nextFastDay,
  type Fasts,
} from '../routine/fasting';
import {followsFasts, singlesOn} from './aroundFasts';
import {
  reminderChoice,
  type ReminderChoice,
  type ReminderTopic,
} from './settings';

interface Routine {
  fasts: Fasts;
  /** Empty when no days are chosen: then any day will do. */
  workoutWeekdays: readonly Weekday[];
}

export interface PlannedReminder {
  /** The same from one plan to the next. */
  id: string;
  topic: ReminderTopic;
  firstAt: Date;
  repeats: 'daily' | 'weekly' | 'never';
  /** Its time has just come, so the phone may still be about to ring it. */
  due: boolean;
}

/** Android's limit. iOS keeps 64. */
const MOST_PENDING = 50;
const MOST_MINUTES_LATE = 120;
// The scheduler refuses a moment that has passed by the time it is asked.
const LEAD_MS = 5000;

function nextMoment(after: Date, time: string, weekday?: Weekday): Date {
  for (let day = localDay(after); ; day = addDays(day, 1)) {
    const moment = localMoment(day, time);
    if (
      moment > after &&
      (weekday === undefined || weekday === weekdayOf(day)) &&
      // Repeats copy the first moment, so it cannot be one that a clock change has moved.
      localClockTime(moment) === time
    )
      return moment;
  }
}

function planRepeats(
  {category, times}: ReminderChoice,
  weekdays: readonly Weekday[],
  soon: Date,
): PlannedReminder[] {
  const isDaily = weekdays.length % 7 === 0;
  return times.flatMap(time =>
    (isDaily ? [undefined] : weekdays).map(weekday => ({
      id: isDaily ? `${category}/${time}` : `${category}/${time}/${weekday}`,
      topic: category,
      firstAt: nextMoment(soon, time, weekday),
      repeats: isDaily ? 'daily' : 'weekly',
      due:
        nextMoment(minutesAfter(soon, -MOST_MINUTES_LATE), time, weekday) <=
        soon,
    })),
  );
}

/** The nearest that there is room for. */
function planSingles(
  choices: ReminderChoice[],
  fasts: Fasts,
  soon: Date,
  room: number,
): PlannedReminder[] {
  if (choices.length === 0 && !fasts.times.suhoorReminder) return [];
  // One that is late is given up once the fast has begun.
  const isFasting = fastNow(fasts, soon)?.phase === 'during';
  const since = minutesAfter(soon, isFasting ? 0 : -MOST_MINUTES_LATE);
  const lastDay = addDays(localDay(soon), FAST_PLANNING_DAYS);
  const planned: PlannedReminder[] = [];
  for (const day of dayRange(localDay(since), lastDay)) {
    if (planned.length >= room) break;
    for (const single of singlesOn(choices, fasts, day)) {
      if (single.firstAt > since)
        planned.push({
          ...single,
          repeats: 'never',
          due: single.firstAt <= soon,
        });
    }
  }
  return planned
    .sort((a, b) => a.firstAt.getTime() - b.firstAt.getTime())
    .slice(0, room);
}

/**
 * Reminders repeat without end, so they keep coming while the app stays closed. A repeat cannot
 * skip a day, so with a fast ahead water and meals are planned singly, and stop when those run out.
 */
export function planReminders(
  settings: readonly ReminderChoice[],
  {fasts, workoutWeekdays}: Routine,
  now: Date,
): PlannedReminder[] {
  const soon = new Date(now.getTime() + LEAD_MS);
  const enabled = REMINDER_CATEGORIES.map(category =>
    reminderChoice(settings, category),
  ).filter(choice => choice.enabled);
  const fastAhead = nextFastDay(fasts, localDay(now)) !== undefined;
  const single = enabled.filter(
    ({category}) => fastAhead && followsFasts(category),
  );
  const repeats = enabled
    .filter(choice => !single.includes(choice))
    .flatMap(choice =>
      planRepeats(
        choice,
        choice.category === 'workouts' ? [...new Set(workoutWeekdays)] : [],
        soon,
      ),
    );
  return fastAhead
    ? [
        ...planSingles(single, fasts, soon, MOST_PENDING - repeats.length),
        ...repeats,
      ]
    : repeats;
}
