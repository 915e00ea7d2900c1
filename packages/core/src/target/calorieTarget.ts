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
const GOAL_KCAL = {lose: -500, maintain: 0, gain: 300};
export const MINIMUM_TARGET_KCAL = 1200;

/** The target as whole-number lines: resting + activity + goal + floor = target. */
export function explainTarget(body: BodyFacts, day: Day) {
  const exactResting =
    10 * body.weightKg +
    6.25 * body.heightCm -
    5 * ageOn(body.birthDate, day) +
    SEX_OFFSET_KCAL[body.sex];
  const factor = ACTIVITY_FACTOR[body.activity];
  const goal = GOAL_KCAL[body.goal];
  const computed = roundTo(exactResting * factor + goal);
  const target = Math.max(MINIMUM_TARGET_KCAL, computed);
  const resting = roundTo(exactResting);
  return {
    resting,
    factor,
    activity: computed - goal - resting,
    goal,
    floor: target - computed,
    target,
  };
}

export function dailyCalorieTarget(profile: BodyFacts, day: Day): number {
  return explainTarget(profile, day).target;
}
