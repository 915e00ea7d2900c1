import {MEAL_TYPES, type Meal, type MealType} from '../records';

export interface Sitting {
  mealType: MealType;
  meals: Meal[];
}

/** A day's breakfast, lunch, dinner and snacks, leaving out those with nothing in them. */
export function sittingsOf(meals: readonly Meal[]): Sitting[] {
  return MEAL_TYPES.map(mealType => ({
    mealType,
    meals: meals.filter(meal => meal.mealType === mealType),
  })).filter(sitting => sitting.meals.length > 0);
}

/** Gathers the foods that were saved together. Any other food is a plate of one. */
export function platesOf(meals: readonly Meal[]): Meal[][] {
  const plates = new Map<string, Meal[]>();
  for (const meal of meals) {
    const id = meal.plateId ?? meal.id;
    plates.set(id, [...(plates.get(id) ?? []), meal]);
  }
  return [...plates.values()];
}
