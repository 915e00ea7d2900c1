import {sum, type SyncReply, type SyncRequest} from '@wellness/core';
import type {DiaryStore} from './DiaryStore';
import type {Edit} from './Edit';
import {pageOf, UNDATED_PAGE, type Entry, type Head} from './layout';

// Well inside the server's limits on both count and bytes.
const BATCH_SIZE = 250;

export const unsentCount = (head: Head) =>
  sum(Object.values(head.unsentByPage));

async function nextBatch(diary: DiaryStore): Promise<Entry[]> {
  const {head, pages} = await diary.read(
    Object.keys(diary.view.head.unsentByPage),
  );
  return Object.keys(head.unsentByPage)
    .flatMap(name => Object.values(pages[name]!.entries))
    .filter(entry => entry.ticket)
    .sort((a, b) => a.ticket! - b.ticket!)
    .slice(0, BATCH_SIZE);
}

function acknowledge(edit: Edit, sent: Entry[], {rejected}: SyncReply) {
  sent.forEach(({change, ticket}, index) => {
    const editedSince = edit.find(change)?.ticket !== ticket;
    if (editedSince) return;
    const rejection = rejected.find(candidate => candidate.index === index);
    if (!rejection) return edit.putSynced(change);
    edit.drop(change);
    edit.head.setAside = [
      ...edit.head.setAside,
      {change, code: rejection.code},
    ];
    // Pulling again brings back whatever version the server does hold.
    edit.head.cursor = null;
  });
}

function settle(
  diary: DiaryStore,
  sent: Entry[],
  reply: SyncReply,
): Promise<void> {
  const touched = [...sent.map(entry => entry.change), ...reply.changes].map(
    pageOf,
  );
  return diary.edit([...new Set(touched)], edit => {
    edit.head.cursor = reply.cursor;
    edit.head.caughtUp ||= !reply.more;
    acknowledge(edit, sent, reply);
    for (const change of reply.changes) {
      // The server merges a pending write when it arrives, and answers with the result.
      if (!edit.find(change)?.ticket) edit.putSynced(change);
    }
  });
}

/** For a server that has lost what it once acknowledged. */
export function queueEverything(diary: DiaryStore): Promise<void> {
  const names = [UNDATED_PAGE, ...Object.keys(diary.view.head.calendar)];
  return diary.edit(names, edit => {
    edit.head.cursor = null;
    for (const {change} of names.flatMap(name => edit.entriesIn(name)))
      edit.enqueue(change);
  });
}

/** Sends the queue in order and pulls until nothing is left. Run one at a time. */
export async function syncDiary(
  diary: DiaryStore,
  exchange: (request: SyncRequest) => Promise<SyncReply>,
): Promise<void> {
  const {generation} = diary;
  const wiped = () => diary.generation !== generation;
  for (;;) {
    const sent = await nextBatch(diary);
    if (wiped()) return;
    const reply = await exchange({
      cursor: diary.view.head.cursor,
      changes: sent.map(entry => entry.change),
    });
    if (wiped()) return;
    await (reply.restarted
      ? queueEverything(diary)
      : settle(diary, sent, reply));
    const {head} = diary.view;
    if (!reply.more && head.cursor !== null && unsentCount(head) === 0) return;
  }
}
