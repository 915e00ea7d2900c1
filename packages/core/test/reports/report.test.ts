import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  activeWeek,
  buildReport,
  dayRange,
  emptyDayLog,
  MEASURES,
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

const LATER = '2027-03-01';

test('a month with gaps matches the sums worked out independently', () => {
  const report = buildReport(
    january({
      3: {meals: meals(1200, 900), mood: 2},
      9: {workouts: [{durationSec: 300}, {durationSec: 420}]},
      14: {meals: meals(2900), water: water(1500, 500), steps: 8500},
      15: {meals: meals(1700), water: water(2000), steps: 8700},
      22: {water: water(500), workouts: [{durationSec: 600}], mood: 5},
      31: {meals: meals(0), exercise: [{minutes: 45}]},
    }),
    PROFILES,
    LATER,
  );
  expect(report).toMatchObject({
    calories: {total: 6700, average: {value: 1675, days: 4}, averageGoal: 2509},
    water: {average: {value: 1500, days: 3}, daysAtGoal: 1},
    steps: {average: {value: 8600, days: 2}, daysAtGoal: 1},
    mood: {average: {value: 3.5, days: 2}},
    activeMinutes: {loggedDays: 3, total: 67},
    workouts: 3,
  });
  expect(report.calories.days.slice(13, 16)).toEqual([
    {day: '2027-01-14', value: 2900, goal: 2759},
    {day: '2027-01-15', value: 1700, goal: 2259},
    {day: '2027-01-16', value: null, goal: 2259},
  ]);
});

test.each(MEASURES)('a month without %s has no average', measure => {
  expect(buildReport(january({}), PROFILES, LATER)[measure]).toMatchObject({
    loggedDays: 0,
    average: null,
  });
});

test('protein leaves out a day that was entered as calories alone', () => {
  const withProtein = proteinG => ({meals: [{...meals(900)[0], proteinG}]});
  const logs = january({
    1: withProtein(60),
    2: withProtein(90),
    3: {meals: meals(2000)},
  });
  expect(buildReport(logs, PROFILES, LATER).protein).toMatchObject({
    average: {value: 75, days: 2},
    averageGoal: 138,
  });
});

test('today’s first cup is charted, and joins the average only when the day ends', () => {
  const logs = january({
    ...Array(7).fill({water: water(2500)}),
    7: {water: water(250)},
  });
  const during = buildReport(logs, PROFILES, '2027-01-07').water;
  expect(during.average).toEqual({value: 2500, days: 6});
  expect(during.days[6].value).toBe(250);
  expect(buildReport(logs, PROFILES, '2027-01-08').water.average.days).toBe(7);
});

test('no blank day, and nothing entered today, moves an average', () => {
  const anyDay = fc.option(fc.integer({min: 1, max: 6000}));
  fc.assert(
    fc.property(fc.array(anyDay, {maxLength: 30}), anyDay, (past, today) => {
      const averageOf = (mls, last) => {
        const days = [null, ...mls].map(ml => ml && {water: water(ml)});
        const logs = january({...days, 31: last && {water: water(last)}});
        return buildReport(logs, PROFILES, '2027-01-31').water.average;
      };
      expect(averageOf(past, today)).toEqual(
        averageOf(past.filter(Boolean), null),
      );
    }),
  );
});

test('a week’s minutes and strength days stand beside the guidance for the person’s age', () => {
  const done = workoutId => ({workouts: [{workoutId, durationSec: 300}]});
  const week = january({
    1: {exercise: [{sport: 'football', minutes: 60}]},
    2: {exercise: [{sport: 'gym', minutes: 40}], ...done('squats')},
    3: done('squats'),
    4: done('stretch'),
  }).slice(0, 7);
  const workouts: any = [
    {id: 'squats', level: 'strength'},
    {id: 'stretch', level: 'warmup'},
  ];
  expect(activeWeek(week, 18, workouts)).toEqual({
    adult: true,
    minutes: 115,
    advisedMinutes: 150,
    strengthDays: 2,
  });
  expect(activeWeek(week, 17, workouts).advisedMinutes).toBe(420);
});
