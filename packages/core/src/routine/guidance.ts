import {addDays, daysBetween, type Day} from '../days';
import {suitsFast} from './ideas';
import {DAYS_WORTH_A_LOOK_BACK} from './lookBack';
import {isRamadanNear} from './ramadan';
import {daysInRuns, ENTERED_HABITS, runsOf} from './runs';
import {SMALL_STEPS, type GuidanceFacts, type SmallStep} from './smallSteps';
import {DAYS_TO_ROUTINE, daysPractised} from './stages';
import {WEEK_DAYS} from './streaks';

/** These invite a look at another screen, and are finished with once opened. */
const INVITATIONS = ['ramadan', 'settled', 'lookBack'] as const;
export type Suggestion = SmallStep | (typeof INVITATIONS)[number];

/** A step, and the day of practice on which it is first offered. */
type Path = [SmallStep, number][];

const BEGINNER_PATH: Path = [
  ['firstCup', 1],
  ['firstMood', 1],
  ['firstMeal', 1],
  ['firstWorkout', 2],
  ['reminder', 3],
  ['connectSteps', 4],
  ['gentleSteps', 4],
  ['workoutDays', 5],
];
const REGULAR_PATH: Path = [
  ['workoutDays', 1],
  ['connectSteps', 2],
  ['reminder', 3],
];
const DAILY_STEPS = [
  ['dailyCup', 'water'],
  ['dailyMood', 'mood'],
  ['dailyMeal', 'meals'],
] as const;

const DAYS_ON_OFFER = 3;
const DAYS_AWAY = 3;
/** By how often "Not now" was said. After the third time it is never offered again. */
const DAYS_PUT_OFF = [0, 3, 7];

const isSmallStep = (id: string): id is SmallStep =>
  Object.hasOwn(SMALL_STEPS, id);

export const isInvitation = (id: string) =>
  INVITATIONS.some(invitation => invitation === id);

export const habitOfDailyStep = (id: Suggestion) =>
  DAILY_STEPS.find(([step]) => step === id)?.[1];

export function isStepDone(id: string, facts: GuidanceFacts): id is SmallStep {
  return isSmallStep(id) && SMALL_STEPS[id].isDone(facts);
}

function isPutOff(suggestion: Suggestion, {dismissals, today}: GuidanceFacts) {
  return dismissals.some(
    ({id, date, times}) =>
      id === suggestion &&
      daysBetween(date, today) < (DAYS_PUT_OFF[times] ?? Infinity),
  );
}

function answeredAfter(day: Day, suggestion: Suggestion, facts: GuidanceFacts) {
  return facts.dismissals.some(({id, date}) => id === suggestion && date > day);
}

function canDo(step: SmallStep, facts: GuidanceFacts) {
  return (
    SMALL_STEPS[step].isPossible(facts) && !SMALL_STEPS[step].isDone(facts)
  );
}

function welcome(lastEntry: Day, facts: GuidanceFacts) {
  const steps = ['welcomeCup', 'welcomeMood'] as const;
  return steps.some(step => answeredAfter(lastEntry, step, facts))
    ? undefined
    : steps.find(step => canDo(step, facts) && !isPutOff(step, facts));
}

function invitation(practiceDay: number, facts: GuidanceFacts) {
  const {today, pastWeek: week, pace, fastsRamadan, restartedOn} = facts;
  const daysSettled = practiceDay - DAYS_TO_ROUTINE;
  const isDue = {
    ramadan:
      !fastsRamadan &&
      isRamadanNear(today) &&
      !answeredAfter(addDays(today, -WEEK_DAYS), 'ramadan', facts),
    settled:
      pace !== 'routine' &&
      daysSettled > 0 &&
      daysSettled <= DAYS_ON_OFFER &&
      !answeredAfter(restartedOn ?? '', 'settled', facts),
    lookBack:
      week !== null &&
      week.daysEntered >= DAYS_WORTH_A_LOOK_BACK &&
      daysBetween(week.to, today) <= DAYS_ON_OFFER &&
      !answeredAfter(week.to, 'lookBack', facts),
  };
  return INVITATIONS.find(id => isDue[id] && !isPutOff(id, facts));
}

/** A step that is passed over rests four days in seven, so that it never blocks the later ones. */
function stepOnPath(path: Path, practiceDay: number, facts: GuidanceFacts) {
  return path.find(
    ([step, firstDay]) =>
      practiceDay >= firstDay &&
      (practiceDay - firstDay) % WEEK_DAYS < DAYS_ON_OFFER &&
      canDo(step, facts) &&
      !isPutOff(step, facts),
  )?.[0];
}

/** Of the habits kept this past week, the one kept least. Earlier days choose it, so there is one a day. */
function dailyStep(facts: GuidanceFacts) {
  const [least] = DAILY_STEPS.map(([step, habit]) => ({
    step,
    days: daysInRuns(
      runsOf(facts.calendar, [habit], facts.today),
      -WEEK_DAYS,
      -1,
    ),
  }))
    .filter(
      ({step, days}) =>
        days > 0 &&
        SMALL_STEPS[step].isPossible(facts) &&
        !isPutOff(step, facts),
    )
    .sort((a, b) => a.days - b.days);
  return least && canDo(least.step, facts) ? least.step : undefined;
}

function smallStep(practiceDay: number, facts: GuidanceFacts) {
  const regular = facts.pace === 'routine';
  if (practiceDay > (regular ? WEEK_DAYS : DAYS_TO_ROUTINE)) return undefined;
  return regular
    ? stepOnPath(REGULAR_PATH, practiceDay, facts)
    : (stepOnPath(BEGINNER_PATH, practiceDay, facts) ?? dailyStep(facts));
}

/** The one thing that Home suggests now, if any. */
export function nextSuggestion(
  facts: GuidanceFacts,
): Suggestion | 'weekStep' | undefined {
  const {today, startedOn, calendar, dismissals, weekStep, fast} = facts;
  const saidNotNowToday = dismissals.some(
    ({id, date, times}) =>
      date === today && times > 0 && (isSmallStep(id) || isInvitation(id)),
  );
  if (saidNotNowToday) return undefined;

  const entered = runsOf(calendar, ENTERED_HABITS, today);
  const earlier = entered.findLast(({from}) => from < 0);
  // The day of a return asks for one easy step and nothing more.
  if (
    earlier &&
    earlier.to < -DAYS_AWAY &&
    addDays(today, earlier.to) >= startedOn
  )
    return welcome(addDays(today, earlier.to), facts);

  const practiceDay = daysPractised(entered, facts, today, -1) + 1;
  return (
    invitation(practiceDay, facts) ??
    (weekStep && suitsFast(weekStep.kind, Boolean(fast))
      ? 'weekStep'
      : smallStep(practiceDay, facts))
  );
}
