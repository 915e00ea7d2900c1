import {Platform} from 'react-native';

/** Tells this phone from the user's others. It names a model, never its owner. */
export function deviceName(): string {
  if (Platform.OS === 'android')
    return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}
