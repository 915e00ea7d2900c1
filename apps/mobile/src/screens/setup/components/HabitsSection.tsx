import {
  GENTLE_STEP_GOAL,
  parseTypedNumber,
  PROFILE_DEFAULTS,
  PROFILE_RANGES,
} from '@wellness/core';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chips, FormField} from '#/components';
import {useFormats} from '#/hooks/language';
import type {SectionProps} from '../profileForm';
import {Section} from './Section';

const STEP_GOALS = [
  ['gentle', GENTLE_STEP_GOAL],
  ['usual', PROFILE_DEFAULTS.stepGoal],
] as const;

export function HabitsSection({
  form,
  opensOn,
}: SectionProps & {opensOn?: 'stepGoal'}) {
  const {t} = useTranslation('setup');
  const formats = useFormats();
  const {field} = useController({control: form.control, name: 'stepGoal'});
  return (
    <Section name="habits">
      <View className="flex-row flex-wrap gap-2">
        {(['waterGoalMl', 'cupMl', 'stepGoal'] as const).map(name => (
          <FormField
            key={name}
            control={form.control}
            name={name}
            label={t(`fields.${name}`)}
            range={PROFILE_RANGES[name]}
            autoFocus={name === opensOn}
            className="shrink grow basis-words-96"
          />
        ))}
      </View>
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
