import {roundTo} from '../numbers';

export const MACROS = ['proteinG', 'carbsG', 'fatG'] as const;
type Macro = (typeof MACROS)[number];

// Inside the Institute of Medicine's ranges: 10–35%, 45–65% and 20–35%.
const ENERGY_SHARE = {proteinG: 0.2, carbsG: 0.5, fatG: 0.3};
const KCAL_PER_GRAM = {proteinG: 4, carbsG: 4, fatG: 9};

export function macroTarget(macro: Macro, targetKcal: number): number {
  return roundTo((targetKcal * ENERGY_SHARE[macro]) / KCAL_PER_GRAM[macro]);
}
