import {z} from 'zod';
import {LIMITS} from '../limits';
import {
  recordKey,
  tombstoneSchema,
  type Change,
  type Rejection,
} from './changes';
import {instantSchema} from './fields';
import type {Fields} from './kindRules';
import {rulesOf} from './kinds';
import {REST, timeOf} from './stamps';
import {canBeKept, isFieldName, unknownFields} from './unknownFields';

const MOST_STAMPS = 100;

const byField = (stamp: z.ZodType<string>) =>
  z
    .record(
      z.string().refine(name => name === REST || isFieldName(name)),
      stamp,
    )
    .refine(stamps => Object.keys(stamps).length <= MOST_STAMPS)
    .optional();

const envelopeSchema = z.object({
  kind: z.string(),
  record: z.record(z.string(), z.unknown()),
  deleted: z.boolean().nullish(),
  stamps: byField(
    z
      .string()
      .regex(/^([1-8]\d{3}-[\d:.T-]{18}Z ?){0,2}$/)
      .refine(stamp => timeOf(stamp) >= 0),
  ),
  edits: byField(instantSchema),
});

type Checked = {change: Change} | {rejection: Omit<Rejection, 'index'>};

function describeIssue(issue: z.core.$ZodIssue): string {
  const field = issue.path.join('.');
  if (issue.code === 'too_big')
    return `${field}: the limit is ${issue.maximum}`;
  if (issue.code === 'too_small')
    return `${field}: the least allowed is ${issue.minimum}`;
  return `${field}: ${issue.message}`;
}

/**
 * Validates one change. `now` stamps a record that came with no time of its own.
 * Unknown fields are kept: those of `keptFrom`, if it is given, in place of the record's.
 */
export function checkChange(
  input: unknown,
  now: Date,
  keptFrom?: Fields,
): Checked {
  const envelope = envelopeSchema.safeParse(input);
  if (!envelope.success) {
    return {
      rejection: {
        id: null,
        code: 'invalid_change',
        message: 'A change is {kind, record, deleted?}.',
      },
    };
  }
  const {kind, record, deleted, ...stamped} = envelope.data;
  const reject = (code: string, message: string): Checked => ({
    rejection: {
      id: typeof record.id === 'string' ? record.id : null,
      code,
      message,
    },
  });
  const rules = rulesOf(kind);
  if (!rules)
    return reject('unknown_kind', 'This server does not know that kind.');
  if (deleted && !rules.deletable) {
    return reject(
      'not_deletable',
      `A ${kind} record can be replaced but not deleted.`,
    );
  }

  const updatedAt = record.updatedAt ?? record.createdAt ?? now.toISOString();
  const schema = deleted ? tombstoneSchema : rules.schema;
  const parsed = schema.safeParse({createdAt: updatedAt, ...record, updatedAt});
  if (!parsed.success)
    return reject(
      'invalid_record',
      parsed.error.issues.map(describeIssue).join('; '),
    );
  const unknown = deleted ? {} : unknownFields(keptFrom ?? record, parsed.data);
  if (!canBeKept(unknown))
    return reject(
      'invalid_record',
      `Unknown fields may hold ${LIMITS.unknownFieldsLength} characters of plain JSON.`,
    );
  const change = {
    kind,
    record: {...unknown, ...parsed.data},
    ...(deleted && {deleted}),
    ...stamped,
  } as Change;
  return recordKey(change)
    ? {change}
    : reject('invalid_record', `${rules.key}: required`);
}
