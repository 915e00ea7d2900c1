import {addDays, localClockTime, localDay, type Day} from '../../days';
import type {Draft, FastChoice} from '../../records';
import {
  isDailyFastOn,
  isRegularFastDay,
  lastChoice,
  lastDailyDay,
  type Fasts,
} from './fastDays';
import {fastHoursOn} from './hours';
import {comingRamadan} from './ramadanDates';

export type FastSwitch = 'ramadan' | 'weekly' | 'daily';

const EVER = '9999-12-31';

const choice = (
  fast: FastChoice['fast'],
  date: Day,
  on: boolean | null,
  madeBefore?: Day,
): Draft => ({
  kind: 'fastChoice',
  record: {id: `${fast}.${date}`, fast, date, on, madeBefore},
});

/** The first day that a switch can still change: after iftar, today is settled. */
function firstOpenDay(fasts: Fasts, now: Date): Day {
  const today = localDay(now);
  const {start, end} = fastHoursOn(fasts, today);
  return start < end && localClockTime(now) >= end ? addDays(today, 1) : today;
}

/** In Ramadan, the first release's daily switch shows as Ramadan's. */
function isDailyRamadan(fasts: Fasts, today: Day): boolean {
  const {earliest, lastDay} = comingRamadan(fasts.ramadans, today);
  return today >= earliest && lastDailyDay(fasts) === lastDay;
}

export function fastSwitches(
  fasts: Fasts,
  today: Day,
): Record<FastSwitch, boolean> {
  const {earliest, latest} = comingRamadan(fasts.ramadans, today);
  const dailyIsRamadan = isDailyRamadan(fasts, today);
  return {
    ramadan:
      dailyIsRamadan ||
      lastChoice(fasts, 'ramadan', earliest, latest)?.on === true,
    weekly: lastChoice(fasts, 'weekly', '', EVER)?.on === true,
    daily:
      !dailyIsRamadan &&
      fasts.daily.at(-1)?.enabled === true &&
      isDailyFastOn(fasts, today),
  };
}

function endDaily(fasts: Fasts, from: Day): Draft[] {
  const last = fasts.daily.at(-1);
  if (!last?.enabled) return [];
  // One that has ended by itself must not be stretched to today.
  const eid = addDays(lastDailyDay(fasts) ?? from, 1);
  const later = fasts.daily.map(({date}) => date).filter(date => date > from);
  return [eid < from ? eid : from, ...later].map(date => ({
    kind: 'fasting',
    record: {id: date, date, enabled: false, start: last.start, end: last.end},
  }));
}

/** The records that switch a fast on or off. Days that have been fasted stay so. */
export function switchedFast(
  fasts: Fasts,
  fast: FastSwitch,
  on: boolean,
  now: Date,
): Draft[] {
  const open = firstOpenDay(fasts, now);
  if (fast === 'daily') return endDaily(fasts, open);

  const today = localDay(now);
  const {earliest, latest} =
    fast === 'ramadan'
      ? comingRamadan(fasts.ramadans, today)
      : {earliest: '', latest: EVER};
  const endsDaily = fast === 'ramadan' && !on && isDailyRamadan(fasts, today);
  const ended = endsDaily ? endDaily(fasts, open) : [];
  const before = lastChoice(fasts, fast, earliest, latest);
  // Switching back before the next iftar undoes the switch altogether.
  if (before && (before.date >= open || before.madeBefore === open)) {
    const wasOn =
      lastChoice(fasts, fast, earliest, addDays(before.date, -1))?.on ?? false;
    return [
      choice(fast, before.date, wasOn === on ? null : on, open),
      ...ended,
    ];
  }

  // Ramadan counts from its first day, however late it is switched on.
  const from = fast === 'ramadan' && !before ? earliest : open;
  return [
    choice(fast, [earliest, from, latest].sort()[1]!, on, open),
    ...ended,
  ];
}

/** Marks one day as fasted or not. A day set back follows the switches again. */
export function markedFastDay(fasts: Fasts, day: Day, on: boolean): Draft {
  return choice('day', day, on === isRegularFastDay(fasts, day) ? null : on);
}
