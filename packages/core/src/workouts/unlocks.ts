import type {WorkoutProgress} from '../records/workouts';
import {isUnfinished} from './watching';
import {LEVELS, type Workout} from './workout';

type Place = Pick<Workout, 'season' | 'level'>;
type Done = Pick<WorkoutProgress, 'workoutId' | 'completed'>;

const rankOf = ({season, level}: Place) =>
  (season - 1) * LEVELS.length + LEVELS.indexOf(level);

export interface ProgrammeLevel extends Place {
  workouts: Workout[];
  completedCount: number;
  open: boolean;
}

/**
 * The levels in order. Completing one opens the next. A level that someone has
 * already trained in stays open, even if workouts are later added before it.
 */
export function programmeLevels(
  workouts: readonly Workout[],
  progress: readonly Done[],
): ProgrammeLevel[] {
  const completed = new Set(
    progress.filter(entry => entry.completed).map(entry => entry.workoutId),
  );
  const levels: ProgrammeLevel[] = [];
  for (const workout of [...workouts].sort(
    (a, b) => rankOf(a) - rankOf(b) || a.order - b.order,
  )) {
    let level = levels.at(-1);
    if (!level || rankOf(level) !== rankOf(workout)) {
      level = {
        season: workout.season,
        level: workout.level,
        workouts: [],
        completedCount: 0,
        open: false,
      };
      levels.push(level);
    }
    level.workouts.push(workout);
    if (completed.has(workout.id)) level.completedCount++;
  }
  const furthest = Math.max(
    levels.findLastIndex(level => level.completedCount > 0),
    levels.findLastIndex(
      level => level.completedCount === level.workouts.length,
    ) + 1,
  );
  return levels.map((level, index) => ({...level, open: index <= furthest}));
}

/** The one last left unfinished; else the first not yet completed; else the last season, round and round. */
export function nextWorkout(
  workouts: readonly Workout[],
  progress: readonly WorkoutProgress[],
): Workout | undefined {
  const open = programmeLevels(workouts, progress).flatMap(level =>
    level.open ? level.workouts : [],
  );
  const progressOf = ({id}: Workout) =>
    progress.find(entry => entry.workoutId === id);
  const touchedAt = (workout: Workout) =>
    Date.parse(progressOf(workout)?.updatedAt ?? '') || 0;
  const byLastTouched = [...open].sort((a, b) => touchedAt(a) - touchedAt(b));
  const latest = byLastTouched.at(-1);
  if (latest && isUnfinished(progressOf(latest))) return latest;
  return (
    open.find(workout => !progressOf(workout)?.completed) ??
    byLastTouched.find(({season}) => season === open.at(-1)?.season)
  );
}
