import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {adviseGoal, lastWholeWeek, moodPatterns} from '../../src';
import {
  ago,
  answer,
  calendarOf,
  fast,
  GOALS,
  logOf,
  span,
  TODAY,
} from './diaries';

describe('the look back', () => {
  const weekOf = habits => lastWholeWeek(calendarOf(habits), TODAY);

  test('first comes on the eighth day', () => {
    expect(weekOf({water: span(6, 0)})).toBeNull();
    expect(weekOf({water: span(7, 0)})).toMatchObject({
      number: 1,
      from: ago(7),
      to: ago(1),
    });
  });

  test('names only what was done, and compares only upwards', () => {
    expect(
      weekOf({water: span(16, 7), mood: span(9, 0), meals: [16]})!.wentWell,
    ).toEqual([
      {habit: 'mood', days: 7, moreThanBefore: true},
      {habit: 'water', days: 3, moreThanBefore: false},
    ]);
  });
});

describe('goal advice', () => {
  const daily = (amount: number) => Array(7).fill(amount);
  const advise = ({steps = [], ml = [], ...others}: any) =>
    adviseGoal({
      today: TODAY,
      profiles: [GOALS],
      fasting: [],
      dismissals: [],
      week: span(7, 1).map((daysAgo, index) =>
        logOf(daysAgo, {
          steps: steps[index] ?? null,
          water: ml[index] ? [{ml: ml[index]}] : [],
        }),
      ),
      ...others,
    });

  test.each([
    ['steps well past the goal', {steps: daily(11_000)}, 8500],
    ['steps well short of it', {steps: daily(4000)}, 7000],
    ['steps close to it', {steps: daily(7600)}, undefined],
    ['one long hike', {steps: [40_000, ...daily(7500)]}, undefined],
    ['only four days of figures', {steps: [900, 900, 900, 900]}, undefined],
    ['more water than the goal', {ml: daily(2500)}, 2250],
    ['less water than the goal', {ml: daily(1000)}, 1750],
    ['both goals off', {steps: daily(4000), ml: daily(1000)}, 7000],
    [
      'a week with a fast',
      {ml: daily(1000), fasting: [fast(5), fast(4, {enabled: false})]},
      undefined,
    ],
    [
      'a goal changed that week',
      {
        steps: daily(2000),
        profiles: [GOALS, {...GOALS, date: ago(3), stepGoal: 5000}],
      },
      undefined,
    ],
    [
      'this week’s idea already taken',
      {ml: daily(1000), dismissals: [answer('stepGoal', 0, 0)]},
      undefined,
    ],
    [
      'steps declined a fortnight ago',
      {
        steps: daily(4000),
        ml: daily(1000),
        dismissals: [answer('stepGoal', 14)],
      },
      1750,
    ],
  ])('%s', (_, facts, proposed) => {
    expect(advise(facts)?.proposed).toBe(proposed);
  });

  test('is never about eating: it is a small move of the step or water goal towards what the person does', () => {
    const amounts = (max: number) =>
      fc.array(fc.nat(max), {minLength: 7, maxLength: 7});
    const anyGoals = fc.record({
      stepGoal: fc.integer({min: 1000, max: 20_000}),
      waterGoalMl: fc.integer({min: 500, max: 6000}),
    });
    fc.assert(
      fc.property(
        amounts(20_000),
        amounts(6000),
        anyGoals,
        (steps, ml, goals) => {
          const advice = advise({steps, ml, profiles: [{...GOALS, ...goals}]});
          fc.pre(advice !== null);
          const {goal, current, proposed, typical} = advice!;
          expect(current).toBe(goals[goal]);
          expect(Math.abs(proposed - current)).toBeLessThanOrEqual(1000);
          expect(Math.abs(proposed - typical)).toBeLessThan(
            Math.abs(current - typical),
          );
          expect(proposed).toBeGreaterThanOrEqual(Math.min(current, 1500));
        },
      ),
    );
  });
});

describe('patterns', () => {
  const patternsOf = (onWorkoutDays: number[], onOthers: number[]) =>
    moodPatterns(
      [...onWorkoutDays, ...onOthers].map((mood, index) =>
        logOf(index, {
          mood,
          workouts: index < onWorkoutDays.length ? [{}] : [],
        }),
      ),
      [GOALS],
    ).patterns;
  const ordinary = [3, 2, 3, 4, 3, 3, 2, 4, 3, 3];

  test('a clear difference is reported with its days', () => {
    expect(patternsOf([4, 5, 4, 5, 4, 5], ordinary)).toEqual([
      {habit: 'workouts', days: 6, moodWith: 4.5, moodWithout: 3},
    ]);
  });

  test.each([
    ['too few days in all', [5, 5, 5, 5, 5], [1, 1, 1, 1, 1]],
    ['too few workouts', [5, 5, 5, 5], ordinary],
    ['a difference within the usual ups and downs', [5, 1, 5, 2, 5], ordinary],
    ['a lower mood', [1, 1, 1, 1, 1], ordinary],
  ])('nothing is said of %s', (_, onWorkoutDays, onOthers) => {
    expect(patternsOf(onWorkoutDays, onOthers)).toEqual([]);
  });

  test('a day with no water logged is not a day of little water', () => {
    const logs = span(19, 0).map(day =>
      logOf(day, day % 2 ? {mood: 5, water: [{ml: 2000}]} : {mood: 2}),
    );
    expect(moodPatterns(logs, [GOALS]).patterns).toEqual([]);
  });
});
