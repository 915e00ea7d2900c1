import {
  alignProfiles,
  applyDraft,
  firstProfileDay,
  isFinalDeletion,
  monthOf,
  type Change,
  type Day,
  type Draft,
  type RecordRef,
  type StepDay,
} from '@wellness/core';
import {v5 as namedUuid} from 'uuid';
import type {DiaryStore} from './DiaryStore';
import type {Edit} from './Edit';
import {inheritedProfilePage, pageOf, type Head} from './layout';
import type {DiaryView} from './view';

/** The same on every phone, so that what two of them do alike gives one record. */
const derivedId = (id: string, cause: string) =>
  namedUuid(`${id}/${cause}`, namedUuid.URL);

/** A record keeps its date, so a move is a delete and a new record. */
export function movedTo(date: Day, {kind, record}: RecordRef): Draft[] {
  return [
    {kind, record, deleted: true},
    {kind, record: {...record, date, id: derivedId(record.id, date)}} as Draft,
  ];
}

function write(edit: Edit, draft: Draft, now: Date): void {
  const stored = edit.find(draft)?.change;
  if (stored && isFinalDeletion(stored)) {
    // It was deleted while it was being edited: what the user saves is kept as a new record.
    const record = {...draft.record, id: derivedId(draft.record.id, 'again')};
    if (!draft.deleted) write(edit, {kind: draft.kind, record} as Draft, now);
    return;
  }
  const change = applyDraft(stored, draft, now);
  if (change) edit.enqueue(change);
  if (edit.find(draft)?.removedAt) edit.markRemoved(draft, undefined);
}

/** The first day whose profile the drafts can change. Days before the earliest weigh-in may borrow its weight. */
function firstDayChanged({head, profiles}: DiaryView, drafts: Draft[]) {
  const day = firstProfileDay(drafts as Change[]);
  const [firstMonth] = head.profileMonths;
  if (!day || !firstMonth || monthOf(day) < firstMonth) return day;
  return profiles.some(({date, weighed}) => weighed && date < day)
    ? day
    : `${firstMonth}-01`;
}

/** The pages of the profile's versions from `day` on, and of the one before. */
function profilePagesFrom(head: Head, day: Day | undefined): string[] {
  if (!day) return [];
  const month = monthOf(day);
  const inherited = inheritedProfilePage(head, month);
  return head.profileMonths.filter(name => name >= month || name === inherited);
}

/** Stores the records and queues them for the server: all of them or none. */
export function saveDrafts(
  diary: DiaryStore,
  drafts: Draft[],
  now: Date,
): Promise<void> {
  const firstDay = firstDayChanged(diary.view, drafts);
  const names = [
    ...new Set([
      ...drafts.map(pageOf),
      ...profilePagesFrom(diary.view.head, firstDay),
    ]),
  ];
  return diary.edit(names, edit => {
    for (const draft of drafts) write(edit, draft, now);
    if (!firstDay) return;
    const changes = edit.entriesIn(names).map(entry => entry.change);
    for (const change of alignProfiles(changes, firstDay)) edit.enqueue(change);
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
