import {
  servingSchema,
  starsOn,
  type Serving,
  type Starred,
} from '@wellness/core';
import {useMemo} from 'react';
import {v4 as uuid} from 'uuid';
import {i18n} from '#/i18n';
import {showToast} from '#/lib/toast';
import {useCatalogue} from './catalogue';
import {removeWithUndo, save, useRecords} from './diary';

export function useStars(): Starred[] {
  const foods = useRecords('favourite');
  const plates = useRecords('favouritePlate');
  return useMemo(() => [...foods, ...plates], [foods, plates]);
}

async function addStar(eaten: readonly Serving[]): Promise<void> {
  const id = uuid();
  const servings = eaten.map(serving => servingSchema.parse(serving));
  const saved = await save(
    servings.length > 1
      ? {kind: 'favouritePlate', record: {id, servings}}
      : {kind: 'favourite', record: {id, ...servings[0]!}},
  );
  if (saved) showToast(i18n.t('mealList:favourites.added'));
}

const removeStars = (name: string, stars: readonly Starred[]) =>
  removeWithUndo(
    i18n.t('mealList:favourites.removed', {name}),
    ...stars.map(record =>
      'servings' in record
        ? {kind: 'favouritePlate' as const, record}
        : {kind: 'favourite' as const, record},
    ),
  );

/** Whether a food or a plate is a favourite at this very portion. */
export function useStar(name: string, servings: readonly Serving[]) {
  const stars = starsOn(servings, useStars(), useCatalogue());
  const starred = stars.length > 0;
  return {
    starred,
    toggle: () => (starred ? removeStars(name, stars) : addStar(servings)),
  };
}
