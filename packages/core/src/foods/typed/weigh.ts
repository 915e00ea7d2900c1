import {roundTo} from '../../numbers';
import {measuresOf, usualAmount, type Amount} from '../amount';
import type {FoodGroup, UnitWeight} from '../catalogueData';
import {gramsInVolume, volumeOf, type Measurable} from '../household';
import type {Nutrients} from '../nutrients';
import {GRAMS, unitOf} from '../units';
import type {Scale} from './grammar';
import type {Quantity} from './quantities';

type Weighable = Measurable & {per100g: Nutrients};

/** So many of a unit that weighs so much. */
export type Weighing = Amount & {unitGrams: number};

const WHOLES = ['one', 'medium', 'egg', 'sandwich', 'loaf', 'cob', 'bar'];
const PIECES = [
  'piece',
  'slice',
  'fillet',
  'patty',
  'skewer',
  'triangle',
  'clove',
  'stalk',
];
const PACKS = ['pack', 'can', 'pot', 'bag', 'bottle', 'bar'];

/** For a unit that a food lacks, those of its own that people mean by it. */
const MEANT_BY: Record<string, string[]> = {
  one: ['medium', 'egg', 'chicken', ...WHOLES, ...PIECES, ...PACKS],
  piece: [...PIECES, ...WHOLES],
  slice: PIECES,
  patty: ['one', 'piece', 'loaf'],
  skewer: ['piece'],
  triangle: ['slice', 'piece'],
  leaf: ['one', 'piece'],
  clove: ['slice', 'piece'],
  fillet: ['piece'],
  loaf: ['sandwich', 'one', 'piece'],
  plate: ['bowl'],
  bowl: ['plate'],
  cup: ['glass', 'teaglass'],
  glass: ['teaglass', 'cup'],
  scoop: ['measure'],
  ...Object.fromEntries(PACKS.map(unit => [unit, PACKS])),
  bottle: ['pack'],
};

const TIMES_BY_SIZE = {small: 0.75, medium: 1, large: 1.25};
const DRINK_PACK_GRAMS: Record<string, number> = {
  can: 330,
  bottle: 500,
  pack: 235,
  pot: 235,
};
const PLATE_GRAMS: Partial<Record<FoodGroup, number>> = {
  fruit: 200,
  vegetable: 200,
  grain: 250,
  legume: 220,
  meat: 200,
  fish: 200,
  dairy: 200,
  dish: 200,
};
/** Nobody fills a plate with dry oats or cheese. */
const MOST_KCAL_BY_THE_PLATE = 250;
/** "Rice 200" leaves the grams unsaid. */
const LEAST_BARE_GRAMS = 30;
/** A piece as wide as a palm, and as thick as such food is cut. */
const PALM_GRAMS: Partial<Record<FoodGroup, number>> = {
  meat: 100,
  bread: 30,
  bakery: 60,
  dairy: 60,
};
const DRAINED_CAN_GRAMS = 240;
const HANDFUL_ML = {dense: 50, light: 110};

function exactly(food: Weighable, scale: Scale, value: number): Weighing {
  const grams = {
    grams: () => value,
    // Labels give a drink's figures for 100 ml, and milk is within 3% of that.
    ml: () => (food.group === 'dairy' ? value : gramsInVolume(food, value)),
    kcal: () => (100 * value) / food.per100g.kcal,
  }[scale]();
  return {
    count: roundTo(grams, scale === 'grams' ? 1 : 0),
    unit: GRAMS,
    unitGrams: 1,
  };
}

