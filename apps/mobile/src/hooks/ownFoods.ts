import {presentOwnFood, type Food, type OwnFood} from '@wellness/core';
import {useMemo} from 'react';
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
