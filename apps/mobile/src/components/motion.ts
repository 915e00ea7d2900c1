import {css, useReducedMotion} from 'react-native-reanimated';

export const MOTION_MS = 200;

const timing = {
  animationDuration: MOTION_MS,
  animationTimingFunction: 'ease-out',
} as const;

const ENTRANCES = css.create({
  fade: {...timing, animationName: {from: {opacity: 0}}},
  slide: {...timing, animationName: {from: {transform: [{translateY: 320}]}}},
});

/** Styles for an `Animated.View` as it appears. None for someone who has asked for less motion. */
export const useEntrances = () => (useReducedMotion() ? undefined : ENTRANCES);
