import {addDays, weightHistory, weightTrend, type Day} from '@wellness/core';
import {useMemo} from 'react';
import {useDiary, useMonthsRead} from '#/hooks/diary';
import {useProfileVersions} from '#/hooks/profile';
import {useVersionsForTrend} from '#/hooks/weight';

/** The trend from `from` on. Months that are not read yet join it when they are. */
export function useTrend(from: Day, today: Day) {
  // After a flight west, the latest weigh-in may be dated tomorrow.
  const to = addDays(today, 1);
  const {versions} = useVersionsForTrend(from, to);
  return useMemo(() => weightTrend(versions, from, to), [versions, from, to]);
}

/** Newest first. It reads back a month at a time, until it knows whether there are more than `count`. */
export function useLatestWeighIns(count: number) {
  const unread = useDiary(({head, logs}) =>
    head.profileMonths.findLast(month => !logs[month]),
  );
  const known = weightHistory(useProfileVersions()).filter(
    ({date}) => !unread || date > unread,
  );
  const hasEarlier = known.length > count;
  useMonthsRead(unread && !hasEarlier ? [unread] : []);
  return {weighIns: known.slice(-count).reverse(), hasEarlier};
}
