/**
 * Shows the screen `depth` below this one ahead of going back to it, and returns the function that
 * covers it again. A phone has its own transition instead.
 */
export const uncoverScreen: (depth: number) => () => void = () => () => {};
