import fc from 'fast-check';
import {expect, test, vi} from 'vitest';
import {
  CITIES,
  clockTime,
  fastNow,
  localClockTime,
  localDay,
  planReminders,
  REMINDER_CATEGORIES,
  reminderChoice,
} from '../../src';
import {at, IN_CAIRO, NO_FASTS, switched, withTimes} from '../fasting/fasts';

vi.stubEnv('TZ', 'Africa/Cairo');

const USUAL = REMINDER_CATEGORIES.map(category => ({
  ...reminderChoice([], category),
  enabled: true,
}));
const fasting = (fasts = IN_CAIRO) =>
  switched(
    'ramadan',
    ['01-07 09:00'],
    withTimes({suhoorReminder: true}, fasts),
  );
const plan = (now, fasts = fasting(), settings = USUAL) =>
  planReminders(settings, {fasts, workoutWeekdays: [0, 2, 4]}, now);
const singlesOn = (day, planned) =>
  planned
    .filter(
      ({repeats, firstAt}) =>
        repeats === 'never' && localDay(firstAt) === `2027-${day}`,
    )
    .map(({topic, firstAt}) => `${topic} ${localClockTime(firstAt)}`);

test('reminders follow each day’s times', () => {
  expect(singlesOn('02-10', plan(at('02-07 09:00')))).toEqual([
    'suhoor 04:12',
    'water 18:09',
    'meals 18:39',
    'water 19:00',
    'meals 20:00',
    'water 21:09',
    'water 22:39',
  ]);
  expect(singlesOn('03-08', plan(at('03-06 09:00'))).slice(0, 2)).toEqual([
    'suhoor 03:47',
    'meals 18:59',
  ]);
});

test('the days on either side keep their usual times', () => {
  expect(singlesOn('02-07', plan(at('02-06 09:00')))).toContain('water 13:00');
  expect(singlesOn('03-09', plan(at('03-06 09:00')))).toContain('water 13:00');
});

test('from Eid the usual reminders repeat again', () => {
  expect(plan(at('03-09 07:00'))).toEqual(plan(at('03-09 07:00'), NO_FASTS));
});

test('with no times to go by, a fasting day is silent', () => {
  expect(
    singlesOn('02-10', plan(at('02-09 09:00'), fasting(NO_FASTS))),
  ).toEqual([]);
});

test('one that may be late is kept, until the fast begins', () => {
  expect(plan(at('02-10 04:20'))[0]).toMatchObject({
    topic: 'suhoor',
    due: true,
  });
  expect(plan(at('02-10 05:15'))[0]).toMatchObject({
    topic: 'water',
    due: false,
  });
});

test('whenever the app was last opened, at most 50 are pending, nearest first, and none for food or water falls in a fast', () => {
  const anyTime = fc
    .tuple(fc.nat(23), fc.nat(59))
    .map(parts => clockTime(...parts));
  const anyTimes = fc.oneof(
    fc.constant({city: 'eg-cairo'}),
    fc.record({
      city: fc.constantFrom(...CITIES.map(({id}) => id)),
      startShift: fc.integer({min: -90, max: 90}),
    }),
    fc.record({
      own: fc
        .record({start: anyTime, end: anyTime})
        .filter(({start, end}) => start !== end),
    }),
  );
  fc.assert(
    fc.property(
      fc.date({
        min: at('01-08 00:00'),
        max: at('03-08 23:59'),
        noInvalidDate: true,
      }),
      fc.constantFrom('ramadan', 'weekly'),
      anyTimes,
      fc.array(anyTime, {minLength: 1, maxLength: 8}),
      (now, fast, fastTimes, times) => {
        const fasts = switched(
          fast,
          ['01-07 09:00'],
          withTimes({...fastTimes, suhoorReminder: true}),
        );
        const planned = plan(
          now,
          fasts,
          USUAL.map(usual => ({...usual, times})),
        );
        expect(planned.length).toBeLessThanOrEqual(50);
        expect(new Set(planned.map(({id}) => id)).size).toBe(planned.length);

        const singles = planned.filter(
          ({topic}) => !['workouts', 'summary'].includes(topic),
        );
        const moments = singles.map(({firstAt}) => firstAt.getTime());
        expect(moments).toEqual([...moments].sort((a, b) => a - b));
        for (const {repeats, firstAt} of singles) {
          expect(repeats).toBe('never');
          expect(fastNow(fasts, firstAt)?.phase).not.toBe('during');
        }
      },
    ),
  );
});
