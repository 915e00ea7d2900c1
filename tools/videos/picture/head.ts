import type {Skeleton} from '../rig/skeleton';
import {rotate, type Vec} from '../rig/vectors';
import type {Camera, Point} from './camera';
import {OUTFIT} from './outfit';
import {
  CIRCLE,
  fill,
  inside,
  on,
  polyline,
  shaded,
  solidsFor,
  stroke,
  wrap,
} from './shapes';

/** Degrees across and up from the middle of the face. */
const facing = ([across, up]: Point) =>
  rotate(rotate([0, 0, 1], [-up, 0, 0]), [0, across, 0]);

/** A curve from the face's `centre`, whose ends lie `curl` degrees higher. */
const curve = ([across, up]: Point, halfWidth: number, curl: number) =>
  Array.from({length: 25}, (_, i): Point => {
    const t = i / 12 - 1;
    return [across + t * halfWidth, up + t * t * curl];
  });

/** Higher at the inner end, or a bowed head would seem to frown. */
const brow = (side: number) =>
  curve([23, 14], 8, -2).map(([across, up]): Point => [
    side * across,
    up - 0.25 * (across - 23),
  ]);

export function drawHead({head, chest}: Skeleton, camera: Camera): string {
  const {ball, slice} = solidsFor(camera);
  const surface = (spot: Point): Vec => {
    const [x, y, z] = facing(spot);
    return on(head, [x * 10.6, y * 12.6, z * 11.6]);
  };
  const isSeen = (spot: Point) => camera.nearness(head.axes(facing(spot))) > 0;
  const patch = ([across, up]: Point, halfWidth: number, halfHeight: number) =>
    wrap(
      ...[1, 0.85, 0.7, 0.5, 0.3, 0.1].map(size =>
        CIRCLE.map(([cos, sin]) =>
          camera.project(
            surface([
              across + cos * halfWidth * size,
              up + sin * halfHeight * size,
            ]),
          ),
        ),
      ),
    );
  const line = (spots: Point[], colour: string, width: number) => {
    const seen = spots
      .filter(isSeen)
      .map(spot => camera.project(surface(spot)));
    return seen.length > 1
      ? stroke(polyline(seen), colour, width * camera.pxPerCm)
      : '';
  };

  const hood = wrap(
    ball(on(head, [0, 1.6, -0.3]), 11.9),
    ball(on(head, [0, 1.5, -4.5]), 9.5),
    ball(on(head, [0, -6, 2]), 8.8),
  );
  const border = CIRCLE.map(([cos, sin]) =>
    camera.project(
      on(chest, [cos * 12.8, 2.8 - 3 * sin - 8.5 * sin ** 2, sin * 11.6]),
    ),
  );
  const drape = wrap(
    slice(head, 9.2, 9.4, -7),
    slice(chest, 12.4, 9.4, 4.6),
    border,
  );
  const face = patch([0, -11], 57, 46);
  const features = [-1, 1]
    .filter(side => isSeen([side * 30, 0]))
    .map(
      side =>
        fill(patch([side * 33, -19], 10, 6.5), OUTFIT.cheek) +
        fill(patch([side * 22, -2], 5.4, 5.4), OUTFIT.eyes) +
        line(brow(side), OUTFIT.brows, 0.5),
    );

  return [
    shaded('drape', drape, OUTFIT.scarf, 6),
    inside('fold', drape, stroke(hood, OUTFIT.scarfFold, 3.5)),
    shaded('hood', hood, OUTFIT.scarf, 5),
    fill(patch([0, -4], 60, 50), OUTFIT.trim),
    fill(
      face +
        wrap(
          ball(on(head, [0, -2.8, 11.5]), 1.4),
          ball(on(head, [0, 1, 10.4]), 1),
        ),
      OUTFIT.skin,
    ),
    inside('face', face, features.join('')),
    line(curve([0, -17], 4.5, 1.8), OUTFIT.farSkin, 0.6),
    line(curve([0, -34], 15, 5.5), OUTFIT.lips, 0.7),
  ].join('');
}
