import type {Phone} from './Phone';
import {change} from './records';

export const progress = (
  workoutId: string,
  watchedSec: number,
  completed = false,
) =>
  change('workoutProgress', {
    workoutId,
    watchedSec,
    positionSec: watchedSec,
    spans: [[0, watchedSec]],
    completed,
  });

export const playhead = ({page}: Phone) =>
  page
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.currentTime);

export const jumpTo = ({page}: Phone, second: number) =>
  page
    .locator('video')
    .evaluate(
      (video: HTMLVideoElement, to) => void (video.currentTime = to),
      second,
    );

export async function openWorkout(phone: Phone, id: string) {
  await phone.openTab('Workouts');
  await phone.id(id).click();
}
