import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {REMINDER_CATEGORIES, type ReminderCategory} from '@wellness/core';
import {Linking, Platform} from 'react-native';
import {storedValue} from '../storage';

const asked = storedValue<true>('askedToRemind');

const currentStatus = async () =>
  (await notifee.getNotificationSettings()).authorizationStatus;

/** `muted` lists the categories that are switched off one by one in Android's settings. */
export async function reminderPermission() {
  const blocked = await Promise.all(
    REMINDER_CATEGORIES.map(category => notifee.isChannelBlocked(category)),
  );
  return {
    allowed: (await currentStatus()) >= AuthorizationStatus.AUTHORIZED,
    muted: REMINDER_CATEGORIES.filter((_, index) => blocked[index]),
  };
}

/** Android does not tell "refused" from "never asked", so the asking is remembered here. */
export async function askToRemindOnce(): Promise<void> {
  if (await asked.read()) return;
  await asked.write(true);
  await notifee.requestPermission();
}

/** Opens the system's settings, or its prompt where iOS has no setting to show yet. */
export async function allowReminders(
  category?: ReminderCategory,
): Promise<void> {
  if (Platform.OS === 'android')
    await notifee.openNotificationSettings(category);
  else if ((await currentStatus()) === AuthorizationStatus.NOT_DETERMINED)
    await notifee.requestPermission();
  else await Linking.openSettings();
}
