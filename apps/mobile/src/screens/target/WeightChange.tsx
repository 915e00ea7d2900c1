import {addDays, TREND_REACH_DAYS, trendOver, type Day} from '@wellness/core';
import Weight from 'lucide-react-native/icons/weight';
import {useTranslation} from 'react-i18next';
import {Row, Text} from '#/components';
import {useBodyWords, useVersionsForTrend} from '#/hooks/weight';

/** A report's row: the trend at the end of its days, and how it moved. Nothing without a weigh-in in them. */
export function WeightChange({from, to}: {from: Day; to: Day}) {
  const {t} = useTranslation('target');
  const words = useBodyWords();
  const {ready, versions} = useVersionsForTrend(
    addDays(from, -TREND_REACH_DAYS),
    to,
  );
  const trend = ready && trendOver(versions, from, to);
  return (
    trend && (
      <Row
        testID="weight-change"
        icon={Weight}
        label={t('weight.trend')}
        detail={
          trend.changeKg === null
            ? undefined
            : words.weightChange(trend.changeKg)
        }>
        <Text weight="medium">{words.weight(trend.trendKg)}</Text>
      </Row>
    )
  );
}
