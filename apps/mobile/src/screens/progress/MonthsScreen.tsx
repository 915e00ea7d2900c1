import {lastDayOf, monthOf, type Month} from '@wellness/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, MonthStepper, Screen} from '#/components';
import {useToday} from '#/hooks/today';
import {WeightChange} from '#/screens/target/WeightChange';
import {RangeReport} from './components/RangeReport';

export function MonthsScreen() {
  const {t} = useTranslation('reports');
  const latest = monthOf(useToday());
  const [chosen, setChosen] = useState<Month>();
  const month = chosen ?? latest;
  const range = {from: `${month}-01`, to: lastDayOf(month)};
  return (
    <Screen title={t('month.title')}>
      <Card>
        <MonthStepper month={month} latest={latest} onChange={setChosen} />
        <WeightChange {...range} />
      </Card>
      <RangeReport
        testID="monthly-summary"
        {...range}
        emptyTitle={t('month.empty')}
      />
    </Screen>
  );
}
