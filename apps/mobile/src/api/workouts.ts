import type {WorkoutCatalogue} from '@wellness/core';
import {http, mediaUrl} from './http';

export async function fetchWorkouts(): Promise<WorkoutCatalogue> {
  const {data} = await http.get<WorkoutCatalogue>('/workouts', {
    anonymous: true,
  });
  return {
    ...data,
    workouts: data.workouts.map(workout => ({
      ...workout,
      videoUrl: mediaUrl(workout.videoUrl),
      posterUrl: workout.posterUrl && mediaUrl(workout.posterUrl),
    })),
  };
}
