import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  clockTime,
  fastMealTypeAt,
  fastSettingDates,
  nextWorkoutDay,
  NO_FAST,
  reminderFitsRoutine,
  workoutDayState,
} from '../../src';
import {ago, calendarOf, fast, TODAY} from './diaries';

describe('fasting', () => {
  const rings = (category, time: string, fasting = [fast(3)], day = TODAY) =>
    reminderFitsRoutine(category, day, time, {fasting, workoutWeekdays: null});

  test('water and meal reminders stop at the start and come back at the end', () => {
    for (const category of ['water', 'meals'])
      expect(
        ['04:59', '05:00', '17:59', '18:00'].map(time => rings(category, time)),
      ).toEqual([true, false, false, true]);
    expect([rings('workouts', '12:00'), rings('summary', '12:00')]).toEqual([
      true,
      true,
    ]);
  });

  test('a fast across midnight is quiet exactly when its daytime twin is not', () => {
    const anyTime = fc
      .tuple(fc.nat(23), fc.nat(59))
      .map(parts => clockTime(...parts));
    fc.assert(
      fc.property(anyTime, anyTime, anyTime, (start, end, time) => {
        fc.pre(start !== end);
        expect(rings('water', time, [fast(3, {start, end})])).toBe(
          !rings('water', time, [fast(3, {start: end, end: start})]),
        );
      }),
    );
  });

  test('each day keeps the setting that held on it', () => {
    const versions = [fast(3), fast(1, {enabled: false})];
    expect(
      [4, 3, 2, 1].map(days => rings('water', '12:00', versions, ago(days))),
    ).toEqual([true, false, false, true]);
  });

  test.each([
    [3, 'breakfast'],
    [9, 'breakfast'],
    [17, 'dinner'],
    [20, 'dinner'],
    [23, 'snack'],
  ])('the meal at %i:00 is filed as %s', (hour, type) => {
    expect(fastMealTypeAt(fast(0), hour)).toBe(type);
  });

  test.each([
    ['off at noon ends it today', [fast(5)], false, '12:00', [0]],
    ['off after iftar ends it tomorrow', [fast(5)], false, '19:00', [-1]],
    [
      'on and off in one evening leaves no fast',
      [fast(0)],
      false,
      '19:00',
      [0],
    ],
    [
      'on again that evening undoes the ending',
      [fast(5), fast(-1, {enabled: false})],
      true,
      '20:00',
      [0, -1],
    ],
  ])('switching %s', (_, versions, enabled, time, days) => {
    expect(
      fastSettingDates(versions, {...NO_FAST, enabled}, TODAY, time),
    ).toEqual(days.map(ago));
  });
});

describe('the workout week', () => {
  const [TUESDAY, THURSDAY] = [2, 4];

  test.each([
    [[THURSDAY], true],
    [[TUESDAY], false],
    [[], true],
    [null, true],
  ])(
    'with days %j, a Thursday reminder rings: %s',
    (workoutWeekdays, rings) => {
      expect(
        reminderFitsRoutine('workouts', TODAY, '18:00', {
          fasting: [],
          workoutWeekdays,
        }),
      ).toBe(rings);
    },
  );

  test('a workout counts on any day, and no day is marked as missed', () => {
    const states = [3, 2, 1, 0].map(days =>
      workoutDayState(
        calendarOf({workouts: [3]}),
        [TUESDAY, THURSDAY],
        ago(days),
      ),
    );
    expect(states).toEqual(['done', 'planned', 'rest', 'planned']);
  });

  test('the next workout day is after today', () => {
    expect(
      [[THURSDAY], [TUESDAY, THURSDAY], []].map(days =>
        nextWorkoutDay(days, TODAY),
      ),
    ).toEqual([ago(-7), ago(-5), undefined]);
  });
});
