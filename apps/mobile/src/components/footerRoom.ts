import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, useSyncExternalStore} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** A form and the page laid over it are in view together, each with a footer. */
const heights = new Set<{height: number}>();
const listeners = new Set<() => void>();

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

const announce = () => listeners.forEach(listener => listener());
const tallest = () => Math.max(0, ...[...heights].map(({height}) => height));

/** How much of the screen's foot is taken by controls that nothing may cover. */
export const useFooterRoom = () => useSyncExternalStore(subscribe, tallest);

/** Returns the `onLayout` of a footer, which keeps its room while its screen is in front. */
export function useKeepFooterRoom() {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      const footer = {height};
      heights.add(footer);
      announce();
      return () => {
        heights.delete(footer);
        announce();
      };
    }, [height]),
  );
  return (event: LayoutChangeEvent) =>
    setHeight(event.nativeEvent.layout.height);
}
