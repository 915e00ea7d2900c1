import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  adviceNeeded,
  backToMaintaining,
  checkChange,
  confirmedAdvice,
  dailyCalorieTarget,
  formulaParts,
  lossConcerns,
  macroTargetsOn,
  monthlyChangeKg,
  targetLines,
  targetOn,
  withOutdatedCleared,
} from '../../src';
import {anyBody, TODAY} from '../arbitraries';
import {body, man, teenager, woman} from './people';

const maybe = (min, max) => fc.option(fc.integer({min, max}), {freq: 2});
const anyChoices = fc
  .tuple(
    anyBody,
    fc.record({
      gentleGoal: fc.boolean(),
      ownKcal: maybe(1200, 6000),
      ownProteinG: maybe(30, 525),
      checkInKcal: maybe(-200, 400),
    }),
  )
  .map(([facts, choices]) => ({...facts, ...choices}));

const maintenance = (facts, day = TODAY) =>
  formulaParts(facts, day).maintenance;
const advised = facts => ({...facts, ...confirmedAdvice(facts, TODAY)});
const edited = (facts, changes) => ({
  ...facts,
  ...withOutdatedCleared(facts, changes, TODAY),
});

describe('the target on a day', () => {
  test.each([
    [1254, woman],
    [1504, {...woman, gentleGoal: true}],
    [2909, {...man, goal: 'gain', gentleGoal: true}],
    [2759, {...man, gentleGoal: true}],
    [1650, {...woman, ownKcal: 1650, checkInKcal: 200}],
    [1354, {...woman, checkInKcal: 100}],
    [1200, {...woman, checkInKcal: -200}],
    [2759, {...man, checkInKcal: -200}],
    [1484, body('female', 14, 158, 48, 'sedentary', 'lose')],
  ])('is %i', (target, facts) => {
    expect(targetOn(facts, TODAY)).toBe(target);
  });

  test('is the formula for anyone who has chosen nothing and needs no advice', () => {
    fc.assert(
      fc.property(
        anyBody,
        facts =>
          targetOn(advised(facts), TODAY) === dailyCalorieTarget(facts, TODAY),
      ),
    );
  });

  test('keeps the floor, and maintenance for the unadvised, whatever was chosen', () => {
    fc.assert(
      fc.property(anyChoices, facts => {
        const least =
          lossConcerns(facts, TODAY).length > 0 ? maintenance(facts) : 0;
        expect(targetOn(facts, TODAY)).toBeGreaterThanOrEqual(
          Math.max(1200, least),
        );
        expect(
          targetLines(facts, TODAY).every(({kcal}) => Number.isInteger(kcal)),
        ).toBe(true);
      }),
      {numRuns: 2000},
    );
  });

  test('has a line for each choice', () => {
    const linesOf = facts =>
      targetLines(facts, TODAY)
        .slice(2)
        .map(({name, kcal}) => `${name} ${kcal}`);
    expect(linesOf({...woman, gentleGoal: true, checkInKcal: 100})).toEqual([
      'goal -500',
      'gentle 250',
      'checkIn 100',
    ]);
    expect(linesOf({...woman, ownKcal: 1254})).toEqual(['goal -500', 'own 0']);
    expect(linesOf({...woman, checkInKcal: -100})).toEqual([
      'goal -500',
      'checkIn -100',
      'floor 46',
    ]);
    expect(linesOf(teenager)).toEqual(['goal -500', 'care 500']);
  });

  test.each([
    [{ownKcal: 1800}, 1800],
    [{goal: 'lose', weightKg: 55}, 2372],
    [{ownKcal: 1199}, undefined],
    [{ownKcal: 6001}, undefined],
    [{checkInKcal: -300}, undefined],
  ])('a record with %o is stored with the target %s', (fields, target) => {
    const record = {...man, waterGoalMl: 2000, date: TODAY, ...fields};
    const checked: any = checkChange({kind: 'profile', record}, new Date());
    expect(checked.change?.record.calorieTarget).toBe(target);
  });

  test('means about 2 kg a month, 1 kg gently, and less where the floor holds', () => {
    const small = body('female', 60, 152, 55, 'sedentary', 'lose');
    const smallest = body('female', 70, 150, 45, 'sedentary', 'lose');
    expect(
      [woman, {...woman, gentleGoal: true}, small, smallest].map(facts =>
        monthlyChangeKg(facts, TODAY).toFixed(1),
      ),
    ).toEqual(['1.9', '1.0', '0.2', '0.0']);
  });
});

