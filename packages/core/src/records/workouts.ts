import {z} from 'zod';
import {daySchema} from '../days';
import {numberWithin, wholeWithin} from '../numbers';
import {joinSpans, watchedSeconds} from '../workouts/spans';
import {idSchema, instantSchema, recordFields} from './fields';
import {recordKind} from './kindRules';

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
    /** When it last played, by the phone's own clock. */
    playedAt: instantSchema.nullish(),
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

function mergeProgress(
  older: WorkoutProgress,
  newer: WorkoutProgress,
): WorkoutProgress {
  const round = Math.max(older.round, newer.round);
  const current = [older, newer].filter(progress => progress.round === round);
  const spans = joinSpans(current.flatMap(progress => progress.spans));
  const completions = [older.completedAt, newer.completedAt].filter(
    at => at !== null,
  );
  return {
    ...newer,
    round,
    spans,
    watchedSec: Math.max(
      watchedSeconds(spans),
      ...current.map(progress => progress.watchedSec),
    ),
    positionSec: (newer.round === round ? newer : older).positionSec,
    roundCompleted: current.some(progress => progress.roundCompleted),
    completed: older.completed || newer.completed,
    completedAt: completions.sort()[0] ?? null,
  };
}

export const WORKOUT_KINDS = {
  workoutProgress: recordKind({
    schema: workoutProgressSchema,
    key: 'workoutId',
    filing: 'undated',
    merge: mergeProgress,
  }),
  workoutCompletion: recordKind({
    schema: workoutCompletionSchema,
    key: 'id',
    filing: 'month',
  }),
};
