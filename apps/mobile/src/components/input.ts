import type {
  GestureResponderEvent,
  PressableProps,
  Role,
  ViewProps,
} from 'react-native';
import {tapGuard, type Tap} from './tapGuard';

/** Null for a press by keyboard or screen reader, which has no place. */
export function tapOf({
  nativeEvent,
}: Partial<GestureResponderEvent> = {}): Tap | null {
  return nativeEvent?.pageX === undefined
    ? null
    : {x: nativeEvent.pageX, y: nativeEvent.pageY, at: nativeEvent.timestamp};
}

/** Without it, VoiceOver presses by making up a touch. */
export const pressesWithoutTouch = (
  _role: Role,
  press: () => void,
): PressableProps => ({
  onAccessibilityTap: press,
});

/** Keeps a second tap from opening a field or closing the keyboard. */
export const ECHO_SHIELD: ViewProps = {
  onStartShouldSetResponderCapture(event) {
    const tap = tapOf(event);
    return tap !== null && tapGuard.isEcho(tap) && !tapGuard.admit(tap);
  },
};
