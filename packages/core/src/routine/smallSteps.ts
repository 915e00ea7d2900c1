import type {Day} from '../days';
import {dayCounts, type Habit, type HabitCalendar} from '../diary';
import {PROFILE_DEFAULTS, type Dismissal} from '../records';
import {fastTouchesHour, type FastSetting} from './fasting';
import type {Idea} from './ideas';
import type {PastWeek} from './lookBack';
import {ENTERED_HABITS, hasTried} from './runs';
import type {PaceChoice} from './stages';

export interface GuidanceFacts extends PaceChoice {
  today: Day;
  hour: number;
  calendar: HabitCalendar;
  dismissals: readonly Dismissal[];
  startedOn: Day;
  pastWeek: PastWeek | null;
  /** The idea that was accepted for this week. */
  weekStep: Idea | undefined;
  /** Today's fast, if there is one. */
  fast: FastSetting | undefined;
  fastsRamadan: boolean;
  stepGoal: number;
  hasWorkoutDays: boolean;
  canPlayWorkout: boolean;
  /** Unavailable when this device cannot do it, or permission was refused. */
  steps: 'off' | 'on' | 'unavailable';
  reminders: 'off' | 'on' | 'unavailable';
}

type Check = (facts: GuidanceFacts) => boolean;

const tried =
  (habit: Habit): Check =>
  ({calendar}) =>
    hasTried(calendar, habit);

const enteredToday =
  (...habits: Habit[]): Check =>
  ({calendar, today}) =>
    habits.some(habit => dayCounts(calendar, habit, today));

const anyTime: Check = () => true;
const notAtNight: Check = ({hour}) => hour >= 6 && hour < 23;
const notFasting: Check = ({fast, hour}) =>
  !fast || !fastTouchesHour(fast, hour);

export const SMALL_STEPS = {
  welcomeCup: {isDone: enteredToday(...ENTERED_HABITS), isPossible: notFasting},
  welcomeMood: {isDone: enteredToday(...ENTERED_HABITS), isPossible: anyTime},
  firstCup: {isDone: tried('water'), isPossible: notFasting},
  firstMood: {isDone: tried('mood'), isPossible: anyTime},
  firstMeal: {isDone: tried('meals'), isPossible: notFasting},
  firstWorkout: {
    isDone: ({calendar}) =>
      Object.values(calendar).some(marks => marks.workoutCount > 0),
    isPossible: facts =>
      facts.canPlayWorkout && notAtNight(facts) && notFasting(facts),
  },
  reminder: {
    isDone: ({reminders}) => reminders === 'on',
    isPossible: ({reminders}) => reminders === 'off',
  },
  connectSteps: {
    isDone: ({steps}) => steps === 'on',
    isPossible: ({steps}) => steps === 'off',
  },
  gentleSteps: {
    isDone: ({stepGoal}) => stepGoal !== PROFILE_DEFAULTS.stepGoal,
    isPossible: ({pace, steps}) => pace === 'starting' && steps === 'on',
  },
  workoutDays: {
    isDone: ({hasWorkoutDays}) => hasWorkoutDays,
    isPossible: facts => facts.pace === 'routine' || tried('workouts')(facts),
  },
  dailyCup: {isDone: enteredToday('water'), isPossible: notFasting},
  dailyMood: {isDone: enteredToday('mood'), isPossible: anyTime},
  dailyMeal: {isDone: enteredToday('meals'), isPossible: notFasting},
} satisfies Record<string, {isDone: Check; isPossible: Check}>;

export type SmallStep = keyof typeof SMALL_STEPS;
