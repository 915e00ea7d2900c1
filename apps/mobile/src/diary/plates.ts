import {
  applyDraft,
  servingSchema,
  type Day,
  type Draft,
  type Meal,
  type MealType,
  type Serving,
} from '@wellness/core';
import {v4 as uuid} from 'uuid';
import {movedTo} from './writes';

export interface PlateEdit {
  foods: readonly {serving: Serving; replaces?: Meal}[];
  day: Day;
  mealType: MealType;
  /** The meals that the user was shown. Those that no food replaces are deleted. */
  opened: readonly Meal[];
}

/** A draft says nothing about a field that it lacks, so what the new food does not have is cleared. */
function inPlaceOf(meal: Meal, serving: Serving): Meal {
  const cleared = servingSchema
    .keyof()
    .options.filter(field => meal[field] !== undefined)
    .map(field => [field, null] as const);
  return {
    ...meal,
    ...Object.fromEntries(cleared),
    ...servingSchema.parse(serving),
  };
}

/** Foods that go to another day or meal without the rest of their plate leave it. */
function plateIdAfter(
  {foods, day, mealType, opened}: PlateEdit,
  stored: readonly Meal[],
): Meal['plateId'] {
  const fresh = foods.length > 1 ? uuid() : undefined;
  const [first] = opened;
  if (!first?.plateId) return fresh;
  const parts =
    (first.date !== day || first.mealType !== mealType) &&
    stored.some(
      ({id, plateId}) =>
        plateId === first.plateId && !opened.some(meal => meal.id === id),
    );
  return parts ? (fresh ?? null) : first.plateId;
}

/** The writes for a new, edited or moved plate. `stored` is what the day that it was opened on holds now. */
export function plateDrafts(
  edit: PlateEdit,
  stored: readonly Meal[],
  now: Date,
): Draft[] {
  const {foods, day, mealType, opened} = edit;
  const kind = 'meal';
  const place = {mealType, plateId: plateIdAfter(edit, stored)};
  const removed = opened
    .filter(({id}) => !foods.some(({replaces}) => replaces?.id === id))
    .map((record): Draft => ({kind, record, deleted: true}));
  const written = foods.flatMap(({serving, replaces}, index): Draft[] => {
    if (!replaces) {
      // A millisecond apart, so that they keep their order.
      const createdAt = new Date(now.getTime() + index).toISOString();
      const entry = {...place, id: uuid(), date: day, createdAt};
      return [{kind, record: {...servingSchema.parse(serving), ...entry}}];
    }
    const record = {...inPlaceOf(replaces, serving), ...place};
    const draft = {kind, record, from: replaces} as const;
    if (replaces.date === day) return [draft];
    // What another phone changed meanwhile moves with it.
    const current = stored.find(({id}) => id === replaces.id) ?? replaces;
    const before = {kind, record: current} as const;
    return movedTo(day, applyDraft(before, draft, now) ?? before);
  });
  return [...removed, ...written];
}
