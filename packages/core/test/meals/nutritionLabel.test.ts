import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  checkLabel,
  EMPTY_LABEL,
  inGrams,
  labelItem,
  per100gSchema,
  typedLabel,
} from '../../src';
import {saved} from './plateFixtures';

const label = (typed: object) => ({...EMPTY_LABEL, ...typed});
const bar = label({
  per: 'serving',
  servingGrams: '٣٥',
  kcal: '١٨٧',
  fatG: '٩٫٥',
});

test('a serving gives back the printed figures, and more of them multiply', () => {
  expect(saved(labelItem('Bar', bar))).toMatchObject({
    ...{kcal: 187, fatG: 9.5, proteinG: 0, grams: 35},
    amount: {count: 1, unit: 'serving'},
  });
  const two = {count: 2, unit: 'serving', unitGrams: 3};
  expect(saved(labelItem('Bar', bar, two))).toMatchObject({
    kcal: 374,
    grams: 70,
  });
});

test('kilojoules per 100 g become the calories of what was eaten', () => {
  const oats = label({energyUnit: 'kJ', kcal: '1,569'});
  expect(saved(labelItem('Oats', oats)).kcal).toBe(375);
  expect(saved(labelItem('Oats', oats, inGrams(40))).kcal).toBe(150);
});

test('a label reopens as it was printed', () => {
  expect(typedLabel(checkLabel(bar).label!, String, 'serving')).toMatchObject({
    servingGrams: '35',
    kcal: '187',
    fatG: '9.5',
  });
});

test.each([
  [{}, 'kcal', 'required'],
  [{kcal: '1569'}, 'kcal', 'out_of_range'],
  [{kcal: '100', per: 'serving'}, 'servingGrams', 'required'],
  [{...bar, fatG: '95'}, 'fatG', 'out_of_range'],
])('%o is refused at %s as %s', (typed, field, code) => {
  expect(checkLabel(label(typed))).toMatchObject({
    label: null,
    problems: {[field]: {code}},
  });
});

test('whatever is typed gives a problem, or values that can be stored', () => {
  const text = fc.oneof(fc.string(), fc.nat(120).map(String), fc.constant(''));
  const typed = fc.record({
    per: fc.constantFrom('100g', 'serving'),
    energyUnit: fc.constantFrom('kcal', 'kJ'),
    ...{servingGrams: text, kcal: text, fatG: text},
  });
  fc.assert(
    fc.property(typed, fields => {
      const {label: read, problems} = checkLabel(label(fields));
      expect(per100gSchema.safeParse(read?.per100g).success).toBe(
        Object.keys(problems).length === 0,
      );
    }),
  );
});
