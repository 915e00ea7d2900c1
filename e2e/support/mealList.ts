import {randomUUID} from 'node:crypto';
import type {Phone} from './Phone';
import {meal} from './records';

/** Foods that were saved together, each as its name and calories. */
export function plate(foods: Record<string, number>, fields: object = {}) {
  const plateId = randomUUID();
  return Object.entries(foods).map(([name, kcal], place) => {
    const createdAt = `2027-02-01T06:00:0${place}.000Z`;
    return meal({name, kcal, grams: 150, plateId, createdAt, ...fields});
  });
}

/** Picks from the menu of the first row in the day's list that has `name` in it. */
export async function chooseFor(phone: Phone, name: string, action: string) {
  await phone
    .id('meal-row')
    .filter({hasText: name})
    .first()
    .getByTestId('meal-actions')
    .click();
  await phone.row(action).click();
}

export const deleteMeal = (phone: Phone, name: string) =>
  chooseFor(phone, name, 'delete');
