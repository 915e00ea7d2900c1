import {roundTo, type Day} from '@wellness/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useTranslation} from 'react-i18next';
import {Row} from '#/components';
import {useReport, weekEndingOn} from '#/hooks/reports';

export function WeekAverageRow({day}: {day: Day}) {
  const {t} = useTranslation('mealList');
  const {average, averageGoal} =
    useReport(...weekEndingOn(day))?.calories ?? {};
  if (!average || !averageGoal) return null;
  return (
    <Row
      testID="week-average"
      icon={CalendarDays}
      label={t('weekAverage', {value: roundTo(average.value)})}
      detail={t('overDays', {
        count: average.days,
        target: roundTo(averageGoal),
      })}
    />
  );
}
