export type Direction = 'ltr' | 'rtl';

const ISOLATED = /\u2068.*?\u2069/g;
const FIRST_LETTER = /([a-zà-öø-ž])|[\u05d0-\u05ea\u0621-\u064a\u0671-\u06d3]/i;

/** The direction of the first letter that is not set apart already, if it runs against `around`. */
export function contraryDirection(text: string, around: Direction) {
  const letter = FIRST_LETTER.exec(text.replace(ISOLATED, ''));
  const own: Direction | null = letter && (letter[1] ? 'ltr' : 'rtl');
  return own === around ? null : own;
}

export const isolated = (text: string) => `\u2068${text}\u2069`;

/** Keeps "2 eggs" from reading "eggs 2" inside Arabic, and the other way round. */
export function inOwnDirection(text: string, locale: string | undefined) {
  return contraryDirection(text, locale === 'ar' ? 'rtl' : 'ltr')
    ? isolated(text)
    : text;
}

/** For a message that leaves the app. */
export const asPlainText = (text: string) =>
  text.replace(/[\u2068\u2069]/g, '');
