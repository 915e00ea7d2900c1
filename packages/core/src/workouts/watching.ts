import {roundTo} from '../numbers';
import type {WorkoutProgress} from '../records/workouts';
import {joinSpans, watchedSeconds, type Span} from './spans';
import type {Workout} from './workout';

export const COMPLETE_AT_PERCENT = 90;

// Progress events arrive about four times a second, and not on the dot.
const EVENT_SLACK_SEC = 0.5;
const LONGEST_STEP_SEC = 3;
/** A stretch this short is not worth a jump, to it or over it. */
const SLIVER_SEC = 1;
/** Less of a workout that was already completed is only a look at it. */
const REPEAT_BEGUN_SEC = 30;
const COOL_DOWN_WAITS_MS = 60 * 60_000;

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

export function isUnfinished(progress: Watching | undefined): boolean {
  return (
    progress !== undefined &&
    !progress.roundCompleted &&
    progress.watchedSec > (progress.completed ? REPEAT_BEGUN_SEC : 0)
  );
}

export function nextRound(workoutId: string, stored?: Watching): Watching {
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
  const playedAt = now.toISOString();
  const played = {
    ...watching,
    spans,
    watchedSec,
    positionSec: span[1],
    playedAt,
  };
  return watchedSec * 100 < durationSec * COMPLETE_AT_PERCENT
    ? played
    : {
        ...played,
        roundCompleted: true,
        completed: true,
        completedAt: watching.completedAt ?? playedAt,
      };
}

/** Where the first stretch from `second` on that is still unplayed begins. */
export function nextUnplayed(
  spans: readonly Span[],
  second: number,
  durationSec: number,
): number | undefined {
  let reached = second;
  for (const [from, to] of joinSpans([...spans, [durationSec, durationSec]])) {
    if (from - reached > SLIVER_SEC) return reached;
    reached = Math.max(reached, to);
  }
  return undefined;
}

export const isReplaying = (spans: readonly Span[], second: number) =>
  spans.some(([from, to]) => from <= second && to - second > SLIVER_SEC);

/** Carries on with what is left of a round, or with a cool-down just left. Otherwise it begins the next round. */
export function beginWatching(
  {id, durationSec}: Pick<Workout, 'id' | 'durationSec'>,
  stored: WorkoutProgress | undefined,
  now: Date,
): Watching {
  if (!stored) return nextRound(id);
  const ahead = nextUnplayed(stored.spans, stored.positionSec, durationSec);
  if (!stored.roundCompleted) {
    const positionSec =
      ahead ?? nextUnplayed(stored.spans, 0, durationSec) ?? 0;
    return {...stored, positionSec};
  }
  const isRecent =
    stored.playedAt &&
    now.getTime() - Date.parse(stored.playedAt) < COOL_DOWN_WAITS_MS;
  return isRecent && ahead !== undefined
    ? {...stored, positionSec: ahead}
    : nextRound(id, stored);
}
