import fc from 'fast-check';
import {describe, expect, test, vi} from 'vitest';
import {
  addDays,
  comingRamadan,
  fastedRamadan,
  fastHoursOn,
  fastSwitches,
  ifMoonIsLate,
  localDay,
  markedFastDay,
  ramadanNear,
  switchedFast,
} from '../../src';
import {hijriYearNear} from '../../src/routine/ramadan';
import {
  at,
  days,
  fastedDays,
  IN_CAIRO,
  moved,
  NO_FASTS,
  RAMADAN,
  saved,
  switched,
} from './fasts';

vi.stubEnv('TZ', 'Africa/Cairo');

describe('Ramadan', () => {
  test('its dates and both Eids are those of the Umm al-Qura calendar', () => {
    const hijri = new Intl.DateTimeFormat('en-US-u-ca-islamic-umalqura', {
      timeZone: 'UTC',
    });
    for (let index = 0; index < 27; index++) {
      const {year, ...feasts} = hijriYearNear(
        addDays('2025-03-01', index * 354),
      );
      expect(
        Object.values(feasts).map(day => hijri.format(new Date(day))),
      ).toEqual(['9/1', '10/1', '12/10'].map(date => `${date}/${year} AH`));
    }
  });

  test.each(['01-07 09:00', '02-05 09:00', '02-07 22:00', '02-20 12:00'])(
    'switched on at %s, it runs from its first day until Eid',
    moment =>
      expect(fastedDays(switched('ramadan', [moment]))).toEqual(RAMADAN),
  );

  test('next year’s is a new choice', () => {
    const fasts = switched('ramadan', ['02-05 09:00']);
    expect(fastSwitches(fasts, '2027-03-10').ramadan).toBe(false);
    expect(comingRamadan([], '2027-03-10').firstDay).toBe('2028-01-28');
  });

  test('each end can be moved by a day', () => {
    const fasts = switched('ramadan', ['02-05 09:00']);
    expect(fastedDays(moved(fasts, 1, 1))).toEqual(days('02-09', '03-09'));
    expect(fastedDays(moved(fasts, -1, -1))).toEqual(days('02-07', '03-07'));
  });

  test('a late moon moves the month, or gives it a thirtieth day', () => {
    const late = (day, ...shifts) =>
      ifMoonIsLate(ramadanNear(moved(NO_FASTS, ...shifts).ramadans, day), day);
    expect(late('2027-02-07', 0, 0)).toEqual({
      firstDayShift: 1,
      lastDayShift: 1,
    });
    expect(late('2027-03-08', 0, 0)).toEqual({lastDayShift: 1});
    expect(late('2027-03-08', -1, 0)).toBeUndefined();
    expect(late('2027-02-20', 0, 0)).toBeUndefined();
  });

  test.each([
    [
      'off after the first iftar keeps that day',
      ['02-08 03:00', '02-08 19:00'],
      days('02-08'),
    ],
    [
      'off at noon ends it that day',
      ['02-05 09:00', '02-11 12:00'],
      days('02-08', '02-10'),
    ],
    [
      'on by mistake and off again leaves nothing',
      ['02-20 19:00', '02-20 19:01'],
      [],
    ],
    [
      'off by mistake and on again changes nothing',
      ['02-05 09:00', '02-11 12:00', '02-11 12:01'],
      RAMADAN,
    ],
    [
      'off for some days leaves a gap',
      ['02-05 09:00', '02-11 20:00', '02-16 21:00'],
      [...days('02-08', '02-11'), ...days('02-17', '03-08')],
    ],
  ])('%s', (_, moments, fasted) => {
    expect(fastedDays(switched('ramadan', moments))).toEqual(fasted);
  });

  test('Eid is greeted for a week, and only after a fast', () => {
    const fasts = switched('ramadan', ['02-05 09:00']);
    expect(fastedRamadan(fasts, '2027-03-15').eid).toBe('2027-03-09');
    expect(fastedRamadan(fasts, '2027-03-16')).toBeUndefined();
    expect(fastedRamadan(IN_CAIRO, '2027-03-09')).toBeUndefined();
  });
});

describe('other fasts', () => {
  test('Mondays and Thursdays hold while they are switched on, but not at Eid', () => {
    expect(
      fastedDays(switched('weekly', ['05-06 22:00', '05-24 21:00'])),
    ).toEqual(['05-10', '05-13', '05-20', '05-24'].flatMap(day => days(day)));
  });

  test('a single day can be added, left out, and set back', () => {
    const mark = (fasts, day, on) =>
      saved(fasts, [markedFastDay(fasts, `2027-${day}`, on)]);
    expect(fastedDays(mark(IN_CAIRO, '05-15', true))).toEqual(days('05-15'));

    const excused = mark(switched('ramadan', ['02-05 09:00']), '02-08', false);
    expect(fastedDays(excused)).toEqual(RAMADAN.slice(1));
    const setBack = mark(excused, '02-08', true);
    expect(fastedDays(setBack)).toEqual(RAMADAN);
    expect(fastedDays(moved(setBack, 1, 0))).toEqual(RAMADAN.slice(1));
  });

  test('a switch shows what was chosen, and days before the previous switch never change', () => {
    const anySwitch = fc.tuple(fc.nat(3 * 24 * 60), fc.boolean());
    fc.assert(
      fc.property(
        fc.constantFrom('ramadan', 'weekly'),
        fc.array(anySwitch, {maxLength: 9}),
        (fast, switches) => {
          let now = at('02-09 00:00');
          let fasts = switched(fast, ['02-01 09:00']);
          for (const [minutes, on] of switches) {
            const settled = addDays(localDay(now), -1).slice(5);
            const before = fastedDays(fasts, '02-01', settled);
            now = new Date(now.getTime() + minutes * 60_000);
            fasts = saved(fasts, switchedFast(fasts, fast, on, now), now);
            expect(fastSwitches(fasts, localDay(now))[fast]).toBe(on);
            expect(fastedDays(fasts, '02-01', settled)).toEqual(before);
          }
        },
      ),
    );
  });
});

describe('the first release’s switch', () => {
  const firstRelease = (...versions) => ({
    ...NO_FASTS,
    daily: versions.map(([day, enabled, start = '05:10', end = '17:40']) => {
      const [date] = days(day);
      return {id: date, date, enabled, start, end};
    }),
  });

  test('its past days and its times carry over', () => {
    const fasts = firstRelease(['03-01', true], ['03-12', false]);
    expect(fastedDays(fasts)).toEqual(days('03-01', '03-11'));
    expect(fastHoursOn(fasts, '2027-04-01')).toEqual({
      start: '05:10',
      end: '17:40',
      source: 'own',
    });
  });

  test('left on, it shows as Ramadan and ends at Eid', () => {
    const fasts = firstRelease(['02-10', true]);
    expect(fastedDays(fasts)).toEqual(days('02-10', '03-08'));
    expect(fastSwitches(fasts, '2027-02-12')).toMatchObject({
      ramadan: true,
      daily: false,
    });
    const off = switchedFast(fasts, 'ramadan', false, at('02-10 19:00'));
    expect(fastedDays(saved(fasts, off))).toEqual(days('02-10'));
  });

  test('an overnight fast goes on past Eid until it is switched off', () => {
    const fasts = firstRelease(['01-05', true, '20:00', '12:00']);
    expect(fastSwitches(fasts, '2027-04-20').daily).toBe(true);
    const off = switchedFast(fasts, 'daily', false, at('04-20 13:00'));
    expect(fastedDays(saved(fasts, off))).toEqual(days('01-05', '04-19'));
  });
});
