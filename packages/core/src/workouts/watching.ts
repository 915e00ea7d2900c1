import {roundTo} from '../numbers';
import type {WorkoutProgress} from '../records/workouts';
import {joinSpans, watchedSeconds, type Span} from './spans';

export const COMPLETE_AT_PERCENT = 90;

// Progress events arrive about four times a second, and not on the dot.
const EVENT_SLACK_SEC = 0.5;
const LONGEST_STEP_SEC = 3;

/** Where the playhead was at a moment. */
export interface PlayheadReading {
  positionSec: number;
  atMs: number;
}

/** The part played between two readings. A jump that real time cannot explain is a seek. */
export function playedBetween(
  before: PlayheadReading,
  after: PlayheadReading,
): Span | null {
  const step = after.positionSec - before.positionSec;
  const possible = Math.min(
    (after.atMs - before.atMs) / 1000 + EVENT_SLACK_SEC,
    LONGEST_STEP_SEC,
  );
  return step > 0 && step <= possible
    ? [roundTo(before.positionSec, 2), roundTo(after.positionSec, 2)]
    : null;
}

export type Watching = Omit<WorkoutProgress, 'updatedAt'>;

/** Carries on with an unfinished round, or begins the next. */
export function beginWatching(
  workoutId: string,
  stored: WorkoutProgress | undefined,
): Watching {
  if (stored && !stored.roundCompleted) return stored;
  return {
    id: workoutId,
    workoutId,
    round: (stored?.round ?? 0) + 1,
    spans: [],
    watchedSec: 0,
    positionSec: 0,
    roundCompleted: false,
    completed: stored?.completed ?? false,
    completedAt: stored?.completedAt ?? null,
  };
}

export function withPlayed(
  watching: Watching,
  span: Span,
  durationSec: number,
  now: Date,
): Watching {
  const spans = joinSpans([...watching.spans, span]);
  const watchedSec = watchedSeconds(spans);
  const played = {...watching, spans, watchedSec, positionSec: span[1]};
  return watchedSec * 100 < durationSec * COMPLETE_AT_PERCENT
    ? played
    : {
        ...played,
        roundCompleted: true,
        completed: true,
        completedAt: watching.completedAt ?? now.toISOString(),
      };
}

/** The start of the first stretch that is still unplayed, ignoring slivers. */
export function firstUnplayedSecond(spans: readonly Span[]): number {
  let reached = 0;
  for (const [from, to] of joinSpans(spans)) {
    if (from - reached > EVENT_SLACK_SEC) break;
    reached = to;
  }
  return reached;
}
