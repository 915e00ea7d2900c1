import {presentOwnFood, type Food, type OwnFood} from '@wellness/core';
import {useMemo, useState} from 'react';
import {v4 as uuid} from 'uuid';
import {i18n} from '#/i18n';
import {removeWithUndo, save, useRecords} from './diary';
import {useLocale} from './language';

export function useOwnFoods(): Food[] {
  const records = useRecords('ownFood');
  const locale = useLocale();
  return useMemo(
    () => records.map(record => presentOwnFood(record, locale)),
    [records, locale],
  );
}

/** The id that a form saves under, and its record as it was when the form opened, if there was one. */
export function useOpenedFood(wantedId: string | undefined) {
  const records = useRecords('ownFood');
  return useState(() => ({
    id: wantedId ?? uuid(),
    editing: records.find(({id}) => id === wantedId),
  }))[0];
}

/** Meals keep their own figures, so no past day changes. */
export const saveOwnFood = (
  record: Omit<OwnFood, 'updatedAt'>,
  from?: OwnFood,
) => save({kind: 'ownFood', record, from});

export const removeOwnFood = (record: OwnFood) =>
  removeWithUndo(i18n.t('mealList:removed', {name: record.name}), {
    kind: 'ownFood',
    record,
  });
