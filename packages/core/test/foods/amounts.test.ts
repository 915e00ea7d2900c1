import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  amountSchema,
  amountWords,
  gramsOf,
  measuresOf,
  nameKey,
  stepAmount,
  usualAmount,
} from '../../src';
import {catalogue, data} from './shipped';

test.each([
  [1, 'egg', '1 egg', 'بيضة'],
  [3, 'egg', '3 eggs', '٣ بيضات'],
  [2, 'loaf', '2 loaves', 'رغيفان'],
  [11, 'loaf', '11 loaves', '١١ رغيفًا'],
  [100, 'loaf', '100 loaves', '١٠٠ رغيف'],
  [2, 'tbsp', '2 tablespoons', 'ملعقتان كبيرتان'],
  [0.5, 'one', '½', 'نصف حبة'],
  [1.5, 'cup', '1½ cups', 'كوب ونصف'],
  [0.333, 'cup', '⅓ cup', 'ثلث كوب'],
  [1.2, 'plate', '1.2 plates', '١٫٢ طبق'],
  [250, 'g', '250 g', '٢٥٠ غ'],
  [2, 'from-a-newer-phone', '2 servings', 'حصتان'],
])('words %d of %s in both languages', (count, unit, english, arabic) => {
  expect(amountWords({count, unit}, 'en', 'latin')).toBe(english);
  expect(amountWords({count, unit}, 'ar', 'arabic')).toBe(arabic);
});

test.each([
  ['egg', 3, 2, 4],
  ['egg', 1, 0.5, 2],
  ['loaf', 0.5, 0.25, 1],
  ['plate', 1.12, 1, 1.25],
  ['g', 137, 130, 140],
  ['g', 5, 5, 10],
  ['g', 5000, 4975, 5000],
])('steps %s from %d down to %d and up to %d', (unit, count, down, up) => {
  expect(stepAmount({count, unit}, -1).count).toBe(down);
  expect(stepAmount({count, unit}, 1).count).toBe(up);
});

test('a step down undoes a step up, and every step can be saved', () => {
  const unit = fc.constantFrom('g', ...data.units.map(each => each.id));
  fc.assert(
    fc.property(
      unit,
      fc.double({min: 0.01, max: 900, noNaN: true}),
      (unit, count) => {
        const round = stepAmount({count, unit}, 1);
        expect(amountSchema.parse(round).count).toBeGreaterThan(count);
        expect(stepAmount(stepAmount(round, 1), -1)).toEqual(round);
      },
    ),
  );
});

test("every food's usual amount weighs its usual serving", () => {
  expect(usualAmount(catalogue.food('scrambled-eggs', 'en')!)).toEqual({
    count: 2,
    unit: 'egg',
  });
  expect(
    data.foods.filter(
      food => gramsOf(food, usualAmount(food)) !== food.portions[0].grams,
    ),
  ).toEqual([]);
});

test('a stew can be measured by the ladle and the spoon', () => {
  expect(
    measuresOf(catalogue.food('okra-stew', 'en')!).map(each => each.unit),
  ).toEqual(['bowl', 'ladle', 'tbsp', 'g']);
});

test('a name has one key however it is spelt, and emoji keep theirs', () => {
  expect(nameKey(' شُورْبة  أمّي ')).toBe(nameKey('شوربه امى'));
  expect(nameKey("MUM'S pie")).toBe(nameKey('mum’s Pie'));
  expect(nameKey('🍕')).not.toBe(nameKey('🍔'));
});
