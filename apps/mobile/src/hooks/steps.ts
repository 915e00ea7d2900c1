import {queryOptions, useQuery} from '@tanstack/react-query';
import type {Day} from '@wellness/core';
import {queryClient} from '#/api/queryCache';
import {i18n} from '#/i18n';
import {healthStore} from '#/lib/health';
import {askForSteps, readSteps, type StepAccess} from '#/session/readSteps';
import {showToast} from '#/lib/toast';
import {useLogged} from './diary';
import {useFormats} from './language';
import {useProfile} from './profile';
import {currentDay, useToday} from './today';

export const HEALTH_STORE_NAME = healthStore.name;

const stepsQuery = queryOptions({
  queryKey: ['device', 'steps'],
  queryFn: () => readSteps(currentDay()),
  networkMode: 'always',
  refetchOnWindowFocus: 'always',
});

/** Reads steps when the app opens and whenever it comes to the front. */
export function useStepUpkeep(): void {
  useQuery({...stepsQuery, notifyOnChangeProps: []});
}

/** Never rejects: a failure shows through `useStepAccess`. */
export function refreshSteps(): Promise<void> {
  return queryClient.refetchQueries({queryKey: stepsQuery.queryKey});
}

export function useStepAccess(): StepAccess | 'checking' | 'failed' {
  const {data, isError} = useQuery(stepsQuery);
  return isError ? 'failed' : (data ?? 'checking');
}

/** Today's count is known only while the store can be read. Earlier days keep what was read. */
export function useSteps(day: Day) {
  const access = useStepAccess();
  const formats = useFormats();
  const goal = useProfile(day).stepGoal;
  let steps = useLogged(day, 'steps');
  if (day === useToday() && access !== 'checking')
    steps = access === 'connected' ? (steps ?? 0) : null;
  return {
    access,
    goal,
    known: steps !== null,
    figure: steps === null ? '—' : formats.number(steps),
    share: (steps ?? 0) / goal,
  };
}

const reportNotOpened = () => showToast(i18n.t('activity:notOpened'));

export const connectSteps = () =>
  askForSteps().then(refreshSteps, reportNotOpened);

export const openStepSettings = () =>
  healthStore.openSettings().catch(reportNotOpened);
