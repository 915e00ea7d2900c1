import type {Segment} from '@wellness/core';
import type {Routine} from './catalogueSchema';
import {PREVIEW_SEC} from './clips';

/** Every move is shown, then done. A rest follows each move of the circuit. */
export function segmentsOf(routine: Routine): Segment[] {
  const {easeIn, circuit, rounds, coolDown, gentleSec, workSec, restSec} =
    routine;
  const gentle = (moveId: string) => ({moveId, workSec: gentleSec, restSec: 0});
  const round = circuit.map(moveId => ({moveId, workSec, restSec}));
  const turns = [
    ...easeIn.map(gentle),
    ...Array.from({length: rounds}, () => round).flat(),
    ...coolDown.map(gentle),
  ];

  const segments: Segment[] = [];
  const append = (phase: Segment['phase'], moveId: string, seconds = 0) => {
    const startSec = segments.at(-1)?.endSec ?? 0;
    if (seconds > 0)
      segments.push({phase, moveId, startSec, endSec: startSec + seconds});
  };
  turns.forEach((turn, index) => {
    append('rest', turn.moveId, turns[index - 1]?.restSec);
    append('preview', turn.moveId, PREVIEW_SEC);
    append('work', turn.moveId, turn.workSec);
  });
  return segments;
}
