import {z} from 'zod';
import {dayFromParts, daySchema, type Day} from '../days';
import {plainDigits} from '../numbers';
import {isAllowedAge} from '../records/profile';

const part = z.string().transform(text => plainDigits(text).trim());

/** Reads a birth date from its three fields. Messages are codes that the app translates. */
export function typedBirthDate(today: () => Day) {
  return z
    .object({date: part, month: part, year: part})
    .transform(({date, month, year}, context) => {
      const refuse = (code: string) => {
        context.addIssue(code);
        return z.NEVER;
      };
      if (!date || !month || !year) return refuse('required');
      if (!/^\d{4}$/.test(year)) return refuse('year_not_full');
      const day = dayFromParts(Number(year), Number(month), Number(date));
      if (!daySchema.safeParse(day).success) return refuse('invalid_date');
      return isAllowedAge(day, today()) ? day : refuse('age_out_of_range');
    });
}
