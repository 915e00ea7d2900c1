import {lruMemoize} from '@reduxjs/toolkit';
import {
  monthOf,
  profileOn,
  targetOn,
  weighInOn,
  withOutdatedCleared,
  withoutWeighIns,
  type Day,
  type Draft,
  type Profile,
  type ProfileChanges,
  type WeighIn,
} from '@wellness/core';
import {useMemo, useRef} from 'react';
import {v4 as uuid} from 'uuid';
import {diary} from '#/diary';
import type {DiaryView} from '#/diary/view';
import {save, useDiary, useMonthsRead} from './diary';
import {currentDay} from './today';

/** A deleted weigh-in waits for its Undo to lapse, but the targets follow at once. */
const versionsIn = lruMemoize(({head, pages, profiles}: DiaryView) => {
  const removed = Object.keys(head.unsentByPage)
    .flatMap(name => Object.values(pages[name]?.entries ?? {}))
    .flatMap(({change, removedAt}) =>
      removedAt && change.kind === 'weighIn' ? change.record.date! : [],
    );
  return removed.length > 0 ? withoutWeighIns(profiles, removed) : profiles;
});

/** The versions that cover every month read so far, for core's `profileOn`. */
export const useProfileVersions = () => useDiary(versionsIn);

/** The profile and goals that held on `day`, with the target for the person's age on that day. */
export function useProfile(day: Day): Profile {
  useMonthsRead([monthOf(day)]);
  const stored = useDiary(view => profileOn(versionsIn(view), day));
  // A screen may render once more while sign-out is closing it.
  const lastSeen = useRef(stored);
  const profile = (lastSeen.current = stored ?? lastSeen.current)!;
  return useMemo(
    () => ({...profile, calorieTarget: targetOn(profile, day)}),
    [profile, day],
  );
}

/** A weight among the changes is weighed for what it outdates. Only a weigh-in stores it. */
function versionDrafts(changes: ProfileChanges): Draft[] {
  const today = currentDay();
  const versions = versionsIn(diary.view);
  const current = profileOn(versions, today);
  const {weightKg, ...edits} = withOutdatedCleared(current, changes, today);
  if (Object.keys(edits).length === 0) return [];
  // After a flight west a version may be dated tomorrow, and it must not undo this edit.
  const later = versions.map(({date}) => date).filter(date => date > today);
  return [today, ...later].map(date => {
    const held = profileOn(versions, date);
    const from = {weightKg, ...held, id: uuid(), date, weighed: false};
    return {
      kind: 'profile',
      record: {...from, ...edits} as Profile,
      from: held && from,
    };
  });
}

const weighInDraft = ({date, weightKg}: WeighIn) =>
  ({kind: 'weighIn', record: weighInOn(date, weightKg)}) as const;

/** The changes hold from today, and earlier days keep theirs. A weight is today's weigh-in. */
export function saveProfile(changes: ProfileChanges): Promise<boolean> {
  const {weightKg} = changes;
  return weightKg
    ? saveWeighIn({date: currentDay(), weightKg}, changes)
    : save(...versionDrafts(changes));
}

/** `changes` hold from today, and name the weight only if it is now the latest. */
export function saveWeighIn(
  weighIn: WeighIn,
  changes: ProfileChanges,
  replaced?: WeighIn,
): Promise<boolean> {
  const drafts = [...versionDrafts(changes), weighInDraft(weighIn)];
  if (replaced && replaced.date !== weighIn.date)
    drafts.push({...weighInDraft(replaced), deleted: true});
  return save(...drafts);
}
