import {roundTo, sum, type Range} from '../numbers';
import {
  CLOSE_CHOICE_ODDS,
  type EstimatedChoice,
  type EstimatedItem,
  type ReceivedEstimate,
} from './estimateReply';
import {lastServingOf} from './picked';
import {pickedSpot, spotFor, type FoodHabits, type PlateSpot} from './plate';
import {
  servingItem,
  withWeight,
  type CheckedItem,
  type PlateItem,
} from './plateItem';
import {weightOf, type TypedAmount} from './typedAmount';

/** A usual amount is worth offering when the photo's is this share of it away. */
const CLEARLY_OTHER = 0.15;

/** Among the choices that are close to the first, foods that the user logs lead, then dishes of their country. */
function byHabit(
  choices: readonly EstimatedChoice[],
  {recent, catalogue, country}: FoodHabits,
): EstimatedChoice[] {
  const best = choices[0]!.chance;
  function standing(choice: EstimatedChoice) {
    if (!best || (choice.chance ?? 0) < CLOSE_CHOICE_ODDS * best) return 0;
    if (lastServingOf(choice, recent)) return 2;
    return catalogue?.isLocal(choice.id, country) ? 1 : 0;
  }
  return [...choices].sort((a, b) => standing(b) - standing(a));
}

const picturedItem = (
  food: EstimatedChoice,
  habits: FoodHabits,
): PlateItem => ({
  ...withWeight(pickedSpot(food, habits).item, food.grams),
  source: 'photo',
});

/** A photo's foods as rows to check, and those that one tap would add. */
export function photoPlate(
  estimate: ReceivedEstimate,
  habits: FoodHabits,
): {spots: PlateSpot[]; maybe: PlateSpot[]} {
  const taken = new Set(estimate.items.map(({id}) => id));

  function spotOf(seen: EstimatedItem): PlateSpot {
    const free = seen.alternatives.filter(({id}) => !id || !taken.has(id));
    const choices = byHabit([seen, ...free], habits);
    taken.add(choices[0]!.id);
    const [item, ...alternatives] = choices.map(food =>
      picturedItem(food, habits),
    );
    const {at, wholeGrams: grams} = seen;
    return {
      item: item!,
      alternatives,
      pictured: true,
      at,
      whole: grams ? {grams, servingGrams: choices[0]!.grams} : undefined,
      doubt: seen.unsure || choices[0] !== seen ? 'unsure' : undefined,
    };
  }

  if (estimate.items.length === 0) {
    const item = servingItem({...estimate, source: 'photo', fdcId: null});
    return {spots: [{...spotFor(item), pictured: true}], maybe: []};
  }
  return {
    spots: estimate.items.map(spotOf),
    maybe: estimate.maybe.map(seen => ({...spotOf(seen), doubt: undefined})),
  };
}

/**
 * The photo's range, after the user's corrections. A food whose weight or calories
 * were typed, or that was added by name, no longer widens it. Null once none does.
 */
export function likelyRange(
  {kcal, kcalLow, kcalHigh}: ReceivedEstimate,
  foods: readonly (PlateSpot & CheckedItem)[],
): Range | null {
  if (kcalLow === null || kcalHigh === null || kcal === 0) return null;
  const kcalOf = (some: typeof foods) =>
    sum(some.map(({serving}) => serving?.kcal ?? 0));
  const judged = kcalOf(
    foods.filter(
      ({pictured, item}) =>
        pictured &&
        item.own.kcal === undefined &&
        item.amount.typed === undefined,
    ),
  );
  const end = (sent: number) =>
    roundTo((kcalOf(foods) + judged * (sent / kcal - 1)) / 10) * 10;
  const range = {min: end(kcalLow), max: end(kcalHigh)};
  return range.min < range.max ? range : null;
}

/** What the user had of a pictured food last time, while the photo's amount stands and is clearly another. */
export function usualOffer(
  {item, pictured, measured}: PlateSpot,
  {recent}: FoodHabits,
): TypedAmount | null {
  const {foodId: id, per100g} = item;
  if (!pictured || measured || !id || !per100g) return null;
  const last = lastServingOf({...item, id, per100g, portions: []}, recent);
  const usual = last && servingItem(last);
  if (!usual?.per100g) return null;
  const apart = weightOf(item.amount) / weightOf(usual.amount) - 1;
  return Math.abs(apart) > CLEARLY_OTHER ? usual.amount : null;
}
