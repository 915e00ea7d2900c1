import {addDays, monthOf, type Day} from '@wellness/core';
import {diary} from '#/diary';
import {cacheSteps} from '#/diary/writes';
import {storedValue} from '#/lib/storage';
import {healthStore} from '#/lib/health';

export type StepAccess =
  | 'unasked'
  | 'connected'
  | 'denied'
  | 'notInstalled'
  | 'noData'
  | 'unsupported';

// Read again each time, since a watch may hand its steps over late. Health Connect allows 30.
const RECENT_DAYS = 28;
const SILENT_DAYS = 7;

/** Absent until access has been asked for on this phone. */
const reading = storedValue<{lastRead: Day | null}>('steps');

export async function askForSteps(): Promise<void> {
  await healthStore.askToRead();
  await reading.write({lastRead: null});
}

async function stepsSince(lastRead: Day | null | undefined, today: Day) {
  const from = addDays(today, 1 - RECENT_DAYS);
  const recent = await healthStore.dailySteps(from, today);
  // The store may refuse to look further back. That must not hide the recent days.
  const missed =
    lastRead && lastRead < from
      ? await healthStore
          .dailySteps(lastRead, addDays(from, -1))
          .catch(() => [])
      : [];
  // Zero also stands for "not allowed to know", so it never replaces a count.
  return [...missed, ...recent].filter(({steps}) => steps > 0);
}

/** Copies the health store's daily totals into the diary, and says how access stands. */
export async function readSteps(today: Day): Promise<StepAccess> {
  const {generation} = diary;
  const [permission, asked] = await Promise.all([
    healthStore.permission(),
    reading.read(),
  ]);
  if (permission === 'unsupported' || permission === 'notInstalled')
    return permission;
  if (permission !== 'granted' && !asked) return 'unasked';
  if (permission === 'withheld') return 'denied';

  const days = await stepsSince(asked?.lastRead, today);
  if (days.length > 0 && generation === diary.generation) {
    const syncedAt = new Date().toISOString();
    const changed = days
      .filter(
        ({date, steps}) =>
          diary.view.logs[monthOf(date)]?.[date]?.steps !== steps,
      )
      .map(day => ({...day, syncedAt}));
    if (changed.length > 0) await cacheSteps(diary, changed);
    if (generation === diary.generation) await reading.write({lastRead: today});
  }
  const silentSince = addDays(today, -SILENT_DAYS);
  return days.some(({date}) => date > silentSince) ? 'connected' : 'noData';
}
