import {localClockTime, localDay, localMoment, type Day} from '../days';
import type {ReminderCategory} from '../records';
import {
  fastHoursIfFasted,
  isDuringFast,
  minutesAfter,
  type FastHours,
  type Fasts,
} from '../routine/fasting';
import type {ReminderChoice, ReminderTopic} from './settings';

// Android may hold an inexact alarm back for up to an hour.
const SUHOOR_LEAD_MINUTES = 60;

/** Where the reminders that a fast silences go instead. */
const MINUTES_AFTER_IFTAR: Partial<Record<ReminderCategory, number[]>> = {
  water: [30, 120, 210, 300],
  meals: [60],
};
const MINUTES_BETWEEN = 45;
const BEDTIME = '23:30';

export const followsFasts = (category: ReminderCategory) =>
  category in MINUTES_AFTER_IFTAR;

/** When a water or meal reminder rings on a fasting day. With no times to go by, it does not. */
export function momentsOnFastDay(
  {category, times}: ReminderChoice,
  day: Day,
  fast: FastHours,
): Date[] {
  if (fast.source === 'unset') return [];
  const kept = times
    .filter(time => !isDuringFast(fast, time))
    .map(time => localMoment(day, time));
  const isClear = (moment: Date) =>
    !kept.some(
      other =>
        other > minutesAfter(moment, -MINUTES_BETWEEN) &&
        other < minutesAfter(moment, MINUTES_BETWEEN),
    );
  const moved = (MINUTES_AFTER_IFTAR[category] ?? [])
    .map(minutes => minutesAfter(localMoment(day, fast.end), minutes))
    .filter(moment => moment <= localMoment(day, BEDTIME) && isClear(moment))
    .slice(0, times.length - kept.length);
  return [...kept, ...moved]
    .filter(moment => !isDuringFast(fast, localClockTime(moment)))
    .sort((a, b) => a.getTime() - b.getTime());
}

function suhoorMoments(day: Day, fast: FastHours): Date[] {
  const moment = minutesAfter(
    localMoment(day, fast.start),
    -SUHOOR_LEAD_MINUTES,
  );
  return fast.source === 'unset' || isDuringFast(fast, localClockTime(moment))
    ? []
    : [moment];
}

/** One day's water, meal and suhoor reminders, each to ring once. */
export function singlesOn(
  choices: readonly ReminderChoice[],
  fasts: Fasts,
  day: Day,
) {
  const fast = fastHoursIfFasted(fasts, day);
  const singles = (topic: ReminderTopic, moments: Date[]) =>
    moments.map(firstAt => ({
      id: `${topic}/${localClockTime(firstAt)}/${localDay(firstAt)}`,
      topic,
      firstAt,
    }));
  return [
    ...singles(
      'suhoor',
      fast && fasts.times.suhoorReminder ? suhoorMoments(day, fast) : [],
    ),
    ...choices.flatMap(choice =>
      singles(
        choice.category,
        fast
          ? momentsOnFastDay(choice, day, fast)
          : choice.times.map(time => localMoment(day, time)),
      ),
    ),
  ];
}
