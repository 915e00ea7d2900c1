import {alternating, both, type Key, type Motion} from '../rig/pose';
import {
  arm,
  ARMS,
  FEET_APART,
  foot,
  HANDS_ON_HIPS,
  HIGH_PLANK,
  ON_TOES,
  PLANTED,
  STANDING,
} from './stances';

const GUARD = arm([0.15, -1, 0.5], [-0.2, 1, 0.55]);
const BOXING: Key = {
  ...FEET_APART,
  hips: [0, 84.5, -2],
  pelvis: [5, 0, 0],
  arms: both(GUARD),
};

const stepAt = (x: number) => foot([x, 0, 13], 0, 9);

export const CARDIO = {
  march: {
    loops: 6,
    view: 68,
    fists: true,
    keys: alternating(
      {...STANDING, arms: both(ARMS.bent), pace: 'slowing'},
      {
        ...STANDING,
        hips: [-1.5, 88.5, 0],
        chest: [0, 6, 0],
        feet: [foot([10, 19, 33], 25), PLANTED],
        arms: [ARMS.swungBack, ARMS.swungForward],
        pace: 'speeding',
      },
    ),
  },
  'side-step': {
    loops: 4,
    view: 8,
    keys: alternating(
      {
        ...HANDS_ON_HIPS,
        hips: [-21, 88, 0],
        feet: [stepAt(-10), stepAt(33)],
        hold: 0.15,
      },
      {
        ...HANDS_ON_HIPS,
        hips: [0, 81, -3],
        pelvis: [6, 0, 0],
        feet: both(stepAt(33)),
      },
    ),
  },
  'step-jack': {
    loops: 3,
    view: 8,
    keys: alternating(
      {...STANDING, hold: 0.1},
      {
        ...STANDING,
        hips: [1, 85, -1],
        feet: [foot([50, 0, 11], 32, 15), PLANTED],
        arms: both(ARMS.up),
        hold: 0.1,
      },
    ),
  },
  punches: {
    loops: 5,
    view: 52,
    fists: true,
    keys: alternating(
      {...BOXING, hold: 0.3},
      {
        ...BOXING,
        chest: [3, 26, 0],
        head: [-4, -22, 0],
        arms: [GUARD, arm([0.4, 0.05, 1], [0.3, 0.22, 1])],
        hold: 0.15,
      },
    ),
  },
  'jumping-jack': {
    loops: 8,
    view: 8,
    keys: [
      {
        ...STANDING,
        hips: [0, 85, -1],
        feet: both(foot([10, 0, 13], 6, 9)),
        hop: 7,
      },
      {
        ...STANDING,
        hips: [0, 81, -1],
        feet: both(foot([38, 0, 12], 6, 22)),
        arms: both(ARMS.up),
        hop: 7,
      },
    ],
  },
  'high-knees': {
    loops: 10,
    view: 70,
    fists: true,
    keys: alternating(
      {
        ...STANDING,
        hips: [0, 92, 0],
        feet: both(foot([10, 0, 11], 35)),
        arms: both(ARMS.bent),
        pace: 'slowing',
      },
      {
        ...STANDING,
        hips: [0, 99, 0],
        chest: [0, 8, 0],
        feet: [foot([10, 45, 42], 35), foot([10, 4, 11], 35)],
        arms: [ARMS.swungBack, ARMS.swungForward],
        pace: 'speeding',
      },
    ),
  },
  'mountain-climber': {
    loops: 5,
    view: 80,
    keys: alternating(
      {
        ...HIGH_PLANK,
        hips: [0, 47, -3.6],
        pelvis: [80.5, 0, 0],
        pace: 'slowing',
      },
      {
        ...HIGH_PLANK,
        hips: [0, 52, -5.6],
        pelvis: [87, 0, 0],
        feet: [ON_TOES, foot([9, 7, -29], 105)],
        pace: 'speeding',
      },
    ),
  },
} satisfies Record<string, Motion>;
