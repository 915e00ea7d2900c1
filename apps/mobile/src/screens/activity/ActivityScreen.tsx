import type {Day} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Bar, Card, Screen, Text} from '#/components';
import {BarChart} from '#/components/BarChart';
import {useFormats} from '#/hooks/language';
import {useReport, weekEndingOn} from '#/hooks/reports';
import {refreshSteps, useSteps} from '#/hooks/steps';
import {syncNow} from '#/hooks/sync';
import {useToday} from '#/hooks/today';
import type {ScreenProps} from '#/navigation/routes';
import {ActiveWeekCard} from './ActiveWeekCard';
import {AccessHelp} from './components/AccessHelp';
import {DayExercise} from './components/DayExercise';
import {MovementGuidance} from './components/MovementGuidance';

function StepsWeek({day}: {day: Day}) {
  const {t} = useTranslation(['activity', 'reports']);
  const steps = useReport(...weekEndingOn(day))?.steps;
  if (!steps?.loggedDays) return null;
  return (
    <View className="gap-2.5 pt-2">
      <BarChart
        label={t('steps')}
        tone="olive"
        days={steps.days}
        describe={count => t('reports:counts.steps', {count})}
      />
      <Text variant="caption" tone="quiet">
        {t('aboutChart')}
      </Text>
    </View>
  );
}

export function ActivityScreen({route}: ScreenProps<{day?: Day} | undefined>) {
  const {t} = useTranslation('activity');
  const formats = useFormats();
  const today = useToday();
  const day = route.params?.day ?? today;
  const {known, figure, goal, share} = useSteps(day);
  return (
    <Screen
      title={t('title')}
      onRefresh={() => Promise.all([syncNow(), refreshSteps()])}>
      <Card main>
        <View accessible testID="steps-today">
          <Text center>
            {day === today ? t('today') : t('onDay', {day: formats.day(day)})}
          </Text>
          <Text variant="display" tone={known ? 'olive' : 'quiet'} center>
            {figure}
          </Text>
          <Text variant="label" tone="quiet" center>
            {t('goal', {goal})}
          </Text>
        </View>
        {known ? <Bar share={share} tone="olive" /> : <AccessHelp />}
        <StepsWeek day={day} />
      </Card>
      <DayExercise day={day} />
      <ActiveWeekCard day={day} />
      <MovementGuidance today={today} />
    </Screen>
  );
}
