import {useCallback, useLayoutEffect, useRef} from 'react';

/** One function that always calls the latest `handler`, so that a keystroke need not redraw what holds it. */
export function useSteady<Args extends unknown[]>(
  handler: (...args: Args) => void,
) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
