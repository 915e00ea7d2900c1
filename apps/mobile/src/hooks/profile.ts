import {
  dailyCalorieTarget,
  monthOf,
  profileOn,
  weighInOn,
  weightHistory,
  withLossCare,
  type Day,
  type Draft,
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

/** The changes hold from today, and earlier days keep theirs. A new weight is today's weigh-in. */
export function saveProfile(
  changes: Partial<ProfileFacts>,
  {weighIn = false} = {},
): Promise<boolean> {
  const today = currentDay();
  const {profiles} = diary.view;
  const current = profileOn(profiles, today);
  const facts = withLossCare({...current, ...changes} as ProfileFacts, today);
  const {weightKg} = current ?? facts;
  // After a flight west a version may be dated tomorrow, and it must not undo this edit.
  const days = [
    today,
    ...profiles.map(({date}) => date).filter(date => date > today),
  ];
  const drafts = days.map((date): Draft => {
    const version = {id: uuid(), date, weightKg, weighed: false};
    return {
      kind: 'profile',
      record: {...facts, ...version},
      from: current && {...current, ...version},
    };
  });
  if (weighIn || facts.weightKg !== current?.weightKg)
    drafts.push({kind: 'weighIn', record: weighInOn(today, facts.weightKg)});
  return save(...drafts);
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
