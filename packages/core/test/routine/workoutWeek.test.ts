import {describe, expect, test} from 'vitest';
import {nextWorkoutDay, workoutDayState} from '../../src';
import {ago, calendarOf, TODAY} from './diaries';

describe('the workout week', () => {
  const [TUESDAY, THURSDAY] = [2, 4];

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
