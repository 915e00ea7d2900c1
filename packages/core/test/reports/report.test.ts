import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  buildReport,
  calorieAverage,
  dayRange,
  emptyDayLog,
  MEASURES,
  roundTo,
} from '../../src';

const first = {
  date: '2027-01-01',
  sex: 'male',
  birthDate: '1996-06-15',
  heightCm: 180,
  weightKg: 80,
  activity: 'moderate',
  goal: 'maintain',
  waterGoalMl: 2000,
  stepGoal: 8000,
};
const PROFILES: any = [
  first,
  {
    ...first,
    date: '2027-01-15',
    goal: 'lose',
    waterGoalMl: 2500,
    stepGoal: 9000,
  },
];

const meals = (...kcals) =>
  kcals.map(kcal => ({kcal, proteinG: 0, carbsG: 0, fatG: 0}));
const water = (...mls) => mls.map(ml => ({ml}));
const january = (byDate: object) =>
  dayRange('2027-01-01', '2027-01-31').map((day, index) => ({
    ...emptyDayLog(day),
    ...byDate[index + 1],
  }));

test('a month with gaps matches the sums worked out independently', () => {
  const report = buildReport(
    january({
      3: {meals: meals(1200, 900), mood: 2},
      9: {workouts: [{durationSec: 300}, {durationSec: 420}]},
      14: {meals: meals(2900), water: water(1500, 500), steps: 8500},
      15: {meals: meals(1700), water: water(2000), steps: 8700},
      22: {water: water(500), workouts: [{durationSec: 600}], mood: 5},
      31: {meals: meals(0)},
    }),
    PROFILES,
  );
  expect(report).toMatchObject({
    calories: {loggedDays: 4, total: 6700, average: 1675, averageGoal: 2509},
    water: {loggedDays: 3, average: 1500, daysAtGoal: 1},
    steps: {loggedDays: 2, average: 8600, daysAtGoal: 1},
    mood: {loggedDays: 2, average: 3.5},
    workouts: {loggedDays: 2, total: 3},
    workoutSeconds: 1320,
  });
  expect(report.calories.days.slice(13, 16)).toEqual([
    {day: '2027-01-14', value: 2900, goal: 2759},
    {day: '2027-01-15', value: 1700, goal: 2259},
    {day: '2027-01-16', value: null, goal: 2259},
  ]);
});

test.each(MEASURES)('a month without %s has no average', measure => {
  expect(buildReport(january({}), PROFILES)[measure]).toMatchObject({
    loggedDays: 0,
    average: null,
  });
});

test('the calorie figures agree with the average shown beside the meals', () => {
  const anyDay = fc
    .array(fc.nat(5000), {maxLength: 3})
    .map(kcals => ({meals: meals(...kcals)}));
  fc.assert(
    fc.property(fc.array(anyDay, {maxLength: 31, size: 'max'}), days => {
      const logs = january({...days, 31: {meals: meals(450)}});
      const {calories} = buildReport(logs, PROFILES);
      expect(calorieAverage(logs, PROFILES)).toEqual({
        days: calories.loggedDays,
        eaten: roundTo(calories.average),
        target: roundTo(calories.averageGoal),
      });
    }),
  );
});
