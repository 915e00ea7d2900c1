import {WHO_GUIDANCE, type Day} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Bar, Card, Text} from '#/components';
import {useFormats} from '#/hooks/language';
import {useActiveWeek} from '#/hooks/reports';
import {useToday} from '#/hooks/today';

interface TowardsProps {
  label: string;
  done: number;
  advised: number;
  testID: string;
}

function Towards({label, done, advised, testID}: TowardsProps) {
  const {t} = useTranslation('activity');
  return (
    <View accessible testID={testID} className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text className="grow">{label}</Text>
        <View className="shrink flex-row flex-wrap items-baseline gap-x-2">
          <Text weight="medium">{useFormats().number(done)}</Text>
          <Text variant="label" tone="quiet">
            {t(done < advised ? 'active.of' : 'active.met', {advised})}
          </Text>
        </View>
      </View>
      <Bar share={done / advised} tone="olive" />
    </View>
  );
}

/** The seven days up to `day`, beside WHO's guidance. */
export function ActiveWeekCard({day}: {day: Day}) {
  const {t} = useTranslation('activity');
  const week = useActiveWeek(day);
  const title = t(day === useToday() ? 'active.title' : 'active.titleUpTo', {
    date: useFormats().day(day, 'short'),
  });
  return (
    week && (
      <Card testID="active-week" title={title}>
        <Towards
          testID="active-minutes"
          label={t('active.minutes')}
          done={week.minutes}
          advised={week.advisedMinutes}
        />
        {week.adult && (
          <Towards
            testID="strength-days"
            label={t('active.strengthDays')}
            done={week.strengthDays}
            advised={WHO_GUIDANCE.strengthDays}
          />
        )}
        <Text variant="caption" tone="quiet">
          {t(week.adult ? 'active.adult' : 'active.teen', WHO_GUIDANCE)}
        </Text>
      </Card>
    )
  );
}
