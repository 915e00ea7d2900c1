import {ACTIVITY_LEVELS} from '@wellness/core';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Choices, ErrorText, useRuleMessage} from '#/components';
import type {SectionProps} from '../profileForm';
import {Section} from './Section';

export function ActivitySection({form: {control}}: SectionProps) {
  const {t} = useTranslation('setup');
  const {field, fieldState} = useController({control, name: 'activity'});
  const options = ACTIVITY_LEVELS.map(value => ({
    value,
    label: t(`activity.${value}.name`),
    detail: t(`activity.${value}.example`),
  }));
  return (
    <Section name="activity">
      <ErrorText>{useRuleMessage(fieldState.error?.message)}</ErrorText>
      <Choices
        label={t('sections.activity.title')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Section>
  );
}
