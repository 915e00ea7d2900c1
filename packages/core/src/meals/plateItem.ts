import {z} from 'zod';
import {nutrientsFor, type Food, type Nutrients} from '../foods';
import {plainDigits, roundTo, typedNumber} from '../numbers';
import {servingSchema, type Serving} from '../records/meals';

const NUTRIENTS = ['kcal', 'proteinG', 'carbsG', 'fatG'] as const;
const NO_NUTRIENTS: Nutrients = {kcal: 0, proteinG: 0, carbsG: 0, fatG: 0};

export const USUAL_COUNTS = [0.25, 0.5, 1, 1.5, 2];

export type ItemField = 'name' | 'grams' | keyof Nutrients;
/** Writes a number as the reader would type it. */
export type ShowNumber = (value: number) => string;

/** A household portion or, without a name, the amount that was pictured or logged. */
interface Measure {
  name?: string;
  grams: number;
}

/** One food while it is being edited. */
export interface PlateItem extends Pick<Serving, 'source' | 'fdcId'> {
  /** What the fields show, which is exactly what is saved. */
  typed: Record<ItemField, string>;
  /** The figures that follow the weight. */
  per100g: Partial<Nutrients>;
  /** Empty when the weight is only a note, which rescales nothing. */
  measures: Measure[];
  measureIndex: number;
  /** True while every figure is still the catalogue's. */
  fromCatalogue: boolean;
}

const rules = servingSchema.shape;
const typedGrams = typedNumber(rules.grams.unwrap().unwrap());
const typedFigure = typedNumber(z.number().nonnegative());
const unweighedForm = z.object({
  name: rules.name,
  kcal: typedNumber(rules.kcal),
  proteinG: typedNumber(rules.proteinG, 0),
  carbsG: typedNumber(rules.carbsG, 0),
  fatG: typedNumber(rules.fatG, 0),
});
const weighedForm = unweighedForm.extend({grams: typedGrams});

export interface CheckedItem {
  serving: Serving | null;
  /** A rule's code for each field that breaks one. */
  problems: Partial<Record<ItemField, string>>;
}

export function checkItem(item: PlateItem): CheckedItem {
  const {typed, source, fdcId} = item;
  const weighed = item.measures.length > 0 || plainDigits(typed.grams).trim();
  const {data, error} = (weighed ? weighedForm : unweighedForm).safeParse(
    typed,
  );
  return {
    serving: data ? {grams: null, ...data, source, fdcId} : null,
    problems: Object.fromEntries(
      error?.issues.map(({path, message}) => [String(path[0]), message]) ?? [],
    ),
  };
}

const weightOf = ({typed}: PlateItem) => typedGrams.safeParse(typed.grams).data;

function rescaled(item: PlateItem, show: ShowNumber): PlateItem {
  const grams = weightOf(item);
  if (grams === undefined) return item;
  const figures = nutrientsFor({...NO_NUTRIENTS, ...item.per100g}, grams);
  const typed = {...item.typed};
  for (const nutrient of NUTRIENTS) {
    if (nutrient in item.per100g) typed[nutrient] = show(figures[nutrient]);
  }
  return {...item, typed};
}

/** From now on the typed figure is the one that scales. With no weight to go by, it stays as typed. */
function corrected(item: PlateItem, nutrient: keyof Nutrients): PlateItem {
  const {[nutrient]: _replaced, ...others} = item.per100g;
  const figure = typedFigure.safeParse(item.typed[nutrient]).data;
  const grams = item.measures.length > 0 && weightOf(item);
  const per100g =
    figure !== undefined && grams
      ? {...others, [nutrient]: (100 * figure) / grams}
      : others;
  return {...item, per100g, fromCatalogue: false};
}

export function withTyped(
  item: PlateItem,
  field: ItemField,
  text: string,
  show: ShowNumber,
): PlateItem {
  const next = {...item, typed: {...item.typed, [field]: text}};
  if (field === 'name') return next;
  return field === 'grams' ? rescaled(next, show) : corrected(next, field);
}

/** How many of the chosen measure the weight makes. Zero while there is no weight. */
export function measureCount(item: PlateItem): number {
  const measure = item.measures[item.measureIndex];
  return measure ? roundTo((weightOf(item) ?? 0) / measure.grams, 2) : 0;
}

export function withCount(
  item: PlateItem,
  count: number,
  show: ShowNumber,
): PlateItem {
  const measure = item.measures[item.measureIndex];
  return measure
    ? withTyped(item, 'grams', show(count * measure.grams), show)
    : item;
}

/** Two slices become two loaves, but 137 g becomes one loaf. */
export function withMeasure(
  item: PlateItem,
  measureIndex: number,
  show: ShowNumber,
): PlateItem {
  const count = measureCount(item);
  return withCount(
    {...item, measureIndex},
    USUAL_COUNTS.includes(count) ? count : 1,
    show,
  );
}

export function manualItem(name = ''): PlateItem {
  return {
    typed: {name, grams: '', kcal: '', proteinG: '', carbsG: '', fatG: ''},
    source: 'manual',
    fdcId: null,
    per100g: {},
    measures: [],
    measureIndex: 0,
    fromCatalogue: false,
  };
}

/** Starts at the usual serving or, for a food that a photo weighed, at that weight. */
export function foodItem(
  food: Omit<Food, 'id'> & {grams?: number},
  show: ShowNumber,
): PlateItem {
  const {name, fdcId, per100g, portions, grams} = food;
  const weight = grams ?? portions[0]?.grams ?? 100;
  const first = portions.find(portion => portion.grams === weight) ?? {
    grams: weight,
  };
  const item: PlateItem = {
    ...manualItem(name),
    source: grams ? 'photo' : 'search',
    fdcId,
    per100g,
    measures: [first, ...portions.filter(portion => portion !== first)],
    fromCatalogue: true,
  };
  return withCount(item, 1, show);
}

export function servingItem(serving: Serving, show: ShowNumber): PlateItem {
  const {name, source, fdcId, grams} = serving;
  let item = {...manualItem(name), source, fdcId};
  if (grams) item = withCount({...item, measures: [{grams}]}, 1, show);
  for (const nutrient of NUTRIENTS) {
    item = withTyped(item, nutrient, show(serving[nutrient]), show);
  }
  return item;
}
