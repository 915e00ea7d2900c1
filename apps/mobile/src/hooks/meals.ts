import {
  servingSchema,
  type Day,
  type Meal,
  type MealType,
  type Serving,
} from '@wellness/core';
import {v4 as uuid} from 'uuid';
import {i18n} from '#/i18n';
import {removeWithUndo, save} from './diary';

export type MealDraft = Omit<Meal, 'updatedAt'>;

/** New records, stamped a millisecond apart so that they keep their order. */
export function newMeals(
  servings: readonly Serving[],
  date: Day,
  mealType: MealType,
): MealDraft[] {
  const now = Date.now();
  return servings.map((serving, index) => ({
    ...servingSchema.parse(serving),
    id: uuid(),
    date,
    mealType,
    createdAt: new Date(now + index).toISOString(),
  }));
}

/** Saving an id again edits that meal. A meal's date never changes. */
export function saveMeals(meals: readonly MealDraft[]): Promise<boolean> {
  return save(...meals.map(record => ({kind: 'meal' as const, record})));
}

/** Saves each serving as a meal. The first takes the place of `replaced`, if one is being edited. */
export function savePlate(
  servings: readonly Serving[],
  date: Day,
  mealType: MealType,
  replaced?: Meal,
): Promise<boolean> {
  const kept = replaced && {id: replaced.id, createdAt: replaced.createdAt};
  return save(
    ...newMeals(servings, date, mealType).map((meal, index) =>
      index === 0
        ? {kind: 'meal' as const, record: {...meal, ...kept}, from: replaced}
        : {kind: 'meal' as const, record: meal},
    ),
  );
}

export function removeMeals(meals: readonly MealDraft[]): Promise<boolean> {
  return save(
    ...meals.map(record => ({
      kind: 'meal' as const,
      record,
      deleted: true as const,
    })),
  );
}

export const removeMealWithUndo = (meal: Meal) =>
  removeWithUndo(i18n.t('mealList:removed', {name: meal.name}), {
    kind: 'meal',
    record: meal,
  });
