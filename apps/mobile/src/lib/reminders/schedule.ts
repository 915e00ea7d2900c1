import notifee, {
  AlarmType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import {
  REMINDER_TOPICS,
  type PlannedReminder,
  type ReminderTopic,
} from '@wellness/core';
import {createTurns} from '../turns';

// In turns, so that a cancellation always comes after the scheduling begun before it.
const inTurn = createTurns();

// A forced stop clears Android's alarms but not Notifee's list, so each launch sets them again.
const setSinceLaunch = new Set<string>();

const FREQUENCIES = {
  daily: RepeatFrequency.DAILY,
  weekly: RepeatFrequency.WEEKLY,
  never: RepeatFrequency.NONE,
};

interface Presentation {
  color: string;
  words: (topic: ReminderTopic, part: 'name' | 'title' | 'body') => string;
}

/** All that can change under one id: the words, and the zone that its time is read in. */
const versionOf = ({topic, firstAt}: PlannedReminder, {words}: Presentation) =>
  [
    firstAt.getTimezoneOffset(),
    words(topic, 'title'),
    words(topic, 'body'),
  ].join('/');

function schedule(reminder: PlannedReminder, presentation: Presentation) {
  const {id, topic, firstAt, repeats} = reminder;
  return notifee.createTriggerNotification(
    {
      id,
      title: presentation.words(topic, 'title'),
      body: presentation.words(topic, 'body'),
      data: {category: topic, version: versionOf(reminder, presentation)},
      android: {
        channelId: topic,
        smallIcon: 'ic_notification',
        color: presentation.color,
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default', threadId: topic},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: firstAt.getTime(),
      repeatFrequency: FREQUENCIES[repeats],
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
      REMINDER_TOPICS.map(id => ({
        id,
        name: presentation.words(id, 'name'),
        sound: 'default',
      })),
    );
    const pending = new Map(
      (await notifee.getTriggerNotifications()).map(({notification}) => [
        notification.id!,
        notification.data?.version,
      ]),
    );
    const plan = drawUpPlan();
    await notifee.cancelTriggerNotifications(
      [...pending.keys()].filter(
        id => !plan.some(reminder => reminder.id === id),
      ),
    );

    // Setting one again would replace an alarm that is late with tomorrow's.
    function needsSetting(reminder: PlannedReminder) {
      const {id, due, repeats} = reminder;
      if (due && repeats === 'never') return false;
      if (pending.get(id) !== versionOf(reminder, presentation)) return true;
      return !due && !setSinceLaunch.has(id);
    }
    // One at a time, so that none is still under way when a failure ends the turn.
    for (const reminder of plan.filter(needsSetting)) {
      await schedule(reminder, presentation);
      setSinceLaunch.add(reminder.id);
    }
  });
}

/** Removes the pending notifications and those already shown. */
export function cancelAllReminders(): Promise<void> {
  return inTurn(() => notifee.cancelAllNotifications());
}
