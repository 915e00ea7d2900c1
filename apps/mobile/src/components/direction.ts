import type {ReactNode} from 'react';
import type {TextStyle, ViewStyle} from 'react-native';
import {isolated, type Direction} from '#/i18n/ownDirection';

export type {Direction};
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

/** Words that run against the line that they stand in. */
export const setApart: (words: string, direction: Direction) => ReactNode =
  isolated;
