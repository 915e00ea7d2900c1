import {alternating, both, type Key, type Motion, otherSide} from '../rig/pose';
import {radians} from '../rig/vectors';
import {
  ALL_FOURS,
  arm,
  ARMS,
  FEET_APART,
  foot,
  handOnFloor,
  handOnWall,
  kneeling,
  STANDING,
} from './stances';

const WALL = 68;
const AT_WALL: Key = {
  ...STANDING,
  hips: [0, 79.5, 0],
  pelvis: [20, 0, 0],
  head: [-12, 0, 0],
  feet: [foot([11, 0, 36]), foot([11, 0, -23])],
  arms: both(handOnWall(122, WALL)),
};
const CALF_STRETCH: Motion = {
  loops: 2,
  view: 90,
  wall: WALL,
  entry: AT_WALL,
  keys: [
    {...AT_WALL, hips: [0, 77, 4.5], pelvis: [23, 0, 0]},
    {...AT_WALL, hips: [0, 76.5, 5.5], pelvis: [24, 0, 0]},
  ],
};

const REACHING = handOnFloor(19, 52.5, [1, 0.2, 0]);
const FOLDED: Key = {
  ...kneeling(-62, 72, REACHING),
  chest: [32, 0, 0],
  head: [-16, 0, 0],
};
const ELBOWS_OUT = both(arm([0.85, -0.9, 0.6], [-1, 0.02, 0.3]));
const AKIMBO: Key = {...FEET_APART, arms: both(ARMS.onHip)};

export const GENTLE = {
  'arm-circles': {
    loops: 5,
    view: 32,
    trails: true,
    keys: Array.from({length: 24}, (_, step): Key => {
      const angle = radians(step * 15);
      return {
        ...FEET_APART,
        arms: both(
          arm([1, 0.42 * Math.sin(angle) - 0.05, 0.42 * Math.cos(angle) + 0.1]),
        ),
        pace: 'even',
      };
    }),
  },
  'torso-twist': {
    loops: 2,
    view: 0,
    keys: alternating({
      ...FEET_APART,
      chest: [0, 48, 0],
      head: [0, 14, 0],
      arms: ELBOWS_OUT,
      hold: 0.15,
    }),
  },
  'deep-breath': {
    loops: 1,
    view: 8,
    keys: [
      {...STANDING, head: [5, 0, 0], hold: 0.5, travel: 4},
      {
        ...STANDING,
        chest: [-5, 0, 0],
        head: [-12, 0, 0],
        arms: both(ARMS.up),
        hold: 0.5,
        travel: 5,
      },
    ],
  },
  'side-bend': {
    posterKey: 2,
    loops: 1,
    view: 0,
    keys: alternating(
      {...AKIMBO, travel: 0.5, pace: 'speeding'},
      {
        ...AKIMBO,
        chest: [0, 0, -8],
        arms: [ARMS.out, ARMS.onHip],
        travel: 0.8,
        pace: 'slowing',
      },
      {
        ...AKIMBO,
        hips: [3, 87.2, 0],
        chest: [0, 0, -30],
        head: [0, 0, -5],
        arms: [arm([0.2, 1, 0.05], [-0.45, 1, 0.05]), ARMS.onHip],
        hold: 1.2,
        travel: 0.8,
        pace: 'speeding',
      },
      {
        ...AKIMBO,
        chest: [0, 0, -8],
        arms: [ARMS.out, ARMS.onHip],
        travel: 0.5,
        pace: 'slowing',
      },
    ),
  },
  'calf-stretch-right': CALF_STRETCH,
  'calf-stretch-left': otherSide(CALF_STRETCH),
  'cat-stretch': {
    loops: 1,
    view: 80,
    keys: [
      {
        ...ALL_FOURS,
        pelvis: [102, 0, 0],
        chest: [-45, 0, 0],
        head: [-14, 0, 0],
        hold: 0.35,
      },
      {
        ...ALL_FOURS,
        pelvis: [48, 0, 0],
        chest: [66, 0, 0],
        head: [22, 0, 0],
        hold: 0.35,
      },
    ],
  },
  'kneeling-stretch': {
    loops: 2,
    view: 82,
    keys: [FOLDED, {...FOLDED, pelvis: [66, 0, 0], chest: [38, 0, 0]}],
  },
} satisfies Record<string, Motion>;
