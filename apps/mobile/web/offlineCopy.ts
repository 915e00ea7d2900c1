// Browsers offer service workers only over HTTPS and on localhost.
const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;

// A request that reaches the old worker as it stops can hold the switch up for minutes.
// The old release then runs once more, on files that it has loaded by then.
const LONGEST_SWITCH_MS = 1000;

/**
 * A new release that has been downloaded waits for the next start, so that it never takes
 * over under an open form. Resolves to true when the page is about to reload into it.
 */
export async function switchToNewRelease(): Promise<boolean> {
  const waiting = (await workers?.getRegistration())?.waiting;
  if (!waiting) return false;
  waiting.postMessage({type: 'SKIP_WAITING'});
  const hasSwitched = await new Promise<boolean>(resolve => {
    waiting.onstatechange = () => resolve(true);
    setTimeout(resolve, LONGEST_SWITCH_MS, false);
  });
  if (hasSwitched) location.reload();
  return hasSwitched;
}

/** Offline it fails, and the next start tries again. */
export const keepOfflineCopy = () =>
  workers?.register('/sw.js').catch(() => {});
