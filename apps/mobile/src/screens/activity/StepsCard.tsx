import {useNavigation} from '@react-navigation/native';
import type {Day} from '@wellness/core';
import Footprints from 'lucide-react-native/icons/footprints';
import {useTranslation} from 'react-i18next';
import {MetricCard} from '#/components';
import {useSteps} from '#/hooks/steps';

export function StepsCard({day}: {day: Day}) {
  const {t} = useTranslation('activity');
  const navigation = useNavigation();
  const {access, known, figure, goal, share} = useSteps(day);
  return (
    <MetricCard
      testID="steps-card"
      icon={Footprints}
      tone="olive"
      title={t('steps')}
      figure={figure}
      note={known ? t('ofGoal', {goal}) : t(`card.${access}`)}
      share={share}
      onPress={() => navigation.navigate('Activity')}
    />
  );
}
