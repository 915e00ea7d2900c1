import type {Day} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {Text, Touchable} from '#/components';
import {saveMood, useHasMood} from '#/hooks/mood';

export function ClearMood({day}: {day: Day}) {
  const {t} = useTranslation('mood');
  return (
    useHasMood(day) && (
      <Touchable
        aria-label={t('clearLabel')}
        onPress={() => saveMood(day, null)}
        className="min-w-11 items-center justify-center px-1">
        <Text variant="label" tone="clay">
          {t('clear')}
        </Text>
      </Touchable>
    )
  );
}
