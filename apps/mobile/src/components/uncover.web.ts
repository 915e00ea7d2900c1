import type * as Native from './uncover';

const COVERED = "[aria-hidden='true'][style*='display: none']";

// The page's style sheet raises a covered screen while it is inert.
export const uncoverScreen: typeof Native.uncoverScreen = depth => {
  const screen = Array.from(document.querySelectorAll(COVERED)).at(-depth);
  screen?.toggleAttribute('inert', true);
  return () => screen?.toggleAttribute('inert', false);
};
