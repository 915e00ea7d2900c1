interface Shape {
  path: string;
  fill: string;
}

/** A picture `size` wide that shows the middle `span` units of the grid. */
interface Frame {
  size: number;
  span: number;
}

/** Android's adaptive icon grid. Every launcher shows the middle circle of 66. */
export const GRID = 108;

export const ground = (fill: string): Shape => ({
  path: `M0 0H${GRID}V${GRID}H0Z`,
  fill,
});

/** The app's mark: a sprout growing from a bowl. */
export function sprout(leaf: string, bowl: string): Shape[] {
  const stem =
    'M52.2 63C51.8 54 52.8 49 56.6 43.6L58.6 45C55.6 49.6 54.7 54 55.1 63Z';
  const highLeaf =
    'M55.4 47.6C53.2 37 60 29.4 72.4 29.6C73.4 41 66.6 48.6 55.4 47.6Z';
  const lowLeaf =
    'M53.6 54.4C43.6 55.6 37 49.6 36.8 39.4C47.4 38.4 54.2 44.4 53.6 54.4Z';
  const dish =
    'M36.4 62H71.6Q74 62 73.7 64.4C72.6 73.6 64.6 79.6 54 79.6C43.4 79.6 35.4 73.6 34.3 64.4Q34 62 36.4 62Z';
  return [
    ...[stem, highLeaf, lowLeaf].map(path => ({path, fill: leaf})),
    {path: dish, fill: bowl},
  ];
}

export function toSvg(shapes: Shape[], {size, span}: Frame): string {
  const margin = (GRID - span) / 2;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${margin} ${margin} ${span} ${span}">`,
    ...shapes.map(({path, fill}) => `  <path fill="${fill}" d="${path}"/>`),
    '</svg>\n',
  ].join('\n');
}

export function toVectorDrawable(shapes: Shape[], {size, span}: Frame): string {
  const shift = (span - GRID) / 2;
  return [
    '<!-- Written by `npm run icons`. -->',
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    `    android:width="${size}dp" android:height="${size}dp"`,
    `    android:viewportWidth="${span}" android:viewportHeight="${span}">`,
    `    <group android:translateX="${shift}" android:translateY="${shift}">`,
    ...shapes.map(
      ({path, fill}) =>
        `        <path android:fillColor="${fill}" android:pathData="${path}" />`,
    ),
    '    </group>',
    '</vector>\n',
  ].join('\n');
}
