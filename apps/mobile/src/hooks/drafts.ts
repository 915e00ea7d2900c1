import {useEffect, useMemo, useState} from 'react';
import {storedValue} from '#/lib/storage';
import {reportFailedSave} from '#/session/failedSave';

/** A half-finished form that survives the app closing. `restored` is undefined while it is read. */
export function useStoredDraft<Draft>(name: string) {
  const stored = useMemo(() => storedValue<Draft>(`draft/${name}`), [name]);
  const [restored, setRestored] = useState<Draft | null>();
  useEffect(() => {
    stored.read().then(setRestored, () => setRestored(null));
  }, [stored]);
  return useMemo(
    () => ({
      restored,
      keep: (draft: Draft) => void stored.write(draft).catch(reportFailedSave),
      discard: () => void stored.remove().catch(reportFailedSave),
    }),
    [restored, stored],
  );
}
