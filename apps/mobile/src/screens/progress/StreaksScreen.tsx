import {useTranslation} from 'react-i18next';
import {Row, RowGroup, Screen, Text} from '#/components';
import {useStreakNote, useStreaks} from '#/hooks/streaks';
import {HABIT_MARKS} from '#/screens/routine/habitMarks';

export function StreaksScreen() {
  const {t} = useTranslation('progress');
  const noteOn = useStreakNote();
  return (
    <Screen title={t('streaks.title')}>
      {useStreaks().map(streak => (
        <RowGroup key={streak.habit}>
          <Row
            testID={`streak-${streak.habit}`}
            icon={HABIT_MARKS[streak.habit].of}
            tone={HABIT_MARKS[streak.habit].tone}
            label={t(`habits.${streak.habit}`)}
            detail={noteOn(streak)}>
            {streak.current > 0 && (
              <Text testID="current-streak" variant="subheading" tone="olive">
                {t('days', {count: streak.current})}
              </Text>
            )}
          </Row>
        </RowGroup>
      ))}
      <Text variant="caption" tone="quiet" center className="px-4">
        {t('streaks.rule')}
      </Text>
    </Screen>
  );
}
