import {
  GENTLE_STEP_GOAL,
  parseTypedNumber,
  PROFILE_DEFAULTS,
} from '@wellness/core';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chips} from '#/components';
import {useFormats} from '#/hooks/language';
import type {SectionProps} from '#/screens/target/profileForm';
import {ProfileNumber, Section} from './Section';

const STEP_GOALS = [
  ['gentle', GENTLE_STEP_GOAL],
  ['usual', PROFILE_DEFAULTS.stepGoal],
] as const;

export function HabitsSection({form}: SectionProps) {
  const {t} = useTranslation('setup');
  const formats = useFormats();
  const {field} = useController({control: form.control, name: 'stepGoal'});
  return (
    <Section name="habits">
      <ProfileNumber form={form} name="waterGoalMl" />
      <ProfileNumber form={form} name="cupMl" />
      <ProfileNumber form={form} name="stepGoal" />
      <Chips
        label={t('stepGoals.label')}
        options={STEP_GOALS.map(([name, value]) => ({
          value,
          label: t(`stepGoals.${name}`, {value}),
        }))}
        value={Number(parseTypedNumber(field.value))}
        onChange={steps => field.onChange(formats.editable(steps))}
      />
    </Section>
  );
}
