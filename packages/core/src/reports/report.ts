import type {Day} from '../days';
import {waterMl, type DayLog} from '../diary';
import {totalNutrients} from '../foods';
import {mean, sum} from '../numbers';
import type {Profile} from '../records';
import {dailyCalorieTarget, profileOn} from '../target';

export const MEASURES = [
  'calories',
  'water',
  'steps',
  'mood',
  'workouts',
] as const;
export type Measure = (typeof MEASURES)[number];

export interface MeasuredDay {
  day: Day;
  /** Null when the day has no entry, which is not the same as zero. */
  value: number | null;
  /** The goal that held on that day, for measures that have one. */
  goal: number | null;
}

/** Averages are over the days that have an entry, and null when there is none. */
interface MeasureSummary {
  days: MeasuredDay[];
  loggedDays: number;
  total: number;
  average: number | null;
  averageGoal: number | null;
  daysAtGoal: number;
}

export type Report = Record<Measure, MeasureSummary> & {workoutSeconds: number};

/** `profiles` are the versions that cover the logs, sorted by date. */
export function buildReport(
  logs: readonly DayLog[],
  profiles: readonly Profile[],
): Report {
  function summarise(
    valueOf: (log: DayLog) => number | null,
    goalOf?: (profile: Profile, day: Day) => number,
  ): MeasureSummary {
    const days = logs.map(log => {
      const profile = profileOn(profiles, log.day);
      const goal = profile && goalOf ? goalOf(profile, log.day) : null;
      return {day: log.day, value: valueOf(log), goal};
    });
    const logged = days.filter(({value}) => value !== null);
    const values = logged.map(({value}) => value!);
    return {
      days,
      loggedDays: logged.length,
      total: sum(values),
      average: mean(values),
      averageGoal: mean(logged.flatMap(({goal}) => goal ?? [])),
      daysAtGoal: logged.filter(
        ({value, goal}) => goal !== null && value! >= goal,
      ).length,
    };
  }

  return {
    calories: summarise(
      ({meals}) => (meals.length > 0 ? totalNutrients(meals).kcal : null),
      dailyCalorieTarget,
    ),
    water: summarise(
      log => waterMl(log) || null,
      profile => profile.waterGoalMl,
    ),
    steps: summarise(
      log => log.steps,
      profile => profile.stepGoal,
    ),
    mood: summarise(log => log.mood),
    workouts: summarise(log => log.workouts.length || null),
    workoutSeconds: sum(
      logs.flatMap(log => log.workouts.map(done => done.durationSec)),
    ),
  };
}
