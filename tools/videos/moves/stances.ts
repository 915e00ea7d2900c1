import {BONES, placeShoe} from '../rig/limbs';
import {type Arm, both, type Foot, type Pose} from '../rig/pose';
import {add, rotate, type Vec} from '../rig/vectors';

/** `heelUp` and `turnOut` are degrees. */
export const foot = (at: Vec, heelUp = 0, turnOut = 0): Foot => ({
  at,
  angles: [heelUp, turnOut, 0],
});

export const arm = (upper: Vec, fore = upper): Arm => ({upper, fore});

export const handOnFloor = (
  x: number,
  z: number,
  elbow: Vec = [0.5, 0.3, -1],
): Arm => ({
  on: 'room',
  wrist: [x, 3.4, z],
  elbow,
  fingers: [0, 0, 1],
});

export const handOnWall = (y: number, wall: number): Arm => ({
  on: 'room',
  wrist: [20, y, wall - 3.2],
  elbow: [0.5, -1, -0.2],
  fingers: [0, 1, 0.08],
});

export const ARMS = {
  down: arm([0.24, -1, -0.03], [0.17, -1, 0.16]),
  out: arm([1, 0, 0.1]),
  up: arm([0.42, 1, 0.08], [0.08, 1, 0.08]),
  swungForward: arm([0.12, -1, 0.6], [-0.1, 0.45, 1]),
  swungBack: arm([0.2, -1, -0.7], [0.08, -0.8, 0.7]),
  bent: arm([0.2, -1, -0.05], [0, -0.25, 1]),
  onHip: {
    on: 'pelvis',
    wrist: [21, 13, -1],
    elbow: [1, 0.2, -0.3],
    fingers: [-0.6, -0.4, 0.7],
  },
} satisfies Record<string, Arm>;

export const PLANTED = foot([12, 0, 13], 0, 9);

export const STANDING: Pose = {
  hips: [0, 88.3, 0],
  pelvis: [0, 0, 0],
  chest: [0, 0, 0],
  head: [0, 0, 0],
  feet: both(PLANTED),
  arms: both(ARMS.down),
};

export const HANDS_ON_HIPS: Pose = {...STANDING, arms: both(ARMS.onHip)};

export const FEET_APART: Pose = {
  ...STANDING,
  hips: [0, 87.6, 0],
  feet: both(foot([22, 0, 13], 0, 16)),
};

/** One straight line from the ankles to the head, `bow` degrees from upright. */
export function leaning(feet: Foot, bow: number, hands: Arm): Pose {
  const [, y, z] = placeShoe(feet, 'left').ankle;
  return {
    ...STANDING,
    hips: add([0, y, z], rotate([0, BONES.thigh + BONES.shin, 0], [bow, 0, 0])),
    pelvis: [bow, 0, 0],
    head: [-8, 0, 0],
    feet: both(feet),
    arms: both(hands),
  };
}

export const ON_TOES = foot([9, 0, -80], 75);
export const HIGH_PLANK = leaning(ON_TOES, 73.3, handOnFloor(20, 39));

/** Knees on the floor at z = 0, with the thighs and the pelvis bowed by so many degrees. */
export function kneeling(thighs: number, pelvis: number, hands: Arm): Pose {
  return {
    ...STANDING,
    hips: add([0, 7, 0], rotate([0, BONES.thigh - 0.6, 0], [thighs, 0, 0])),
    pelvis: [pelvis, 0, 0],
    feet: both(foot([9, 0, -53.7], 150)),
    arms: both(hands),
  };
}

export const ALL_FOURS = kneeling(0, 81, handOnFloor(17, 46));

export const ON_BACK: Pose = {
  ...STANDING,
  hips: [0, 11, 0],
  pelvis: [-90, 0, 0],
  head: [6, 0, 0],
  feet: both(foot([11, 0, 52])),
  arms: both(handOnFloor(24, 4, [1, -0.3, 0])),
};
