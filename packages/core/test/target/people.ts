import {addDays} from '../../src';
import {TODAY} from '../arbitraries';

export const body = (sex, age, heightCm, weightKg, activity, goal): any => ({
  sex,
  birthDate: `${2027 - age}-01-01`,
  heightCm,
  weightKg,
  activity,
  goal,
  lossAdvisedFor: null,
});
export const man = body('male', 30, 180, 80, 'moderate', 'maintain');
export const woman = body('female', 34, 162, 78, 'sedentary', 'lose');
export const teenager = body('female', 15, 165, 75, 'light', 'lose');

/** A version of the profile for each weight, the last of them today. */
export const weighed = (facts, weights: number[], everyDays = 7): any[] =>
  weights.map((weightKg, index) => ({
    ...facts,
    date: addDays(TODAY, (index + 1 - weights.length) * everyDays),
    weightKg,
    weighed: true,
  }));

export const steadily = (fromKg, stepKg, length) =>
  Array.from({length}, (_, index) => fromKg + index * stepKg);
