import fc from 'fast-check';
import {addDays, emptyDayLog, HABITS, markMonth, monthOf} from '../../src';

/** Far from Ramadan, and close enough to the first of a month for runs to cross it. */
export const TODAY = '2027-06-03';
export const ago = (days: number) => addDays(TODAY, -days);

/** From `from` days ago to `to` days ago. */
export const span = (from: number, to: number) =>
  Array.from({length: from - to + 1}, (_, index) => from - index);

export const GOALS: any = {
  date: '2020-01-01',
  stepGoal: 8000,
  waterGoalMl: 2000,
};

export const logOf = (daysAgo: number, parts: object = {}): any => ({
  ...emptyDayLog(ago(daysAgo)),
  ...parts,
});

const COUNTING = {
  water: [{ml: 250}],
  meals: [{}],
  mood: 3,
  steps: 8000,
  workouts: [{}],
  exercise: [{}],
};

/** From each habit's days, given as days ago. */
export function calendarOf(habits: Record<string, number[]>) {
  const months: Record<string, any[]> = {};
  for (const [habit, days] of Object.entries(habits)) {
    for (const daysAgo of days)
      (months[monthOf(ago(daysAgo))] ??= []).push(
        logOf(daysAgo, {[habit]: COUNTING[habit]}),
      );
  }
  return Object.fromEntries(
    Object.entries(months).map(([month, logs]) => [
      month,
      markMonth(logs, [GOALS]),
    ]),
  );
}

export const answer = (id: string, daysAgo: number, times = 1): any => ({
  id,
  date: ago(daysAgo),
  times,
});

export const fast = (daysAgo: number, fields: object = {}): any => ({
  date: ago(daysAgo),
  enabled: true,
  start: '05:00',
  end: '18:00',
  ...fields,
});

/** Diaries from a day to six weeks old. */
export const anyHabits = fc
  .constantFrom(0, 1, 2, 4, 8, 23, 42)
  .chain(age =>
    fc.record(
      Object.fromEntries(
        HABITS.map(habit => [habit, fc.subarray(span(age, 0))]),
      ),
    ),
  );
