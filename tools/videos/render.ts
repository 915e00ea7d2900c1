import {parseArgs} from 'node:util';
import sharp from 'sharp';
import {
  clipPath,
  posterPath,
  PREVIEW_SEC,
  WORK_STEP_SEC,
} from '../../apps/server/src/catalogue/workouts/clips';
import {writeContactSheet} from './contactSheet';
import {encodeClip} from './encode';
import {MOTIONS, RESTS} from './moves';
import {sceneFor} from './picture/scene';
import {type Motion, wayIn} from './rig/pose';
import {skeletonAt, skeletonOf} from './rig/skeleton';
import {renderTones} from './tones';

const POSTER_PX = 480;
const GET_READY_SEC = 2;

async function renderLoop(id: string, motion: Motion, phase: 'work' | 'rest') {
  const draw = sceneFor(motion, phase);
  const seconds = WORK_STEP_SEC / motion.loops;
  await encodeClip(clipPath(phase, id), seconds, second =>
    draw(skeletonAt(motion, second / seconds)),
  );
}

/** Shows the move a little slower, or the way into a held one, then waits where the work begins. */
async function renderPreview(id: string, motion: Motion) {
  const draw = sceneFor(motion, 'preview');
  const entering = wayIn(motion);
  const trips = entering ? 1.5 : Math.max(1, Math.floor(motion.loops * 0.7));
  const shownSec = Math.max(
    PREVIEW_SEC - GET_READY_SEC,
    WORK_STEP_SEC / motion.loops,
  );
  await encodeClip(clipPath('preview', id), PREVIEW_SEC, second =>
    draw(
      skeletonAt(entering ?? motion, trips * Math.min(1, second / shownSec)),
    ),
  );
}

async function renderPoster(id: string, motion: Motion) {
  const draw = sceneFor(motion, 'work');
  const svg = draw(skeletonOf(motion.keys[motion.posterKey ?? 1]!));
  await sharp(Buffer.from(svg))
    .resize(POSTER_PX)
    .jpeg({quality: 84, mozjpeg: true, chromaSubsampling: '4:4:4'})
    .toFile(posterPath(id));
}

const {values, positionals} = parseArgs({
  allowPositionals: true,
  options: {sheet: {type: 'string'}, tones: {type: 'boolean'}},
});
const known = new Map(Object.entries({...MOTIONS, ...RESTS}));
const chosen = (positionals.length > 0 ? positionals : [...known.keys()]).map(
  id => {
    const motion = known.get(id);
    if (!motion)
      throw new Error(
        `No move is called "${id}". There are: ${[...known.keys()].join(', ')}.`,
      );
    return {id, motion};
  },
);

if (values.tones) {
  await renderTones();
} else if (values.sheet) {
  await writeContactSheet(
    chosen.map(move => move.motion),
    values.sheet,
  );
} else {
  for (const {id, motion} of chosen) {
    if (id in RESTS) {
      await renderLoop(id, motion, 'rest');
    } else {
      await Promise.all([
        renderPreview(id, motion),
        renderLoop(id, motion, 'work'),
        renderPoster(id, motion),
      ]);
    }
    console.log(`Rendered ${id}`);
  }
}
