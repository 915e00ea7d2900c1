import {isOtherSide, type Move, type Segment} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {useLocale} from '#/hooks/language';

// The voice waits for the tone that opens a segment.
const TONE_SEC = 1;

/** What to show and to say at the playhead. Undefined for a film, and at the end. */
export function useCoaching(
  segments: Segment[],
  moves: Move[],
  positionSec: number,
) {
  const {t} = useTranslation('workouts');
  const language = useLocale() === 'ar' ? 'Ar' : 'En';
  const index = segments.findIndex(({endSec}) => endSec > positionSec);
  const moveAt = (place: number) =>
    moves.find(({id}) => id === segments[place]?.moveId);
  const [segment, move] = [segments[index], moveAt(index)];
  if (!segment || !move) return undefined;

  const {phase, startSec, endSec} = segment;
  const words = {move: move[`name${language}`], cue: move[`cue${language}`]};
  const line =
    phase === 'rest'
      ? 'rest'
      : isOtherSide(segment, segments.slice(0, index))
        ? 'side'
        : 'next';
  const speaks = phase !== 'work' && positionSec >= startSec + TONE_SEC;
  return {
    ...words,
    phase,
    secondsLeft: Math.ceil(endSec - positionSec),
    easier: move[`easier${language}`],
    next: phase === 'work' ? moveAt(index + 1)?.[`name${language}`] : undefined,
    spoken: speaks ? t(`voice.${line}`, words) : undefined,
  };
}

export type Coaching = NonNullable<ReturnType<typeof useCoaching>>;
