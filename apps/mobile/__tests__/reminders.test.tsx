import {AlarmType, EventType, RepeatFrequency} from '@notifee/react-native';
import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Linking, NativeModules} from 'react-native';
import {save} from '../src/hooks/diary';
import {chooseLocale} from '../src/hooks/language';
import {cancelAllReminders} from '../src/lib/reminders';
import {openApp, press, returnToApp, settle, TODAY} from './support/app';
import {device} from './support/device';

const {notifications} = device;
const reminder = (category, ...times) => ({
  kind: 'reminder',
  record: {category, enabled: true, times},
});
const WATER = reminder('water', '10:00');

beforeEach(() => chooseLocale('en'));

async function switchOnSummary() {
  await openApp();
  for (const text of ['Profile', 'Reminders', 'Daily summary'])
    await press(text);
}

test('the daily summary repeats at 21:00, by an alarm that needs no permission', async () => {
  await switchOnSummary();
  expect(Object.values(notifications.pending)).toMatchObject([
    {
      trigger: {
        timestamp: new Date(`${TODAY}T21:00`).getTime(),
        repeatFrequency: RepeatFrequency.DAILY,
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      },
    },
  ]);
});

test('a refusal shows a warning until notifications are allowed in the settings', async () => {
  notifications.userAllows = false;
  await switchOnSummary();
  await press('Allow notifications');
  expect(Linking.openSettings).toHaveBeenCalled();

  notifications.authorizationStatus = 1;
  await returnToApp();
  expect(screen.queryByText('Allow notifications')).toBeNull();
  expect(Object.keys(notifications.pending)).toEqual(['summary/21:00']);
});

test('reminders are set at launch, on return and in a new language', async () => {
  const title = () => notifications.pending['water/10:00']?.notification.title;
  await openApp(WATER);
  expect(title()).toBe('A cup of water?');

  notifications.pending = {};
  await returnToApp();
  expect(title()).toBe('A cup of water?');

  await press('Profile');
  await press(/العربية/);
  expect(title()).toBe('ما رأيك في كوب ماء؟');
});

test('a return leaves unchanged reminders alone, so a late one still rings today', async () => {
  await openApp(reminder('water', '13:30', '16:00'));
  const before = {...notifications.pending};
  jest.setSystemTime(new Date(`${TODAY}T13:40`));
  await returnToApp();
  for (const id of ['water/13:30', 'water/16:00'])
    expect(notifications.pending[id]).toBe(before[id]);
});

test('reminders set by an earlier launch are set again, unless they may be late', async () => {
  await openApp(reminder('water', '12:45', '17:45'));
  const [{notification}] = Object.values(notifications.pending);
  await cancelAllReminders();
  const earlier = id => ({
    notification: {...notification, id},
    trigger: 'earlier',
  });
  notifications.pending = {
    'water/12:50': earlier('water/12:50'),
    'water/17:50': earlier('water/17:50'),
  };
  await act(() => save(reminder('water', '12:50', '17:50')));
  await settle();
  expect(notifications.pending['water/12:50'].trigger).toBe('earlier');
  expect(notifications.pending['water/17:50'].trigger).not.toBe('earlier');
});

test('a tap that comes before the app is ready still opens its screen', async () => {
  DeviceEventEmitter.emit('app.notifee.notification-event-background', {
    type: EventType.PRESS,
    detail: {notification: {data: {category: 'water'}}},
  });
  await openApp();
  expect(screen.getByTestId('water-summary')).toBeOnTheScreen();
});

test('scheduling that is under way does not outlive a cancellation', async () => {
  const create = jest.spyOn(
    NativeModules.NotifeeApiModule,
    'createTriggerNotification',
  );
  let finishScheduling;
  notifications.slowness = new Promise(resolve => (finishScheduling = resolve));
  await openApp(WATER);
  expect(create).toHaveBeenCalled();
  const cancelled = cancelAllReminders();
  await settle();
  finishScheduling();
  await Promise.all([cancelled, settle()]);
  expect(notifications.pending).toEqual({});
});

test('signing out cancels every notification', async () => {
  await openApp(WATER);
  expect(Object.keys(notifications.pending)).toHaveLength(1);
  for (const text of ['Profile', 'Sign out', 'Sign out']) await press(text);
  await returnToApp();
  expect(screen.queryByText('Profile')).toBeNull();
  expect(notifications.pending).toEqual({});
});
