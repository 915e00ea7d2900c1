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
  typedNumber,
  type ProfileFacts,
} from '@wellness/core';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {currentDay} from '#/hooks/today';

export const profileFormSchema = z.object({
  sex: z.enum(SEXES, 'not_chosen'),
  birthDate: typedBirthDate(currentDay),
  heightCm: typedNumber(profileNumberRules.heightCm),
  weightKg: typedNumber(profileNumberRules.weightKg),
  activity: z.enum(ACTIVITY_LEVELS, 'not_chosen'),
  goal: z.enum(GOALS),
  lossAdvisedFor: z.enum(LOSS_CONCERNS).nullable(),
  waterGoalMl: typedNumber(profileNumberRules.waterGoalMl),
  cupMl: typedNumber(profileNumberRules.cupMl),
  stepGoal: typedNumber(profileNumberRules.stepGoal),
});

export type TypedProfile = Partial<z.input<typeof profileFormSchema>>;

export function typedProfile(
  known: Partial<ProfileFacts>,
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
    heightCm: text(facts.heightCm),
    weightKg: text(facts.weightKg),
    activity: facts.activity,
    goal: facts.goal ?? 'maintain',
    lossAdvisedFor: facts.lossAdvisedFor ?? null,
    waterGoalMl: text(facts.waterGoalMl),
    cupMl: text(facts.cupMl),
    stepGoal: text(facts.stepGoal),
  };
}

const resolver = zodResolver(profileFormSchema);

export function useProfileForm(defaultValues: TypedProfile) {
  return useForm<z.input<typeof profileFormSchema>, unknown, ProfileFacts>({
    resolver,
    defaultValues,
  });
}

export interface SectionProps {
  form: ReturnType<typeof useProfileForm>;
}
