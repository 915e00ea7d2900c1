import {join} from 'node:path';
import type {Unit, UnitWeight} from '@wellness/core';
import {z} from 'zod';
import {list, namedSchema, optional, weighedList, weight, words} from './cells';
import {contentError, keyedBy, readTable, type Located} from './table';

const USUAL_STEP = 0.5;

const unitSchema = namedSchema.extend({
  english_plural: optional(z.string()),
  arabic_forms: optional(list),
  step: optional(weight),
  same_as: optional(weighedList('|')),
  typed: optional(words),
  typed_plural: optional(words),
});

export function readUnits(folder: string): Unit[] {
  const rows = readTable(join(folder, 'units.csv'), unitSchema);
  return [...keyedBy(rows, row => row.id).values()].map(row => {
    const [same] = portionsOf(row, row.same_as ?? [], rows);
    return {
      id: row.id,
      nameEn: row.english,
      nameAr: row.arabic,
      pluralEn: row.english_plural ?? row.english,
      formsAr: row.arabic_forms ?? [],
      step: row.step ?? USUAL_STEP,
      typed: row.typed,
      typedPlural: row.typed_plural,
      ...(same && {sameAs: {count: same.grams, unit: same.unit}}),
    };
  });
}

export function portionsOf(
  row: Located,
  cells: {key: string; grams: number}[],
  units: {id: string}[],
): UnitWeight[] {
  return cells.map(({key, grams}) => {
    if (units.some(unit => unit.id === key)) return {unit: key, grams};
    throw contentError(row, `"${key}" is not in units.csv`);
  });
}
