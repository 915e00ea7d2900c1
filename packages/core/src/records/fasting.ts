import {z} from 'zod';
import {clockTimeSchema, daySchema} from '../days';
import {recordFields} from './fields';
import {recordKind} from './kindRules';

/** One version of the fasting switch. It holds from `date` until the next version's. */
export const fastingSchema = z.object({
  ...recordFields,
  date: daySchema,
  enabled: z.boolean(),
  start: clockTimeSchema,
  end: clockTimeSchema,
});
export type Fasting = z.infer<typeof fastingSchema>;

export const FASTING_KINDS = {
  fasting: recordKind({schema: fastingSchema, key: 'date', filing: 'undated'}),
};
