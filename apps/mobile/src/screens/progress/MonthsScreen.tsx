import {lastDayOf, monthOf, type Month} from '@wellness/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, MonthStepper, Screen} from '#/components';
import {useToday} from '#/hooks/today';
import {RangeReport} from './components/RangeReport';

export function MonthsScreen() {
  const {t} = useTranslation('reports');
  const latest = monthOf(useToday());
  const [chosen, setChosen] = useState<Month>();
  const month = chosen ?? latest;
  return (
    <Screen title={t('month.title')}>
      <Card>
        <MonthStepper month={month} latest={latest} onChange={setChosen} />
      </Card>
      <RangeReport
        testID="monthly-summary"
        from={`${month}-01`}
        to={lastDayOf(month)}
        emptyTitle={t('month.empty')}
      />
    </Screen>
  );
}
