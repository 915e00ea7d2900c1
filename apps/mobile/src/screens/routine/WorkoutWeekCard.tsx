export function WorkoutWeekCard() {
  return null;
}
