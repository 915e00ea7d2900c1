import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  achievementStandings,
  leadingStreak,
  stageOf,
  streakOf,
  withPace,
} from '../../src';
import {ago, calendarOf, span, TODAY} from './diaries';

const waterStreak = (days: number[]) =>
  streakOf(calendarOf({water: days}), 'water', TODAY);

describe('streaks', () => {
  test.each([
    ['nothing yet', [], [0, 0, 0]],
    ['an empty today breaks nothing', span(7, 1), [7, 7, 7]],
    ['an empty yesterday does', span(7, 2), [0, 6, 6]],
    ['20 days, a missed one and one more', [...span(22, 3), 1], [1, 20, 6]],
    ['ten years with no gap', span(3652, 0), [3653, 3653, 7]],
    ['entries from a clock that ran ahead', span(1, -40), [2, 2, 2]],
  ])('%s', (_, days, [current, best, recent]) => {
    expect(waterStreak(days)).toMatchObject({current, best, recent});
  });

  test('agree with counting day by day', () => {
    fc.assert(
      fc.property(fc.subarray(span(130, 0)), days => {
        const marks = span(130, days.includes(0) ? 0 : 1)
          .map(day => (days.includes(day) ? 'x' : ' '))
          .join('');
        const runs = marks.split(' ').map(run => run.length);
        expect(waterStreak(days)).toMatchObject({
          current: runs.at(-1),
          best: Math.max(...runs),
          recent: marks.slice(-7).replaceAll(' ', '').length,
        });
      }),
    );
  });

  test('one that is going leads, however long another was', () => {
    const going = waterStreak([1]);
    expect(leadingStreak([waterStreak(span(30, 5)), going])).toBe(going);
    expect(leadingStreak([waterStreak([])])).toBeUndefined();
  });
});

describe('stages', () => {
  const beginner = {pace: 'starting', restartedOn: null} as const;

  test.each([
    ['firstSteps', {steps: span(60, 0)}],
    ['firstSteps', {water: span(5, 0), mood: [0], meals: [0]}],
    ['rhythm', {water: [0], mood: [0], meals: [0], workouts: [0]}],
    ['rhythm', {water: span(6, 0)}],
    ['rhythm', {water: span(19, 0), mood: span(19, 0)}],
    ['routine', {water: span(400, 390), mood: span(200, 191)}],
  ])('%s (%#)', (stage, habits) => {
    expect(stageOf(calendarOf(habits), beginner, TODAY).stage).toBe(stage);
  });

  test('"Just starting" restarts a finished path, and never one that is under way', () => {
    const restartOf = (days: number) =>
      withPace(
        calendarOf({water: span(days, 1)}),
        {...beginner, pace: 'routine'},
        'starting',
        TODAY,
      ).restartedOn;
    expect([restartOf(15), restartOf(100)]).toEqual([null, TODAY]);
  });

  test('choosing "Just starting" again changes nothing, and a restart can be taken back', () => {
    const calendar = calendarOf({water: span(100, 1)});
    expect(withPace(calendar, beginner, 'starting', TODAY)).toEqual(beginner);
    const restarted = {...beginner, restartedOn: TODAY};
    const back = withPace(calendar, restarted, 'routine', TODAY);
    expect(stageOf(calendar, back, TODAY)).toEqual({
      stage: 'routine',
      days: 100,
    });
  });
});

describe('achievements', () => {
  const standings = (habits, levels: any[] = [], recorded: any[] = []) =>
    Object.fromEntries(
      achievementStandings(calendarOf(habits), levels, recorded, TODAY).map(
        ({code, earned, done, needed}) => [code, earned || `${done}/${needed}`],
      ),
    );
  const level = (season: number, completedCount: number) => ({
    season,
    completedCount,
    workouts: [{}, {}, {}],
  });

  test('locked ones say how near they are', () => {
    expect(
      standings({water: [...span(10, 5), 2, 1], workouts: span(9, 1)}, [
        level(1, 3),
        level(1, 2),
        level(2, 0),
      ]),
    ).toEqual({
      firstMeal: '0/1',
      waterWeek: '2/7',
      tenWorkouts: '9/10',
      season1: '5/6',
      season2: '0/3',
      season3: '0/0',
    });
  });

  test('each is earned at its mark, however long ago', () => {
    expect(
      standings({meals: [900], water: span(506, 500), workouts: span(10, 1)}, [
        level(1, 3),
        level(1, 3),
      ]),
    ).toMatchObject({
      firstMeal: true,
      waterWeek: true,
      tenWorkouts: true,
      season1: true,
    });
  });

  test('exercise logged by hand keeps the streak, and is not one of the ten workouts', () => {
    const habits = {workouts: [13], exercise: span(12, 1)};
    expect(streakOf(calendarOf(habits), 'workouts', TODAY).current).toBe(13);
    expect(standings(habits).tenWorkouts).toBe('1/10');
  });

  test('a recorded one outlives its entries', () => {
    expect(
      standings({}, [], [{code: 'firstMeal', earnedAt: ago(3)}]).firstMeal,
    ).toBe(true);
  });
});
