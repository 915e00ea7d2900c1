import {
  monthOf,
  type Day,
  type Draft,
  type Meal,
  type MealType,
  type QuickMeal,
} from '@wellness/core';
import {diary} from '#/diary';
import {plateDrafts, type PlateEdit} from '#/diary/plates';
import {i18n} from '#/i18n';
import {showToast} from '#/lib/toast';
import {removeWithUndo, save} from './diary';

const mealsOn = (day: Day) => diary.view.logs[monthOf(day)]?.[day]?.meals ?? [];

function draftsFor(edit: PlateEdit): Draft[] {
  const [first] = edit.opened;
  return plateDrafts(edit, first ? mealsOn(first.date) : [], new Date());
}

/** Saves a new, edited or moved plate, writing only what changed. */
export const savePlate = (edit: PlateEdit) => save(...draftsFor(edit));

export function movePlate(
  plate: readonly Meal[],
  day: Day,
  mealType: MealType,
): Promise<boolean> {
  const foods = plate.map(meal => ({serving: meal, replaces: meal}));
  return savePlate({foods, day, mealType, opened: plate});
}

/** Logs the servings as a new plate, with no form, and offers Undo under `message`. */
export async function logAgain(
  message: string,
  {servings, mealType}: QuickMeal,
  day: Day,
): Promise<boolean> {
  const foods = servings.map(serving => ({serving}));
  const drafts = draftsFor({foods, day, mealType, opened: []});
  const saved = await save(...drafts);
  if (saved) {
    showToast(message, {
      label: i18n.t('undo'),
      onPress: () =>
        save(...drafts.map(draft => ({...draft, deleted: true as const}))),
    });
  }
  return saved;
}

export const removePlate = (name: string, plate: readonly Meal[]) =>
  removeWithUndo(
    i18n.t('mealList:removed', {name}),
    ...plate.map(record => ({kind: 'meal' as const, record})),
  );
