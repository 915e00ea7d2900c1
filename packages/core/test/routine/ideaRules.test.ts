import {describe, expect, test} from 'vitest';
import {checkChange, IDEA_KINDS, IDEAS, weekdayOf} from '../../src';
import {SOFT_DRINKS} from '../../src/routine/ideas/lighterFood';
import {CAFFEINATED} from '../../src/routine/ideas/rest';
import {WHOLEGRAIN_FOR} from '../../src/routine/ideas/variety';
import {ago, logOf, TODAY} from './diaries';
import {evidenceOf, FOODS, PROFILE, serving} from './evidence';
import {ate, drank, EXAMPLES, played} from './ideaExamples';

describe.each(IDEA_KINDS)('%s', kind => {
  const {diary, figures, keptBy, facts} = EXAMPLES[kind];
  const evidence = evidenceOf(diary, facts);

  test('has the figures of its diary, can be stored, and knows a day on which it was done', () => {
    const found = IDEAS[kind].find(evidence)!;
    expect(found).toMatchObject(figures);
    const record = {id: kind, week: TODAY, figures: found};
    expect(checkChange({kind: 'idea', record}, new Date(TODAY))).toMatchObject({
      change: {record},
    });
    const kept = log => IDEAS[kind].kept(log, found, evidence);
    expect(kept(logOf(0, keptBy))).toBe(true);
    expect(kept(logOf(0))).toBe(false);
    expect(evidence.week.every(kept)).toBe(false);
  });
});

test('every food that a rule names is in the catalogue', () => {
  const named = [
    ...SOFT_DRINKS,
    ...CAFFEINATED,
    ...Object.entries(WHOLEGRAIN_FOR).flat(),
  ];
  expect(named.filter(id => !FOODS.entry(id))).toEqual([]);
});

test('a meal saved with no food id is known by its name', () => {
  const {name, grams} = serving('tea-with-sugar', undefined, 'ar');
  const evidence = evidenceOf((_, date) => ({meals: [{name, grams, date}]}));
  expect(IDEAS.sweetDrink.find(evidence)).toMatchObject({times: 7, spoons: 2});
});

const byHand = (mealType: string) => ({
  name: 'Mum’s',
  mealType,
  kcal: 400,
  proteinG: 0,
  carbsG: 0,
  fatG: 0,
});
const moods = (active: number[], others: number[]) => (daysAgo: number) => ({
  mood: [...active, ...others][daysAgo - 1] ?? null,
  ...(daysAgo <= active.length && played('walk')),
});
const ORDINARY = [3, 2, 3, 4, 3, 3, 2, 4, 3, 3];

test.each([
  ['sweetDrink', 'tea with no sugar', () => ate({snack: 'tea-without-sugar'})],
  [
    'lighterCooking',
    'a dish already made light',
    () => ate({lunch: 'koshari:little'}),
  ],
  [
    'breakfastProtein',
    'a breakfast entered as calories alone',
    () => ({meals: [byHand('breakfast')]}),
  ],
  [
    'addSnack',
    'days logged in part',
    () => ate({lunch: 'apple', dinner: 'apple'}),
  ],
  [
    'fruit',
    'a day with a meal that is not known',
    () => ({meals: [...ate({lunch: 'koshari'}).meals, byHand('dinner')]}),
  ],
  [
    'vegetables',
    'vegetables inside a dish',
    () => ate({lunch: 'molokhia', dinner: 'white-rice'}),
  ],
  [
    'pulses',
    'lentil soup',
    () => ate({lunch: 'lentil-soup', dinner: 'beef-steak'}),
  ],
  [
    'fish',
    'a weekly tuna sandwich',
    day =>
      ate({lunch: day % 7 ? 'koshari' : 'tuna-sandwich', dinner: 'beef-steak'}),
  ],
  [
    'fish',
    'a diary with no meat',
    () => ate({lunch: 'koshari', dinner: 'falafel'}),
  ],
  [
    'morningCup',
    'cups all entered at bedtime',
    (_, date) => drank(date, '23:00', '23:01'),
  ],
  [
    'dryWeekday',
    'one dry day',
    day => ({water: [{ml: day === 7 ? 250 : 2000}]}),
  ],
  [
    'dryWeekday',
    'a weekly fast',
    EXAMPLES.dryWeekday.diary,
    {wasFasted: day => weekdayOf(day) === 4},
  ],
  ['oneMoreCup', 'a goal already reached', () => ({water: [{ml: 2000}]})],
  ['stepGoal', 'steps close to it', () => ({steps: 7600})],
  ['stepGoal', 'one long hike', day => ({steps: day === 3 ? 40_000 : 7500})],
  [
    'stepGoal',
    'a goal changed that week',
    () => ({steps: 2000}),
    {profiles: [PROFILE, {...PROFILE, date: ago(3), stepGoal: 5000}]},
  ],
  [
    'waterGoalMl',
    'a week with a fast',
    () => ({water: [{ml: 1250}]}),
    {wasFasted: day => day === ago(4)},
  ],
  [
    'shortWalk',
    'someone who reaches their step goal',
    () => ({mood: 3, steps: 9000}),
  ],
  [
    'strengthDay',
    'a minor',
    () => played('football'),
    {profiles: [{...PROFILE, birthDate: '2012-01-01'}]},
  ],
  [
    'moodAndExercise',
    'too few days in all',
    moods([5, 5, 5, 5, 5], [1, 1, 1, 1, 1]),
  ],
  ['moodAndExercise', 'too few active days', moods([5, 5, 5, 5], ORDINARY)],
  [
    'moodAndExercise',
    'the usual ups and downs',
    moods([5, 1, 5, 2, 5], ORDINARY),
  ],
  [
    'moodAndWater',
    'days with no water logged',
    day => (day % 2 ? {mood: 5, water: [{ml: 2000}]} : {mood: 2}),
  ],
] as any)('%s is not drawn from %s', (kind, _, diary, facts = {}) => {
  expect(IDEAS[kind].find(evidenceOf(diary, facts))).toBeUndefined();
});
