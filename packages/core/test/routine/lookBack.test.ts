import {describe, expect, test} from 'vitest';
import {firstDayOfDiary, lastWholeWeek, weekChanges} from '../../src';
import {ago, calendarOf, span, TODAY} from './diaries';
import {evidenceOf} from './evidence';

describe('the week looked back on', () => {
  const weekOf = (habits, joinedDaysAgo: number) => {
    const calendar = calendarOf(habits);
    const startedOn = firstDayOfDiary(calendar, ago(joinedDaysAgo), TODAY);
    return lastWholeWeek(calendar, startedOn, TODAY);
  };
  const FIRST = {number: 1, from: ago(7), to: ago(1)};

  test('first comes on the eighth day', () => {
    expect(weekOf({water: span(6, 0)}, 6)).toBeNull();
    expect(weekOf({water: span(7, 0)}, 7)).toMatchObject(FIRST);
  });

  test('does not move for an entry added to a day before joining', () => {
    expect(weekOf({water: span(7, 0), meals: [8]}, 7)).toMatchObject(FIRST);
  });

  test('names the steadiest habit, and counts no day for steps alone', () => {
    expect(weekOf({mood: [14, 7, 6], steps: span(5, 1)}, 14)).toMatchObject({
      steadiest: {habit: 'steps', days: 5},
      daysEntered: 2,
    });
  });
});

describe('what changed', () => {
  const changes = (before: object, now: object, facts?: object) =>
    weekChanges(evidenceOf(daysAgo => (daysAgo > 7 ? before : now), facts));
  const day = (ml: number, steps: number, mood: number) => ({
    water: [{ml}],
    steps,
    mood,
  });

  test('has what rose, and then only one thing that fell', () => {
    expect(changes(day(2000, 9000, 3), day(1250, 5000, 4))).toEqual([
      {measure: 'mood', now: 4, before: 3},
      {measure: 'cups', now: 5, before: 8},
    ]);
  });

  test.each([
    ['small differences', day(1600, 5200, 3), {}],
    ['a first week', {}, {}],
    ['falls during a fast', day(2500, 9000, 3), {wasFasted: () => true}],
  ])('is nothing for %s, and the figures stand alone', (_, before, facts) => {
    expect(changes(before, day(1500, 5000, 3), facts)).toEqual([
      {measure: 'cups', now: 6},
      {measure: 'steps', now: 5000},
      {measure: 'mood', now: 3},
    ]);
  });

  test('is never that less was eaten, or that exercise stopped', () => {
    const meals = kcal => [{kcal, proteinG: 60, carbsG: 0, fatG: 0}];
    expect(
      changes(
        {meals: meals(2400), exercise: [{minutes: 30}]},
        {meals: meals(1300)},
      ),
    ).toEqual([{measure: 'protein', now: 60}]);
  });

  test('leaves weeks away out of the earlier active minutes', () => {
    const walked = daysAgo =>
      daysAgo > 7 && daysAgo < 22
        ? {}
        : {exercise: [{minutes: daysAgo > 7 ? 10 : 20}]};
    expect(weekChanges(evidenceOf(walked))).toEqual([
      {measure: 'activeMinutes', now: 140, before: 70},
    ]);
  });
});
