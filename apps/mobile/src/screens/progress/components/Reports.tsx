import {
  addDays,
  lastDayOf,
  MEASURES,
  monthOf,
  type Day,
  type Month,
} from '@wellness/core';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, EmptyState, Loading, MonthStepper, Text} from '#/components';
import {useReport} from '#/hooks/reports';
import {useToday} from '#/hooks/today';
import {MeasureSection} from './MeasureSection';

function Measures({
  from,
  to,
  emptyTitle,
}: {
  from: Day;
  to: Day;
  emptyTitle: string;
}) {
  const {t} = useTranslation('reports');
  const report = useReport(from, to);
  if (!report) return <Loading />;
  if (MEASURES.every(measure => report[measure].loggedDays === 0))
    return (
      <EmptyState
        icon={ChartColumn}
        title={emptyTitle}
        message={t('emptyHint')}
      />
    );
  return MEASURES.map(measure => (
    <MeasureSection key={measure} measure={measure} report={report} />
  ));
}

function MonthlySummary({latest}: {latest: Month}) {
  const {t} = useTranslation('reports');
  const height = useRef(0);
  // The card never shrinks from one month to the next, or the arrows would slide from under the finger.
  const [opened, setOpened] = useState<{month: Month; minHeight: number}>();
  const month = opened?.month ?? latest;
  return (
    <Card testID="monthly-summary" title={t('month.title')}>
      <MonthStepper
        month={month}
        latest={latest}
        onChange={chosen =>
          setOpened({month: chosen, minHeight: height.current})
        }
      />
      <View
        className="gap-2.5"
        style={{minHeight: opened?.minHeight}}
        onLayout={({nativeEvent}) =>
          (height.current = nativeEvent.layout.height)
        }>
        <Measures
          from={`${month}-01`}
          to={lastDayOf(month)}
          emptyTitle={t('month.empty')}
        />
      </View>
    </Card>
  );
}

export function Reports() {
  const {t} = useTranslation('reports');
  const today = useToday();
  return (
    <>
      <Card testID="weekly-report" title={t('week.title')}>
        <Text variant="label" tone="quiet">
          {t('week.about')}
        </Text>
        <Measures
          from={addDays(today, -6)}
          to={today}
          emptyTitle={t('week.empty')}
        />
      </Card>
      <MonthlySummary latest={monthOf(today)} />
    </>
  );
}
