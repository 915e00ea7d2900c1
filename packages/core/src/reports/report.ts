import type {Day} from '../days';
import {activeMinutes, waterMl, type DayLog} from '../diary';
import {totalNutrients} from '../foods';
import {sum} from '../numbers';
import type {Profile} from '../records';
import {macroTargetsOn, profileOn, targetOn} from '../target';
import {dailyAverage, type DailyAverage} from './average';

/** Each is null when the day has no entry, which is not the same as zero. */
export const DAILY_VALUES = {
  calories: ({meals}) => (meals.length > 0 ? totalNutrients(meals).kcal : null),
  // Someone who enters only calories has not eaten no protein.
  protein: ({meals}) => totalNutrients(meals).proteinG || null,
  water: log => waterMl(log) || null,
  steps: log => log.steps,
  mood: log => log.mood,
  activeMinutes: log => activeMinutes(log) || null,
} satisfies Record<string, (log: DayLog) => number | null>;

export type Measure = keyof typeof DAILY_VALUES;
export const MEASURES = Object.keys(DAILY_VALUES) as Measure[];

const DAILY_GOALS: Partial<
  Record<Measure, (profile: Profile, day: Day) => number>
> = {
  calories: targetOn,
  protein: (profile, day) => macroTargetsOn(profile, day).proteinG,
  water: profile => profile.waterGoalMl,
  steps: profile => profile.stepGoal,
};

export interface MeasuredDay {
  day: Day;
  value: number | null;
  /** The goal that held on that day, for measures that have one. */
  goal: number | null;
}

interface MeasureSummary {
  days: MeasuredDay[];
  loggedDays: number;
  total: number;
  average: DailyAverage | null;
  /** Over the same days as the average. */
  averageGoal: number | null;
  daysAtGoal: number;
}

export type Report = Record<Measure, MeasureSummary> & {workouts: number};

/** `profiles` are the versions that cover the logs, sorted by date. */
export function buildReport(
  logs: readonly DayLog[],
  profiles: readonly Profile[],
  today: Day,
): Report {
  const held = logs.map(log => profileOn(profiles, log.day));

  function summarise(measure: Measure): MeasureSummary {
    const days = logs.map((log, index) => ({
      day: log.day,
      value: DAILY_VALUES[measure](log),
      goal:
        (held[index] && DAILY_GOALS[measure]?.(held[index], log.day)) ?? null,
    }));
    const logged = days.filter(({value}) => value !== null);
    return {
      days,
      loggedDays: logged.length,
      total: sum(logged.map(({value}) => value!)),
      average: dailyAverage(logged, ({value}) => value, today),
      averageGoal: dailyAverage(logged, ({goal}) => goal, today)?.value ?? null,
      daysAtGoal: logged.filter(
        ({value, goal}) => goal !== null && value! >= goal,
      ).length,
    };
  }

  return {
    ...Object.fromEntries(MEASURES.map(each => [each, summarise(each)])),
    workouts: sum(logs.map(log => log.workouts.length)),
  } as Report;
}
