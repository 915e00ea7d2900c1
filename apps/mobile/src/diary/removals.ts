// A delete is final, so a record is only hidden until its Undo has lapsed.
import {changeKey, type RecordRef} from '@wellness/core';
import type {DiaryStore} from './DiaryStore';
import {pageOf} from './layout';
import {saveDrafts} from './writes';

function mark(diary: DiaryStore, refs: RecordRef[], removedAt?: string) {
  return diary.edit(refs.map(pageOf), edit =>
    refs.forEach(ref => edit.markRemoved(ref, removedAt)),
  );
}

export const hideRecords = (diary: DiaryStore, refs: RecordRef[], now: Date) =>
  mark(diary, refs, now.toISOString());

export const bringBack = (diary: DiaryStore, refs: RecordRef[]) =>
  mark(diary, refs);

/** Deletes those of `refs` that are still hidden or, without them, every hidden record. */
export async function deleteHidden(diary: DiaryStore, refs?: RecordRef[]) {
  const keys = refs?.map(changeKey);
  for (const {change, removedAt} of await diary.readUnsent()) {
    if (removedAt && (keys?.includes(changeKey(change)) ?? true))
      await saveDrafts(
        diary,
        [{...change, deleted: true}],
        new Date(removedAt),
      );
  }
}
