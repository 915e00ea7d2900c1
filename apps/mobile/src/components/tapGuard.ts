// The second half of a double tap lands on whatever the first one brought up.

export interface Tap {
  x: number;
  y: number;
  /** When the screen was touched, however long the app then took to hear of it. */
  at: number;
}

const DOUBLE_TAP_MS = 450;
const FINGER_WIDTH = 40;

/** `repeating` identifies a control that is meant to be tapped again and again. */
export function createTapGuard() {
  let last: (Tap & {repeating?: string}) | undefined;
  const followsLast = ({x, y, at}: Tap) =>
    last !== undefined &&
    Math.abs(at - last.at) < DOUBLE_TAP_MS &&
    Math.hypot(x - last.x, y - last.y) < FINGER_WIDTH;
  return {
    /** True when no control at all may answer this touch. */
    isEcho: (tap: Tap) => followsLast(tap) && !last?.repeating,
    admit(tap: Tap, repeating?: string): boolean {
      const repeated = repeating !== undefined && repeating === last?.repeating;
      const admitted = repeated || !followsLast(tap);
      last = {...tap, repeating};
      return admitted;
    },
  };
}

export const tapGuard = createTapGuard();
