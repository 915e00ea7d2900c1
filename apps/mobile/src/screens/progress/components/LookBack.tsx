import {WEEK_DAYS} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Heading, Row, Text} from '#/components';
import {useFormats} from '#/hooks/language';
import {usePastWeek} from '#/hooks/lookBack';
import {GoalIdea} from './GoalIdea';
import {HABIT_MARKS} from '#/screens/routine/habitMarks';

/** Says only what went well. */
export function LookBack() {
  const {t} = useTranslation('progress');
  const formats = useFormats();
  const week = usePastWeek();
  if (!week?.wentWell.length) {
    return (
      <Card testID="look-back" title={t('lookBack.title')}>
        <Text variant="label" tone="quiet">
          {t(week ? 'lookBack.newWeek' : 'lookBack.waiting')}
        </Text>
      </Card>
    );
  }
  const howOften = (count: number) =>
    count === WEEK_DAYS
      ? t('lookBack.everyDay')
      : t('lookBack.onDays', {count});
  return (
    <Card testID="look-back">
      <View>
        <Heading>
          {t(week.number === 1 ? 'lookBack.first' : 'lookBack.latest')}
        </Heading>
        <Text variant="label" tone="quiet">
          {t('lookBack.range', {
            from: formats.day(week.from, 'short'),
            to: formats.day(week.to, 'short'),
          })}
        </Text>
        {week.wentWell.map(({habit, days, moreThanBefore}) => (
          <Row
            key={habit}
            icon={HABIT_MARKS[habit].of}
            tone={HABIT_MARKS[habit].tone}
            label={t(`lookBack.wentWell.${habit}`, {when: howOften(days)})}
            detail={moreThanBefore ? t('lookBack.more') : undefined}
          />
        ))}
      </View>
      <GoalIdea week={week} />
    </Card>
  );
}
