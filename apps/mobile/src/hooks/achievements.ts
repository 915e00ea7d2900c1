import {achievementStandings, type AchievementStanding} from '@wellness/core';
import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {save, useHabitCalendar, useRecords} from './diary';
import {useToday} from './today';
import {useProgramme} from './workouts';

export function useAchievements(): AchievementStanding[] {
  const calendar = useHabitCalendar();
  const {levels} = useProgramme();
  const recorded = useRecords('achievement');
  const today = useToday();
  return useMemo(
    () => achievementStandings(calendar, levels, recorded, today),
    [calendar, levels, recorded, today],
  );
}

export function useAchievementName() {
  const {t} = useTranslation('progress');
  return ({kind, season, needed}: AchievementStanding) =>
    t(`achievements.${kind}`, {season, total: needed});
}

/** Records each achievement when it is reached, so that it outlives the entries that earned it. */
export function useAchievementAwards(): void {
  const due = useAchievements()
    .filter(({earned, earnedAt}) => earned && !earnedAt)
    .map(({code}) => code)
    .join();
  useEffect(() => {
    if (!due) return;
    const earnedAt = new Date().toISOString();
    void save(
      ...due.split(',').map(code => ({
        kind: 'achievement' as const,
        record: {id: code, code, earnedAt},
      })),
    );
  }, [due]);
}
