import {dayParts, localDay, type AchievementStanding} from '@wellness/core';
import Mountain from 'lucide-react-native/icons/mountain';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Icon, Ring, Screen, Text} from '#/components';
import {useAchievementName, useAchievements} from '#/hooks/achievements';
import {useFormats} from '#/hooks/language';
import {useToday} from '#/hooks/today';
import {HABIT_MARKS} from '#/screens/routine/habitMarks';
import {StageCard} from './components/StageCard';

const EMBLEMS = {
  firstMeal: HABIT_MARKS.meals.of,
  waterWeek: HABIT_MARKS.water.of,
  tenWorkouts: HABIT_MARKS.workouts.of,
  season: Mountain,
};

function Badge({standing}: {standing: AchievementStanding}) {
  const {t} = useTranslation('progress');
  const formats = useFormats();
  const today = useToday();
  const {code, kind, earned, earnedAt, done, needed} = standing;
  const earnedOn = earnedAt ? localDay(new Date(earnedAt)) : today;
  const thisYear = dayParts(earnedOn).year === dayParts(today).year;
  const nearness =
    needed > 0 ? t('outOf', {done, total: needed}) : t('achievements.ahead');
  return (
    <View
      testID={`achievement-${code}`}
      className="basis-words-88 shrink grow items-center gap-1">
      {earned ? (
        <View className="h-14 w-14 items-center justify-center rounded-full bg-olive">
          <Icon of={EMBLEMS[kind]} tone="card" size={26} />
        </View>
      ) : (
        <Ring
          size={56}
          stroke={4}
          tone="olive"
          share={needed > 0 ? done / needed : 0}>
          <Icon of={EMBLEMS[kind]} tone="quiet" size={24} />
        </Ring>
      )}
      <Text variant="label" weight="medium" center>
        {useAchievementName()(standing)}
      </Text>
      <Text variant="caption" tone="quiet" center>
        {earned
          ? t('achievements.earnedOn', {
              date: formats.day(earnedOn, thisYear ? 'short' : 'withYear'),
            })
          : nearness}
      </Text>
    </View>
  );
}

export function AchievementsScreen() {
  const {t} = useTranslation('progress');
  return (
    <Screen title={t('achievements.title')}>
      <StageCard />
      <Card>
        <View className="flex-row flex-wrap gap-x-2 gap-y-4">
          {useAchievements().map(standing => (
            <Badge key={standing.code} standing={standing} />
          ))}
        </View>
      </Card>
    </Screen>
  );
}
