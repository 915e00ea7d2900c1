import fc from 'fast-check';
import {ACTIVITY_LEVELS, addDays, GOALS, SEXES} from '../src';

export const TODAY = '2027-02-10';

export const anyDay = fc
  .integer({min: -4000, max: 4000})
  .map(offset => addDays(TODAY, offset));

const tenths = (min, max) =>
  fc.integer({min: min * 10, max: max * 10}).map(value => value / 10);

export const anyBody = fc.record({
  sex: fc.constantFrom(...SEXES),
  birthDate: fc
    .integer({min: 13 * 366, max: 100 * 365})
    .map(age => addDays(TODAY, -age)),
  heightCm: tenths(100, 250),
  weightKg: tenths(30, 300),
  activity: fc.constantFrom(...ACTIVITY_LEVELS),
  goal: fc.constantFrom(...GOALS),
});
