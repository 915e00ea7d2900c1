import {clockTime, localClockTime, type Day} from '../../days';
import type {MealType} from '../../records';
import {cityById, type City} from './cities';
import {isFastDay, type Fasts} from './fastDays';
import {fajrAndMaghrib} from './prayerTimes';

/** As the phone's clock shows them. A start after the end crosses midnight. */
export interface FastSetting {
  start: string;
  end: string;
}

export interface FastHours extends FastSetting {
  /** `unset` hours are only typical ones, and are never shown. */
  source: City | 'own' | 'unset';
}

export const NO_FAST_TIMES: Fasts['times'] = {
  id: 'fastTimes',
  city: null,
  startShift: 0,
  endShift: 0,
  own: null,
  suhoorReminder: false,
};

/** Labels only: the meals are stored under the usual types. */
export const FAST_MEAL_NAMES: Partial<Record<MealType, 'suhoor' | 'iftar'>> = {
  breakfast: 'suhoor',
  dinner: 'iftar',
};

const HOURS_NEAR_A_MEAL = 3;

export const minutesAfter = (moment: Date, minutes: number) =>
  new Date(moment.getTime() + minutes * 60_000);

/** The hours that a fast on `day` has, or would have. */
export function fastHoursOn({times, daily}: Fasts, day: Day): FastHours {
  const city = cityById(times.city);
  if (city) {
    const {fajr, maghrib} = fajrAndMaghrib(city, day);
    return {
      start: localClockTime(minutesAfter(fajr, times.startShift)),
      end: localClockTime(minutesAfter(maghrib, times.endShift)),
      source: city,
    };
  }
  const own = times.own ?? daily.at(-1);
  return own
    ? {start: own.start, end: own.end, source: 'own'}
    : {start: '05:00', end: '18:00', source: 'unset'};
}

export const fastHoursIfFasted = (fasts: Fasts, day: Day) =>
  isFastDay(fasts, day) ? fastHoursOn(fasts, day) : undefined;

/** The start is inside the fast and the end is not. */
export function isDuringFast({start, end}: FastSetting, time: string): boolean {
  return start <= end
    ? time >= start && time < end
    : time >= start || time < end;
}

export function fastTouchesHour(fast: FastSetting, hour: number): boolean {
  return [0, 59].some(minute => isDuringFast(fast, clockTime(hour, minute)));
}

/** The distance between two hours on the clock, the short way round. */
export function hoursApart(a: number, b: number): number {
  return Math.min(Math.abs(a - b), 24 - Math.abs(a - b));
}

/** Suhoor from midnight, and then the meal at the nearer end of the fast. Well after iftar it is a snack. */
export function fastMealTypeAt(fast: FastSetting, hour: number): MealType {
  const startHour = parseInt(fast.start, 10);
  if (fast.start < fast.end && hour <= startHour) return 'breakfast';
  const toStart = hoursApart(hour, startHour);
  const toEnd = hoursApart(hour, parseInt(fast.end, 10));
  if (
    Math.min(toStart, toEnd) > HOURS_NEAR_A_MEAL &&
    !fastTouchesHour(fast, hour)
  )
    return 'snack';
  return toStart < toEnd ? 'breakfast' : 'dinner';
}
