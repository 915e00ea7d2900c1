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
import arabic from 'dayjs/locale/ar.js';
import {inOwnDirection} from './ownDirection';
import {firstWeekdayIn} from './regions';

const withoutHamza = (names: string[] = []) =>
  names.map(name => name.replace('إثنين', 'اثنين'));
dayjs.locale(
  {
    ...arabic,
    weekdays: withoutHamza(arabic.weekdays),
    weekdaysShort: withoutHamza(arabic.weekdaysShort),
  },
  undefined,
  true,
);

const DAY_PATTERNS = {
  long: 'dddd D MMMM',
  short: 'D MMM',
  withYear: 'D MMMM YYYY',
  weekday: 'dddd',
  date: 'D',
};

/** How the phone is set up, whichever language the app is in. */
interface Conventions {
  region: string;
  has24Hours: boolean;
}

/** Formats without Intl, whose digits and calendar differ from phone to phone. */
export function createFormats(
  locale: Locale,
  digits: Digits,
  {region, has24Hours}: Conventions,
) {
  const show = (moment: Date, pattern: string) =>
    showDigits(dayjs(moment).locale(locale).format(pattern), digits);
  const [morning, evening] = locale === 'ar' ? ['ص', 'م'] : ['am', 'pm'];
  const time = (clock: string) => {
    if (has24Hours) return showDigits(clock, digits);
    const hour = Number(clock.slice(0, 2));
    return showDigits(
      `${hour % 12 || 12}${clock.slice(2)} ${hour < 12 ? morning : evening}`,
      digits,
    );
  };
  return {
    firstWeekday: firstWeekdayIn(region),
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
    /** A weekday's name, short enough for one of seven columns. */
    weekdayColumn: (day: Day, cramped: boolean) =>
      show(localMoment(day, '12:00'), cramped ? 'dd' : 'ddd'),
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
      items
        .map(item => inOwnDirection(item, locale))
        .join(locale === 'ar' ? '، ' : ', '),
  };
}
