import {
  alternating,
  both,
  type Key,
  type Motion,
  otherSide,
  type Pose,
} from '../rig/pose';
import {add, scale} from '../rig/vectors';
import {
  arm,
  ARMS,
  foot,
  handOnFloor,
  leaning,
  ON_BACK,
  ON_TOES,
  PLANTED,
  STANDING,
} from './stances';

const TABLE_LEG = foot([10, 44, 49], -70);
const TO_CEILING = arm([0.05, 0, 1]);
const TABLE_TOP: Key = {
  ...ON_BACK,
  feet: both(TABLE_LEG),
  arms: both(TO_CEILING),
};

/** A held pose still rises and falls with the breath, so the video never looks frozen. */
const held = (view: number, pose: Pose, lowered: Partial<Pose>): Motion => ({
  loops: 3,
  view,
  // The trunk levels as the hips rise, which keeps the elbows on the floor.
  keys: [
    pose,
    {
      ...pose,
      hips: add(pose.hips, [0, 1.4, 0]),
      pelvis: scale(pose.pelvis, 1.02),
    },
  ],
  entry: {...pose, ...lowered},
});

const PLANK = held(
  78,
  leaning(ON_TOES, 83.7, handOnFloor(13, 70, [0.1, -1, -1])),
  {hips: [0, 14.5, -1.5], pelvis: [70, 0, 0], head: [4, 0, 0]},
);

const SIDE_PLANK = held(
  -10,
  {
    ...STANDING,
    hips: [0, 34.6, 0],
    pelvis: [0, 0, -74.4],
    feet: [
      {at: [83, 9, 14], angles: [0, 0, -72]},
      {at: [-79, 0, 14], angles: [0, 0, 72]},
    ],
    arms: [
      ARMS.onHip,
      {
        on: 'room',
        wrist: [57, 3.4, 21],
        elbow: [-0.4, -1, -1],
        fingers: [0.45, 0, 1],
      },
    ],
  },
  {hips: [-3, 17.5, 0], pelvis: [0, 0, -62], chest: [0, 0, 18]},
);

export const CORE = {
  'knee-tap': {
    loops: 2,
    view: 0,
    keys: alternating(
      {...STANDING, hold: 0.3},
      {
        ...STANDING,
        hips: [-3, 88, 0],
        chest: [22, 30, 4],
        head: [-12, -14, 0],
        feet: [foot([22, 36, 40], 25, 20), PLANTED],
        arms: [
          arm([0.8, -1, 0.2], [0.9, -0.7, 0.5]),
          {
            on: 'room',
            wrist: [-12, 97, 29],
            elbow: [1, -0.3, -0.4],
            fingers: [-0.5, -0.5, 0.8],
          },
        ],
        hold: 0.2,
      },
    ),
  },
  'dead-bug': {
    loops: 1,
    view: 80,
    keys: alternating(
      {...TABLE_TOP, hold: 0.15},
      {
        ...TABLE_TOP,
        feet: [TABLE_LEG, foot([10, 14, 92], -55)],
        arms: [arm([0.1, 1, 0.2]), TO_CEILING],
        hold: 0.2,
      },
    ),
  },
  plank: PLANK,
  'side-plank-right': SIDE_PLANK,
  'side-plank-left': otherSide(SIDE_PLANK),
} satisfies Record<string, Motion>;
