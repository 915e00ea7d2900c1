export const SEASONS = [1, 2, 3] as const;
export const LEVELS = ['warmup', 'strength', 'advanced'] as const;
export type Season = (typeof SEASONS)[number];
type Level = (typeof LEVELS)[number];

export interface Move {
  id: string;
  nameAr: string;
  nameEn: string;
  cueAr: string;
  cueEn: string;
  easierAr: string;
  easierEn: string;
}

/** A stretch of a video. During a preview or a rest, `moveId` is the move that comes next. */
export interface Segment {
  phase: 'preview' | 'work' | 'rest';
  moveId: string;
  startSec: number;
  endSec: number;
}

const withoutSide = (moveId: string) => moveId.replace(/-(left|right)$/, '');

/** Whether a segment's move is the one done just before it, on the other side. */
export function isOtherSide({moveId}: Segment, before: readonly Segment[]) {
  const done = before.findLast(({phase}) => phase === 'work')?.moveId ?? moveId;
  return done !== moveId && withoutSide(done) === withoutSide(moveId);
}

export interface Workout {
  id: string;
  season: Season;
  level: Level;
  order: number;
  titleAr: string;
  titleEn: string;
  /** Absolute, or a path on the app's server. So is `posterUrl`. */
  videoUrl: string;
  posterUrl: string | null;
  durationSec: number;
  /** Empty for a filmed video that carries its own guidance. */
  segments: Segment[];
}

export interface WorkoutCatalogue {
  workouts: Workout[];
  moves: Move[];
}
