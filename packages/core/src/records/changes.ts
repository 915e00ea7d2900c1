import {z} from 'zod';
import type {User} from '../account';
import {daySchema} from '../days';
import {mealSchema, moodSchema, waterSchema} from './entries';
import {recordFields} from './fields';
import {profileSchema} from './profile';
import {reminderSchema} from './reminders';
import {
  achievementSchema,
  dismissalSchema,
  fastingSchema,
  favouriteSchema,
  paceSchema,
  workoutWeekSchema,
} from './routine';
import {workoutCompletionSchema, workoutProgressSchema} from './workouts';

export const RECORD_SCHEMAS = {
  meal: mealSchema,
  water: waterSchema,
  mood: moodSchema,
  profile: profileSchema,
  workoutProgress: workoutProgressSchema,
  workoutCompletion: workoutCompletionSchema,
  achievement: achievementSchema,
  reminder: reminderSchema,
  favourite: favouriteSchema,
  pace: paceSchema,
  workoutWeek: workoutWeekSchema,
  fasting: fastingSchema,
  dismissal: dismissalSchema,
};
export type Kind = keyof typeof RECORD_SCHEMAS;
export type RecordOf<K extends Kind> = z.infer<(typeof RECORD_SCHEMAS)[K]>;

export const DELETABLE_KINDS = ['meal', 'water', 'favourite'] as const;
type DeletableKind = (typeof DELETABLE_KINDS)[number];

/** All that is kept of a deleted record. */
export const tombstoneSchema = z.object({
  ...recordFields,
  date: daySchema.optional(),
});

type Upsert = {
  [K in Kind]: {kind: K; record: RecordOf<K>; deleted?: false};
}[Kind];
export interface Deletion {
  kind: DeletableKind;
  record: z.infer<typeof tombstoneSchema>;
  deleted: true;
}
export type Change = Upsert | Deletion;

/** What makes two changes of one kind versions of the same record. */
export function recordKey(change: Change): string {
  switch (change.kind) {
    case 'mood':
    case 'profile':
    case 'fasting':
      return change.record.date;
    case 'workoutProgress':
      return change.record.workoutId;
    case 'achievement':
      return change.record.code;
    case 'reminder':
      return change.record.category;
    case 'pace':
    case 'workoutWeek':
      return change.kind;
    default:
      return change.record.id;
  }
}

/** Unique among one user's records of every kind. */
export function changeKey(change: Change): string {
  return `${change.kind}/${recordKey(change)}`;
}

export interface Rejection {
  id: string | null;
  code: string;
  message: string;
  /** The change's place in the request. */
  index: number;
}

export interface SyncRequest {
  cursor: string | null;
  changes: Change[];
}

export interface SyncReply {
  cursor: string;
  /** What changed after the cursor, and the stored version of each sent change that lost. */
  changes: Change[];
  rejected: Rejection[];
  more: boolean;
  /** The cursor is from before a restore: the pull began again, and the phone sends everything. */
  restarted: boolean;
  user: User;
}
