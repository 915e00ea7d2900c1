import {PROFILE_RANGES, SEXES} from '@wellness/core';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chips, ErrorText, Field, Text, useRuleMessage} from '#/components';
import type {SectionProps} from '../profileForm';
import {Section} from './Section';

const DATE_PARTS = ['date', 'month', 'year'] as const;
const WIDTHS = {date: 'flex-1', month: 'flex-[1.05]', year: 'flex-[1.5]'};

export function AboutSection({form: {control}}: SectionProps) {
  const {t} = useTranslation('setup');
  const sex = useController({control, name: 'sex'});
  const birth = useController({control, name: 'birthDate'});
  return (
    <Section name="about">
      <Text weight="medium">{t('sex.label')}</Text>
      <Chips
        label={t('sex.label')}
        options={SEXES.map(value => ({value, label: t(`sex.${value}`)}))}
        value={sex.field.value}
        onChange={sex.field.onChange}
      />
      <ErrorText>{useRuleMessage(sex.fieldState.error?.message)}</ErrorText>
      <Text weight="medium">{t('birth.label')}</Text>
      <View
        role="group"
        aria-label={t('birth.label')}
        className="flex-row gap-1.5">
        {DATE_PARTS.map(part => (
          <Field
            key={part}
            label={t(`birth.${part}`)}
            inputMode="numeric"
            selectTextOnFocus
            value={birth.field.value[part]}
            onChangeText={text =>
              birth.field.onChange({...birth.field.value, [part]: text})
            }
            className={WIDTHS[part]}
          />
        ))}
      </View>
      <ErrorText>
        {useRuleMessage(birth.fieldState.error?.message, PROFILE_RANGES.age)}
      </ErrorText>
    </Section>
  );
}
