import type {DayLog} from '../diary/dayLog';
import {totalNutrients} from '../foods';
import {roundTo, sum} from '../numbers';
import type {Profile} from '../records/profile';
import {dailyCalorieTarget} from './calorieTarget';
import {profileOn} from './profileHistory';

/** Over the days that have a meal, each against the target that held on it. Null when there is none. */
export function calorieAverage(
  logs: readonly DayLog[],
  profiles: readonly Profile[],
) {
  const logged = logs.filter(log => log.meals.length > 0);
  if (logged.length === 0 || profiles.length === 0) return null;
  const average = (kcalOn: (log: DayLog) => number) =>
    roundTo(sum(logged.map(kcalOn)) / logged.length);
  return {
    days: logged.length,
    eaten: average(({meals}) => totalNutrients(meals).kcal),
    target: average(({day}) =>
      dailyCalorieTarget(profileOn(profiles, day)!, day),
    ),
  };
}
