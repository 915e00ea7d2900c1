import type {z} from 'zod';

export type Fields = Record<string, unknown>;

/** All that the phone and the server need to know about a kind of record. */
export interface KindRules<Shape = Fields> {
  /** A field that older apps lack must be optional, with no default. */
  schema: z.ZodType<Shape>;
  /** The field that tells one record from another. Null when a user has only one. */
  key: (keyof Shape & string) | null;
  /** The phone reads a month's records when it needs them, and the undated ones at start-up. */
  filing: 'month' | 'undated';
  /** A delete is final when the key is the id. Any other key can be set again. */
  deletable?: true;
  /** Groups of fields that count as one, so that a merge never mixes two edits of them. */
  together?: (keyof Shape & string)[][];
  /** In place of merging field by field. */
  merge?: (older: Shape, newer: Shape) => Shape;
}

export const recordKind = <Shape>(rules: KindRules<Shape>) => rules;
