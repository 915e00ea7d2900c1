import {z} from 'zod';
import {daySchema} from '../days';
import {wholeWithin} from '../numbers';
import {instantSchema, recordFields} from './fields';
import {recordKind} from './kindRules';

export const waterSchema = z.object({
  ...recordFields,
  date: daySchema,
  ml: wholeWithin({min: 1, max: 6000}),
  createdAt: instantSchema,
});
export type WaterEntry = z.infer<typeof waterSchema>;

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

export const moodSchema = z.object({
  ...recordFields,
  date: daySchema,
  /** Null once it is cleared. */
  mood: z.literal(MOODS).nullable(),
});

export const ENTRY_KINDS = {
  water: recordKind({
    schema: waterSchema,
    key: 'id',
    filing: 'month',
    deletable: true,
  }),
  mood: recordKind({
    schema: moodSchema,
    key: 'date',
    filing: 'month',
    deletable: true,
  }),
};