/** What a unit weighs for a food that has nothing like it. */
function estimate(food: Weighable, unit: string): UnitWeight | undefined {
  const {group, per100g, portions} = food;
  const isDense = per100g.kcal > MOST_KCAL_BY_THE_PLATE;
  const usualGrams = portions[0]?.grams ?? 100;
  if (unit === 'plate' || unit === 'bowl') {
    return {
      unit,
      grams: Math.max(
        usualGrams,
        (group && !isDense && PLATE_GRAMS[group]) || 0,
      ),
    };
  }
  if (unit === 'handful') {
    return {
      unit,
      grams: roundTo(
        gramsInVolume(
          food,
          HANDFUL_ML[isDense && group !== 'snack' ? 'dense' : 'light'],
        ),
      ),
    };
  }
  if (unit === 'palm')
    return {unit, grams: (group && PALM_GRAMS[group]) || PALM_GRAMS.meat!};
  if (unit === 'can' && group === 'legume')
    return {unit, grams: DRAINED_CAN_GRAMS};
  if (unit === 'scoop') return volumeOf(food, 'ladle');
  const packed =
    (group === 'drink' || group === 'dairy') &&
    usualGrams > 150 &&
    DRINK_PACK_GRAMS[unit];
  return packed ? {unit, grams: packed} : volumeOf(food, unit);
}

/** The units to try, in order. */
function unitsMeant(food: Weighable, {count, unit, size}: Quantity): string[] {
  const usual = usualAmount(food).unit;
  const sized = size ? [size] : [];
  if (unit === 'spoon')
    return [size === 'small' || (!size && usual === 'tsp') ? 'tsp' : 'tbsp'];
  if (unit === 'plate' && size === 'small') return ['side', 'plate', 'bowl'];
  // A bowl of rice is smaller than a plate of it, and a glass of tea is not always the small one.
  if (unit === 'bowl' && usual === 'serving') return ['bowl', 'serving'];
  if (unit === 'glass' && usual === 'cup') return ['glass', 'cup'];
  // "حبة شواية" is a whole chicken, but "حبتين بروستد" are pieces of one.
  if (
    unit === 'one' &&
    food.portions.some(own => own.unit === 'half-chicken') &&
    Number.isInteger(count) &&
    (count! > 1 || usual === 'serving')
  )
    return ['piece', 'chicken'];
  if (unit)
    return [...(unit === 'one' ? sized : []), unit, ...(MEANT_BY[unit] ?? [])];
  if (count === undefined) return size === 'small' ? ['small', 'side'] : sized;
  if (count < 1)
    return [...sized, ...(food.group === 'meat' ? ['chicken'] : []), ...WHOLES];
  const isCountable = [...WHOLES, ...PIECES, 'pack'].includes(usual);
  return [...sized, ...(isCountable ? [usual] : []), ...WHOLES, ...PIECES];
}

/** An amount of a food in a unit of its own. With nothing said, or nothing that suits it, it is counted in usual servings. */
export function weigh(food: Weighable, quantity: Quantity = {}): Weighing {
  const {count, unit, size, exact} = quantity;
  if (exact && (exact.scale !== 'kcal' || food.per100g.kcal > 5))
    return exactly(food, exact.scale, exact.value);
  const same = unit && unit !== 'spoon' && unitOf(unit).sameAs;
  if (same)
    return weigh(food, {unit: same.unit, count: same.count * (count ?? 1)});
  const measures = measuresOf(food);
  const isWeighed = !unit && !measures.some(own => WHOLES.includes(own.unit));
  if (isWeighed && count && count >= LEAST_BARE_GRAMS)
    return exactly(food, 'grams', count);
  // "Cucumber slices" says how it was cut, and not how many.
  const wanted = unit && count === undefined ? [] : unitsMeant(food, quantity);
  const [
    measure = unit && wanted[0]
      ? estimate(food, unit === 'spoon' ? wanted[0] : unit)
      : undefined,
  ] = wanted.flatMap(each => measures.filter(own => own.unit === each));
  const {unit: counted, grams} = measure ?? measures[0]!;
  const isSized =
    !size || [size, 'side', 'egg', 'tsp', 'tbsp', 'chicken'].includes(counted);
  const times =
    (count ?? 1) *
    (measure ? 1 : usualAmount(food).count) *
    (isSized ? 1 : TIMES_BY_SIZE[size]);
  return {count: roundTo(times, 3), unit: counted, unitGrams: grams};
}
