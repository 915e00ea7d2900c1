import {useEffect} from 'react';
import type * as Native from './closeGuard';

export const useCloseGuard: typeof Native.useCloseGuard = unsaved =>
  useEffect(() => {
    if (!unsaved) return;
    const guard = new AbortController();
    addEventListener('beforeunload', event => event.preventDefault(), {
      signal: guard.signal,
    });
    return () => guard.abort();
  }, [unsaved]);
