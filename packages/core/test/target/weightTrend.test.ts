import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  addDays,
  goalWeightFault,
  goalWeightOn,
  mayOfferLess,
  trendOver,
  weightStory,
  weightTrend,
  withoutWeighIns,
} from '../../src';
import {TODAY} from '../arbitraries';
import {man, steadily, teenager, weighed, woman} from './people';

const trendOf = (versions, days = 91) =>
  weightTrend(versions, addDays(TODAY, -days), TODAY);

describe('the weight trend', () => {
  test('does not lag behind a steady loss', () => {
    const last = trendOf(weighed(man, steadily(86, -0.5, 13))).at(-1)!;
    expect(Math.abs(last.trendKg - 80)).toBeLessThan(0.1);
  });

  test('evens out water', () => {
    const weights = steadily(0, 1, 60).map(day => (day % 2 ? 81 : 79));
    for (const {trendKg} of trendOf(weighed(man, weights, 1)))
      expect(Math.abs(trendKg - 80)).toBeLessThan(0.2);
  });

  test.each([0, 1, 3, 5, 6])(
    'is not moved by a slip in typing at weigh-in %i',
    slip => {
      const weights = Array(7).fill(79).with(slip, 179);
      for (const {trendKg} of trendOf(weighed(man, weights)))
        expect(trendKg).toBeCloseTo(79);
    },
  );

  test('follows a real step once it is confirmed', () => {
    const last = trendOf(weighed(man, [80, 80, 80, 80, 73, 73, 73])).at(-1)!;
    expect(Math.abs(last.trendKg - 73)).toBeLessThan(1);
  });

  test('ends on the same figure however much of it is shown', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({min: 700, max: 900}), {
          minLength: 1,
          maxLength: 150,
          size: 'max',
        }),
        fc.integer({min: 1, max: 40}),
        (tenths, everyDays) => {
          const versions = weighed(
            man,
            tenths.map(value => value / 10),
            everyDays,
          );
          const last = trendOf(versions).at(-1)!;
          expect(last).toEqual(trendOf(versions, 6000).at(-1));
          expect(Math.abs(last.trendKg - 80)).toBeLessThan(14);
        },
      ),
    );
  });

  test('gives a report its own days’ change, and nothing without a weigh-in', () => {
    const lastWeek = versions => trendOver(versions, addDays(TODAY, -6), TODAY);
    expect(
      lastWeek(weighed(man, steadily(86, -0.5, 13)))!.changeKg,
    ).toBeCloseTo(-0.5, 1);
    expect(
      lastWeek(weighed(man, steadily(86, -1.5, 5), 21))!.changeKg,
    ).toBeCloseTo(-0.5, 0.9);
    expect(lastWeek(weighed(man, [80]))).toEqual({trendKg: 80, changeKg: null});
    expect(lastWeek(weighed(man, [80, 80]).slice(0, 1))).toBeNull();
  });
});

describe('what is said of it', () => {
  const storyOf = (facts, weights, day = TODAY) => {
    const versions = weighed(facts, weights);
    return weightStory(trendOf(versions), versions.at(-1), day);
  };

  test.each([
    ['early', woman, [78, 76.5]],
    ['jumped', woman, [78, 78, 178]],
    ['down', woman, steadily(78, -0.4, 6)],
    ['up', man, steadily(78, 0.3, 6)],
    ['down', woman, steadily(78, -1, 3)],
    ['tooFast', woman, steadily(78, -1, 4)],
    ['reached', {...woman, goalWeightKg: 76}, steadily(78, -0.5, 6)],
    ['steady', {...woman, goalWeightKg: 77.5}, [78, 78, 78, 78, 78.4, 77.5]],
    ['reached', {...man, goal: 'gain', goalWeightKg: 79}, steadily(78, 0.3, 6)],
    ['up', {...man, goal: 'gain', goalWeightKg: 56}, steadily(55, 0.3, 6)],
  ])('is "%s"', (kind, facts, weights) => {
    expect(storyOf(facts, weights).kind).toBe(kind);
  });

  test('names a plateau after a first loss', () => {
    expect(
      storyOf(woman, [...steadily(81, -0.75, 4), ...Array(9).fill(78)]),
    ).toMatchObject({kind: 'steady', weeks: 8, afterLoss: true});
  });

  test('claims nothing once the weigh-ins have stopped', () => {
    expect(storyOf(woman, steadily(78, -1, 6), addDays(TODAY, 40)).kind).toBe(
      'paused',
    );
  });
});

test('less food is offered only to an adult of a healthy weight who aims to lose, and is not losing fast', () => {
  const may = (facts, stepKg = 0) =>
    mayOfferLess(weighed(facts, steadily(facts.weightKg, stepKg, 4)), TODAY);
  expect([may(woman), may(woman, -0.5)]).toEqual([true, true]);
  expect([
    may(woman, -1),
    may(man),
    may({...teenager, lossAdvisedFor: 'growing'}),
    may({...woman, weightKg: 48, lossAdvisedFor: 'underweight'}),
  ]).not.toContain(true);
});

test('a goal of losing to under BMI 18.5 is refused, and held back if it arrives anyway', () => {
  expect([48.5, 48.6, 80].map(kg => goalWeightFault(woman, kg))).toEqual([
    'goal_too_low',
    null,
    'goal_not_lower',
  ]);
  expect(
    goalWeightFault({...woman, goal: 'gain', weightKg: 42}, 46),
  ).toBeNull();
  expect(
    [48.5, 48.6].map(goalWeightKg =>
      goalWeightOn({...woman, goalWeightKg}, TODAY),
    ),
  ).toEqual([null, 48.6]);
  expect(goalWeightOn({...teenager, goalWeightKg: 65}, TODAY)).toBeNull();
});

test('the days of a deleted weigh-in take the weight before it, or the next when it was the first', () => {
  const versions = weighed(man, [80, 179, 179, 78]);
  versions[2].weighed = false;
  const without = (...indexes) =>
    withoutWeighIns(
      versions,
      indexes.map(index => versions[index].date),
    ).map(({weightKg}) => weightKg);
  expect(without(1)).toEqual([80, 80, 80, 78]);
  expect(without(0, 1)).toEqual([78, 78, 78, 78]);
});
