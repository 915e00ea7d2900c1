import {
  distinctFavourites,
  servingKey,
  servingSchema,
  type Serving,
} from '@wellness/core';
import {v4 as uuid} from 'uuid';
import {diary} from '#/diary';
import {i18n} from '#/i18n';
import {showToast} from '#/lib/toast';
import {save, useRecords} from './diary';

export const useFavourites = () => distinctFavourites(useRecords('favourite'));

function removalsOf(serving: Serving) {
  return (diary.view.undated.favourite ?? [])
    .filter(record => servingKey(record) === servingKey(serving))
    .map(record => ({kind: 'favourite', record, deleted: true}) as const);
}

/** A food has one favourite portion: this one replaces any other. */
export async function addFavourite(serving: Serving): Promise<void> {
  const record = {...servingSchema.parse(serving), id: uuid()};
  if (await save(...removalsOf(serving), {kind: 'favourite', record}))
    showToast(i18n.t('mealList:favourites.added'));
}

export async function removeFavourite(serving: Serving): Promise<void> {
  if (await save(...removalsOf(serving))) {
    showToast(i18n.t('mealList:favourites.removed', {name: serving.name}), {
      label: i18n.t('undo'),
      onPress: () => addFavourite(serving),
    });
  }
}
