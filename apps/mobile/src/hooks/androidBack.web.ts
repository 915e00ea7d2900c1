import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import type * as Native from './androidBack';

interface Watcher {
  onclose: () => void;
  destroy(): void;
}
declare const CloseWatcher: (new () => Watcher) | undefined;

// Escape would close a watcher too, and a modal already answers it.
const leaveEscapeAlone = (event: KeyboardEvent) =>
  void (event.key === 'Escape' && event.preventDefault());

/** Android's browsers give Back to the newest close watcher before they leave the page. */
export const useAndroidBack: typeof Native.useAndroidBack = onBack => {
  const isTaken = useIsFocused() && onBack !== null;
  const goBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isTaken || typeof CloseWatcher === 'undefined') return;
    let watcher: Watcher;
    const watch = () => {
      watcher = new CloseWatcher();
      // A watcher answers only once.
      watcher.onclose = () => {
        watch();
        goBack();
      };
    };
    watch();
    const listening = new AbortController();
    const {signal} = listening;
    addEventListener('keydown', leaveEscapeAlone, {capture: true, signal});
    return () => {
      watcher.destroy();
      listening.abort();
    };
  }, [isTaken]);
};
