import type {Print} from '../log';

const EVERY_MS = 1000;

/** Returns the function that counts rows. It prints a line at the start, each second and at the end. */
export function progressOf(task: string, print: Print) {
  let [done, shownAt] = [0, -Infinity];
  return (rows: number, total: number) => {
    done += rows;
    const isDue = done === total || performance.now() - shownAt >= EVERY_MS;
    if (rows === 0 || !isDue) return;
    shownAt = performance.now();
    print(`${task}: ${Math.floor((100 * done) / total)}% of ${total} rows`);
  };
}
