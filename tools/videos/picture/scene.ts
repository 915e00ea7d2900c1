import type {Segment} from '@wellness/core';
import type {Motion} from '../rig/pose';
import {type Skeleton, skeletonOf} from '../rig/skeleton';
import {type Camera, cameraFor, PICTURE_PX} from './camera';
import {drawFigure} from './figure';
import {fill, stroke} from './shapes';

type Phase = Segment['phase'];

const ROOMS = {
  preview: {
    wall: '#C5D0A5',
    glow: '#F1F2E0',
    floor: '#B2C28E',
    mat: '#8C9E69',
    plant: '#93A56E',
    ink: '#55653A',
  },
  work: {
    wall: '#F1D9BF',
    glow: '#FBF3E6',
    floor: '#E7C7A5',
    mat: '#7FA5A0',
    plant: '#B2B887',
    ink: '#9A4728',
  },
  rest: {
    wall: '#4C7C81',
    glow: '#CFE4E2',
    floor: '#37666B',
    mat: '#8FC1C4',
    plant: '#79ABAE',
    ink: '#37666B',
  },
} satisfies Record<Phase, Record<string, string>>;

type Room = (typeof ROOMS)[Phase];

function drawPlant(x: number, y: number, {plant, mat}: Room) {
  const leaves = [
    [-58, 62],
    [52, 78],
    [-46, 100],
    [40, 118],
    [-4, 138],
  ].map(
    ([angle, height]) =>
      `<path transform="translate(0 -${height}) rotate(${angle})" d="M0 0Q-17 -26 0 -54Q17 -26 0 0" fill="${plant}"/>`,
  );
  const pot = fill('M-25 -44H25L19 -6Q18 0 12 0H-12Q-18 0 -19 -6Z', mat);
  return `<g transform="translate(${x} ${y})">${stroke('M0 -40V-140', plant, 4)}${leaves.join('')}${pot}</g>`;
}

function drawRoom(room: Room, {wall, view}: Motion, camera: Camera) {
  const middle = PICTURE_PX / 2;
  const ground = camera.origin[1];
  const horizon = ground - 74;
  const half = Math.min(middle - 22, Math.max(190, camera.halfWidth + 50));
  const mat = `M${middle - half + 16} ${ground - 30}H${middle + half - 16}L${middle + half} ${ground + 34}H${middle - half}Z`;
  const layers = [
    fill(`M0 0H${PICTURE_PX}V${PICTURE_PX}H0Z`, room.wall),
    `<circle cx="${middle}" cy="${Math.min(352, horizon - 70)}" r="296" fill="${room.glow}"/>`,
    fill(`M0 ${horizon}H${PICTURE_PX}V${PICTURE_PX}H0Z`, room.floor),
    camera.halfWidth < 225 ? drawPlant(62, horizon + 14, room) : '',
    fill(mat, room.mat) + stroke(mat, room.mat, 18),
  ];
  if (wall !== undefined) {
    const [x] = camera.project([0, 0, wall]);
    const edge = view > 0 ? PICTURE_PX : 0;
    layers.push(
      fill(`M${x} 0H${edge}V${PICTURE_PX}H${x}Z`, '#D9BE9F'),
      fill(`M${x} 0h${Math.sign(view) * 18}V${PICTURE_PX}H${x}Z`, '#B8977A'),
    );
  }
  return layers.join('');
}

function drawTrails({ink}: Room, motion: Motion, camera: Camera) {
  return motion.keys
    .flatMap(key => skeletonOf(key).arms)
    .map(arm => camera.project(arm.fingertip))
    .map(
      ([x, y]) =>
        `<circle cx="${x}" cy="${y}" r="4" fill="${ink}" fill-opacity="0.5"/>`,
    )
    .join('');
}

function drawShadow({legs, pelvis, head}: Skeleton, camera: Camera) {
  const across = [
    pelvis.at,
    head.at,
    ...legs.flatMap(leg => [leg.toe, leg.heel]),
  ].map(joint => camera.project(joint)[0]);
  const [left, right] = [Math.min(...across), Math.max(...across)];
  return `<ellipse cx="${(left + right) / 2}" cy="${camera.origin[1] + 3}" rx="${(right - left) / 2 + 30}" ry="21" fill="#33281F" fill-opacity="0.12"/>`;
}

/** Draws a motion's frames as SVG. The room's colour tells the phase from across a real room. */
export function sceneFor(motion: Motion, phase: Phase) {
  const camera = cameraFor(motion);
  const room = drawRoom(ROOMS[phase], motion, camera);
  const trails = motion.trails ? drawTrails(ROOMS[phase], motion, camera) : '';

  return (skeleton: Skeleton) =>
    [
      `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_PX}" height="${PICTURE_PX}">`,
      room,
      trails,
      drawShadow(skeleton, camera),
      drawFigure(skeleton, motion, camera),
      '</svg>',
    ].join('');
}
