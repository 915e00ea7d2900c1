import {
  formatNumber,
  localClockTime,
  localMoment,
  showDigits,
  type Day,
  type Digits,
  type Locale,
  type Month,
} from '@wellness/core';
import dayjs from 'dayjs';
import 'dayjs/locale/ar.js';

const DAY_PATTERNS = {
  long: 'dddd D MMMM',
  short: 'D MMM',
  withYear: 'D MMMM YYYY',
  weekday: 'dddd',
  date: 'D',
};

// Regions whose Arabic is written with Western digits (Unicode CLDR 48).
const WESTERN_DIGIT_REGIONS = ['AE', 'DZ', 'EH', 'LY', 'MA', 'TN'];

export function arabicDigitsIn(region: string): Digits {
  return WESTERN_DIGIT_REGIONS.includes(region) ? 'latin' : 'arabic';
}

/** Formats without Intl, whose digits and calendar differ from phone to phone. */
export function createFormats(locale: Locale, digits: Digits) {
  const show = (moment: Date, pattern: string) =>
    showDigits(dayjs(moment).locale(locale).format(pattern), digits);
  const [morning, evening] = locale === 'ar' ? ['ص', 'م'] : ['am', 'pm'];
  const time = (clock: string) => {
    const hour = Number(clock.slice(0, 2));
    return showDigits(
      `${hour % 12 || 12}${clock.slice(2)} ${hour < 12 ? morning : evening}`,
      digits,
    );
  };
  return {
    firstWeekday: locale === 'ar' ? 6 : 1,
    number: (value: number, decimals = 0) =>
      formatNumber(value, digits, {decimals}),
    signed: (value: number, decimals = 0) =>
      (value === 0 ? '' : value > 0 ? '+ ' : '− ') +
      formatNumber(Math.abs(value), digits, {decimals}),
    /** A number as it is put into a field. */
    editable: (value: number) =>
      formatNumber(value, digits, {decimals: 2, grouped: false}),
    day: (day: Day, style: keyof typeof DAY_PATTERNS = 'long') =>
      show(localMoment(day, '12:00'), DAY_PATTERNS[style]),
    /** A weekday's name, short enough for one of seven columns at this text size. */
    weekdayColumn: (day: Day, textScale: number) =>
      show(localMoment(day, '12:00'), textScale > 1.15 ? 'dd' : 'ddd'),
    month: (month: Month) => show(localMoment(`${month}-15`), 'MMMM YYYY'),
    /** From `HH:mm`. */
    time,
    timeOf: (instant: string) => time(localClockTime(new Date(instant))),
    duration: (seconds: number) =>
      showDigits(
        `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`,
        digits,
      ),
    list: (items: readonly string[]) =>
      items.join(locale === 'ar' ? '، ' : ', '),
  };
}
