import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  firstDayOfDiary,
  isStepDone,
  lastWholeWeek,
  nextSuggestion,
} from '../../src';
import {ago, answer, anyHabits, calendarOf, fast, span, TODAY} from './diaries';

function diaryOf(habits, {today = TODAY, startedOn: joinedOn}: any) {
  const calendar = calendarOf(habits);
  const startedOn = firstDayOfDiary(calendar, joinedOn, today);
  return {
    calendar,
    startedOn,
    pastWeek: lastWholeWeek(calendar, startedOn, today),
  };
}

const factsOf = (habits, others: object = {}): any => ({
  today: TODAY,
  hour: 10,
  pace: 'starting',
  restartedOn: null,
  dismissals: [],
  fast: undefined,
  stepGoal: 8000,
  hasWorkoutDays: false,
  canPlayWorkout: true,
  steps: 'off',
  reminders: 'off',
  ...others,
  ...diaryOf(habits, others),
});
const suggest = (habits, others?: object) =>
  nextSuggestion(factsOf(habits, others));

const basics = (days: number[]) => ({water: days, mood: days, meals: days});
const all = (days: number[]) => ({...basics(days), workouts: days});
const SET_UP = {
  hasWorkoutDays: true,
  steps: 'on',
  reminders: 'on',
  stepGoal: 5000,
};

test.each([
  ['day 1', {}, {}, 'firstCup'],
  ['after the cup', {water: [0]}, {}, 'firstMood'],
  ['after the mood', {water: [0], mood: [0]}, {}, 'firstMeal'],
  ['three things are enough for day 1', basics([0]), {}, undefined],
  ['day 1, during a fast', {}, {fast: fast(0)}, 'firstMood'],
  ['day 2', basics([1]), {}, 'firstWorkout'],
  ['day 2, offline', basics([1]), {canPlayWorkout: false}, 'dailyCup'],
  ['day 2, late at night', basics([1]), {hour: 23}, 'dailyCup'],
  ['day 3', all([2, 1]), {}, 'reminder'],
  ['day 4', all(span(3, 1)), {reminders: 'on'}, 'connectSteps'],
  [
    'once steps are connected',
    all(span(3, 1)),
    {...SET_UP, stepGoal: 8000},
    'gentleSteps',
  ],
  ['day 5', all(span(4, 1)), {...SET_UP, hasWorkoutDays: false}, 'workoutDays'],
  [
    'a step passed over for three days gives way',
    basics(span(4, 1)),
    {},
    'reminder',
  ],
  [
    'the habit kept least',
    {...all(span(5, 1)), mood: [3]},
    SET_UP,
    'dailyMood',
  ],
  [
    'one daily step and no second',
    {...all(span(5, 1)), mood: [3, 0]},
    SET_UP,
    undefined,
  ],
  ['day 8', all(span(7, 1)), {}, 'lookBack'],
  [
    'day 8, once seen',
    all(span(7, 1)),
    {...SET_UP, dismissals: [answer('lookBack', 0, 0)]},
    'dailyCup',
  ],
  [
    'an accepted idea takes the place of the daily step',
    all(span(11, 1)),
    {weekStep: {kind: 'morningCup'}},
    'weekStep',
  ],
  [
    'a return is welcomed before the week’s idea',
    all(span(12, 4)),
    {weekStep: {kind: 'morningCup'}},
    'welcomeCup',
  ],
  [
    'a logged walk is not the first workout',
    {...basics([1]), exercise: [1]},
    {},
    'firstWorkout',
  ],
  [
    'a morning cup is not the step on a fasting day',
    basics(span(40, 1)),
    {weekStep: {kind: 'morningCup'}, fast: fast(0)},
    undefined,
  ],
  [
    'a meal added to the week before joining is no return',
    {meals: [6]},
    {startedOn: TODAY},
    'firstCup',
  ],
  ['two days away', all(span(6, 3)), SET_UP, 'dailyCup'],
  ['three days away', all(span(7, 4)), {}, 'welcomeCup'],
  [
    'a year away, with steps counted all along',
    {water: [365], steps: span(365, 0)},
    {},
    'welcomeCup',
  ],
  ['a return during a fast', all([9]), {fast: fast(0)}, 'welcomeMood'],
  [
    'one easy step is all that a return asks',
    {water: [9], mood: [0]},
    {},
    undefined,
  ],
  ['day 22', all(span(21, 1)), {}, 'settled'],
  ['day 28', basics(span(27, 1)), {}, undefined],
  ['a year on, only the look back', basics(span(364, 1)), {}, 'lookBack'],
  [
    'starting again',
    basics(span(40, 1)),
    {restartedOn: ago(1)},
    'firstWorkout',
  ],
  ['a regular’s day 1', {}, {pace: 'routine'}, 'workoutDays'],
  ['a regular’s day 12', basics(span(11, 1)), {pace: 'routine'}, undefined],
])('%s', (_, habits, others, expected) => {
  expect(suggest(habits, others)).toBe(expected);
});

