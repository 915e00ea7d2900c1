import sharp from 'sharp';
import {sceneFor} from './picture/scene';
import type {Motion} from './rig/pose';
import {skeletonAt} from './rig/skeleton';

const CELL_PX = 240;
const COLUMNS = 8;

/** One row for each motion, showing a single trip round its keys. */
export async function writeContactSheet(motions: Motion[], path: string) {
  const cells = [];
  for (const [row, motion] of motions.entries()) {
    const draw = sceneFor(motion, 'work');
    for (let column = 0; column < COLUMNS; column++) {
      const svg = Buffer.from(draw(skeletonAt(motion, column / COLUMNS)));
      const input = await sharp(svg).resize(CELL_PX).toBuffer();
      cells.push({input, left: column * CELL_PX, top: row * CELL_PX});
    }
  }
  const size = {width: COLUMNS * CELL_PX, height: motions.length * CELL_PX};
  await sharp({create: {...size, channels: 3, background: 'white'}})
    .composite(cells)
    .toFile(path);
}
