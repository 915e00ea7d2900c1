import {z} from 'zod';
import {daySchema} from '../days';
import {numberWithin, wholeWithin} from '../numbers';
import {idSchema, instantSchema, recordFields} from './fields';

const seconds = numberWithin({min: 0, max: 86_400});

export const workoutProgressSchema = z
  .object({
    ...recordFields,
    id: idSchema.default('progress'),
    workoutId: idSchema,
    /** Which time through the workout `spans` belong to. A repeat starts the next round. */
    round: wholeWithin({min: 1, max: 100_000}).default(1),
    /** Stretches really played, as [from, to] seconds. */
    spans: z
      .array(z.tuple([seconds, seconds]).refine(([from, to]) => from <= to))
      .max(2000)
      .default([]),
    watchedSec: seconds,
    /** Where playback resumes. */
    positionSec: seconds.default(0),
    /** Completed in any round. It never reverts. */
    completed: z.boolean(),
    completedAt: instantSchema.nullable().default(null),
    roundCompleted: z.boolean().optional(),
  })
  .transform(progress => ({
    ...progress,
    roundCompleted: progress.roundCompleted ?? progress.completed,
  }));
export type WorkoutProgress = z.infer<typeof workoutProgressSchema>;

export const workoutCompletionSchema = z.object({
  ...recordFields,
  workoutId: idSchema,
  date: daySchema,
  durationSec: seconds,
});
export type WorkoutCompletion = z.infer<typeof workoutCompletionSchema>;
