import {addDays, daysBetween, type Day} from '../../days';
import type {RamadanSetting} from '../../records';
import {hijriYearNear} from '../ramadan';

export interface Ramadan extends Omit<RamadanSetting, 'updatedAt'> {
  firstDay: Day;
  lastDay: Day;
  eid: Day;
  /** The earliest first day and the latest last day that it can be moved to. */
  earliest: Day;
  latest: Day;
}

const AS_IN_THE_CALENDAR = {firstDayShift: 0, lastDayShift: 0, greeted: false};

/** The nearest Ramadan, with its days where the user has moved them. */
export function ramadanNear(
  settings: readonly RamadanSetting[],
  day: Day,
): Ramadan {
  const {year, ramadan, eidAlFitr} = hijriYearNear(day);
  const id = String(year);
  const {firstDayShift, lastDayShift, greeted} =
    settings.find(setting => setting.id === id) ?? AS_IN_THE_CALENDAR;
  return {
    id,
    firstDayShift,
    lastDayShift,
    greeted,
    firstDay: addDays(ramadan, firstDayShift),
    lastDay: addDays(eidAlFitr, lastDayShift - 1),
    eid: addDays(eidAlFitr, lastDayShift),
    earliest: addDays(ramadan, -1),
    latest: eidAlFitr,
  };
}

/** This Ramadan up to the day that `until` names, and the next one after it. */
export function comingRamadan(
  settings: readonly RamadanSetting[],
  day: Day,
  until: 'lastDay' | 'latest' = 'latest',
): Ramadan {
  const near = ramadanNear(settings, day);
  return day <= near[until]
    ? near
    : ramadanNear(settings, addDays(near.firstDay, 354));
}

/** From 1. Undefined outside the month. */
export function dayOfRamadan({firstDay, lastDay}: Ramadan, day: Day) {
  return day >= firstDay && day <= lastDay
    ? daysBetween(firstDay, day) + 1
    : undefined;
}

/** The shifts that follow a moon not seen on this evening. Undefined when none is looked for. */
export function ifMoonIsLate(ramadan: Ramadan, evening: Day) {
  const {firstDay, lastDay, eid, firstDayShift, lastDayShift} = ramadan;
  const canEndLater = lastDayShift < 1 && daysBetween(firstDay, eid) < 30;
  const laterEnd = {lastDayShift: lastDayShift + Number(canEndLater)};
  if (addDays(evening, 1) === firstDay && firstDayShift < 1)
    return {firstDayShift: firstDayShift + 1, ...laterEnd};
  return evening === lastDay && canEndLater ? laterEnd : undefined;
}
