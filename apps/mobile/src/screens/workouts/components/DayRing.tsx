import type {Day, WorkoutDayState} from '@wellness/core';
import Check from 'lucide-react-native/icons/check';
import Armchair from 'lucide-react-native/icons/armchair';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Ring, Text, useCrampedWeek} from '#/components';
import {useFormats} from '#/hooks/language';

export const DAY_MARKS = {
  done: {of: Check, tone: 'olive'},
  planned: {of: Dumbbell, tone: 'clay'},
  rest: {of: Armchair, tone: 'quiet'},
} as const;

const RING_SIZE = 34;

interface Props {
  day: Day;
  state: WorkoutDayState;
  isToday: boolean;
  /** How much of an unfinished workout has been played. */
  played: number;
}

export function DayRing({day, state, isToday, played}: Props) {
  const {t} = useTranslation('workouts');
  const formats = useFormats();
  const cramped = useCrampedWeek();
  const mark = state !== 'free' && <Icon {...DAY_MARKS[state]} size={16} />;
  return (
    <View
      testID={`workout-day-${state}`}
      accessible
      role="img"
      aria-label={`${formats.day(day, 'weekday')}: ${t(`week.states.${state}`)}`}
      className={`flex-1 items-center gap-1 rounded-control border py-1.5 ${isToday ? 'border-clay' : 'border-transparent'}`}>
      <Text variant="caption" tone={isToday ? 'clay' : 'quiet'} center>
        {formats.weekdayColumn(day, cramped)}
      </Text>
      {state === 'rest' && played === 0 ? (
        <View className="justify-center" style={{height: RING_SIZE}}>
          {mark}
        </View>
      ) : (
        <Ring
          size={RING_SIZE}
          stroke={3}
          tone="olive"
          share={state === 'done' ? 1 : played}>
          {mark}
        </Ring>
      )}
    </View>
  );
}
