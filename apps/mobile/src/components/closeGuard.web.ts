import {useEffect} from 'react';
import type * as Native from './closeGuard';

export const useCloseGuard: typeof Native.useCloseGuard = unsaved =>
  useEffect(() => {
    if (!unsaved) return;
    const guard = new AbortController();
    const {signal} = guard;
    addEventListener('beforeunload', event => event.preventDefault(), {signal});
    // The app replaces its own page when a newer tab takes over, which nobody may refuse.
    window.navigation?.addEventListener(
      'navigate',
      ({navigationType, destination}) => {
        if (navigationType === 'replace' && !destination.sameDocument)
          guard.abort();
      },
      {signal},
    );
    return () => guard.abort();
  }, [unsaved]);
