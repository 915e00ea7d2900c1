import notifee, {
  AlarmType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import {REMINDER_CATEGORIES, type PlannedReminder} from '@wellness/core';
import {i18n} from '../../i18n';
import palettes from '../../themes/palettes.json';
import {createTurns} from '../turns';

// In turns, so that a cancellation always comes after the scheduling begun before it.
const inTurn = createTurns();

function schedule({id, category, firstAt, repeats}: PlannedReminder) {
  return notifee.createTriggerNotification(
    {
      id,
      title: i18n.t(`reminders:${category}.title`),
      body: i18n.t(`reminders:${category}.body`),
      data: {category},
      android: {
        channelId: category,
        smallIcon: 'ic_notification',
        color: palettes.light.colors.clay,
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default', threadId: category},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: firstAt.getTime(),
      repeatFrequency:
        repeats === 'daily' ? RepeatFrequency.DAILY : RepeatFrequency.WEEKLY,
      // An inexact alarm needs no special permission, and may come a little late.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

/** Makes the pending notifications match the plan, which is drawn up at the last moment. */
export function scheduleReminders(
  drawUpPlan: () => PlannedReminder[],
): Promise<void> {
  return inTurn(async () => {
    await notifee.createChannels(
      REMINDER_CATEGORIES.map(id => ({
        id,
        name: i18n.t(`reminders:${id}.name`),
        sound: 'default',
      })),
    );
    const pending = await notifee.getTriggerNotificationIds();
    const plan = drawUpPlan();
    await notifee.cancelTriggerNotifications(
      pending.filter(id => !plan.some(reminder => reminder.id === id)),
    );
    // One at a time, so that none is still under way when a failure ends the turn.
    for (const reminder of plan) await schedule(reminder);
  });
}

/** Removes the pending notifications and those already shown. */
export function cancelAllReminders(): Promise<void> {
  return inTurn(() => notifee.cancelAllNotifications());
}
