import type {CatalogueData} from '@wellness/core';
import address from '@wellness/core/src/foods/packed/catalogue.json?url';

const AFTER_START_UP_MS = 1000;

let downloaded: Promise<Blob> | undefined;

async function download(): Promise<Blob> {
  try {
    const response = await fetch(address);
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    return await response.blob();
  } catch (error) {
    downloaded = undefined;
    throw error;
  }
}

const downloadOnce = () => (downloaded ??= download());

// A phone has the file from its install. A browser fetches it ahead, unread, or a first search offline would fail.
setTimeout(() => void downloadOnce().catch(() => {}), AFTER_START_UP_MS);

export async function readCatalogueFile(): Promise<CatalogueData> {
  return (await new Response(await downloadOnce()).json()) as CatalogueData;
}
