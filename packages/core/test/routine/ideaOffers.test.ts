import fc from 'fast-check';
import {expect, test} from 'vitest';
import {IDEA_KINDS, ideaOfWeek, IDEAS, outcomeOf, stepOfWeek} from '../../src';
import {ago, answer, span, TODAY} from './diaries';
import {evidenceOf} from './evidence';
import {ate, EXAMPLES} from './ideaExamples';

const shown = (id: string, daysAgo: number, figures: object = {}): any => ({
  id,
  week: ago(daysAgo),
  figures,
});
const history = (offers: any[] = [], dismissals: any[] = []) => ({
  offers,
  dismissals,
});
const tea = EXAMPLES.sweetDrink.diary;
const offered = (...past: Parameters<typeof history>) =>
  ideaOfWeek(evidenceOf(tea), history(...past));

/** Everything that could be offered, found by declining each in turn. */
function everyIdea(evidence) {
  const declined: any[] = [];
  for (let idea; (idea = ideaOfWeek(evidence, history([], declined)));)
    declined.push(answer(idea.kind, 7));
  return declined.map(({id}) => id);
}

test('an idea that was shown waits more than six weeks, even with no answer', () => {
  const others = IDEA_KINDS.filter(kind => kind !== 'sweetDrink').map(kind =>
    answer(kind, 60),
  );
  expect(offered([shown('sweetDrink', 42)], others)).toBeUndefined();
  expect(offered([shown('sweetDrink', 49)], others)!.kind).toBe('sweetDrink');
});

test('a declined idea is not replaced that week, and never returns by itself', () => {
  expect(
    offered([shown('sweetDrink', 0)], [answer('sweetDrink', 0)]),
  ).toMatchObject({kind: 'sweetDrink', answer: 'declined'});
  expect(offered([], [answer('sweetDrink', 900)])!.kind).not.toBe('sweetDrink');
});

test('the idea shown holds for the week, unless the diary is corrected', () => {
  expect(offered([shown('noteMood', 0)])!.kind).toBe('noteMood');
  expect(offered([shown('restDay', 0)])!.kind).toBe('sweetDrink');
});

test('of two phones’ ideas for one week, the accepted one is the step', () => {
  const both = history(
    [shown('fruit', 0), shown('ofALaterRelease', 0), shown('stepGoal', 0)],
    [
      answer('fruit', 0),
      answer('ofALaterRelease', 0, 0),
      answer('stepGoal', 0, 0),
    ],
  );
  expect(ideaOfWeek(evidenceOf(tea), both)!.kind).toBe('stepGoal');
});

test('a yes from months ago does not accept it this time', () => {
  expect(
    stepOfWeek(TODAY, history([shown('fruit', 0)], [answer('fruit', 70, 0)])),
  ).toBeUndefined();
});

test('the next look back counts the days on which it was done, and says nothing after a week away', () => {
  const past = history(
    [shown('oneMoreCup', 7, {aim: 1500})],
    [answer('oneMoreCup', 6, 0)],
  );
  const drinking = day => ({
    water: [{ml: [2, 3, 5, 9].includes(day) ? 1500 : 1250}],
  });
  expect(outcomeOf(evidenceOf(drinking), past)).toMatchObject({
    days: 3,
    daysBefore: 1,
  });
  expect(
    outcomeOf(
      evidenceOf(() => ({})),
      past,
    ),
  ).toBeUndefined();
});

test.each([
  ['a week of low mood', (day, date) => ({...tea(day, date), mood: 2}), {}],
  ['a fast', tea, {wasFasted: () => true}],
  [
    'eating far under the target',
    (_, date) =>
      ate({breakfast: 'tea-with-sugar', lunch: 'cola', dinner: 'apple'}, date),
    {},
  ],
])('less food is not offered after %s', (_, diary, facts) => {
  const kinds = everyIdea(evidenceOf(diary, facts));
  expect(kinds).not.toEqual([]);
  expect(kinds.filter(kind => IDEAS[kind].eatsLess)).toEqual([]);
});

const anyDiary = fc
  .subarray(Object.values(EXAMPLES), {minLength: 1, maxLength: 6})
  .map(
    examples => (day, date) =>
      Object.assign({}, ...examples.map(({diary}) => diary(day, date))),
  );

test('whatever the diary, three logged days give no idea', () => {
  fc.assert(
    fc.property(
      anyDiary,
      fc.subarray(span(7, 1), {maxLength: 3}),
      (diary, logged) => {
        const thin = (day, date) =>
          day > 7 || logged.includes(day) ? diary(day, date) : {};
        expect(ideaOfWeek(evidenceOf(thin), history())).toBeUndefined();
      },
    ),
    {numRuns: 30},
  );
});

test('whatever the diary, no calories are counted off for someone who may not eat less', () => {
  fc.assert(
    fc.property(anyDiary, diary => {
      const evidence = evidenceOf(diary, {mayEatLess: false});
      for (const kind of everyIdea(evidence))
        expect(IDEAS[kind].find(evidence)).not.toHaveProperty('kcal');
    }),
    {numRuns: 30, examples: [[tea]]},
  );
});
