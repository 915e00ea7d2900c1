import {
  fastHoursIfFasted,
  followsFasts,
  localClockTime,
  momentsOnFastDay,
  tidyTimes,
  type ReminderCategory,
  type ReminderChoice,
} from '@wellness/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import Droplet from 'lucide-react-native/icons/droplet';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Sunset from 'lucide-react-native/icons/sunset';
import Utensils from 'lucide-react-native/icons/utensils';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Notice, RowGroup, SwitchRow} from '#/components';
import {useFormats} from '#/hooks/language';
import {
  openReminderSettings,
  useReminder,
  useReminderRoutine,
} from '#/hooks/reminders';
import {useToday} from '#/hooks/today';
import {ReminderTimes} from './ReminderTimes';

const LOOKS = {
  water: {icon: Droplet, tone: 'water'},
  meals: {icon: Utensils, tone: 'clay'},
  workouts: {icon: Dumbbell, tone: 'olive'},
  summary: {icon: Sunset, tone: 'ochre'},
} as const;

/** Says how the routine changes this reminder. */
function useRoutineNote(choice: ReminderChoice) {
  const {t} = useTranslation('reminders');
  const formats = useFormats();
  const {fasts, workoutWeekdays} = useReminderRoutine();
  const today = useToday();
  if (choice.category === 'workouts' && workoutWeekdays.length > 0)
    return t('workoutDaysOnly');
  const fast = followsFasts(choice.category) && fastHoursIfFasted(fasts, today);
  if (!fast) return undefined;
  const times = momentsOnFastDay(choice, today, fast).map(localClockTime);
  return times.length > 0
    ? t('whileFasting', {times: formats.list(times.map(formats.time))})
    : t('quietWhileFasting');
}

interface Props {
  category: ReminderCategory;
  /** The system blocks all of the app's notifications. */
  denied: boolean;
  /** The system blocks this category alone. */
  muted: boolean;
}

export function ReminderCard({category, denied, muted}: Props) {
  const {t} = useTranslation('reminders');
  const {change, ...choice} = useReminder(category);
  const routineNote = useRoutineNote(choice);
  const note = denied ? t('cannotRing') : routineNote;
  return (
    <RowGroup>
      <SwitchRow
        {...LOOKS[category]}
        label={t(`${category}.name`)}
        detail={choice.enabled ? note : undefined}
        on={choice.enabled}
        onChange={enabled => change({enabled})}
      />
      {choice.enabled && (
        <View className="gap-2 pb-2 pt-1">
          {muted && (
            <Notice
              icon={BellOff}
              message={t('muted')}
              action={{
                label: t('allow'),
                onPress: () => openReminderSettings(category),
              }}
            />
          )}
          <ReminderTimes
            category={category}
            times={choice.times}
            onChange={times => change({times: tidyTimes(times)})}
          />
        </View>
      )}
    </RowGroup>
  );
}
