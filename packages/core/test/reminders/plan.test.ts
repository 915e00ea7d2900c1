import fc from 'fast-check';
import {expect, test, vi} from 'vitest';
import {
  anotherReminderTime,
  clockTime,
  localClockTime,
  MAX_REMINDER_TIMES,
  planReminders,
  REMINDER_CATEGORIES,
  reminderChoice,
} from '../../src';
import {NO_FASTS} from '../fasting/fasts';

vi.stubEnv('TZ', 'Africa/Cairo');

const WEDNESDAY = new Date('2027-02-10T13:00');
const NO_ROUTINE = {fasts: NO_FASTS, workoutWeekdays: []};
const on = (category, ...times) => ({category, enabled: true, times});
const plan = (settings, routine = {}, now = WEDNESDAY) =>
  planReminders(settings, {...NO_ROUTINE, ...routine}, now);

const anyTime = fc
  .tuple(fc.nat(23), fc.nat(59))
  .map(([hour, minute]) => clockTime(hour, minute));
const anyTimes = fc.array(anyTime, {maxLength: MAX_REMINDER_TIMES});

test('everything is off until chosen, and the summary starts at 21:00', () => {
  expect(plan([])).toEqual([]);
  expect(reminderChoice([], 'summary').times).toEqual(['21:00']);
});

test('a time that has come starts tomorrow, and one listed twice rings once', () => {
  expect(plan([on('water', '13:00', '13:01', '13:01')])).toMatchObject([
    {firstAt: new Date('2027-02-11T13:00'), repeats: 'daily'},
    {firstAt: new Date('2027-02-10T13:01'), repeats: 'daily'},
  ]);
});

test('workout reminders repeat weekly, on the chosen days', () => {
  expect(
    plan([on('workouts', '07:00')], {workoutWeekdays: [3, 6]}),
  ).toMatchObject([
    {firstAt: new Date('2027-02-17T07:00'), repeats: 'weekly'},
    {firstAt: new Date('2027-02-13T07:00'), repeats: 'weekly'},
  ]);
});

test('times are kept in order, and each once', () => {
  expect(
    reminderChoice([on('water', '19:00', '10:00', '19:00')], 'water').times,
  ).toEqual(['10:00', '19:00']);
});

test('a reminder is due for two hours after its time', () => {
  expect(
    plan([on('water', '10:30', '12:50', '14:00')]).map(({due}) => due),
  ).toEqual([false, true, false]);
});

test('a time that the clock change skips does not move the repeats', () => {
  const [{firstAt}] = plan(
    [on('water', '00:30')],
    {},
    new Date('2027-04-29T20:00'),
  );
  expect(firstAt).toEqual(new Date('2027-05-01T00:30+03:00'));
});

test('the fullest plan fits the 50 notifications that a phone keeps pending', () => {
  const times = Array.from({length: MAX_REMINDER_TIMES}, (_, hour) =>
    clockTime(hour, 0),
  );
  const settings = REMINDER_CATEGORIES.map(category => on(category, ...times));
  expect(plan(settings, {workoutWeekdays: [0, 1, 2, 3, 4, 5]})).toHaveLength(
    48,
  );
});

test('at any moment, each chosen time is planned once, ahead and on the clock', () => {
  const anyMoment = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2028-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(anyTimes, anyMoment, (times, now) => {
      const moments = plan([on('meals', ...times)], {}, now).map(
        ({firstAt}) => firstAt,
      );
      expect(moments.map(localClockTime)).toEqual([...new Set(times)].sort());
      expect(moments.filter(moment => moment <= now)).toEqual([]);
    }),
  );
});

test('an added time is never one already listed', () => {
  expect(anotherReminderTime(['00:00', '23:30'])).toBe('01:00');
  fc.assert(
    fc.property(anyTimes, times => !times.includes(anotherReminderTime(times))),
  );
});
