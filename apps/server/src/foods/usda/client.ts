import type {Food} from '@wellness/core';
import {LRUCache} from 'lru-cache';
import type {Logger} from 'pino';
import {readUsdaAnswer} from './answer';

const USDA_ORIGIN = 'https://api.nal.usda.gov';
/** A search waits only so long, and a late answer still fills the cache for the next try. */
const WAIT_MS = 2000;
const TIMEOUT_MS = 8000;
const PAGE_SIZE = 15;
const FEW_RESULTS = 3;
const CACHE = {max: 2000, ttl: 24 * 3600_000};
const PAUSE_SECONDS = {afterFailure: 15, afterLimit: 900, longest: 24 * 3600};

export interface UsdaOptions {
  fdcApiKey?: string;
  fdcUrl?: string;
  log?: Logger;
}

class Refusal extends Error {
  constructor(readonly response: Response) {
    super(`HTTP ${response.status}`);
  }
}

function pauseSeconds(error: unknown): number {
  if (!(error instanceof Refusal)) return PAUSE_SECONDS.afterFailure;
  const {status, headers} = error.response;
  // One query that USDA cannot parse must not shut it off for everyone.
  if (status === 400) return 0;
  if (status !== 429) return PAUSE_SECONDS.afterFailure;
  const asked = Number(headers.get('Retry-After'));
  return asked > 0
    ? Math.min(asked, PAUSE_SECONDS.longest)
    : PAUSE_SECONDS.afterLimit;
}

/** The search resolves to null while USDA is slow, refusing or not to be asked. Without a key there is none. */
export function createUsdaSearch({fdcApiKey, fdcUrl, log}: UsdaOptions) {
  if (!fdcApiKey) return undefined;
  const headers = {'X-Api-Key': fdcApiKey};
  let pausedUntil = 0;

  async function ask(query: string, dataType: string, signal: AbortSignal) {
    const url = new URL('/fdc/v1/foods/search', fdcUrl ?? USDA_ORIGIN);
    url.search = `query=${encodeURIComponent(query)}&dataType=${dataType}&pageSize=${PAGE_SIZE}&requireAllWords=true`;
    // A redirect would carry the key to another host.
    const response = await fetch(url, {headers, signal, redirect: 'error'});
    if (response.ok) return readUsdaAnswer(await response.json());
    await response.body?.cancel();
    throw new Refusal(response);
  }

  async function lookUp(query: string): Promise<Food[] | undefined> {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    try {
      const plain = await ask(query, 'Foundation,SR Legacy', signal);
      return plain.length >= FEW_RESULTS
        ? plain
        : [...plain, ...(await ask(query, 'Branded', signal))];
    } catch (error) {
      const seconds = pauseSeconds(error);
      pausedUntil = Math.max(pausedUntil, Date.now() + seconds * 1000);
      const status = error instanceof Refusal ? error.response.status : null;
      log?.warn({status, pauseSeconds: seconds, error}, 'usda_unavailable');
      return undefined;
    }
  }

  const cache = new LRUCache<string, Food[]>({
    ...CACHE,
    fetchMethod: lookUp,
    ignoreFetchAbort: true,
    allowStaleOnFetchAbort: true,
  });
  return async (
    query: string,
    mayAsk: () => Promise<boolean>,
  ): Promise<Food[] | null> => {
    const known = cache.get(query);
    if (known) return known;
    if (Date.now() < pausedUntil || !(await mayAsk())) return null;
    const signal = AbortSignal.timeout(WAIT_MS);
    return (await cache.fetch(query, {signal})) ?? null;
  };
}
