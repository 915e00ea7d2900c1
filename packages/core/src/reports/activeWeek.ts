import {activeMinutes, type DayLog} from '../diary';
import {sum} from '../numbers';
import {ADULT_AGE} from '../target';
import type {Workout} from '../workouts';

// WHO guidelines on physical activity and sedentary behaviour, 2020.
export const WHO_GUIDANCE = {
  teenMinutes: 60,
  least: 150,
  most: 300,
  strengthDays: 2,
  olderAge: 65,
};

export type WorkoutLevels = readonly Pick<Workout, 'id' | 'level'>[];

/** The gym, or any workout beyond a warm-up. */
export function isStrengthDay(log: DayLog, workouts: WorkoutLevels): boolean {
  return (
    log.exercise.some(({sport}) => sport === 'gym') ||
    log.workouts.some(({workoutId}) =>
      workouts.some(({id, level}) => id === workoutId && level !== 'warmup'),
    )
  );
}

/** Seven days beside WHO's guidance for that age. */
export function activeWeek(
  week: readonly DayLog[],
  age: number,
  workouts: WorkoutLevels,
) {
  const adult = age >= ADULT_AGE;
  return {
    adult,
    minutes: sum(week.map(activeMinutes)),
    advisedMinutes: adult
      ? WHO_GUIDANCE.least
      : WHO_GUIDANCE.teenMinutes * week.length,
    strengthDays: week.filter(log => isStrengthDay(log, workouts)).length,
  };
}
