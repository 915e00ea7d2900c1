import {PROFILE_RANGES, type profileNumberRules} from '@wellness/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, FormField, Text} from '#/components';
import type {SectionProps} from '#/screens/target/profileForm';

interface Props {
  name: 'about' | 'body' | 'activity' | 'goal' | 'habits';
  children: ReactNode;
}

/** A part of the profile form, with why it is asked. */
export function Section({name, children}: Props) {
  const {t} = useTranslation('setup');
  return (
    <Card title={t(`sections.${name}.title`)}>
      <Text variant="label" tone="quiet">
        {t(`sections.${name}.why`)}
      </Text>
      {children}
    </Card>
  );
}

export function ProfileNumber({
  form,
  name,
}: SectionProps & {name: keyof typeof profileNumberRules}) {
  const {t} = useTranslation('setup');
  return (
    <FormField
      control={form.control}
      name={name}
      label={t(`fields.${name}`)}
      range={PROFILE_RANGES[name]}
    />
  );
}
