import {LIMITS} from '../limits';
import {isStorable} from './fields';
import type {Fields} from './kindRules';

const DEEPEST = 8;

export const isFieldName = (name: string) =>
  /^[a-z]\w{0,39}$/i.test(name) && !(name in Object.prototype);

/** The fields of `source` that a schema left out of `known`: a later release may have added them. */
export function unknownFields(source: Fields, known: Fields): Fields {
  return Object.fromEntries(
    Object.entries(source).filter(
      ([name]) => !(name in known) && isFieldName(name),
    ),
  );
}

function isPlain(value: unknown, depth: number): boolean {
  if (typeof value === 'string') return isStorable(value);
  if (typeof value !== 'object' || value === null) return true;
  return (
    depth < DEEPEST &&
    Object.entries(value).every(
      ([name, inner]) => isStorable(name) && isPlain(inner, depth + 1),
    )
  );
}

export const canBeKept = (fields: Fields) =>
  isPlain(fields, 0) &&
  JSON.stringify(fields).length <= LIMITS.unknownFieldsLength;
