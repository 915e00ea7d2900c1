import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  ageOn,
  checkChange,
  dailyCalorieTarget,
  dayRange,
  profileOn,
  typedBirthDate,
  weightHistory,
} from '../../src';
import {anyBody, TODAY} from '../arbitraries';
import {body, man} from './people';

describe('the calorie target', () => {
  test.each([
    [2759, man],
    [2259, {...man, goal: 'lose'}],
    [3059, {...man, goal: 'gain'}],
    [2448, {...man, activity: 'light'}],
    [2322, body('female', 28, 165.5, 61.3, 'active', 'maintain')],
    [1254, body('female', 34, 162, 78, 'sedentary', 'lose')],
    [1200, body('female', 70, 150, 45, 'sedentary', 'lose')],
  ])('is %i', (target, facts) => {
    expect(dailyCalorieTarget(facts, TODAY)).toBe(target);
  });

  test('equals the formula worked in whole numbers, rounded once with halves up', () => {
    const thousandths = {
      sedentary: 1200,
      light: 1375,
      moderate: 1550,
      active: 1725,
      very: 1900,
    };
    fc.assert(
      fc.property(anyBody, facts => {
        const restingEighths =
          8 * Math.round(facts.weightKg * 10) +
          5 * Math.round(facts.heightCm * 10) -
          40 * ageOn(facts.birthDate, TODAY) +
          8 * (facts.sex === 'male' ? 5 : -161);
        const used = Math.floor(
          (restingEighths * thousandths[facts.activity] + 4000) / 8000,
        );
        const adjusted =
          used + {lose: -500, maintain: 0, gain: 300}[facts.goal];
        return dailyCalorieTarget(facts, TODAY) === Math.max(1200, adjusted);
      }),
      {numRuns: 20_000},
    );
  });

  test.each([
    ['1996-06-15', '2027-06-14', '2027-06-15'],
    ['1996-02-29', '2027-02-28', '2027-03-01'],
    ['1997-01-01', '2027-12-31', '2028-01-01'],
  ])('born %s, it changes between %s and %s', (birthDate, eve, birthday) => {
    expect(
      [eve, birthday].map(day => dailyCalorieTarget({...man, birthDate}, day)),
    ).toEqual([2759, 2751]);
  });

  test('a leap-day birthday falls on the day itself in a leap year', () => {
    expect(
      ['2028-02-28', '2028-02-29'].map(day => ageOn('1996-02-29', day)),
    ).toEqual([31, 32]);
  });
});

describe('a profile', () => {
  const isAccepted = fields =>
    'change' in
    checkChange(
      {
        kind: 'profile',
        record: {...man, waterGoalMl: 2000, date: TODAY, ...fields},
      },
      new Date(),
    );

  test.each([
    ['heightCm', 99.9, 100, 250, 250.1],
    ['weightKg', 29.9, 30, 300, 300.1],
    ['waterGoalMl', 499, 500, 6000, 6001],
    ['stepGoal', 999, 1000, 50_000, 50_001],
    ['birthDate', '2014-02-11', '2014-02-10', '1926-02-11', '1926-02-10'],
  ])(
    'takes %s up to both ends of its range and no further',
    (field, ...values) => {
      expect(values.map(value => isAccepted({[field]: value}))).toEqual([
        false,
        true,
        true,
        false,
      ]);
    },
  );

  test.each([
    ['٥', '٠٦', '١٩٩٦', '1996-06-05'],
    [' 29', '2 ', '2000', '2000-02-29'],
    ['29', '2', '2001', 'invalid_date'],
    ['1.5', '2', '2001', 'invalid_date'],
    ['5', '6', '96', 'year_not_full'],
    ['', '6', '1996', 'required'],
    ['11', '2', '2014', 'age_out_of_range'],
  ])('reads the birth date %s/%s/%s as %s', (date, month, year, result) => {
    const read = typedBirthDate(() => TODAY).safeParse({date, month, year});
    expect(read.data ?? read.error!.issues[0]!.message).toBe(result);
  });
});

describe('past days', () => {
  const versions = [
    {...man, date: '2027-01-01', weighed: true},
    {...man, date: '2027-01-15', goal: 'lose', weighed: false},
  ];

  test('keep the target that held then', () => {
    const targets = dayRange('2027-01-01', '2027-01-15').map(day =>
      dailyCalorieTarget(profileOn(versions, day)!, day),
    );
    expect(targets).toEqual([...Array(14).fill(2759), 2259]);
  });

  test('show a weight only where one was entered', () => {
    expect(weightHistory(versions)).toEqual([
      {date: '2027-01-01', weightKg: 80},
    ]);
  });
});
