import type {Day} from '../days';
import {roundTo, type Range} from '../numbers';
import {targetOn, type TargetFacts} from './targetOn';

export const MACROS = ['proteinG', 'carbsG', 'fatG'] as const;
type Macro = (typeof MACROS)[number];

// Inside the Institute of Medicine's ranges: 10–35%, 45–65% and 20–35%.
const ENERGY_SHARE = {proteinG: 0.2, carbsG: 0.5, fatG: 0.3};
const PROTEIN_PERCENT = {min: 10, max: 35};
const KCAL_PER_GRAM = {proteinG: 4, carbsG: 4, fatG: 9};

/** The grams that an own protein goal may be, beside this calorie target. */
export function proteinRange(targetKcal: number): Range {
  const grams = (percent: number) =>
    (targetKcal * percent) / (100 * KCAL_PER_GRAM.proteinG);
  return {
    min: Math.ceil(grams(PROTEIN_PERCENT.min)),
    max: Math.floor(grams(PROTEIN_PERCENT.max)),
  };
}

/** An own protein goal is kept in range as the target moves. Carbohydrate and fat share the rest. */
export function macroTargetsOn(
  facts: TargetFacts,
  day: Day,
): Record<Macro, number> {
  const kcal = targetOn(facts, day);
  const {min, max} = proteinRange(kcal);
  const proteinKcal = facts.ownProteinG
    ? Math.min(max, Math.max(min, facts.ownProteinG)) * KCAL_PER_GRAM.proteinG
    : kcal * ENERGY_SHARE.proteinG;
  const ofTheRest = (macro: Macro) =>
    ((kcal - proteinKcal) * ENERGY_SHARE[macro]) / (1 - ENERGY_SHARE.proteinG);
  return {
    proteinG: roundTo(proteinKcal / KCAL_PER_GRAM.proteinG),
    carbsG: roundTo(ofTheRest('carbsG') / KCAL_PER_GRAM.carbsG),
    fatG: roundTo(ofTheRest('fatG') / KCAL_PER_GRAM.fatG),
  };
}
