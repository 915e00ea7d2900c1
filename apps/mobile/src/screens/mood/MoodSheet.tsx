import type {Day} from '@wellness/core';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet} from '#/components';
import {useLogged} from '#/hooks/diary';
import {MoodPicker} from './components/MoodPicker';

/** Closes as soon as the day has a mood. */
export function MoodSheet({day, onClose}: {day: Day; onClose: () => void}) {
  const {t} = useTranslation('mood');
  const mood = useLogged(day, 'mood');
  useEffect(() => {
    if (mood) onClose();
  }, [mood, onClose]);
  return (
    <Sheet open title={t('askToday')} onClose={onClose}>
      <MoodPicker day={day} />
    </Sheet>
  );
}
