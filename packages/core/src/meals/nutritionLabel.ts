import {PER_100G_RANGES, type Nutrients} from '../foods';
import {numberWithin, roundTo, typedNumber, type Range} from '../numbers';
import {MEAL_RANGES} from '../records/meals';
import {manualItem, type PlateItem} from './plateItem';
import {typedAmount, type TypedAmount} from './typedAmount';

export const LABEL_BASES = ['100g', 'serving'] as const;
export const ENERGY_UNITS = ['kcal', 'kJ'] as const;
const IN_ONE_KCAL = {kcal: 1, kJ: 4.184};

export type LabelField = keyof Nutrients | 'servingGrams';

/** A nutrition label as it is being copied. `kcal` holds the energy, in `energyUnit`. */
export interface TypedLabel extends Record<LabelField, string> {
  per: (typeof LABEL_BASES)[number];
  energyUnit: (typeof ENERGY_UNITS)[number];
}

export interface NutritionLabel {
  per100g: Nutrients;
  servingGrams: number | null;
}

export interface CheckedLabel {
  label: NutritionLabel | null;
  problems: Partial<Record<LabelField, {code: string; range: Range}>>;
}

export const EMPTY_LABEL: TypedLabel = {
  per: '100g',
  energyUnit: 'kcal',
  servingGrams: '',
  kcal: '',
  proteinG: '',
  carbsG: '',
  fatG: '',
};

export function typedLabel(
  {per100g, servingGrams}: NutritionLabel,
  show: (value: number) => string,
  per: TypedLabel['per'] = '100g',
): TypedLabel {
  const grams = per === 'serving' ? servingGrams : null;
  const figure = (nutrient: keyof Nutrients) =>
    show(roundTo((per100g[nutrient] * (grams ?? 100)) / 100, 1));
  return {
    per: grams ? 'serving' : '100g',
    energyUnit: 'kcal',
    servingGrams: servingGrams ? show(servingGrams) : '',
    kcal: figure('kcal'),
    proteinG: figure('proteinG'),
    carbsG: figure('carbsG'),
    fatG: figure('fatG'),
  };
}

export function checkLabel(typed: TypedLabel): CheckedLabel {
  const problems: CheckedLabel['problems'] = {};
  function read(field: LabelField, range: Range, needed: boolean) {
    const {data, error} = typedNumber(numberWithin(range)).safeParse(
      typed[field],
    );
    const code = error?.issues[0]!.message;
    if (code && (needed || code !== 'required'))
      problems[field] = {code, range};
    return data ?? null;
  }

  const perServing = typed.per === 'serving';
  const servingGrams = read('servingGrams', MEAL_RANGES.grams, perServing);
  // Until the serving is weighed, no figure is too large for it.
  const grams = perServing ? (servingGrams ?? MEAL_RANGES.grams.max) : 100;
  function in100g(field: keyof Nutrients, {max}: Range, unit = 1) {
    const printed = (unit * grams) / 100;
    const range = {min: 0, max: roundTo(max * printed, 1)};
    const figure = read(field, range, field === 'kcal') ?? 0;
    return Math.min(max, roundTo(figure / printed, 3));
  }

  const per100g = {
    kcal: in100g('kcal', PER_100G_RANGES.kcal, IN_ONE_KCAL[typed.energyUnit]),
    proteinG: in100g('proteinG', PER_100G_RANGES.macro),
    carbsG: in100g('carbsG', PER_100G_RANGES.macro),
    fatG: in100g('fatG', PER_100G_RANGES.macro),
  };
  const sound = Object.keys(problems).length === 0;
  return {label: sound ? {per100g, servingGrams} : null, problems};
}

/** What a label says so far. Until an amount is chosen, it is one serving, or else 100 g. */
export function labelItem(
  name: string,
  typed: TypedLabel,
  chosen?: TypedAmount,
): PlateItem {
  const grams = typedNumber(numberWithin(MEAL_RANGES.grams)).safeParse(
    typed.servingGrams,
  ).data;
  const portions = grams ? [{unit: 'serving', grams}] : [];
  const amount = typedAmount({portions}, chosen);
  return {
    ...manualItem(name),
    per100g: checkLabel(typed).label?.per100g ?? null,
    portions,
    amount: chosen?.unit === amount.unit ? {...chosen, ...amount} : amount,
  };
}
