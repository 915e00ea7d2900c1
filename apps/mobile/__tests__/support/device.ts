import {fakeHealthStore} from './fakeHealthStore';
import {fakeNotifications} from './fakeNotifications';

const health = fakeHealthStore();
const notifications = fakeNotifications();

/** What the phone's system holds. Jest and the browser journeys both set and read it. */
export const device = {
  health: health.state,
  notifications: notifications.state,
};

export const nativeModules = {...health.modules, ...notifications.modules};

export function resetDevice() {
  Object.assign(device.health, fakeHealthStore().state);
  Object.assign(device.notifications, fakeNotifications().state);
}
