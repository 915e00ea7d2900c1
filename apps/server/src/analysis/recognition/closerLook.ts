import {indexOfMax, weightedSum} from '../model/vectors';
import type {Box} from '../photo';
import {rescored, type Find} from './finds';
import {
  boxAround,
  islands,
  NEAR,
  patchAt,
  placeOf,
  solid,
  uncrop,
  union,
  WHOLE_GRID,
  within,
} from './grid';
import type {Layout} from './layout';
import type {Sight} from './sight';
import {SMALLEST_DISH} from './split';

/** Of the frame's area. */
const SMALL_MEAL = 0.55;
/** Beside the largest heap of food, a smaller one is a speck. */
const LEAST_HEAP_SHARE = 0.1;
const MOST_PLATE_FOOD_LEAD = 2;
const DISHES_ON_A_TABLE = 3;
/** How much a close-up counts: all of it, and the dish's own patches. */
const CLOSE_UP = {whole: 0.3, region: 0.35};

/** The box around all the food and its plates, if that is only a small part of the frame. */
export function smallMeal(sight: Sight, layout: Layout): Box | undefined {
  const [largest, ...others] = islands(layout.food);
  if (!largest) return undefined;
  const least = Math.max(SMALLEST_DISH, LEAST_HEAP_SHARE * largest.length);
  const food = union(largest, ...others.filter(heap => heap.length >= least));
  const plate = layout.plate.filter(
    patch => sight.patches[patch]!.foodLead < MOST_PLATE_FOOD_LEAD,
  );
  const plates = islands(union(food, solid(union(food, plate), 0.5))).filter(
    island => within(island, food).length > 0,
  );
  const meal = union(...plates, ...food.map(patch => NEAR[patch]!));
  const box = boxAround(meal, 0.5, 6);
  return box.width * box.height <= SMALL_MEAL ? box : undefined;
}

/** On a table of several dishes, the one that its name fits least. */
export function faintestDish(
  finds: Find[],
  {food}: Layout,
): {find: Find; box: Box} | undefined {
  const dishes = finds.filter(find => find.region.length >= SMALLEST_DISH);
  const heaps = islands(food).filter(heap => heap.length >= SMALLEST_DISH);
  if (Math.min(dishes.length, heaps.length) < DISHES_ON_A_TABLE)
    return undefined;
  const find =
    dishes[indexOfMax(dishes.map(({scores, label}) => -scores[label]!))]!;
  return {find, box: boxAround(islands(find.region)[0]!, 0.5, 5)};
}

/** Names a find again, with a close-up of its box. */
export async function renamed(
  find: Find,
  box: Box,
  closeUp: Sight,
): Promise<Find> {
  const [own] = await closeUp.read([
    WHOLE_GRID.filter(patch =>
      find.region.includes(patchAt(uncrop(placeOf(patch), box))),
    ),
  ]);
  const scores = weightedSum(
    [find.scores, closeUp.whole.foods, own!.foods, find.seen.foods],
    [1, CLOSE_UP.whole, CLOSE_UP.region, -CLOSE_UP.whole - CLOSE_UP.region],
  );
  return rescored(find, scores, closeUp.labels.foods);
}
