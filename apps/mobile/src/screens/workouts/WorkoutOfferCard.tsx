import {useNavigation} from '@react-navigation/native';
import {
  nextWorkoutDay,
  workoutDayState,
  type Day,
  type Workout,
} from '@wellness/core';
import Play from 'lucide-react-native/icons/play';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Ring, Row, RowGroup, Text, Touchable} from '#/components';
import {useOnline} from '#/hooks/connection';
import {useHabitCalendar} from '#/hooks/diary';
import {useSuggestion} from '#/hooks/guidance';
import {useFormats} from '#/hooks/language';
import {useWorkoutWeekdays} from '#/hooks/routine';
import {useToday} from '#/hooks/today';
import {useWorkoutTitle} from '#/hooks/workouts';
import {DAY_MARKS} from './components/DayRing';
import {useNextWorkout} from './components/useNextWorkout';

interface StartProps {
  workout: Workout;
  occasion: 'next' | 'today' | 'unfinished';
  played: number;
}

const StartWorkout = memo(function StartWorkout({
  workout,
  occasion,
  played,
}: StartProps) {
  const {t} = useTranslation('workouts');
  const navigation = useNavigation();
  const count = Math.max(
    1,
    Math.round((workout.durationSec * (1 - played)) / 60),
  );
  const details = [
    t(`offer.${occasion}`, {length: t('minutes', {count})}),
    ...(useOnline() ? [] : [t('offer.needsConnection')]),
  ];
  return (
    <Touchable
      testID="start-workout"
      onPress={() => navigation.navigate('Player', {workoutId: workout.id})}
      className="flex-row items-center gap-3 rounded-card bg-card px-4 py-3">
      <Icon {...DAY_MARKS.planned} />
      <View className="flex-1">
        <Text weight="medium">{useWorkoutTitle()(workout)}</Text>
        <Text variant="label" tone="quiet">
          {useFormats().list(details)}
        </Text>
      </View>
      <Ring size={44} stroke={3} tone="olive" share={played}>
        <Icon of={Play} size={18} filled />
      </Ring>
    </Touchable>
  );
});

const DayOff = memo(function DayOff({
  state,
  nextDay,
}: {
  state: 'done' | 'rest';
  nextDay?: Day;
}) {
  const {t} = useTranslation('workouts');
  const navigation = useNavigation();
  const formats = useFormats();
  return (
    <RowGroup>
      <Row
        testID={`workout-${state}`}
        icon={DAY_MARKS[state].of}
        tone="olive"
        label={t(`offer.${state}`)}
        detail={
          nextDay
            ? t('offer.nextOn', {weekday: formats.day(nextDay, 'weekday')})
            : t('offer.noHurry')
        }
        onPress={() => navigation.navigate('Tabs', {screen: 'Workouts'})}
      />
    </RowGroup>
  );
});

export function WorkoutOfferCard() {
  const today = useToday();
  const weekdays = useWorkoutWeekdays();
  const state = workoutDayState(useHabitCalendar(), weekdays, today);
  const {next, unfinished} = useNextWorkout();
  const offeredAbove = useSuggestion() === 'firstWorkout';
  if ((state === 'done' || state === 'rest') && unfinished?.day !== today)
    return <DayOff state={state} nextDay={nextWorkoutDay(weekdays, today)} />;
  if (!next || offeredAbove) return null;
  const fresh = state === 'planned' ? 'today' : 'next';
  return (
    <StartWorkout
      workout={next}
      occasion={unfinished ? 'unfinished' : fresh}
      played={unfinished?.share ?? 0}
    />
  );
}
