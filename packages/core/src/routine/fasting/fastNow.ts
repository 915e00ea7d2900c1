import {addDays, localDay, localMoment, type Day} from '../../days';
import {nextFastDay, type Fasts} from './fastDays';
import {fastHoursIfFasted, minutesAfter, type FastHours} from './hours';
import {ramadanNear, type Ramadan} from './ramadanDates';

const MINUTES_AT_IFTAR = 90;
const MINUTES_OF_NOTICE = 12 * 60;
const GREETING_DAYS = 7;

export interface FastNow {
  phase: 'before' | 'during' | 'complete';
  /** The day on which the fast starts. */
  day: Day;
  hours: FastHours;
  /** To the start before the fast, and to the end during it. */
  minutesLeft: number;
  /** How much of the fast has passed, from 0 to 1. */
  share: number;
}

function spanOn(fasts: Fasts, day: Day) {
  const hours = fastHoursIfFasted(fasts, day);
  if (!hours) return undefined;
  const endDay = hours.start < hours.end ? day : addDays(day, 1);
  return {
    day,
    hours,
    from: localMoment(day, hours.start),
    to: localMoment(endDay, hours.end),
  };
}

/** The fast that is under way, has just ended, or starts by the morning. */
export function fastNow(fasts: Fasts, now: Date): FastNow | undefined {
  const today = localDay(now);
  const todays = spanOn(fasts, today);
  // Yesterday's matters when it runs overnight, unless fasting has since been switched off.
  const spans = [
    todays && spanOn(fasts, addDays(today, -1)),
    todays,
    spanOn(fasts, addDays(today, 1)),
  ].filter(span => span !== undefined);
  const minutesTo = (moment: Date) =>
    Math.ceil((moment.getTime() - now.getTime()) / 60_000);

  const current = spans.find(({from, to}) => from <= now && now < to);
  if (current) {
    const {day, hours, from, to} = current;
    const minutesLeft = minutesTo(to);
    const share = 1 - minutesLeft / (minutesLeft - minutesTo(from));
    return {phase: 'during', day, hours, minutesLeft, share};
  }
  const ended = spans.findLast(({to}) => to <= now && localDay(to) === today);
  const next = spans.find(
    ({from}) => from > now && minutesTo(from) <= MINUTES_OF_NOTICE,
  );
  if (ended && (!next || now < minutesAfter(ended.to, MINUTES_AT_IFTAR)))
    return {
      phase: 'complete',
      day: ended.day,
      hours: ended.hours,
      minutesLeft: 0,
      share: 1,
    };
  return (
    next && {
      phase: 'before',
      day: next.day,
      hours: next.hours,
      minutesLeft: minutesTo(next.from),
      share: 0,
    }
  );
}

/** In Ramadan and the week of its Eid, for someone who fasts any day of it. */
export function fastedRamadan(fasts: Fasts, day: Day): Ramadan | undefined {
  const ramadan = ramadanNear(fasts.ramadans, day);
  const isNear =
    day >= ramadan.firstDay && day < addDays(ramadan.eid, GREETING_DAYS);
  const first = isNear && nextFastDay(fasts, ramadan.firstDay);
  return first && first <= ramadan.lastDay ? ramadan : undefined;
}
