import {addDays, clockTime, type Day} from '../days';
import type {Fasting, MealType} from '../records';

export type FastSetting = Pick<Fasting, 'enabled' | 'start' | 'end'>;

export const NO_FAST: FastSetting = {
  enabled: false,
  start: '05:00',
  end: '18:00',
};

/** Labels only: the meals are stored under the usual types. */
export const FAST_MEAL_NAMES: Partial<Record<MealType, 'suhoor' | 'iftar'>> = {
  breakfast: 'suhoor',
  dinner: 'iftar',
};

const HOURS_NEAR_A_MEAL = 3;

/** The fast that held on `day`, of versions sorted by date. */
export function fastOn(
  versions: readonly Fasting[],
  day: Day,
): Fasting | undefined {
  const version = versions.findLast(({date}) => date <= day);
  return version?.enabled ? version : undefined;
}

/** The start is inside the fast and the end is not. A start after the end crosses midnight. */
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

/** The meal at the nearer end of the fast. Between the two, at night, it is a snack. */
export function fastMealTypeAt(fast: FastSetting, hour: number): MealType {
  const toStart = hoursApart(hour, parseInt(fast.start, 10));
  const toEnd = hoursApart(hour, parseInt(fast.end, 10));
  if (
    Math.min(toStart, toEnd) > HOURS_NEAR_A_MEAL &&
    !fastTouchesHour(fast, hour)
  )
    return 'snack';
  return toStart < toEnd ? 'breakfast' : 'dinner';
}

/**
 * The dates whose versions a new setting replaces. Switching off after the
 * last iftar leaves that day a fasting day.
 */
export function fastSettingDates(
  versions: readonly Fasting[],
  setting: FastSetting,
  today: Day,
  time: string,
): Day[] {
  const fast = fastOn(versions, addDays(today, -1)) && fastOn(versions, today);
  const keptToday = fast && fast.start < fast.end && time >= fast.end;
  const from = !setting.enabled && keptToday ? addDays(today, 1) : today;
  return [from, ...versions.map(({date}) => date).filter(date => date > from)];
}
