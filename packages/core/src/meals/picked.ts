import {
  gramsOf,
  nutrientsFor,
  type Amount,
  type Cooking,
  type Food,
  type FoodCatalogue,
} from '../foods';
import {nameWhenCooked} from '../foods/cookingOffer';
import type {Serving} from '../records';
import {
  amountWeighing,
  typedAmount,
  weightOf,
  type TypedAmount,
} from './typedAmount';

/** A food from search, with whatever the user's words said about it. */
export interface PickedFood extends Food {
  amount?: Amount;
  cooking?: Cooking;
}

/** What was once entered by hand is picked as it was logged. */
export type Picked = PickedFood | Serving;

/** The amount as it was chosen. Null once an older app has changed the weight under it. */
export function amountOf({amount, unitGrams, grams}: Serving): Amount | null {
  return amount && (!unitGrams || weightOf({...amount, unitGrams}) === grams)
    ? amount
    : null;
}

/** A stand-in goes into the diary with the brand that it stands for. */
export const diaryName = ({name, approximates}: Food) =>
  approximates ? `${name} (${approximates})` : name;

/** The first release saved a food's name, and no id. */
export function lastServingOf<Logged extends Serving>(
  food: Food,
  latestFirst: readonly Logged[],
): Logged | undefined {
  return latestFirst.find(({foodId, source, name}) =>
    foodId ? foodId === food.id : source !== 'manual' && name === food.name,
  );
}

function amountAsIn(last: Serving | undefined, food: Food): TypedAmount {
  const amount = last && amountOf(last);
  if (amount && gramsOf(food, amount)) return typedAmount(food, amount);
  return last?.grams ? amountWeighing(food, last.grams) : typedAmount(food);
}

/** Whatever the user did not say about amount and cooking is as it was last time. */
export function presetServing(
  picked: Picked,
  latestFirst: readonly Serving[],
  catalogue?: FoodCatalogue,
): Serving {
  if (!('portions' in picked)) return picked;
  const last = lastServingOf(picked, latestFirst);
  const chosen = picked.amount
    ? typedAmount(picked, picked.amount)
    : amountAsIn(last, picked);
  const food = cookedAs(last?.cooking, picked, chosen, catalogue);
  const {unitGrams, ...amount} = chosen;
  const grams = weightOf(chosen);
  return {
    name: diaryName(food),
    ...nutrientsFor(food.per100g, grams),
    source: 'search',
    fdcId: food.fdcId,
    foodId: food.id,
    per100g: food.per100g,
    cooking: food.cooking,
    grams,
    amount,
    unitGrams,
  };
}

function cookedAs(
  cooking: Serving['cooking'],
  food: PickedFood,
  {unitGrams}: TypedAmount,
  catalogue?: FoodCatalogue,
): PickedFood {
  if (food.cooking !== undefined || cooking === undefined || cooking === null)
    return food;
  const entry = catalogue?.entry(food.id);
  // Spoons of sugar go into one glass, and a gram is no glass.
  const variation =
    entry && catalogue?.variation(entry, unitGrams > 1 ? unitGrams : undefined);
  if (!variation) return food;
  return {
    ...food,
    cooking,
    name: nameWhenCooked(food.name, cooking, variation),
    per100g: variation.per100g(cooking),
  };
}
