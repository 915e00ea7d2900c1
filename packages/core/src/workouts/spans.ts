import {roundTo, sum} from '../numbers';

/** [from, to] in seconds of a video. */
export type Span = [number, number];

/** Sorted, with touching and overlapping spans joined. */
export function joinSpans(spans: readonly Span[]): Span[] {
  const joined: Span[] = [];
  for (const [from, to] of [...spans].sort((a, b) => a[0] - b[0])) {
    const last = joined.at(-1);
    if (last && from <= last[1]) last[1] = Math.max(last[1], to);
    else joined.push([from, to]);
  }
  return joined;
}

/** Distinct seconds: a replayed part counts once. */
export function watchedSeconds(spans: readonly Span[]): number {
  return roundTo(sum(joinSpans(spans).map(([from, to]) => to - from)), 2);
}