describe('the split', () => {
  test('of 2,759 kcal is 138, 345 and 92 g', () => {
    expect(macroTargetsOn(man, TODAY)).toEqual({
      proteinG: 138,
      carbsG: 345,
      fatG: 92,
    });
  });

  test('follows an own protein goal', () => {
    expect(
      macroTargetsOn({...man, ownKcal: 2000, ownProteinG: 150}, TODAY),
    ).toEqual({proteinG: 150, carbsG: 219, fatG: 58});
  });

  test('adds up to the target, with protein at 10–35% of it', () => {
    fc.assert(
      fc.property(anyChoices, facts => {
        const target = targetOn(facts, TODAY);
        const {proteinG, carbsG, fatG} = macroTargetsOn(facts, TODAY);
        expect(
          Math.abs(4 * proteinG + 4 * carbsG + 9 * fatG - target),
        ).toBeLessThan(9);
        expect(400 * proteinG).toBeGreaterThanOrEqual(10 * target);
        expect(400 * proteinG).toBeLessThanOrEqual(35 * target);
      }),
    );
  });
});

describe('care about losing weight', () => {
  test('begins under 18, and under a BMI of 18.5', () => {
    const concernsWith = fields => lossConcerns({...man, ...fields}, TODAY);
    expect(concernsWith({birthDate: '2009-02-11'})).toEqual(['growing']);
    expect(concernsWith({birthDate: '2009-02-10'})).toEqual([]);
    expect(concernsWith({weightKg: 59.9})).toEqual(['underweight']);
    expect(concernsWith({weightKg: 59.94})).toEqual([]);
  });

  test.each([{goal: 'lose'}, {ownKcal: 1500}, {goalWeightKg: 65}])(
    'asks a minor about %o, and either answer settles it',
    aim => {
      const facts = {...teenager, goal: 'maintain', ...aim};
      expect(adviceNeeded(facts, TODAY)).toBe('growing');
      expect(adviceNeeded(advised(facts), TODAY)).toBeNull();
      expect(
        adviceNeeded({...facts, ...backToMaintaining(facts, TODAY)}, TODAY),
      ).toBeNull();
    },
  );

  test('asks an advised minor again on becoming underweight, and lifts the cut meanwhile', () => {
    const thin = {...advised(teenager), weightKg: 40};
    expect(adviceNeeded(thin, TODAY)).toBe('underweight');
    expect(targetOn(thin, TODAY)).toBe(maintenance(thin));
    expect(targetOn(advised(thin), TODAY)).toBe(1200);
  });

  test('asks again on turning 18 while underweight', () => {
    const thin = advised({...teenager, weightKg: 48});
    expect(adviceNeeded(thin, '2029-12-31')).toBeNull();
    expect(adviceNeeded(thin, '2030-01-01')).toBe('underweight');
    expect(targetOn(thin, '2030-01-01')).toBe(maintenance(thin, '2030-01-01'));
  });

  test.each([
    [{...man, goal: 'lose'}, 55, 65],
    [teenager, 45, 60],
  ])('lets advice lapse with its concern', (facts, low, recovered) => {
    const thin = advised({...facts, weightKg: low});
    expect(adviceNeeded(edited(thin, {weightKg: low + 1}), TODAY)).toBeNull();
    const again = edited(edited(thin, {weightKg: recovered}), {weightKg: low});
    expect(adviceNeeded(again, TODAY)).toBe('underweight');
  });

  test('leaves the days of a first-release diary their targets, until its next version', () => {
    const stored = {...teenager, weightKg: 48, lossAdvisedFor: 'growing'};
    for (const day of [TODAY, '2030-06-01'])
      expect(targetOn(stored, day)).toBe(dailyCalorieTarget(stored, day));
    expect(adviceNeeded(edited(stored, {}), TODAY)).toBe('underweight');

    const joinedAt18 = {...teenager, date: '2030-01-01'};
    expect(targetOn(joinedAt18, '2029-12-31')).toBe(
      dailyCalorieTarget(joinedAt18, '2029-12-31'),
    );
  });
});

test('a new goal drops the cut and the goal weight that belonged to the old one', () => {
  const losing = {...woman, checkInKcal: -100, goalWeightKg: 70};
  expect(withOutdatedCleared(losing, {goal: 'gain'}, TODAY)).toEqual({
    goal: 'gain',
    checkInKcal: null,
    goalWeightKg: null,
  });
  expect(withOutdatedCleared(losing, {cupMl: 330}, TODAY)).toEqual({
    cupMl: 330,
  });
});
