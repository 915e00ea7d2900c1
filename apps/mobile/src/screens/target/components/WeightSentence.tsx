import {
  DAILY_VALUES,
  dailyAverage,
  roundTo,
  targetOn,
  weightStory,
  type TrendPoint,
  type WeightStory,
} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {Button, Text} from '#/components';
import {useDayLogs} from '#/hooks/diary';
import {showToast} from '#/hooks/feedback';
import {saveProfile, useProfile} from '#/hooks/profile';
import {useToday} from '#/hooks/today';
import {useBodyWords} from '#/hooks/weight';

// With fewer of its days logged, a stretch's calories would mislead.
const LEAST_LOGGED_SHARE = 0.7;
// An own target was set for the goal that has now been reached.
const MAINTAINING = {goal: 'maintain', ownKcal: null} as const;

function Movement({story}: {story: Extract<WeightStory, {since: string}>}) {
  const {t} = useTranslation('target');
  const words = useBodyWords();
  const today = useToday();
  const logs = useDayLogs(story.since, today) ?? [];
  const average = dailyAverage(logs, DAILY_VALUES.calories, today);
  const what =
    story.kind === 'steady'
      ? t('story.steady', {count: story.weeks})
      : t(`story.${story.kind}`, {amount: words.weight(story.kgPerWeek)});
  const sentence =
    average && average.days >= LEAST_LOGGED_SHARE * logs.length
      ? t('story.eating', {what, kcal: 10 * roundTo(average.value / 10)})
      : t('story.plain', {what});
  return (
    <Text testID="weight-story">
      {story.kind === 'steady' && story.afterLoss
        ? t('story.afterLoss', {sentence})
        : sentence}
    </Text>
  );
}

/** One plain sentence on what the recent `points` show. */
export function WeightSentence({points}: {points: TrendPoint[]}) {
  const {t} = useTranslation('target');
  const today = useToday();
  const profile = useProfile(today);
  const story = weightStory(points, profile, today);
  if ('since' in story) return <Movement story={story} />;

  const value = targetOn({...profile, ...MAINTAINING}, today);
  async function maintain() {
    if (await saveProfile(MAINTAINING)) showToast(t('changed', {value}));
  }
  return (
    <>
      <Text testID="weight-story">{t(`story.${story.kind}`)}</Text>
      {story.kind === 'reached' && (
        <Button
          variant="olive"
          label={t('story.maintain', {value})}
          onPress={maintain}
        />
      )}
    </>
  );
}
