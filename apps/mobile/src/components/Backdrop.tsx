import {StyleSheet} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import {GRADIENT_STOPS} from '#/themes';
import {useLook} from './Surface';

export function Backdrop() {
  return (
    <LinearGradient
      colors={useLook().gradient}
      locations={GRADIENT_STOPS}
      start={{x: 0.1, y: 0}}
      end={{x: 0.9, y: 1}}
      style={StyleSheet.absoluteFill}
    />
  );
}
