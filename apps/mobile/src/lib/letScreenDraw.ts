/** A phone does not wait: Android stops timers in the background, where a write must still finish. */
export const letScreenDraw = (): Promise<void> => Promise.resolve();
