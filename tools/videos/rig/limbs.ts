import {type Arm, type Foot, reflect, reflectAngles} from './pose';
import {
  add,
  advance,
  type Axes,
  cross,
  distance,
  dot,
  mix,
  rotate,
  scale,
  swing,
  towards,
  unit,
  type Vec,
} from './vectors';

export const BONES = {thigh: 41, shin: 40, upperArm: 28, forearm: 24};
export const SHOE = {toeRadius: 3.4, heelRadius: 4};
const HEEL_FROM_TOE: Vec = [0, 0.6, -17];
const ANKLE_FROM_TOE: Vec = [0, 4.4, -14];
const HIP_SOCKET: Vec = [8.5, 0, 0];
const SHOULDER_SOCKET: Vec = [15.5, -2, 0];
const STEP_HEIGHT = 7;

type Side = 'left' | 'right';

export interface BodyPart {
  at: Vec;
  axes: Axes;
}

const outwards = (side: Side, v: Vec) => (side === 'left' ? v : reflect(v));

/** Two-bone inverse kinematics: where the knee or elbow goes, bending towards `pole`. */
function middleJoint(
  root: Vec,
  end: Vec,
  first: number,
  second: number,
  pole: Vec,
): Vec {
  const reach = distance(root, end);
  // Bones give a little near full reach, where a joint would otherwise snap straight.
  const give = 0.985;
  if (reach >= (first + second) * give)
    return mix(root, end, first / (first + second));
  const [a, b] = [first * give, second * give];
  const line = towards(root, end);
  const along = (a ** 2 - b ** 2 + reach ** 2) / (2 * reach);
  const bend = unit(advance(pole, line, -dot(pole, line)));
  return advance(
    advance(root, line, along),
    bend,
    Math.sqrt(a ** 2 - along ** 2),
  );
}

export function placeShoe({at, angles}: Foot, side: Side) {
  const turned = side === 'left' ? angles : reflectAngles(angles);
  const heel = rotate(HEEL_FROM_TOE, turned);
  const toeHeight = Math.max(SHOE.toeRadius, SHOE.heelRadius - heel[1]);
  const toe = add(outwards(side, at), [0, toeHeight, 0]);
  return {
    toe,
    heel: add(toe, heel),
    ankle: add(toe, rotate(ANKLE_FROM_TOE, turned)),
    kneeAxis: rotate([1, 0, 0], [0, turned[1], turned[2]]),
  };
}

/** A foot that moves along the floor steps over it; one in the air swings round the hip. */
export function solveLeg(
  from: Foot,
  to: Foot,
  share: number,
  side: Side,
  pelvis: BodyPart,
) {
  const hip = add(pelvis.at, pelvis.axes(outwards(side, HIP_SOCKET)));
  const foot = {
    at: mix(from.at, to.at, share),
    angles: mix(from.angles, to.angles, share),
  };
  let detour: Vec;
  if (from.at[1] === 0 && to.at[1] === 0) {
    const height = Math.min(STEP_HEIGHT, distance(from.at, to.at) / 5);
    detour = [0, height * Math.sin(Math.PI * share), 0];
  } else {
    const reach = (of: Foot) => distance(hip, placeShoe(of, side).ankle);
    const wanted = Math.min(
      reach(from) * (1 - share) + reach(to) * share,
      BONES.thigh + BONES.shin,
    );
    const line = outwards(side, towards(hip, placeShoe(foot, side).ankle));
    const [x, y, z] = scale(line, wanted - reach(foot));
    detour = [x, Math.max(y, -foot.at[1]), z];
  }
  const {kneeAxis, ...shoe} = placeShoe(
    {...foot, at: add(foot.at, detour)},
    side,
  );
  const pole = cross(towards(hip, shoe.ankle), kneeAxis);
  return {
    hip,
    knee: middleJoint(hip, shoe.ankle, BONES.thigh, BONES.shin, pole),
    ...shoe,
  };
}

const ROOM: BodyPart = {at: [0, 0, 0], axes: v => v};

export function solveArm(
  from: Arm,
  to: Arm,
  share: number,
  side: Side,
  pelvis: BodyPart,
  chest: BodyPart,
) {
  const inRoom = (part: BodyPart, v: Vec) => part.axes(outwards(side, v));
  const shoulder = add(chest.at, inRoom(chest, SHOULDER_SOCKET));

  function place(arm: Arm) {
    if ('upper' in arm) {
      const elbow = advance(
        shoulder,
        unit(inRoom(chest, arm.upper)),
        BONES.upperArm,
      );
      const fingers = unit(inRoom(chest, arm.fore));
      return {elbow, wrist: advance(elbow, fingers, BONES.forearm), fingers};
    }
    const base = arm.on === 'room' ? ROOM : pelvis;
    const wrist = add(base.at, inRoom(base, arm.wrist));
    const elbow = middleJoint(
      shoulder,
      wrist,
      BONES.upperArm,
      BONES.forearm,
      inRoom(base, arm.elbow),
    );
    return {elbow, wrist, fingers: unit(inRoom(base, arm.fingers))};
  }

  const swingBone = (root: Vec, start: [Vec, Vec], end: [Vec, Vec]) =>
    advance(
      root,
      swing(towards(...start), towards(...end), share),
      distance(...start) * (1 - share) + distance(...end) * share,
    );

  const [a, b] = [place(from), place(to)];
  const elbow = swingBone(shoulder, [shoulder, a.elbow], [shoulder, b.elbow]);
  const wrist = swingBone(elbow, [a.elbow, a.wrist], [b.elbow, b.wrist]);
  const fingertip = advance(wrist, swing(a.fingers, b.fingers, share), 12.5);
  return {shoulder, elbow, wrist, fingertip};
}

export type LegJoints = ReturnType<typeof solveLeg>;
export type ArmJoints = ReturnType<typeof solveArm>;
