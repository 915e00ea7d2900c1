import {addDays, daysBetween, type Day} from '../days';
import type {Profile} from '../records/profile';
import {profileOn} from './profileHistory';
import {isSuddenJump} from './weightDoubt';
import {
  isUnderweight,
  lossConcerns,
  unadvisedConcern,
  type CareFacts,
} from './weightLossCare';
import {recentChange, weightTrend, type TrendPoint} from './weightTrend';

/** The stretch that the weight card shows and speaks of: thirteen weeks. */
export const WEIGHT_STORY_DAYS = 91;

const FAST_LOSS = {sharePerWeek: 0.01, days: 20};
const STEADY = {kgPerWeek: 0.1, withinKg: 0.5};
const LEAST_DAYS = 14;
const RECENT_DAYS = 28;

/** For how many days weight has been falling by over 1% a week, or 0. */
function fastLossDays(points: readonly TrendPoint[]): number {
  const change = recentChange(points, FAST_LOSS.days);
  return change && -change.sharePerWeek > FAST_LOSS.sharePerWeek
    ? change.days
    : 0;
}

/** False under 18, under BMI 18.5, when the goal is not "lose", and while losing over 1% a week. */
export function mayOfferLess(versions: readonly Profile[], day: Day): boolean {
  const profile = profileOn(versions, day);
  return (
    profile?.goal === 'lose' &&
    lossConcerns(profile, day).length === 0 &&
    !fastLossDays(weightTrend(versions, addDays(day, -2 * RECENT_DAYS), day))
  );
}

/** Why `goalKg` cannot be this person's goal weight, as a code that the app translates. */
export function goalWeightFault(
  {goal, weightKg, heightCm}: CareFacts,
  goalKg: number,
) {
  if (goal === 'gain') return goalKg > weightKg ? null : 'goal_not_higher';
  if (goalKg < weightKg)
    return isUnderweight(goalKg, heightCm) ? 'goal_too_low' : null;
  return goal === 'lose' ? 'goal_not_lower' : null;
}

/** The goal weight to show. One that care would not accept now is held back. */
export function goalWeightOn(facts: CareFacts, day: Day): number | null {
  const {goal, goalWeightKg, weightKg, heightCm} = facts;
  if (!goalWeightKg) return null;
  const heldBack =
    goal !== 'gain' &&
    goalWeightKg < weightKg &&
    (isUnderweight(goalWeightKg, heightCm) || unadvisedConcern(facts, day));
  return heldBack ? null : goalWeightKg;
}

/** Trend and scale agree that the goal is reached, so "maintain" can be offered. */
function hasReachedGoal(
  facts: CareFacts,
  {trendKg, weightKg}: TrendPoint,
  day: Day,
): boolean {
  const goalKg = goalWeightOn(facts, day);
  if (goalKg === null || facts.goal === 'maintain') return false;
  // After gaining, maintaining means less food.
  if (facts.goal === 'gain' && lossConcerns(facts, day).length > 0)
    return false;
  const direction = facts.goal === 'lose' ? -1 : 1;
  // What rounds to the goal on screen has reached it.
  return [trendKg, weightKg].every(kg => (goalKg - kg) * direction < 0.05);
}

function endsInAJump(points: readonly TrendPoint[]): boolean {
  const [before, last] = [points.at(-2), points.at(-1)!];
  return (
    before !== undefined &&
    [before.weightKg, before.trendKg].every(kg =>
      isSuddenJump(kg, last.weightKg, daysBetween(before.date, last.date)),
    )
  );
}

export type WeightStory =
  | {kind: 'early' | 'paused' | 'jumped' | 'tooFast' | 'reached'}
  | {kind: 'down' | 'up'; since: Day; kgPerWeek: number}
  | {kind: 'steady'; since: Day; weeks: number; afterLoss: boolean};

/** The one thing to say about `points`, of which there is at least one. */
export function weightStory(
  points: readonly TrendPoint[],
  facts: CareFacts,
  day: Day,
): WeightStory {
  const last = points.at(-1)!;
  if (daysBetween(last.date, day) > RECENT_DAYS) return {kind: 'paused'};
  if (endsInAJump(points)) return {kind: 'jumped'};
  if (fastLossDays(points) >= FAST_LOSS.days) return {kind: 'tooFast'};
  if (hasReachedGoal(facts, last, day)) return {kind: 'reached'};
  const change = recentChange(points, RECENT_DAYS);
  if (!change || change.days < LEAST_DAYS) return {kind: 'early'};

  if (Math.abs(change.kgPerWeek) >= STEADY.kgPerWeek)
    return {
      kind: change.kgPerWeek < 0 ? 'down' : 'up',
      since: addDays(last.date, -change.days),
      kgPerWeek: Math.abs(change.kgPerWeek),
    };
  const before = points.findLastIndex(
    ({trendKg}) => Math.abs(trendKg - last.trendKg) > STEADY.withinKg,
  );
  const days = Math.max(
    change.days,
    daysBetween(points[before + 1]!.date, last.date),
  );
  return {
    kind: 'steady',
    since: addDays(last.date, -days),
    weeks: Math.round(days / 7),
    afterLoss:
      facts.goal === 'lose' &&
      points[0]!.trendKg - last.trendKg > 2 * STEADY.withinKg,
  };
}
