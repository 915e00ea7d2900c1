import {useNavigation} from '@react-navigation/native';
import {
  DAYS_TO_ROUTINE,
  GENTLE_STEP_GOAL,
  habitOfDailyStep,
  isInvitation,
  type Suggestion,
} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {switchFast} from '#/hooks/fasting';
import {saveProfile} from '#/hooks/profile';
import {markTakenUp, putOff} from '#/hooks/routine';
import {useStreaks} from '#/hooks/streaks';
import {useToday} from '#/hooks/today';
import {useWater} from '#/hooks/water';
import {useProgramme} from '#/hooks/workouts';
import {GuidanceButton, GuidanceLayout} from './GuidanceLayout';

export type StepSheet = 'mood' | 'meal' | 'workoutDays';

interface Props {
  suggestion: Suggestion;
  onOpenSheet: (sheet: StepSheet) => void;
}

function useActions(
  open: Props['onOpenSheet'],
): Record<Suggestion, () => unknown> {
  const navigation = useNavigation();
  const {addCup} = useWater(useToday());
  const {next} = useProgramme();
  const askMood = () => open('mood');
  const askMeal = () => open('meal');
  return {
    welcomeCup: addCup,
    firstCup: addCup,
    dailyCup: addCup,
    welcomeMood: askMood,
    firstMood: askMood,
    dailyMood: askMood,
    firstMeal: askMeal,
    dailyMeal: askMeal,
    firstWorkout: () =>
      next && navigation.navigate('Player', {workoutId: next.id}),
    reminder: () => navigation.navigate('Reminders'),
    connectSteps: () => navigation.navigate('Activity'),
    gentleSteps: () => saveProfile({stepGoal: GENTLE_STEP_GOAL}),
    workoutDays: () => open('workoutDays'),
    lookBack: () => navigation.navigate('LookBack'),
    settled: () => navigation.navigate('Achievements'),
    ramadan: () => {
      void switchFast('ramadan', true);
      navigation.navigate('Fasting');
    },
  };
}

export function SuggestionOffer({suggestion, onOpenSheet}: Props) {
  const {t} = useTranslation(['routine', 'workouts', 'common']);
  const actions = useActions(onOpenSheet);
  const {next} = useProgramme();
  const streak = useStreaks().find(
    ({habit}) => habit === habitOfDailyStep(suggestion),
  );
  const figures = {
    steps: GENTLE_STEP_GOAL,
    days: DAYS_TO_ROUTINE,
    length:
      next && t('workouts:minutes', {count: Math.round(next.durationSec / 60)}),
  };
  const title = t(`suggestions.${suggestion}.title`);

  function takeUp() {
    actions[suggestion]();
    if (isInvitation(suggestion)) void markTakenUp(suggestion);
  }

  return (
    <GuidanceLayout
      testID={`suggestion-${suggestion}`}
      title={title}
      note={
        streak?.current
          ? t('guidance.makesARun', {count: streak.current + 1})
          : t(`suggestions.${suggestion}.reason`, figures)
      }>
      <GuidanceButton
        main
        testID="take-suggestion"
        label={t(`suggestions.${suggestion}.action`, figures)}
        about={title}
        onPress={takeUp}
      />
      <GuidanceButton
        testID="put-off-suggestion"
        label={t('common:notNow')}
        about={title}
        onPress={() => putOff(suggestion)}
      />
    </GuidanceLayout>
  );
}
