import type {ReceivedEstimate} from './estimateReply';
import {
  foodItem,
  measureCount,
  servingItem,
  USUAL_COUNTS,
  withCount,
  withTyped,
  type PlateItem,
  type ShowNumber,
} from './plateItem';

/** A place on the plate: the food in it, and what else that food might be. */
export interface PlateSpot {
  item: PlateItem;
  alternatives: PlateItem[];
}

export const spotFor = (item: PlateItem): PlateSpot => ({
  item,
  alternatives: [],
});

export function estimatedPlate(
  estimate: ReceivedEstimate,
  show: ShowNumber,
): PlateSpot[] {
  const [
    main = servingItem({...estimate, source: 'photo', fdcId: null}, show),
    ...sides
  ] = estimate.items.map(food => foodItem(food, show));
  const alternatives = estimate.alternatives.map(food => foodItem(food, show));
  return [{item: main, alternatives}, ...sides.map(spotFor)];
}

/** "Half of it" stays half of the new food, and any other amount keeps its weight. */
function withAmountOf(
  item: PlateItem,
  before: PlateItem,
  show: ShowNumber,
): PlateItem {
  const count = measureCount(before);
  if (count === 0 || item.measures.length === 0) return item;
  return before.measureIndex === 0 && USUAL_COUNTS.includes(count)
    ? withCount({...item, measureIndex: 0}, count, show)
    : withTyped(item, 'grams', before.typed.grams, show);
}

/** The food that gives way becomes an alternative, with its corrections, so nothing typed is lost. */
export function withFoodSwapped(
  {item: before, alternatives}: PlateSpot,
  chosen: PlateItem,
  show: ShowNumber,
): PlateSpot {
  if (chosen === before) return {item: before, alternatives};
  return {
    item: withAmountOf(chosen, before, show),
    alternatives: alternatives.includes(chosen)
      ? alternatives.map(other => (other === chosen ? before : other))
      : [before, ...alternatives],
  };
}
