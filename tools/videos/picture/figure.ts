import {type ArmJoints, type LegJoints, SHOE} from '../rig/limbs';
import type {Motion} from '../rig/pose';
import type {Skeleton} from '../rig/skeleton';
import {mix} from '../rig/vectors';
import type {Camera} from './camera';
import {drawHead} from './head';
import {OUTFIT} from './outfit';
import {fill, inside, shaded, solidsFor, stroke, wrap} from './shapes';

/** Half the tunic's width and depth at each link of the spine. */
const TUNIC = [
  [17.4, 11.2],
  [16.9, 11.1],
  [16.2, 10.9],
  [15.5, 10.7],
  [15.1, 10.7],
  [15.3, 11],
  [15.6, 11.1],
  [15.8, 10.5],
  [15.8, 9],
] as const;
/** How far down the thigh the tunic reaches. */
const HEM = 0.6;
/** From this many degrees round, the far arm passes behind the body. */
const SIDE_VIEW = 35;

function drawLeg(
  id: string,
  {hip, knee, ankle, heel, toe}: LegJoints,
  camera: Camera,
  isFar: boolean,
) {
  const {ball, cuff} = solidsFor(camera);
  const shoe = wrap(
    ball(toe, SHOE.toeRadius),
    ball(heel, SHOE.heelRadius),
    ball(ankle, 3.7),
  );
  const trousers =
    wrap(cuff(hip, mix(hip, knee, HEM - 0.02), 8.8), ball(knee, 7.4)) +
    wrap(ball(knee, 7.4), cuff(knee, mix(knee, ankle, 0.98), 5.7));
  return (
    stroke(shoe, OUTFIT.sole, 2.5) +
    shaded(`${id}shoe`, shoe, OUTFIT.shoe, 7) +
    shaded(id, trousers, isFar ? OUTFIT.farTrousers : OUTFIT.trousers, 7)
  );
}

function drawArm(
  id: string,
  arm: ArmJoints,
  camera: Camera,
  isFar: boolean,
  fist = false,
) {
  const {shoulder, elbow, wrist, fingertip} = arm;
  const {ball, cuff} = solidsFor(camera);
  const palm = ball(mix(wrist, fingertip, 0.42), fist ? 4.2 : 3.4);
  const cuffAt = (share: number, radius: number) =>
    cuff(elbow, mix(elbow, wrist, share), radius);
  const hand =
    wrap(ball(wrist, 2.5), palm) +
    (fist ? '' : wrap(palm, ball(fingertip, 1.9)));
  const sleeve = (atShoulder: number, extra: number) =>
    wrap(ball(shoulder, atShoulder), ball(elbow, 4.9 + extra)) +
    wrap(ball(elbow, 4.9 + extra), cuffAt(0.9, 4 + extra));
  const end =
    fill(wrap(cuffAt(0.86, 3.7), cuffAt(1, 3.2)), OUTFIT.cuff) +
    fill(hand, isFar ? OUTFIT.farSkin : OUTFIT.skin);
  // The edge fades out at the shoulder, so the sleeve grows from the tunic yet shows against it.
  const cloth =
    fill(sleeve(5.4, 0.5), OUTFIT.seam) +
    shaded(id, sleeve(5.7, 0), isFar ? OUTFIT.farSleeve : OUTFIT.sleeve, 5);
  return camera.nearness(wrist) > camera.nearness(elbow)
    ? cloth + end
    : end + cloth;
}

const hemRound = ({hip, knee}: LegJoints, camera: Camera) =>
  solidsFor(camera).cuff(hip, mix(hip, knee, HEM), 10.4);

function tunicOutline({spine, chest, legs, arms}: Skeleton, camera: Camera) {
  const {ball, slice} = solidsFor(camera);
  const slices = TUNIC.map(([width, depth], link) =>
    slice(spine[link]!, width, depth),
  );
  const skirt = wrap(
    ...slices.slice(0, 3),
    ...legs.flatMap(leg => [ball(leg.hip, 9.4), hemRound(leg, camera)]),
  );
  const yoke = wrap(
    slices.at(-1)!,
    slice(chest, 7, 5, 7),
    ...arms.map(arm => ball(arm.shoulder, 5.4)),
  );
  return (
    skirt +
    yoke +
    slices
      .slice(1)
      .map((upper, link) => wrap(slices[link]!, upper))
      .join('')
  );
}

export function drawFigure(
  skeleton: Skeleton,
  {view, fists}: Motion,
  camera: Camera,
): string {
  const [far, near] = view >= 0 ? ([0, 1] as const) : ([1, 0] as const);
  const sideOn = Math.abs(view) >= SIDE_VIEW;
  const arm = (side: 0 | 1) =>
    drawArm(
      `arm${side}`,
      skeleton.arms[side],
      camera,
      sideOn && side === far,
      fists,
    );
  const leg = (side: 0 | 1, id = 'leg') =>
    drawLeg(id + side, skeleton.legs[side], camera, sideOn && side === far);
  const tunic = tunicOutline(skeleton, camera);
  // A knee that points at the viewer comes out in front of the hem.
  const knees = [far, near].filter(side => {
    const {hip, knee} = skeleton.legs[side];
    return (
      camera.nearness(knee) > camera.nearness(hip) && !(sideOn && side === far)
    );
  });
  const throughHem = (side: 0 | 1) =>
    fill(wrap(hemRound(skeleton.legs[side], camera)), OUTFIT.seam) +
    leg(side, 'knee');
  const head = drawHead(skeleton, camera);

  const layers = [
    sideOn ? arm(far) : '',
    leg(far),
    leg(near),
    shaded('tunic', tunic, OUTFIT.tunic, 11),
    inside('knees', tunic, knees.map(throughHem).join('')),
    sideOn ? head + arm(near) : arm(far) + arm(near) + head,
  ];
  return `<g transform="translate(0 ${-skeleton.airborne * camera.pxPerCm})">${layers.join('')}</g>`;
}
