import {roundTo, type PastWeek} from '@wellness/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Notice, Text} from '#/components';
import {takeGoalAdvice, useGoalAdvice} from '#/hooks/lookBack';
import {useProfile} from '#/hooks/profile';
import {putOff} from '#/hooks/routine';
import {useToday} from '#/hooks/today';

const ROUNDED_TO = 50;

export function GoalIdea({week}: {week: PastWeek}) {
  const {t} = useTranslation('progress');
  const profile = useProfile(useToday());
  const {advice, answer} = useGoalAdvice(week);
  if (answer?.taken) {
    const message = t(`goals.${answer.goal}.changed`, {
      value: profile[answer.goal],
    });
    return <Notice icon={CircleCheck} tone="olive" message={message} />;
  }
  if (!advice) return null;
  const {goal, current, proposed} = advice;
  const typical = roundTo(advice.typical / ROUNDED_TO) * ROUNDED_TO;
  return (
    <View
      testID="goal-idea"
      className="gap-2 rounded-control border border-tint p-3">
      <Text weight="medium">{t('goals.title')}</Text>
      <Text variant="label" tone="quiet">
        {t(`goals.${goal}.${proposed > current ? 'higher' : 'lower'}`, {
          typical,
          proposed,
        })}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="soft"
          label={t('goals.keep', {value: current})}
          onPress={() => putOff(goal)}
          className="grow"
        />
        <Button
          label={t('goals.take', {value: proposed})}
          onPress={() => takeGoalAdvice(advice)}
          className="grow"
        />
      </View>
    </View>
  );
}
