import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {rename} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';
import sharp from 'sharp';
import {FRAME_RATE} from '../../apps/server/src/catalogue/workouts/clips';
import {PICTURE_PX} from './picture/camera';

// The server joins clips frame by frame. That needs the same headers in all of them
// (stitchable) and frames stored in the order shown (no B-frames).
const FFMPEG_OPTIONS = `
  -loglevel error -y
  -f rawvideo -pixel_format rgba -video_size ${PICTURE_PX}x${PICTURE_PX} -framerate ${FRAME_RATE} -i -
  -vf scale=out_color_matrix=bt709,format=yuv420p
  -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -color_range tv
  -c:v libx264 -profile:v main -level 3.1 -preset slow -tune animation -crf 26
  -refs 4 -bf 0 -g ${5 * FRAME_RATE} -x264-params stitchable=1:scenecut=0 -threads 1
  -bsf:v filter_units=remove_types=6 -fflags +bitexact -f mp4`
  .trim()
  .split(/\s+/);

/** Writes an H.264 clip from a function that draws each moment as SVG. */
export async function encodeClip(
  path: string,
  seconds: number,
  svgAt: (second: number) => string,
) {
  async function* pixels() {
    for (let frame = 0; frame < Math.round(seconds * FRAME_RATE); frame++) {
      yield await sharp(Buffer.from(svgAt(frame / FRAME_RATE)))
        .raw()
        .toBuffer();
    }
  }
  // A running server may read the old clip meanwhile.
  const draft = `${path}.part`;
  const ffmpeg = spawn('ffmpeg', [...FFMPEG_OPTIONS, draft], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  await Promise.all([once(ffmpeg, 'close'), pipeline(pixels, ffmpeg.stdin)]);
  if (ffmpeg.exitCode !== 0) throw new Error(`ffmpeg could not write ${path}.`);
  await rename(draft, path);
}
