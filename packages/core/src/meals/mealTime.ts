import type {MealType} from '../records/meals';

/** The meal that people most often eat at this hour of the day. */
export function mealTypeAt(hour: number): MealType {
  if (hour < 4) return 'snack';
  if (hour < 12) return 'breakfast';
  return hour < 18 ? 'lunch' : 'dinner';
}
