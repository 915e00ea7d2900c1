import {
  addDays,
  goalWeightOn,
  WEIGHT_STORY_DAYS,
  type WeighIn,
} from '@wellness/core';
import Flag from 'lucide-react-native/icons/flag';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, Chips, Row, RowGroup, Screen, Text} from '#/components';
import {useDiary} from '#/hooks/diary';
import {useFormats} from '#/hooks/language';
import {useProfile} from '#/hooks/profile';
import {useToday} from '#/hooks/today';
import {useBodyWords} from '#/hooks/weight';
import {GoalWeightSheet} from './components/GoalWeightSheet';
import {TrendHeader} from './components/TrendHeader';
import {useLatestWeighIns, useTrend} from './components/useTrend';
import {WeighInSheet} from './components/WeighInSheet';
import {WeightChart} from './components/WeightChart';
import {WeightSentence} from './components/WeightSentence';

const SPANS = ['quarter', 'year', 'all'] as const;
const ROWS_A_PAGE = 20;

function TrendCard() {
  const {t} = useTranslation('target');
  const today = useToday();
  const profile = useProfile(today);
  const firstMonth = useDiary(view => view.head.profileMonths[0]);
  const [span, setSpan] = useState<(typeof SPANS)[number]>('quarter');
  const starts = {
    quarter: addDays(today, -WEIGHT_STORY_DAYS),
    year: addDays(today, -365),
    all: firstMonth ? `${firstMonth}-01` : today,
  };
  const points = useTrend(starts[span], today);
  const recent = points.filter(({date}) => date >= starts.quarter);
  const hasTrend = points.length > 1;
  return (
    <Card main>
      <TrendHeader
        kg={hasTrend ? points.at(-1)!.trendKg : profile.weightKg}
        isTrend={hasTrend}
      />
      {hasTrend && (
        <WeightChart
          points={points}
          goalKg={goalWeightOn(profile, today)}
          height={140}
        />
      )}
      {starts.all < starts.quarter && (
        <Chips
          label={t('weight.span.label')}
          options={SPANS.map(value => ({
            value,
            label: t(`weight.span.${value}`),
          }))}
          value={span}
          onChange={setSpan}
        />
      )}
      {recent.length > 1 && <WeightSentence points={recent} />}
      {!hasTrend && (
        <Text variant="label" tone="quiet">
          {t('weight.noTrend')}
        </Text>
      )}
    </Card>
  );
}

function GoalWeightRow() {
  const {t} = useTranslation('target');
  const words = useBodyWords();
  const today = useToday();
  const goalKg = goalWeightOn(useProfile(today), today);
  const [editing, setEditing] = useState(false);
  return (
    <RowGroup>
      <Row
        icon={Flag}
        tone="olive"
        label={t('goalWeight.title')}
        onPress={() => setEditing(true)}>
        <Text tone="quiet">
          {goalKg ? words.weight(goalKg) : t('goalWeight.optional')}
        </Text>
      </Row>
      {editing && <GoalWeightSheet onClose={() => setEditing(false)} />}
    </RowGroup>
  );
}

function WeighInList() {
  const {t} = useTranslation('target');
  const formats = useFormats();
  const words = useBodyWords();
  const [count, setCount] = useState(ROWS_A_PAGE);
  const [correcting, setCorrecting] = useState<WeighIn | null>(null);
  const {weighIns, hasEarlier} = useLatestWeighIns(count);
  if (weighIns.length === 0) return null;
  return (
    <RowGroup title={t('weight.list')}>
      {weighIns.map(weighIn => (
        <Row
          key={weighIn.date}
          testID="weigh-in"
          label={formats.day(weighIn.date, 'withYear')}
          onPress={() => setCorrecting(weighIn)}>
          <Text weight="medium">{words.weight(weighIn.weightKg)}</Text>
        </Row>
      ))}
      {hasEarlier && (
        <Button
          variant="plain"
          label={t('weight.earlier')}
          onPress={() => setCount(count + ROWS_A_PAGE)}
        />
      )}
      {correcting && (
        <WeighInSheet
          saved={correcting}
          // The formula needs one weight.
          deletable={weighIns.length > 1}
          onClose={() => setCorrecting(null)}
        />
      )}
    </RowGroup>
  );
}

export function WeightScreen() {
  const {t} = useTranslation('target');
  return (
    <Screen title={t('weight.title')}>
      <TrendCard />
      <GoalWeightRow />
      <WeighInList />
    </Screen>
  );
}
