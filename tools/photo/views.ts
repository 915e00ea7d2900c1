import {createHash} from 'node:crypto';
import {mean} from '@wellness/core';
import sharp from 'sharp';
import {SIDE_PX} from '../../apps/server/src/analysis/model/siglip';
import {clamp} from '../../apps/server/src/analysis/model/vectors';
import {
  placeOf,
  type Region,
} from '../../apps/server/src/analysis/recognition/grid';

/** Where Nutrition5k's fixed camera has the plate, as shares of the width. */
const PLATE = {left: 0.18, width: 0.78};
/** The least and most of the frame's side that the plate takes in each view. */
const DISTANCES = [
  [0.7, 1],
  [0.4, 0.75],
] as const;
const PART_HEIGHTS = [0.44, 0.5, 0.56, 0.63];
const CLOSE_UP = {left: 24, top: 20, width: 208, height: 216};

/**
 * Sets a Nutrition5k plate on plain tables, nearer and farther, and in a bright close-up.
 * Without these a fit reads the weight from how much of the frame the food fills.
 */
export async function otherViews(photo: Buffer): Promise<Buffer[]> {
  const size = await sharp(photo).metadata();
  const dice = [...createHash('sha256').update(photo).digest()];
  const between = (least: number, most: number) =>
    least + ((most - least) * dice.pop()!) / 255;

  const plateAlone = () =>
    sharp(photo).extract({
      left: Math.round(size.width * PLATE.left),
      width: Math.round(size.width * PLATE.width),
      top: 0,
      height: size.height,
    });

  const onTables = DISTANCES.map(async ([least, most]) => {
    const width = Math.round(SIDE_PX * between(least, most));
    const height = Math.round(SIDE_PX * between(least, most));
    const grey = between(20, 220);
    const background = {
      r: grey + between(-5, 35),
      g: grey,
      b: grey + between(-20, 15),
    };
    const outline = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="42%" ry="42%"/></svg>`;
    const plate = await plateAlone()
      .resize(width, height, {fit: 'fill'})
      .flip(between(0, 1) < 0.5)
      .modulate({brightness: between(1, 1.5)})
      .composite([{input: Buffer.from(outline), blend: 'dest-in'}])
      .png()
      .toBuffer();
    return sharp({
      create: {width: SIDE_PX, height: SIDE_PX, channels: 3, background},
    })
      .composite([{input: plate}])
      .png()
      .toBuffer();
  });
  const closeUp = plateAlone()
    .resize(SIDE_PX, SIDE_PX, {fit: 'fill'})
    .extract(CLOSE_UP)
    .flip()
    .modulate({brightness: between(1.1, 1.6), saturation: between(1, 1.4)})
    .png()
    .toBuffer();
  return Promise.all([...onTables, closeUp]);
}

/** A square from the middle of the food, with its share of that food. It teaches that what looks large may be near. */
export function partOfPlate(food: Region, turn: number) {
  const places = food.map(placeOf);
  const height = PART_HEIGHTS[turn % PART_HEIGHTS.length]!;
  const width = 0.75 * height;
  const start = (axis: 'x' | 'y', length: number) =>
    clamp(
      (mean(places.map(place => place[axis])) ?? 0.5) - length / 2,
      0,
      1 - length,
    );
  const [left, top] = [start('x', width), start('y', height)];
  const inside = places.filter(
    ({x, y}) => x > left && x < left + width && y > top && y < top + height,
  );
  return {
    box: {left, top, width, height},
    share: inside.length / places.length || 1,
  };
}
