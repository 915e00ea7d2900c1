import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import type {Day} from '@wellness/core';
import {useEffect, useState} from 'react';
import {useClock} from '#/hooks/today';
import type {TabRoutes} from '#/navigation/Tabs';

const LONGEST_VISIT_MS = 60 * 60_000;

/** A past day is let go after an hour, at midnight or by the Today tab, so that no entry lands on it by surprise. */
export function useOpenedDay(today: Day) {
  const [opened, setOpened] = useState<{day: Day; on: Day; at: number}>();
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  useEffect(
    () => navigation.addListener('tabPress', () => setOpened(undefined)),
    [navigation],
  );
  const day = useClock(now =>
    opened?.on === today && +now - opened.at < LONGEST_VISIT_MS
      ? opened.day
      : today,
  );
  return [
    day,
    (day: Day) => setOpened({day, on: today, at: Date.now()}),
  ] as const;
}
