import {GRAMS, type FoodCatalogue} from '../foods';
import {isSame} from '../records/fingerprint';
import type {Meal, Serving} from '../records/meals';
import type {PhotoPlace} from './estimateReply';
import {presetServing, type Picked} from './picked';
import {
  checkItem,
  itemGrams,
  servingItem,
  withAmount,
  withFoodKnown,
  withWeight,
  type PlateItem,
} from './plateItem';

/** A place on the plate: the food in it, and what else is known of it. */
export interface PlateSpot {
  item: PlateItem;
  /** What else the food might be. */
  alternatives: PlateItem[];
  /** The saved meal that it came from. */
  meal?: Meal;
  /** Its weight was judged from a photo. */
  pictured?: boolean;
  at?: PhotoPlace | null;
  /** All of a shared tray, of which `item` is one person's part. */
  whole?: {grams: number; servingGrams: number};
  /** The photo left it in doubt, or it is typed text that names no food. */
  doubt?: 'unsure' | 'unknown';
  /** The user has said how much it was. */
  measured?: boolean;
  /** A removed food keeps its place, so that it can be put back as it was. */
  removed?: boolean;
}

export const spotFor = (item: PlateItem): PlateSpot => ({
  item,
  alternatives: [],
});

export const savedSpot = (meal: Meal): PlateSpot => ({
  ...spotFor(servingItem(meal)),
  meal,
  measured: true,
});

/** What the phone knows of how its user eats. None of it goes with a photo. */
export interface FoodHabits {
  /** The latest first. */
  recent: readonly Serving[];
  catalogue?: FoodCatalogue;
  country: string;
}

export function pickedSpot(
  picked: Picked,
  {recent, catalogue}: FoodHabits,
): PlateSpot {
  const item = servingItem(presetServing(picked, recent, catalogue));
  return 'portions' in picked
    ? {...spotFor(withFoodKnown(item, picked)), measured: !!picked.amount}
    : spotFor(item);
}

function weighingAs(before: PlateItem, item: PlateItem): PlateItem {
  const grams = itemGrams(before);
  if (!grams || !item.per100g) return item;
  const {amount} = before;
  return amount.unit === GRAMS
    ? withAmount(item, amount)
    : withWeight(item, grams);
}

/**
 * The new food takes the old one's weight, unless it came with an amount: one that was typed with it, or
 * the photo's while the user has set none. The old food becomes an alternative, so nothing typed is lost.
 */
export function withFoodSwapped(
  spot: PlateSpot,
  {item: chosen, measured}: Pick<PlateSpot, 'item' | 'measured'>,
): PlateSpot {
  const {item: before, alternatives} = spot;
  const offered = alternatives.includes(chosen);
  const others = spot.doubt === 'unknown' ? [] : [before, ...alternatives];
  return {
    ...spot,
    doubt: undefined,
    measured: measured || spot.measured,
    item:
      measured || (offered && !spot.measured)
        ? chosen
        : weighingAs(before, chosen),
    alternatives: others.filter(
      other => other !== chosen && other.name && other.name !== chosen.name,
    ),
  };
}

/** A meal whose food, amount and figures are as they opened keeps those fields exactly, so that saving it edits nothing. */
export function keptIfUnchanged(
  meal: Meal,
  opened: PlateItem,
  serving: Serving,
): Serving {
  const {name} = serving;
  return isSame(checkItem({...opened, name}).serving, serving)
    ? {...meal, name}
    : serving;
}
