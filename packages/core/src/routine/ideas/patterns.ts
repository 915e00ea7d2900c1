import {dayRange, weekdayOf} from '../../days';
import {hasEntries, type DayLog} from '../../diary';
import {mean, sum} from '../../numbers';
import {DAILY_VALUES, type Measure} from '../../reports';
import {profileOn} from '../../target';
import {isOrdinaryWeek, unfasted, usualOf} from './reading';
import type {Evidence, IdeaRule} from './rule';

const WEEKDAYS_SEEN = 3;
const OTHER_DAYS_SEEN = 10;
const LOW_SHARE = 0.75;

/** A weekday still ahead that was well under the other days every time it was logged. */
export function lowWeekday(measure: Measure, evidence: Evidence) {
  const logs = unfasted(evidence.month, evidence);
  for (const day of evidence.ahead) {
    const weekday = weekdayOf(day);
    const same = logs.filter(log => weekdayOf(log.day) === weekday);
    const rest = logs.filter(log => !same.includes(log));
    const usual = usualOf(measure, same, evidence, WEEKDAYS_SEEN);
    const others = usualOf(measure, rest, evidence, OTHER_DAYS_SEEN);
    if (
      usual &&
      others &&
      !evidence.wasFasted(day) &&
      same.every(log => (DAILY_VALUES[measure](log) ?? 0) <= others * LOW_SHARE)
    )
      return {weekday, usual, others};
  }
}

/** The week's highest day, if it stands at least `gap` above the average of the others. */
export function bestDayOf(measure: Measure, gap: number, evidence: Evidence) {
  const valueOf = (log: DayLog) => DAILY_VALUES[measure](log) ?? 0;
  const [best, ...rest] = [...evidence.week].sort(
    (a, b) => valueOf(b) - valueOf(a),
  );
  const others = usualOf(measure, rest, evidence);
  if (
    best &&
    others &&
    isOrdinaryWeek(evidence) &&
    valueOf(best) >= others + gap
  )
    return {weekday: weekdayOf(best.day), usual: valueOf(best), others};
}

const MOOD_DAYS = 14;
const DAYS_ON_EACH_SIDE = 5;
export const LEAST_MOOD_GAP = 0.5;
const STANDARD_ERRORS = 2;

function squaredError(moods: readonly number[]): number {
  const middle = mean(moods)!;
  const squares = sum(moods.map(mood => (mood - middle) ** 2));
  return squares / (moods.length - 1) / moods.length;
}

/**
 * The mood was higher on the days that something `happened`, by more than its
 * ordinary ups and downs would explain. Null is a day that says nothing either way.
 */
export function betterMood(
  {month}: Evidence,
  happened: (log: DayLog) => boolean | null,
) {
  const moodsWhen = (outcome: boolean) =>
    month.flatMap(log => (happened(log) === outcome && log.mood) || []);
  const [kept, rest] = [moodsWhen(true), moodsWhen(false)];
  if (
    kept.length + rest.length < MOOD_DAYS ||
    Math.min(kept.length, rest.length) < DAYS_ON_EACH_SIDE
  )
    return;
  const [mood, otherMood] = [mean(kept)!, mean(rest)!];
  const noise = Math.sqrt(squaredError(kept) + squaredError(rest));
  if (mood - otherMood >= Math.max(LEAST_MOOD_GAP, STANDARD_ERRORS * noise))
    return {days: kept.length, mood, otherMood};
}

const MEASURE_OF = {stepGoal: 'steps', waterGoalMl: 'water'} as const;
type Goal = keyof typeof MEASURE_OF;

export const reachesAim =
  (measure: Measure): IdeaRule['kept'] =>
  (log, {aim = 0}) =>
    (DAILY_VALUES[measure](log) ?? 0) >= aim;

/** Someone who logs on most days, but hardly ever this. */
export const unkeptHabit = (measure: Measure): IdeaRule => {
  const kept = (log: DayLog) => DAILY_VALUES[measure](log) !== null;
  return {
    whenFasting: 'too',
    find: ({week}) =>
      week.filter(kept).length <= 1
        ? {days: week.filter(hasEntries).length}
        : undefined,
    kept,
  };
};

/** The mood was higher on the days that this goal was reached. */
export const moodAtGoal =
  (goal: Goal): IdeaRule['find'] =>
  evidence => {
    const found = betterMood(evidence, log => {
      const value = DAILY_VALUES[MEASURE_OF[goal]](log);
      return value
        ? value >= profileOn(evidence.profiles, log.day)![goal]
        : null;
    });
    return found && {...found, aim: evidence.profile[goal]};
  };

const DAYS_FOR_A_GOAL = 5;

/** A goal a little higher, or one within reach. A goal just changed is left alone. */
export const fittedGoal =
  (
    goal: Goal,
    {up, down, least, most}: Record<'up' | 'down' | 'least' | 'most', number>,
  ): IdeaRule['find'] =>
  evidence => {
    const {week, today, profile, profiles} = evidence;
    const measure = MEASURE_OF[goal];
    const current = profile[goal];
    const usual = usualOf(measure, week, evidence, DAYS_FOR_A_GOAL);
    const settled = dayRange(week[0]!.day, today).every(
      day => profileOn(profiles, day)?.[goal] === current,
    );
    if (!usual || !settled || !isOrdinaryWeek(evidence)) return;
    const reached = week.filter(
      log => (DAILY_VALUES[measure](log) ?? 0) >= current,
    ).length;
    const higher = current + up;
    const lower = Math.max(least, (Math.floor(usual / down) + 1) * down);
    if (reached >= DAYS_FOR_A_GOAL && usual >= higher && higher <= most)
      return {usual, replaces: current, aim: higher};
    if (reached <= 1 && lower <= current - down && lower - usual <= 2 * down)
      return {usual, replaces: current, aim: lower};
  };
