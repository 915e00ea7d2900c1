import {z} from 'zod';
import {daySchema} from '../days';
import {wholeWithin} from '../numbers';
import {idSchema, instantSchema, recordFields} from './fields';
import {recordKind} from './kindRules';

export const achievementSchema = z.object({
  ...recordFields,
  code: idSchema,
  earnedAt: instantSchema,
});
export type Achievement = z.infer<typeof achievementSchema>;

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

/** The answer to the suggestion that `id` names, last given on `date`. */
export const dismissalSchema = z.object({
  ...recordFields,
  date: daySchema,
  /** How often in a row the answer was "Not now". 0 once it is taken up. */
  times: wholeWithin({min: 0, max: 100_000}),
});
export type Dismissal = z.infer<typeof dismissalSchema>;

export const ROUTINE_KINDS = {
  achievement: recordKind({
    schema: achievementSchema,
    key: 'code',
    filing: 'undated',
    merge: (older, newer) =>
      older.earnedAt <= newer.earnedAt
        ? {...newer, earnedAt: older.earnedAt}
        : newer,
  }),
  pace: recordKind({schema: paceSchema, key: null, filing: 'undated'}),
  workoutWeek: recordKind({
    schema: workoutWeekSchema,
    key: null,
    filing: 'undated',
  }),
  dismissal: recordKind({
    schema: dismissalSchema,
    key: 'id',
    filing: 'undated',
    together: [['date', 'times']],
  }),
};
