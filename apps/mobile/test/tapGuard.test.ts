import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createTapGuard} from '../src/components/tapGuard';

function admitsSecond({x = 0, after}, first?: string, second?: string) {
  const guard = createTapGuard();
  expect(guard.admit({x: 0, y: 0, at: 0}, first)).toBe(true);
  return guard.admit({x, y: 0, at: after}, second);
}

const doubleTap = fc.record({
  x: fc.integer({min: -30, max: 30}),
  after: fc.nat(440),
});

test('a quick second tap in one place counts only on the same repeating control', () => {
  const control = fc.constantFrom(undefined, 'plus', 'minus');
  fc.assert(
    fc.property(doubleTap, control, control, (tap, first, second) => {
      expect(admitsSecond(tap, first, second)).toBe(
        first !== undefined && first === second,
      );
    }),
  );
});

test('a tap elsewhere, or a later one, always counts', () => {
  fc.assert(
    fc.property(doubleTap, ({x, after}) => {
      expect(admitsSecond({x: 44 + Math.abs(x), after})).toBe(true);
      expect(admitsSecond({x, after: 450 + after})).toBe(true);
    }),
  );
});
