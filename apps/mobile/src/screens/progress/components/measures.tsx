import {roundTo, type Measure, type Mood} from '@wellness/core';
import Egg from 'lucide-react-native/icons/egg';
import {useTranslation} from 'react-i18next';
import {MoodFace} from '#/components';
import {HABIT_MARKS} from '#/screens/routine/habitMarks';

export const MEASURE_LOOKS = {
  calories: HABIT_MARKS.meals,
  protein: {of: Egg, tone: 'olive'},
  water: HABIT_MARKS.water,
  steps: HABIT_MARKS.steps,
  mood: {
    ...HABIT_MARKS.mood,
    fullAt: 5,
    mark: (mood: number) => <MoodFace mood={mood as Mood} size={28} />,
  },
  activeMinutes: {...HABIT_MARKS.workouts, fullAt: 30},
} as const;

/** Puts a value of a measure into words, with its unit. */
export function useMeasureWords() {
  const {t} = useTranslation(['reports', 'common']);
  return (measure: Measure, exact: number) => {
    const value = roundTo(exact);
    return {
      calories: () => t('common:units.kcal', {value}),
      protein: () => t('common:units.g', {value}),
      water: () => t('common:units.ml', {value}),
      steps: () => t('counts.steps', {count: value}),
      mood: () => t(`common:moods.${value as Mood}`),
      activeMinutes: () => t('counts.minutes', {count: value}),
    }[measure]();
  };
}
