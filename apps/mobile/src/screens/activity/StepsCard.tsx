import {useNavigation} from '@react-navigation/native';
import {activeMinutes, type Day} from '@wellness/core';
import Footprints from 'lucide-react-native/icons/footprints';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, MetricCard} from '#/components';
import {useLogged} from '#/hooks/diary';
import {useSteps} from '#/hooks/steps';
import {useToday} from '#/hooks/today';
import {ExerciseSheet} from './ExerciseSheet';

/** Steps lead. Where there are none to show, the day's active minutes take their place. */
function useFigureAndNote(day: Day) {
  const {t} = useTranslation('activity');
  const {access, known, figure, goal, share} = useSteps(day);
  const minutes = activeMinutes({
    workouts: useLogged(day, 'workouts'),
    exercise: useLogged(day, 'exercise'),
  });
  const length = t('shortMinutes', {count: minutes});
  return known
    ? {
        share,
        figure,
        note: t(minutes > 0 ? 'ofGoalAndMinutes' : 'ofGoal', {goal, length}),
      }
    : {share, figure: minutes > 0 ? length : figure, note: t(`card.${access}`)};
}

export function StepsCard({day}: {day: Day}) {
  const {t} = useTranslation('activity');
  const navigation = useNavigation();
  const isToday = day === useToday();
  const [adding, setAdding] = useState(false);
  return (
    <>
      <MetricCard
        testID="steps-card"
        icon={Footprints}
        tone="olive"
        title={t('title')}
        {...useFigureAndNote(day)}
        onPress={() =>
          navigation.navigate('Activity', isToday ? undefined : {day})
        }
        button={
          <IconButton
            testID="add-exercise"
            round
            variant="olive"
            icon={Plus}
            label={t('exercise.add')}
            onPress={() => setAdding(true)}
          />
        }
      />
      {adding && <ExerciseSheet day={day} onClose={() => setAdding(false)} />}
    </>
  );
}
