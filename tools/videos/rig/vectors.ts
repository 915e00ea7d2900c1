/** Centimetres: x to the figure's left, y up, z forwards. */
export type Vec = readonly [x: number, y: number, z: number];

/** Degrees: bowing forwards, turning to the left, leaning to the left. */
export type Angles = readonly [bow: number, turn: number, lean: number];

/** Takes a vector from a body part's own axes to the room's. */
export type Axes = (local: Vec) => Vec;

export const radians = (degrees: number) => (degrees * Math.PI) / 180;
export const add = (a: Vec, b: Vec): Vec => [
  a[0] + b[0],
  a[1] + b[1],
  a[2] + b[2],
];
export const scale = (v: Vec, by: number): Vec => [
  v[0] * by,
  v[1] * by,
  v[2] * by,
];
export const advance = (from: Vec, direction: Vec, by: number) =>
  add(from, scale(direction, by));
const between = (from: Vec, to: Vec) => advance(to, from, -1);
export const dot = (a: Vec, b: Vec) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const distance = (a: Vec, b: Vec) => Math.hypot(...between(a, b));
export const unit = (v: Vec) => scale(v, 1 / Math.hypot(...v));
export const towards = (from: Vec, to: Vec) => unit(between(from, to));
export const mix = (a: Vec, b: Vec, share: number) =>
  advance(a, between(a, b), share);

export const cross = (a: Vec, b: Vec): Vec => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

/** Turns one unit vector towards another at an even speed. */
export function swing(from: Vec, to: Vec, share: number): Vec {
  const angle = Math.acos(Math.min(1, dot(from, to)));
  if (angle < 1e-4) return from;
  return unit(
    advance(
      scale(from, Math.sin((1 - share) * angle)),
      to,
      Math.sin(share * angle),
    ),
  );
}

function spin(a: number, b: number, degrees: number) {
  const [sin, cos] = [Math.sin(radians(degrees)), Math.cos(radians(degrees))];
  return [a * cos + b * sin, b * cos - a * sin] as const;
}

export function rotate([x, y, z]: Vec, [bow, turn, lean]: Angles): Vec {
  [x, z] = spin(x, z, turn);
  [z, y] = spin(z, y, bow);
  [x, y] = spin(x, y, lean);
  return [x, y, z];
}
