import {mean, type PhotoPlace} from '@wellness/core';
import {GRID} from '../model/siglip';
import {clamp, indexOfMax} from '../model/vectors';
import type {Box} from '../photo';

/** Some of the grid's patches, each by its number, row by row. */
export type Region = number[];

export const WHOLE_GRID: Region = [...Array(GRID ** 2).keys()];

const rowOf = (patch: number) => Math.floor(patch / GRID);
const columnOf = (patch: number) => patch % GRID;

/** For each patch: itself and the eight around it. */
export const NEAR: Region[] = WHOLE_GRID.map(patch =>
  WHOLE_GRID.filter(
    other =>
      Math.abs(rowOf(other) - rowOf(patch)) <= 1 &&
      Math.abs(columnOf(other) - columnOf(patch)) <= 1,
  ),
);

export const isOnEdge = (patch: number) => NEAR[patch]!.length < 9;

export const union = (...regions: Region[]): Region =>
  [...new Set(regions.flat())].sort((a, b) => a - b);

export const within = (region: Region, other: Region) =>
  region.filter(patch => other.includes(patch));

export const without = (region: Region, other: Region) =>
  region.filter(patch => !other.includes(patch));

/** For each patch of the grid, the share of it and its neighbours that is in the region. */
export function sharesAround(region: Region): number[] {
  const inside = new Set(region);
  return NEAR.map(
    near => near.filter(patch => inside.has(patch)).length / near.length,
  );
}

/** Drops specks: the model keeps notes on the whole photo in scattered background patches. */
export function solid(region: Region, leastAround: number): Region {
  const shares = sharesAround(region);
  return region.filter(patch => shares[patch]! > leastAround);
}

/** The parts that hang together side by side, the largest first. */
export function islands(region: Region): Region[] {
  const left = new Set(region);
  const found: Region[] = [];
  for (const first of left) {
    const island = [first];
    left.delete(first);
    for (const patch of island) {
      const beside = NEAR[patch]!.filter(
        other =>
          rowOf(other) === rowOf(patch) || columnOf(other) === columnOf(patch),
      );
      island.push(...beside.filter(other => left.delete(other)));
    }
    found.push(island);
  }
  return found.sort((a, b) => b.length - a.length);
}

/** How much of the shorter outline runs along the other region: 0 apart, 1 enclosed. */
export function contact(a: Region, b: Region): number {
  const outline = (region: Region) =>
    without(
      region.flatMap(patch => NEAR[patch]!),
      region,
    );
  const aroundA = outline(a);
  return (
    within(aroundA, b).length / Math.min(aroundA.length, outline(b).length)
  );
}

export const placeOf = (patch: number): PhotoPlace => ({
  x: (columnOf(patch) + 0.5) / GRID,
  y: (rowOf(patch) + 0.5) / GRID,
});

export const patchAt = ({x, y}: PhotoPlace) =>
  Math.floor(y * GRID) * GRID + Math.floor(x * GRID);

/** Where a place in a crop lies in the whole photo. */
export const uncrop = ({x, y}: PhotoPlace, box: Box): PhotoPlace => ({
  x: box.left + x * box.width,
  y: box.top + y * box.height,
});

/** A point on the region itself, even when it is a ring or lies in several heaps. */
export function middleOf(region: Region): PhotoPlace {
  const places = islands(region)[0]!.map(placeOf);
  const x = mean(places.map(place => place.x))!;
  const y = mean(places.map(place => place.y))!;
  return places[
    indexOfMax(places.map(place => -Math.hypot(place.x - x, place.y - y)))
  ]!;
}

/** The margin and the least side are in patches. */
export function boxAround(region: Region, margin: number, least: number): Box {
  const span = (lines: number[]) => {
    const [from, to] = [Math.min(...lines), Math.max(...lines) + 1];
    const length = clamp(to - from + 2 * margin, least, GRID);
    const start = clamp((from + to - length) / 2, 0, GRID - length);
    return [start / GRID, length / GRID] as const;
  };
  const [left, width] = span(region.map(columnOf));
  const [top, height] = span(region.map(rowOf));
  return {left, top, width, height};
}
