import {z} from 'zod';
import {clockTimeSchema} from '../days';
import {idSchema, recordFields} from './fields';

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
