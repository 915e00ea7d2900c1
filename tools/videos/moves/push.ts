import type {Motion, Pose} from '../rig/pose';
import {
  foot,
  handOnFloor,
  handOnWall,
  HIGH_PLANK,
  kneeling,
  leaning,
  ON_TOES,
} from './stances';

const WALL = 78;

const pressing = (
  poseAt: (bow: number) => Pose,
  top: number,
  bottom: number,
) => [
  {...poseAt(top), hold: 0.25},
  {...poseAt(bottom), hold: 0.1},
];

export const PUSH = {
  'wall-push-up': {
    loops: 3,
    view: 90,
    wall: WALL,
    keys: pressing(
      bow => leaning(foot([11, 0, 13]), bow, handOnWall(122, WALL)),
      11.6,
      23,
    ),
  },
  'knee-push-up': {
    posterKey: 0,
    loops: 3,
    view: 78,
    keys: pressing(bow => kneeling(bow, bow, handOnFloor(21, 74)), 56.5, 78),
  },
  'push-up': {
    posterKey: 0,
    loops: 3,
    view: 78,
    keys: pressing(
      bow => leaning(ON_TOES, bow, HIGH_PLANK.arms[0]),
      HIGH_PLANK.pelvis[0],
      86.5,
    ),
  },
} satisfies Record<string, Motion>;
