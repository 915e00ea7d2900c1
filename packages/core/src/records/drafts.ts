import type {Change, Deletion} from './changes';
import {checkChange} from './checkChange';
import {isSame} from './fingerprint';
import type {Fields} from './kindRules';
import {fieldGroup, rulesOf, type Kind, type RecordOf} from './kinds';
import {allStamps, fieldsOf, latest, REST, stampAfter} from './stamps';

type Written<K extends Kind> = Omit<RecordOf<K>, 'updatedAt' | 'calorieTarget'>;

/** What the user did, without the fields that the diary fills in. */
export type Draft =
  | {
      [K in Kind]: {
        kind: K;
        record: Written<K>;
        /** What the user was shown before editing. By default, the stored record. */
        from?: Partial<Written<K>>;
        deleted?: false;
      };
    }[Kind]
  | {
      kind: Kind;
      record: Omit<Deletion['record'], 'updatedAt'>;
      deleted: true;
    };

function changedFields(kind: Kind, from: Fields, to: Fields): string[] {
  return fieldsOf(to)
    .filter(field => to[field] !== undefined && !isSame(from[field], to[field]))
    .flatMap(field => fieldGroup(kind, field));
}

/** The record with the draft's changes, marked as unsent edits. Null when it changes nothing. */
export function applyDraft(
  stored: Change | undefined,
  draft: Draft,
  now: Date,
): Change | null {
  const {kind, deleted} = draft;
  const written: Fields = draft.record;
  const current = stored?.deleted ? undefined : stored?.record;
  const merge = rulesOf(kind)?.merge;
  const from =
    deleted || merge || stored?.deleted ? undefined : (draft.from ?? current);
  const changed = from ? changedFields(kind, from, written) : [REST];
  if (current && changed.length === 0) return null;

  const updatedAt = stampAfter(latest(stored?.edits), now.toISOString());
  const kept = Object.entries(deleted ? {} : (current ?? {})).filter(
    ([field]) =>
      written[field] === undefined || (from && !changed.includes(field)),
  );
  const record = {...written, ...Object.fromEntries(kept), updatedAt};
  const checked = checkChange({kind, record, deleted}, now, current ?? {});
  if ('rejection' in checked)
    throw new Error(`Invalid ${kind}: ${checked.rejection.message}`);

  const {change} = checked;
  return {
    ...change,
    ...(merge &&
      current &&
      !deleted && {record: merge(current, change.record)}),
    ...(stored && {stamps: allStamps(stored)}),
    edits: {
      ...(from && stored?.edits),
      ...Object.fromEntries(changed.map(field => [field, updatedAt])),
    },
  } as Change;
}
