import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {REMINDER_TOPICS, type ReminderTopic} from '@wellness/core';
import {Linking, Platform} from 'react-native';
import {storedValue} from '../storage';

const asked = storedValue<true>('askedToRemind');

const currentStatus = async () =>
  (await notifee.getNotificationSettings()).authorizationStatus;

/** `muted` lists the topics that are switched off one by one in Android's settings. */
export async function reminderPermission() {
  const blocked = await Promise.all(
    REMINDER_TOPICS.map(topic => notifee.isChannelBlocked(topic)),
  );
  return {
    allowed: (await currentStatus()) >= AuthorizationStatus.AUTHORIZED,
    muted: REMINDER_TOPICS.filter((_, index) => blocked[index]),
    /** Android may then stop the app before a reminder is shown. */
    batteryLimited: await notifee.isBatteryOptimizationEnabled(),
  };
}

/** Android does not tell "refused" from "never asked", so the asking is remembered here. */
export async function askToRemindOnce(): Promise<void> {
  if (await asked.read()) return;
  await asked.write(true);
  await notifee.requestPermission();
}

/** Opens the system's settings, or its prompt where iOS has no setting to show yet. */
export async function allowReminders(topic?: ReminderTopic): Promise<void> {
  if (Platform.OS === 'android') await notifee.openNotificationSettings(topic);
  else if ((await currentStatus()) === AuthorizationStatus.NOT_DETERMINED)
    await notifee.requestPermission();
  else await Linking.openSettings();
}

export const openBatterySettings = () =>
  notifee.openBatteryOptimizationSettings();
