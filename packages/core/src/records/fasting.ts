import {z} from 'zod';
import {clockTimeSchema, daySchema} from '../days';
import {wholeWithin} from '../numbers';
import {idSchema, recordFields} from './fields';
import {recordKind} from './kindRules';

export const MOST_SHIFT_MINUTES = 90;

const hours = {start: clockTimeSchema, end: clockTimeSchema};
const shift = (most: number) => wholeWithin({min: -most, max: most}).default(0);

/** One version of the first release's switch. It holds from `date` until the next version's. */
export const fastingSchema = z.object({
  ...recordFields,
  date: daySchema,
  enabled: z.boolean(),
  ...hours,
});
export type Fasting = z.infer<typeof fastingSchema>;

/** A fast switched on or off from `date`, or for a `day` on that date alone. Its id is `FAST.DATE`. */
export const fastChoiceSchema = z.object({
  ...recordFields,
  fast: z.enum(['ramadan', 'weekly', 'day']),
  date: daySchema,
  /** Null takes the choice back. */
  on: z.boolean().nullable(),
  /** The day of the first iftar after it was made. */
  madeBefore: daySchema.nullish(),
});
export type FastChoice = z.infer<typeof fastChoiceSchema>;

/** How one Ramadan differs from the calendar, in days. Its id is the Hijri year. */
export const ramadanSchema = z.object({
  ...recordFields,
  firstDayShift: shift(1),
  lastDayShift: shift(1),
  /** The greeting for its Eid has been put away. */
  greeted: z.boolean().default(false),
});
export type RamadanSetting = z.infer<typeof ramadanSchema>;

export const fastTimesSchema = z.object({
  ...recordFields,
  city: idSchema.nullable().default(null),
  /** Minutes added to the city's Fajr and Maghrib. */
  startShift: shift(MOST_SHIFT_MINUTES),
  endShift: shift(MOST_SHIFT_MINUTES),
  /** Typed times, which hold while there is no city. */
  own: z.looseObject(hours).nullable().default(null),
  suhoorReminder: z.boolean().default(false),
});
export type FastTimes = z.infer<typeof fastTimesSchema>;

export const FASTING_KINDS = {
  fasting: recordKind({schema: fastingSchema, key: 'date', filing: 'undated'}),
  fastChoice: recordKind({
    schema: fastChoiceSchema,
    key: 'id',
    filing: 'undated',
  }),
  ramadan: recordKind({schema: ramadanSchema, key: 'id', filing: 'undated'}),
  fastTimes: recordKind({
    schema: fastTimesSchema,
    key: null,
    filing: 'undated',
    together: [['city', 'startShift', 'endShift', 'own']],
  }),
};
