const DOUBLE_TAP_MS = 400;
let lastTapAt = -Infinity;

/** For a button that removes its row: a double tap's second half would land on the next row's. */
export function unlessDoubleTap(action: () => unknown): void {
  const now = performance.now();
  if (now - lastTapAt < DOUBLE_TAP_MS) return;
  lastTapAt = now;
  action();
}
