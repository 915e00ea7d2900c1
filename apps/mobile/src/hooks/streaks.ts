import {HABITS, streakOf, WEEK_DAYS, type Streak} from '@wellness/core';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useHabitCalendar} from './diary';
import {useFormats} from './language';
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
export function useStreakNote() {
  const {t} = useTranslation(['progress', 'common']);
  const formats = useFormats();
  return ({current, best, recent}: Streak) => {
    if (best === 0) return t('streaks.notYet');
    if ([current, best, recent].every(days => days === 1))
      return t('streaks.begun');
    const bestRun = t('streaks.best', {days: t('common:days', {count: best})});
    const lately = t('streaks.recent', {done: recent, total: WEEK_DAYS});
    return recent > 0 ? formats.list([bestRun, lately]) : bestRun;
  };
}
