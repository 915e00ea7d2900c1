import type {DayLog} from '../diary/dayLog';
import {totalNutrients} from '../foods';
import {mean, roundTo} from '../numbers';
import type {Profile} from '../records/profile';
import {profileOn} from './profileHistory';
import {targetOn} from './targetOn';

/** Over those of the finished days in `logs` that have a meal, each against the target that held on it. Null when there is none. */
export function calorieAverage(
  logs: readonly DayLog[],
  profiles: readonly Profile[],
) {
  const logged = logs.filter(log => log.meals.length > 0);
  if (logged.length === 0 || profiles.length === 0) return null;
  const average = (kcalOn: (log: DayLog) => number) =>
    roundTo(mean(logged.map(kcalOn))!);
  return {
    days: logged.length,
    eaten: average(({meals}) => totalNutrients(meals).kcal),
    target: average(({day}) => targetOn(profileOn(profiles, day)!, day)),
  };
}
