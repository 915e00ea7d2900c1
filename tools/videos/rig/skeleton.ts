import {sum} from '@wellness/core';
import {
  type ArmJoints,
  type BodyPart,
  type LegJoints,
  solveArm,
  solveLeg,
} from './limbs';
import type {Key, Motion, Pair} from './pose';
import {add, type Axes, mix, rotate, scale} from './vectors';

const SPINE_LENGTH = 46;
const SPINE_LINKS = 8;

export interface Skeleton {
  /** From the pelvis up to the chest. */
  spine: BodyPart[];
  pelvis: BodyPart;
  chest: BodyPart;
  head: BodyPart;
  legs: Pair<LegJoints>;
  arms: Pair<ArmJoints>;
  /** How far a hop has lifted the whole figure. */
  airborne: number;
}

const PACES = {
  smooth: (t: number) => (1 - Math.cos(Math.PI * t)) / 2,
  even: (t: number) => t,
  speeding: (t: number) => t * t,
  slowing: (t: number) => t * (2 - t),
};

function blend(from: Key, to: Key, share: number): Omit<Skeleton, 'airborne'> {
  const now = (part: 'hips' | 'pelvis' | 'chest' | 'head') =>
    mix(from[part], to[part], share);
  const axesAt =
    (link: number): Axes =>
    v =>
      rotate(rotate(v, scale(now('chest'), link / SPINE_LINKS)), now('pelvis'));

  const pelvis = {at: now('hips'), axes: axesAt(0)};
  const spine = [pelvis];
  let chest = pelvis;
  for (let link = 1; link <= SPINE_LINKS; link++) {
    const rise = axesAt(link - 0.5)([0, SPINE_LENGTH / SPINE_LINKS, 0]);
    chest = {at: add(chest.at, rise), axes: axesAt(link)};
    spine.push(chest);
  }

  const headAxes: Axes = v => chest.axes(rotate(v, now('head')));
  const neck = add(chest.at, chest.axes([0, 6.5, 0]));
  return {
    spine,
    pelvis,
    chest,
    head: {at: add(neck, headAxes([0, 14, 1])), axes: headAxes},
    legs: [
      solveLeg(from.feet[0], to.feet[0], share, 'left', pelvis),
      solveLeg(from.feet[1], to.feet[1], share, 'right', pelvis),
    ],
    arms: [
      solveArm(from.arms[0], to.arms[0], share, 'left', pelvis, chest),
      solveArm(from.arms[1], to.arms[1], share, 'right', pelvis, chest),
    ],
  };
}

export const skeletonOf = (key: Key): Skeleton => ({
  ...blend(key, key, 0),
  airborne: 0,
});

/** The figure after `trips` round the motion's keys: 0.5 is halfway round the first. */
export function skeletonAt({keys}: Motion, trips: number): Skeleton {
  const spans = keys.map(({hold = 0, travel = 1}) => hold + travel);
  let time = (trips % 1) * sum(spans);
  let index = 0;
  while (index < keys.length - 1 && time >= spans[index]!)
    time -= spans[index++]!;

  const from = keys[index]!;
  const {hold = 0, travel = 1, pace = 'smooth', hop = 0} = from;
  const progress = Math.max(0, time - hold) / travel;
  const share = PACES[pace](progress);
  return {
    ...blend(from, keys[(index + 1) % keys.length]!, share),
    airborne: 4 * hop * share * (1 - share),
  };
}

export function jointsOf({spine, head, legs, arms}: Skeleton) {
  return [
    ...[...spine, head].map(part => part.at),
    ...[...legs, ...arms].flatMap(limb => Object.values(limb)),
  ];
}
