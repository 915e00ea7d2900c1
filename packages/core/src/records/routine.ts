import {z} from 'zod';
import {clockTimeSchema, daySchema} from '../days';
import {wholeWithin} from '../numbers';
import {servingSchema} from './entries';
import {idSchema, instantSchema, recordFields} from './fields';

export const achievementSchema = z.object({
  ...recordFields,
  code: idSchema,
  earnedAt: instantSchema,
});
export type Achievement = z.infer<typeof achievementSchema>;

export const favouriteSchema = servingSchema.extend(recordFields);
export type Favourite = z.infer<typeof favouriteSchema>;

/** The answer to "Just starting" or "I have a routine". */
export const paceSchema = z.object({
  ...recordFields,
  pace: z.enum(['starting', 'routine', 'skipped']),
  /** Set when someone with a routine starts again: stages count from this day. */
  restartedOn: daySchema.nullable().default(null),
});
export type Pace = z.infer<typeof paceSchema>['pace'];

export const workoutWeekSchema = z.object({
  ...recordFields,
  weekdays: z.array(wholeWithin({min: 0, max: 6})).max(7),
});

/** One version of the fasting switch. It holds from `date` until the next version's. */
export const fastingSchema = z.object({
  ...recordFields,
  date: daySchema,
  enabled: z.boolean(),
  start: clockTimeSchema,
  end: clockTimeSchema,
});
export type Fasting = z.infer<typeof fastingSchema>;

/** The answer to the suggestion that `id` names, last given on `date`. */
export const dismissalSchema = z.object({
  ...recordFields,
  date: daySchema,
  /** How often in a row the answer was "Not now". 0 once it is taken up. */
  times: wholeWithin({min: 0, max: 100_000}),
});
export type Dismissal = z.infer<typeof dismissalSchema>;
