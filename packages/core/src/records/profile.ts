import {z} from 'zod';
import {daySchema, type Day} from '../days';
import {numberWithin, wholeWithin} from '../numbers';
import {ageOn} from '../target/age';
import {
  ACTIVITY_LEVELS,
  GOALS,
  MINIMUM_TARGET_KCAL,
  SEXES,
} from '../target/calorieTarget';
import {targetOn, type TargetFacts} from '../target/targetOn';
import {HEIGHT_UNITS, WEIGHT_UNITS} from '../target/units';
import {LOSS_CONCERNS} from '../target/weightLossCare';
import {recordFields} from './fields';
import {recordKind} from './kindRules';

export const PROFILE_RANGES = {
  age: {min: 13, max: 100},
  heightCm: {min: 100, max: 250},
  weightKg: {min: 30, max: 300},
  waterGoalMl: {min: 500, max: 6000},
  cupMl: {min: 50, max: 1500},
  stepGoal: {min: 1000, max: 50_000},
  ownKcal: {min: MINIMUM_TARGET_KCAL, max: 6000},
  ownProteinG: {min: 30, max: 1000},
  checkInKcal: {min: -200, max: 400},
};

export const PROFILE_DEFAULTS = {waterGoalMl: 2000, cupMl: 250, stepGoal: 8000};

export const GENTLE_STEP_GOAL = 5000;

export const profileNumberRules = {
  heightCm: numberWithin(PROFILE_RANGES.heightCm),
  weightKg: numberWithin(PROFILE_RANGES.weightKg),
  waterGoalMl: wholeWithin(PROFILE_RANGES.waterGoalMl),
  cupMl: wholeWithin(PROFILE_RANGES.cupMl),
  stepGoal: wholeWithin(PROFILE_RANGES.stepGoal),
  ownKcal: wholeWithin(PROFILE_RANGES.ownKcal),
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
  adviceCoversLowWeight: z.boolean().nullish(),
  gentleGoal: z.boolean().nullish(),
  goalWeightKg: profileNumberRules.weightKg.nullish(),
  ownKcal: profileNumberRules.ownKcal.nullish(),
  ownProteinG: wholeWithin(PROFILE_RANGES.ownProteinG).nullish(),
  checkInKcal: wholeWithin(PROFILE_RANGES.checkInKcal).nullish(),
  /** When a check-in was last answered, either way. */
  checkedInOn: daySchema.nullish(),
  /** How figures are shown. Until one is chosen, the phone's region decides. */
  weightUnit: z.enum(WEIGHT_UNITS).nullish(),
  heightUnit: z.enum(HEIGHT_UNITS).nullish(),
});
export type ProfileFacts = z.infer<typeof profileFactsSchema>;

/** The date of a profile that was sent without one: it holds from the start. */
const FROM_THE_START = '1970-01-01';

interface Dated {
  date: Day;
  updatedAt: string;
}

const dayOf = ({date, updatedAt}: Dated) =>
  date === FROM_THE_START ? updatedAt.slice(0, 10) : date;

export function withCalorieTarget<Version extends TargetFacts & Dated>(
  version: Version,
) {
  return {
    ...version,
    calorieTarget: targetOn(version, dayOf(version)),
  };
}

/** One version of the profile. It holds from `date` until the next version's. */
export const profileSchema = profileFactsSchema
  .extend({
    ...recordFields,
    id: recordFields.id.default('profile'),
    date: daySchema.default(FROM_THE_START),
    /** There is a weigh-in on this date. */
    weighed: z.boolean().default(false),
  })
  .transform((profile, context) => {
    if (!isAllowedAge(profile.birthDate, dayOf(profile))) {
      context.addIssue({
        code: 'custom',
        path: ['birthDate'],
        message: `the age must be from ${PROFILE_RANGES.age.min} to ${PROFILE_RANGES.age.max}`,
      });
    }
    return withCalorieTarget(profile);
  });
export type Profile = z.infer<typeof profileSchema>;

const weighInSchema = z.object({
  ...recordFields,
  date: daySchema,
  weightKg: profileNumberRules.weightKg,
});

export const weighInOn = (date: Day, weightKg: number) => ({
  id: `weight-${date}`,
  date,
  weightKg,
});

export const PROFILE_KINDS = {
  profile: recordKind({
    schema: profileSchema,
    key: 'date',
    filing: 'month',
    together: [
      ['goal', 'lossAdvisedFor'],
      ['weightKg', 'weighed'],
    ],
  }),
  weighIn: recordKind({
    schema: weighInSchema,
    key: 'date',
    filing: 'month',
    deletable: true,
  }),
};
