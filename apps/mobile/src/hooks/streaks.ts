import {HABITS, streakOf, WEEK_DAYS, type Streak} from '@wellness/core';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useHabitCalendar} from './diary';
import {useToday} from './today';

export function useStreaks(): Streak[] {
  const calendar = useHabitCalendar();
  const today = useToday();
  return useMemo(
    () => HABITS.map(habit => streakOf(calendar, habit, today)),
    [calendar, today],
  );
}

/** What stands beside a streak. An empty week goes unmentioned. */
export function useStreakNotes() {
  const {t} = useTranslation('progress');
  return ({best, recent}: Streak) => [
    ...(recent > 0
      ? [t('streaks.recent', {done: recent, total: WEEK_DAYS})]
      : []),
    t('streaks.best', {days: t('days', {count: best})}),
  ];
}
