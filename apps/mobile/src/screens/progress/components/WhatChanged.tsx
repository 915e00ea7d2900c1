import {
  IDEAS,
  outcomeOf,
  WEEK_DAYS,
  weekChanges,
  type Evidence,
  type IdeaOutcome,
  type Mood,
  type PastWeek,
  type WeekFigure,
} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Heading, Icon, Text} from '#/components';
import {useIdeaHistory, useIdeaWords} from '#/hooks/ideas';
import {useFormats} from '#/hooks/language';
import {AREA_MARKS} from '#/screens/routine/habitMarks';

function Figure({measure, now, before}: WeekFigure) {
  const {t} = useTranslation(['progress', 'common', 'water']);
  const formats = useFormats();
  const bare = (value: number) =>
    measure === 'mood'
      ? t(`common:moods.${value as Mood}`)
      : formats.number(value);
  const withUnit: Partial<Record<typeof measure, string>> = {
    cups: t('water:cups', {count: now}),
    protein: t('common:units.g', {value: now}),
  };
  return (
    <View
      accessible
      testID={`changed-${measure}`}
      className="flex-row flex-wrap items-baseline gap-x-2.5">
      <Text className="grow">{t(`lookBack.figures.${measure}`)}</Text>
      <Text weight="medium">{withUnit[measure] ?? bare(now)}</Text>
      {before !== undefined && (
        <Text variant="label" tone="quiet">
          {t('lookBack.from', {before: bare(before)})}
        </Text>
      )}
    </View>
  );
}

function HowItWent({outcome}: {outcome: IdeaOutcome}) {
  const {t} = useTranslation('ideas');
  const words = useIdeaWords();
  return (
    <View
      accessible
      testID="outcome"
      className="flex-row items-center gap-3 rounded-control bg-page px-3 py-2">
      <Icon {...AREA_MARKS[IDEAS[outcome.kind].area]} />
      <View className="flex-1">
        <Text variant="label" weight="medium">
          {t('outcome.title', {step: words.step(outcome)})}
        </Text>
        <Text variant="label" tone="quiet">
          {words.outcome(outcome)}
        </Text>
      </View>
    </View>
  );
}

interface Props {
  week: PastWeek;
  evidence: Evidence;
}

export function WhatChanged({week: {steadiest}, evidence}: Props) {
  const {t} = useTranslation('progress');
  const outcome = outcomeOf(evidence, useIdeaHistory());
  const figures = weekChanges(evidence);
  const changed = figures.some(({before}) => before !== undefined);
  const howOften = (count: number) =>
    count === WEEK_DAYS
      ? t('lookBack.everyDay')
      : t('lookBack.onDays', {count});
  const unchangedTitle = steadiest ? 'wentWellTitle' : 'newWeekTitle';
  return (
    <Card testID="look-back">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Heading className="grow">
          {t(`lookBack.${changed ? 'changed' : unchangedTitle}`)}
        </Heading>
        {changed && (
          <Text variant="caption" tone="quiet">
            {t('lookBack.against')}
          </Text>
        )}
      </View>
      {!changed && (
        <Text variant="label" tone="quiet">
          {steadiest
            ? t(`lookBack.wentWell.${steadiest.habit}`, {
                when: howOften(steadiest.days),
              })
            : t('lookBack.newWeek')}
        </Text>
      )}
      {figures.map(figure => (
        <Figure key={figure.measure} {...figure} />
      ))}
      {outcome && <HowItWent outcome={outcome} />}
    </Card>
  );
}
