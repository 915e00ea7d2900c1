import {zodResolver} from '@hookform/resolvers/zod';
import {
  ACTIVITY_LEVELS,
  dayParts,
  GOALS,
  LOSS_CONCERNS,
  PROFILE_DEFAULTS,
  profileNumberRules,
  SEXES,
  typedBirthDate,
  typedHeight,
  typedNumber,
  typedWeight,
  type BodyUnits,
  type ProfileChanges,
} from '@wellness/core';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {currentDay} from '#/hooks/today';
import {heightAsTyped, weightAsTyped} from '#/screens/target/BodyFields';

/** The answers that decide the target. */
export const bodyFormSchema = z.object({
  sex: z.enum(SEXES, 'not_chosen'),
  birthDate: typedBirthDate(currentDay),
  heightCm: typedHeight,
  weightKg: typedWeight,
  activity: z.enum(ACTIVITY_LEVELS, 'not_chosen'),
  goal: z.enum(GOALS),
  lossAdvisedFor: z.enum(LOSS_CONCERNS).nullable(),
  adviceCoversLowWeight: z.boolean(),
  gentleGoal: z.boolean(),
});

export const profileFormSchema = bodyFormSchema.extend({
  waterGoalMl: typedNumber(profileNumberRules.waterGoalMl),
  cupMl: typedNumber(profileNumberRules.cupMl),
  stepGoal: typedNumber(profileNumberRules.stepGoal),
});

type Typed = z.input<typeof profileFormSchema>;
export type TypedProfile = Partial<Typed>;

export function typedProfile(
  known: ProfileChanges & BodyUnits,
  show: (value: number) => string,
): TypedProfile {
  const facts = {...PROFILE_DEFAULTS, ...known};
  const text = (value?: number) => (value === undefined ? '' : show(value));
  const birth = facts.birthDate ? dayParts(facts.birthDate) : undefined;
  return {
    sex: facts.sex,
    birthDate: {
      date: text(birth?.date),
      month: text(birth?.month),
      year: text(birth?.year),
    },
    heightCm: heightAsTyped(facts.heightCm, facts.heightUnit, show),
    weightKg: weightAsTyped(facts.weightKg, facts.weightUnit, show),
    activity: facts.activity,
    goal: facts.goal ?? 'maintain',
    lossAdvisedFor: facts.lossAdvisedFor ?? null,
    adviceCoversLowWeight: facts.adviceCoversLowWeight ?? false,
    gentleGoal: facts.gentleGoal ?? false,
    waterGoalMl: text(facts.waterGoalMl),
    cupMl: text(facts.cupMl),
    stepGoal: text(facts.stepGoal),
  };
}

export const unitsOf = ({heightCm, weightKg}: Typed): BodyUnits => ({
  heightUnit: heightCm.unit,
  weightUnit: weightKg.unit,
});

const resolver = zodResolver(profileFormSchema);

export function useProfileForm(defaultValues: TypedProfile) {
  return useForm<Typed, unknown, z.output<typeof profileFormSchema>>({
    resolver,
    defaultValues,
  });
}

export interface SectionProps {
  form: ReturnType<typeof useProfileForm>;
}

/** Puts the answer to the question of care into the form. */
export function takeCareAnswer(
  {setValue}: SectionProps['form'],
  answer: ProfileChanges,
) {
  for (const field of [
    'goal',
    'lossAdvisedFor',
    'adviceCoversLowWeight',
  ] as const)
    if (field in answer) setValue(field, answer[field]!, {shouldDirty: true});
}
