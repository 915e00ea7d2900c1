import fc from 'fast-check';
import {afterEach, expect, test, vi} from 'vitest';
import {
  addDays,
  addMonths,
  dayRange,
  daysBetween,
  lastDayOf,
  localDay,
  localMoment,
  startOfWeek,
  weekdayOf,
} from '../src';
import {anyDay} from './arbitraries';

afterEach(() => vi.unstubAllEnvs());

test('half past midnight in Cairo is already the new day', () => {
  vi.stubEnv('TZ', 'Africa/Cairo');
  expect(localDay(new Date('2027-02-09T22:30:00Z'))).toBe('2027-02-10');
});

test('a day that had no midnight is neither skipped nor doubled', () => {
  vi.stubEnv('TZ', 'Africa/Cairo');
  const today = localDay(new Date('2027-05-01T00:30:00+03:00'));
  expect(addDays(today, -1)).toBe('2027-04-30');
  expect(new Set(dayRange(addDays(today, -13), today)).size).toBe(14);
  expect(localMoment('2027-04-30').toISOString()).toBe(
    '2027-04-29T22:00:00.000Z',
  );
});

test.each([
  'Africa/Cairo',
  'Asia/Beirut',
  'Africa/Casablanca',
  'America/Santiago',
  'Pacific/Kiritimati',
])('both ends of every day belong to it in %s', zone => {
  vi.stubEnv('TZ', zone);
  const days = dayRange('2027-01-01', '2028-12-31');
  for (const time of ['00:00', '23:59']) {
    expect(days.map(day => localDay(localMoment(day, time)))).toEqual(days);
  }
});

test('adding days and counting them agree, and later days sort later', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({min: -800, max: 800}), (day, count) => {
      expect(daysBetween(day, addDays(day, count))).toBe(count);
      expect(addDays(day, count) > day).toBe(count > 0);
    }),
  );
});

test('a week starts on its first weekday, at most six days back', () => {
  fc.assert(
    fc.property(anyDay, fc.nat(6), (day, first) => {
      const start = startOfWeek(day, first);
      expect(weekdayOf(start)).toBe(first);
      expect(dayRange(start, addDays(start, 6))).toContain(day);
    }),
  );
});

test('months roll over years and know leap days', () => {
  expect(addMonths('2027-01', -2)).toBe('2026-11');
  expect(['2027-02', '2028-02', '2027-12'].map(lastDayOf)).toEqual([
    '2027-02-28',
    '2028-02-29',
    '2027-12-31',
  ]);
});
