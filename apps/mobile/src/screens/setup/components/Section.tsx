import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Text} from '#/components';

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
