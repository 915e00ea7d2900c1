import {plainFoodId, type FoodMatches, type TypedFood} from '@wellness/core';
import {z} from 'zod';
import {openCatalogue} from '../../apps/server/src/foods/catalogue';
import {optional} from '../../apps/server/src/foods/cells';
import {contentError, readTable} from '../../apps/server/src/foods/table';

const cell = optional(z.string());
const rowSchema = z.object({
  query: cell,
  text: cell,
  right: cell,
  pattern: cell,
  items: cell,
});

export interface Result {
  query: string;
  /** The first right food's place from 1, or 0 past the third. A plate is 1 if wholly right. */
  rank: number;
  found: string;
}

/** Items such as "rice:70-110", where a final "?" allows the food to be part of its neighbour. */
function isRightPlate(plate: TypedFood[], [item, ...rest]: string[]): boolean {
  if (item === undefined) return plate.length === 0;
  const [, pattern = '', least, most, mayLack] =
    /^(.+):([\d.]+)-([\d.]+)(\?)?$/.exec(item) ?? [];
  const fits = ({name, grams}: TypedFood) =>
    new RegExp(pattern, 'i').test(name) &&
    grams >= Number(least) &&
    grams <= Number(most);
  return (
    plate.some(
      (food, at) => fits(food) && isRightPlate(plate.toSpliced(at, 1), rest),
    ) ||
    (mayLack !== undefined && isRightPlate(plate, rest))
  );
}

function judge(
  {right, pattern, items}: z.output<typeof rowSchema>,
  {foods, plate, unknown}: FoodMatches,
) {
  if (items) {
    return {
      rank: Number(
        unknown.length === 0 && isRightPlate(plate, items.split(';')),
      ),
      found: [
        ...plate.map(food => `${food.name} ${food.grams} g`),
        ...unknown.map(part => `"${part}"?`),
      ].join(', '),
    };
  }
  const leaders = foods.slice(0, 3);
  const place = leaders.findIndex(({id, name}) =>
    pattern
      ? new RegExp(pattern, 'i').test(name)
      : right?.split(' ').includes(plainFoodId(id)),
  );
  return {rank: place + 1, found: leaders.map(food => food.id).join(', ')};
}

/** Runs a file of queries, each with the `right` ids, a `pattern` for the English name, or a plate's `items`. */
export function scoreSearch(path: string): Result[] {
  const finder = openCatalogue().finder({locale: 'en'});
  return readTable(path, rowSchema).map(row => {
    const query = row.query ?? row.text;
    if (!query) throw contentError(row, 'give a "query" or a "text"');
    return {query, ...judge(row, finder.search(query))};
  });
}
