import {
  isStepDone,
  lastWholeWeek,
  nextSuggestion,
  type GuidanceFacts,
} from '@wellness/core';
import {useCallback, useState} from 'react';
import {useOnline} from './connection';
import {useHabitCalendar, useRecords} from './diary';
import {useFast, useFastSwitches} from './fasting';
import {useWeekStep} from './ideas';
import {useStartedOn} from './lookBack';
import {useProfile} from './profile';
import {CAN_REMIND} from './reminders';
import {usePace, useWorkoutWeekdays} from './routine';
import {useStepAccess} from './steps';
import {useHour, useToday} from './today';
import {useProgramme} from './workouts';

const STEP_STATES: Record<string, GuidanceFacts['steps']> = {
  unasked: 'off',
  connected: 'on',
};

function useGuidanceFacts(): GuidanceFacts {
  const today = useToday();
  const {pace, restartedOn} = usePace();
  const {next} = useProgramme();
  const reminding = useRecords('reminder').some(({enabled}) => enabled);
  const calendar = useHabitCalendar();
  const startedOn = useStartedOn();
  const pastWeek = lastWholeWeek(calendar, startedOn, today);
  return {
    today,
    startedOn,
    pastWeek,
    weekStep: useWeekStep(pastWeek),
    pace,
    restartedOn,
    hour: useHour(),
    calendar,
    dismissals: useRecords('dismissal'),
    fast: useFast(today),
    fastsRamadan: useFastSwitches().ramadan,
    stepGoal: useProfile(today).stepGoal,
    hasWorkoutDays: useWorkoutWeekdays().length > 0,
    canPlayWorkout: useOnline() && next !== undefined,
    steps: STEP_STATES[useStepAccess()] ?? 'unavailable',
    reminders: reminding ? 'on' : CAN_REMIND ? 'off' : 'unavailable',
  };
}

export const useSuggestion = () => nextSuggestion(useGuidanceFacts());

/**
 * A step that gets done while it is shown stays as `finished` until `moveOn`,
 * so that nothing on Home moves under a thumb.
 */
export function useGuidance() {
  const facts = useGuidanceFacts();
  const suggestion = nextSuggestion(facts);
  const latest = {suggestion, day: facts.today};
  const [shown, setShown] = useState<typeof latest | null>(latest);
  const held = shown?.day === facts.today ? shown.suggestion : undefined;
  const finished = held && isStepDone(held, facts) ? held : undefined;
  if (!finished && held !== suggestion) setShown(latest);
  return {
    suggestion,
    finished,
    weekStep: facts.weekStep,
    moveOn: useCallback(() => setShown(null), []),
  };
}
