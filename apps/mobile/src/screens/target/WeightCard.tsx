import {useNavigation} from '@react-navigation/native';
import {addDays, goalWeightOn, WEIGHT_STORY_DAYS} from '@wellness/core';
import {Card} from '#/components';
import {useProfile} from '#/hooks/profile';
import {useToday} from '#/hooks/today';
import {CheckInRow} from './components/CheckIn';
import {TrendHeader} from './components/TrendHeader';
import {useTrend} from './components/useTrend';
import {WeightChart} from './components/WeightChart';
import {WeightSentence} from './components/WeightSentence';

/** The last thirteen weeks. Without two weigh-ins in them it is one quiet row, or with `onlyWithTrend` nothing. */
export function WeightCard({onlyWithTrend}: {onlyWithTrend?: boolean}) {
  const navigation = useNavigation();
  const today = useToday();
  const profile = useProfile(today);
  const points = useTrend(addDays(today, -WEIGHT_STORY_DAYS), today);
  const hasTrend = points.length > 1;
  if (onlyWithTrend && !hasTrend) return null;
  return (
    <Card testID="weight-card" main={hasTrend}>
      <TrendHeader
        kg={hasTrend ? points.at(-1)!.trendKg : profile.weightKg}
        isTrend={hasTrend}
        onOpen={() => navigation.navigate('Weight')}
      />
      {hasTrend && (
        <>
          <WeightChart
            points={points}
            goalKg={goalWeightOn(profile, today)}
            height={96}
          />
          <WeightSentence points={points} />
        </>
      )}
      {hasTrend || profile.checkInKcal ? <CheckInRow /> : null}
    </Card>
  );
}
