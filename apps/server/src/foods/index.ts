import {LIMITS, localeSchema, type FoodSearchReply} from '@wellness/core';
import {Router, type Request} from 'express';
import {z} from 'zod';
import {HttpError} from '../http/errors';
import {parseInput} from '../http/input';
import {presentFood} from './catalogue';
import {loadFoodIndex} from './search';
import {createUsdaSearch, type UsdaOptions} from './usda/client';
import {joinUsda, usdaQuery} from './usda/join';

const CATALOGUE_RESULTS = 20;

const searchSchema = z.object({
  query: z.string().trim(),
  locale: localeSchema.default('en'),
});

interface FoodOptions extends UsdaOptions {
  /** Called before each look-up that the cache cannot answer. */
  mayAskUsda: (request: Request) => Promise<boolean>;
}

export function foodRoutes(options: FoodOptions): Router {
  const index = loadFoodIndex();
  const searchUsda = createUsdaSearch(options);

  return Router().get('/foods/search', async (request, response) => {
    const {query, locale} = parseInput(searchSchema, request.query);
    if (query.length > LIMITS.queryLength) {
      throw new HttpError(
        400,
        'query_too_long',
        `The limit for a query is ${LIMITS.queryLength} characters.`,
      );
    }
    const found = index.search(query, CATALOGUE_RESULTS);
    const english = searchUsda && usdaQuery(query, found[0]);
    const usda = english
      ? await searchUsda(english, () => options.mayAskUsda(request))
      : [];
    const ours = found.map(food => presentFood(food, locale));
    response.json({
      foods: joinUsda(ours, usda ?? [], locale),
      usdaUnavailable: usda === null,
    } satisfies FoodSearchReply);
  });
}
