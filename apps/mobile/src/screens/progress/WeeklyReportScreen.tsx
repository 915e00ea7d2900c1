import {useTranslation} from 'react-i18next';
import {Screen, Text} from '#/components';
import {weekEndingOn} from '#/hooks/reports';
import {useToday} from '#/hooks/today';
import {ActiveWeekCard} from '#/screens/activity/ActiveWeekCard';
import {DateRange} from './components/DateRange';
import {RangeReport} from './components/RangeReport';

export function WeeklyReportScreen() {
  const {t} = useTranslation('reports');
  const [from, to] = weekEndingOn(useToday());
  return (
    <Screen
      title={t('week.title')}
      headerEnd={<DateRange from={from} to={to} />}>
      <RangeReport
        testID="weekly-report"
        from={from}
        to={to}
        emptyTitle={t('week.empty')}
      />
      <ActiveWeekCard day={to} />
      <Text variant="caption" tone="quiet" center className="px-4">
        {t('about')}
      </Text>
    </Screen>
  );
}
