import type {Day} from '../days';
import {roundTo} from '../numbers';
import {ADULT_AGE, ageOn} from './age';
import type {BodyFacts} from './calorieTarget';

export const LOSS_CONCERNS = ['growing', 'underweight'] as const;
export type LossConcern = (typeof LOSS_CONCERNS)[number];

const UNDERWEIGHT_BMI = 18.5;

/** Why this person should lose weight only on a doctor's or dietitian's advice. */
export function lossConcern(
  body: Pick<BodyFacts, 'birthDate' | 'heightCm' | 'weightKg'>,
  day: Day,
): LossConcern | null {
  if (ageOn(body.birthDate, day) < ADULT_AGE) return 'growing';
  const bmi = roundTo(body.weightKg / (body.heightCm / 100) ** 2, 4);
  return bmi < UNDERWEIGHT_BMI ? 'underweight' : null;
}

/**
 * "Lose" becomes "maintain" unless advice was confirmed for the concern that
 * holds now. Advice lapses with its concern, so crossing the line again asks again.
 */
export function withLossCare<
  Body extends BodyFacts & {lossAdvisedFor: LossConcern | null},
>(body: Body, day: Day): Body {
  const concern = body.goal === 'lose' ? lossConcern(body, day) : null;
  if (concern === null) return {...body, lossAdvisedFor: null};
  return body.lossAdvisedFor === concern
    ? body
    : {...body, goal: 'maintain', lossAdvisedFor: null};
}
