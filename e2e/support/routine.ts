import {expect, type Locator} from '@playwright/test';
import {addDays} from '@wellness/core';
import type {Phone} from './Phone';
import {change, meal} from './records';

/** Cairo keeps this offset from November to April. */
export const clockAt = (day: string, time = '09:00') =>
  `${day}T${time}:00+02:00`;

export const reopenAt = (phone: Phone, day: string, time?: string) =>
  phone.resumeAt(clockAt(day, time));

export const daysBefore = (day: string, count: number) =>
  Array.from({length: count}, (_, index) => addDays(day, index - count));

const MEAL_TIMES = {
  breakfast: '08:00',
  lunch: '13:30',
  snack: '16:30',
  dinner: '20:00',
};

export const eaten = (
  date: string,
  mealType: string,
  name: string,
  kcal: number,
  grams: number,
) =>
  meal({
    date,
    mealType,
    name,
    kcal,
    grams,
    createdAt: clockAt(date, MEAL_TIMES[mealType]),
  });

export const finishedWorkout = (date: string, workoutId = 's1-warmup-1') => [
  change('workoutCompletion', {date, workoutId, durationSec: 180}),
  change('workoutProgress', {
    workoutId,
    watchedSec: 180,
    completed: true,
    completedAt: clockAt(date),
    updatedAt: clockAt(date),
  }),
];

/** Home offers exactly this suggestion, or none. */
export async function expectSuggestion(phone: Phone, id: string | null) {
  const offered = phone.page.getByTestId(/^suggestion-/);
  await expect
    .poll(() =>
      offered.evaluateAll(cards => cards.map(card => card.dataset.testid)),
    )
    .toEqual(id ? [`suggestion-${id}`] : []);
}

/** Taps each control in turn, waits for `outcome`, and returns the taps that the page counted. */
export async function tapsUntil(
  phone: Phone,
  controls: Locator[],
  outcome: Locator,
) {
  await expect(outcome).toHaveCount(0);
  const counter = await phone.page.evaluateHandle(() => {
    // By place, so that a run in which every tap is doubled counts the same.
    const places: PointerEvent[] = [];
    const note = (tap: PointerEvent) =>
      places.some(({x, y}) => Math.hypot(x - tap.x, y - tap.y) < 3) ||
      places.push(tap);
    addEventListener('pointerdown', note, true);
    return places;
  });
  for (const control of controls) await control.click();
  await expect(outcome).toBeVisible();
  return counter.evaluate(places => places.length);
}

export async function lookAt(phone: Phone, testId: string, name: string) {
  await phone
    .id(testId)
    .evaluate(part =>
      part.scrollIntoView({block: 'center', container: 'nearest'}),
    );
  await phone.look(name);
}

export const recordsOf = async (member, wanted: string) =>
  (await member.pullAll())
    .filter(({kind, deleted}) => kind === wanted && !deleted)
    .map(({record}) => record);
