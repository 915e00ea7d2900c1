import {useWindowDimensions} from 'react-native';
import {useLook} from './Surface';

const ROOMY_WIDTH = {ltr: 320, rtl: 355};

/** Whether seven weekday names, or seven figures, would touch if they stood side by side. */
export function useCrampedWeek(): boolean {
  const {textScale, direction} = useLook();
  return useWindowDimensions().width < ROOMY_WIDTH[direction] * textScale;
}
