import {z} from 'zod';
import {
  DELETABLE_KINDS,
  RECORD_SCHEMAS,
  tombstoneSchema,
  type Change,
  type Kind,
  type Rejection,
} from './changes';

const envelopeSchema = z.object({
  kind: z.string(),
  record: z.record(z.string(), z.unknown()),
  deleted: z.boolean().nullish(),
});

type Checked = {change: Change} | {rejection: Omit<Rejection, 'index'>};

const isKind = (kind: string): kind is Kind =>
  Object.hasOwn(RECORD_SCHEMAS, kind);

function describeIssue(issue: z.core.$ZodIssue): string {
  const field = issue.path.join('.');
  if (issue.code === 'too_big')
    return `${field}: the limit is ${issue.maximum}`;
  if (issue.code === 'too_small')
    return `${field}: the least allowed is ${issue.minimum}`;
  return `${field}: ${issue.message}`;
}

/** Validates one change from a client. `now` stamps a record that came with no time of its own. */
export function checkChange(input: unknown, now: Date): Checked {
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
  const {kind, record, deleted} = envelope.data;
  const reject = (code: string, message: string): Checked => ({
    rejection: {
      id: typeof record.id === 'string' ? record.id : null,
      code,
      message,
    },
  });
  if (!isKind(kind))
    return reject('unknown_kind', 'This server does not know that kind.');
  if (deleted && !DELETABLE_KINDS.some(deletable => deletable === kind)) {
    return reject(
      'not_deletable',
      `A ${kind} record can be replaced but not deleted.`,
    );
  }

  const updatedAt = record.updatedAt ?? record.createdAt ?? now.toISOString();
  const schema = deleted ? tombstoneSchema : RECORD_SCHEMAS[kind];
  const parsed = schema.safeParse({createdAt: updatedAt, ...record, updatedAt});
  if (!parsed.success)
    return reject(
      'invalid_record',
      parsed.error.issues.map(describeIssue).join('; '),
    );
  return {
    change: {kind, record: parsed.data, ...(deleted && {deleted})} as Change,
  };
}
