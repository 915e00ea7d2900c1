import {useTranslation} from 'react-i18next';
import {Card, Text} from '#/components';
import {weekEndingOn} from '#/hooks/reports';
import {useToday} from '#/hooks/today';
import {ActiveWeekCard} from '#/screens/activity/ActiveWeekCard';
import {WeightChange} from '#/screens/target/WeightChange';
import {RangeReport} from './components/RangeReport';
import {WeekScreen} from './components/WeekScreen';

export function WeeklyReportScreen() {
  const {t} = useTranslation('reports');
  const [from, to] = weekEndingOn(useToday());
  return (
    <WeekScreen title={t('week.title')} from={from} to={to}>
      <Card>
        <WeightChange from={from} to={to} />
        <Text variant="label" tone="quiet">
          {t('about')}
        </Text>
      </Card>
      <RangeReport
        testID="weekly-report"
        from={from}
        to={to}
        emptyTitle={t('week.empty')}
      />
      <ActiveWeekCard day={to} />
    </WeekScreen>
  );
}
