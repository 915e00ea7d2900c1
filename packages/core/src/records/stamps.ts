import type {Change} from './changes';

/** When each field was set, as text that sorts by time. */
export type Stamps = Record<string, string>;

/** Stands for every field that is not named. */
export const REST = '*';
/** The stamp of a field that nobody set, which was only filled in. */
export const NEVER = '';

export function stampOf({record, stamps, edits}: Change, field: string) {
  return (
    stamps?.[field] ?? stamps?.[REST] ?? (edits ? NEVER : record.updatedAt)
  );
}

export const editOf = ({edits}: Change, field: string) =>
  edits?.[field] ?? edits?.[REST];

export const allStamps = (change: Change): Stamps => ({
  ...change.stamps,
  [REST]: stampOf(change, REST),
});

export const latest = (stamps: Stamps | string[] = {}) =>
  Object.values(stamps).reduce((a, b) => (a > b ? a : b), NEVER);

/** The fields that are stamped and merged. */
export const fieldsOf = (record: object) =>
  Object.keys(record).filter(name => name !== 'id' && name !== 'updatedAt');

const INSTANT_LENGTH = 24;

export const timeOf = (stamp: string) =>
  stamp === NEVER ? 0 : Date.parse(stamp.slice(0, INSTANT_LENGTH));

/** An edit is stamped later than the version it changed, whatever the clock says. */
export function stampAfter(previous: string, stamp: string): string {
  return stamp > previous
    ? stamp
    : new Date(timeOf(previous) + 1).toISOString();
}
