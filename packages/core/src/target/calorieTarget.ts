import type {Day} from '../days';
import {roundTo} from '../numbers';
import {ageOn} from './age';

export const SEXES = ['female', 'male'] as const;
export const ACTIVITY_LEVELS = [
  'sedentary',
  'light',
  'moderate',
  'active',
  'very',
] as const;
export const GOALS = ['lose', 'maintain', 'gain'] as const;

export interface BodyFacts {
  sex: (typeof SEXES)[number];
  birthDate: Day;
  heightCm: number;
  weightKg: number;
  activity: (typeof ACTIVITY_LEVELS)[number];
  goal: (typeof GOALS)[number];
}

// Mifflin, St Jeor et al., American Journal of Clinical Nutrition, 1990.
const SEX_OFFSET_KCAL = {male: 5, female: -161};
const ACTIVITY_FACTOR = {
  sedentary: 1.2,
  light: 1.375,
  moderate: 1.55,
  active: 1.725,
  very: 1.9,
};
export const GOAL_KCAL = {lose: -500, maintain: 0, gain: 300};
export const MINIMUM_TARGET_KCAL = 1200;

/** The customary energy in a kilogram of body weight: 3,500 kcal a pound. */
export const KCAL_PER_KG = 7700;

/** The formula in whole numbers. `maintenance` is resting × activity, before the goal and the floor. */
export function formulaParts(body: BodyFacts, day: Day) {
  const exactResting =
    10 * body.weightKg +
    6.25 * body.heightCm -
    5 * ageOn(body.birthDate, day) +
    SEX_OFFSET_KCAL[body.sex];
  const factor = ACTIVITY_FACTOR[body.activity];
  return {
    resting: roundTo(exactResting),
    factor,
    maintenance: roundTo(exactResting * factor),
    goal: GOAL_KCAL[body.goal],
  };
}

/** The formula alone. What holds for a person, with their choices, is `targetOn`. */
export function dailyCalorieTarget(body: BodyFacts, day: Day): number {
  const {maintenance, goal} = formulaParts(body, day);
  return Math.max(MINIMUM_TARGET_KCAL, maintenance + goal);
}
