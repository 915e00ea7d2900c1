import type {Motion} from '../rig/pose';
import {jointsOf, skeletonAt, skeletonOf} from '../rig/skeleton';
import {add, rotate, type Vec} from '../rig/vectors';

export const PICTURE_PX = 720;
const LOOK_DOWN_DEGREES = 9;
const CLOSEST_PX_PER_CM = 4;
const MARGIN_PX = {top: 30, side: 48, bottom: 66};
// Keeps the figure much the same size whether or not its arms are raised.
const HEADROOM_PX = 92;

export type Point = readonly [x: number, y: number];

export interface Camera {
  pxPerCm: number;
  /** Where the middle of the floor lies in the picture. */
  origin: Point;
  /** Half the width that the whole motion takes up. */
  halfWidth: number;
  project: (v: Vec) => Point;
  /** Grows towards the viewer. */
  nearness: (v: Vec) => number;
}

/** A still camera, as close as the whole motion allows. */
export function cameraFor(motion: Motion): Camera {
  const toView = (v: Vec) => rotate(v, [LOOK_DOWN_DEGREES, motion.view, 0]);
  const skeletons = [
    ...Array.from({length: 48}, (_, i) => skeletonAt(motion, i / 48)),
    ...(motion.entry ? [skeletonOf(motion.entry)] : []),
  ];
  const crowns = skeletons.flatMap(({head, airborne}) =>
    [-12, 12].map(x => add(toView(head.at), [x, 14 + airborne, 0])),
  );
  const seen = [
    ...crowns,
    ...skeletons.flatMap(skeleton =>
      jointsOf(skeleton).map(v => add(toView(v), [0, skeleton.airborne, 0])),
    ),
  ];
  const left = Math.min(...seen.map(v => v[0]));
  const right = Math.max(...seen.map(v => v[0]));
  const height = Math.max(...seen.map(v => v[1]));

  const lowestFloor = PICTURE_PX - MARGIN_PX.bottom;
  const pxPerCm = Math.min(
    CLOSEST_PX_PER_CM,
    (lowestFloor - MARGIN_PX.top) / height,
    (lowestFloor - HEADROOM_PX) / Math.max(...crowns.map(v => v[1])),
    (PICTURE_PX - 2 * MARGIN_PX.side) / (right - left),
  );
  const origin: Point = [
    (PICTURE_PX - (left + right) * pxPerCm) / 2,
    Math.round(
      Math.min(lowestFloor, 0.6 * PICTURE_PX + 0.45 * height * pxPerCm),
    ),
  ];
  return {
    pxPerCm,
    origin,
    halfWidth: ((right - left) * pxPerCm) / 2,
    project(v) {
      const [x, y] = toView(v);
      return [origin[0] + x * pxPerCm, origin[1] - y * pxPerCm];
    },
    nearness: v => toView(v)[2],
  };
}
