import {
  LIMITS,
  localeSchema,
  type FoodFinder,
  type FoodSearchReply,
  type Searcher,
} from '@wellness/core';
import {Router, type Request} from 'express';
import {LRUCache} from 'lru-cache';
import {z} from 'zod';
import {HttpError} from '../http/errors';
import {parseInput} from '../http/input';
import {openCatalogue} from './catalogue';
import {createUsdaSearch, type UsdaOptions} from './usda/client';
import {joinUsda, usdaQuery} from './usda/join';

const searchSchema = z.object({
  query: z.string().trim(),
  locale: localeSchema.default('en'),
  region: z
    .string()
    .regex(/^([a-z]{2})?$/i, 'give a two-letter country, such as EG')
    .optional(),
});

interface FoodOptions extends UsdaOptions {
  /** Called before each look-up that the cache cannot answer. */
  mayAskUsda: (request: Request) => Promise<boolean>;
}

export function foodRoutes(options: FoodOptions): Router {
  const catalogue = openCatalogue();
  const searchUsda = createUsdaSearch(options);
  // A finder remembers the words that it has read.
  const finders = new LRUCache<string, FoodFinder, Searcher>({
    max: 20,
    memoMethod: (_key, _stale, {context}) => catalogue.finder(context),
  });

  return Router().get('/foods/search', async (request, response) => {
    const {query, locale, region} = parseInput(searchSchema, request.query);
    if (query.length > LIMITS.queryLength) {
      throw new HttpError(
        400,
        'query_too_long',
        `The limit for a query is ${LIMITS.queryLength} characters.`,
      );
    }
    const finder = finders.memo(`${locale} ${region}`, {
      context: {locale, region},
    });
    const {foods, plate, unknown} = finder.search(query);
    // USDA wants every word in one food's name, so a meal would spend a look-up on nothing.
    const isMeal = plate.filter(food => food.stated).length > 1;
    const english =
      searchUsda &&
      !isMeal &&
      usdaQuery(
        finder.wordsOf(query).join(' '),
        foods[0] && catalogue.entry(foods[0].id),
      );
    const usda = english
      ? await searchUsda(english, () => options.mayAskUsda(request))
      : [];
    const reply: FoodSearchReply = {
      foods: joinUsda(foods, usda ?? [], locale),
      plate,
      unknown,
      usdaUnavailable: usda === null,
    };
    // json() would hash each reply for an ETag, which nobody may store.
    response.type('json').end(JSON.stringify(reply));
  });
}
