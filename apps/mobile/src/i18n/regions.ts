// From Unicode CLDR 48.
import type {Digits, Weekday} from '@wellness/core';

const regions = (codes: string) => new Set(codes.split(' '));

const ARABIC_IN_WESTERN_DIGITS = regions('AE DZ EH LY MA TN');
const WEEK_FROM_SATURDAY = regions('AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY');
const WEEK_FROM_SUNDAY = regions(
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW',
);

export function arabicDigitsIn(region: string): Digits {
  return ARABIC_IN_WESTERN_DIGITS.has(region) ? 'latin' : 'arabic';
}

export function firstWeekdayIn(region: string): Weekday {
  if (WEEK_FROM_SATURDAY.has(region)) return 6;
  return WEEK_FROM_SUNDAY.has(region) ? 0 : 1;
}
