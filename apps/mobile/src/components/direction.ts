import type {TextStyle, ViewStyle} from 'react-native';

export type Direction = 'ltr' | 'rtl';
export interface DirectionProps<Style> {
  style: Style;
  dir?: Direction;
}

export const viewDirection = (
  direction: Direction,
): DirectionProps<ViewStyle> => ({style: {direction}});

// On phones "left" means the start of the line, whichever way the layout runs.
export const textDirection = (
  direction: Direction,
): DirectionProps<TextStyle> => ({
  style: {textAlign: 'left', writingDirection: direction},
});
