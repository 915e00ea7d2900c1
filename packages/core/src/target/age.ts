import {dayParts, type Day} from '../days';

export const ADULT_AGE = 18;

/** Whole years. Someone born on 29 February turns a year older on 1 March in common years. */
export function ageOn(birthDate: Day, day: Day): number {
  const years = dayParts(day).year - dayParts(birthDate).year;
  return day.slice(5) < birthDate.slice(5) ? years - 1 : years;
}
