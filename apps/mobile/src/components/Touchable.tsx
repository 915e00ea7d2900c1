import {createContext, useContext, useId} from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
} from 'react-native';
import {pressesWithoutTouch, tapOf} from './input';
import {tapGuard} from './tapGuard';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress?: () => unknown;
  /** Each of several quick taps counts, as on − and +. */
  repeats?: boolean;
}

/** In a browser the end of a swipe is also a click. */
export const SwipingContext = createContext({current: false});

export function unlessEcho(press: () => unknown, repeating?: string) {
  return (event: GestureResponderEvent) => {
    const tap = tapOf(event);
    if (!tap || tapGuard.admit(tap, repeating)) press();
  };
}

/** Anything that can be tapped: thumb-sized, announced as a button, and dimmed while pressed. */
export function Touchable({
  className = '',
  role = 'button',
  onPress,
  repeats,
  ...rest
}: TouchableProps) {
  const id = useId();
  const swiping = useContext(SwipingContext);
  function press() {
    if (!rest.disabled && !swiping.current) onPress?.();
  }
  return (
    <Pressable
      role={role}
      onPress={unlessEcho(press, repeats ? id : undefined)}
      {...pressesWithoutTouch(role, press)}
      {...rest}
      className={`min-h-11 active:opacity-70 ${className}`}
    />
  );
}
