import {useQuery} from '@tanstack/react-query';
import {FoodCatalogue} from '@wellness/core';
import {readCatalogueFile} from '#/lib/catalogueFile';

/** Loads on first use. Undefined until then, and in a browser that has not yet been able to fetch it. */
export function useCatalogue(): FoodCatalogue | undefined {
  return useQuery({
    queryKey: ['foods', 'catalogue'],
    queryFn: async () => new FoodCatalogue(await readCatalogueFile()),
    networkMode: 'offlineFirst',
    retry: true,
    staleTime: Infinity,
    gcTime: Infinity,
  }).data;
}
