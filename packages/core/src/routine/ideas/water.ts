import {weekdayOf} from '../../days';
import {activeMinutes, waterMl, type DayLog} from '../../diary';
import {
  bestDayOf,
  fittedGoal,
  lowWeekday,
  moodAtGoal,
  reachesAim,
  unkeptHabit,
} from './patterns';
import {
  ENOUGH_DAYS,
  ENOUGH_FASTED_DAYS,
  fastedDays,
  hoursOf,
  isOrdinaryWeek,
  roundedTo,
  unfasted,
  usualOf,
} from './reading';
import type {Evidence, IdeaRules} from './rule';

const NOON = 12;
const SWEATY_MINUTES = 30;

const reached = reachesAim('water');
const wasSweaty = (log: DayLog) => activeMinutes(log) >= SWEATY_MINUTES;

/** In whole cups, so that logging cups can reach it exactly. */
const aboutACupMore = (usual: number, {profile: {cupMl}}: Evidence) =>
  roundedTo(cupMl, usual) + cupMl;

/** Never past the person's own goal. */
function oneMoreCup(usual: number | undefined, evidence: Evidence) {
  if (!usual) return;
  const {cupMl, waterGoalMl} = evidence.profile;
  const aim = aboutACupMore(usual, evidence);
  if (aim <= waterGoalMl) return {usual, others: usual + cupMl, aim};
}

export const WATER_IDEAS = {
  dryWeekday: {
    onOneWeekday: true,
    unit: 'ml',
    find(evidence) {
      const low = lowWeekday('water', evidence);
      if (low && low.usual < evidence.profile.waterGoalMl)
        return {...low, aim: aboutACupMore(low.usual, evidence)};
    },
    kept: (log, {weekday, aim = 0}) =>
      weekdayOf(log.day) === weekday && waterMl(log) >= aim,
  },
  nightWater: {
    unit: 'ml',
    whenFasting: 'only',
    pressing: true,
    find: evidence =>
      oneMoreCup(
        usualOf('water', fastedDays(evidence), evidence, ENOUGH_FASTED_DAYS),
        evidence,
      ),
    kept: reached,
  },
  oneMoreCup: {
    unit: 'ml',
    find: evidence =>
      isOrdinaryWeek(evidence)
        ? oneMoreCup(usualOf('water', evidence.week, evidence), evidence)
        : undefined,
    kept: reached,
  },
  morningCup: {
    find(evidence) {
      const days = unfasted(evidence.week, evidence).filter(({water}) => {
        const hours = hoursOf(water);
        // Cups that were all entered at once say nothing of when they were drunk.
        return new Set(hours).size > 1 && Math.min(...hours) >= NOON;
      }).length;
      if (days >= ENOUGH_DAYS) return {days};
    },
    kept: ({water}) => hoursOf(water).some(hour => hour < NOON),
  },
  exerciseWater: {
    unit: 'ml',
    find(evidence) {
      const logs = unfasted(evidence.month, evidence);
      const quiet = logs.filter(log => !wasSweaty(log));
      const usual = usualOf('water', logs.filter(wasSweaty), evidence);
      const others = usualOf('water', quiet, evidence);
      if (!usual || !others || !evidence.week.some(wasSweaty)) return;
      if (usual <= Math.min(others, evidence.profile.waterGoalMl))
        return {usual, others, aim: aboutACupMore(usual, evidence)};
    },
    kept: (log, {aim = 0}) => wasSweaty(log) && waterMl(log) >= aim,
  },
  waterGoalMl: {
    unit: 'ml',
    setsGoal: 'waterGoalMl',
    find: fittedGoal('waterGoalMl', {
      up: 250,
      down: 250,
      least: 1500,
      most: 3000,
    }),
    kept: reached,
  },
  bestWaterDay: {
    unit: 'ml',
    find(evidence) {
      const {cupMl, waterGoalMl} = evidence.profile;
      const best = bestDayOf('water', cupMl, evidence);
      if (best && best.others < waterGoalMl)
        return {...best, aim: Math.min(best.usual, waterGoalMl)};
    },
    kept: reached,
  },
  noteWater: unkeptHabit('water'),
  moodAndWater: {unit: 'ml', find: moodAtGoal('waterGoalMl'), kept: reached},
} satisfies IdeaRules;
