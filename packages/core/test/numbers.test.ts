import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  emailSchema,
  formatNumber,
  parseTypedNumber,
  signInCodeSchema,
  typedNumber,
  wholeWithin,
} from '../src';

test.each([
  ['93,5', 93.5],
  ['12,5', 12.5],
  ['1,200', 1200],
  ['0,125', 0.125],
  ['1 200', 1200],
  ['1\u00a0200', 1200],
  ['1,200.5', 1200.5],
  ['1.200,5', 1200.5],
  ['٧٢٫٥', 72.5],
  ['٧٢،٥', 72.5],
  ['١٬٢٥٠', 1250],
  ['۷۲.۵', 72.5],
  ['７２', 72],
  ['\u200f ٨٠ ', 80],
  ['.5', 0.5],
  ['80.', 80],
  ['1.200', 'ambiguous_number'],
  ['1,2,3', 'not_a_number'],
  ['1e3', 'not_a_number'],
  ['0x10', 'not_a_number'],
  ['8 0', 'not_a_number'],
  ['', 'not_a_number'],
])('%j is read as %s', (typed, result) => {
  expect(parseTypedNumber(typed)).toBe(result);
});

test('a number reads back as it was shown, in either digit set', () => {
  fc.assert(
    fc.property(
      fc.nat(1e9),
      fc.constantFrom('latin', 'arabic'),
      fc.boolean(),
      (hundredths, digits, grouped) => {
        expect(
          parseTypedNumber(
            formatNumber(hundredths / 100, digits, {decimals: 2, grouped}),
          ),
        ).toBe(hundredths / 100);
      },
    ),
  );
});

test('whatever a keypad can type gives a finite number or a reason', () => {
  fc.assert(
    fc.property(
      fc.string({unit: fc.constantFrom(...'0019٠٥.,٫٬، -')}),
      typed => {
        const read = parseTypedNumber(typed);
        return typeof read === 'string' || Number.isFinite(read);
      },
    ),
    {numRuns: 5000},
  );
});

test.each([
  ['', 'required'],
  ['499', 'out_of_range'],
  ['500,5', 'not_whole'],
  ['ten', 'not_a_number'],
])('a field refuses %j as %s', (typed, code) => {
  expect(
    typedNumber(wholeWithin({min: 500, max: 6000})).safeParse(typed).error!
      .issues[0]!.message,
  ).toBe(code);
});

test('codes and addresses are read as people type them', () => {
  expect(signInCodeSchema.parse('١٢٣ ٤٥٦')).toBe('123456');
  expect(emailSchema.parse('\u200e User@Example.com ')).toBe(
    'user@example.com',
  );
});
