import {addDays, type Day} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Bar, Card, Loading, Notice, Screen, Text} from '#/components';
import {BarChart} from '#/components/BarChart';
import {useReport} from '#/hooks/reports';
import {refreshSteps, useStepReadFailed, useSteps} from '#/hooks/steps';
import {useToday} from '#/hooks/today';
import {AccessHelp} from './components/AccessHelp';
import {MovementGuidance} from './components/MovementGuidance';

function StepsWeek({today}: {today: Day}) {
  const {t} = useTranslation(['activity', 'reports']);
  const report = useReport(addDays(today, -6), today);
  return (
    <Card title={t('week')}>
      {report ? (
        <BarChart
          label={t('steps')}
          tone="olive"
          days={report.steps.days}
          describe={count => t('reports:counts.steps', {count})}
        />
      ) : (
        <Loading />
      )}
      <Text variant="caption" tone="quiet">
        {t('aboutChart')}
      </Text>
    </Card>
  );
}

export function ActivityScreen() {
  const {t} = useTranslation(['activity', 'common']);
  const today = useToday();
  const {access, known, figure, goal, share} = useSteps(today);
  const failed = useStepReadFailed();
  return (
    <Screen title={t('title')} onRefresh={refreshSteps}>
      <Card main>
        <View accessible testID="steps-today">
          <Text center>{t('today')}</Text>
          <Text variant="display" tone={known ? 'olive' : 'quiet'} center>
            {figure}
          </Text>
          <Text variant="label" tone="quiet" center>
            {t('goal', {goal})}
          </Text>
        </View>
        {known && <Bar share={share} tone="olive" />}
      </Card>
      {failed ? (
        <Notice
          message={t('readFailed')}
          action={{label: t('common:retry'), onPress: refreshSteps}}
        />
      ) : (
        <AccessHelp />
      )}
      {access === 'connected' && <StepsWeek today={today} />}
      <MovementGuidance today={today} />
    </Screen>
  );
}
