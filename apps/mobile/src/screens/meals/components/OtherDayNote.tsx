import type {Day} from '@wellness/core';
import Calendar from 'lucide-react-native/icons/calendar';
import {useTranslation} from 'react-i18next';
import {Notice} from '#/components';
import {useFormats} from '#/hooks/language';
import {useToday} from '#/hooks/today';

/** Names the day that a meal goes to, unless it is today. */
export function OtherDayNote({day}: {day: Day}) {
  const {t} = useTranslation('mealList');
  const formats = useFormats();
  return (
    useToday() !== day && (
      <Notice
        icon={Calendar}
        message={t('sheet.forDay', {day: formats.day(day)})}
      />
    )
  );
}
