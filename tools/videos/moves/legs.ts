import {alternating, both, type Key, type Motion} from '../rig/pose';
import {
  arm,
  FEET_APART,
  foot,
  HANDS_ON_HIPS,
  ON_BACK,
  PLANTED,
  STANDING,
} from './stances';

const SQUATTING: Key = {
  ...FEET_APART,
  hips: [0, 51, -23],
  pelvis: [40, 0, 0],
  chest: [-8, 0, 0],
  head: [-22, 0, 0],
  arms: both(arm([0.03, 0.55, 1])),
};
const TAKING_OFF: Key = {
  ...FEET_APART,
  hips: [0, 94, 2],
  feet: both(foot([22, 0, 13], 35, 16)),
  arms: both(arm([0.25, -1, 0])),
};
const CLASPED = arm([0.2, -1, 0.45], [-0.8, 0.55, 0.6]);
const WIDE: Key = {
  ...STANDING,
  hips: [0, 80, 0],
  feet: both(foot([48, 0, 13], 0, 15)),
  arms: both(CLASPED),
};
const STRAIGHT = foot([11, 0, 13]);

export const LEGS = {
  'half-squat': {
    loops: 3,
    view: 72,
    keys: [
      {...FEET_APART, hold: 0.3},
      {
        ...SQUATTING,
        hips: [0, 72, -16],
        pelvis: [28, 0, 0],
        head: [-14, 0, 0],
        arms: both(arm([0.03, 0.28, 1])),
        hold: 0.15,
      },
    ],
  },
  squat: {
    loops: 3,
    view: 72,
    keys: [
      {...FEET_APART, hold: 0.25},
      {...SQUATTING, hold: 0.12},
    ],
  },
  'jump-squat': {
    loops: 4,
    view: 72,
    keys: [
      {...FEET_APART, hold: 0.2, travel: 0.7},
      {
        ...SQUATTING,
        hips: [0, 57, -21],
        arms: both(arm([0.05, 0.1, 1])),
        travel: 0.42,
        pace: 'speeding',
      },
      {...TAKING_OFF, travel: 0.4, pace: 'even', hop: 19},
      {...TAKING_OFF, travel: 0.3, pace: 'slowing'},
      {
        ...SQUATTING,
        hips: [0, 70, -15],
        pelvis: [28, 0, 0],
        arms: both(arm([0.15, -0.6, 1])),
        travel: 0.55,
      },
    ],
  },
  'heel-raise': {
    loops: 4,
    view: 76,
    keys: [
      {...HANDS_ON_HIPS, hold: 0.3, travel: 0.8},
      {
        ...HANDS_ON_HIPS,
        hips: [0, 96.8, 6],
        feet: both(foot(PLANTED.at, 42, 9)),
        hold: 0.5,
      },
    ],
  },
  'side-leg-raise': {
    loops: 2,
    view: 8,
    keys: alternating(
      {...HANDS_ON_HIPS, hold: 0.25},
      {
        ...HANDS_ON_HIPS,
        hips: [-6, 89, 0],
        pelvis: [0, 0, -7],
        chest: [0, 0, 6],
        feet: [{at: [52, 15, 13], angles: [0, 9, -25]}, PLANTED],
        hold: 0.2,
      },
    ),
  },
  'reverse-lunge': {
    posterKey: 2,
    loops: 1,
    view: 72,
    keys: alternating(
      {...HANDS_ON_HIPS, feet: both(STRAIGHT), hold: 0.4},
      ...(
        [
          [79, -26],
          [56, -36],
          [79, -26],
        ] as const
      ).map(([y, z]): Key => ({
        ...HANDS_ON_HIPS,
        hips: [0, y, z],
        pelvis: [7, 0, 0],
        head: [-5, 0, 0],
        feet: [STRAIGHT, foot([11, 0, -76], y < 60 ? 78 : 55)],
      })),
    ),
  },
  'side-lunge': {
    loops: 2,
    view: 10,
    fists: true,
    keys: alternating(
      {...WIDE, hold: 0.1},
      {
        ...WIDE,
        hips: [22, 60, -18],
        pelvis: [32, 0, 0],
        head: [-24, 0, 0],
        hold: 0.2,
      },
    ),
  },
  bridge: {
    loops: 3,
    view: 86,
    keys: [
      {...ON_BACK, hold: 0.25},
      {
        ...ON_BACK,
        hips: [0, 32, -5],
        pelvis: [-117, 0, 0],
        head: [45, 0, 0],
        hold: 0.4,
      },
    ],
  },
} satisfies Record<string, Motion>;
