import {z} from 'zod';

/** A local calendar date as ASCII `YYYY-MM-DD`. Days sort as text. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;
/** 0 is Sunday. */
export type Weekday = number;

const DAY_MS = 86_400_000;

export const daySchema = z.iso.date();
export const clockTimeSchema = z.iso.time({precision: -1});

const pad = (value: number, width: number) =>
  String(value).padStart(width, '0');

export function dayFromParts(year: number, month: number, date: number): Day {
  return `${pad(year, 4)}-${pad(month, 2)}-${pad(date, 2)}`;
}

export function dayParts(day: Day) {
  return {
    year: Number(day.slice(0, 4)),
    month: Number(day.slice(5, 7)),
    date: Number(day.slice(8, 10)),
  };
}

export function localDay(moment: Date): Day {
  return dayFromParts(
    moment.getFullYear(),
    moment.getMonth() + 1,
    moment.getDate(),
  );
}

export function clockTime(hour: number, minute: number): string {
  return `${pad(hour, 2)}:${pad(minute, 2)}`;
}

export function localClockTime(moment: Date): string {
  return clockTime(moment.getHours(), moment.getMinutes());
}

/** The instant at which the phone's clock shows `time` on `day`. */
export function localMoment(day: Day, time = '00:00'): Date {
  const {year, month, date} = dayParts(day);
  return new Date(
    year,
    month - 1,
    date,
    Number(time.slice(0, 2)),
    Number(time.slice(3)),
  );
}

// Arithmetic runs in UTC, where no day is shortened by a clock change.
export function addDays(day: Day, count: number): Day {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Both ends included, oldest first. */
export function dayRange(from: Day, to: Day): Day[] {
  return Array.from({length: daysBetween(from, to) + 1}, (_, offset) =>
    addDays(from, offset),
  );
}

export function weekdayOf(day: Day): Weekday {
  return new Date(Date.parse(day)).getUTCDay();
}

export function startOfWeek(day: Day, firstWeekday: Weekday): Day {
  return addDays(day, -((weekdayOf(day) - firstWeekday + 7) % 7));
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function addMonths(month: Month, count: number): Month {
  const parts = dayParts(`${month}-01`);
  return monthOf(
    new Date(Date.UTC(parts.year, parts.month - 1 + count)).toISOString(),
  );
}

export function lastDayOf(month: Month): Day {
  return addDays(`${addMonths(month, 1)}-01`, -1);
}
