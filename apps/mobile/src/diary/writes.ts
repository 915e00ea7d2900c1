import {
  checkChange,
  mergeChanges,
  monthOf,
  stampAfter,
  type Change,
  type Deletion,
  type Kind,
  type RecordOf,
  type StepDay,
} from '@wellness/core';
import type {DiaryStore} from './DiaryStore';
import {pageOf} from './layout';

/** A change without the fields that the diary fills in. */
export type Draft =
  | {
      [K in Kind]: {
        kind: K;
        record: Omit<RecordOf<K>, 'updatedAt' | 'calorieTarget'>;
      };
    }[Kind]
  | {
      kind: Deletion['kind'];
      record: Omit<Deletion['record'], 'updatedAt'>;
      deleted: true;
    };

/** Stores the records and queues them for the server: all of them or none. */
export function saveDrafts(
  diary: DiaryStore,
  drafts: Draft[],
  now: Date,
): Promise<void> {
  return diary.edit(drafts.map(pageOf), edit => {
    for (const draft of drafts) {
      const stored = edit.find(draft as Change)?.change;
      const updatedAt = stampAfter(stored?.record.updatedAt, now);
      const checked = checkChange(
        {...draft, record: {...draft.record, updatedAt}},
        now,
      );
      if ('rejection' in checked)
        throw new Error(`Invalid ${draft.kind}: ${checked.rejection.message}`);
      edit.enqueue(mergeChanges(stored, checked.change));
    }
  });
}

export function cacheSteps(
  diary: DiaryStore,
  stepDays: StepDay[],
): Promise<void> {
  return diary.edit(
    stepDays.map(({date}) => monthOf(date)),
    edit => stepDays.forEach(day => edit.putSteps(day)),
  );
}

export function clearSetAside(diary: DiaryStore): Promise<void> {
  return diary.edit([], ({head}) => (head.setAside = []));
}
