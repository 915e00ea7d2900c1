import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {
  planReminders,
  reminderChoice,
  type ReminderCategory,
  type ReminderChoice,
  type ReminderTopic,
} from '@wellness/core';
import {useEffect, useMemo} from 'react';
import {queryClient} from '#/api/queryCache';
import {i18n} from '#/i18n';
import {registerThisPhone} from '#/session/push';
import {
  allowReminders,
  askToRemindOnce,
  onReminderTap,
  openBatterySettings,
  reminderPermission,
  scheduleReminders,
} from '#/lib/reminders';
import {showToast} from '#/lib/toast';
import {store} from '#/state/store';
import palettes from '#/themes/palettes.json';
import {useOnline} from './connection';
import {save, useRecords} from './diary';
import {useFasts} from './fasting';
import {useLocale} from './language';
import {useToday} from './today';

export {CAN_REMIND} from '#/lib/reminders';

const PERMISSION_KEY = ['device', 'notifications'];

const reportFailure = () => showToast(i18n.t('reminders:notScheduled'));

export function useReminder(category: ReminderCategory) {
  const choice = reminderChoice(useRecords('reminder'), category);
  const change = (changes: Partial<ReminderChoice>) =>
    save({kind: 'reminder', record: {id: category, ...choice, ...changes}});
  return {...choice, change};
}

export function useReminderRoutine() {
  const fasts = useFasts();
  const weekdays = useRecords('workoutWeek')[0]?.weekdays;
  return useMemo(
    () => ({fasts, workoutWeekdays: weekdays ?? []}),
    [fasts, weekdays],
  );
}

/** The system asks when the first reminder is switched on, or arrives from another phone. */
export function useReminderPermission() {
  const {suhoorReminder} = useFasts().times;
  const wanted =
    useRecords('reminder').some(({enabled}) => enabled) || suhoorReminder;
  const {data, dataUpdatedAt} = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => askToRemindOnce().then(reminderPermission),
    enabled: wanted,
    staleTime: 0,
    networkMode: 'always',
  });
  return {wanted, permission: data, checkedAt: dataUpdatedAt};
}

export function openReminderSettings(topic?: ReminderTopic) {
  return allowReminders(topic).then(
    () => queryClient.refetchQueries({queryKey: PERMISSION_KEY}),
    reportFailure,
  );
}

export const liftBatteryLimit = () =>
  openBatterySettings().catch(reportFailure);

function useScheduling() {
  const settings = useRecords('reminder');
  const routine = useReminderRoutine();
  const locale = useLocale();
  const today = useToday();
  const online = useOnline();
  const {wanted, permission, checkedAt} = useReminderPermission();
  const ringing = wanted && permission?.allowed;

  // Permission is checked at each return to the app, and scheduling then tops up the single
  // reminders and mends a change of clock or zone.
  useEffect(() => {
    if (ringing === undefined) return;
    scheduleReminders(
      () =>
        ringing && store.getState().account.user
          ? planReminders(settings, routine, new Date())
          : [],
      {
        color: palettes.light.colors.clay,
        words: (category, part) => i18n.t(`reminders:${category}.${part}`),
      },
    ).catch(reportFailure);
  }, [settings, routine, locale, today, ringing, checkedAt]);

  useEffect(() => {
    // Reminders do not depend on it, and the next launch tries again.
    if (ringing && online) registerThisPhone().catch(() => {});
  }, [ringing, online]);
}

function useOpeningOnTap() {
  const navigation = useNavigation();
  useEffect(() => {
    const openTab = (screen: 'Today' | 'Workouts') =>
      navigation.navigate('Tabs', {screen}, {pop: true});
    const openMeals = () => navigation.navigate('Meals');
    const open = {
      water: () => navigation.navigate('Water', {}),
      meals: openMeals,
      suhoor: openMeals,
      workouts: () => openTab('Workouts'),
      summary: () => openTab('Today'),
    };
    return onReminderTap(topic => open[topic]());
  }, [navigation]);
}

export function useReminderUpkeep(): void {
  useScheduling();
  useOpeningOnTap();
}
