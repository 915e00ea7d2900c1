import notifee, {
  AlarmType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import {
  REMINDER_CATEGORIES,
  type PlannedReminder,
  type ReminderCategory,
} from '@wellness/core';
import {createTurns} from '../turns';

// In turns, so that a cancellation always comes after the scheduling begun before it.
const inTurn = createTurns();

interface Presentation {
  color: string;
  words: (
    category: ReminderCategory,
    part: 'name' | 'title' | 'body',
  ) => string;
}

function schedule(
  {id, category, firstAt, repeats}: PlannedReminder,
  {color, words}: Presentation,
) {
  return notifee.createTriggerNotification(
    {
      id,
      title: words(category, 'title'),
      body: words(category, 'body'),
      data: {category},
      android: {
        channelId: category,
        smallIcon: 'ic_notification',
        color,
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
  presentation: Presentation,
): Promise<void> {
  return inTurn(async () => {
    await notifee.createChannels(
      REMINDER_CATEGORIES.map(id => ({
        id,
        name: presentation.words(id, 'name'),
        sound: 'default',
      })),
    );
    const pending = await notifee.getTriggerNotificationIds();
    const plan = drawUpPlan();
    await notifee.cancelTriggerNotifications(
      pending.filter(id => !plan.some(reminder => reminder.id === id)),
    );
    // One at a time, so that none is still under way when a failure ends the turn.
    for (const reminder of plan) await schedule(reminder, presentation);
  });
}

/** Removes the pending notifications and those already shown. */
export function cancelAllReminders(): Promise<void> {
  return inTurn(() => notifee.cancelAllNotifications());
}
