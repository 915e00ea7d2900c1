import type {Day} from '../days';
import {roundTo, sum} from '../numbers';
import type {
  Change,
  Exercise,
  Meal,
  Mood,
  WaterEntry,
  WorkoutCompletion,
} from '../records';

/** A cached read of the phone's health store. It never leaves the phone. */
export interface StepDay {
  date: Day;
  steps: number;
  syncedAt: string;
}

/** Everything entered for one day, oldest entry first. */
export interface DayLog {
  day: Day;
  meals: Meal[];
  water: WaterEntry[];
  mood: Mood | null;
  steps: number | null;
  workouts: WorkoutCompletion[];
  exercise: Exercise[];
}

export function emptyDayLog(day: Day): DayLog {
  return {
    day,
    meals: [],
    water: [],
    mood: null,
    steps: null,
    workouts: [],
    exercise: [],
  };
}

const byCreation = (a: {createdAt: string}, b: {createdAt: string}) =>
  Number(a.createdAt > b.createdAt) - Number(a.createdAt < b.createdAt);

export function buildDayLogs(
  changes: readonly Change[],
  stepDays: readonly StepDay[],
): Record<Day, DayLog> {
  const logs: Record<Day, DayLog> = {};
  const logFor = ({date}: {date: Day}) => (logs[date] ??= emptyDayLog(date));
  for (const change of changes) {
    if (change.deleted) continue;
    const {kind, record} = change;
    if (kind === 'meal') logFor(record).meals.push(record);
    else if (kind === 'water') logFor(record).water.push(record);
    else if (kind === 'mood') logFor(record).mood = record.mood;
    else if (kind === 'workoutCompletion') logFor(record).workouts.push(record);
    else if (kind === 'exercise') logFor(record).exercise.push(record);
  }
  for (const stepDay of stepDays) logFor(stepDay).steps = stepDay.steps;
  for (const log of Object.values(logs)) {
    log.meals.sort(byCreation);
    log.water.sort(byCreation);
    log.exercise.sort(byCreation);
  }
  return logs;
}

export function waterMl(log: Pick<DayLog, 'water'>): number {
  return sum(log.water.map(entry => entry.ml));
}

/** Workouts and exercise together, in whole minutes. */
export function activeMinutes({
  workouts,
  exercise,
}: Pick<DayLog, 'workouts' | 'exercise'>): number {
  return sum([
    ...workouts.map(({durationSec}) => Math.max(1, roundTo(durationSec / 60))),
    ...exercise.map(({minutes}) => minutes),
  ]);
}

/** Steps arrive by themselves, so they are no entry. */
export function hasEntries({meals, water, mood, workouts, exercise}: DayLog) {
  return (
    mood !== null ||
    [meals, water, workouts, exercise].some(entries => entries.length > 0)
  );
}
