import {z} from 'zod';
import type {User} from '../account';
import {daySchema, type Day} from '../days';
import {recordFields} from './fields';
import type {Fields} from './kindRules';
import {rulesOf, type Kind, type RecordOf} from './kinds';
import type {Stamps} from './stamps';

/** All that is kept of a deleted record. */
export const tombstoneSchema = z.object({
  ...recordFields,
  date: daySchema.optional(),
});

interface Stamped {
  /** By the server's clock. Without it, every field was set at `updatedAt`. */
  stamps?: Stamps;
  /** What this phone has changed and not yet sent, by its own clock. */
  edits?: Stamps;
}

type Upsert = {
  [K in Kind]: Stamped & {kind: K; record: RecordOf<K>; deleted?: false};
}[Kind];
export interface Deletion extends Stamped {
  kind: Kind;
  record: z.infer<typeof tombstoneSchema>;
  deleted: true;
}
export type Change = Upsert | Deletion;

/** Enough of a change to find its record. */
export interface RecordRef {
  kind: Kind;
  record: {id: string; date?: Day};
}

const keyFieldOf = (kind: Kind) => (rulesOf(kind) ?? {key: 'id'}).key;

export const isFinalDeletion = ({kind, deleted}: Change) =>
  deleted === true && keyFieldOf(kind) === 'id';

/** What makes two changes of one kind versions of the same record. */
export function recordKey({kind, record}: RecordRef): string {
  const field = keyFieldOf(kind);
  return field === null ? kind : ((record as Fields)[field] as string);
}

/** Unique among one user's records of every kind. */
export function changeKey(change: RecordRef): string {
  return `${change.kind}/${recordKey(change)}`;
}

export interface Rejection {
  id: string | null;
  code: string;
  message: string;
  /** The change's place in the request. */
  index: number;
}

/** Rejections that may not hold next time: the phone keeps the write and tries again. */
export const PASSING_REJECTIONS = ['unknown_kind', 'account_full'];

export interface SyncRequest {
  cursor: string | null;
  /** The phone's clock, by which the server corrects the times of `edits`. */
  sentAt: string;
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
