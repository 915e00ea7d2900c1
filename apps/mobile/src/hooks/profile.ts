import {
  dailyCalorieTarget,
  monthOf,
  profileOn,
  weightHistory,
  withLossCare,
  type Day,
  type Profile,
  type ProfileFacts,
} from '@wellness/core';
import {useMemo, useRef} from 'react';
import {v4 as uuid} from 'uuid';
import {diary} from '#/diary';
import {save, useDiary, useMonthsRead} from './diary';
import {currentDay} from './today';

/** The versions that cover every month read so far, for core's `profileOn`. */
export const useProfileVersions = () => useDiary(view => view.profiles);

/** The profile and goals that held on `day`, with the target for the person's age on that day. */
export function useProfile(day: Day): Profile {
  useMonthsRead([monthOf(day)]);
  const stored = useDiary(view => profileOn(view.profiles, day));
  // A screen may render once more while sign-out is closing it.
  const lastSeen = useRef(stored);
  const profile = (lastSeen.current = stored ?? lastSeen.current)!;
  return useMemo(
    () => ({...profile, calorieTarget: dailyCalorieTarget(profile, day)}),
    [profile, day],
  );
}

/** Writes today's version of the profile. Earlier days keep theirs. */
export function saveProfile(
  changes: Partial<ProfileFacts>,
  {weighIn = false} = {},
): Promise<boolean> {
  const date = currentDay();
  const current = profileOn(diary.view.profiles, date);
  const facts = withLossCare({...current, ...changes} as ProfileFacts, date);
  const today = current?.date === date ? current : undefined;
  const weighed =
    weighIn || facts.weightKg !== current?.weightKg || today?.weighed === true;
  return save({
    kind: 'profile',
    record: {...facts, id: today?.id ?? uuid(), date, weighed},
  });
}

/** Weigh-ins from the latest `monthCount` months in which the profile changed, oldest first. */
export function useWeightHistory(monthCount: number) {
  const allMonths = useDiary(view => view.head.profileMonths);
  const months = allMonths.slice(-monthCount);
  useMonthsRead(months);
  const weighIns = weightHistory(useProfileVersions()).filter(({date}) =>
    months.includes(monthOf(date)),
  );
  return {weighIns, hasEarlier: allMonths.length > monthCount};
}
