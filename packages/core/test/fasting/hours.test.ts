import fc from 'fast-check';
import {expect, test, vi} from 'vitest';
import {
  CITIES,
  clockTime,
  createCityFinder,
  fastHoursOn,
  fastMealTypeAt,
  fastNow,
  isDuringFast,
} from '../../src';
import {fajrAndMaghrib} from '../../src/routine/fasting/prayerTimes';
import {at, IN_CAIRO, switched, withTimes} from './fasts';

vi.stubEnv('TZ', 'Africa/Cairo');

test.each([
  ['2027-02-10', '05:12', '17:39'],
  ['2027-03-08', '04:47', '17:59'],
])('in Cairo on %s the fast is from %s to %s', (day, start, end) => {
  expect(fastHoursOn(IN_CAIRO, day)).toMatchObject({start, end});
});

test('each time can be shifted', () => {
  const shifted = withTimes({startShift: -20, endShift: 3}, IN_CAIRO);
  expect(fastHoursOn(shifted, '2027-02-10')).toMatchObject({
    start: '04:52',
    end: '17:42',
  });
});

test('every city has a fast of a believable length in every season', () => {
  expect(new Set(CITIES.map(({id}) => id)).size).toBe(CITIES.length);
  for (const city of CITIES) {
    for (const day of ['2027-03-21', '2027-06-21', '2027-12-21']) {
      const {fajr, maghrib} = fajrAndMaghrib(city, day);
      const hours = (maghrib - fajr) / 3_600_000;
      expect(hours > 8 && hours < 21, `${city.id} on ${day}`).toBe(true);
    }
  }
});

test.each([
  ['', 'sa-riyadh'],
  ['mecca', 'sa-makkah'],
  ['مكه', 'sa-makkah'],
  ['اسكندريه', 'eg-alexandria'],
  ['ابوظبي', 'ae-abudhabi'],
  ['عمان', 'jo-amman'],
  [' Tripoli, Libya ', 'ly-tripoli'],
  ['malmo', 'se-malmo'],
  ['مصر', 'eg-cairo'],
])('in Saudi Arabia, "%s" finds %s first', (query, id) => {
  expect(createCityFinder('SA')(query)[0].id).toBe(id);
});

test.each([
  ['02-07 12:00', undefined],
  ['02-07 22:00', {phase: 'before', day: '2027-02-08'}],
  ['02-10 05:11', {phase: 'before', minutesLeft: 1}],
  ['02-10 05:12', {phase: 'during', share: 0}],
  ['02-10 15:39', {phase: 'during', minutesLeft: 120}],
  ['02-10 17:39', {phase: 'complete'}],
  ['02-10 21:00', {phase: 'before', day: '2027-02-11'}],
  ['03-08 23:00', {phase: 'complete'}],
  ['03-09 00:00', undefined],
])('at %s the fast is %j', (moment, state) => {
  const fast = fastNow(switched('ramadan', ['02-05 09:00']), at(moment));
  expect({fast}).toMatchObject({fast: state});
});

test('an overnight fast counts down across midnight', () => {
  const own = {start: '20:00', end: '12:00'};
  const fasts = switched('ramadan', ['02-05 09:00'], withTimes({own}));
  expect(fastNow(fasts, at('02-10 23:00')).minutesLeft).toBe(13 * 60);
  expect(fastNow(fasts, at('02-11 09:00')).minutesLeft).toBe(3 * 60);
});

test('a fast across midnight holds exactly when its daytime twin does not', () => {
  const anyTime = fc
    .tuple(fc.nat(23), fc.nat(59))
    .map(parts => clockTime(...parts));
  fc.assert(
    fc.property(anyTime, anyTime, anyTime, (start, end, time) => {
      fc.pre(start !== end);
      return (
        isDuringFast({start, end}, time) !==
        isDuringFast({start: end, end: start}, time)
      );
    }),
  );
});

test.each([
  [0, 'breakfast'],
  [1, 'breakfast'],
  [9, 'breakfast'],
  [17, 'dinner'],
  [20, 'dinner'],
  [23, 'snack'],
])('the meal in hour %i is filed as %s', (hour, type) => {
  expect(fastMealTypeAt({start: '05:12', end: '17:39'}, hour)).toBe(type);
});
