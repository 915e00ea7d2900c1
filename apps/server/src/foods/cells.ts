import {LIMITS, plainDigits, plainWords} from '@wellness/core';
import {z} from 'zod';

const numeral = z
  .string()
  // Three digits after a comma could be thousands, so they are refused.
  .overwrite(text => plainDigits(text).replace(/٫|,(?=\d\d?$)/, '.'))
  .regex(/^\d+(\.\d+)?(e[+-]?\d+)?$/i, {
    error: ({input}) => `"${String(input)}" is not a number such as 12.5`,
  });

export const figure = numeral.transform(Number);

/** USDA gives figures to three places, but a weight written so may be thousands. */
export const weight = numeral
  .refine(text => !/^[1-9]\d{0,2}\.\d{3}$/.test(text), {
    error: ({input}) =>
      `"${String(input)}" is ambiguous; write ${Number(input)} or ${String(input).replace('.', '')}`,
  })
  .transform(Number)
  .pipe(z.number().positive('a weight must be above 0'));

/** A spreadsheet may save an id as 173944.0, or in Arabic digits. */
export const plainId = (text: string) =>
  plainDigits(text).replace(/^(\d+)[.,٫]0{1,2}$/, '$1');

export const split = (text: string, separator: string) =>
  text
    .split(separator)
    .map(part => part.trim())
    .filter(Boolean);

export const words = z.string().transform(plainWords);

export const list = z.string().transform(text => split(text, '|'));

/** Reads "slice 30 | loaf 400" and "rice 150 + butter 5". */
export const weighedList = (separator: string) =>
  z
    .string()
    .transform(text =>
      split(text, separator).map(part => {
        const [key = '', ...grams] = part.split(' ');
        return {key, grams: grams.join(' ')};
      }),
    )
    .pipe(
      z
        .array(z.object({key: z.string(), grams: weight}))
        .min(1, 'give at least one name with its grams'),
    );

export const keyword = <Word extends string>(allowed: readonly Word[]) =>
  z.preprocess(text => String(text).toLowerCase(), z.enum(allowed));

/** For a column that may be missing, or a cell that may be empty. */
export const optional = <Cell extends z.ZodType>(cell: Cell) =>
  z.preprocess(text => text || undefined, cell.optional()).optional();

const name = z.string().max(LIMITS.nameLength);

export const namedSchema = z.object({
  id: z
    .string()
    .regex(/^[a-z][a-z\d-]*$/, 'use lower-case letters, digits and hyphens'),
  english: name.regex(/[a-z]/i, 'needs a name in Latin letters'),
  arabic: name.regex(/\p{sc=Arabic}/u, 'needs a name in Arabic letters'),
});
