import {
  LEAD_IN_PACKETS,
  SAMPLE_RATE,
  SOUND_PACKET_SEC,
  soundPath,
  type Sound,
} from '../../apps/server/src/catalogue/workouts/tones';
import {encodeSound} from './encode';

type Note = [hertz: number, startSec: number, seconds: number];

// High enough for a phone's speaker. Rising means go, and falling means rest.
const [C5, E5, G5, A5, C6] = [523.25, 659.25, 783.99, 880, 1046.5];
const TUNES: Record<Sound, Note[]> = {
  tick: [[E5, 0, 0.16]],
  start: [
    [G5, 0, 0.3],
    [C6, 0.13, 0.6],
  ],
  rest: [
    [G5, 0, 0.4],
    [C5, 0.22, 0.65],
  ],
  side: [
    [A5, 0, 0.2],
    [E5, 0.16, 0.2],
    [A5, 0.32, 0.5],
  ],
  finish: [
    [C5, 0, 0.3],
    [E5, 0.1, 0.3],
    [G5, 0.2, 0.3],
    [C6, 0.3, 0.5],
  ],
  silence: [],
};

const LOUDNESS = 0.4;
const ATTACK_SEC = 0.008;

/** Like a soft mallet: a quick rise, a faint overtone, and a fade to nothing. */
function levelOf([hertz, startSec, seconds]: Note, second: number): number {
  const age = second - startSec;
  if (age < 0 || age > seconds) return 0;
  const turn = 2 * Math.PI * hertz * age;
  const envelope = Math.min(1, age / ATTACK_SEC) * (1 - age / seconds) ** 2;
  return LOUDNESS * envelope * (Math.sin(turn) + 0.15 * Math.sin(2 * turn));
}

export async function renderTones() {
  // The encoder adds the first packet of the lead-in.
  const leadSec = (LEAD_IN_PACKETS - 1) * SOUND_PACKET_SEC;
  for (const [sound, notes] of Object.entries(TUNES)) {
    const tuneSec = Math.max(
      0,
      ...notes.map(([, from, seconds]) => from + seconds),
    );
    const length = Math.ceil(
      (leadSec + tuneSec + SOUND_PACKET_SEC) * SAMPLE_RATE,
    );
    const samples = Float32Array.from({length}, (_, index) =>
      notes.reduce(
        (level, note) => level + levelOf(note, index / SAMPLE_RATE - leadSec),
        0,
      ),
    );
    await encodeSound(soundPath(sound as Sound), samples);
  }
}
