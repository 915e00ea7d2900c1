import {z} from 'zod';
import {clockTimeSchema} from '../days';
import {idSchema, recordFields} from './fields';
import {recordKind} from './kindRules';

export const REMINDER_CATEGORIES = [
  'water',
  'meals',
  'workouts',
  'summary',
] as const;
export type ReminderCategory = (typeof REMINDER_CATEGORIES)[number];

export const MAX_REMINDER_TIMES = 8;

export const reminderSchema = z.object({
  ...recordFields,
  id: idSchema.default('reminder'),
  category: z.enum(REMINDER_CATEGORIES),
  enabled: z.boolean(),
  times: z.array(clockTimeSchema).max(MAX_REMINDER_TIMES),
});
export type ReminderSetting = z.infer<typeof reminderSchema>;

export const REMINDER_KINDS = {
  reminder: recordKind({
    schema: reminderSchema,
    key: 'category',
    filing: 'undated',
  }),
};
