import {workoutDayState} from '@wellness/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Chip, Heading, Text} from '#/components';
import {useHabitCalendar} from '#/hooks/diary';
import {useWorkoutWeekdays} from '#/hooks/routine';
import {useToday} from '#/hooks/today';
import {DayRing} from './components/DayRing';
import {useNextWorkout} from './components/useNextWorkout';
import {useThisWeek} from './components/useThisWeek';
import {WorkoutDaysSheet} from './WorkoutDaysSheet';

export function WorkoutWeekCard() {
  const {t} = useTranslation('workouts');
  const today = useToday();
  const calendar = useHabitCalendar();
  const weekdays = useWorkoutWeekdays();
  const {unfinished} = useNextWorkout();
  const [choosing, setChoosing] = useState(false);
  const week = useThisWeek().map(day => ({
    day,
    state: workoutDayState(calendar, weekdays, day),
    isToday: day === today,
    played: unfinished?.day === day ? unfinished.share : 0,
  }));
  const done = week.filter(({state}) => state === 'done').length;
  const hasDays = weekdays.length > 0;
  const plan = hasDays
    ? t('week.planned', {count: weekdays.length})
    : t('week.invite');
  return (
    <Card testID="workout-week">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Heading className="shrink">{t('week.title')}</Heading>
        <Chip
          label={t(hasDays ? 'week.change' : 'week.choose')}
          onPress={() => setChoosing(true)}
        />
      </View>
      <View className="-mx-1.5 flex-row">
        {week.map(ring => (
          <DayRing key={ring.day} {...ring} />
        ))}
      </View>
      <Text variant="label" tone="quiet">
        {done > 0 ? t('week.done', {count: done}) : plan}
      </Text>
      {choosing && <WorkoutDaysSheet onClose={() => setChoosing(false)} />}
    </Card>
  );
}
