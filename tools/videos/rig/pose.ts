import type {Angles, Vec} from './vectors';

// In a foot or an arm, x points away from the body's middle, so one value suits both sides.

export interface Foot {
  /** x and z place the toes; y is the gap under the shoe. */
  at: Vec;
  angles: Angles;
}

/** Directions in the chest's axes. */
interface FreeArm {
  upper: Vec;
  fore: Vec;
}

/** The wrist is held in place; `elbow` and `fingers` are the ways that they point. */
interface PlantedArm {
  on: 'room' | 'pelvis';
  wrist: Vec;
  elbow: Vec;
  fingers: Vec;
}

export type Arm = FreeArm | PlantedArm;
export type Pair<T> = readonly [left: T, right: T];

export interface Pose {
  hips: Vec;
  pelvis: Angles;
  /** From the pelvis, spread along the spine. */
  chest: Angles;
  head: Angles;
  feet: Pair<Foot>;
  arms: Pair<Arm>;
}

/** A pose, and how the figure leaves it for the next. Times are relative to the other keys'. */
export interface Key extends Pose {
  hold?: number;
  travel?: number;
  pace?: 'smooth' | 'even' | 'speeding' | 'slowing';
  /** Height of a hop on the way. */
  hop?: number;
}

export interface Motion {
  /** Trips round the keys in ten seconds. */
  loops: 1 | 2 | 3 | 4 | 5 | 6 | 8 | 10 | 12;
  /** Degrees round the figure: 0 sees its front, 90 its right side. */
  view: number;
  keys: Key[];
  /** Where a held pose is entered from. Its preview shows the way in. */
  entry?: Pose;
  /** The key that shows the move best, if not the second. */
  posterKey?: number;
  fists?: boolean;
  /** Dots the path of the hands, where depth would hide it. */
  trails?: boolean;
  /** The z of a wall to lean on. */
  wall?: number;
}

export const both = <T>(limb: T): Pair<T> => [limb, limb];

export const reflectAngles = ([bow, turn, lean]: Angles): Angles => [
  bow,
  -turn,
  -lean,
];
export const reflect = ([x, y, z]: Vec): Vec => [-x, y, z];

function mirror(key: Key): Key {
  return {
    ...key,
    hips: reflect(key.hips),
    pelvis: reflectAngles(key.pelvis),
    chest: reflectAngles(key.chest),
    head: reflectAngles(key.head),
    feet: [key.feet[1], key.feet[0]],
    arms: [key.arms[1], key.arms[0]],
  };
}

export const alternating = (...keys: Key[]) => [...keys, ...keys.map(mirror)];

export const otherSide = (motion: Motion): Motion => ({
  ...motion,
  view: -motion.view,
  keys: motion.keys.map(mirror),
  entry: motion.entry && mirror(motion.entry),
});

/** Into a held pose and out again. */
export const wayIn = (motion: Motion): Motion | undefined =>
  motion.entry && {
    ...motion,
    keys: [motion.entry, motion.keys[0]!].map(pose => ({...pose, hold: 1})),
  };
