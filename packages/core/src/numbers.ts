import {z} from 'zod';

export interface Range {
  min: number;
  max: number;
}
export type Digits = 'latin' | 'arabic';

// Keyboards and pasted text add direction marks that nobody can see.
const INVISIBLE_MARKS =
  /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const GROUPED = /^[1-9]\d{0,2}([,٬' ]\d{3})+(\.\d*)?$/;
const DOT_GROUPED = /^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/;

/** Arabic-Indic, Persian and full-width digits become ASCII; invisible marks go. */
export function plainDigits(text: string): string {
  return text
    .replace(INVISIBLE_MARKS, '')
    .replace(/[٠-٩۰-۹０-９]/g, digit => String(digit.charCodeAt(0) % 16));
}

export function showDigits(text: string, digits: Digits): string {
  return digits === 'latin'
    ? text
    : text.replace(/\d/g, digit => String.fromCharCode(0x660 + Number(digit)));
}

/**
 * Reads a number as people type it. A comma before exactly three digits groups
 * thousands; any other comma is a decimal mark. `1.200` could mean either.
 */
export function parseTypedNumber(
  typed: string,
): number | 'not_a_number' | 'ambiguous_number' {
  const text = plainDigits(typed)
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/،/g, ',');
  if (DOT_GROUPED.test(text)) {
    return text.includes(',')
      ? Number(text.replace(/\./g, '').replace(',', '.'))
      : 'ambiguous_number';
  }
  const pointed = text.replace('٫', '.');
  const bare = GROUPED.test(pointed)
    ? pointed.replace(/[,٬' ]/g, '')
    : pointed.replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(bare) ? Number(bare) : 'not_a_number';
}

/** Halves round up. Trimming first keeps 2447.4999999999995 a half. */
export function roundTo(value: number, decimals = 0): number {
  const scale = 10 ** decimals;
  return Math.round(Number((value * scale).toFixed(6))) / scale;
}

export function formatNumber(
  value: number,
  digits: Digits,
  {decimals = 0, grouped = true} = {},
): string {
  const [thousands, point] = digits === 'arabic' ? ['٬', '٫'] : [',', '.'];
  const [whole = '', fraction] = String(roundTo(value, decimals)).split('.');
  const head = grouped ? whole.replace(/\B(?=(\d{3})+$)/g, thousands) : whole;
  return showDigits(fraction ? head + point + fraction : head, digits);
}

export function numberWithin({min, max}: Range) {
  return z.number().min(min, 'out_of_range').max(max, 'out_of_range');
}

export function wholeWithin(range: Range) {
  return numberWithin(range).int('not_whole');
}

/** Puts a text field in front of a number's rule. Messages are codes that the app translates. */
export function typedNumber(rule: z.ZodNumber, whenEmpty?: number) {
  return z
    .string()
    .transform((text, context) => {
      const read = plainDigits(text).trim()
        ? parseTypedNumber(text)
        : (whenEmpty ?? 'required');
      if (typeof read === 'number') return read;
      context.addIssue(read);
      return z.NEVER;
    })
    .pipe(rule);
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Null for no values, so that an empty stretch never reads as zero. */
export function mean(values: readonly number[]): number | null {
  return values.length === 0 ? null : sum(values) / values.length;
}
