import {z} from 'zod';
import {
  GRAMS,
  nutrientsFor,
  type Cooking,
  type Food,
  type Nutrients,
  type UnitWeight,
} from '../foods';
import {plainDigits, roundTo, typedNumber} from '../numbers';
import {servingSchema, type Serving} from '../records/meals';
import {amountOf} from './picked';
import {foodBehind, unexplained, type Nutrient} from './remembered';
import {
  amountProblem,
  amountWeighing,
  inGrams,
  weightOf,
  type TypedAmount,
} from './typedAmount';

export type Figure = Nutrient | 'grams';
type OwnFigures = Partial<Record<Figure, string | number>>;

/** One food while it is being edited. */
export interface PlateItem
  extends
    Pick<Serving, 'name' | 'source' | 'fdcId'>,
    Pick<Food, 'approximates'> {
  foodId: string | null;
  cooking: Cooking | null;
  /** Null for a meal entered by hand, which is counted in servings and whose weight is only a note. */
  per100g: Nutrients | null;
  /** A first-release meal's `per100g` is only as exact as its rounded figures for this weight. */
  deducedAtGrams?: number;
  portions: readonly UnitWeight[];
  amount: TypedAmount;
  /** The user's own figures, which stand in place of the food's. */
  own: OwnFigures;
  /** The weight that they were given for. */
  ownGrams: number;
}

const servings = (count: number) => ({count, unit: 'serving', unitGrams: 100});

export function manualItem(name = ''): PlateItem {
  return {
    name,
    source: 'manual',
    fdcId: null,
    foodId: null,
    cooking: null,
    per100g: null,
    portions: [],
    amount: servings(1),
    own: {},
    ownGrams: 100,
  };
}

/** This meal's eggs keep their size when the user looks at another unit and comes back. */
function sizedBy(
  {unit, unitGrams: grams}: TypedAmount,
  portions: readonly UnitWeight[],
) {
  if (unit === GRAMS) return portions;
  return portions.some(portion => portion.unit === unit)
    ? portions.map(portion => (portion.unit === unit ? {unit, grams} : portion))
    : [{unit, grams}, ...portions];
}

/** A meal as it was saved. */
export function servingItem(serving: Serving): PlateItem {
  const {name, source, fdcId, grams, kcal, proteinG, carbsG, fatG} = serving;
  const item = {...manualItem(name), source, fdcId};
  const chosen = amountOf(serving);
  const food = foodBehind(serving);
  if (!food || !grams) {
    return {
      ...item,
      amount: {...servings(1), ...(chosen?.unit !== GRAMS && chosen)},
      own: {kcal, proteinG, carbsG, fatG, grams: grams ?? ''},
    };
  }
  const amount =
    chosen && chosen.unit !== GRAMS
      ? {...chosen, unitGrams: grams / chosen.count}
      : inGrams(grams);
  return {
    ...item,
    foodId: serving.foodId || null,
    cooking: serving.cooking ?? null,
    per100g: food.per100g,
    deducedAtGrams: serving.per100g ? undefined : grams,
    portions: sizedBy(amount, []),
    amount,
    own: Object.fromEntries(food.typed.map(each => [each, serving[each]])),
    ownGrams: grams,
  };
}

/** A saved meal gains its food's other units. One that forgot its food takes this one, if it explains the figures. */
export function withFoodKnown(item: PlateItem, food: Food): PlateItem {
  if (!item.per100g) return item;
  const {id, per100g, approximates} = food;
  const more = food.portions.filter(
    ({unit}) => !item.portions.some(portion => portion.unit === unit),
  );
  const known = {...item, approximates, portions: [...item.portions, ...more]};
  if (item.foodId) return known;
  const grams = item.deducedAtGrams;
  if (!grams) return item;
  const figures = nutrientsFor(item.per100g, grams);
  return figures.kcal === nutrientsFor(per100g, grams).kcal &&
    unexplained(figures, per100g, grams).length === 0
    ? {...known, foodId: id, per100g}
    : item;
}

