import {activeMinutes, hasEntries, waterMl, type DayLog} from '../diary';
import {mean, roundTo, sum} from '../numbers';
import {DAILY_VALUES, dailyAverage} from '../reports';
import {knownProtein} from './ideas/reading';
import type {Evidence} from './ideas/rule';
import {DAYS_WORTH_A_LOOK_BACK} from './lookBack';
import {WEEK_DAYS} from './streaks';

// Calories are not among these, so that eating less is never shown as progress.
const LEAST_CHANGE = {
  activeMinutes: 20,
  cups: 1,
  steps: 750,
  protein: 10,
  mood: 0.5,
};
type Compared = keyof typeof LEAST_CHANGE;
const COMPARED = Object.keys(LEAST_CHANGE) as Compared[];
const MOST_SHOWN = 3;

export interface WeekFigure {
  measure: Compared;
  now: number;
  /** Given only when the figure has changed. */
  before?: number;
}

function weeklyMinutes(logs: readonly DayLog[]): number | null {
  const weeks = Array.from({length: logs.length / WEEK_DAYS}, (_, index) =>
    logs.slice(index * WEEK_DAYS, (index + 1) * WEEK_DAYS),
  );
  return mean(
    weeks
      .filter(week => week.filter(hasEntries).length >= DAYS_WORTH_A_LOOK_BACK)
      .map(week => sum(week.map(activeMinutes))),
  );
}

function figureOf(
  measure: Compared,
  logs: readonly DayLog[],
  {today, profile}: Evidence,
): number | null {
  if (measure === 'activeMinutes') return weeklyMinutes(logs);
  const valueOf = {
    ...DAILY_VALUES,
    cups: (log: DayLog) => waterMl(log) / profile.cupMl || null,
    protein: ({meals}: DayLog) => knownProtein(meals),
  }[measure];
  const average = dailyAverage(logs, valueOf, today);
  return average && average.days >= DAYS_WORTH_A_LOOK_BACK
    ? average.value
    : null;
}

/**
 * The week against the person's own earlier ones: what rose, then at most one
 * thing that fell. A fast explains a fall, so none is named after one.
 */
export function weekChanges(evidence: Evidence): WeekFigure[] {
  const {week, earlier, wasFasted} = evidence;
  const figures = COMPARED.flatMap(measure => {
    const now = figureOf(measure, week, evidence);
    if (!now || roundTo(now) === 0) return [];
    const before = figureOf(measure, earlier, evidence) ?? now;
    const differs = Math.abs(now - before) >= LEAST_CHANGE[measure];
    return {
      measure,
      now: roundTo(now),
      before: roundTo(differs ? before : now),
    };
  });
  const rises = figures.filter(({now, before}) => now > before);
  const falls = week.some(({day}) => wasFasted(day))
    ? []
    : figures.filter(({now, before}) => now < before);
  const changes = [...rises, ...falls.slice(0, 1)];
  return (
    changes.length > 0 ? changes : figures.map(({before, ...rest}) => rest)
  ).slice(0, MOST_SHOWN);
}
