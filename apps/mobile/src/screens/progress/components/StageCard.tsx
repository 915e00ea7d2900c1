import {
  DAYS_TO_ROUTINE,
  ENTERED_HABITS,
  hasTried,
  STAGES,
} from '@wellness/core';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Bar, Card, Heading, Icon, Text} from '#/components';
import {useHabitCalendar} from '#/hooks/diary';
import {useStage} from '#/hooks/routine';
import {Plant} from '#/screens/routine/Plant';

function Firsts() {
  const {t} = useTranslation('progress');
  const calendar = useHabitCalendar();
  return (
    <View className="flex-row flex-wrap gap-2">
      {ENTERED_HABITS.map(habit => {
        const tried = hasTried(calendar, habit);
        const name = t(`stage.firsts.${habit}`);
        return (
          <View
            key={habit}
            accessible
            role="img"
            aria-label={`${name}: ${t(tried ? 'stage.tried' : 'stage.untried')}`}
            className="basis-words-128 grow flex-row items-center gap-2">
            <Icon
              of={tried ? CircleCheck : Circle}
              tone={tried ? 'olive' : 'quiet'}
              size={20}
            />
            <Text variant="label">{name}</Text>
          </View>
        );
      })}
    </View>
  );
}

export function StageCard() {
  const {t} = useTranslation('progress');
  const {stage, days} = useStage();
  const notes = {
    firstSteps: t('stage.tryEach'),
    rhythm: t('stage.towardsRoutine', {done: days, total: DAYS_TO_ROUTINE}),
    routine: t('stage.logged', {count: days}),
  };
  return (
    <Card main testID="stage">
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
        <Plant stage={stage} />
        <View className="basis-words-160 shrink grow">
          <Text variant="caption" tone="quiet">
            {t('stage.place', {
              number: STAGES.indexOf(stage) + 1,
              total: STAGES.length,
            })}
          </Text>
          <Heading variant="heading">{t(`stage.${stage}`)}</Heading>
          <Text variant="label" tone="quiet">
            {notes[stage]}
          </Text>
        </View>
      </View>
      {stage === 'firstSteps' && <Firsts />}
      {stage === 'rhythm' && (
        <Bar share={days / DAYS_TO_ROUTINE} tone="olive" />
      )}
    </Card>
  );
}
