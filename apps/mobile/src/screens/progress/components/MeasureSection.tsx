import {roundTo, type Measure, type Mood, type Report} from '@wellness/core';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, MoodFace, Text} from '#/components';
import {BarChart} from '#/components/BarChart';
import {HABIT_MARKS} from '#/screens/routine/habitMarks';

const LOOKS = {
  calories: HABIT_MARKS.meals,
  water: HABIT_MARKS.water,
  steps: HABIT_MARKS.steps,
  mood: {
    ...HABIT_MARKS.mood,
    fullAt: 5,
    mark: (mood: number) => <MoodFace mood={mood as Mood} size={28} />,
  },
  workouts: {...HABIT_MARKS.workouts, fullAt: 2},
};

interface Props {
  measure: Measure;
  report: Report;
}

function useWords({measure, report}: Props) {
  const {t} = useTranslation(['reports', 'common']);
  const {loggedDays, total, average, averageGoal, daysAtGoal} = report[measure];

  function describe(exact: number) {
    const value = roundTo(exact);
    if (measure === 'calories') return t('common:units.kcal', {value});
    if (measure === 'water') return t('common:units.ml', {value});
    if (measure === 'mood') return t(`common:moods.${value as Mood}`);
    return t(`counts.${measure}`, {count: value});
  }

  return {
    name: t(`names.${measure}`),
    describe,
    figure:
      average === null
        ? t('nothing')
        : describe(measure === 'workouts' ? total : average),
    note: t(`notes.${measure}`, {
      days: t('counts.days', {count: loggedDays}),
      target: roundTo(averageGoal ?? 0),
      minutes: t('counts.minutes', {
        count: Math.max(1, roundTo(report.workoutSeconds / 60)),
      }),
    }),
    // Eating up to the target is nothing to score.
    reached:
      measure !== 'calories' &&
      daysAtGoal > 0 &&
      t('goalReached', {days: t('counts.days', {count: daysAtGoal})}),
  };
}

export const MeasureSection = memo(function MeasureSection({
  measure,
  report,
}: Props) {
  const {name, describe, figure, note, reached} = useWords({measure, report});
  const {of: icon, ...look} = LOOKS[measure];
  const {days, loggedDays} = report[measure];
  return (
    <View
      testID={`report-${measure}`}
      className="gap-2 border-t border-tint pt-3">
      <View accessible className="gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Icon of={icon} tone={look.tone} size={20} />
          <Text className="grow">{name}</Text>
          {loggedDays > 0 ? (
            <Text variant="subheading">{figure}</Text>
          ) : (
            <Text variant="label" tone="quiet">
              {figure}
            </Text>
          )}
        </View>
        {loggedDays > 0 && (
          <Text variant="caption" tone="quiet">
            {note} {reached}
          </Text>
        )}
      </View>
      {loggedDays > 0 && (
        <BarChart {...look} label={name} days={days} describe={describe} />
      )}
    </View>
  );
});
