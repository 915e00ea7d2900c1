import {z} from 'zod';
import {daySchema, type Day} from '../days';
import {numberWithin, wholeWithin} from '../numbers';
import {ageOn} from '../target/age';
import {
  ACTIVITY_LEVELS,
  dailyCalorieTarget,
  GOALS,
  SEXES,
} from '../target/calorieTarget';
import {LOSS_CONCERNS} from '../target/weightLossCare';
import {recordFields} from './fields';

export const PROFILE_RANGES = {
  age: {min: 13, max: 100},
  heightCm: {min: 100, max: 250},
  weightKg: {min: 30, max: 300},
  waterGoalMl: {min: 500, max: 6000},
  cupMl: {min: 50, max: 1500},
  stepGoal: {min: 1000, max: 50_000},
};

export const PROFILE_DEFAULTS = {waterGoalMl: 2000, cupMl: 250, stepGoal: 8000};

export const GENTLE_STEP_GOAL = 5000;

export const profileNumberRules = {
  heightCm: numberWithin(PROFILE_RANGES.heightCm),
  weightKg: numberWithin(PROFILE_RANGES.weightKg),
  waterGoalMl: wholeWithin(PROFILE_RANGES.waterGoalMl),
  cupMl: wholeWithin(PROFILE_RANGES.cupMl),
  stepGoal: wholeWithin(PROFILE_RANGES.stepGoal),
};

export function isAllowedAge(birthDate: Day, day: Day): boolean {
  const age = ageOn(birthDate, day);
  return age >= PROFILE_RANGES.age.min && age <= PROFILE_RANGES.age.max;
}

const profileFactsSchema = z.object({
  ...profileNumberRules,
  cupMl: profileNumberRules.cupMl.default(PROFILE_DEFAULTS.cupMl),
  stepGoal: profileNumberRules.stepGoal.default(PROFILE_DEFAULTS.stepGoal),
  sex: z.enum(SEXES),
  birthDate: daySchema,
  activity: z.enum(ACTIVITY_LEVELS),
  goal: z.enum(GOALS),
  lossAdvisedFor: z.enum(LOSS_CONCERNS).nullable().default(null),
});
export type ProfileFacts = z.infer<typeof profileFactsSchema>;

/** The date of a profile that was sent without one: it holds from the start. */
const FROM_THE_START = '1970-01-01';

/** One version of the profile. It holds from `date` until the next version's. */
export const profileSchema = profileFactsSchema
  .extend({
    ...recordFields,
    id: recordFields.id.default('profile'),
    date: daySchema.default(FROM_THE_START),
    /** The weight was entered on this date, not carried over. */
    weighed: z.boolean().default(false),
  })
  .transform((profile, context) => {
    const day =
      profile.date === FROM_THE_START
        ? profile.updatedAt.slice(0, 10)
        : profile.date;
    if (!isAllowedAge(profile.birthDate, day)) {
      context.addIssue({
        code: 'custom',
        path: ['birthDate'],
        message: `the age must be from ${PROFILE_RANGES.age.min} to ${PROFILE_RANGES.age.max}`,
      });
    }
    return {...profile, calorieTarget: dailyCalorieTarget(profile, day)};
  });
export type Profile = z.infer<typeof profileSchema>;
