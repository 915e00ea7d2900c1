import {z} from 'zod';
import {LIMITS} from '../limits';

export const idSchema = z.string().regex(/^[\w.:-]{1,100}$/);

/** Any ISO instant, kept in UTC with milliseconds so that instants sort as text. */
export const instantSchema = z.iso
  .datetime({offset: true})
  .refine(text => text > '1970' && text < '9000')
  .transform(text => new Date(text).toISOString());

// Postgres cannot store NUL or half of a surrogate pair.
export const isStorable = (text: string) =>
  !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'required')
  .max(LIMITS.nameLength, 'name_too_long')
  .refine(isStorable, 'invalid_text');

export const recordFields = {id: idSchema, updatedAt: instantSchema};
