import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryClient} from '@tanstack/react-query';
import type {PersistQueryClientProviderProps} from '@tanstack/react-query-persist-client';
import {storage} from '#/lib/storage';

export const queryClient = new QueryClient({
  defaultOptions: {queries: {retry: false, staleTime: 60_000}},
});

/** Spread into a query whose answer should be readable offline, after a restart too. */
export const KEPT_OFFLINE = {gcTime: Infinity, meta: {keptOffline: true}};

export const persistOptions: PersistQueryClientProviderProps['persistOptions'] =
  {
    persister: createAsyncStoragePersister({storage, key: 'queries'}),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.meta?.keptOffline === true && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
