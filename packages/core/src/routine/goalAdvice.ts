import {dayRange, daysBetween, type Day} from '../days';
import {waterMl, type DayLog} from '../diary';
import type {Dismissal, Fasting, Profile} from '../records';
import {profileOn} from '../target';
import {fastOn} from './fasting';

// The calorie target is not among these: nothing here ever suggests eating less.
const RULES = {
  stepGoal: {
    amountIn: (log: DayLog) => log.steps ?? 0,
    up: 500,
    down: 1000,
    least: 3000,
    most: 12_000,
  },
  waterGoalMl: {amountIn: waterMl, up: 250, down: 250, least: 1500, most: 3000},
};
type AdvisedGoal = keyof typeof RULES;
const ADVISED_GOALS = Object.keys(RULES) as AdvisedGoal[];

const DAYS_OF_EVIDENCE = 5;
const DAYS_LEFT_ALONE = 28;

export interface GoalAdvice {
  goal: AdvisedGoal;
  current: number;
  proposed: number;
  /** The median of the week's days that have a figure. */
  typical: number;
}

interface GoalFacts {
  today: Day;
  /** The seven days looked back on, oldest first. */
  week: readonly DayLog[];
  profiles: readonly Profile[];
  fasting: readonly Fasting[];
  dismissals: readonly Dismissal[];
}

function adviceFor(
  goal: AdvisedGoal,
  current: number,
  week: readonly DayLog[],
): GoalAdvice | null {
  const {amountIn, up, down, least, most} = RULES[goal];
  const amounts = week
    .map(amountIn)
    .filter(amount => amount > 0)
    .sort((a, b) => a - b);
  if (amounts.length < DAYS_OF_EVIDENCE) return null;
  const typical = amounts[Math.floor(amounts.length / 2)]!;
  const reached = amounts.filter(amount => amount >= current).length;
  const [higher, lower] = [current + up, current - down];
  if (reached >= DAYS_OF_EVIDENCE && typical >= higher && higher <= most)
    return {goal, current, proposed: higher, typical};
  if (reached <= 1 && typical <= lower && lower >= least)
    return {goal, current, proposed: lower, typical};
  return null;
}

/** The answer already given to the advice on the week that ended on `weekEnd`. */
export function goalAnswer(
  dismissals: readonly Dismissal[],
  weekEnd: Day,
): {goal: AdvisedGoal; taken: boolean} | null {
  for (const goal of ADVISED_GOALS) {
    const answer = dismissals.find(({id}) => id === goal);
    if (answer && answer.date > weekEnd)
      return {goal, taken: answer.times === 0};
  }
  return null;
}

/** At most one small change a week. A week with a fast, or a goal just changed, is no guide. */
export function adviseGoal({
  today,
  week,
  profiles,
  fasting,
  dismissals,
}: GoalFacts): GoalAdvice | null {
  const days = dayRange(week[0]!.day, today);
  if (days.some(day => fastOn(fasting, day))) return null;
  if (goalAnswer(dismissals, week.at(-1)!.day)) return null;
  for (const goal of ADVISED_GOALS) {
    const [current, ...others] = new Set(
      days.map(day => profileOn(profiles, day)?.[goal]),
    );
    const declined = dismissals.some(
      ({id, date, times}) =>
        id === goal && times > 0 && daysBetween(date, today) < DAYS_LEFT_ALONE,
    );
    if (!current || others.length > 0 || declined) continue;
    const advice = adviceFor(goal, current, week);
    if (advice) return advice;
  }
  return null;
}
