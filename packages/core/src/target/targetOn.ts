import type {Day} from '../days';
import {sum} from '../numbers';
import {
  formulaParts,
  GOAL_KCAL,
  KCAL_PER_KG,
  MINIMUM_TARGET_KCAL,
} from './calorieTarget';
import {lossConcerns, unadvisedConcern, type CareFacts} from './weightLossCare';

export interface TargetFacts extends CareFacts {
  /** Half of the goal's usual change. */
  gentleGoal?: boolean | null;
  ownProteinG?: number | null;
  /** What accepted check-ins have added to the formula, in all. */
  checkInKcal?: number | null;
}

export interface TargetLine {
  name:
    | 'resting'
    | 'activity'
    | 'goal'
    | 'gentle'
    | 'checkIn'
    | 'own'
    | 'care'
    | 'floor';
  kcal: number;
}

const GENTLE_SHARE = 0.5;
const DAYS_A_MONTH = 30;

/** A check-in's cut holds only for someone who could be offered it. */
export function checkInKcalOn(facts: TargetFacts, day: Day): number {
  const kcal = facts.checkInKcal ?? 0;
  const holds =
    kcal >= 0 ||
    (facts.goal === 'lose' && lossConcerns(facts, day).length === 0);
  return holds ? kcal : 0;
}

const totalOf = (lines: TargetLine[]) => sum(lines.map(({kcal}) => kcal));

/**
 * Whole-number lines that add up to the target. Care and the floor come last,
 * so they hold whichever phone, merge or correction the facts came from.
 */
export function targetLines(facts: TargetFacts, day: Day): TargetLine[] {
  const {resting, maintenance, goal} = formulaParts(facts, day);
  const lines: TargetLine[] = [
    {name: 'resting', kcal: resting},
    {name: 'activity', kcal: maintenance - resting},
    {name: 'goal', kcal: goal},
  ];
  function add(name: TargetLine['name'], kcal: number) {
    if (kcal !== 0) lines.push({name, kcal});
  }
  const shortOf = (least: number) => Math.max(0, least - totalOf(lines));

  if (facts.gentleGoal) add('gentle', goal * (GENTLE_SHARE - 1));
  if (facts.ownKcal)
    lines.push({name: 'own', kcal: facts.ownKcal - totalOf(lines)});
  else add('checkIn', checkInKcalOn(facts, day));
  if (unadvisedConcern(facts, day)) add('care', shortOf(maintenance));
  add('floor', shortOf(MINIMUM_TARGET_KCAL));
  return lines;
}

/** The calorie target that holds on `day`. Everything that shows or stores one uses this. */
export function targetOn(facts: TargetFacts, day: Day): number {
  return totalOf(targetLines(facts, day));
}

/** About how far the formula's target moves weight in a month. The floor can slow a loss, or stop it. */
export function monthlyChangeKg(facts: TargetFacts, day: Day): number {
  const target = targetOn({...facts, ownKcal: null, checkInKcal: null}, day);
  const towardsGoal =
    (target - formulaParts(facts, day).maintenance) *
    Math.sign(GOAL_KCAL[facts.goal]);
  return (Math.max(0, towardsGoal) * DAYS_A_MONTH) / KCAL_PER_KG;
}
