import {z} from 'zod';
import {loadFoodCatalogue} from '../../apps/server/src/foods/catalogue';
import {searchCatalogue} from '../../apps/server/src/foods/search';
import {readTable} from '../../apps/server/src/foods/table';

/** Runs a file of queries. `rank` is the first right food's place from 1, or 0 past the third. */
export function scoreSearch(path: string) {
  const ids = loadFoodCatalogue().map(food => food.id);
  const schema = z.object({
    query: z.string(),
    // Empty for a food that the catalogue lacks, which counts as a miss.
    right: z
      .string()
      .transform(text => text.split(' ').filter(Boolean))
      .pipe(z.array(z.enum(ids, 'no food has this id'))),
  });
  return readTable(path, schema).map(({query, right}) => {
    const found = searchCatalogue(query, 3).map(food => food.id);
    return {query, found, rank: found.findIndex(id => right.includes(id)) + 1};
  });
}
