import {weekdayOf} from '../../days';
import {activeMinutes, hasEntries, type DayLog} from '../../diary';
import {activeWeek, isStrengthDay, WHO_GUIDANCE} from '../../reports';
import {ageOn} from '../../target';
import {
  bestDayOf,
  betterMood,
  fittedGoal,
  lowWeekday,
  moodAtGoal,
  reachesAim,
} from './patterns';
import {
  ENOUGH_DAYS,
  fastedDays,
  groupsOf,
  hasMeal,
  isOrdinaryWeek,
  roundedTo,
  unfasted,
  usualOf,
} from './reading';
import type {Evidence, IdeaRule, IdeaRules} from './rule';

const SHORT_WALK = {minutes: 10, steps: 1000};
const SMALL_INCREASE_MINUTES = 15;
const MINUTES_BEFORE_STRENGTH = 45;
const LONG_WALK_MINUTES = 45;
const MOST_STEPS = 12_000;
const SESSIONS_OF_A_HABIT = 8;
const GENTLE_SPORTS = ['cycle', 'swim'] as const;

const reached = reachesAim('steps');
const wasActive = (log: DayLog) => activeMinutes(log) > 0;
const sessionsIn = (logs: readonly DayLog[]) =>
  logs.flatMap(log => log.exercise);
const walksIn = (logs: readonly DayLog[]) =>
  sessionsIn(logs).filter(({sport}) => sport === 'walk');
const didSport: IdeaRule['kept'] = ({exercise}, {sport}) =>
  exercise.some(done => done.sport === sport);
const walkedThatLong: IdeaRule['kept'] = (log, {aim = 0}) =>
  walksIn([log]).some(walk => walk.minutes >= aim);
const movementIn = ({week, profile, today, workouts}: Evidence) =>
  activeWeek(week, ageOn(profile.birthDate, today), workouts);

/** Someone who reaches their step goal is moving, whatever they log. */
const walksEnough = (evidence: Evidence) =>
  (usualOf('steps', evidence.week, evidence) ?? 0) >= evidence.profile.stepGoal;

export const MOVEMENT_IDEAS = {
  moodAndExercise: {
    whenFasting: 'too',
    find: evidence => betterMood(evidence, wasActive),
    kept: wasActive,
  },
  backToSport: {
    find({week, earlier}) {
      const recent = sessionsIn(week).map(({sport}) => sport);
      const [missed] = groupsOf(
        sessionsIn(earlier),
        ({sport}) => sport !== 'other' && !recent.includes(sport) && sport,
      );
      if (missed && missed.length >= 2)
        return {sport: missed[0].sport, times: missed.length};
    },
    kept: didSport,
  },
  stillWeekday: {
    onOneWeekday: true,
    unit: 'steps',
    find(evidence) {
      const low = lowWeekday('steps', evidence);
      if (low && low.usual < evidence.profile.stepGoal)
        return {...low, aim: roundedTo(500, low.usual) + SHORT_WALK.steps};
    },
    kept: ({day, steps}, {weekday, aim = 0}) =>
      weekdayOf(day) === weekday && (steps ?? 0) >= aim,
  },
  iftarWalk: {
    unit: 'minutes',
    whenFasting: 'only',
    pressing: true,
    find(evidence) {
      const {minutes, advisedMinutes} = movementIn(evidence);
      const days = fastedDays(evidence).length;
      if (days > 0 && minutes < advisedMinutes / 2)
        return {days, aim: SHORT_WALK.minutes};
    },
    kept: reachesAim('activeMinutes'),
  },
  shortWalk: {
    unit: 'minutes',
    find(evidence) {
      const {week} = evidence;
      if (!week.some(wasActive) && !walksEnough(evidence))
        return {days: week.filter(hasEntries).length, aim: SHORT_WALK.minutes};
    },
    kept: reachesAim('activeMinutes'),
  },
  oneMoreDay: {
    unit: 'minutes',
    find(evidence) {
      const {minutes, advisedMinutes} = movementIn(evidence);
      const days = evidence.week.filter(wasActive).length;
      const hasRoom = minutes < advisedMinutes && !walksEnough(evidence);
      if (days > 0 && days <= ENOUGH_DAYS && hasRoom)
        return {days, usual: minutes, aim: SMALL_INCREASE_MINUTES};
    },
    kept: wasActive,
  },
  strengthDay: {
    unit: 'minutes',
    find(evidence) {
      const {adult, minutes, strengthDays} = movementIn(evidence);
      // Without the list of workouts, a strength workout cannot be told from a warm-up.
      if (!adult || evidence.workouts.length === 0) return;
      if (
        minutes >= MINUTES_BEFORE_STRENGTH &&
        strengthDays < WHO_GUIDANCE.strengthDays
      )
        return {usual: minutes, days: strengthDays};
    },
    kept: (log, _, {workouts}) => isStrengthDay(log, workouts),
  },
  longerWalk: {
    unit: 'minutes',
    find({week}) {
      const walks = walksIn(week).map(({minutes}) => minutes);
      const usual = Math.max(...walks);
      if (walks.length >= 2 && usual < LONG_WALK_MINUTES)
        return {times: walks.length, usual, aim: usual + SHORT_WALK.minutes};
    },
    kept: walkedThatLong,
  },
  bestDay: {
    unit: 'steps',
    find(evidence) {
      const best = bestDayOf('steps', SHORT_WALK.steps, evidence);
      if (best && best.usual <= MOST_STEPS)
        return {...best, aim: Math.floor(best.usual / 500) * 500};
    },
    kept: reached,
  },
  moreSteps: {
    unit: 'steps',
    find(evidence) {
      const usual = usualOf('steps', evidence.week, evidence);
      if (!usual || !isOrdinaryWeek(evidence)) return;
      const aim = roundedTo(100, usual) + SHORT_WALK.steps;
      if (aim <= evidence.profile.stepGoal) return {usual, aim};
    },
    kept: reached,
  },
  dinnerWalk: {
    unit: 'minutes',
    find(evidence) {
      const {week} = evidence;
      const days = unfasted(week, evidence).filter(hasMeal('dinner')).length;
      // With no exercise at all, the short walk is the same idea.
      if (days >= ENOUGH_DAYS && week.some(wasActive) && !walksIn(week).length)
        return {days, aim: SHORT_WALK.minutes};
    },
    kept: walkedThatLong,
  },
  newSport: {
    find({month}) {
      const sports = groupsOf(sessionsIn(month), ({sport}) => sport);
      const sport = GENTLE_SPORTS.find(gentle =>
        sports.every(([done]) => done.sport !== gentle),
      );
      const times = sessionsIn(month).length;
      if (sport && times >= SESSIONS_OF_A_HABIT) return {sport, times};
    },
    kept: didSport,
  },
  stepGoal: {
    unit: 'steps',
    setsGoal: 'stepGoal',
    find: fittedGoal('stepGoal', {
      up: 500,
      down: 1000,
      least: 3000,
      most: MOST_STEPS,
    }),
    kept: reached,
  },
  moodAndSteps: {unit: 'steps', find: moodAtGoal('stepGoal'), kept: reached},
} satisfies IdeaRules;
