import {
  addDays,
  adviseGoal,
  goalAnswer,
  lastWholeWeek,
  moodPatterns,
  PATTERN_DAYS,
  type GoalAdvice,
  type PastWeek,
} from '@wellness/core';
import {useDayLogs, useHabitCalendar, useRecords} from './diary';
import {saveProfile, useProfileVersions} from './profile';
import {markTakenUp} from './routine';
import {useToday} from './today';

export const usePastWeek = () => lastWholeWeek(useHabitCalendar(), useToday());

export function useGoalAdvice({from, to}: PastWeek) {
  const week = useDayLogs(from, to);
  const facts = {
    today: useToday(),
    profiles: useProfileVersions(),
    fasting: useRecords('fasting'),
    dismissals: useRecords('dismissal'),
  };
  return {
    advice: week && adviseGoal({...facts, week}),
    answer: goalAnswer(facts.dismissals, to),
  };
}

export async function takeGoalAdvice({goal, proposed}: GoalAdvice) {
  if (await saveProfile({[goal]: proposed})) await markTakenUp(goal);
}

/** Null until the last few weeks have been read. */
export function useMoodPatterns() {
  const today = useToday();
  const logs = useDayLogs(addDays(today, 1 - PATTERN_DAYS), today);
  const profiles = useProfileVersions();
  return logs && moodPatterns(logs, profiles);
}
