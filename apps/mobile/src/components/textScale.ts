import {useWindowDimensions} from 'react-native';

/** How much larger than standard the reader has set text. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
