import {MEASURES, type Day} from '@wellness/core';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import {useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, EmptyState, Loading} from '#/components';
import {useReport} from '#/hooks/reports';
import {MeasureCard} from './MeasureCard';

interface Props {
  from: Day;
  to: Day;
  emptyTitle: string;
  testID: string;
}

export function RangeReport({from, to, emptyTitle, testID}: Props) {
  const {t} = useTranslation('reports');
  // It follows a moment behind, so no tap waits for the charts.
  const report = useDeferredValue(useReport(from, to), null);
  if (!report) return <Loading />;
  return (
    <View testID={testID} className="gap-2.5">
      {MEASURES.some(measure => report[measure].loggedDays > 0) ? (
        MEASURES.map(measure => (
          <MeasureCard key={measure} measure={measure} report={report} />
        ))
      ) : (
        <Card>
          <EmptyState
            icon={ChartColumn}
            title={emptyTitle}
            message={t('emptyHint')}
          />
        </Card>
      )}
    </View>
  );
}
