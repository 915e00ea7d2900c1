import type {BodyPart} from '../rig/limbs';
import {add, advance, cross, towards, unit, type Vec} from '../rig/vectors';
import type {Camera, Point} from './camera';

/** A lit colour and its shadow. */
type Cloth = readonly [lit: string, shade: string];

export const CIRCLE = Array.from({length: 36}, (_, i): Point => [
  Math.cos((i * Math.PI) / 18),
  Math.sin((i * Math.PI) / 18),
]);

export const on = (part: BodyPart, local: Vec) =>
  add(part.at, part.axes(local));

export const polyline = (points: Point[]) =>
  `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

function halfHull(sorted: Point[]): Point[] {
  const chain: Point[] = [];
  for (const p of sorted) {
    while (chain.length > 1) {
      const [a, b] = [chain.at(-2)!, chain.at(-1)!];
      if ((b[0] - a[0]) * (p[1] - a[1]) > (b[1] - a[1]) * (p[0] - a[0])) break;
      chain.pop();
    }
    chain.push(p);
  }
  return chain.slice(0, -1);
}

/** The convex outline round some solids, as cloth would lie over them. Outlines add up as one path. */
export function wrap(...solids: Point[][]): string {
  const sorted = solids.flat().sort((a, b) => a[0] - b[0] || a[1] - b[1]);
  return `${polyline([...halfHull(sorted), ...halfHull(sorted.toReversed())])}Z`;
}

/** Solids in the room, as points in the picture. */
export function solidsFor({project, pxPerCm}: Camera) {
  return {
    ball: (centre: Vec, radius: number) => {
      const [x, y] = project(centre);
      return CIRCLE.map(([cos, sin]): Point => [
        x + cos * radius * pxPerCm,
        y + sin * radius * pxPerCm,
      ]);
    },
    /** A slice across the trunk or the head. */
    slice: (part: BodyPart, halfWidth: number, halfDepth: number, height = 0) =>
      CIRCLE.map(([cos, sin]) =>
        project(on(part, [cos * halfWidth, height, sin * halfDepth])),
      ),
    /** The open end of a sleeve, a trouser leg or a hem. */
    cuff: (from: Vec, end: Vec, radius: number) => {
      const axis = towards(from, end);
      const across = unit(cross(axis, [0.9, 0.13, -0.41]));
      const over = cross(axis, across);
      return CIRCLE.map(([cos, sin]) =>
        project(
          advance(advance(end, across, cos * radius), over, sin * radius),
        ),
      );
    },
  };
}

export const fill = (path: string, colour: string) =>
  `<path d="${path}" fill="${colour}"/>`;

export const stroke = (path: string, colour: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const inside = (id: string, path: string, content: string) =>
  `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${content}</g>`;

/** Lit from above and the right, with a band of shade along the other edges. */
export const shaded = (
  id: string,
  path: string,
  [lit, shade]: Cloth,
  band: number,
) =>
  fill(path, shade) +
  inside(
    id,
    path,
    `<g transform="translate(${band} ${-0.7 * band})">${fill(path, lit)}</g>`,
  );
