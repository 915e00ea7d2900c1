import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  bodyUnitsIn,
  dailyCalorieTarget,
  feetAndInches,
  fromKg,
  roundTo,
  typedHeight,
  typedWeight,
  weightDoubt,
} from '../../src';
import {TODAY} from '../arbitraries';
import {man} from './people';

function read(schema, typed) {
  const {data, error} = schema.safeParse(typed);
  return data ?? error.issues[0].message;
}

test.each([
  ['79,5', 'kg', 79.5],
  ['٧٩٫٥ كجم', 'lb', 79.5],
  ['185', 'lb', 83.915],
  [' 185 LBS. ', 'kg', 83.915],
  ['١٨٥ رطلًا', 'kg', 83.915],
  ['13 st 3', 'kg', 83.915],
  ['', 'kg', 'required'],
  ['heavy', 'kg', 'not_a_number'],
  ['80 cm', 'kg', 'not_a_number'],
  ['60', 'lb', 'out_of_range'],
  ['-80', 'kg', 'out_of_range'],
])('the weight "%s" in a %s field is %s', (text, unit, result) => {
  expect(read(typedWeight, {text, unit})).toBe(result);
});

test.each([
  ["5'10", '', 'cm', 177.8],
  ['5’ 10”', '', 'cm', 177.8],
  ["5'10''", '', 'ft', 177.8],
  ['5 ft 10 in', '', 'cm', 177.8],
  ['5 10', '', 'cm', 177.8],
  ['٥ أقدام و١٠ بوصات', '', 'cm', 177.8],
  ['٥', '١٠', 'ft', 177.8],
  ['70 in', '', 'cm', 177.8],
  ['6', '', 'ft', 182.88],
  ['1,78', '', 'cm', 178],
  ['1.78 m', '', 'ft', 178],
  ['178', '', 'ft', 178],
  ['5.10', '', 'ft', 'feet_and_inches'],
  ['5', '13', 'ft', 'feet_and_inches'],
  ['5', 'ten', 'ft', 'not_a_number'],
  ['5.10', '', 'cm', 'out_of_range'],
])('the height "%s" "%s" in a %s field is %s', (text, inches, unit, result) => {
  expect(read(typedHeight, {text, inches, unit})).toBe(result);
});

test('a man of 30, 5′10″ and 185 lb, moderate and maintaining, gets 2,798', () => {
  const heightCm = read(typedHeight, {text: "5'10", unit: 'ft'});
  const weightKg = read(typedWeight, {text: '185', unit: 'lb'});
  expect(dailyCalorieTarget({...man, heightCm, weightKg}, TODAY)).toBe(2798);
});

test('pounds, feet and inches read back as they were typed', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 670, max: 6610}),
      fc.integer({min: 4, max: 7}),
      fc.nat(23),
      (tenths, feet, halves) => {
        const kg = read(typedWeight, {text: String(tenths / 10), unit: 'lb'});
        expect(roundTo(fromKg(kg, 'lb'), 1)).toBe(tenths / 10);
        const cm = read(typedHeight, {
          text: String(feet),
          inches: String(halves / 2),
          unit: 'ft',
        });
        expect(feetAndInches(cm)).toEqual({feet, inches: halves / 2});
      },
    ),
  );
});

test('the region chooses the units', () => {
  expect(
    ['US', 'EG', 'GB'].map(region => bodyUnitsIn(region).weightUnit),
  ).toEqual(['lb', 'kg', 'kg']);
});

describe('a weight is queried', () => {
  const doubt = (weightKg, others = {}, unit: any = 'kg') =>
    weightDoubt(
      {date: TODAY, weightKg},
      unit,
      178,
      Object.entries<number>(others).map(([date, weightKg]) => ({
        date,
        weightKg,
      })),
    );

  test('when it looks like the other unit', () => {
    expect(doubt(185)!.meant).toEqual({weightKg: 83.915, weightUnit: 'lb'});
    expect(doubt(36.287, {}, 'lb')!.meant).toEqual({
      weightKg: 80,
      weightUnit: 'kg',
    });
  });

  test('when it jumps from the last', () => {
    expect(doubt(58, {'2027-02-03': 85})).toEqual({
      nearest: {date: '2027-02-03', weightKg: 85},
    });
    expect(doubt(58, {'2025-02-03': 85})).not.toBeNull();
  });

  test('but not when it is usual for this person, or enough time has passed', () => {
    expect(doubt(84)).toBeNull();
    expect(doubt(184, {'2027-02-03': 185})).toBeNull();
    expect(doubt(83, {'2027-02-09': 85})).toBeNull();
    expect(doubt(78, {'2026-11-01': 85})).toBeNull();
  });
});
