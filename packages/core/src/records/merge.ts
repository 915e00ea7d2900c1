import {joinSpans, watchedSeconds} from '../workouts/spans';
import type {Change} from './changes';
import type {WorkoutProgress} from './workouts';

// Field order is ignored, because Postgres does not keep it.
const fingerprint = ({record}: Change) =>
  JSON.stringify(record, Object.keys(record).sort());

export function isSameChange(a: Change, b: Change): boolean {
  return !a.deleted === !b.deleted && fingerprint(a) === fingerprint(b);
}

/** Equal stamps are settled by content, so the order of arrival never matters. */
function byAge(a: Change, b: Change): [older: Change, newer: Change] {
  const aIsNewer =
    a.record.updatedAt === b.record.updatedAt
      ? fingerprint(a) > fingerprint(b)
      : a.record.updatedAt > b.record.updatedAt;
  return aIsNewer ? [b, a] : [a, b];
}

function mergeProgress(
  older: WorkoutProgress,
  newer: WorkoutProgress,
): WorkoutProgress {
  const round = Math.max(older.round, newer.round);
  const current = [older, newer].filter(progress => progress.round === round);
  const spans = joinSpans(current.flatMap(progress => progress.spans));
  const completions = [older.completedAt, newer.completedAt].filter(
    at => at !== null,
  );
  return {
    ...newer,
    round,
    spans,
    watchedSec: Math.max(
      watchedSeconds(spans),
      ...current.map(progress => progress.watchedSec),
    ),
    positionSec: (newer.round === round ? newer : older).positionSec,
    roundCompleted: current.some(progress => progress.roundCompleted),
    completed: older.completed || newer.completed,
    completedAt: completions.sort()[0] ?? null,
  };
}

/** Settles two versions of one record. The phone and the server both use it. */
export function mergeChanges(
  stored: Change | undefined,
  incoming: Change,
): Change {
  if (!stored) return incoming;
  if (stored.deleted || incoming.deleted) {
    // A tombstone needs the record's date, by which phones find it.
    const [date] = [stored, incoming].flatMap(
      ({record}) => ('date' in record && record.date) || [],
    );
    const deletion = stored.deleted ? stored : incoming;
    return {
      ...deletion,
      record: {...deletion.record, ...(date && {date})},
    } as Change;
  }
  const [older, newer] = byAge(stored, incoming);
  if (older.kind === 'workoutProgress' && newer.kind === 'workoutProgress') {
    return {
      kind: newer.kind,
      record: mergeProgress(older.record, newer.record),
    };
  }
  if (older.kind === 'achievement' && newer.kind === 'achievement') {
    return older.record.earnedAt <= newer.record.earnedAt ? older : newer;
  }
  return newer;
}

/** An edit is stamped later than the version it changed, whatever the clock says. */
export function stampAfter(previous: string | undefined, now: Date): string {
  return new Date(
    Math.max(now.getTime(), previous ? Date.parse(previous) + 1 : 0),
  ).toISOString();
}
