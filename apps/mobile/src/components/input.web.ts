import type {KeyboardEvent, MouseEvent} from 'react';
import type * as Native from './input';
import {tapGuard} from './tapGuard';

const placeOf = ({detail, clientX, clientY, timeStamp}: MouseEvent) =>
  detail ? {x: clientX, y: clientY, at: timeStamp} : null;

export const tapOf = placeOf as unknown as typeof Native.tapOf;

// react-native-web answers Space on buttons alone.
export const pressesWithoutTouch: typeof Native.pressesWithoutTouch = (
  role,
  press,
): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (
      event.key !== ' ' ||
      role === 'button' ||
      event.target !== event.currentTarget
    )
      return;
    event.preventDefault();
    if (!event.repeat) press();
  },
});

export const ECHO_SHIELD = {
  onMouseDown(event: MouseEvent) {
    const tap = placeOf(event);
    if (tap && tapGuard.isEcho(tap)) event.preventDefault();
  },
} as typeof Native.ECHO_SHIELD;
