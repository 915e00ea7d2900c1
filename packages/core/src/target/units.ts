import {roundTo} from '../numbers';

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export const HEIGHT_UNITS = ['cm', 'ft'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type HeightUnit = (typeof HEIGHT_UNITS)[number];

export interface BodyUnits {
  weightUnit: WeightUnit;
  heightUnit: HeightUnit;
}

const KG_IN = {kg: 1, lb: 0.45359237};
const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

// The United States with its territories, Canada, Liberia and Myanmar.
const POUND_REGIONS = 'US AS GU MP PR VI CA LR MM'.split(' ');

export function bodyUnitsIn(region: string): BodyUnits {
  return POUND_REGIONS.includes(region)
    ? {weightUnit: 'lb', heightUnit: 'ft'}
    : {weightUnit: 'kg', heightUnit: 'cm'};
}

/** To the gram, so that pounds read back as they were typed. */
export const toKg = (amount: number, unit: WeightUnit) =>
  roundTo(amount * KG_IN[unit], 3);

export const fromKg = (kg: number, unit: WeightUnit) => kg / KG_IN[unit];

export const toCm = (feet: number, inches: number) =>
  roundTo((feet * INCHES_PER_FOOT + inches) * CM_PER_INCH, 2);

/** To the half inch. */
export function feetAndInches(cm: number) {
  const inches = roundTo((2 * cm) / CM_PER_INCH) / 2;
  return {
    feet: Math.floor(inches / INCHES_PER_FOOT),
    inches: inches % INCHES_PER_FOOT,
  };
}
