import {daysBetween, type Day} from '../days';

const A_FIRST_OF_RAMADAN = '2027-02-08';
const LUNAR_YEAR_DAYS = 354.367;

/**
 * From three days before Ramadan to its second day. The month begins with a
 * sighting of the moon, so this can be a day out and only ever prompts a question.
 */
export function isRamadanNear(day: Day): boolean {
  const since = daysBetween(A_FIRST_OF_RAMADAN, day);
  const years = Math.round(since / LUNAR_YEAR_DAYS);
  const offset = since - Math.round(years * LUNAR_YEAR_DAYS);
  return offset >= -3 && offset <= 1;
}
