import {waterMl, type DayLog} from '../diary';
import {mean, sum} from '../numbers';
import type {Profile} from '../records';
import {profileOn} from '../target';

export const PATTERN_DAYS = 28;
export const MOOD_DAYS_FOR_PATTERNS = 14;
const DAYS_ON_EACH_SIDE = 5;
const LEAST_MOOD_GAP = 0.5;
const STANDARD_ERRORS = 2;

/** Null when the day says nothing either way. */
const HAPPENED = {
  workouts: log => log.workouts.length > 0,
  steps: (log, {stepGoal}) => (log.steps ? log.steps >= stepGoal : null),
  water: (log, {waterGoalMl}) =>
    log.water.length > 0 ? waterMl(log) >= waterGoalMl : null,
} satisfies Record<string, (log: DayLog, goals: Profile) => boolean | null>;

interface MoodPattern {
  habit: keyof typeof HAPPENED;
  days: number;
  moodWith: number;
  moodWithout: number;
}

function squaredError(moods: readonly number[]): number {
  const middle = mean(moods)!;
  const squares = sum(moods.map(mood => (mood - middle) ** 2));
  return squares / (moods.length - 1) / moods.length;
}

/** Habits on whose days the mood was higher, by more than its ordinary ups and downs would explain. */
export function moodPatterns(
  logs: readonly DayLog[],
  profiles: readonly Profile[],
): {moodDays: number; patterns: MoodPattern[]} {
  const rated = logs.flatMap(log => {
    const goals = profileOn(profiles, log.day);
    return log.mood && goals ? {log, goals, mood: log.mood} : [];
  });
  const moodDays = rated.length;
  if (moodDays < MOOD_DAYS_FOR_PATTERNS) return {moodDays, patterns: []};
  const habits = Object.keys(HAPPENED) as MoodPattern['habit'][];
  const patterns = habits.flatMap(habit => {
    const moodsWhen = (happened: boolean) =>
      rated
        .filter(({log, goals}) => HAPPENED[habit](log, goals) === happened)
        .map(({mood}) => mood);
    const [kept, others] = [moodsWhen(true), moodsWhen(false)];
    if (Math.min(kept.length, others.length) < DAYS_ON_EACH_SIDE) return [];
    const [moodWith, moodWithout] = [mean(kept)!, mean(others)!];
    const noise = Math.sqrt(squaredError(kept) + squaredError(others));
    return moodWith - moodWithout >=
      Math.max(LEAST_MOOD_GAP, STANDARD_ERRORS * noise)
      ? {habit, days: kept.length, moodWith, moodWithout}
      : [];
  });
  return {moodDays, patterns};
}
