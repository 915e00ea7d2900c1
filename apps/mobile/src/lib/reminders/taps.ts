import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {REMINDER_TOPICS, type ReminderTopic} from '@wellness/core';
import {Platform} from 'react-native';

type Listener = (topic: ReminderTopic) => void;

let listener: Listener | undefined;
/** A tap that came before the screens were ready. */
let waiting: ReminderTopic | undefined;
// iOS reports the tap that starts the app like any other. Android must be asked, and never forgets it.
let mustAskAboutLaunch = Platform.OS === 'android';

function deliver(topic: ReminderTopic | undefined) {
  waiting = listener ? undefined : topic;
  if (topic) listener?.(topic);
}

function tapped({notification}: {notification?: Notification}) {
  deliver(REMINDER_TOPICS.find(name => name === notification?.data?.category));
}

function onEvent({type, detail}: Event) {
  if (type === EventType.PRESS) tapped(detail);
}

notifee.onForegroundEvent(onEvent);
notifee.onBackgroundEvent(event => Promise.resolve(onEvent(event)));

/** Returns the function that stops listening. */
export function onReminderTap(open: Listener): () => void {
  listener = open;
  deliver(waiting);
  if (mustAskAboutLaunch)
    void notifee
      .getInitialNotification()
      .then(launch => launch && tapped(launch));
  mustAskAboutLaunch = false;
  return () => (listener = undefined);
}
