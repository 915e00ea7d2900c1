import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {rename} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';
import sharp from 'sharp';
import {FRAME_RATE} from '../../apps/server/src/catalogue/workouts/clips';
import {SAMPLE_RATE} from '../../apps/server/src/catalogue/workouts/tones';
import {PICTURE_PX} from './picture/camera';

// The server joins clips frame by frame. That needs the same headers in all of them
// (stitchable) and frames stored in the order shown (no B-frames).
const CLIP_OPTIONS = `
  -f rawvideo -pixel_format rgba -video_size ${PICTURE_PX}x${PICTURE_PX} -framerate ${FRAME_RATE} -i -
  -vf scale=out_color_matrix=bt709,format=yuv420p
  -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -color_range tv
  -c:v libx264 -profile:v main -level 3.1 -preset slow -tune animation -crf 26
  -refs 4 -bf 0 -g ${5 * FRAME_RATE} -x264-params stitchable=1:scenecut=0 -threads 1
  -bsf:v filter_units=remove_types=6`;

// Noise substitution would make a packet's sound depend on those before it.
const SOUND_OPTIONS = `
  -f f32le -ar ${SAMPLE_RATE} -ac 1 -i -
  -c:a aac -aac_pns 0 -b:a 32k -flags:a +bitexact`;

async function encode(
  path: string,
  options: string,
  input: Iterable<Buffer> | AsyncIterable<Buffer>,
) {
  // A running server may read the old file meanwhile.
  const draft = `${path}.part`;
  const all = `-loglevel error -y ${options} -fflags +bitexact -f mp4`;
  const ffmpeg = spawn('ffmpeg', [...all.split(/\s+/), draft], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  await Promise.all([once(ffmpeg, 'close'), pipeline(input, ffmpeg.stdin)]);
  if (ffmpeg.exitCode !== 0) throw new Error(`ffmpeg could not write ${path}.`);
  await rename(draft, path);
}

export const encodeSound = (path: string, samples: Float32Array) =>
  encode(path, SOUND_OPTIONS, [Buffer.from(samples.buffer)]);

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
  await encode(path, CLIP_OPTIONS, pixels());
}