/** What the fields show, which is exactly what is saved. */
export function shownFigures(
  {per100g, amount, own}: PlateItem,
  show: (value: number) => string,
): Record<Figure, string> {
  const grams = weightOf(amount);
  const figures: OwnFigures = {
    ...(per100g && {...nutrientsFor(per100g, grams), grams}),
    ...own,
  };
  const text = (figure: Figure, value = figures[figure] ?? '') =>
    typeof value === 'number' ? show(roundTo(value, 2)) : value;
  return {
    kcal: text('kcal'),
    proteinG: text('proteinG'),
    carbsG: text('carbsG'),
    fatG: text('fatG'),
    grams: text('grams'),
  };
}

const rules = servingSchema.shape;
const unweighedForm = z.object({
  name: rules.name,
  kcal: typedNumber(rules.kcal),
  proteinG: typedNumber(rules.proteinG, 0),
  carbsG: typedNumber(rules.carbsG, 0),
  fatG: typedNumber(rules.fatG, 0),
});
const typedGrams = typedNumber(rules.grams.unwrap().unwrap());
const weighedForm = unweighedForm.extend({grams: typedGrams});

export const itemGrams = (item: PlateItem) =>
  typedGrams.safeParse(shownFigures(item, String).grams).data;

export interface CheckedItem {
  serving: Serving | null;
  /** A rule's code for each field that breaks one. */
  problems: Partial<Record<Figure | 'name', string>>;
}

function whatToRemember({foodId, per100g, cooking, ...item}: PlateItem) {
  const {count, unit} = item.amount;
  const amount = {count, unit};
  if (!per100g) return count === 1 ? {} : {amount};
  const unitGrams = rules.unitGrams.safeParse(weightOf(item.amount) / count);
  return {foodId, per100g, cooking, amount, unitGrams: unitGrams.data};
}

export function checkItem(item: PlateItem): CheckedItem {
  const {name, source, fdcId} = item;
  const typed = {name, ...shownFigures(item, String)};
  const form = plainDigits(typed.grams).trim() ? weighedForm : unweighedForm;
  const {data, error} = form.safeParse(typed);
  const problems = Object.fromEntries(
    error?.issues.map(({path, message}) => [String(path[0]), message]) ?? [],
  );
  if (!data || amountProblem(item.amount)) return {serving: null, problems};
  const eaten = {grams: null, ...data, source, fdcId};
  return {serving: {...eaten, ...whatToRemember(item)}, problems};
}

export function withFigure(
  item: PlateItem,
  figure: Figure,
  text: string,
): PlateItem {
  const own = {...item.own, [figure]: text};
  return {...item, own, ownGrams: weightOf(item.amount)};
}

const typedFigure = typedNumber(z.number().nonnegative());

function mapOwn(
  own: OwnFigures,
  change: (value: number, figure: string) => number,
): OwnFigures {
  return Object.fromEntries(
    Object.entries(own).map(([figure, given]) => {
      const value =
        typeof given === 'number' ? given : typedFigure.safeParse(given).data;
      return [figure, value === undefined ? given : change(value, figure)];
    }),
  );
}

/** A food's typed figures stay as typed. More servings of a hand entry can only mean more of its figures. */
export function withAmount(item: PlateItem, amount: TypedAmount): PlateItem {
  const times = amount.count / item.amount.count;
  return item.per100g
    ? {...item, amount, portions: sizedBy(amount, item.portions)}
    : {...item, amount, own: mapOwn(item.own, value => value * times)};
}

export const withWeight = (item: PlateItem, grams: number) =>
  withAmount(item, amountWeighing(item, grams));

/** The typed figures brought to the present amount, to be offered. Null while there is nothing to offer. */
export function withOwnScaled(item: PlateItem): PlateItem | null {
  const grams = weightOf(item.amount);
  if (!item.per100g || grams === item.ownGrams) return null;
  const own = mapOwn(item.own, (value, figure) =>
    roundTo((value * grams) / item.ownGrams, figure === 'kcal' ? 0 : 1),
  );
  return Object.values(own).some(value => typeof value === 'number' && value)
    ? {...item, own, ownGrams: grams}
    : null;
}
