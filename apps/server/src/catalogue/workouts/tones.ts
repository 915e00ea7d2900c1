import {isOtherSide, type Segment} from '@wellness/core';
import {contentPath} from '../../paths';

export const SAMPLE_RATE = 24_000;
/** AAC can be cut only between its packets of 1,024 samples. */
export const SOUND_PACKET_SEC = 1024 / SAMPLE_RATE;
/** A tone's file has this many packets before its first note, and ends in silence, so it joins without a click. */
export const LEAD_IN_PACKETS = 2;

export type Sound = 'start' | 'tick' | 'side' | 'rest' | 'finish' | 'silence';

export interface Tone {
  sound: Sound;
  atSec: number;
}

export const soundPath = (sound: Sound) =>
  contentPath('workouts', 'tones', `${sound}.m4a`);

function openingSound(segment: Segment, before: Segment[]): Sound | undefined {
  if (segment.phase === 'work') return 'start';
  if (segment.phase === 'preview' && isOtherSide(segment, before))
    return 'side';
  return before.at(-1)?.phase === 'work' ? 'rest' : undefined;
}

/** Every move is counted in and out. The finish takes the last count, since nothing can sound after the end. */
export function tonesOf(segments: Segment[]): Tone[] {
  const tones = segments.flatMap((segment, index): Tone[] => {
    const sound = openingSound(segment, segments.slice(0, index));
    const counts = segment.phase === 'rest' ? [] : [3, 2, 1];
    return [
      ...(sound ? [{sound, atSec: segment.startSec}] : []),
      ...counts.map((left): Tone => ({
        sound: 'tick',
        atSec: segment.endSec - left,
      })),
    ];
  });
  return [...tones.slice(0, -1), {...tones.at(-1)!, sound: 'finish'}];
}
