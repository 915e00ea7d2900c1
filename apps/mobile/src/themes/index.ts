import {useColorScheme} from 'react-native';
import palettes from './palettes.json';

export type Tone = keyof typeof palettes.light.colors;

export const GRADIENT_STOPS = [0.05, 0.25, 0.6, 1];

export const MACRO_TONES = {
  proteinG: 'olive',
  carbsG: 'ochre',
  fatG: 'clay',
} as const;

/** Follows the system's light or dark setting. */
export function usePalette() {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