test.each([
  [0, 1, undefined],
  [2, 1, 'firstMood'],
  [3, 1, 'firstCup'],
  [6, 2, 'firstMood'],
  [7, 2, 'firstCup'],
  [900, 3, 'firstMood'],
])(
  '"Not now" to the first cup %i days ago, %i times in all, leaves %s',
  (daysAgo, times, expected) => {
    expect(
      suggest({}, {dismissals: [answer('firstCup', daysAgo, times)]}),
    ).toBe(expected);
  },
);

test('fasting is asked about as each Ramadan of the Umm al-Qura calendar begins, and at no other time', () => {
  const hijri = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', {
    month: 'numeric',
    day: 'numeric',
    timeZone: 'UTC',
  });
  const asked = span(200, -3400)
    .map(ago)
    .filter(today => suggest({}, {today}) === 'ramadan')
    .map(day => hijri.format(new Date(day)));
  expect(asked.filter(date => date === '9/1')).toHaveLength(10);
  expect(
    asked.filter(date => !/^(8\/(2[5-9]|30)|9\/[1-4])$/.test(date)),
  ).toEqual([]);
});

describe('for any diary and device', () => {
  const ability = fc.constantFrom('off', 'on', 'unavailable');
  const anyOthers = fc.record({
    pace: fc.constantFrom('starting', 'routine', 'skipped'),
    hour: fc.nat(23),
    fast: fc.constantFrom(undefined, fast(0)),
    stepGoal: fc.constantFrom(5000, 8000),
    hasWorkoutDays: fc.boolean(),
    canPlayWorkout: fc.boolean(),
    steps: ability,
    reminders: ability,
  });
  const always = check =>
    fc.assert(fc.property(anyHabits, anyOthers, check), {numRuns: 600});

  test('nothing is suggested that is done, or that cannot be done now', () => {
    always((habits, others) => {
      const fasting = others.fast && others.hour >= 5 && others.hour < 18;
      const [cup, mood, meal] = ['water', 'mood', 'meals'].map(habit =>
        habits[habit].includes(0),
      );
      const ruledOut = {
        firstCup: habits.water.length || fasting,
        firstMood: habits.mood.length,
        firstMeal: habits.meals.length || fasting,
        firstWorkout: habits.workouts.length || !others.canPlayWorkout,
        dailyCup: cup || fasting,
        welcomeCup: cup || fasting,
        dailyMood: mood,
        welcomeMood: mood,
        dailyMeal: meal || fasting,
        reminder: others.reminders !== 'off',
        connectSteps: others.steps !== 'off',
        gentleSteps: others.steps !== 'on' || others.stepGoal === 5000,
        workoutDays: others.hasWorkoutDays,
      };
      expect(Object.keys(ruledOut).filter(id => ruledOut[id])).not.toContain(
        suggest(habits, others),
      );
    });
  });

  test('a cup or a mood finishes the suggestion or leaves it, and never brings another under the thumb', () => {
    always((habits, others) => {
      const before = suggest(habits, others);
      for (const habit of ['water', 'mood']) {
        const after = factsOf(
          {...habits, [habit]: [...habits[habit], 0]},
          others,
        );
        if (!before || !isStepDone(before, after))
          expect(nextSuggestion(after)).toBe(before);
      }
    });
  });

  test('"Not now" quiets the day, and that suggestion stays away for the next two', () => {
    always((habits, others) => {
      const id = suggest(habits, others);
      fc.pre(id !== undefined);
      const [today, ...later] = [0, -1, -2].map(daysAgo =>
        suggest(habits, {
          ...others,
          today: ago(daysAgo),
          dismissals: [answer(id!, 0)],
        }),
      );
      expect(today).toBeUndefined();
      expect(later).not.toContain(id);
    });
  });
});
