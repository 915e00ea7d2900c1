import {
  allStamps,
  editOf,
  latest,
  stampAfter,
  stampOf,
  timeOf,
  type Change,
  type Stamps,
} from '@wellness/core';

/** `timed` has the stamp given to each recent claimed time, so that a replay gets the same one. */
export type StoredChange = Change & {timed?: Stamps};

export interface Clock {
  now: Date;
  /** How far the sender's clock is behind. */
  behindMs: number;
}

// A smaller difference is the request's own journey.
const TOLERANCE_MS = 2000;
const SLIGHTLY_FAST_MS = 5 * 60_000;
const REMEMBERED_TIMES = 24;

export function senderClock(now: Date, sentAt: string | undefined): Clock {
  const behindMs = sentAt ? now.getTime() - Date.parse(sentAt) : 0;
  return {now, behindMs: Math.abs(behindMs) > TOLERANCE_MS ? behindMs : 0};
}

const instant = (ms: number) => new Date(Math.max(0, ms)).toISOString();

/** Stamps a sent change by the server's clock, so that a phone whose clock is fast wins nothing by it. */
export function onServerTime(
  sent: Change,
  stored: StoredChange | undefined,
  {now, behindMs}: Clock,
): {change: Change; timed?: Stamps} {
  const timed = {...stored?.timed};
  const corrected = (claim: string) =>
    (timed[claim] ??= instant(Math.min(timeOf(claim) + behindMs, +now)));

  // With no clock to go by, a time to come counts as its arrival. Two that are far off keep their order.
  function notAhead(claim: string) {
    if (timed[claim] || timeOf(claim) <= +now) return timed[claim] ?? claim;
    const [next] = Object.keys(timed)
      .filter(other => other > claim && timed[other]!.endsWith(` ${other}`))
      .sort();
    const isSlight = timeOf(claim) - +now < SLIGHTLY_FAST_MS;
    const arrival = next && !isSlight ? timeOf(timed[next]!) : +now;
    return (timed[claim] = `${instant(arrival)} ${instant(timeOf(claim))}`);
  }

  const {edits, ...change} = sent;
  const stamps: Stamps = {};
  for (const field of Object.keys({...allStamps(sent), ...edits})) {
    const seen = notAhead(stampOf(sent, field));
    const edit = editOf(sent, field);
    stamps[field] = edit ? stampAfter(seen, corrected(edit)) : seen;
  }
  const recent = Object.entries(timed)
    .sort(([, a], [, b]) => (a < b ? -1 : 1))
    .slice(-REMEMBERED_TIMES);
  const record = latest(edits)
    ? {...change.record, updatedAt: instant(timeOf(latest(stamps)))}
    : change.record;
  return {
    change: {...change, record, stamps} as Change,
    ...(recent.length > 0 && {timed: Object.fromEntries(recent)}),
  };
}
