// What the phone's adapters get for `react-native` in the test build. The page's address sets the device up.
import {DeviceEventEmitter} from 'react-native-web';
import {
  device,
  nativeModules,
} from '../../apps/mobile/__tests__/support/device';

const setUp = JSON.parse(new URLSearchParams(location.search).get('device')!);
Object.assign(device.health, setUp.health);
Object.assign(device.notifications, setUp.notifications);
const links = {opened: [] as string[], handled: true};
Object.assign(window, {device: {...device, links, events: DeviceEventEmitter}});

export {NativeEventEmitter} from 'react-native-web';
export const NativeModules = nativeModules;
export const TurboModuleRegistry = {getEnforcing: name => nativeModules[name]};
export const AppRegistry = {registerHeadlessTask() {}};
export const Platform = {
  OS: setUp.os,
  select: choices => choices[setUp.os] ?? choices.default,
};
export const Linking = {
  async openURL(url: string) {
    if (!links.handled) throw new Error(`Unable to open URL: ${url}`);
    links.opened.push(url);
  },
  openSettings: () => Linking.openURL('app-settings:'),
};
