import type {Day} from '../days';
import {roundTo} from '../numbers';
import {ADULT_AGE, ageOn} from './age';
import {formulaParts, type BodyFacts} from './calorieTarget';

export const LOSS_CONCERNS = ['growing', 'underweight'] as const;
type LossConcern = (typeof LOSS_CONCERNS)[number];

const UNDERWEIGHT_BMI = 18.5;

export interface CareFacts extends BodyFacts {
  /** The day from which these facts hold, when they are a version of the profile. */
  date?: Day;
  ownKcal?: number | null;
  goalWeightKg?: number | null;
  lossAdvisedFor?: LossConcern | null;
  /** A minor's advice was confirmed while underweight. The first release did not ask. */
  adviceCoversLowWeight?: boolean | null;
}

export const bodyMassIndex = (weightKg: number, heightCm: number) =>
  roundTo(weightKg / (heightCm / 100) ** 2, 4);

export const isUnderweight = (weightKg: number, heightCm: number) =>
  bodyMassIndex(weightKg, heightCm) < UNDERWEIGHT_BMI;

export const lowestHealthyKg = (heightCm: number) =>
  UNDERWEIGHT_BMI * (heightCm / 100) ** 2;

/** Why this person should lose weight only on a doctor's or dietitian's advice. */
export function lossConcerns(
  {birthDate, heightCm, weightKg, date}: CareFacts,
  day: Day,
): LossConcern[] {
  // Days before the first version borrow it, and are judged as it was.
  const age = ageOn(birthDate, date && date > day ? date : day);
  return LOSS_CONCERNS.filter(concern =>
    concern === 'growing' ? age < ADULT_AGE : isUnderweight(weightKg, heightCm),
  );
}

/** The first release let a minor's advice cover whatever followed, and those days keep their targets. */
export const hasOpenEndedAdvice = (facts: CareFacts) =>
  facts.lossAdvisedFor === 'growing' &&
  facts.adviceCoversLowWeight === undefined;

/** The concern that no confirmed advice covers. A change in the concerns asks again. */
export function unadvisedConcern(
  facts: CareFacts,
  day: Day,
): LossConcern | null {
  const [first, second] = lossConcerns(facts, day);
  if (!first || hasOpenEndedAdvice(facts)) return null;
  const covered =
    facts.lossAdvisedFor === first && (!second || facts.adviceCoversLowWeight);
  return covered ? null : (second ?? first);
}

/** The changes that take back each choice aimed at losing weight. */
export function backToMaintaining(facts: CareFacts, day: Day) {
  const {goal, ownKcal, goalWeightKg, weightKg} = facts;
  return {
    ...(goal === 'lose' && {goal: 'maintain' as const}),
    ...((ownKcal ?? Infinity) < formulaParts(facts, day).maintenance && {
      ownKcal: null,
    }),
    ...(goal !== 'gain' &&
      (goalWeightKg ?? Infinity) < weightKg && {goalWeightKg: null}),
  };
}

const aimsToLose = (facts: CareFacts, day: Day) =>
  Object.keys(backToMaintaining(facts, day)).length > 0;

/** What must be asked about before this person's aim to lose weight takes effect. */
export function adviceNeeded(facts: CareFacts, day: Day): LossConcern | null {
  return aimsToLose(facts, day) ? unadvisedConcern(facts, day) : null;
}

/** The changes that record advice for the concerns that hold on `day`. */
export function confirmedAdvice(facts: CareFacts, day: Day) {
  const concerns = lossConcerns(facts, day);
  return {
    lossAdvisedFor: concerns[0] ?? null,
    adviceCoversLowWeight: concerns.includes('underweight'),
  };
}

/** The changes by which advice lapses with its concern or its aim, so that crossing the line again asks again. */
export function lapsedAdvice(facts: CareFacts, day: Day) {
  if (!facts.lossAdvisedFor) return {};
  const concerns = aimsToLose(facts, day) ? lossConcerns(facts, day) : [];
  const recovered =
    facts.adviceCoversLowWeight && !concerns.includes('underweight');
  return {
    ...(!concerns.includes(facts.lossAdvisedFor) && {lossAdvisedFor: null}),
    ...((recovered || hasOpenEndedAdvice(facts)) && {
      adviceCoversLowWeight: false,
    }),
  };
}
