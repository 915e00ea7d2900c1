import {addDays, calorieAverage, type Day} from '@wellness/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useTranslation} from 'react-i18next';
import {Row} from '#/components';
import {useDayLogs} from '#/hooks/diary';
import {useProfileVersions} from '#/hooks/profile';

export function WeekAverageRow({day}: {day: Day}) {
  const {t} = useTranslation('mealList');
  const average = calorieAverage(
    useDayLogs(addDays(day, -6), day) ?? [],
    useProfileVersions(),
  );
  return (
    average && (
      <Row
        testID="week-average"
        icon={CalendarDays}
        label={t('weekAverage', {value: average.eaten})}
        detail={t('overDays', {
          count: average.days,
          target: average.target,
        })}
      />
    )
  );
}
