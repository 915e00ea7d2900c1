import {MOOD_DAYS_FOR_PATTERNS, MOODS} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {Bar, Card, Loading, Row, Text} from '#/components';
import {useMoodPatterns} from '#/hooks/lookBack';
import {HABIT_MARKS} from '#/screens/routine/habitMarks';

function Observations() {
  const {t} = useTranslation('progress');
  const found = useMoodPatterns();
  if (!found) return <Loading />;
  const {moodDays, patterns} = found;
  if (moodDays < MOOD_DAYS_FOR_PATTERNS) {
    return (
      <>
        <Text variant="label" tone="quiet">
          {t('patterns.waiting', {
            done: moodDays,
            total: MOOD_DAYS_FOR_PATTERNS,
          })}
        </Text>
        <Bar share={moodDays / MOOD_DAYS_FOR_PATTERNS} tone="ochre" />
      </>
    );
  }
  return (
    <>
      {patterns.map(({habit, days, moodWith, moodWithout}) => (
        <Row
          key={habit}
          icon={HABIT_MARKS[habit].of}
          tone={HABIT_MARKS[habit].tone}
          label={t(`patterns.${habit}`, {days})}
          detail={t('patterns.figures', {
            higher: moodWith,
            lower: moodWithout,
            top: MOODS.length,
          })}
        />
      ))}
      <Text variant={patterns.length > 0 ? 'caption' : 'label'} tone="quiet">
        {t(patterns.length > 0 ? 'patterns.caution' : 'patterns.none')}
      </Text>
    </>
  );
}

export function Patterns() {
  const {t} = useTranslation('progress');
  return (
    <Card testID="patterns" title={t('patterns.title')}>
      <Observations />
    </Card>
  );
}
