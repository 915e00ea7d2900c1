import type {Phone} from './Phone';

/** Deletes the first row of that name from the day's list. */
export async function deleteMeal(phone: Phone, name: string) {
  await phone.button('mealList:remove', {name}).first().click();
}
