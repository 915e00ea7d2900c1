// Browsers offer service workers only over HTTPS and on localhost.
const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;

/**
 * A new release that has been downloaded waits for the next start, so that it never takes
 * over under an open form. Resolves to true when the page is about to reload into it.
 */
export async function switchToNewRelease(): Promise<boolean> {
  const waiting = (await workers?.getRegistration())?.waiting;
  if (!waiting) return false;
  waiting.onstatechange = () => location.reload();
  waiting.postMessage({type: 'SKIP_WAITING'});
  return true;
}

/** Offline it fails, and the next start tries again. */
export const keepOfflineCopy = () =>
  workers?.register('/sw.js').catch(() => {});
