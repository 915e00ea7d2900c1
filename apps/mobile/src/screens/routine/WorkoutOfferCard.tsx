export function WorkoutOfferCard() {
  return null;
}
