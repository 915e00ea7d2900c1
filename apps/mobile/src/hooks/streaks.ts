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

/** What stands beside a streak: only what its length does not already say. */
export function useStreakNote() {
  const {t} = useTranslation(['progress', 'common']);
  const formats = useFormats();
  return ({current, best, recent}: Streak) => {
    if (best === 0) return t('streaks.notYet');
    const notes = [
      best > current &&
        t('streaks.best', {days: t('common:days', {count: best})}),
      recent > current && t('streaks.recent', {done: recent, total: WEEK_DAYS}),
    ].filter(note => note !== false);
    if (notes.length > 0) return formats.list(notes);
    return t(current === 1 ? 'streaks.begun' : 'streaks.longestYet');
  };
}
