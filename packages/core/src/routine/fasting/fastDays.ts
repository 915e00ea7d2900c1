import {addDays, dayRange, daysBetween, weekdayOf, type Day} from '../../days';
import type {
  FastChoice,
  Fasting,
  FastTimes,
  RamadanSetting,
} from '../../records';
import {hijriYearNear} from '../ramadan';
import {
  comingRamadan,
  dayOfRamadan,
  ramadanNear,
  type Ramadan,
} from './ramadanDates';

/** Every record about fasting, each kind sorted by its key. */
export interface Fasts {
  choices: readonly FastChoice[];
  ramadans: readonly RamadanSetting[];
  times: Omit<FastTimes, 'updatedAt'>;
  /** The first release's switch. */
  daily: readonly Fasting[];
}

/** How far ahead a fast can be planned, and so how far ahead reminders look for one. */
export const FAST_PLANNING_DAYS = 60;

const MONDAY_AND_THURSDAY = [1, 4];
const EID_AL_ADHA_DAYS = 4;

/** The latest choice about a fast that is dated from `from` to `to`. */
export function lastChoice(
  {choices}: Fasts,
  fast: FastChoice['fast'],
  from: Day,
  to: Day,
) {
  return choices.findLast(
    choice =>
      choice.fast === fast &&
      choice.on !== null &&
      choice.date >= from &&
      choice.date <= to,
  );
}

/** A daytime fast that was left on ends with Ramadan. One that runs overnight is no part of it. */
export function lastDailyDay({daily, ramadans}: Fasts): Day | undefined {
  const last = daily.at(-1);
  return last?.enabled && last.start < last.end
    ? comingRamadan(ramadans, last.date, 'lastDay').lastDay
    : undefined;
}

export function isDailyFastOn(fasts: Fasts, day: Day): boolean {
  const version = fasts.daily.findLast(({date}) => date <= day);
  return version?.enabled === true && day <= (lastDailyDay(fasts) ?? day);
}

function isEid(ramadan: Ramadan, day: Day): boolean {
  const intoAdha = daysBetween(hijriYearNear(day).eidAlAdha, day);
  return day === ramadan.eid || (intoAdha >= 0 && intoAdha < EID_AL_ADHA_DAYS);
}

/** What the switches say of a day, whatever was chosen for that day alone. */
export function isRegularFastDay(fasts: Fasts, day: Day): boolean {
  if (isDailyFastOn(fasts, day)) return true;
  if (fasts.choices.length === 0) return false;
  const ramadan = ramadanNear(fasts.ramadans, day);
  if (
    dayOfRamadan(ramadan, day) &&
    lastChoice(fasts, 'ramadan', ramadan.earliest, day)?.on
  )
    return true;
  return (
    MONDAY_AND_THURSDAY.includes(weekdayOf(day)) &&
    lastChoice(fasts, 'weekly', '', day)?.on === true &&
    !isEid(ramadan, day)
  );
}

export function isFastDay(fasts: Fasts, day: Day): boolean {
  return lastChoice(fasts, 'day', day, day)?.on ?? isRegularFastDay(fasts, day);
}

/** The first fasting day from `from` on, as far as one can be planned. */
export function nextFastDay(fasts: Fasts, from: Day): Day | undefined {
  if (fasts.choices.length + fasts.daily.length === 0) return undefined;
  return dayRange(from, addDays(from, FAST_PLANNING_DAYS)).find(day =>
    isFastDay(fasts, day),
  );
}
