import {alternating, both, type Key, type Motion} from '../rig/pose';
import {
  ALL_FOURS,
  arm,
  ARMS,
  FEET_APART,
  foot,
  HANDS_ON_HIPS,
  STANDING,
} from './stances';

const FACE_DOWN: Key = {
  ...STANDING,
  hips: [0, 11, 0],
  pelvis: [90, 0, 0],
  head: [-12, 0, 0],
  feet: both(foot([10, 0, -95], 150)),
  arms: both(arm([0.22, -1, 0.12])),
};

export const BACK = {
  'pull-down': {
    loops: 3,
    view: 12,
    keys: [
      {...FEET_APART, arms: both(ARMS.up), hold: 0.15},
      {
        ...FEET_APART,
        chest: [-5, 0, 0],
        arms: both(arm([0.85, -0.75, -0.15], [0.4, 1, 0])),
        hold: 0.45,
      },
    ],
  },
  'hip-hinge': {
    loops: 2,
    view: 74,
    keys: [
      {...HANDS_ON_HIPS, hold: 0.35},
      {
        ...HANDS_ON_HIPS,
        hips: [0, 83.5, -19],
        pelvis: [64, 0, 0],
        chest: [-4, 0, 0],
        head: [-8, 0, 0],
        hold: 0.25,
      },
    ],
  },
  'bird-dog': {
    loops: 1,
    view: 78,
    keys: alternating(
      {...ALL_FOURS, hold: 0.35},
      {
        ...ALL_FOURS,
        feet: [ALL_FOURS.feet[0], foot([9, 39, -94], 145)],
        arms: [arm([0.08, 1, 0.05]), ALL_FOURS.arms[1]],
        hold: 0.9,
      },
    ),
  },
  'back-lift': {
    loops: 2,
    view: 82,
    keys: [
      {...FACE_DOWN, hold: 0.5},
      {
        ...FACE_DOWN,
        pelvis: [85, 0, 0],
        chest: [-24, 0, 0],
        head: [14, 0, 0],
        feet: both(foot([10, 14, -95], 158)),
        arms: both(arm([0.22, -1, -0.7])),
        hold: 0.7,
      },
    ],
  },
} satisfies Record<string, Motion>;
