import {weekdayOf} from '../../days';
import {hasEntries, type DayLog} from '../../diary';
import type {Meal} from '../../records';
import {isStrengthDay, type WorkoutLevels} from '../../reports';
import {bestDayOf, LEAST_MOOD_GAP, lowWeekday, unkeptHabit} from './patterns';
import {ENOUGH_DAYS, hasMeal, hoursOf, unfasted} from './reading';
import type {IdeaRules} from './rule';

const LOW_MOOD = 2;
const GOOD_MOOD = 4;
const HARD_DAYS = {many: 3, tooMany: 6};
const EVENING_HOUR = 19;
const DAWN_HOUR = 4;
const LATE_NIGHTS = 3;

export const CAFFEINATED = [
  'arabic-coffee',
  'black-coffee',
  'cappuccino',
  'coffee-with-milk',
  'espresso',
  'green-tea',
  'iced-latte',
  'instant-coffee',
  'karak-tea',
  'latte',
  'macchiato',
  'mint-tea',
  'mocha',
  'spanish-latte',
  'tea-with-milk',
  'tea-with-sugar',
  'tea-without-sugar',
  'three-in-one-coffee',
  'turkish-coffee',
  'turkish-coffee-without-sugar',
];

const isLateCaffeine = (meal: Meal) =>
  CAFFEINATED.includes(meal.foodId ?? '') &&
  (meal.mealType === 'dinner' ||
    (meal.mealType === 'snack' &&
      hoursOf([meal]).some(hour => hour >= EVENING_HOUR)));

const wasHard = (log: DayLog, workouts: WorkoutLevels) =>
  isStrengthDay(log, workouts) ||
  log.exercise.some(({sport}) => sport !== 'walk' && sport !== 'other');

const wasUpLate = ({meals, water}: DayLog) =>
  hoursOf([...meals, ...water]).some(hour => hour < DAWN_HOUR);

export const REST_IDEAS = {
  gentleWeek: {
    whenFasting: 'too',
    pressing: true,
    find({week}) {
      const days = week.filter(({mood}) => mood && mood <= LOW_MOOD).length;
      if (days >= ENOUGH_DAYS) return {days};
    },
    kept: ({mood}) => mood !== null,
  },
  restDay: {
    needsWholeDay: true,
    whenFasting: 'too',
    pressing: true,
    find({week, workouts}) {
      const days = week.filter(log => wasHard(log, workouts)).length;
      if (days >= HARD_DAYS.tooMany) return {days};
    },
    kept: (log, _, {workouts}) => hasEntries(log) && !wasHard(log, workouts),
  },
  heavyWeekday: {
    onOneWeekday: true,
    find(evidence) {
      const low = lowWeekday('mood', evidence);
      return (
        low && {weekday: low.weekday, mood: low.usual, otherMood: low.others}
      );
    },
    kept: ({day, mood}, {weekday}) =>
      weekdayOf(day) === weekday && mood !== null,
  },
  lateCaffeine: {
    needsWholeDay: true,
    find(evidence) {
      const days = unfasted(evidence.week, evidence).filter(({meals}) =>
        meals.some(isLateCaffeine),
      ).length;
      if (days >= ENOUGH_DAYS) return {days};
    },
    kept: log => hasMeal('dinner')(log) && !log.meals.some(isLateCaffeine),
  },
  earlyNight: {
    needsWholeDay: true,
    find(evidence) {
      const days = unfasted(evidence.week, evidence).filter(wasUpLate).length;
      if (days >= LATE_NIGHTS) return {days};
    },
    kept: log => hasEntries(log) && !wasUpLate(log),
  },
  easyDay: {
    find({week, workouts}) {
      const days = week.filter(log => wasHard(log, workouts)).length;
      if (days >= HARD_DAYS.many && week.every(log => !log.workouts.length))
        return {days};
    },
    kept: (log, _, {workouts}) =>
      log.workouts.length > 0 && !wasHard(log, workouts),
  },
  goodDay: {
    find(evidence) {
      const best = bestDayOf('mood', LEAST_MOOD_GAP, evidence);
      if (best && best.usual >= GOOD_MOOD) return {weekday: best.weekday};
    },
    kept: ({mood}) => (mood ?? 0) >= GOOD_MOOD,
  },
  noteMood: unkeptHabit('mood'),
} satisfies IdeaRules;
