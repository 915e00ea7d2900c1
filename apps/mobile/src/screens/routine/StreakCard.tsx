import {useNavigation} from '@react-navigation/native';
import {leadingStreak, localDay, type Streak} from '@wellness/core';
import Award from 'lucide-react-native/icons/award';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sprout from 'lucide-react-native/icons/sprout';
import {memo, useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text, Touchable} from '#/components';
import {useAchievementName, useAchievements} from '#/hooks/achievements';
import {useFormats} from '#/hooks/language';
import {useStreakNote, useStreaks} from '#/hooks/streaks';
import {useToday} from '#/hooks/today';

function useHeadline(lead: Streak | undefined): [title: string, note: string] {
  const {t} = useTranslation('progress');
  const noteOn = useStreakNote();
  if (!lead) return [t('streaks.first'), t('streaks.firstHint')];
  // After time away, Home says nothing of the days between.
  if (lead.current === 0)
    return [t('streaks.fresh'), noteOn({...lead, recent: 0})];
  const habit = t(`habits.${lead.habit}`);
  return [t('streaks.going', {habit, count: lead.current}), noteOn(lead)];
}

function EarnedToday() {
  const {t} = useTranslation('progress');
  const formats = useFormats();
  const today = useToday();
  const names = useAchievements()
    .filter(({earnedAt}) => earnedAt && localDay(new Date(earnedAt)) === today)
    .map(useAchievementName());
  return (
    names.length > 0 && (
      <View className="flex-row items-center gap-3">
        <Icon of={Award} tone="ochre" />
        <Text variant="label" tone="ochre" className="flex-1">
          {t('achievements.new', {names: formats.list(names)})}
        </Text>
      </View>
    )
  );
}

const StreakSummary = memo(function StreakSummary({
  streaks,
}: {
  streaks: Streak[];
}) {
  const navigation = useNavigation();
  const lead = leadingStreak(streaks);
  const [title, note] = useHeadline(lead);
  return (
    <Touchable
      testID="streak-card"
      onPress={() => navigation.navigate('Streaks')}
      className="gap-2 rounded-card bg-card px-4 py-3">
      <View className="flex-row items-center gap-3">
        <Icon of={Sprout} tone="olive" />
        <View className="flex-1">
          <Text weight="medium">{title}</Text>
          <Text variant="label" tone="quiet">
            {note}
          </Text>
        </View>
        <Icon of={ChevronRight} tone="quiet" size={18} mirror />
      </View>
      <EarnedToday />
    </Touchable>
  );
});

/** It follows a frame later, so that the tapped cup or face is painted first. */
export function StreakCard() {
  return <StreakSummary streaks={useDeferredValue(useStreaks())} />;
}
