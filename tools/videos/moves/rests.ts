import type {Position} from '../../../apps/server/src/catalogue/workouts/clips';
import {both, type Motion, type Pose} from '../rig/pose';
import {foot, HANDS_ON_HIPS, STANDING} from './stances';

const SITTING: Pose = {
  ...STANDING,
  hips: [0, 10, 0],
  pelvis: [-8, 0, 0],
  feet: both(foot([11, 0, 76])),
  arms: both({
    on: 'room',
    wrist: [14, 42, 25],
    elbow: [0.5, -1, -0.3],
    fingers: [-0.25, -0.2, 1],
  }),
};

const breathing = (view: number, pose: Pose): Motion => ({
  loops: 2,
  view,
  keys: [
    {...pose, chest: [5, 0, 0], head: [-2, 0, 0]},
    {...pose, chest: [-6, 0, 0], head: [-8, 0, 0], travel: 1.3},
  ],
});

export const RESTS: Record<Position, Motion> = {
  standing: breathing(18, HANDS_ON_HIPS),
  floor: breathing(68, SITTING),
};
