import {GRAMS, type CookedAs, type Cooking, type CookingOffer} from '../foods';
import type {PlateItem} from './plateItem';
import {weightOf, type TypedAmount} from './typedAmount';

/** The catalogue's choices for a food, in the user's language. */
export type Kitchen = (
  foodId: string,
  servingGrams?: number,
) => CookingOffer | undefined;

const cupOf = ({unit, unitGrams}: TypedAmount) =>
  unit === GRAMS ? undefined : unitGrams;

export const howCooked = ({
  cooking,
  amount,
}: PlateItem): CookedAs | undefined =>
  cooking === null ? undefined : {cooking, servingGrams: cupOf(amount)};

/** A dish's spoons of oil are counted in all that was eaten, and a drink's sugar in one cup. */
export function cookingOffer(
  {foodId, amount}: PlateItem,
  kitchen: Kitchen,
): CookingOffer | undefined {
  if (!foodId) return undefined;
  const offer = kitchen(foodId, weightOf(amount));
  return typeof offer?.usual === 'number'
    ? kitchen(foodId, cupOf(amount))
    : offer;
}

export function withCooking(
  item: PlateItem,
  cooking: Cooking | null,
  kitchen: Kitchen,
): PlateItem {
  if (cooking === null) return item;
  const choices = cookingOffer(item, kitchen)?.choices ?? [];
  const chosen = choices.find(choice => choice.cooking === cooking);
  if (!chosen) return item;
  const renamed = !choices.some(({name}) => name === item.name);
  const name = renamed ? item.name : chosen.name;
  return {...item, name, cooking, per100g: chosen.per100g};
}
