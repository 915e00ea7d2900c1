import {buildReport, type Day, type Report} from '@wellness/core';
import {useDeferredValue, useMemo} from 'react';
import {useDayLogs} from './diary';
import {useProfileVersions} from './profile';

/** Null until the range's months are read. It follows a moment behind, so no tap waits for a chart. */
export function useReport(from: Day, to: Day): Report | null {
  const logs = useDeferredValue(useDayLogs(from, to), null);
  const profiles = useProfileVersions();
  return useMemo(() => logs && buildReport(logs, profiles), [logs, profiles]);
}
