import type {Day} from '../days';
import type {ProfileFacts} from '../records/profile';
import {lapsedAdvice} from './weightLossCare';
import {goalWeightFault} from './weightStory';

export type ProfileChanges = Partial<ProfileFacts>;

/** The fields of `edited` that differ from what was `shown`. */
export function changedFacts(
  shown: ProfileChanges,
  edited: ProfileChanges,
): ProfileChanges {
  return Object.fromEntries(
    Object.entries(edited).filter(
      ([field, value]) => value !== shown[field as keyof ProfileFacts],
    ),
  );
}

/** `changes` with what they outdate: advice, and the goal weight and cut of an earlier goal. */
export function withOutdatedCleared(
  current: ProfileFacts | undefined,
  changes: ProfileChanges,
  day: Day,
): ProfileChanges {
  const facts = {...current, ...changes} as ProfileFacts;
  const {goal, goalWeightKg, checkInKcal} = facts;
  const cleared: ProfileChanges = {};
  if (goal !== current?.goal) {
    if ((checkInKcal ?? 0) < 0) cleared.checkInKcal = null;
    if (goalWeightKg && goalWeightFault(facts, goalWeightKg))
      cleared.goalWeightKg = null;
  }
  return {...changes, ...cleared, ...lapsedAdvice({...facts, ...cleared}, day)};
}
