import type {CatalogueData} from '@wellness/core';

/** Metro runs a module when it is first required, so start-up never touches this one. */
export function readCatalogueFile(): Promise<CatalogueData> {
  return Promise.resolve(
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('@wellness/core/src/foods/packed/catalogue.json') as CatalogueData,
  );
}
