import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Icon, Screen, Text} from '#/components';
import {useStreakNote, useStreaks} from '#/hooks/streaks';
import {HABIT_MARKS} from '#/screens/routine/habitMarks';

export function StreaksScreen() {
  const {t} = useTranslation(['progress', 'common']);
  const noteOn = useStreakNote();
  return (
    <Screen title={t('streaks.title')}>
      {useStreaks().map(streak => (
        <Card
          key={streak.habit}
          testID={`streak-${streak.habit}`}
          className="flex-row items-center">
          <Icon {...HABIT_MARKS[streak.habit]} />
          <View className="flex-1">
            <View className="flex-row flex-wrap justify-between gap-x-2">
              <Text>{t(`habits.${streak.habit}`)}</Text>
              {streak.current > 0 && (
                <Text testID="current-streak" weight="medium" tone="olive">
                  {t('common:days', {count: streak.current})}
                </Text>
              )}
            </View>
            <Text variant="label" tone="quiet">
              {noteOn(streak)}
            </Text>
          </View>
        </Card>
      ))}
      <Text variant="caption" tone="quiet" center className="px-4">
        {t('streaks.rule')}
      </Text>
    </Screen>
  );
}
