import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  checkChange,
  joinSpans,
  mergeChanges,
  KINDS,
  stampAfter,
  watchedSeconds,
} from '../src';
import {TODAY} from './arbitraries';

const at = second =>
  new Date(Date.UTC(2027, 1, 10, 8, 0, second)).toISOString();
// Few stamps, so that ties are common.
const anyStamp = fc.nat(3).map(at);
const mergeAll = (changes): any => changes.reduce(mergeChanges, undefined);

const anyMood = fc.record({
  id: fc.constantFrom('a', 'b'),
  date: fc.constant(TODAY),
  mood: fc.integer({min: 1, max: 5}),
  updatedAt: anyStamp,
});
const anyAchievement = fc.record({
  id: fc.constant('first'),
  code: fc.constant('first'),
  earnedAt: anyStamp,
  updatedAt: anyStamp,
});
const anyProgress = fc
  .record({
    round: fc.integer({min: 1, max: 2}),
    starts: fc.array(fc.nat(100), {maxLength: 4}),
    completed: fc.boolean(),
    updatedAt: anyStamp,
  })
  .map(({starts, ...rest}) => {
    const spans = joinSpans(starts.map(start => [start, start + 10]));
    return {
      ...rest,
      id: 'w',
      workoutId: 'w',
      spans,
      watchedSec: watchedSeconds(spans),
      positionSec: 0,
      roundCompleted: rest.completed,
      completedAt: rest.completed ? rest.updatedAt : null,
    };
  });
const versionsOf = (kind, anyRecord: fc.Arbitrary<any>) =>
  fc.array(
    anyRecord.map(record => ({kind, record})),
    {minLength: 2, maxLength: 5},
  );

describe('merging versions of a record', () => {
  test.each([
    ['mood', anyMood],
    ['achievement', anyAchievement],
    ['workoutProgress', anyProgress],
  ])(
    'gives one %s whatever the order, and a replay changes nothing',
    (kind, anyRecord) => {
      fc.assert(
        fc.property(versionsOf(kind, anyRecord), versions => {
          expect(mergeAll(versions.toReversed())).toEqual(mergeAll(versions));
          expect(mergeAll([...versions, ...versions])).toEqual(
            mergeAll(versions),
          );
        }),
      );
    },
  );

  test('keeps the latest edit', () => {
    fc.assert(
      fc.property(versionsOf('mood', anyMood), versions => {
        expect(mergeAll(versions).record.updatedAt).toBe(
          versions
            .map(({record}) => record.updatedAt)
            .sort()
            .at(-1),
        );
      }),
    );
  });

  test('never takes a completion back, and unites what the latest round played', () => {
    fc.assert(
      fc.property(versionsOf('workoutProgress', anyProgress), versions => {
        const records = versions.map(({record}) => record);
        const {completed, spans, round} = mergeAll(versions).record;
        expect(completed).toBe(records.some(record => record.completed));
        expect(spans).toEqual(
          joinSpans(
            records.flatMap(record =>
              record.round === round ? record.spans : [],
            ),
          ),
        );
      }),
    );
  });

  test('lets a delete beat a later edit, and keeps its date', () => {
    const edit = {
      kind: 'water',
      record: {id: 'a', date: TODAY, ml: 250, updatedAt: at(9)},
    };
    const deletion = {
      kind: 'water',
      record: {id: 'a', updatedAt: at(1)},
      deleted: true,
    };
    for (const order of [
      [edit, deletion],
      [deletion, edit],
    ]) {
      expect(mergeAll(order)).toEqual({
        ...deletion,
        record: {...deletion.record, date: TODAY},
      });
    }
  });
});

test('an edit is stamped after the version that it changed, however wrong the clock', () => {
  const anyMoment = fc.date({
    min: new Date('1971-01-01'),
    max: new Date('2200-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(
      anyMoment,
      anyMoment,
      (previous, now) =>
        stampAfter(previous.toISOString(), now.toISOString()) >
        previous.toISOString(),
    ),
  );
});

describe('checking a change', () => {
  const meal = {
    id: 'a',
    date: TODAY,
    mealType: 'lunch',
    name: 'كشري',
    kcal: 450,
    proteinG: 1,
    carbsG: 1,
    fatG: 1,
    source: 'manual',
  };

  test.each([
    ['kcal', -1, 0, 5000, 5001],
    ['proteinG', -0.1, 0, 500, 500.1],
    ['carbsG', -0.1, 0, 500, 500.1],
    ['fatG', -0.1, 0, 500, 500.1],
    ['name', ' ', '🍎', 'ك'.repeat(200), 'ك'.repeat(201)],
    ['date', '2027-02-29', '2028-02-29', TODAY, '٢٠٢٧-٠٢-١٠'],
  ])("keeps a meal's %s in range", (field, ...values) => {
    const accepted = values.map(
      value =>
        'change' in
        checkChange(
          {kind: 'meal', record: {...meal, [field]: value}},
          new Date(),
        ),
    );
    expect(accepted).toEqual([false, true, true, false]);
  });

  test('gives a reason, or a change that passes again unaltered', () => {
    fc.assert(
      fc.property(
        fc.constantFrom('meal', ...Object.keys(KINDS), 'constructor'),
        fc.dictionary(
          fc.constantFrom(...Object.keys(meal), 'updatedAt', 'extra'),
          fc.jsonValue(),
          {maxKeys: 1},
        ),
        (kind, fields) => {
          const checked = checkChange(
            {kind, record: {...meal, ...fields}},
            new Date(),
          );
          if ('rejection' in checked)
            expect(checked.rejection.code).toMatch(
              /invalid_record|unknown_kind/,
            );
          else expect(checkChange(checked.change, new Date())).toEqual(checked);
        },
      ),
    );
  });
});
